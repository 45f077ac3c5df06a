package openapi

import (
	"encoding/json"
	"reflect"
	"time"

	"github.com/google/uuid"
)

// encoding/json adds the field's name to an UnmarshalTypeError but not to the parse errors of
// time.Time and uuid.UUID. Request bodies use these types, so that a 400 can name the field.

// FieldTime is an RFC 3339 instant in a request body.
type FieldTime time.Time

// Time returns the instant in UTC.
func (t *FieldTime) Time() time.Time {
	return time.Time(*t).UTC()
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (t *FieldTime) UnmarshalText(text []byte) error {
	if (*time.Time)(t).UnmarshalText(text) != nil {
		return &json.UnmarshalTypeError{Value: "string", Type: reflect.TypeFor[FieldTime]()}
	}
	return nil
}

// FieldID is a UUID in a request body. Convert it with uuid.UUID(id) or (*uuid.UUID)(id).
type FieldID uuid.UUID

// UnmarshalText implements encoding.TextUnmarshaler.
func (id *FieldID) UnmarshalText(text []byte) error {
	if (*uuid.UUID)(id).UnmarshalText(text) != nil {
		return &json.UnmarshalTypeError{Value: "string", Type: reflect.TypeFor[FieldID]()}
	}
	return nil
}
