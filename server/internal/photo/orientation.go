package photo

import (
	"bytes"
	"encoding/binary"
	"image"

	"github.com/kovidgoyal/imaging"
	"github.com/kovidgoyal/imaging/prism/meta/jpegmeta"
)

const exifOrientationTag = 0x0112

var transformsByOrientation = map[uint16]func(image.Image) image.Image{
	2: imaging.FlipH,
	3: imaging.Rotate180,
	4: imaging.FlipV,
	5: imaging.Transpose,
	6: imaging.Rotate270,
	7: imaging.Transverse,
	8: imaging.Rotate90,
}

// rotateUpright applies the EXIF orientation of a JPEG file. Like an image viewer, it ignores
// damaged metadata.
func rotateUpright(picture image.Image, content []byte) image.Image {
	metadata, err := jpegmeta.ExtractMetadata(bytes.NewReader(content))
	if err != nil || metadata == nil {
		return picture
	}
	if transform, needsTransform := transformsByOrientation[readOrientation(metadata.ExifData())]; needsTransform {
		return transform(picture)
	}
	return picture
}

// readOrientation returns the orientation in the first EXIF directory, or 0. The parser behind
// imaging.AutoOrientation follows every directory link, also around a cycle.
func readOrientation(exif []byte) uint16 {
	const headerSize, countSize, entrySize, valueOffset = 8, 2, 12, 8
	exif = bytes.TrimPrefix(exif, []byte("Exif\x00\x00"))
	if len(exif) < headerSize {
		return 0
	}
	var byteOrder binary.ByteOrder = binary.BigEndian
	if bytes.HasPrefix(exif, []byte("II")) {
		byteOrder = binary.LittleEndian
	}
	directoryOffset := byteOrder.Uint32(exif[4:])
	if directoryOffset > uint32(len(exif)-countSize) {
		return 0
	}
	entryCount, entries := int(byteOrder.Uint16(exif[directoryOffset:])), exif[directoryOffset+countSize:]
	for index := range min(entryCount, len(entries)/entrySize) {
		if entry := entries[index*entrySize:]; byteOrder.Uint16(entry) == exifOrientationTag {
			return byteOrder.Uint16(entry[valueOffset:])
		}
	}
	return 0
}
