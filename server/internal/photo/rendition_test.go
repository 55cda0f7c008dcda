package photo_test

import (
	"encoding/binary"
	"fmt"
	"image"
	"image/color"
	"testing"

	"github.com/kovidgoyal/imaging"
	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/internal/ratelimit"
	"korak/server/test/apitest"
)

func TestPhotoIsRotatedUpright(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).NewUser()
	landscape, portrait := image.Pt(400, 200), image.Pt(200, 400)
	for orientation, expected := range map[uint16]struct{ size, mark image.Point }{
		1: {landscape, image.Pt(20, 20)},
		2: {landscape, image.Pt(380, 20)},
		3: {landscape, image.Pt(380, 180)},
		4: {landscape, image.Pt(20, 180)},
		5: {portrait, image.Pt(20, 20)},
		6: {portrait, image.Pt(180, 20)},
		7: {portrait, image.Pt(180, 380)},
		8: {portrait, image.Pt(20, 380)},
	} {
		for _, byteOrder := range []binary.ByteOrder{binary.BigEndian, binary.LittleEndian} {
			picture := decodeRendition(user, buildCameraJPEG(t, buildExif(t, byteOrder, orientation)), api.PhotoSizeCard)

			assert.Equal(t, expected.size, picture.Bounds().Size(), "orientation %d, %s", orientation, byteOrder)
			assert.True(t, isWhite(picture, expected.mark), "orientation %d, %s", orientation, byteOrder)
		}
	}
}

func TestPhotoKeepsNoMetadata(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).NewUser()
	for _, size := range []api.PhotoSize{api.PhotoSizeFull, api.PhotoSizeCard} {
		content := fetchRendition(user, buildCameraJPEG(t, buildExif(t, binary.BigEndian, 6)), size)

		assert.NotContains(t, string(content), "Exif")
	}
}

func TestTruncatedMetadataIsIgnored(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).NewUser()
	for _, length := range []int{0, 7, 8, 9, 10, 33} {
		picture := decodeRendition(user, buildCameraJPEG(t, buildExif(t, binary.BigEndian, 6)[:length]), api.PhotoSizeFull)

		assert.Equal(t, image.Pt(400, 200), picture.Bounds().Size(), "length %d", length)
	}
}

func TestPhotoIsScaledDownToFitEachSize(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).NewUser()
	for _, testCase := range []struct {
		size             api.PhotoSize
		source, expected image.Point
	}{
		{api.PhotoSizeFull, image.Pt(2000, 100), image.Pt(1600, 80)},
		{api.PhotoSizeCard, image.Pt(100, 2000), image.Pt(32, 640)},
		{api.PhotoSizeCard, image.Pt(5000, 2), image.Pt(640, 1)},
		{api.PhotoSizeFull, image.Pt(30, 20), image.Pt(30, 20)},
	} {
		content := encodeImage(t, buildMarkedImage(testCase.source.X, testCase.source.Y), imaging.JPEG)

		assert.Equal(t, testCase.expected, decodeRendition(user, content, testCase.size).Bounds().Size())
	}
}

func TestTransparencyBecomesWhite(t *testing.T) {
	t.Parallel()
	content := encodeImage(t, imaging.New(700, 16, color.Transparent), imaging.PNG)

	picture := decodeRendition(apitest.NewServer(t).NewUser(), content, api.PhotoSizeCard)

	assert.True(t, isWhite(picture, image.Pt(8, 8)))
}

func TestFormatIsRecognizedByContent(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).NewUser()
	for format, content := range map[string][]byte{
		"PNG":  encodeImage(t, buildMarkedImage(32, 32), imaging.PNG),
		"GIF":  encodeImage(t, buildMarkedImage(32, 32), imaging.GIF),
		"WebP": readTestFile(t, "lossless_white.webp"),
	} {
		assert.True(t, isWhite(decodeRendition(user, content, api.PhotoSizeFull), image.Pt(4, 4)), format)
	}
}

func TestLossyWebPWithAlphaKeepsItsColors(t *testing.T) {
	t.Parallel()
	content := readTestFile(t, "lossy_black_and_transparent.webp")

	picture := decodeRendition(apitest.NewServer(t).NewUser(), content, api.PhotoSizeCard)

	assert.InDelta(t, 0, color.GrayModel.Convert(picture.At(8, 8)).(color.Gray).Y, 3)
	assert.True(t, isWhite(picture, image.Pt(630, 8)))
}

func BenchmarkUploadPhoto(b *testing.B) {
	for _, size := range []image.Point{{1600, 1200}, {4000, 3000}, {8000, 6000}} {
		b.Run(fmt.Sprintf("%dx%d", size.X, size.Y), func(b *testing.B) {
			user := apitest.NewServer(b).NewUser()
			content := encodeImage(b, buildMarkedImage(size.X, size.Y), imaging.JPEG)
			b.ReportAllocs()
			for b.Loop() {
				user.SendPhoto(content).RequireSuccess()
				user.Server.Clock.AdvanceTime(ratelimit.Day / 100)
			}
		})
	}
}
