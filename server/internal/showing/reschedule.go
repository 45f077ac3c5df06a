package showing

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/audit"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/notification"
	"github.com/keyhour/keyhour/server/internal/store"
)

// plannedMove is a change of time, which is handled as a new request.
type plannedMove struct {
	slot Slot
	// requestedAt is the time from which the minimum notice counts.
	requestedAt        time.Time
	postponedMin       int
	hasListingAgentYes bool
	historyKind        store.HistoryKind
	auditAction        audit.Action
}

// RescheduleShowing is MoveShowing in its own transaction.
func (s *Service) RescheduleShowing(ctx context.Context, actor identity.Actor, showingID uuid.UUID, slot Slot) (Details, error) {
	return s.runChange(ctx, actor, showingID, func(change showingChange) error { return change.rescheduleShowing(ctx, slot) })
}

// MoveShowing lets the showing agent request slot in place of the current time, before the start. An
// unavailable slot gives the slot validator's error. A refusal writes nothing, and neither does a
// move to the current time, so a retry keeps the answers that were given since.
func (s *Service) MoveShowing(ctx context.Context, tx pgx.Tx, actor identity.Actor, showingID uuid.UUID, slot Slot) error {
	change, err := s.beginAgentChange(ctx, tx, actor, showingID)
	if err != nil {
		return err
	}
	return change.rescheduleShowing(ctx, slot)
}

func (c showingChange) rescheduleShowing(ctx context.Context, slot Slot) error {
	if err := c.RequireAction(ActionReschedule); err != nil {
		return err
	}
	if slot.Equal(c.GetSlot()) {
		return nil
	}
	return c.applyMove(ctx, c.buildMove(slot))
}

func (r Record) buildMove(slot Slot) plannedMove {
	return plannedMove{
		slot: slot, requestedAt: r.now, hasListingAgentYes: r.IsListingAgent,
		historyKind: store.HistoryKindRescheduled, auditAction: audit.ShowingReschedule,
	}
}

func (c showingChange) applyMove(ctx context.Context, move plannedMove) error {
	if err := c.validateMove(ctx, c.tx, c.lockedListing, move); err != nil {
		return err
	}
	approval, err := c.planApproval(ctx, move.hasListingAgentYes)
	if err != nil {
		return err
	}
	if err := c.replaceTime(ctx, move, approval.getStatus()); err != nil {
		return err
	}
	if err := c.startApproval(ctx, approval, move.slot); err != nil {
		return err
	}
	return c.auditAndNotify(ctx, move.auditAction, notification.ShowingEvent{Kind: notification.KindRescheduled, PreviousStart: c.StartAt})
}

func (c showingChange) replaceTime(ctx context.Context, move plannedMove, status store.ShowingStatus) error {
	queries := store.New(c.tx)
	if err := queries.VoidShowingConfirmations(ctx, c.ID); err != nil {
		return fmt.Errorf("void confirmations of showing %s: %w", c.ID, err)
	}
	err := queries.SetShowingTime(ctx, store.SetShowingTimeParams{
		ID: c.ID, StartAt: move.slot.Start, EndAt: move.slot.GetEnd(), Status: status, RequestedAt: move.requestedAt, PostponedMin: move.postponedMin,
	})
	if err != nil {
		return fmt.Errorf("set start of showing %s to %s: %w", c.ID, move.slot.Start, err)
	}
	return c.addHistory(ctx, historyEntry{Kind: move.historyKind, StartAt: &move.slot.Start})
}
