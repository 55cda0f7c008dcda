package database

import (
	"database/sql/driver"
	"encoding/json"
	"fmt"
)

// JSON stores Data as JSON text. Scan a nullable column into a *JSON.
type JSON[T any] struct {
	Data T
}

// Value implements driver.Valuer.
func (j JSON[T]) Value() (driver.Value, error) {
	encoded, err := json.Marshal(j.Data)
	return string(encoded), err
}

// Scan implements sql.Scanner.
func (j *JSON[T]) Scan(source any) error {
	text, isText := source.(string)
	if !isText {
		return fmt.Errorf("scan JSON column: expected text, received %T", source)
	}
	return json.Unmarshal([]byte(text), &j.Data)
}

// BindList binds values as one parameter for `IN (SELECT value FROM json_each(?))`,
// so that one prepared statement serves lists of every length.
func BindList[T any](values []T) driver.Valuer {
	if values == nil {
		values = []T{}
	}
	return JSON[[]T]{Data: values}
}
