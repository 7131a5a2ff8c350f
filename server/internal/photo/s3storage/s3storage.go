// Package s3storage keeps photos in an S3-compatible bucket.
package s3storage

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"

	"sijil/server/internal/photo"
)

// Config names the bucket. Credentials and region come from the AWS SDK's own settings.
type Config struct {
	Bucket string `env:"S3_BUCKET,required,notEmpty"`
	// Endpoint is the address of a provider other than Amazon S3.
	Endpoint string `env:"S3_ENDPOINT"`
}

// Storage implements photo.Storage.
type Storage struct {
	client *s3.Client
	bucket *string
}

// New returns a Storage for the bucket in config.
func New(awsConfig aws.Config, config Config) *Storage {
	client := s3.NewFromConfig(awsConfig, func(options *s3.Options) {
		if config.Endpoint == "" {
			return
		}
		// Other providers commonly lack bucket subdomains and the SDK's default checksums.
		options.BaseEndpoint = &config.Endpoint
		options.UsePathStyle = true
		options.RequestChecksumCalculation = aws.RequestChecksumCalculationWhenRequired
		options.ResponseChecksumValidation = aws.ResponseChecksumValidationWhenRequired
	})
	return &Storage{client: client, bucket: &config.Bucket}
}

// Put creates or replaces the object at key.
func (s *Storage) Put(ctx context.Context, key string, content []byte) error {
	_, err := s.client.PutObject(ctx, &s3.PutObjectInput{
		Bucket:      s.bucket,
		Key:         &key,
		Body:        bytes.NewReader(content),
		ContentType: aws.String(photo.ContentType),
	})
	if err != nil {
		return fmt.Errorf("put object: %w", err)
	}
	return nil
}

// Get returns the object at key, or photo.ErrObjectNotFound.
func (s *Storage) Get(ctx context.Context, key string) ([]byte, error) {
	object, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: s.bucket, Key: &key})
	if _, ok := errors.AsType[*types.NoSuchKey](err); ok {
		return nil, photo.ErrObjectNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("get object: %w", err)
	}
	defer object.Body.Close()
	content, err := io.ReadAll(object.Body)
	if err != nil {
		return nil, fmt.Errorf("read object: %w", err)
	}
	return content, nil
}

// Delete removes the object at key, if there is one.
func (s *Storage) Delete(ctx context.Context, key string) error {
	if _, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: s.bucket, Key: &key}); err != nil {
		return fmt.Errorf("delete object: %w", err)
	}
	return nil
}
