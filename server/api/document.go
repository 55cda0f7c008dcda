// Package api holds the OpenAPI contract and the code generated from it.
package api

import (
	_ "embed"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool oapi-codegen -config models.config.yaml openapi.yaml
//go:generate go tool oapi-codegen -config server.config.yaml openapi.yaml

// BasePath prefixes every operation's path.
const BasePath = "/api/v1"

//go:embed openapi.yaml
var documentSource []byte

// GetDocument returns the parsed contract. Callers must not change it.
var GetDocument = sync.OnceValue(func() *openapi3.T {
	document, err := openapi3.NewLoader().LoadFromData(documentSource)
	if err != nil {
		panic(err) // The generator has already parsed the embedded file.
	}
	return document
})
