package main

import (
	"os"
	"path/filepath"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/internal/app"
	"korak/server/internal/mail"
	"korak/server/internal/storage"
)

const signingKey = "signing-key-for-tests-of-32-bytes"

func buildEnvironment(t *testing.T) map[string]string {
	t.Helper()
	webDirectory := t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(webDirectory, "index.html"), []byte("<title>Korak</title>"), 0o600))
	return map[string]string{
		"KORAK_PUBLIC_URL":     "https://korak.example",
		"KORAK_SIGNING_KEY":    signingKey,
		"KORAK_DATA_DIRECTORY": filepath.Join(t.TempDir(), "data"),
		"KORAK_WEB_DIRECTORY":  webDirectory,
		"KORAK_OPERATOR_NAME":  "Društvo Korak",
		"KORAK_OPERATOR_EMAIL": "info@korak.example",
		"KORAK_SMTP_HOST":      "smtp.korak.example",
		"KORAK_SMTP_USERNAME":  "korak",
		"KORAK_SMTP_PASSWORD":  "smtp-password",
		"KORAK_SMTP_FROM":      "Korak <hello@korak.example>",
	}
}

func loadWithVariable(t *testing.T, name, value string) (settings, error) {
	t.Helper()
	environment := buildEnvironment(t)
	environment[name] = value
	return loadSettings(environment)
}

var invalidNamePattern = regexp.MustCompile(`(?m)^  (KORAK_\w+)`)

func listInvalidNames(t *testing.T, err error) []string {
	t.Helper()
	require.Error(t, err)
	var names []string
	for _, match := range invalidNamePattern.FindAllStringSubmatch(err.Error(), -1) {
		names = append(names, match[1])
	}
	return names
}

func TestSettingsComeFromVariablesAndDefaults(t *testing.T) {
	t.Parallel()
	environment := buildEnvironment(t)

	loaded, err := loadSettings(environment)

	require.NoError(t, err)
	assert.Equal(t, settings{
		address:       "127.0.0.1:8080",
		dataDirectory: environment["KORAK_DATA_DIRECTORY"],
		config: app.Config{
			PublicURL:       "https://korak.example",
			SigningKey:      signingKey,
			WebDirectory:    environment["KORAK_WEB_DIRECTORY"],
			BackupDirectory: filepath.Join(environment["KORAK_DATA_DIRECTORY"], "backups"),
			Operator:        api.Operator{Name: "Društvo Korak", ContactEmail: "info@korak.example"},
		},
		storage: storage.Directory{Path: environment["KORAK_DATA_DIRECTORY"]},
		mailer: mail.SMTPMailer{
			Host: "smtp.korak.example", Port: 587, Encryption: mail.EncryptionSTARTTLS,
			Username: "korak", Password: "smtp-password", From: "Korak <hello@korak.example>",
		},
	}, loaded)
}

func TestEmptyEnvironmentNamesEveryMissingSetting(t *testing.T) {
	t.Parallel()
	_, err := loadSettings(map[string]string{})

	assert.ElementsMatch(t, []string{
		"KORAK_PUBLIC_URL", "KORAK_SIGNING_KEY", "KORAK_DATA_DIRECTORY", "KORAK_WEB_DIRECTORY",
		"KORAK_OPERATOR_NAME", "KORAK_OPERATOR_EMAIL", "KORAK_SMTP_HOST", "KORAK_SMTP_FROM",
	}, listInvalidNames(t, err))
}

