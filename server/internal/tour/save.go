package tour

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/audit"
	"github.com/keyhour/keyhour/server/internal/idempotency"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/listing"
	"github.com/keyhour/keyhour/server/internal/showing"
	"github.com/keyhour/keyhour/server/internal/store"
)

// Input is a Draft to save for a buyer.
type Input struct {
	Draft
	BuyerClientID uuid.UUID
	StartAddress  string
}

// CreateTour saves a tour for an agent, with the stops in the given order, and puts the buyer on its
// showings. It books nothing. Invalid input is InvalidInput. A request that is repeated with the same
// idempotencyKey returns the tour that it created.
func (s *Service) CreateTour(ctx context.Context, actor identity.Actor, input Input, idempotencyKey string) (tour *Tour, err error) {
	if err := actor.RequireAgent(); err != nil {
		return nil, err
	}
	err = s.Database.RunTransaction(ctx, func(tx pgx.Tx) error {
		claim, err := idempotency.ClaimKey(ctx, tx, actor, idempotencyKey, input, s.Clock())
		if err != nil {
			return err
		}
		if claim.IsRepeat {
			tour, err = s.loadTour(ctx, tx, actor, claim.EntityID)
			return err
		}
		if err := listing.LockListings(ctx, tx, input.listMLSNumbers()...); err != nil {
			return err
		}
		if tour, err = s.saveTour(ctx, tx, actor, claim.EntityID, input); err != nil {
			return err
		}
		return s.recordChange(ctx, tx, actor, audit.TourCreate, tour)
	})
	return tour, err
}

// UpdateTour replaces a tour for its agent, as CreateTour saves one. A removed stop's showing stays
// booked. Any other agent gets NotFound, and a tour whose date has passed is InvalidStatus.
func (s *Service) UpdateTour(ctx context.Context, actor identity.Actor, tourID uuid.UUID, input Input) (tour *Tour, err error) {
	err = s.Database.RunTransaction(ctx, func(tx pgx.Tx) error {
		previous, err := s.lockTour(ctx, tx, actor, tourID, input.listMLSNumbers()...)
		if err != nil {
			return err
		}
		if previous.isPast() {
			return apperror.New(apperror.InvalidStatus, "This tour is over and can't be changed.")
		}
		input.Stops = keepBookedShowings(input.Draft, previous)
		if tour, err = s.saveTour(ctx, tx, actor, tourID, input); err != nil {
			return err
		}
		return s.recordChange(ctx, tx, actor, audit.TourUpdate, previous, tour)
	})
	return tour, err
}

// DeleteTour deletes a tour for its agent. Its showings stay booked. Any other agent gets NotFound.
func (s *Service) DeleteTour(ctx context.Context, actor identity.Actor, tourID uuid.UUID) error {
	return s.Database.RunTransaction(ctx, func(tx pgx.Tx) error {
		tour, err := s.lockTour(ctx, tx, actor, tourID)
		if err != nil {
			return err
		}
		if err := store.New(tx).DeleteTour(ctx, tourID); err != nil {
			return fmt.Errorf("delete tour %s: %w", tourID, err)
		}
		return s.recordChange(ctx, tx, actor, audit.TourDelete, tour)
	})
}

func (d Draft) listMLSNumbers() []string {
	mlsNumbers := make([]string, len(d.Stops))
	for index, draftStop := range d.Stops {
		mlsNumbers[index] = draftStop.MLSNumber
	}
	return mlsNumbers
}

// keepBookedShowings gives each stop without a showing the one that the saved tour has for its listing.
// Otherwise a draft from before "Request all" would book every stop a second time.
func keepBookedShowings(draft Draft, saved *Tour) []DraftStop {
	if !saved.day.Contains(draft.Departure) {
		return draft.Stops
	}
	draftStops, mlsNumbers := slices.Clone(draft.Stops), draft.listMLSNumbers()
	for _, stop := range saved.Stops {
		index := slices.Index(mlsNumbers, stop.Listing.MLSNumber)
		if index >= 0 && draftStops[index].ShowingID == nil && stop.Showing != nil {
			draftStops[index].ShowingID = &stop.Showing.ID
		}
	}
	return draftStops
}

// saveTour validates, plans and stores input. The caller holds the locks of its listings.
func (s *Service) saveTour(ctx context.Context, tx pgx.Tx, actor identity.Actor, tourID uuid.UUID, input Input) (*Tour, error) {
	if err := showing.RequireBuyer(ctx, tx, actor.AgentID, input.BuyerClientID); err != nil {
		return nil, err
	}
	now := s.Clock()
	plan, err := loadDraft(ctx, tx, actor.AgentID, input.Draft, now)
	if err != nil {
		return nil, err
	}
	if err := requireUnclaimedShowings(plan.stops, tourID, input.BuyerClientID); err != nil {
		return nil, err
	}
	if err := plan.loadPlanningSchedules(ctx, tx, actor.AgentID, now); err != nil {
		return nil, err
	}
	stops, err := plan.planMissingStarts()
	if err != nil {
		return nil, err
	}
	err = store.New(tx).UpsertTour(ctx, store.UpsertTourParams{
		ID: tourID, AgentID: actor.AgentID, BuyerClientID: input.BuyerClientID,
		DepartureAt: plan.departure, TimeZone: plan.day.Start.Location().String(),
		StartLat: input.Origin.Lat, StartLng: input.Origin.Lng, StartAddress: strings.TrimSpace(input.StartAddress),
	})
	if err != nil {
		return nil, fmt.Errorf("store tour %s: %w", tourID, err)
	}
	if err := replaceStops(ctx, tx, tourID, stops); err != nil {
		return nil, err
	}
	return s.loadTour(ctx, tx, actor, tourID)
}
