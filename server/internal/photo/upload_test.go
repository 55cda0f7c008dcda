package photo_test

import (
	"image"
	"net/http"
	"testing"

	"github.com/kovidgoyal/imaging"
	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/apitest"
)

func TestUnsupportedFileIsRejected(t *testing.T) {
	t.Parallel()
	jpegContent := encodeImage(t, buildMarkedImage(400, 200), imaging.JPEG)
	for name, content := range map[string][]byte{
		"empty":            {},
		"HEIC":             []byte("\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"),
		"SVG":              []byte(`<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>`),
		"TIFF":             encodeImage(t, buildMarkedImage(8, 8), imaging.TIFF),
		"truncated header": jpegContent[:20],
		"truncated pixels": jpegContent[:len(jpegContent)/2],
	} {
		t.Run(name, func(t *testing.T) {
			server := apitest.NewServer(t)

			server.NewUser().SendPhoto(content).RequireError(http.StatusBadRequest, api.ErrorCodeUnsupportedImage)

			assert.Zero(t, server.CountRows("photos"))
		})
	}
}

func TestFileHasAtMostFifteenMegabytes(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).NewUser()
	content := make([]byte, 15<<20)
	copy(content, encodeImage(t, buildMarkedImage(8, 8), imaging.JPEG))

	user.SendPhoto(content).RequireSuccess()
	body := user.SendPhoto(append(content, 0)).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)

	assert.Equal(t, 15, *body.Details.Limit)
}

func sendBlackPNG(user *apitest.Client, width, height int) *apitest.Response {
	return user.SendPhoto(encodeImage(user.Server.T, image.NewGray(image.Rect(0, 0, width, height)), imaging.PNG))
}

func TestImageHasAtMostFiftyMegapixels(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).NewUser()

	sendBlackPNG(user, 10_000, 5000).RequireSuccess()
	body := sendBlackPNG(user, 10_001, 5000).RequireError(http.StatusBadRequest, api.ErrorCodeImageTooLarge)

	assert.Equal(t, 50, *body.Details.Limit)
}

func TestImageSideIsLimited(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).NewUser()

	sendBlackPNG(user, 65_535, 1).RequireSuccess()
	sendBlackPNG(user, 65_536, 1).RequireError(http.StatusBadRequest, api.ErrorCodeImageTooLarge)
}

func TestUploadsAreLimitedToTwoHundredPerDay(t *testing.T) {
	t.Parallel()
	user, _ := newUserWithBucket(t)
	for range 200 {
		user.UploadPhoto()
	}

	sendBlackPNG(user, 8, 8).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestFormWithoutFileFieldIsRejected(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).NewUser().SendFile("image", []byte("content"))

	response.RequireFieldError("file", api.FieldErrorCodeRequired)
}

func TestMalformedFormIsRejected(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).NewUser()
	unterminatedForm := []byte("--b\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\ncontent")
	for _, contentType := range []string{"multipart/form-data", "multipart/form-data; boundary=b", "multipart/form-data; boundary=other"} {
		user.SendBytes(http.MethodPost, "/photos", contentType, unterminatedForm).RequireError(http.StatusBadRequest, api.ErrorCodeValidationFailed)
	}
}
