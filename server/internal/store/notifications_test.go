package store_test

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/testdb"
)

func TestQueuedNotificationLookupsDoNotScanTheQueue(t *testing.T) {
	ctx := t.Context()
	database, err := store.OpenDatabase(ctx, testdb.CreateDatabase(t))
	require.NoError(t, err)
	defer database.Pool.Close()
	// The statistics then describe an empty queue.
	_, err = database.Pool.Exec(ctx, `
		INSERT INTO notifications (id, notice_id, channel, user_id, kind, title, body, address, showing_revision, status, created_at)
		SELECT gen_random_uuid(), gen_random_uuid(), 'email', gen_random_uuid(), '', '', '', '', 0, 'sent', now() FROM generate_series(1, 2000);
		ANALYZE notifications`)
	require.NoError(t, err)

	var queueScanCount int
	require.NoError(t, database.RunTransaction(ctx, func(tx pgx.Tx) error {
		_, err := store.New(tx).GetQueuedNotification(ctx, store.GenerateID())
		require.ErrorIs(t, err, pgx.ErrNoRows)
		_, err = store.New(tx).FailQueuedNotification(ctx, store.GenerateID())
		require.NoError(t, err)
		return tx.QueryRow(ctx, `SELECT pg_stat_get_xact_numscans('notifications_queued_index'::regclass)`).Scan(&queueScanCount)
	}))

	assert.Zero(t, queueScanCount)
}
