// Package photo stores the JPEG files of attachment records.
package photo

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image/jpeg"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/apperror"
	"sijil/server/internal/database"
)

const (
	// ContentType is the only accepted media type.
	ContentType = "image/jpeg"
	// MaxBytes limits one photo.
	MaxBytes = 5 << 20
	// maxEdgePixels keeps a small file from decoding to a bitmap that exhausts a phone's memory.
	maxEdgePixels = 8000
)

// ErrObjectNotFound is the error of Storage.Get for a key without an object.
var ErrObjectNotFound = errors.New("object not found")

// Storage holds objects by key. Delete succeeds for a key without an object.
type Storage interface {
	Put(ctx context.Context, key string, content []byte) error
	Get(ctx context.Context, key string) ([]byte, error)
	Delete(ctx context.Context, key string) error
}

// Options are the parts that an entry point chooses.
type Options struct {
	Storage Storage
	// QuotaBytes limits the total size of one account's photos.
	QuotaBytes int64
}

// Service uploads, downloads and deletes photos.
type Service struct {
	Options

	Pool *pgxpool.Pool
	// Notify tells the user's devices to start a sync round.
	Notify func(userID uuid.UUID)
	Now    func() time.Time
}

// Upload stores content as the photo of an attachment. Repeating it is harmless.
func (s *Service) Upload(ctx context.Context, userID, attachmentID uuid.UUID, content []byte) error {
	if err := validateJPEG(content); err != nil {
		return err
	}
	// The row commits first, so no object exists that a deletion would miss.
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		return s.reserveQuota(ctx, tx, userID, attachmentID, int64(len(content)))
	})
	if err != nil {
		return err
	}
	if err := s.Storage.Put(ctx, getObjectKey(userID, attachmentID), content); err != nil {
		return wrapStorageError(err)
	}
	s.Notify(userID)
	return nil
}

// Download returns the photo of one of the user's attachments.
func (s *Service) Download(ctx context.Context, userID, attachmentID uuid.UUID) ([]byte, error) {
	if err := requireAttachment(ctx, s.Pool, userID, attachmentID); err != nil {
		return nil, err
	}
	content, err := s.Storage.Get(ctx, getObjectKey(userID, attachmentID))
	if errors.Is(err, ErrObjectNotFound) {
		return nil, apperror.New(apitypes.ErrorCodeNotFound, "attachment %s has no uploaded photo", attachmentID)
	}
	if err != nil {
		return nil, wrapStorageError(err)
	}
	return content, nil
}

func (s *Service) reserveQuota(ctx context.Context, tx pgx.Tx, userID, attachmentID uuid.UUID, byteSize int64) error {
	// The lock orders this upload with the user's other uploads and pushes.
	if _, err := tx.Exec(ctx, `SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE`, userID); err != nil {
		return fmt.Errorf("lock user: %w", err)
	}
	if err := requireAttachment(ctx, tx, userID, attachmentID); err != nil {
		return err
	}
	var usedBytes int64
	err := tx.QueryRow(ctx, `SELECT coalesce(sum(byte_size), 0) FROM photos WHERE user_id = $1 AND attachment_id <> $2`,
		userID, attachmentID).Scan(&usedBytes)
	if err != nil {
		return fmt.Errorf("sum photo sizes: %w", err)
	}
	if usedBytes+byteSize > s.QuotaBytes {
		return apperror.New(apitypes.ErrorCodeQuotaExceeded, "%d more bytes exceed the photo quota of %d bytes", byteSize, s.QuotaBytes)
	}
	_, err = tx.Exec(ctx, `
		INSERT INTO photos (user_id, attachment_id, object_key, byte_size) VALUES ($1, $2, $3, $4)
		ON CONFLICT (user_id, attachment_id) DO UPDATE SET byte_size = excluded.byte_size`,
		userID, attachmentID, getObjectKey(userID, attachmentID), byteSize)
	if err != nil {
		return fmt.Errorf("insert photo: %w", err)
	}
	return nil
}

func requireAttachment(ctx context.Context, querier database.Querier, userID, attachmentID uuid.UUID) error {
	var exists bool
	err := querier.QueryRow(ctx, `SELECT EXISTS (SELECT FROM attachments WHERE user_id = $1 AND id = $2 AND deleted_at IS NULL)`,
		userID, attachmentID).Scan(&exists)
	if err != nil {
		return fmt.Errorf("find attachment: %w", err)
	}
	if !exists {
		return apperror.New(apitypes.ErrorCodeNotFound, "attachment %s does not exist", attachmentID)
	}
	return nil
}

func validateJPEG(content []byte) error {
	header, err := jpeg.DecodeConfig(bytes.NewReader(content))
	if err != nil {
		return apperror.New(apitypes.ErrorCodeUnsupportedMediaType, "the request body is not a JPEG image")
	}
	if edgePixels := max(header.Width, header.Height); edgePixels > maxEdgePixels {
		return apperror.New(apitypes.ErrorCodePayloadTooLarge, "an edge of %d pixels exceeds %d", edgePixels, maxEdgePixels)
	}
	return nil
}

func getObjectKey(userID, attachmentID uuid.UUID) string {
	return fmt.Sprintf("%s/%s.jpg", userID, attachmentID)
}

func wrapStorageError(err error) error {
	return apperror.Wrap(err, apitypes.ErrorCodeServiceUnavailable, "photo storage is unavailable")
}
