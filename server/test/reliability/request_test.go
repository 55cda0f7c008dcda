package reliability_test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/test/apitest"
	"korak/server/test/icstest"
)

// operationRequest is a request for one operation of openapi.yaml.
type operationRequest struct {
	*openapi3.Operation
	method, pathTemplate string
	// A nil parameter is omitted, and a nil field is JSON's null.
	parameters, fields map[string]any
}

// runForEachOperation runs a parallel subtest with a valid request for each operation.
func (f *fixture) runForEachOperation(t *testing.T, runTest func(*testing.T, operationRequest)) {
	for pathTemplate, pathItem := range api.GetDocument().Paths.Map() {
		for method, operation := range pathItem.Operations() {
			t.Run(operation.OperationID, func(t *testing.T) {
				t.Parallel()
				runTest(t, f.buildValidRequest(method, pathTemplate, operation))
			})
		}
	}
}

func (f *fixture) buildValidRequest(method, pathTemplate string, operation *openapi3.Operation) operationRequest {
	request := operationRequest{
		Operation: operation, method: method, pathTemplate: pathTemplate, parameters: maps.Clone(f.valuesByName), fields: map[string]any{},
	}
	request.parameters["id"] = f.idsByCollection[strings.Split(pathTemplate, "/")[1]]
	maps.Copy(request.parameters, f.overridesByOperation[operation.OperationID])
	for _, name := range request.listFieldNames() {
		if value, hasValue := f.valuesByName[name]; hasValue {
			request.fields[name] = value
		}
	}
	return request
}

func (r operationRequest) acceptsMediaType(mediaType string) bool {
	return r.RequestBody != nil && r.RequestBody.Value.Content[mediaType] != nil
}

// listFieldNames returns the JSON fields, with nested ones joined by a dot.
func (r operationRequest) listFieldNames() []string {
	if !r.acceptsMediaType("application/json") {
		return nil
	}
	return listPropertyNames(r.RequestBody.Value.Content["application/json"].Schema.Value, "")
}

func listPropertyNames(schema *openapi3.Schema, prefix string) (names []string) {
	for _, part := range schema.AllOf {
		names = append(names, listPropertyNames(part.Value, prefix)...)
	}
	for name, property := range schema.Properties {
		names = append(names, prefix+name)
		names = append(names, listPropertyNames(property.Value, prefix+name+".")...)
	}
	return names
}

func (r operationRequest) replaceParameter(name string, value any) operationRequest {
	r.parameters = replaceValue(r.parameters, name, value)
	return r
}

func (r operationRequest) replaceField(name string, value any) operationRequest {
	r.fields = replaceValue(r.fields, name, value)
	return r
}

func replaceValue(original map[string]any, name string, value any) map[string]any {
	key, nestedName, isNested := strings.Cut(name, ".")
	if isNested {
		value = replaceValue(original[key].(map[string]any), nestedName, value)
	}
	replaced := maps.Clone(original)
	replaced[key] = value
	return replaced
}

func (r operationRequest) buildURL() string {
	path, query := r.pathTemplate, url.Values{}
	for _, parameter := range r.Parameters {
		name := parameter.Value.Name
		if value := r.parameters[name]; parameter.Value.In == openapi3.ParameterInPath {
			path = strings.Replace(path, "{"+name+"}", url.PathEscape(fmt.Sprint(value)), 1)
		} else if value != nil {
			query.Set(name, fmt.Sprint(value))
		}
	}
	return api.BasePath + path + "?" + query.Encode()
}

func (r operationRequest) encodeBody(t testing.TB) (contentType string, body []byte) {
	switch {
	case r.acceptsMediaType("application/json"):
		body, err := json.Marshal(r.fields)
		require.NoError(t, err)
		return "application/json", body
	case r.acceptsMediaType("multipart/form-data"):
		return apitest.EncodeFileForm(t, "file", apitest.EncodeSmallPNG(t))
	case r.acceptsMediaType("text/calendar"):
		return "text/calendar", []byte(icstest.BuildFile(icstest.BuildEvent()))
	default:
		return "", nil
	}
}

func (r operationRequest) buildHTTPRequest(contentType string, body []byte) *http.Request {
	request := httptest.NewRequest(r.method, r.buildURL(), bytes.NewReader(body))
	request.Header.Set("Content-Type", contentType)
	return request
}

func (r operationRequest) sendAs(client *apitest.Client) *apitest.Response {
	return client.SendRequest(r.buildHTTPRequest(r.encodeBody(client.Server.T)))
}
