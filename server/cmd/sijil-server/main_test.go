package main

import (
	"net/http"
	"os/exec"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/testserver"
)

func TestProductionBinaryLinksNoDevelopmentCode(t *testing.T) {
	t.Parallel()

	output, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()

	require.NoError(t, err)
	require.Contains(t, string(output), "sijil/server/internal/recordsync")
	assert.Empty(t, regexp.MustCompile(`(?m)^(sijil/server/(dev|bench|.*test)|.*miniredis|.*gin-contrib/cors|testing$).*`).FindAllString(string(output), -1))
}

func TestMissingSettingsStopTheStartAndAreNamed(t *testing.T) {
	t.Setenv("DATABASE_URL", "")
	t.Setenv("REDIS_URL", "")
	t.Setenv("JWT_SECRET", "")
	t.Setenv("S3_BUCKET", "")

	err := run(nil)

	for _, name := range []string{"DATABASE_URL", "REDIS_URL", "JWT_SECRET", "S3_BUCKET"} {
		require.ErrorContains(t, err, name)
	}
}

func TestUnknownSubcommandShowsTheUsage(t *testing.T) {
	t.Parallel()

	require.ErrorContains(t, run([]string{"rotate"}), "usage: sijil-server [rotate-epoch]")
}

func TestRotateEpochExpiresIssuedCursors(t *testing.T) {
	server := testserver.New(t)
	user := server.NewUser()
	cursor := user.PullPage(apitypes.TableNameSettings, "").Cursor
	t.Setenv("DATABASE_URL", server.Pool.Config().ConnString())

	require.NoError(t, run([]string{"rotate-epoch"}))

	user.RequestPage(apitypes.TableNameSettings, cursor).RequireError(http.StatusGone, apitypes.ErrorCodeCursorExpired)
}
