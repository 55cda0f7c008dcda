package middleware

import (
	"compress/gzip"
	"fmt"
	"net/http"

	"github.com/klauspost/compress/gzhttp"
)

// The web client's files are compressed once at startup, and photos do not shrink.
var compressedMediaTypes = []string{"application/json", "application/xml", "text/calendar", "text/csv", "text/html"}

// CompressResponses encodes generated text of 1 KB or more with gzip, for clients that accept it.
func CompressResponses(next http.Handler) (http.Handler, error) {
	wrapHandler, err := gzhttp.NewWrapper(
		gzhttp.ContentTypes(compressedMediaTypes), gzhttp.CompressionLevel(gzip.BestSpeed), gzhttp.EnableZstd(false))
	if err != nil {
		return nil, fmt.Errorf("configure response compression: %w", err)
	}
	return wrapHandler(next), nil
}
