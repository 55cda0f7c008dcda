package middleware

import (
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"
)

// LogRequest logs the route pattern and never the URL, which can hold tokens and coordinates.
func LogRequest(c *gin.Context) {
	startTime := time.Now()
	c.Next()
	slog.Info("request", "method", c.Request.Method, "route", c.FullPath(),
		"status", c.Writer.Status(), "duration_ms", time.Since(startTime).Milliseconds())
}
