package catalog

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/internal/localtime"
)

func TestEveryCityHasKnownTimeZone(t *testing.T) {
	for _, city := range getCities() {
		_, err := localtime.LoadZone(city.TimeZone)
		require.NoError(t, err, "city %s", city.Name)
	}
}

func TestStyleSlugsAndNumbersAreUnique(t *testing.T) {
	numbers := map[int]bool{}
	for _, style := range stylesBySlug {
		numbers[style.number] = true
	}

	assert.Len(t, numbers, len(styles))
}
