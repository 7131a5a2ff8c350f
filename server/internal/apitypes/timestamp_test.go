package apitypes_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sijil/server/internal/apitypes"
)

func TestTimestampMarshalsInUTCWithThreeDecimalPlaces(t *testing.T) {
	t.Parallel()
	riyadh := time.FixedZone("", 3*60*60)

	for nanoseconds, expected := range map[int]string{
		0:           `"2026-09-07T22:15:00.000Z"`,
		7_000_000:   `"2026-09-07T22:15:00.007Z"`,
		500_000_000: `"2026-09-07T22:15:00.500Z"`,
		999_999_999: `"2026-09-07T22:15:00.999Z"`,
	} {
		encoded, err := json.Marshal(apitypes.Timestamp{Time: time.Date(2026, 9, 8, 1, 15, 0, nanoseconds, riyadh)})

		require.NoError(t, err)
		assert.Equal(t, expected, string(encoded))
	}
}
