package app

import (
	"fmt"

	"github.com/gin-gonic/gin"

	"korak/server/api"
	"korak/server/internal/apperror"
	"korak/server/internal/middleware"
	"korak/server/internal/realtime"
)

func init() {
	gin.SetMode(gin.ReleaseMode)
}

func (a *App) buildRouter() (*gin.Engine, error) {
	router := gin.New()
	router.ContextWithFallback = true
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(a.config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("set trusted proxies: %w", err)
	}
	router.Use(middleware.LogRequest, middleware.RecoverPanic)

	router.GET(realtime.Path, gin.WrapH(a.hub))
	router.NoRoute(func(c *gin.Context) {
		middleware.WriteError(c, apperror.NotFound("route", c.Request.Method+" "+c.Request.URL.Path))
	})

	strictHandler := api.NewStrictHandlerWithOptions(a.buildHandlers(), []api.StrictMiddlewareFunc{copyContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  middleware.WriteBindingError,
		HandlerErrorFunc:         middleware.WriteError,
		ResponseErrorHandlerFunc: middleware.WriteError,
	})
	apiRoutes := router.Group(api.BasePath, middleware.DisableCaching, middleware.EnforceContract(a.authenticator))
	api.RegisterHandlersWithOptions(apiRoutes, strictHandler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { middleware.WriteBindingError(c, err) },
	})
	return router, nil
}

// copyContext detaches handlers from Gin's pooled context, which database/sql may still
// read after Gin has reused it for another request.
func copyContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}
