package notification

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/internal/timezone"
)

// recipient is an active user or a contact, with their channels and their outstanding confirmation.
type recipient = store.ListNoticeRecipientsRow

// snapshot is the current state of a showing.
type snapshot struct {
	store.GetNoticeShowingRow
	location *time.Location
}

// loadSnapshot reads the showing and, as ActorName, the name of the agent actorID, who can be uuid.Nil.
func loadSnapshot(ctx context.Context, db store.DBTX, showingID, actorID uuid.UUID) (snapshot, error) {
	row, err := store.New(db).GetNoticeShowing(ctx, store.GetNoticeShowingParams{ID: showingID, ActorID: actorID})
	if err != nil {
		return snapshot{}, fmt.Errorf("get showing %s: %w", showingID, err)
	}
	location, err := timezone.LoadLocation(row.TimeZone)
	return snapshot{GetNoticeShowingRow: row, location: location}, err
}

func (s snapshot) listAgentIDs() []uuid.UUID {
	if slices.Contains(s.ManagerIds, s.ShowingAgentID) {
		return s.ManagerIds
	}
	return append([]uuid.UUID{s.ShowingAgentID}, s.ManagerIds...)
}

func (s snapshot) listRecipients(ctx context.Context, db store.DBTX) ([]recipient, error) {
	recipients, err := store.New(db).ListNoticeRecipients(ctx, store.ListNoticeRecipientsParams{
		ShowingID: s.ID, MLSNumber: s.MLSNumber, UserIds: s.listAgentIDs(), ManagerIds: s.ManagerIds,
	})
	if err != nil {
		return nil, fmt.Errorf("list recipients of showing %s: %w", s.ID, err)
	}
	return recipients, nil
}

// getRoles returns every audience that the recipient belongs to when the agent actorID acts.
func (s snapshot) getRoles(to recipient, actorID uuid.UUID) audience {
	var roles audience
	isShowingAgent := to.ID == s.ShowingAgentID
	if to.IsContact {
		roles |= toContacts
	} else if isShowingAgent != (actorID == s.ShowingAgentID) {
		roles |= toOtherAgent
	}
	if isShowingAgent {
		roles |= toShowingAgent
	}
	if slices.Contains(s.ManagerIds, to.ID) {
		roles |= toListingAgents
	}
	if to.ConfirmationID != nil && s.Status == store.ShowingStatusRequested {
		roles |= toOutstanding
	}
	return roles
}

// isNoticeCurrent reports whether a notice of kind that was written at revision still holds at now.
func (s snapshot) isNoticeCurrent(kind Kind, revision int, now time.Time) bool {
	switch {
	case kind == KindFeedbackRequested:
		return revision == s.Revision && s.InterestRating == nil && !s.IsNoShow
	case rulesByKind[kind].expiry == expiresAtStart:
		return revision == s.Revision && now.Before(s.StartAt)
	case rulesByKind[kind].expiry == expiresAtEnd:
		return revision == s.Revision && now.Before(s.EndAt)
	default:
		return true
	}
}
