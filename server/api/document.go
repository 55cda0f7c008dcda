// Package api holds the OpenAPI contract and the code generated from it.
package api

import _ "embed"

//go:generate go tool oapi-codegen -config models.config.yaml openapi.yaml
//go:generate go tool oapi-codegen -config server.config.yaml openapi.yaml

// BasePath prefixes every operation's path.
const BasePath = "/api/v1"

// Document is the source of openapi.yaml.
//
//go:embed openapi.yaml
var Document []byte
