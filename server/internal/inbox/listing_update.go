package inbox

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/audit"
	"github.com/keyhour/keyhour/server/internal/idempotency"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/listing"
	"github.com/keyhour/keyhour/server/internal/notification"
	"github.com/keyhour/keyhour/server/internal/store"
)

// ListingUpdateInput is a listing agent's news, such as a price change.
type ListingUpdateInput struct {
	MLSNumber string
	Text      string
}

// SendListingUpdate sends the text to every agent who showed or will show the listing, and returns their
// number. Anyone but the listing agent is Forbidden, also an operator, whose caller can be an impostor.
// A repeat with the same idempotencyKey sends nothing.
func (s *Service) SendListingUpdate(ctx context.Context, actor identity.Actor, input ListingUpdateInput, idempotencyKey string) (int, error) {
	if err := actor.RequireAgentSession(); err != nil {
		return 0, err
	}
	var recipientCount int
	err := s.Database.RunTransaction(ctx, func(tx pgx.Tx) error {
		if _, err := listing.LockManagedRecord(ctx, tx, actor, input.MLSNumber); err != nil {
			return err
		}
		claim, err := idempotency.ClaimKey(ctx, tx, actor, idempotencyKey, input, s.Clock())
		if err != nil {
			return err
		}
		if !claim.IsRepeat {
			if err := s.insertListingUpdate(ctx, tx, actor, claim.EntityID, input); err != nil {
				return err
			}
		}
		recipientCount, err = store.New(tx).GetListingUpdateRecipientCount(ctx, claim.EntityID)
		return err
	})
	return recipientCount, err
}

func (s *Service) insertListingUpdate(ctx context.Context, tx pgx.Tx, actor identity.Actor, updateID uuid.UUID, input ListingUpdateInput) error {
	now, text := s.Clock(), strings.TrimSpace(input.Text)
	agentIDs, err := store.New(tx).ListListingUpdateRecipients(ctx, store.ListListingUpdateRecipientsParams{
		MLSNumber: input.MLSNumber, SenderID: actor.AgentID, Now: now,
	})
	if err != nil {
		return fmt.Errorf("list showing agents of listing %s: %w", input.MLSNumber, err)
	}
	err = store.New(tx).InsertListingUpdate(ctx, store.InsertListingUpdateParams{
		ID: updateID, MLSNumber: input.MLSNumber, SenderID: actor.AgentID, Text: text, RecipientCount: len(agentIDs), SentAt: now,
	})
	if err != nil {
		return fmt.Errorf("insert update of listing %s: %w", input.MLSNumber, err)
	}
	entry := audit.Entry{Action: audit.ListingSendUpdate, EntityID: updateID.String(), MLSNumber: input.MLSNumber, At: now}
	if err := audit.RecordEntry(ctx, tx, actor, entry); err != nil {
		return err
	}
	update := notification.ListingUpdate{MLSNumber: input.MLSNumber, SenderID: actor.AgentID, Text: text, AgentIDs: agentIDs}
	return s.Notifications.EnqueueListingUpdate(ctx, tx, update)
}
