// Package api embeds the HTTP contract, so that tests can validate responses against it.
package api

import _ "embed"

// Contract is the OpenAPI document.
//
//go:embed openapi.yaml
var Contract []byte
