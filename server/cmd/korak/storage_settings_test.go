package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/internal/storage"
	"korak/server/test/s3test"
)

func buildS3Environment(t *testing.T, config storage.S3Config) map[string]string {
	t.Helper()
	environment := buildEnvironment(t)
	environment["KORAK_S3_BUCKET"] = config.Bucket
	environment["KORAK_S3_REGION"] = config.Region
	environment["KORAK_S3_ENDPOINT"] = config.Endpoint
	environment["KORAK_S3_ACCESS_KEY_ID"] = config.AccessKeyID
	environment["KORAK_S3_SECRET_ACCESS_KEY"] = config.SecretAccessKey
	return environment
}

func TestS3SettingsSelectBucket(t *testing.T) {
	t.Parallel()
	bucket := s3test.NewServer(t)
	loaded, err := loadSettings(buildS3Environment(t, bucket.Config))
	require.NoError(t, err)

	require.NoError(t, loaded.storage.Put(t.Context(), "photos/1.jpg", []byte("content")))

	assert.Equal(t, []string{"photos/1.jpg"}, bucket.ListKeys())
}

func TestInvalidS3SettingIsNamed(t *testing.T) {
	t.Parallel()
	config := s3test.NewServer(t).Config
	for _, testCase := range []struct{ name, value string }{
		{"KORAK_S3_BUCKET", ""},
		{"KORAK_S3_BUCKET", "s3://korak"},
		{"KORAK_S3_REGION", ""},
		{"KORAK_S3_ENDPOINT", "s3.korak.example"},
		{"KORAK_S3_ENDPOINT", "http://s3.korak.example"},
		{"KORAK_S3_ACCESS_KEY_ID", ""},
		{"KORAK_S3_SECRET_ACCESS_KEY", ""},
	} {
		t.Run(testCase.name+"="+testCase.value, func(t *testing.T) {
			environment := buildS3Environment(t, config)
			environment[testCase.name] = testCase.value

			_, err := loadSettings(environment)

			assert.Equal(t, []string{testCase.name}, listInvalidNames(t, err))
		})
	}
}
