package: openapi
output: internal/httpapi/openapi/openapi.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  # Content negotiation and the WebSocket upgrade need plain Gin handlers.
  exclude-tags: [page, stream]
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [MLS, SMS]
