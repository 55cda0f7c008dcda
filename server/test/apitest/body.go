package apitest

import (
	"encoding/json"

	"github.com/stretchr/testify/require"
)

// OverrideField returns a request body with one JSON field replaced, for table tests over fields.
func (s *Server) OverrideField(body any, field string, value any) map[string]any {
	s.T.Helper()
	encoded, err := json.Marshal(body)
	require.NoError(s.T, err)
	var fields map[string]any
	require.NoError(s.T, json.Unmarshal(encoded, &fields))
	fields[field] = value
	return fields
}
