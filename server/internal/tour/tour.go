package tour

import (
	"slices"
	"time"

	"github.com/keyhour/keyhour/server/internal/availability"
	"github.com/keyhour/keyhour/server/internal/routing"
	"github.com/keyhour/keyhour/server/internal/showing"
	"github.com/keyhour/keyhour/server/internal/store"
)

// Action is something that the agent can do with a tour. Its values are part of the API.
type Action string

// The actions on a tour.
const (
	ActionEdit       Action = "edit"
	ActionRequestAll Action = "requestAll"
	ActionReportLate Action = "reportLate"
	ActionDelete     Action = "delete"
)

// Tour is a saved tour with the current times of its showings.
type Tour struct {
	store.Tour
	Route
	BuyerName string
	// DroppedStops have left the route: their showing was declined, cancelled or moved to another day.
	DroppedStops []Stop

	day availability.Interval
	now time.Time
	// hasMovedShowing is true if a showing on the route has left its planned start.
	hasMovedShowing bool
}

// GetDate returns the midnight that begins the tour's day, in the tour's time zone.
func (t *Tour) GetDate() time.Time {
	return t.day.Start
}

// ListAllowedActions returns what the agent can do now.
func (t *Tour) ListAllowedActions() []Action {
	if t.isPast() {
		return []Action{ActionDelete}
	}
	actions := []Action{ActionEdit}
	if slices.ContainsFunc(t.Stops, Stop.needsRequest) {
		actions = append(actions, ActionRequestAll)
	}
	if t.requireDelayAllowed() == nil {
		actions = append(actions, ActionReportLate)
	}
	return append(actions, ActionDelete)
}

func (t *Tour) isPast() bool {
	return !t.now.Before(t.day.End)
}

func (t *Tour) addStop(stop Stop, row store.CurrentTourStop) {
	stop.Slot = showing.NewSlot(row.StartAt, row.EndAt)
	if stop.isDeclinedOrCancelled() || !row.IsOnTourDate {
		t.DroppedStops = append(t.DroppedStops, stop)
		return
	}
	t.Stops = append(t.Stops, stop)
	t.hasMovedShowing = t.hasMovedShowing || !row.StartAt.Equal(row.PlannedStartAt)
}

// calculateRoute sets the drive times and conflicts. The saved order holds until a showing moves.
func (t *Tour) calculateRoute(schedules map[string]availability.Schedule) {
	if t.hasMovedShowing {
		slices.SortStableFunc(t.Stops, compareExpectedStarts)
	}
	t.Route = t.buildRoute(t.Stops, schedules)
	for index, stop := range t.Stops {
		// A conflict that can no longer be resolved is not reported.
		if t.isPast() || stop.hasStatus(store.ShowingStatusCompleted) {
			t.Stops[index].Conflict = nil
		}
	}
}

func (t *Tour) buildRoute(stops []Stop, schedules map[string]availability.Schedule) Route {
	origin := routing.Point{Lat: t.StartLat, Lng: t.StartLng}
	return itinerary{origin: origin, departure: t.DepartureAt, day: t.day, stops: stops, schedules: schedules}.scheduleStops()
}
