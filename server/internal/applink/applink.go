// Package applink serves the files with which iOS and Android verify that the app may open
// this server's links.
package applink

import (
	"net/http"

	"github.com/gin-gonic/gin"
)

// applicationID is the bundle identifier in ios/ and the applicationId in android/.
const applicationID = "app.korak"

// Config identifies who signs the apps. The file of a platform without a value answers 404.
type Config struct {
	AppleTeamID string
	// AndroidFingerprints holds the SHA-256 fingerprints of the signing certificates.
	AndroidFingerprints []string
}

// RegisterRoutes adds the file of each configured platform.
func RegisterRoutes(router gin.IRoutes, config Config) {
	if config.AppleTeamID != "" {
		registerDocument(router, "/.well-known/apple-app-site-association", gin.H{"applinks": gin.H{"details": []gin.H{{
			"appIDs": []string{config.AppleTeamID + "." + applicationID},
			// AndroidManifest.xml declares the same paths.
			"components": []gin.H{{"/": "/events/*"}, {"/": "/schools/*"}, {"/": "/teachers/*"}},
		}}}})
	}
	if len(config.AndroidFingerprints) > 0 {
		registerDocument(router, "/.well-known/assetlinks.json", []gin.H{{
			"relation": []string{"delegate_permission/common.handle_all_urls"},
			"target":   gin.H{"namespace": "android_app", "package_name": applicationID, "sha256_cert_fingerprints": config.AndroidFingerprints},
		}})
	}
}

func registerDocument(router gin.IRoutes, path string, document any) {
	router.Match([]string{http.MethodGet, http.MethodHead}, path, func(c *gin.Context) { c.JSON(http.StatusOK, document) })
}
