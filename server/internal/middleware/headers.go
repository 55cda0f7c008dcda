package middleware

import "github.com/gin-gonic/gin"

// DisableCaching keeps personal data and counts out of HTTP caches. An operation may override it.
func DisableCaching(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
}
