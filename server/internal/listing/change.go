package listing

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/audit"
	"github.com/keyhour/keyhour/server/internal/event"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/store"
)

// changeListing runs change in a transaction under the listing's lock. It returns Forbidden unless
// the actor is a manager in their own session, and NotFound for an unknown mlsNumber.
func (s *Service) changeListing(ctx context.Context, actor identity.Actor, mlsNumber string, change func(pgx.Tx, Record) error) error {
	if err := actor.RequireAgentSession(); err != nil {
		return err
	}
	return s.Database.RunTransaction(ctx, func(tx pgx.Tx) error {
		record, err := LockManagedRecord(ctx, tx, actor, mlsNumber)
		if err != nil {
			return err
		}
		return change(tx, record)
	})
}

// recordChange audits a write and publishes it to the listing's managers.
func (s *Service) recordChange(ctx context.Context, tx pgx.Tx, actor identity.Actor, record Record, action audit.Action, entityID string) error {
	entry := audit.Entry{Action: action, EntityID: entityID, MLSNumber: record.MLSNumber, At: s.Clock()}
	if err := audit.RecordEntry(ctx, tx, actor, entry); err != nil {
		return err
	}
	return event.PublishEvents(ctx, tx, event.NewEnvelope(event.TopicListing, record.MLSNumber, record.ManagerIDs...))
}

// publishOpenRequests makes both agents reload the listing's unanswered requests, because the approval
// mode and the contacts decide whose answer is outstanding.
func (s *Service) publishOpenRequests(ctx context.Context, tx pgx.Tx, record Record) error {
	requests, err := store.New(tx).ListOpenRequestsOfListing(ctx, store.ListOpenRequestsOfListingParams{MLSNumber: record.MLSNumber, Now: s.Clock()})
	if err != nil {
		return fmt.Errorf("list open requests of listing %s: %w", record.MLSNumber, err)
	}
	envelopes := make([]event.Envelope, len(requests))
	for index, request := range requests {
		agentIDs := append([]uuid.UUID{request.ShowingAgentID}, record.ManagerIDs...)
		envelopes[index] = event.NewEnvelope(event.TopicShowing, request.ID.String(), agentIDs...)
	}
	return event.PublishEvents(ctx, tx, envelopes...)
}
