package jobs_test

import (
	"context"
	"errors"
	"log/slog"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sijil/server/internal/jobs"
	"sijil/server/internal/testredis"
)

// longInterval never elapses during a test.
const longInterval = 1000 * 24 * time.Hour

// startRunner needs a Redis of its own, because runners on one server take each other's tasks.
func startRunner(t *testing.T, server *miniredis.Miniredis, periodic ...jobs.Periodic) *jobs.Runner {
	t.Helper()
	client := testredis.Connect(t, "redis://"+server.Addr())
	runner := jobs.NewRunner(client, slog.New(slog.DiscardHandler))
	runner.Register(periodic...)
	result := make(chan error)
	go func() { result <- runner.Run(t.Context()) }()
	t.Cleanup(func() { assert.NoError(t, <-result) })
	return runner
}

func newCountingJob(name string, interval time.Duration, result error) (jobs.Periodic, *atomic.Int32) {
	runCount := new(atomic.Int32)
	countRun := func(context.Context) error {
		runCount.Add(1)
		return result
	}
	return jobs.Periodic{Name: name, Interval: interval, Run: countRun}, runCount
}

func waitForRunCount(t *testing.T, runCount *atomic.Int32, minimum int32) {
	t.Helper()
	require.Eventually(t, func() bool { return runCount.Load() >= minimum }, 30*time.Second, 10*time.Millisecond)
}

func TestJobRunsOnceInAnIntervalAcrossInstances(t *testing.T) {
	t.Parallel()
	server := miniredis.RunT(t)
	job, runCount := newCountingJob("shared", longInterval, nil)
	// Three runs of this job show that both instances have had time to enqueue and poll.
	referenceJob, referenceRunCount := newCountingJob("reference", time.Second, nil)

	startRunner(t, server, job, referenceJob)
	startRunner(t, server, job, referenceJob)

	waitForRunCount(t, referenceRunCount, 3)
	assert.EqualValues(t, 1, runCount.Load())
}

func TestFailedJobRunsAgainInNextInterval(t *testing.T) {
	t.Parallel()
	job, runCount := newCountingJob("failing", time.Second, errors.New("database unreachable"))

	startRunner(t, miniredis.RunT(t), job)

	waitForRunCount(t, runCount, 2)
}

func TestTriggerRunsJobBeforeNextInterval(t *testing.T) {
	t.Parallel()
	job, runCount := newCountingJob("triggered", longInterval, nil)
	runner := startRunner(t, miniredis.RunT(t), job)
	waitForRunCount(t, runCount, 1)

	runner.Trigger("triggered")

	waitForRunCount(t, runCount, 2)
}

func TestJobsResumeAfterRedisLosesItsData(t *testing.T) {
	t.Parallel()
	server := miniredis.RunT(t)
	job, runCount := newCountingJob("resumed", time.Second, nil)
	startRunner(t, server, job)
	waitForRunCount(t, runCount, 1)

	server.Close()
	server.FlushAll()
	require.NoError(t, server.Restart())

	waitForRunCount(t, runCount, runCount.Load()+2)
}
