package testserver

import (
	"fmt"
	"net/url"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/optional"
)

// BuildExampleQuery returns the required query parameters of operation, with values that fit their schemas.
func BuildExampleQuery(operation *openapi3.Operation) string {
	query := url.Values{}
	for _, reference := range operation.Parameters {
		if parameter := reference.Value; parameter.In == openapi3.ParameterInQuery && parameter.Required {
			query.Set(parameter.Name, fmt.Sprint(buildExampleValue(parameter.Schema.Value)))
		}
	}
	return query.Encode()
}

// BuildExampleBody returns the smallest body that fits the schema of operation, or nil if it takes none.
func BuildExampleBody(operation *openapi3.Operation) any {
	if operation.RequestBody == nil {
		return nil
	}
	return buildExampleValue(operation.RequestBody.Value.Content.Get("application/json").Schema.Value)
}

func buildExampleValue(schema *openapi3.Schema) any {
	switch {
	case len(schema.AllOf) > 0:
		return buildExampleValue(schema.AllOf[0].Value)
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Type.Is(openapi3.TypeObject):
		object := JSON{}
		for _, name := range schema.Required {
			object[name] = buildExampleValue(schema.Properties[name].Value)
		}
		return object
	case schema.Type.Is(openapi3.TypeArray):
		items := make([]any, schema.MinItems)
		for index := range items {
			items[index] = buildExampleValue(schema.Items.Value)
		}
		return items
	case schema.Type.Is(openapi3.TypeBoolean):
		return true
	case schema.Format == "date-time":
		return Tomorrow(10, 0).Format(time.RFC3339)
	case schema.Format == "date":
		return Tomorrow(10, 0).Format(time.DateOnly)
	case schema.Type.Is(openapi3.TypeString):
		return uuid.NewString()
	default:
		return max(1, optional.GetOrDefault(schema.Min, 1))
	}
}
