package showing

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/audit"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/listing"
	"github.com/keyhour/keyhour/server/internal/notification"
	"github.com/keyhour/keyhour/server/internal/store"
)

// maxPostponedMin is the total delay up to which the minimum notice counts from the original request.
const maxPostponedMin = 60

// ReportLate is RecordDelay in its own transaction.
func (s *Service) ReportLate(ctx context.Context, actor identity.Actor, showingID uuid.UUID, delayMin int) (Details, error) {
	return s.runChange(ctx, actor, showingID, func(change showingChange) error { return change.recordDelay(ctx, delayMin) })
}

// RecordDelay lets the showing agent announce that they arrive delayMin after the start. The status
// and time stay, and a repeat of the same delay sends nothing. From the end it returns InvalidStatus.
func (s *Service) RecordDelay(ctx context.Context, tx pgx.Tx, actor identity.Actor, showingID uuid.UUID, delayMin int) error {
	change, err := s.beginAgentChange(ctx, tx, actor, showingID)
	if err != nil {
		return err
	}
	return change.recordDelay(ctx, delayMin)
}

func (c showingChange) recordDelay(ctx context.Context, delayMin int) error {
	if err := c.RequireAction(ActionReportLate); err != nil {
		return err
	}
	if c.DelayMin != nil && *c.DelayMin == delayMin {
		return nil
	}
	if err := store.New(c.tx).SetShowingDelay(ctx, store.SetShowingDelayParams{ID: c.ID, DelayMin: &delayMin}); err != nil {
		return fmt.Errorf("set delay of showing %s to %d minutes: %w", c.ID, delayMin, err)
	}
	entry := historyEntry{Kind: store.HistoryKindLate, DelayMin: &delayMin}
	return c.recordEvent(ctx, entry, audit.ShowingReportLate, notification.ShowingEvent{Kind: notification.KindLate})
}

// CanMoveForDelay reports whether MoveForDelay would move the showing now.
func (s *Service) CanMoveForDelay(ctx context.Context, db store.DBTX, actor identity.Actor, showingID uuid.UUID, newStart time.Time) (bool, error) {
	record, err := s.LoadRecord(ctx, db, actor, showingID)
	if err != nil {
		return false, err
	}
	listingRecord, err := listing.LoadRecord(ctx, db, record.MLSNumber)
	if err != nil {
		return false, err
	}
	return record.canMoveForDelay(ctx, db, listingRecord, newStart)
}

// MoveForDelay moves the showing agent's confirmed showing to newStart if its listing approves
// automatically and the slot is valid. Otherwise it writes nothing and isMoved is false.
func (s *Service) MoveForDelay(ctx context.Context, tx pgx.Tx, actor identity.Actor, showingID uuid.UUID, newStart time.Time) (isMoved bool, err error) {
	change, err := s.beginAgentChange(ctx, tx, actor, showingID)
	if err != nil {
		return false, err
	}
	canMove, err := change.canMoveForDelay(ctx, tx, change.lockedListing, newStart)
	if err != nil || !canMove {
		return false, err
	}
	return true, change.applyMove(ctx, change.buildDelayMove(newStart))
}

func (r Record) canMoveForDelay(ctx context.Context, db store.DBTX, listingRecord listing.Record, newStart time.Time) (bool, error) {
	staysConfirmed := r.Status == store.ShowingStatusConfirmed && listingRecord.ApprovalMode == store.ApprovalModeAuto
	if !staysConfirmed || !r.AllowsAction(ActionReportLate) {
		return false, nil
	}
	err := r.validateMove(ctx, db, listingRecord, r.buildDelayMove(newStart))
	if _, isRefused := errors.AsType[*apperror.Error](err); isRefused {
		return false, nil
	}
	return err == nil, err
}

func (r Record) buildDelayMove(newStart time.Time) plannedMove {
	move := r.buildMove(Slot{Start: newStart, DurationMin: r.GetSlot().DurationMin})
	if postponedMin := r.PostponedMin + int(newStart.Sub(r.StartAt).Minutes()); postponedMin <= maxPostponedMin {
		move.requestedAt, move.postponedMin = r.RequestedAt, postponedMin
	}
	return move
}
