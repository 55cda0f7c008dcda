package translation

import (
	"encoding/json"
	"io/fs"
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func loadMessages(t *testing.T, language string) map[string]any {
	paths, err := fs.Glob(messageFiles, "messages/*."+language+".json")
	require.NoError(t, err)
	messages := map[string]any{}
	for _, path := range paths {
		content, err := messageFiles.ReadFile(path)
		require.NoError(t, err)
		require.NoError(t, json.Unmarshal(content, &messages))
	}
	return messages
}

func TestBothLanguagesHaveTheSameMessages(t *testing.T) {
	assert.Equal(t, slices.Sorted(maps.Keys(loadMessages(t, "en"))), slices.Sorted(maps.Keys(loadMessages(t, "sl"))))
}

func TestSlovenianPluralsHaveAllFourForms(t *testing.T) {
	for messageID, message := range loadMessages(t, "sl") {
		if forms, isPlural := message.(map[string]any); isPlural {
			assert.Equal(t, []string{"few", "one", "other", "two"}, slices.Sorted(maps.Keys(forms)), messageID)
		}
	}
}
