package app

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/riverqueue/river"
)

const (
	idempotencyKeyRetention     = 24 * time.Hour
	unreachableContactRetention = 24 * time.Hour
	// linkTokenRetention is far beyond the life of any link (60 days for a showing, 14 for an invite), so
	// that an old link still says why it no longer works.
	linkTokenRetention = 365 * 24 * time.Hour
)

type cleanupArgs struct{}

func (cleanupArgs) Kind() string { return "cleanup" }

func newCleanupJob() *river.PeriodicJob {
	buildJob := func() (river.JobArgs, *river.InsertOpts) { return cleanupArgs{}, nil }
	return river.NewPeriodicJob(river.PeriodicInterval(time.Hour), buildJob, &river.PeriodicJobOpts{RunOnStart: true})
}

// deleteExpiredRecords continues after a failure, so that one table cannot make the others grow.
func (a *App) deleteExpiredRecords(ctx context.Context, _ *river.Job[cleanupArgs]) error {
	cleanups := []struct {
		table      string
		deleteRows func(ctx context.Context, cutoff time.Time) error
		retention  time.Duration
	}{
		{"sign_in_codes", a.database.DeleteExpiredSignInCodes, 0},
		{"rate_limits", a.database.DeleteExpiredRateLimits, 0},
		{"sessions", a.database.DeleteExpiredSessions, 0},
		{"idempotency_keys", a.database.DeleteExpiredIdempotencyKeys, idempotencyKeyRetention},
		{"unreachable_contacts", a.database.DeleteExpiredUnreachableContacts, unreachableContactRetention},
		{"confirmation_tokens", a.database.DeleteExpiredConfirmationTokens, linkTokenRetention},
		{"invite_tokens", a.database.DeleteExpiredInviteTokens, linkTokenRetention},
	}
	var cleanupErrors []error
	for _, cleanup := range cleanups {
		if err := cleanup.deleteRows(ctx, a.clock().Add(-cleanup.retention)); err != nil {
			cleanupErrors = append(cleanupErrors, fmt.Errorf("delete expired rows of %s: %w", cleanup.table, err))
		}
	}
	return errors.Join(cleanupErrors...)
}
