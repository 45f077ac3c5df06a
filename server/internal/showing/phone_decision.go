package showing

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/store"
)

// RecordPhoneDecision lets an operator record the answer that a listing agent or contact gave by
// phone, on behalf of the listing agent. It returns InvalidStatus if that answer is not outstanding.
func (s *Service) RecordPhoneDecision(ctx context.Context, actor identity.Actor, confirmationID uuid.UUID, decision Decision) error {
	if err := actor.RequireOperator(); err != nil {
		return err
	}
	stored, err := s.Database.GetConfirmation(ctx, confirmationID)
	if store.IsNotFound(err) {
		return apperror.NewNotFound("request")
	}
	if err != nil {
		return fmt.Errorf("get confirmation %s: %w", confirmationID, err)
	}
	return s.Database.RunTransaction(ctx, func(tx pgx.Tx) error {
		change, err := s.beginChange(ctx, tx, actor, stored.ShowingID)
		if err != nil {
			return err
		}
		change.actor.AgentID = uuid.Nil
		if change.ListingAgent != nil {
			change.actor.AgentID = change.ListingAgent.ID
		}
		return change.recordPhoneDecision(ctx, confirmationID, decision)
	})
}

func (c showingChange) recordPhoneDecision(ctx context.Context, confirmationID uuid.UUID, decision Decision) error {
	if c.Status != store.ShowingStatusRequested {
		return c.newStatusError()
	}
	confirmation, err := c.getConfirmation(ctx, confirmationID)
	if err != nil {
		return err
	}
	isOutstanding := confirmation.Decision == store.ConfirmationDecisionPending
	if confirmation.Party == store.ConfirmationPartyListingAgent {
		isOutstanding = c.ListingAgent != nil && c.needsListingAgentAnswer()
	}
	if !isOutstanding {
		return errAnswerNotNeeded
	}
	return c.recordDecision(ctx, confirmation, decision)
}
