// Package optional reads values whose absence is a nil pointer.
package optional

// GetOrDefault returns *value, or defaultValue if value is nil.
func GetOrDefault[Value any](value *Value, defaultValue Value) Value {
	if value == nil {
		return defaultValue
	}
	return *value
}
