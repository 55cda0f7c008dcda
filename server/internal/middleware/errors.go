package middleware

import (
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"

	"github.com/gin-gonic/gin"

	"korak/server/api"
	"korak/server/internal/apperror"
	"korak/server/internal/database"
)

// statusClientClosedRequest marks, in the log only, a request that its client abandoned.
const statusClientClosedRequest = 499

// RecoverPanic answers a panic with a 500. Gin's own report is off, because it prints the request.
var RecoverPanic = gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
	WriteError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
})

// WriteError is the only place that sends an error response.
func WriteError(c *gin.Context, err error) {
	if c.Request.Context().Err() != nil {
		c.AbortWithStatus(statusClientClosedRequest)
		return
	}
	response := convertError(err)
	if response.Status >= http.StatusInternalServerError {
		slog.Error("request failed", "method", c.Request.Method, "route", c.FullPath(), "error", err)
	}
	if c.Writer.Written() {
		c.Abort()
		return
	}
	c.AbortWithStatusJSON(response.Status, response.Body)
}

// WriteBindingError answers a request that the generated code could not decode.
func WriteBindingError(c *gin.Context, err error) {
	WriteError(c, describeViolation("request", err))
}

func convertError(err error) *apperror.Error {
	if appError, isAppError := errors.AsType[*apperror.Error](err); isAppError {
		return appError
	}
	if sizeError, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return apperror.PayloadTooLarge(sizeError.Limit)
	}
	if database.IsUnavailable(err) {
		return apperror.Unavailable("database", err)
	}
	return apperror.New(http.StatusInternalServerError, api.ErrorCodeInternalError, "internal server error")
}
