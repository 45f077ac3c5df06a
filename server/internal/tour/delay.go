package tour

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/idempotency"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/store"
)

// Effect is what a delay does to a stop. Its values are part of the API.
type Effect string

// The effects of a delay.
const (
	EffectMoved      Effect = "moved"
	EffectLateNotice Effect = "lateNotice"
	EffectUnaffected Effect = "unaffected"
)

// StopDelay is the Effect on one stop that has a showing.
type StopDelay struct {
	Listing   store.ListingReference
	ShowingID uuid.UUID
	Effect    Effect
	// Start is the start before the delay.
	Start         time.Time
	ExpectedStart time.Time
	DelayMin      int
}

// PreviewDelay returns to a tour's agent what ReportDelay would do, with the same errors.
func (s *Service) PreviewDelay(ctx context.Context, actor identity.Actor, tourID uuid.UUID, delay Delay) ([]StopDelay, error) {
	tour, err := s.GetTour(ctx, actor, tourID)
	if err != nil {
		return nil, err
	}
	stops, err := tour.propagateDelay(delay)
	if err != nil {
		return nil, err
	}
	var stopDelays []StopDelay
	for _, stop := range stops {
		if stop.Showing == nil {
			continue
		}
		effect, err := s.predictEffect(ctx, actor, stop)
		if err != nil {
			return nil, err
		}
		stopDelays = append(stopDelays, stop.describeEffect(effect))
	}
	return stopDelays, nil
}

// ReportDelay lets a tour's agent move each affected showing that can move, and send a late notice for
// the others. Any other agent gets NotFound. Before the tour's day and after its last showing it
// returns InvalidStatus. A request that is repeated with the same idempotencyKey returns the first result.
func (s *Service) ReportDelay(
	ctx context.Context, actor identity.Actor, tourID uuid.UUID, delay Delay, idempotencyKey string,
) (stopDelays []StopDelay, err error) {
	err = s.Database.RunTransaction(ctx, func(tx pgx.Tx) error {
		tour, err := s.lockTour(ctx, tx, actor, tourID)
		if err != nil {
			return err
		}
		claim, err := idempotency.ClaimKey(ctx, tx, actor, idempotencyKey, []any{tourID, delay}, tour.now)
		if err != nil {
			return err
		}
		if claim.IsRepeat {
			stopDelays, err = loadDelayReport(ctx, tx, claim.EntityID)
			return err
		}
		if stopDelays, err = s.applyDelay(ctx, tx, actor, tour, delay); err != nil {
			return err
		}
		return storeDelayReport(ctx, tx, claim.EntityID, tourID, stopDelays)
	})
	return stopDelays, err
}

func (s *Service) predictEffect(ctx context.Context, actor identity.Actor, stop delayedStop) (Effect, error) {
	if stop.delayMin == 0 {
		return EffectUnaffected, nil
	}
	canMove, err := s.Showings.CanMoveForDelay(ctx, s.Database.Pool, actor, stop.Showing.ID, stop.getDelayedStart())
	if canMove {
		return EffectMoved, err
	}
	return EffectLateNotice, err
}

// applyDelay runs under the locks of lockTour. The showing service audits and announces each change.
func (s *Service) applyDelay(ctx context.Context, tx pgx.Tx, actor identity.Actor, tour *Tour, delay Delay) ([]StopDelay, error) {
	stops, err := tour.propagateDelay(delay)
	if err != nil {
		return nil, err
	}
	var stopDelays []StopDelay
	for _, stop := range stops {
		if stop.Showing == nil {
			if err := postponeUnrequestedStop(ctx, tx, tour.ID, stop); err != nil {
				return nil, err
			}
			continue
		}
		effect, err := s.delayShowing(ctx, tx, actor, stop)
		if err != nil {
			return nil, err
		}
		stopDelays = append(stopDelays, stop.describeEffect(effect))
	}
	return stopDelays, nil
}

func (s *Service) delayShowing(ctx context.Context, tx pgx.Tx, actor identity.Actor, stop delayedStop) (Effect, error) {
	if stop.delayMin == 0 {
		return EffectUnaffected, nil
	}
	isMoved, err := s.Showings.MoveForDelay(ctx, tx, actor, stop.Showing.ID, stop.getDelayedStart())
	if isMoved || err != nil {
		return EffectMoved, err
	}
	return EffectLateNotice, s.Showings.RecordDelay(ctx, tx, actor, stop.Showing.ID, stop.delayMin)
}

func postponeUnrequestedStop(ctx context.Context, tx pgx.Tx, tourID uuid.UUID, stop delayedStop) error {
	err := store.New(tx).SetTourStopPlannedStart(ctx, store.SetTourStopPlannedStartParams{
		TourID: tourID, MLSNumber: stop.Listing.MLSNumber, PlannedStartAt: stop.getDelayedStart(),
	})
	if err != nil {
		return fmt.Errorf("postpone stop %s of tour %s: %w", stop.Listing.MLSNumber, tourID, err)
	}
	return nil
}

func storeDelayReport(ctx context.Context, tx pgx.Tx, reportID, tourID uuid.UUID, stopDelays []StopDelay) error {
	encoded, err := json.Marshal(stopDelays)
	if err != nil {
		return fmt.Errorf("encode delay report %s: %w", reportID, err)
	}
	err = store.New(tx).InsertTourDelayReport(ctx, store.InsertTourDelayReportParams{ID: reportID, TourID: tourID, StopDelays: encoded})
	if err != nil {
		return fmt.Errorf("insert delay report %s: %w", reportID, err)
	}
	return nil
}

func loadDelayReport(ctx context.Context, tx pgx.Tx, reportID uuid.UUID) (stopDelays []StopDelay, err error) {
	encoded, err := store.New(tx).GetTourDelayReport(ctx, reportID)
	if err != nil {
		return nil, fmt.Errorf("load delay report %s: %w", reportID, err)
	}
	if err := json.Unmarshal(encoded, &stopDelays); err != nil {
		return nil, fmt.Errorf("decode delay report %s: %w", reportID, err)
	}
	return stopDelays, nil
}
