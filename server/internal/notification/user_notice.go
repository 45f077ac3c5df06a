package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/store"
)

// OperatorAction is a write that an operator made for an agent.
type OperatorAction struct {
	// Description completes "<Operator> at the call center … for you.", such as "blocked a time".
	Description string
	// MLSNumber is the listing that the write concerns, if any.
	MLSNumber string

	// change is set if the write is a ShowingEvent.
	change *change
}

// ListingUpdate is a listing agent's text for several agents.
type ListingUpdate struct {
	MLSNumber string
	SenderID  uuid.UUID
	Text      string
	AgentIDs  []uuid.UUID
}

// NotifyOperatorAction tells an agent what an operator did for them. For any other actor it does nothing.
func (s *Service) NotifyOperatorAction(ctx context.Context, tx pgx.Tx, actor identity.Actor, action OperatorAction) error {
	if !actor.IsOperatorForAgent() {
		return nil
	}
	origin, err := store.New(tx).GetNoticeOrigin(ctx, store.GetNoticeOriginParams{SenderID: actor.UserID, MLSNumber: action.MLSNumber})
	if err != nil {
		return fmt.Errorf("get operator %s: %w", actor.UserID, err)
	}
	notice := notice{
		wording: composeOperatorAction(origin.SenderName, action, s.Config.SupportPhone),
		kind:    KindOperatorAction, mlsNumber: action.MLSNumber, address: origin.Address,
	}
	if action.change != nil {
		notice.showingID = &action.change.ShowingID
	}
	return s.notifyUsers(ctx, tx, notice, actor.AgentID)
}

// EnqueueListingUpdate sends update to each of its agents in a notice of their own.
func (s *Service) EnqueueListingUpdate(ctx context.Context, tx pgx.Tx, update ListingUpdate) error {
	origin, err := store.New(tx).GetNoticeOrigin(ctx, store.GetNoticeOriginParams{SenderID: update.SenderID, MLSNumber: update.MLSNumber})
	if err != nil {
		return fmt.Errorf("get sender %s: %w", update.SenderID, err)
	}
	return s.notifyUsers(ctx, tx, notice{
		wording: wording{"Update from " + origin.SenderName, update.Text},
		kind:    KindListingUpdate, mlsNumber: update.MLSNumber, address: origin.Address,
	}, update.AgentIDs...)
}

func (s *Service) notifyUsers(ctx context.Context, tx pgx.Tx, notice notice, userIDs ...uuid.UUID) error {
	recipients, err := store.New(tx).ListNoticeRecipients(ctx, store.ListNoticeRecipientsParams{UserIds: userIDs})
	if err != nil {
		return fmt.Errorf("list recipients of %s notice: %w", notice.kind, err)
	}
	batch := &batch{now: s.Clock()}
	for _, to := range recipients {
		batch.addNotice(to, notice)
	}
	return s.saveBatch(ctx, tx, batch)
}
