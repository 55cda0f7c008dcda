package middleware

import (
	"errors"
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"korak/server/api"
	"korak/server/internal/apperror"
	"korak/server/internal/auth"
)

func authenticateRequest(request *http.Request, operation *openapi3.Operation, authenticator *auth.Authenticator) (auth.Caller, error) {
	requirements := api.GetDocument().Security
	if operation.Security != nil {
		requirements = *operation.Security
	}
	if len(requirements) == 0 {
		return auth.Caller{}, nil
	}
	if token, hasToken := getBearerToken(request); hasToken {
		return authenticator.AuthenticateToken(request.Context(), auth.PurposeSession, token)
	}
	if slices.ContainsFunc(requirements, allowsGuest) {
		return auth.Caller{}, nil
	}
	if token := request.URL.Query().Get(auth.DownloadTokenParameter); token != "" && slices.ContainsFunc(requirements, allowsDownloadToken) {
		return authenticator.AuthenticateToken(request.Context(), auth.BuildDownloadPurpose(request.URL), token)
	}
	return auth.Caller{}, apperror.Unauthenticated("the Authorization header must hold a bearer token")
}

func allowsGuest(requirement openapi3.SecurityRequirement) bool {
	return len(requirement) == 0
}

func allowsDownloadToken(requirement openapi3.SecurityRequirement) bool {
	_, isAllowed := requirement["downloadToken"]
	return isAllowed
}

func getBearerToken(request *http.Request) (token string, hasToken bool) {
	scheme, token, _ := strings.Cut(request.Header.Get("Authorization"), " ")
	return token, strings.EqualFold(scheme, "Bearer")
}

// ReauthenticateAfterFailure answers 401 instead of 500 when an operation fails because its
// caller's account was deleted while it ran.
func ReauthenticateAfterFailure(authenticator *auth.Authenticator) api.StrictMiddlewareFunc {
	return func(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
		return func(c *gin.Context, request any) (any, error) {
			response, err := next(c, request)
			if err == nil || auth.GetUserID(c) == "" || convertError(err).Status != http.StatusInternalServerError {
				return response, err
			}
			if token, hasToken := getBearerToken(c.Request); hasToken {
				_, authenticationErr := authenticator.AuthenticateToken(c.Request.Context(), auth.PurposeSession, token)
				err = errors.Join(authenticationErr, err)
			}
			return nil, err
		}
	}
}
