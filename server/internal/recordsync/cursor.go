package recordsync

import (
	"context"
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"sijil/server/internal/apperror"
	"sijil/server/internal/database"
)

// cursor is a position in a user's sequence of changes. Devices treat its text as opaque.
type cursor struct {
	epoch   uuid.UUID
	version int64
}

func (c cursor) String() string {
	return c.epoch.String() + "." + strconv.FormatInt(c.version, 10)
}

// parseCursor accepts only the text that String produces.
func parseCursor(text string) (cursor, error) {
	epochText, versionText, _ := strings.Cut(text, ".")
	epoch, epochErr := uuid.Parse(epochText)
	version, versionErr := strconv.ParseInt(versionText, 10, 64)
	parsed := cursor{epoch, version}
	if epochErr != nil || versionErr != nil || version < 0 || parsed.String() != text {
		return cursor{}, apperror.Invalid("since is not a cursor that this server issued")
	}
	return parsed, nil
}

// RotateEpoch expires every cursor. Each device then pushes all it holds and pulls again, which
// returns the records that a restored backup lacks.
func RotateEpoch(ctx context.Context, db database.Querier) error {
	if _, err := db.Exec(ctx, "UPDATE sync_epoch SET epoch = gen_random_uuid()"); err != nil {
		return fmt.Errorf("rotate sync epoch: %w", err)
	}
	return nil
}
