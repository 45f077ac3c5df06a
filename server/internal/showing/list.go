package showing

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/pagination"
	"github.com/keyhour/keyhour/server/internal/store"
)

// View names a list of showings. Its values are part of the API.
type View string

// The lists of showings.
const (
	ViewUpcoming    View = "upcoming"
	ViewPast        View = "past"
	ViewNeedsAnswer View = "needsAnswer"
	ViewFeedbackDue View = "feedbackDue"
)

// Role is an agent's part in a showing. Its values are part of the API.
type Role string

// The roles in a showing.
const (
	RoleShowingAgent Role = "showingAgent"
	RoleListingAgent Role = "listingAgent"
)

// localDayMargin, on both sides of an instant or of a date's UTC midnight, covers that day in every zone.
const localDayMargin = 37 * time.Hour

// Filter selects showings. Its zero value selects ViewUpcoming in both roles.
type Filter struct {
	View      View
	Role      Role
	MLSNumber string
	// Date is a day in each listing's zone. It replaces the boundary of ViewUpcoming and ViewPast at today.
	Date *time.Time
}

// sortKey is the row of every list query.
type sortKey = struct {
	StartAt time.Time
	ID      uuid.UUID
}

// ListShowings returns the showings that an agent attends or that are on their listings.
func (s *Service) ListShowings(ctx context.Context, actor identity.Actor, filter Filter, page pagination.Request) (pagination.Page[Details], error) {
	if err := actor.RequireAgent(); err != nil {
		return pagination.Page[Details]{}, err
	}
	keys, err := s.queryKeys(ctx, actor.AgentID, filter, page)
	if err != nil {
		return pagination.Page[Details]{}, fmt.Errorf("list view %q of agent %s: %w", filter.View, actor.AgentID, err)
	}
	keyPage, err := pagination.NewPage(page, keys, func(key pagination.TimeKey) pagination.TimeKey { return key })
	if err != nil {
		return pagination.Page[Details]{}, err
	}
	showingIDs := make([]uuid.UUID, len(keyPage.Items))
	for index, key := range keyPage.Items {
		showingIDs[index] = key.ID
	}
	showings, err := s.listDetails(ctx, s.Database.Pool, actor, showingIDs)
	return pagination.Page[Details]{Items: showings, NextCursor: keyPage.NextCursor}, err
}

func (s *Service) queryKeys(ctx context.Context, agentID uuid.UUID, filter Filter, page pagination.Request) ([]pagination.TimeKey, error) {
	now := s.Clock()
	minStart, maxStart := filter.getStartBounds(now)
	initialKey := pagination.TimeKey{Time: minStart}
	if filter.isNewestFirst() {
		initialKey.Time = maxStart
	}
	cursor, err := pagination.DecodeCursor(page, initialKey)
	if err != nil {
		return nil, err
	}
	isShowingAgent, isListingAgent := filter.Role != RoleListingAgent, filter.Role != RoleShowingAgent

	switch filter.View {
	case ViewPast:
		return convertKeys(s.Database.ListPastShowingKeys(ctx, store.ListPastShowingKeysParams{
			AgentID: agentID, IsShowingAgent: isShowingAgent, IsListingAgent: isListingAgent, MLSNumber: filter.MLSNumber,
			Date: filter.Date, Now: now, MinStart: minStart, MaxStart: cursor.Time, CursorID: cursor.ID, RowLimit: page.RowLimit(),
		}))
	case ViewNeedsAnswer:
		return convertKeys(s.Database.ListNeedsAnswerShowingKeys(ctx, store.ListNeedsAnswerShowingKeysParams{
			AgentID: agentID, IsShowingAgent: isShowingAgent, IsListingAgent: isListingAgent, MLSNumber: filter.MLSNumber,
			Date: filter.Date, Now: now, MinStart: cursor.Time, CursorID: cursor.ID, RowLimit: page.RowLimit(),
		}))
	case ViewFeedbackDue:
		return convertKeys(s.Database.ListFeedbackDueShowingKeys(ctx, store.ListFeedbackDueShowingKeysParams{
			AgentID: agentID, IsShowingAgent: isShowingAgent, MLSNumber: filter.MLSNumber,
			Date: filter.Date, Now: now, MaxStart: cursor.Time, CursorID: cursor.ID, RowLimit: page.RowLimit(),
		}))
	default:
		return convertKeys(s.Database.ListUpcomingShowingKeys(ctx, store.ListUpcomingShowingKeysParams{
			AgentID: agentID, IsShowingAgent: isShowingAgent, IsListingAgent: isListingAgent, MLSNumber: filter.MLSNumber,
			Date: filter.Date, Now: now, MinStart: cursor.Time, MaxStart: maxStart, CursorID: cursor.ID, RowLimit: page.RowLimit(),
		}))
	}
}

func (f Filter) isNewestFirst() bool {
	return f.View == ViewPast || f.View == ViewFeedbackDue
}

// getStartBounds returns a range that contains the start of every selected showing.
func (f Filter) getStartBounds(now time.Time) (minStart, maxStart time.Time) {
	switch {
	case f.Date != nil:
		return f.Date.Add(-localDayMargin), f.Date.Add(localDayMargin)
	case f.isNewestFirst():
		return pagination.MinTimeKey.Time, now
	default:
		return now.Add(-localDayMargin), pagination.MaxTimeKey.Time
	}
}

func convertKeys[Row ~sortKey](rows []Row, err error) ([]pagination.TimeKey, error) {
	keys := make([]pagination.TimeKey, len(rows))
	for index, row := range rows {
		keys[index] = pagination.TimeKey{Time: sortKey(row).StartAt, ID: sortKey(row).ID}
	}
	return keys, err
}
