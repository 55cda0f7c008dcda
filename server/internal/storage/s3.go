package storage

import (
	"bytes"
	"context"
	"errors"
	"io"
	"mime"
	"path"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/aws/retry"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
)

// A user waits for most operations, so both are far below the SDK's defaults.
const (
	operationTimeout = 10 * time.Second
	maxRetryDelay    = 250 * time.Millisecond
)

// S3Config locates a bucket.
type S3Config struct {
	Bucket string
	Region string
	// Endpoint is the URL of an S3-compatible service, or empty for Amazon S3.
	Endpoint        string
	AccessKeyID     string
	SecretAccessKey string
}

// S3 is a Store that keeps objects in an existing bucket.
type S3 struct {
	client *s3.Client
	bucket string
}

// NewS3 uses only the credentials in config. The SDK's default chain would also query the
// instance metadata service.
func NewS3(config S3Config) *S3 {
	options := s3.Options{
		Region:  config.Region,
		Retryer: retry.AddWithMaxBackoffDelay(retry.NewStandard(), maxRetryDelay),
		Credentials: aws.CredentialsProviderFunc(func(context.Context) (aws.Credentials, error) {
			return aws.Credentials{AccessKeyID: config.AccessKeyID, SecretAccessKey: config.SecretAccessKey}, nil
		}),
	}
	if config.Endpoint != "" {
		options.BaseEndpoint = &config.Endpoint
		options.UsePathStyle = true
	}
	return &S3{client: s3.New(options), bucket: config.Bucket}
}

// Put implements Store.
func (s *S3) Put(ctx context.Context, key string, content []byte) error {
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	_, err := s.client.PutObject(ctx, &s3.PutObjectInput{
		Bucket: &s.bucket, Key: &key, Body: bytes.NewReader(content), ContentType: new(mime.TypeByExtension(path.Ext(key))),
	})
	return err
}

// Get implements Store.
func (s *S3) Get(ctx context.Context, key string) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	object, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &s.bucket, Key: &key})
	if _, isMissing := errors.AsType[*types.NoSuchKey](err); isMissing {
		return nil, ErrNotFound
	}
	if err != nil {
		return nil, err
	}
	defer object.Body.Close()
	return io.ReadAll(object.Body)
}

// Delete implements Store.
func (s *S3) Delete(ctx context.Context, key string) error {
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	_, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &s.bucket, Key: &key})
	return err
}
