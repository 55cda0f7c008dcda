package main

import (
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestServeIsDefaultCommand(t *testing.T) {
	t.Parallel()
	for _, arguments := range [][]string{nil, {"serve"}} {
		err := runCommand(t.Context(), arguments, map[string]string{}, io.Discard)

		assert.ErrorContains(t, err, "KORAK_PUBLIC_URL is required")
	}
}

func TestHelpNeedsNoSettings(t *testing.T) {
	t.Parallel()
	var output strings.Builder

	require.NoError(t, runCommand(t.Context(), []string{"--help"}, map[string]string{}, &output))

	assert.Contains(t, output.String(), "Usage: korak")
}

func TestUnknownCommandIsNamed(t *testing.T) {
	t.Parallel()
	err := runCommand(t.Context(), []string{"start"}, map[string]string{}, io.Discard)

	assert.ErrorContains(t, err, `unknown command "start"`)
}
