package photo

import (
	"image"
	"math"
)

// expandWebPRange corrects the colors of a lossy WebP image in place. Its luma spans 16 to 235 and
// its chroma 16 to 240, but the decoder returns them in a type that means 0 to 255.
func expandWebPRange(picture image.Image) {
	switch planes := picture.(type) {
	case *image.NYCbCrA:
		expandWebPRange(&planes.YCbCr)
	case *image.YCbCr:
		expandSamples(planes.Y, 16, 235)
		expandSamples(planes.Cb, 16, 240)
		expandSamples(planes.Cr, 16, 240)
	}
}

func expandSamples(samples []uint8, low, high float64) {
	for index, sample := range samples {
		fraction := (float64(sample) - low) / (high - low)
		samples[index] = uint8(math.Round(math.MaxUint8 * min(max(fraction, 0), 1)))
	}
}
