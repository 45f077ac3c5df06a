package feedback

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/listing"
	"github.com/keyhour/keyhour/server/internal/pagination"
	"github.com/keyhour/keyhour/server/internal/store"
)

// Item is feedback with the start of its showing and the agent who gave it.
type Item = store.ListListingFeedbackRow

// GetShowingFeedback returns a showing's feedback to either of its agents. Other agents get NotFound,
// which is also the result until feedback is submitted. Anyone else gets Forbidden.
func (s *Service) GetShowingFeedback(ctx context.Context, actor identity.Actor, showingID uuid.UUID) (Item, error) {
	if _, err := s.Showings.LoadRecord(ctx, s.Database.Pool, actor, showingID); err != nil {
		return Item{}, err
	}
	return loadItem(ctx, s.Database.Pool, showingID)
}

// ListListingFeedback returns a listing's feedback, newest first. It is for the listing agent or an
// operator acting for them; anyone else gets Forbidden. An unknown mlsNumber returns NotFound.
func (s *Service) ListListingFeedback(ctx context.Context, actor identity.Actor, mlsNumber string, page pagination.Request) (pagination.Page[Item], error) {
	if _, err := listing.LoadManagedRecord(ctx, s.Database.Pool, actor, mlsNumber); err != nil {
		return pagination.Page[Item]{}, err
	}
	cursor, err := pagination.DecodeCursor(page, pagination.MaxTimeKey)
	if err != nil {
		return pagination.Page[Item]{}, err
	}
	items, err := s.Database.ListListingFeedback(ctx, store.ListListingFeedbackParams{
		MLSNumber: mlsNumber, CursorTime: cursor.Time, CursorID: cursor.ID, RowLimit: page.RowLimit(),
	})
	if err != nil {
		return pagination.Page[Item]{}, fmt.Errorf("list feedback of listing %s: %w", mlsNumber, err)
	}
	return pagination.NewPage(page, items, func(item Item) pagination.TimeKey {
		return pagination.TimeKey{Time: item.Feedback.CreatedAt, ID: item.Feedback.ID}
	})
}

func loadItem(ctx context.Context, db store.DBTX, showingID uuid.UUID) (Item, error) {
	row, err := store.New(db).GetShowingFeedback(ctx, showingID)
	if store.IsNotFound(err) {
		return Item{}, apperror.NewNotFound("feedback")
	}
	if err != nil {
		return Item{}, fmt.Errorf("get feedback of showing %s: %w", showingID, err)
	}
	return Item(row), nil
}
