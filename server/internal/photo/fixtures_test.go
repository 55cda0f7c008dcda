package photo_test

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"image/jpeg"
	"os"
	"path/filepath"
	"slices"
	"testing"

	"github.com/kovidgoyal/imaging"
	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/internal/app"
	"korak/server/internal/storage"
	"korak/server/test/apitest"
	"korak/server/test/s3test"
)

// newUserWithBucket returns a user of a server that stores its photos in S3.
func newUserWithBucket(t *testing.T) (*apitest.Client, *s3test.Server) {
	t.Helper()
	bucket := s3test.NewServer(t)
	server := apitest.NewServer(t, func(_ *app.Config, dependencies *app.Dependencies) {
		dependencies.Storage = storage.NewS3(bucket.Config)
	})
	return server.NewUser(), bucket
}

func readTestFile(t *testing.T, name string) []byte {
	t.Helper()
	content, err := os.ReadFile(filepath.Join("testdata", name))
	require.NoError(t, err)
	return content
}

func encodeImage(t testing.TB, picture image.Image, format imaging.Format) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, imaging.Encode(&content, picture, format))
	return content.Bytes()
}

// buildMarkedImage returns a black image whose top left quarter is white.
func buildMarkedImage(width, height int) image.Image {
	return imaging.Paste(imaging.New(width, height, color.Black), imaging.New(width/2, height/2, color.White), image.Point{})
}

func isWhite(picture image.Image, point image.Point) bool {
	return color.GrayModel.Convert(picture.At(point.X, point.Y)).(color.Gray).Y > 240
}

type exifEntry struct {
	Tag, Type uint16
	Count     uint32
}

// buildExif returns a directory with an orientation and a link to a GPS directory.
func buildExif(t testing.TB, byteOrder binary.ByteOrder, orientation uint16) []byte {
	t.Helper()
	exif := bytes.NewBufferString("MM")
	if byteOrder == binary.LittleEndian {
		exif = bytes.NewBufferString("II")
	}
	const ascii, short, long = 2, 3, 4
	for _, field := range []any{
		uint16(42), uint32(8), // TIFF header
		uint16(3),
		exifEntry{0x010f, ascii, 4}, []byte("Cam\x00"), // Make
		exifEntry{0x0112, short, 1}, orientation, uint16(0), // Orientation
		exifEntry{0x8825, long, 1}, uint32(50), // GPSInfo
		uint32(0),
		uint16(1),
		exifEntry{0x0001, ascii, 2}, []byte("N\x00\x00\x00"), // GPSLatitudeRef
		uint32(0),
	} {
		require.NoError(t, binary.Write(exif, byteOrder, field))
	}
	return exif.Bytes()
}

// buildCameraJPEG returns a marked 400 × 200 JPEG with exif in its APP1 segment.
func buildCameraJPEG(t testing.TB, exif []byte) []byte {
	t.Helper()
	content := encodeImage(t, buildMarkedImage(400, 200), imaging.JPEG)
	payload := append([]byte("Exif\x00\x00"), exif...)
	segmentHeader := binary.BigEndian.AppendUint16([]byte{0xff, 0xe1}, uint16(2+len(payload)))
	return slices.Concat(content[:2], segmentHeader, payload, content[2:])
}

// fetchRendition uploads content and returns the stored file of one size.
func fetchRendition(user *apitest.Client, content []byte, size api.PhotoSize) []byte {
	user.Server.T.Helper()
	photo := apitest.DecodeBody[api.Photo](user.SendPhoto(content))
	return user.Server.NewGuest().GetPhoto(photo.URL + "?size=" + string(size)).RequireSuccess().Body
}

func decodeRendition(user *apitest.Client, content []byte, size api.PhotoSize) image.Image {
	user.Server.T.Helper()
	picture, err := jpeg.Decode(bytes.NewReader(fetchRendition(user, content, size)))
	require.NoError(user.Server.T, err)
	return picture
}
