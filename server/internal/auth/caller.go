package auth

import (
	"context"

	"korak/server/api"
)

// Caller is the signed-in user behind a request. A guest is the zero value.
type Caller struct {
	UserID    string
	SessionID string
	Language  api.Language
}

type callerKey struct{}

// WithCaller returns a context that carries caller.
func WithCaller(ctx context.Context, caller Caller) context.Context {
	return context.WithValue(ctx, callerKey{}, caller)
}

// GetCaller returns the request's caller.
func GetCaller(ctx context.Context) Caller {
	caller, _ := ctx.Value(callerKey{}).(Caller)
	return caller
}

// GetUserID returns the caller's user id, or "" for a guest, which matches no row.
func GetUserID(ctx context.Context) string {
	return GetCaller(ctx).UserID
}
