package apitest

import (
	"bytes"
	"image"
	"image/png"
	"mime/multipart"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"korak/server/api"
)

// EncodeFileForm returns a multipart form whose field fieldName holds content, always named as a JPEG file.
func EncodeFileForm(t testing.TB, fieldName string, content []byte) (contentType string, body []byte) {
	t.Helper()
	var encoded bytes.Buffer
	form := multipart.NewWriter(&encoded)
	part, err := form.CreateFormFile(fieldName, "photo.jpg")
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return form.FormDataContentType(), encoded.Bytes()
}

// EncodeSmallPNG returns a valid image file.
func EncodeSmallPNG(t testing.TB) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, 8, 8))))
	return content.Bytes()
}

// SendFile posts the form of EncodeFileForm to /photos.
func (c *Client) SendFile(fieldName string, content []byte) *Response {
	contentType, body := EncodeFileForm(c.Server.T, fieldName, content)
	return c.SendBytes(http.MethodPost, "/photos", contentType, body)
}

// SendPhoto tries to upload content.
func (c *Client) SendPhoto(content []byte) *Response { return c.SendFile("file", content) }

// UploadPhoto uploads a small image and returns its URL.
func (c *Client) UploadPhoto() string {
	c.Server.T.Helper()
	return DecodeBody[api.Photo](c.SendPhoto(EncodeSmallPNG(c.Server.T))).URL
}

// GetPhoto requests a URL that UploadPhoto returned.
func (c *Client) GetPhoto(photoURL string) *Response {
	return c.Get(strings.TrimPrefix(photoURL, api.BasePath))
}

// WithPhoto sets a profile's photo.
func WithPhoto(photoURL string) ProfileOption {
	return func(input *api.ProfileInput) { input.PhotoURL = &photoURL }
}

// WithCover sets an event's cover.
func WithCover(photoURL string) EventOption {
	return func(input *api.EventInput) { input.CoverURL = &photoURL }
}
