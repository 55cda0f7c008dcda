package main

import (
	"io"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/test/apitest"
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

func TestCommandWithoutItsArgumentPrintsUsage(t *testing.T) {
	t.Parallel()
	err := runCommand(t.Context(), []string{"event", "hide"}, map[string]string{}, io.Discard)

	assert.ErrorContains(t, err, "event hide ID")
}

func TestCommandsRefuseMissingDatabase(t *testing.T) {
	t.Parallel()
	for _, arguments := range [][]string{{"backup"}, {"reports", "list"}} {
		dataDirectory := t.TempDir()

		err := runCommand(t.Context(), arguments, map[string]string{"KORAK_DATA_DIRECTORY": dataDirectory}, io.Discard)

		assert.ErrorContains(t, err, "KORAK_DATA_DIRECTORY must hold the database")
		assert.NoFileExists(t, filepath.Join(dataDirectory, "korak.db"))
	}
}

// runOperatorCommand runs a command against the database of a running server, and returns its output.
func runOperatorCommand(server *apitest.Server, arguments ...string) string {
	server.T.Helper()
	var output strings.Builder
	environment := map[string]string{"KORAK_DATA_DIRECTORY": filepath.Dir(server.DatabasePath)}
	require.NoError(server.T, runCommand(server.T.Context(), arguments, environment, &output))
	return strings.TrimSuffix(output.String(), "\n")
}
