package photo

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/draw"
	"net/http"
	"slices"

	"github.com/kovidgoyal/imaging"
	"golang.org/x/sync/semaphore"

	"korak/server/api"
	"korak/server/internal/apperror"
)

const (
	maxMegapixels = 50
	maxPixelCount = maxMegapixels * 1_000_000
	// The resampling weights grow with the longest side, whatever the pixel count is.
	maxSourceSide = 65_535
	jpegQuality   = 82
)

// Package imaging registers these decoders, and others that Korak does not accept.
var supportedMediaTypes = []string{"image/jpeg", "image/png", "image/webp", "image/gif"}

// renditionSizes is in descending order, because each size is resampled from the previous one.
var renditionSizes = []struct {
	size    api.PhotoSize
	maxSide int
}{
	{api.PhotoSizeFull, 1600},
	{api.PhotoSizeCard, 640},
}

// decodedPixels bounds the memory of concurrent uploads to that of one largest image.
var decodedPixels = semaphore.NewWeighted(maxPixelCount)

// createRenditions returns an upright, opaque JPEG without metadata for every size.
func createRenditions(ctx context.Context, content []byte) (map[api.PhotoSize][]byte, error) {
	pixelCount, err := checkHeader(content)
	if err != nil {
		return nil, err
	}
	if err := decodedPixels.Acquire(ctx, pixelCount); err != nil {
		return nil, err
	}
	defer decodedPixels.Release(pixelCount)

	picture, err := decodeOpaqueImage(content)
	if err != nil {
		return nil, err
	}
	renditions := map[api.PhotoSize][]byte{}
	for _, rendition := range renditionSizes {
		picture = imaging.Fit(picture, rendition.maxSide, rendition.maxSide, imaging.CatmullRom)
		var encoded bytes.Buffer
		// The encoder has a fast path for NRGBA.
		upright := imaging.AsNRGBA(rotateUpright(picture, content))
		if err := imaging.Encode(&encoded, upright, imaging.JPEG, imaging.JPEGQuality(jpegQuality)); err != nil {
			return nil, fmt.Errorf("encode size %s: %w", rendition.size, err)
		}
		renditions[rendition.size] = encoded.Bytes()
	}
	return renditions, nil
}

// decodeOpaqueImage avoids imaging.Decode, which has no memory bound: it decodes every frame of
// an animation, and allocates whatever sizes an embedded color profile declares.
func decodeOpaqueImage(content []byte) (image.Image, error) {
	picture, format, err := image.Decode(bytes.NewReader(content))
	if err != nil {
		return nil, apperror.BadRequest(api.ErrorCodeUnsupportedImage, "file cannot be decoded: %v", err)
	}
	if format == "webp" {
		expandWebPRange(picture)
	}
	// imaging misreads *image.NYCbCrA, so the standard library converts whatever is not plain YCbCr.
	if _, isYCbCr := picture.(*image.YCbCr); isYCbCr {
		return picture, nil
	}
	canvas := image.NewRGBA(image.Rectangle{Max: picture.Bounds().Size()})
	draw.Draw(canvas, canvas.Bounds(), image.White, image.Point{}, draw.Src)
	draw.Draw(canvas, canvas.Bounds(), picture, picture.Bounds().Min, draw.Over)
	return canvas, nil
}

// checkHeader rejects an unsupported or oversized image without decoding its pixels.
func checkHeader(content []byte) (pixelCount int64, err error) {
	if !slices.Contains(supportedMediaTypes, http.DetectContentType(content)) {
		return 0, apperror.BadRequest(api.ErrorCodeUnsupportedImage, "file is not a JPEG, PNG, WebP or GIF image")
	}
	header, _, err := image.DecodeConfig(bytes.NewReader(content))
	pixelCount = int64(header.Width) * int64(header.Height)
	switch {
	case err != nil || pixelCount == 0:
		return 0, apperror.BadRequest(api.ErrorCodeUnsupportedImage, "file has a damaged or unsupported image header")
	case pixelCount > maxPixelCount:
		return 0, apperror.BadRequest(api.ErrorCodeImageTooLarge, "file has %d x %d pixels; the limit is %d megapixels",
			header.Width, header.Height, maxMegapixels).WithDetails(api.ErrorDetails{Limit: new(maxMegapixels)})
	case max(header.Width, header.Height) > maxSourceSide:
		return 0, apperror.BadRequest(api.ErrorCodeImageTooLarge, "file has %d x %d pixels; the limit for a side is %d",
			header.Width, header.Height, maxSourceSide)
	}
	return pixelCount, nil
}
