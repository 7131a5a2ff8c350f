package fakes

import (
	"context"
	"errors"
	"io/fs"
	"os"
	"path/filepath"

	"sijil/server/internal/photo"
)

// NewPhotoOptions keeps photos as files under directory.
func NewPhotoOptions(directory string) photo.Options {
	return photo.Options{Storage: directoryStorage(directory), QuotaBytes: 1 << 30}
}

type directoryStorage string

func (d directoryStorage) getPath(key string) string {
	return filepath.Join(string(d), key)
}

// Put renames a complete file into place, because an object is never visible in part.
func (d directoryStorage) Put(_ context.Context, key string, content []byte) error {
	path := d.getPath(key)
	if err := os.MkdirAll(filepath.Dir(path), 0o700); err != nil {
		return err
	}
	if err := os.WriteFile(path+".tmp", content, 0o600); err != nil {
		return err
	}
	return os.Rename(path+".tmp", path)
}

func (d directoryStorage) Get(_ context.Context, key string) ([]byte, error) {
	content, err := os.ReadFile(d.getPath(key))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, photo.ErrObjectNotFound
	}
	return content, err
}

func (d directoryStorage) Delete(_ context.Context, key string) error {
	return os.RemoveAll(d.getPath(key))
}
