package main

import (
	"strings"

	"korak/server/internal/storage"
)

type s3Variables struct {
	Bucket          string `env:"BUCKET"`
	Region          string `env:"REGION"`
	Endpoint        string `env:"ENDPOINT"`
	AccessKeyID     string `env:"ACCESS_KEY_ID"`
	SecretAccessKey string `env:"SECRET_ACCESS_KEY"`
}

// checkStorage selects the data directory only when no S3 variable is set, so that a forgotten
// bucket name cannot send photos to the local disk unnoticed.
func (c *settingChecker) checkStorage(values s3Variables, dataDirectory string) storage.Store {
	if values == (s3Variables{}) {
		return storage.Directory{Path: dataDirectory}
	}
	config := storage.S3Config{
		Bucket:          c.checkRequired("S3_BUCKET", values.Bucket),
		Region:          c.checkRequired("S3_REGION", values.Region),
		AccessKeyID:     c.checkRequired("S3_ACCESS_KEY_ID", values.AccessKeyID),
		SecretAccessKey: c.checkRequired("S3_SECRET_ACCESS_KEY", values.SecretAccessKey),
	}
	if strings.ContainsAny(config.Bucket, ":/ ") {
		c.addError("S3_BUCKET", "must be a bucket name without a scheme or path, such as korak-photos")
	}
	if values.Endpoint != "" {
		config.Endpoint = c.checkOrigin("S3_ENDPOINT", values.Endpoint)
	}
	return storage.NewS3(config)
}
