package showing

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/audit"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/notification"
	"github.com/keyhour/keyhour/server/internal/store"
)

// FinishShowing lets the showing agent, but no operator, tell the contacts once that the visit is
// over. Before the start, and from accessGracePeriod after the end, it returns InvalidStatus.
func (s *Service) FinishShowing(ctx context.Context, actor identity.Actor, showingID uuid.UUID) (Details, error) {
	return s.runChange(ctx, actor, showingID, func(change showingChange) error {
		if err := change.RequireAction(ActionFinish); err != nil {
			return err
		}
		if err := store.New(change.tx).SetShowingFinished(ctx, store.SetShowingFinishedParams{ID: change.ID, FinishedAt: &change.now}); err != nil {
			return fmt.Errorf("mark showing %s as finished: %w", change.ID, err)
		}
		event := notification.ShowingEvent{Kind: notification.KindFinished}
		return change.recordEvent(ctx, historyEntry{Kind: store.HistoryKindFinished}, audit.ShowingFinish, event)
	})
}

// MarkNoShow lets either agent, but no operator, record that a showing did not happen. It returns
// InvalidStatus unless the showing is completed and has no feedback.
func (s *Service) MarkNoShow(ctx context.Context, actor identity.Actor, showingID uuid.UUID) (Details, error) {
	return s.runChange(ctx, actor, showingID, func(change showingChange) error {
		if err := change.RequireAction(ActionMarkNoShow); err != nil {
			return err
		}
		if err := store.New(change.tx).SetShowingNoShow(ctx, change.ID); err != nil {
			return fmt.Errorf("mark showing %s as a no-show: %w", change.ID, err)
		}
		event := notification.ShowingEvent{Kind: notification.KindNoShow}
		return change.recordEvent(ctx, historyEntry{Kind: store.HistoryKindNoShow}, audit.ShowingMarkNoShow, event)
	})
}
