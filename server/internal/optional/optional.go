// Package optional converts between values and the pointers that mark optional API fields.
package optional

// GetOrZero returns the value that pointer refers to, or the zero value for nil.
func GetOrZero[T any](pointer *T) T {
	if pointer == nil {
		var zero T
		return zero
	}
	return *pointer
}

// OmitZero returns a pointer to value, or nil for the zero value.
func OmitZero[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}
