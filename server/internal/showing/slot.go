package showing

import (
	"context"
	"time"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/availability"
	"github.com/keyhour/keyhour/server/internal/listing"
	"github.com/keyhour/keyhour/server/internal/store"
)

// Slot is the time of a showing.
type Slot struct {
	Start       time.Time
	DurationMin int
}

// NewSlot returns the slot from start until end.
func NewSlot(start, end time.Time) Slot {
	return Slot{Start: start, DurationMin: int(end.Sub(start).Minutes())}
}

// GetEnd returns the exclusive end of the slot.
func (s Slot) GetEnd() time.Time {
	return s.Start.Add(time.Duration(s.DurationMin) * time.Minute)
}

// GetInterval returns the slot as the slot validator takes it.
func (s Slot) GetInterval() availability.Interval {
	return availability.Interval{Start: s.Start, End: s.GetEnd()}
}

// Equal reports whether the slots have the same start and duration.
func (s Slot) Equal(other Slot) bool {
	return s.Start.Equal(other.Start) && s.DurationMin == other.DurationMin
}

// validateRequestedSlot also reports whether the slot is valid only because it overrides a block.
func (c showingChange) validateRequestedSlot(ctx context.Context, request Request) (isOverBlock bool, err error) {
	interval := request.Slot.GetInterval()
	schedule, err := listing.LoadSchedule(ctx, c.tx, c.lockedListing, interval, c.now)
	if err != nil {
		return false, err
	}
	err = schedule.ValidateSlot(interval, availability.Options{})
	if request.OverridesBlock && apperror.HasCode(err, apperror.SlotBlocked) {
		return true, schedule.ValidateSlot(interval, availability.Options{OverridesBlocks: true})
	}
	return false, err
}

func (r Record) validateMove(ctx context.Context, db store.DBTX, listingRecord listing.Record, move plannedMove) error {
	interval := move.slot.GetInterval()
	schedule, err := listing.LoadSchedule(ctx, db, listingRecord, interval, r.now)
	if err != nil {
		return err
	}
	return schedule.ValidateSlot(interval, availability.Options{ExcludedShowingID: r.ID, NoticeFrom: move.requestedAt})
}
