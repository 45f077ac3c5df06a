package showing

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/account"
	"github.com/keyhour/keyhour/server/internal/audit"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/notification"
	"github.com/keyhour/keyhour/server/internal/store"
)

var cancelReasonByListingStatus = map[store.ListingStatus]store.CancelReason{
	store.ListingStatusPending:   store.CancelReasonListingPending,
	store.ListingStatusSold:      store.CancelReasonListingSold,
	store.ListingStatusWithdrawn: store.CancelReasonListingWithdrawn,
}

// CancelShowing lets either agent cancel a requested or confirmed showing. From its start it returns
// InvalidStatus.
func (s *Service) CancelShowing(ctx context.Context, actor identity.Actor, showingID uuid.UUID, note string) (Details, error) {
	return s.runChange(ctx, actor, showingID, func(change showingChange) error {
		if err := change.RequireAction(ActionCancel); err != nil {
			return err
		}
		return change.cancelShowing(ctx, store.CancelReasonAgent, strings.TrimSpace(note))
	})
}

// ApplyListingStatus follows a change of status that tx has stored. A listing that is no longer active
// loses its upcoming showings, except that a pending one keeps those that are confirmed.
func (s *Service) ApplyListingStatus(ctx context.Context, tx pgx.Tx, mlsNumber string) error {
	showingIDs, err := s.listUpcomingIDs(ctx, tx, mlsNumber)
	if err != nil {
		return err
	}
	return s.changeUpcomingShowings(ctx, tx, identity.System, showingIDs, func(change showingChange) error {
		switch status := change.lockedListing.Status; {
		case status == store.ListingStatusActive:
			return nil
		case status == store.ListingStatusPending && change.Status == store.ShowingStatusConfirmed:
			return change.enqueueNotices(ctx, notification.ShowingEvent{Kind: notification.KindListingPending})
		default:
			return change.cancelShowing(ctx, cancelReasonByListingStatus[status], "")
		}
	})
}

// DeactivateUser ends a user's access and cancels the showings that they were to attend. It authorizes
// nobody, so only a command may call it.
func (s *Service) DeactivateUser(ctx context.Context, userID uuid.UUID) error {
	return s.Database.RunTransaction(ctx, func(tx pgx.Tx) error {
		if err := account.DeactivateUser(ctx, tx, userID, s.Clock()); err != nil {
			return err
		}
		return s.CancelAgentShowings(ctx, tx, []uuid.UUID{userID})
	})
}

// CancelAgentShowings cancels the showings that agents whom tx has deactivated were to attend.
func (s *Service) CancelAgentShowings(ctx context.Context, tx pgx.Tx, agentIDs []uuid.UUID) error {
	showingIDs, err := store.New(tx).ListCancellableShowingIDsOfAgents(ctx, store.ListCancellableShowingIDsOfAgentsParams{
		AgentIds: agentIDs, Now: s.Clock(),
	})
	if err != nil {
		return fmt.Errorf("list upcoming showings of %d agents: %w", len(agentIDs), err)
	}
	return s.changeUpcomingShowings(ctx, tx, identity.System, showingIDs, func(change showingChange) error {
		return change.cancelShowing(ctx, store.CancelReasonAgentDeactivated, "")
	})
}

func (s *Service) listUpcomingIDs(ctx context.Context, db store.DBTX, mlsNumber string) ([]uuid.UUID, error) {
	showingIDs, err := store.New(db).ListCancellableShowingIDsOfListing(ctx, store.ListCancellableShowingIDsOfListingParams{
		MLSNumber: mlsNumber, Now: s.Clock(),
	})
	if err != nil {
		return nil, fmt.Errorf("list upcoming showings of listing %s: %w", mlsNumber, err)
	}
	return showingIDs, nil
}

// changeUpcomingShowings calls apply for each showing that is still upcoming once its listing is locked.
func (s *Service) changeUpcomingShowings(ctx context.Context, tx pgx.Tx, actor identity.Actor, showingIDs []uuid.UUID, apply func(showingChange) error) error {
	for _, showingID := range showingIDs {
		change, err := s.beginChange(ctx, tx, actor, showingID)
		if err != nil {
			return err
		}
		if !change.isUpcoming() {
			continue
		}
		if err := apply(change); err != nil {
			return err
		}
	}
	return nil
}

func (c showingChange) cancelShowing(ctx context.Context, reason store.CancelReason, note string) error {
	update := store.SetShowingStatusParams{Status: store.ShowingStatusCancelled, CancelReason: &reason, CancelNote: note}
	if err := c.setStatus(ctx, update); err != nil {
		return err
	}
	event := notification.ShowingEvent{Kind: notification.KindCancelled}
	return c.recordEvent(ctx, historyEntry{Kind: store.HistoryKindCancelled}, audit.ShowingCancel, event)
}
