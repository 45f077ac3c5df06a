package tour

import (
	"context"

	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/routing"
	"github.com/keyhour/keyhour/server/internal/showing"
	"github.com/keyhour/keyhour/server/internal/store"
)

// Plan is the preview of a tour.
type Plan struct {
	Route
	OriginalDriveMin int
	// Alternative is a longer route that has no conflict or finishes much earlier, or nil.
	Alternative *Route
}

// PlanOptions limit what OptimizeTour changes.
type PlanOptions struct {
	KeepsOrder bool
	// KeepsRequestedTimes, with KeepsOrder, moves a requested showing only if it cannot be reached in time.
	KeepsRequestedTimes bool
}

// OptimizeTour returns to an agent the best order of draft and a start for each stop. Confirmed times
// are kept, and a declined or cancelled stop is planned anew. It stores nothing. An invalid draft is
// InvalidInput.
func (s *Service) OptimizeTour(ctx context.Context, actor identity.Actor, draft Draft, options PlanOptions) (Plan, error) {
	if err := actor.RequireAgent(); err != nil {
		return Plan{}, err
	}
	now := s.Clock()
	preview, err := loadDraft(ctx, s.Database.Pool, actor.AgentID, draft, now)
	if err != nil {
		return Plan{}, err
	}
	clearUnconfirmedStarts(preview.stops, draft)
	if err := preview.loadPlanningSchedules(ctx, s.Database.Pool, actor.AgentID, now); err != nil {
		return Plan{}, err
	}
	if options.KeepsOrder {
		preview.prefersRequestedTimes = options.KeepsRequestedTimes
		route := preview.scheduleStops()
		return Plan{Route: route, OriginalDriveMin: route.TotalDriveMin}, nil
	}
	return preview.optimizeStops(), nil
}

func clearUnconfirmedStarts(stops []Stop, draft Draft) {
	for index := range stops {
		stop := &stops[index]
		if stop.isDeclinedOrCancelled() {
			stop.Showing = nil
		}
		if stop.Showing == nil || stop.hasStatus(store.ShowingStatusRequested) {
			stop.Slot = showing.Slot{DurationMin: draft.Stops[index].DurationMin}
		}
	}
}

func (i itinerary) optimizeStops() Plan {
	routes := routing.OptimizeTour(i.buildRoutingTour())
	plan := Plan{Route: i.convertRoute(routes.Best), OriginalDriveMin: routes.OriginalDriveMin}
	if routes.Alternative != nil {
		plan.Alternative = new(i.convertRoute(*routes.Alternative))
	}
	return plan
}
