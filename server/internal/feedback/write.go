package feedback

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/audit"
	"github.com/keyhour/keyhour/server/internal/event"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/listing"
	"github.com/keyhour/keyhour/server/internal/notification"
	"github.com/keyhour/keyhour/server/internal/showing"
	"github.com/keyhour/keyhour/server/internal/store"
)

// Input is a completed feedback form. Each rating is from 1 to 5, and 5 is favorable.
type Input struct {
	ShowingID uuid.UUID
	Interest  int
	Price     int
	Condition int
	Comments  string
}

// SubmitFeedback stores feedback and notifies the listing agent. It is for the showing agent or an
// operator acting for them: the listing agent gets Forbidden, and other agents NotFound. A showing that
// has not taken place, or already has feedback, is InvalidStatus.
func (s *Service) SubmitFeedback(ctx context.Context, actor identity.Actor, input Input) (Item, error) {
	var item Item
	err := s.Database.RunTransaction(ctx, func(tx pgx.Tx) error {
		record, err := s.Showings.LockRecord(ctx, tx, actor, input.ShowingID)
		if err != nil {
			return err
		}
		if err := record.RequireAction(showing.ActionGiveFeedback); err != nil {
			return err
		}
		if err := s.insertFeedback(ctx, tx, actor, record.MLSNumber, input); err != nil {
			return err
		}
		item, err = loadItem(ctx, tx, input.ShowingID)
		return err
	})
	return item, err
}

func (s *Service) insertFeedback(ctx context.Context, tx pgx.Tx, actor identity.Actor, mlsNumber string, input Input) error {
	feedbackID, now := store.GenerateID(), s.Clock()
	err := store.New(tx).InsertFeedback(ctx, store.InsertFeedbackParams{
		ID: feedbackID, ShowingID: input.ShowingID, MLSNumber: mlsNumber, CreatedAt: now,
		Interest: input.Interest, Price: input.Price, Condition: input.Condition, Comments: strings.TrimSpace(input.Comments),
	})
	if err != nil {
		return fmt.Errorf("insert feedback of showing %s: %w", input.ShowingID, err)
	}
	entry := audit.Entry{Action: audit.FeedbackSubmit, EntityID: feedbackID.String(), MLSNumber: mlsNumber, At: now}
	if err := audit.RecordEntry(ctx, tx, actor, entry); err != nil {
		return err
	}
	return s.Notifications.EnqueueShowingEvent(ctx, tx, actor, notification.ShowingEvent{
		ShowingID: input.ShowingID, Kind: notification.KindFeedbackReceived,
	})
}

// SetFeedbackShared shows an item to the listing's sellers or hides it. Only the listing agent may call
// it: the showing agent and operators get Forbidden, and other agents NotFound.
func (s *Service) SetFeedbackShared(ctx context.Context, actor identity.Actor, feedbackID uuid.UUID, isShared bool) (Item, error) {
	if err := actor.RequireAgentSession(); err != nil {
		return Item{}, err
	}
	showingID, err := s.Database.GetFeedbackShowingID(ctx, feedbackID)
	if store.IsNotFound(err) {
		return Item{}, apperror.NewNotFound("feedback")
	}
	if err != nil {
		return Item{}, fmt.Errorf("get showing of feedback %s: %w", feedbackID, err)
	}
	var item Item
	err = s.Database.RunTransaction(ctx, func(tx pgx.Tx) error {
		record, err := s.Showings.LockRecord(ctx, tx, actor, showingID)
		if err != nil {
			return err
		}
		if !record.IsListingAgent {
			return apperror.New(apperror.Forbidden, "Only the listing agent chooses what the seller sees.")
		}
		if err := s.updateShared(ctx, tx, actor, record, store.UpdateFeedbackSharedParams{ID: feedbackID, Shared: isShared}); err != nil {
			return err
		}
		item, err = loadItem(ctx, tx, showingID)
		return err
	})
	return item, err
}

func (s *Service) updateShared(ctx context.Context, tx pgx.Tx, actor identity.Actor, record showing.Record, update store.UpdateFeedbackSharedParams) error {
	changedCount, err := store.New(tx).UpdateFeedbackShared(ctx, update)
	if err != nil {
		return fmt.Errorf("update feedback %s: %w", update.ID, err)
	}
	if changedCount == 0 {
		return nil
	}
	entry := audit.Entry{Action: audit.FeedbackHide, EntityID: update.ID.String(), MLSNumber: record.MLSNumber, At: s.Clock()}
	if update.Shared {
		entry.Action = audit.FeedbackShare
	}
	if err := audit.RecordEntry(ctx, tx, actor, entry); err != nil {
		return err
	}
	return s.publishSharingChange(ctx, tx, record)
}

func (s *Service) publishSharingChange(ctx context.Context, tx pgx.Tx, record showing.Record) error {
	listingRecord, err := listing.LoadRecord(ctx, tx, record.MLSNumber)
	if err != nil {
		return err
	}
	if err := event.PublishEvents(ctx, tx, event.NewEnvelope(event.TopicFeedback, record.ID.String(), listingRecord.ManagerIDs...)); err != nil {
		return err
	}
	// The events of a showing include the portal event for its sellers.
	return s.Notifications.PublishShowingChange(ctx, tx, record.ID)
}
