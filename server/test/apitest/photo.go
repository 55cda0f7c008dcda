package apitest

import (
	"bytes"
	"image"
	"image/png"
	"mime/multipart"
	"net/http"
	"strings"

	"github.com/stretchr/testify/require"

	"korak/server/api"
)

// SendFile posts content to /photos as the multipart field fieldName, always named as a JPEG file.
func (c *Client) SendFile(fieldName string, content []byte) *Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile(fieldName, "photo.jpg")
	require.NoError(c.Server.T, err)
	_, err = part.Write(content)
	require.NoError(c.Server.T, err)
	require.NoError(c.Server.T, form.Close())
	return c.SendBytes(http.MethodPost, "/photos", form.FormDataContentType(), body.Bytes())
}

// SendPhoto tries to upload content.
func (c *Client) SendPhoto(content []byte) *Response { return c.SendFile("file", content) }

// UploadPhoto uploads a small image and returns its URL.
func (c *Client) UploadPhoto() string {
	c.Server.T.Helper()
	var content bytes.Buffer
	require.NoError(c.Server.T, png.Encode(&content, image.NewGray(image.Rect(0, 0, 8, 8))))
	return DecodeBody[api.Photo](c.SendPhoto(content.Bytes())).URL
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
