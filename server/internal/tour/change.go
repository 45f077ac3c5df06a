package tour

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/audit"
	"github.com/keyhour/keyhour/server/internal/event"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/notification"
	"github.com/keyhour/keyhour/server/internal/store"
)

var operatorDescriptionByAction = map[audit.Action]string{
	audit.TourCreate: "built a tour",
	audit.TourUpdate: "changed a tour",
	audit.TourDelete: "deleted a tour",
}

// recordChange audits and announces action. versions are the tour before and after it, where they exist.
func (s *Service) recordChange(ctx context.Context, tx pgx.Tx, actor identity.Actor, action audit.Action, versions ...*Tour) error {
	if err := audit.RecordEntry(ctx, tx, actor, audit.Entry{Action: action, EntityID: versions[0].ID.String(), At: s.Clock()}); err != nil {
		return err
	}
	operatorAction := notification.OperatorAction{Description: operatorDescriptionByAction[action]}
	if err := s.Notifications.NotifyOperatorAction(ctx, tx, actor, operatorAction); err != nil {
		return err
	}
	return publishChange(ctx, tx, versions)
}

// publishChange refreshes the agent's tour, its showings (which name the tour and the buyer) and the
// buyer's portal. PostgreSQL delivers identical events of one transaction once.
func publishChange(ctx context.Context, tx pgx.Tx, versions []*Tour) error {
	var envelopes []event.Envelope
	var buyerClientIDs []uuid.UUID
	for _, tour := range versions {
		buyerClientIDs = append(buyerClientIDs, tour.BuyerClientID)
		envelopes = append(envelopes, event.NewEnvelope(event.TopicTour, tour.ID.String(), tour.AgentID))
		for _, stop := range slices.Concat(tour.Stops, tour.DroppedStops) {
			if stop.Showing != nil {
				envelopes = append(envelopes, event.NewEnvelope(event.TopicShowing, stop.Showing.ID.String(), tour.AgentID))
			}
		}
	}
	buyerUserIDs, err := store.New(tx).ListTourBuyerUserIDs(ctx, buyerClientIDs)
	if err != nil {
		return fmt.Errorf("list buyers of tour %s: %w", versions[0].ID, err)
	}
	return event.PublishEvents(ctx, tx, append(envelopes, event.NewEnvelope(event.TopicPortal, "", buyerUserIDs...))...)
}
