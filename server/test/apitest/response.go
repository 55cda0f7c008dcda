package apitest

import (
	"encoding/json"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/api"
)

// Response is a recorded response.
type Response struct {
	t      testing.TB
	Status int
	Header http.Header
	Body   []byte
}

// RequireSuccess stops the test unless the status is 2xx.
func (r *Response) RequireSuccess() *Response {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "response body: %s", r.Body)
	return r
}

// RequireError stops the test unless the response is the expected error, and returns its body.
func (r *Response) RequireError(expectedStatus int, expectedCode api.ErrorCode) api.ErrorBody {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "response body: %s", r.Body)
	var body api.ErrorBody
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	require.Equal(r.t, expectedCode, body.Code, "response body: %s", r.Body)
	return body
}

// RequireFieldError stops the test unless the response is a 400 with the expected error on field.
func (r *Response) RequireFieldError(field string, expectedCode api.FieldErrorCode) api.FieldError {
	r.t.Helper()
	body := r.RequireError(http.StatusBadRequest, api.ErrorCodeValidationFailed)
	require.NotNil(r.t, body.Fields, "response body: %s", r.Body)
	fieldError := (*body.Fields)[field]
	require.Equal(r.t, expectedCode, fieldError.Code, "response body: %s", r.Body)
	return fieldError
}

// DecodeBody returns the JSON body of a successful response.
func DecodeBody[T any](response *Response) T {
	response.t.Helper()
	var body T
	require.NoError(response.t, json.Unmarshal(response.RequireSuccess().Body, &body))
	return body
}

var getContractRouter = sync.OnceValues(func() (routers.Router, error) {
	return legacy.NewRouter(api.GetDocument())
})

func (r *Response) assertMatchesContract(request *http.Request) {
	router, err := getContractRouter()
	require.NoError(r.t, err)
	route, _, err := router.FindRoute(request)
	if err != nil {
		return // The path belongs to the web client, or to nothing.
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		Options: &openapi3filter.Options{
			ExcludeResponseBody: !strings.HasPrefix(r.Header.Get("Content-Type"), "application/json"),
		},
	}
	err = openapi3filter.ValidateResponse(r.t.Context(), input.SetBodyBytes(r.Body))
	assert.NoError(r.t, err, "response of %s %s violates openapi.yaml", request.Method, request.URL.Path)
}
