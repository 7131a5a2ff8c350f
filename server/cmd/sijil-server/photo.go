package main

import (
	"context"
	"errors"
	"fmt"

	awsconfig "github.com/aws/aws-sdk-go-v2/config"

	"sijil/server/internal/app"
	"sijil/server/internal/config"
	"sijil/server/internal/photo"
	"sijil/server/internal/photo/s3storage"
)

type photoSettings struct {
	Storage        s3storage.Config
	QuotaMebibytes uint32 `env:"PHOTO_QUOTA_MIB" envDefault:"1024"`
}

func configurePhotos(ctx context.Context, dependencies *app.Dependencies) error {
	settings, err := config.Load[photoSettings]()
	if err != nil {
		return err
	}
	awsConfig, err := awsconfig.LoadDefaultConfig(ctx)
	if err != nil {
		return fmt.Errorf("load AWS settings: %w", err)
	}
	if awsConfig.Region == "" {
		return errors.New("AWS_REGION is not set")
	}
	dependencies.Photos = photo.Options{
		Storage:    s3storage.New(awsConfig, settings.Storage),
		QuotaBytes: int64(settings.QuotaMebibytes) << 20,
	}
	return nil
}
