package mls

import (
	"context"
	"fmt"
	"iter"
	"time"

	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/audit"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/mls/reso"
	"github.com/keyhour/keyhour/server/internal/optional"
	"github.com/keyhour/keyhour/server/internal/store"
)

// replicator copies one resource during one run.
type replicator[Record any] struct {
	*syncRun
	resource       reso.Resource
	counts         *Counts
	readPages      func(ctx context.Context, watermark time.Time) iter.Seq2[reso.Page[Record], error]
	storeChanges   func(ctx context.Context, tx pgx.Tx, changes []reso.Change[Record]) (changedCount int, err error)
	listStoredKeys func(ctx context.Context) ([]string, error)
}

func (r replicator[Record]) replicateResource(ctx context.Context) error {
	cursor, err := r.Database.GetOrCreateSyncCursor(ctx, store.GetOrCreateSyncCursorParams{Resource: string(r.resource), Now: r.startedAt})
	if err != nil {
		return fmt.Errorf("get cursor: %w", err)
	}
	if err := r.replicateChanges(ctx, optional.GetOrDefault(cursor.Watermark, time.Time{})); err != nil {
		return err
	}
	if cursor.RepeatFrom != nil {
		if err := r.repeatRead(ctx, *cursor.RepeatFrom); err != nil {
			return fmt.Errorf("repeat the previous read: %w", err)
		}
	}
	if !r.IsFull && r.startedAt.Sub(cursor.KeysComparedAt) < keyComparisonInterval {
		return nil
	}
	return r.compareKeys(ctx)
}

func (r replicator[Record]) replicateChanges(ctx context.Context, initialWatermark time.Time) error {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	watermark := initialWatermark
	for page, err := range prefetchPages(r.readPages(ctx, initialWatermark)) {
		if err != nil {
			return err
		}
		if err := r.commitChanges(ctx, page.Changes); err != nil {
			return err
		}
		r.countPage(page)
		if !page.IsLast {
			if err := r.scheduleRepeatedRead(ctx, initialWatermark); err != nil {
				return fmt.Errorf("schedule a repeated read: %w", err)
			}
		}
		watermark = r.raiseWatermark(watermark, page)
		if watermark.IsZero() || (!page.IsOrdered && !page.IsLast) {
			continue
		}
		if err := r.Database.AdvanceSyncWatermark(ctx, store.AdvanceSyncWatermarkParams{Resource: string(r.resource), Watermark: watermark}); err != nil {
			return fmt.Errorf("advance watermark: %w", err)
		}
	}
	return nil
}

// raiseWatermark ignores timestamps after the start of the run. One from the future would hide every
// change until then, and one from during the run would hide a change to a page that was already read.
func (r replicator[Record]) raiseWatermark(watermark time.Time, page reso.Page[Record]) time.Time {
	for _, change := range page.Changes {
		if change.Cursor.After(watermark) && !change.Cursor.After(r.startedAt) {
			watermark = change.Cursor
		}
	}
	return watermark
}

func (r replicator[Record]) commitChanges(ctx context.Context, changes []reso.Change[Record]) error {
	var changedCount int
	err := r.Database.RunTransactionInPlanMode(ctx, store.PlanModeGrowingTables, func(tx pgx.Tx) (err error) {
		if changedCount, err = r.storeChanges(ctx, tx, changes); err != nil || changedCount == 0 {
			return err
		}
		return audit.RecordEntry(ctx, tx, identity.System, audit.Entry{Action: audit.MLSSync, EntityID: string(r.resource), At: r.Clock()})
	})
	if err != nil {
		return fmt.Errorf("store %d records: %w", len(changes), err)
	}
	r.counts.Changed += changedCount
	return nil
}

func (r replicator[Record]) countPage(page reso.Page[Record]) {
	r.counts.Read += len(page.Changes)
	for _, change := range page.Changes {
		if change.SkipReason != "" {
			r.counts.addSkippedRecord(change.Key, change.SkipReason)
		}
	}
	if r.ReportProgress != nil {
		r.ReportProgress(r.resource, r.counts.Read)
	}
}
