package validation

import (
	"strings"

	"github.com/google/uuid"
)

// ResolveID returns the client-generated id of a create request, or a new UUID without one.
func ResolveID(clientID *string) string {
	if clientID == nil {
		return uuid.NewString()
	}
	return strings.ToLower(*clientID)
}