func TestInvalidSettingIsNamed(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct{ name, value string }{
		{"KORAK_ADDRESS", "8080"},
		{"KORAK_ADDRESS", "127.0.0.1:80800"},
		{"KORAK_PUBLIC_URL", "korak.example"},
		{"KORAK_PUBLIC_URL", "http://korak.example"},
		{"KORAK_PUBLIC_URL", "https://korak.example/app"},
		{"KORAK_SIGNING_KEY", signingKey[:31]},
		{"KORAK_DATA_DIRECTORY", " "},
		{"KORAK_WEB_DIRECTORY", "missing"},
		{"KORAK_TRUSTED_PROXIES", "127.0.0.1,proxy.korak.example"},
		{"KORAK_OPERATOR_EMAIL", "info"},
		{"KORAK_SMTP_HOST", "smtp.korak.example:587"},
		{"KORAK_SMTP_PORT", "smtp"},
		{"KORAK_SMTP_PORT", "0"},
		{"KORAK_SMTP_ENCRYPTION", "ssl"},
		{"KORAK_SMTP_USERNAME", ""},
		{"KORAK_SMTP_PASSWORD", ""},
		{"KORAK_SMTP_FROM", "Korak"},
		{"KORAK_APPLE_TEAM_ID", "ABCDE12345.app.korak"},
		{"KORAK_ANDROID_FINGERPRINTS", strings.Repeat("AB:", 19) + "AB"},
	} {
		t.Run(testCase.name+"="+testCase.value, func(t *testing.T) {
			_, err := loadWithVariable(t, testCase.name, testCase.value)

			assert.Equal(t, []string{testCase.name}, listInvalidNames(t, err))
		})
	}
}

func TestCredentialsForRemoteSMTPHostRequireEncryption(t *testing.T) {
	t.Parallel()
	_, err := loadWithVariable(t, "KORAK_SMTP_ENCRYPTION", "none")

	assert.Equal(t, []string{"KORAK_SMTP_ENCRYPTION"}, listInvalidNames(t, err))
}

func TestSettingsErrorContainsNoSecret(t *testing.T) {
	t.Parallel()
	_, err := loadSettings(map[string]string{
		"KORAK_SIGNING_KEY":   "s3cret",
		"KORAK_SMTP_PASSWORD": "s3cret",
		"KORAK_SMTP_HOST":     "smtp://korak:s3cret@smtp.korak.example",
		"KORAK_PUBLIC_URL":    "http://korak:s3cret@korak.example",
	})

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "s3cret")
}

func TestPublicURLIsNormalizedToOrigin(t *testing.T) {
	t.Parallel()
	for value, expected := range map[string]string{
		"https://Korak.example/\r": "https://korak.example",
		"http://localhost:8080":    "http://localhost:8080",
	} {
		loaded, err := loadWithVariable(t, "KORAK_PUBLIC_URL", value)

		require.NoError(t, err)
		assert.Equal(t, expected, loaded.config.PublicURL)
	}
}

func TestTrustedProxiesMayHaveSpacesAfterCommas(t *testing.T) {
	t.Parallel()
	loaded, err := loadWithVariable(t, "KORAK_TRUSTED_PROXIES", "192.0.2.0/24, ::1")

	require.NoError(t, err)
	assert.Equal(t, []string{"192.0.2.0/24", "::1"}, loaded.config.TrustedProxies)
}

func TestDefaultSMTPPortFollowsEncryption(t *testing.T) {
	t.Parallel()
	loaded, err := loadWithVariable(t, "KORAK_SMTP_ENCRYPTION", "TLS")

	require.NoError(t, err)
	assert.Equal(t, 465, loaded.mailer.Port)
}

func TestWebDirectoryDefaultsToSiblingOfExecutable(t *testing.T) {
	t.Parallel()
	executablePath, err := os.Executable()
	require.NoError(t, err)

	loaded, _ := loadWithVariable(t, "KORAK_WEB_DIRECTORY", "")

	assert.Equal(t, filepath.Join(filepath.Dir(executablePath), "web"), loaded.config.WebDirectory)
}

func TestAndroidFingerprintsAreNormalized(t *testing.T) {
	t.Parallel()
	prefix := strings.Repeat("AB:", 31)

	loaded, err := loadWithVariable(t, "KORAK_ANDROID_FINGERPRINTS", prefix+"01, "+prefix+"ff")

	require.NoError(t, err)
	assert.Equal(t, []string{prefix + "01", prefix + "FF"}, loaded.config.AppLinks.AndroidFingerprints)
}
