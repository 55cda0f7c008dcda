package webclient

import (
	"bytes"
	"cmp"
	"compress/gzip"
	"crypto/sha256"
	"fmt"
	"mime"
	"net/http"
	"path"
	"strconv"
	"strings"
	"time"
)

type file struct {
	contentType  string
	uncompressed representation
	compressed   representation
}

// representation is one encoding of a file. RFC 9110 requires a distinct ETag for each.
type representation struct {
	content []byte
	etag    string
}

func newFile(name string, content []byte) file {
	return file{
		// Go's built-in table has no font types.
		contentType:  cmp.Or(mime.TypeByExtension(path.Ext(name)), http.DetectContentType(content)),
		uncompressed: newRepresentation(content),
		compressed:   newRepresentation(compressContent(content)),
	}
}

func newRepresentation(content []byte) representation {
	hash := sha256.Sum256(content)
	return representation{content: content, etag: fmt.Sprintf(`"%x"`, hash[:16])}
}

func compressContent(content []byte) []byte {
	var buffer bytes.Buffer
	compressor := gzip.NewWriter(&buffer)
	// Writes to a bytes.Buffer cannot fail.
	_, _ = compressor.Write(content)
	_ = compressor.Close()
	return buffer.Bytes()
}

func (f file) serveContent(writer http.ResponseWriter, request *http.Request, cacheControl string) {
	header := writer.Header()
	selected := f.uncompressed
	if len(f.compressed.content) < len(f.uncompressed.content) && acceptsGzip(request) {
		selected = f.compressed
		header.Set("Content-Encoding", "gzip")
	}
	header.Set("Cache-Control", cacheControl)
	header.Set("Content-Type", f.contentType)
	header.Set("ETag", selected.etag)
	header.Set("Vary", "Accept-Encoding")
	http.ServeContent(writer, request, "", time.Time{}, bytes.NewReader(selected.content))
}

func acceptsGzip(request *http.Request) bool {
	for entry := range strings.SplitSeq(request.Header.Get("Accept-Encoding"), ",") {
		if coding, parameters, _ := mime.ParseMediaType(entry); coding == "gzip" {
			weight, _ := strconv.ParseFloat(cmp.Or(parameters["q"], "1"), 64)
			return weight > 0
		}
	}
	return false
}
