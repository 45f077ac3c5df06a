package showing

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/audit"
	"github.com/keyhour/keyhour/server/internal/idempotency"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/listing"
	"github.com/keyhour/keyhour/server/internal/notification"
	"github.com/keyhour/keyhour/server/internal/optional"
	"github.com/keyhour/keyhour/server/internal/store"
)

// Request describes a new showing.
type Request struct {
	MLSNumber     string
	Slot          Slot
	BuyerClientID *uuid.UUID
	// OverridesBlock and ShowingAgentID are for the listing agent only.
	OverridesBlock bool
	// ShowingAgentID is nil when the actor books for themselves.
	ShowingAgentID *uuid.UUID
}

// RequestShowing is BookShowing in its own transaction. A request that is repeated with the same
// idempotencyKey returns the showing that it created.
func (s *Service) RequestShowing(ctx context.Context, actor identity.Actor, request Request, idempotencyKey string) (details Details, err error) {
	if err := actor.RequireAgent(); err != nil {
		return Details{}, err
	}
	err = s.Database.RunTransaction(ctx, func(tx pgx.Tx) error {
		claim, err := idempotency.ClaimKey(ctx, tx, actor, idempotencyKey, request, s.Clock())
		if err != nil {
			return err
		}
		if !claim.IsRepeat {
			if err := s.createShowing(ctx, tx, actor, claim.EntityID, request); err != nil {
				return err
			}
		}
		details, err = s.loadDetails(ctx, tx, actor, claim.EntityID)
		return err
	})
	return details, err
}

// BookShowing creates a showing for an agent and returns its id. An unavailable slot gives the slot
// validator's error, and a listing agent's option from anyone else Forbidden. A refusal writes nothing.
func (s *Service) BookShowing(ctx context.Context, tx pgx.Tx, actor identity.Actor, request Request) (uuid.UUID, error) {
	if err := actor.RequireAgent(); err != nil {
		return uuid.Nil, err
	}
	showingID := store.GenerateID()
	if err := s.createShowing(ctx, tx, actor, showingID, request); err != nil {
		return uuid.Nil, err
	}
	return showingID, nil
}

// RequireBuyer returns InvalidInput for buyerClientId unless clientID is one of the agent's buyers.
func RequireBuyer(ctx context.Context, db store.DBTX, agentID, clientID uuid.UUID) error {
	isBuyer, err := store.New(db).IsBuyerOfAgent(ctx, store.IsBuyerOfAgentParams{ClientID: clientID, AgentID: agentID})
	if err != nil {
		return fmt.Errorf("check buyer %s of agent %s: %w", clientID, agentID, err)
	}
	if !isBuyer {
		return apperror.NewInvalidField("buyerClientId", "Choose one of your buyers.")
	}
	return nil
}

func (s *Service) createShowing(ctx context.Context, tx pgx.Tx, actor identity.Actor, showingID uuid.UUID, request Request) error {
	change, err := s.beginBooking(ctx, tx, actor, showingID, request)
	if err != nil {
		return err
	}
	if err := change.validateBuyer(ctx, request.BuyerClientID); err != nil {
		return err
	}
	isOverBlock, err := change.validateRequestedSlot(ctx, request)
	if err != nil {
		return err
	}
	approval, err := change.planApproval(ctx, change.IsListingAgent)
	if err != nil {
		return err
	}
	if err := change.insertShowing(ctx, request, approval.getStatus()); err != nil {
		return err
	}
	if isOverBlock {
		if err := change.recordBlockOverride(ctx); err != nil {
			return err
		}
	}
	if err := change.startApproval(ctx, approval, request.Slot); err != nil {
		return err
	}
	return change.auditAndNotify(ctx, audit.ShowingRequest, notification.ShowingEvent{Kind: notification.KindRequested})
}

// beginBooking returns the change for a showing that has no row yet.
func (s *Service) beginBooking(ctx context.Context, tx pgx.Tx, actor identity.Actor, showingID uuid.UUID, request Request) (showingChange, error) {
	showingAgentID := optional.GetOrDefault(request.ShowingAgentID, actor.AgentID)
	// A deactivation also locks the user before the listing.
	activeAgentCount, err := store.New(tx).LockActiveAgent(ctx, showingAgentID)
	if err != nil {
		return showingChange{}, fmt.Errorf("lock agent %s: %w", showingAgentID, err)
	}
	lockedListing, err := listing.LockRecord(ctx, tx, request.MLSNumber)
	if err != nil {
		return showingChange{}, err
	}
	record := Record{
		Showing:        store.Showing{ID: showingID, MLSNumber: lockedListing.MLSNumber, ShowingAgentID: showingAgentID},
		IsShowingAgent: showingAgentID == actor.AgentID,
		IsListingAgent: lockedListing.IsManagedBy(actor.AgentID),
		actor:          actor,
		now:            s.Clock(),
	}
	if !record.IsListingAgent && (request.OverridesBlock || !record.IsShowingAgent) {
		return showingChange{}, apperror.New(apperror.Forbidden, "Only the listing agent can book over a block or for another agent.")
	}
	if activeAgentCount == 0 {
		return showingChange{}, apperror.NewInvalidField("showingAgentId", "Choose an active agent.")
	}
	return showingChange{Record: record, lockedListing: lockedListing, service: s, tx: tx}, nil
}

func (c showingChange) validateBuyer(ctx context.Context, clientID *uuid.UUID) error {
	if clientID == nil {
		return nil
	}
	if !c.IsShowingAgent {
		return apperror.NewInvalidField("buyerClientId", "You can't add a buyer to another agent's showing.")
	}
	return RequireBuyer(ctx, c.tx, c.ShowingAgentID, *clientID)
}

func (c showingChange) insertShowing(ctx context.Context, request Request, status store.ShowingStatus) error {
	err := store.New(c.tx).InsertShowing(ctx, store.InsertShowingParams{
		ID: c.ID, MLSNumber: c.MLSNumber, ShowingAgentID: c.ShowingAgentID, BuyerClientID: request.BuyerClientID,
		StartAt: request.Slot.Start, EndAt: request.Slot.GetEnd(), Status: status, CreatedBy: c.actor.UserID, Now: c.now,
	})
	if err != nil {
		return fmt.Errorf("insert showing on listing %s: %w", c.MLSNumber, err)
	}
	return c.addHistory(ctx, historyEntry{Kind: store.HistoryKindRequested, StartAt: &request.Slot.Start})
}

func (c showingChange) recordBlockOverride(ctx context.Context) error {
	if err := c.addHistory(ctx, historyEntry{Kind: store.HistoryKindBlockOverridden}); err != nil {
		return err
	}
	return c.addAuditEntry(ctx, c.tx, audit.BlockOverride)
}
