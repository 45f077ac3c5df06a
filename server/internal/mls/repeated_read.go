package mls

import (
	"context"
	"time"

	"github.com/keyhour/keyhour/server/internal/store"
)

// scheduleRepeatedRead makes the next run read again from watermark. In a feed that pages by offset,
// a record that changes between two pages moves to the end and shifts an unread record onto a page
// that was already read.
func (r replicator[Record]) scheduleRepeatedRead(ctx context.Context, watermark time.Time) error {
	return r.Database.ScheduleRepeatedRead(ctx, store.ScheduleRepeatedReadParams{Resource: string(r.resource), RepeatFrom: watermark})
}

func (r replicator[Record]) repeatRead(ctx context.Context, watermark time.Time) error {
	if err := r.replicateChanges(ctx, watermark); err != nil {
		return err
	}
	return r.Database.ClearRepeatedRead(ctx, string(r.resource))
}
