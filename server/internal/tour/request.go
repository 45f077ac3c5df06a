package tour

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/audit"
	"github.com/keyhour/keyhour/server/internal/event"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/showing"
	"github.com/keyhour/keyhour/server/internal/store"
)

// Outcome is what "Request all" did for a stop. Its values are part of the API.
type Outcome string

// The outcomes of "Request all".
const (
	OutcomeRequested   Outcome = "requested"
	OutcomeConfirmed   Outcome = "confirmed"
	OutcomeRescheduled Outcome = "rescheduled"
	OutcomeUnchanged   Outcome = "unchanged"
	OutcomeFailed      Outcome = "failed"
)

// StopResult is the Outcome of one stop.
type StopResult struct {
	MLSNumber string
	Outcome   Outcome
	ShowingID *uuid.UUID
	// Refusal is set for OutcomeFailed only.
	Refusal *apperror.Error
}

// RequestStops lets a tour's agent request its unscheduled stops and reschedule the requested ones
// whose time moved. A refused stop does not affect the others. Calls for one tour run one after the
// other, so a repeated or concurrent call books nothing twice. Any other agent gets NotFound.
func (s *Service) RequestStops(ctx context.Context, actor identity.Actor, tourID uuid.UUID) (tour *Tour, results []StopResult, err error) {
	err = s.Database.RunTransaction(ctx, func(tx pgx.Tx) error {
		// Each booking locks the agent. A sync locks agents before listings, so this lock comes first too.
		if _, err := store.New(tx).LockActiveAgent(ctx, actor.AgentID); err != nil {
			return fmt.Errorf("lock agent %s: %w", actor.AgentID, err)
		}
		planned, err := s.lockTour(ctx, tx, actor, tourID)
		if err != nil {
			return err
		}
		if planned, err = s.linkExistingShowings(ctx, tx, actor, planned); err != nil {
			return err
		}
		for _, stop := range planned.Stops {
			result, err := s.requestStop(ctx, tx, actor, planned, stop)
			if refusal, ok := errors.AsType[*apperror.Error](err); ok {
				result.Outcome, result.Refusal = OutcomeFailed, refusal
			} else if err != nil {
				return err
			}
			results = append(results, result)
		}
		tour, err = s.loadTour(ctx, tx, actor, tourID)
		return err
	})
	return tour, results, err
}

// linkExistingShowings returns tour with the showings that the agent booked outside it for its
// unrequested stops, so that those listings are not booked a second time. The showings keep their times.
func (s *Service) linkExistingShowings(ctx context.Context, tx pgx.Tx, actor identity.Actor, tour *Tour) (*Tour, error) {
	queries := store.New(tx)
	linkedCount, err := queries.LinkExistingShowingsToTour(ctx, store.LinkExistingShowingsToTourParams{
		TourID: tour.ID, AgentID: tour.AgentID, BuyerClientID: tour.BuyerClientID,
		DayStart: tour.day.Start, DayEnd: tour.day.End, Now: tour.now,
	})
	if err != nil {
		return nil, fmt.Errorf("link existing showings to tour %s: %w", tour.ID, err)
	}
	if linkedCount == 0 {
		return tour, nil
	}
	if err := queries.AssignTourBuyerToShowings(ctx, tour.ID); err != nil {
		return nil, fmt.Errorf("assign buyer to showings of tour %s: %w", tour.ID, err)
	}
	linkedTour, err := s.loadTour(ctx, tx, actor, tour.ID)
	if err != nil {
		return nil, err
	}
	return linkedTour, s.recordChange(ctx, tx, actor, audit.TourUpdate, linkedTour)
}

func (s *Service) requestStop(ctx context.Context, tx pgx.Tx, actor identity.Actor, tour *Tour, stop Stop) (StopResult, error) {
	if stop.Showing == nil {
		return s.bookStop(ctx, tx, actor, tour, stop)
	}
	result := StopResult{MLSNumber: stop.Listing.MLSNumber, Outcome: OutcomeUnchanged, ShowingID: &stop.Showing.ID}
	if !stop.needsReschedule() {
		return result, nil
	}
	result.Outcome = OutcomeRescheduled
	return result, s.Showings.MoveShowing(ctx, tx, actor, stop.Showing.ID, stop.Slot)
}

func (s *Service) bookStop(ctx context.Context, tx pgx.Tx, actor identity.Actor, tour *Tour, stop Stop) (StopResult, error) {
	result := StopResult{MLSNumber: stop.Listing.MLSNumber, Outcome: OutcomeRequested}
	showingID, err := s.Showings.BookShowing(ctx, tx, actor, showing.Request{
		MLSNumber: result.MLSNumber, Slot: stop.Slot, BuyerClientID: &tour.BuyerClientID,
	})
	if err != nil {
		return result, err
	}
	result.ShowingID = &showingID
	status, err := store.New(tx).LinkTourStopShowing(ctx, store.LinkTourStopShowingParams{TourID: tour.ID, ShowingID: showingID})
	if err != nil {
		return result, fmt.Errorf("link showing %s to tour %s: %w", showingID, tour.ID, err)
	}
	if status == store.ShowingStatusConfirmed {
		result.Outcome = OutcomeConfirmed
	}
	// The booking could not announce the tour, to which it did not belong yet.
	return result, event.PublishEvents(ctx, tx, event.NewEnvelope(event.TopicTour, tour.ID.String(), tour.AgentID))
}
