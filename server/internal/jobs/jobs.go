// Package jobs runs background work through asynq.
//
// A task carries no payload. Each job finds its work in PostgreSQL, so a task that Redis loses
// delays that work until the next interval and never drops it.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	workerCount        = 4
	pollInterval       = 500 * time.Millisecond
	enqueueTimeout     = 2 * time.Second
	triggerBufferCount = 64
)

// Periodic is a job that runs at start and then once in each Interval, on one of the instances.
// Run must be idempotent and safe to call concurrently. After an error the next interval retries.
type Periodic struct {
	Name     string
	Interval time.Duration
	Run      func(ctx context.Context) error
}

// Runner schedules and executes the registered jobs.
type Runner struct {
	redis    redis.UniversalClient
	client   *asynq.Client
	logger   *slog.Logger
	jobs     []Periodic
	triggers chan string
}

// NewRunner returns a Runner without jobs. The caller keeps ownership of redisClient.
func NewRunner(redisClient redis.UniversalClient, logger *slog.Logger) *Runner {
	return &Runner{
		redis:    redisClient,
		client:   asynq.NewClientFromRedisClient(redisClient),
		logger:   logger,
		triggers: make(chan string, triggerBufferCount),
	}
}

// Register adds jobs. It must be called before Run.
func (r *Runner) Register(jobs ...Periodic) {
	r.jobs = append(r.jobs, jobs...)
}

// Trigger requests an extra run of the named job. It never blocks, and drops the request when the
// buffer is full.
func (r *Runner) Trigger(name string) {
	select {
	case r.triggers <- name:
	default:
	}
}

// Run executes jobs until ctx is done, then waits for the running ones.
func (r *Runner) Run(ctx context.Context) error {
	mux := asynq.NewServeMux()
	for _, job := range r.jobs {
		mux.Handle(job.Name, r.newHandler(job))
	}
	server := asynq.NewServerFromRedisClient(r.redis, asynq.Config{
		Concurrency:       workerCount,
		TaskCheckInterval: pollInterval,
		BaseContext:       func() context.Context { return ctx },
		Logger:            asynqLogger{r.logger},
		LogLevel:          asynq.WarnLevel,
	})
	if err := server.Start(mux); err != nil {
		return fmt.Errorf("start asynq server: %w", err)
	}
	defer server.Shutdown()

	var group sync.WaitGroup
	for _, job := range r.jobs {
		group.Go(func() { r.scheduleJob(ctx, job) })
	}
	r.forwardTriggers(ctx)
	group.Wait()
	return nil
}

// newHandler reports success to asynq even when the job fails, because the next interval is the retry.
func (r *Runner) newHandler(job Periodic) asynq.HandlerFunc {
	return func(ctx context.Context, _ *asynq.Task) error {
		if err := job.Run(ctx); err != nil && !errors.Is(err, context.Canceled) {
			r.logger.ErrorContext(ctx, "job failed", "job", job.Name, "error", err)
		}
		return nil
	}
}

// scheduleJob enqueues job once in each interval. All instances derive the same task id from the
// interval's start time, and asynq accepts an id once.
func (r *Runner) scheduleJob(ctx context.Context, job Periodic) {
	for {
		intervalStart := time.Now().Truncate(job.Interval)
		taskID := fmt.Sprintf("%s:%d", job.Name, intervalStart.UnixMilli())
		r.enqueueTask(ctx, job.Name, asynq.TaskID(taskID), asynq.Retention(job.Interval))
		select {
		case <-ctx.Done():
			return
		case <-time.After(time.Until(intervalStart.Add(job.Interval))):
		}
	}
}

func (r *Runner) forwardTriggers(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case name := <-r.triggers:
			r.enqueueTask(ctx, name)
		}
	}
}

func (r *Runner) enqueueTask(ctx context.Context, name string, options ...asynq.Option) {
	enqueueCtx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	_, err := r.client.EnqueueContext(enqueueCtx, asynq.NewTask(name, nil, asynq.MaxRetry(0)), options...)
	if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) && ctx.Err() == nil {
		r.logger.WarnContext(ctx, "job not enqueued", "job", name, "error", err)
	}
}
