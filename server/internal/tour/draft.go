package tour

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/availability"
	"github.com/keyhour/keyhour/server/internal/routing"
	"github.com/keyhour/keyhour/server/internal/showing"
	"github.com/keyhour/keyhour/server/internal/store"
)

// noticeMargin is added to every minimum notice while planning, so that the planned starts are
// still valid when the agent has read the plan and requests them.
const noticeMargin = 5 * time.Minute

// Draft is a tour as the agent enters it. The API limits it to 2–12 stops.
type Draft struct {
	Departure time.Time
	Origin    routing.Point
	Stops     []DraftStop
}

// DraftStop is a stop of a Draft. A confirmed showing overrides DurationMin and Start.
type DraftStop struct {
	MLSNumber   string
	DurationMin int
	ShowingID   *uuid.UUID
	// Start is zero for a stop that is still to be planned.
	Start time.Time
}

// loadDraft validates draft and returns its itinerary, with the stops in the draft's order and without
// schedules. Every refusal is InvalidInput for departure or stops.
func loadDraft(ctx context.Context, db store.DBTX, agentID uuid.UUID, draft Draft, now time.Time) (itinerary, error) {
	keys := make([]stopKey, len(draft.Stops))
	for index, draftStop := range draft.Stops {
		keys[index] = stopKey{mlsNumber: draftStop.MLSNumber, showingID: draftStop.ShowingID}
	}
	stops, err := loadStops(ctx, db, keys, now)
	if err != nil {
		return itinerary{}, err
	}
	if err := validateListings(draft, stops); err != nil {
		return itinerary{}, err
	}
	day, err := getLocalDay(draft.Departure, stops[0].Listing.TimeZone)
	if err != nil {
		return itinerary{}, err
	}
	if err := validateDay(day, now); err != nil {
		return itinerary{}, err
	}
	for index, draftStop := range draft.Stops {
		if err := validateShowing(draftStop, stops[index], agentID, day); err != nil {
			return itinerary{}, err
		}
		stops[index].Slot = selectSlot(draftStop, stops[index])
	}
	return itinerary{origin: draft.Origin, departure: draft.Departure.Truncate(time.Minute), day: day, stops: stops}, nil
}

func selectSlot(draftStop DraftStop, stop Stop) showing.Slot {
	if stop.Showing == nil || stop.hasStatus(store.ShowingStatusRequested) {
		return showing.Slot{Start: draftStop.Start, DurationMin: draftStop.DurationMin}
	}
	return stop.Showing.getSlot()
}

func validateListings(draft Draft, stops []Stop) error {
	mlsNumbers := listMLSNumbers(stops)
	for index, stop := range stops {
		switch {
		case stop.Listing.MLSNumber == "":
			return newStopsError("We couldn't find listing %s. Remove it from the tour.", draft.Stops[index].MLSNumber)
		case slices.Contains(mlsNumbers[:index], stop.Listing.MLSNumber):
			return newStopsError("%s is in this tour twice. Remove one of the stops.", stop.Listing.Address)
		case stop.Listing.Lat == nil:
			return newStopsError("We can't find %s on the map. Remove it and request that showing by itself.", stop.Listing.Address)
		}
	}
	return nil
}

func validateDay(day availability.Interval, now time.Time) error {
	switch {
	case !now.Before(day.End):
		return apperror.NewInvalidField("departure", "That date has passed. Choose today or a later date.")
	case day.Start.AddDate(0, 0, -availability.HorizonDays).After(now):
		return apperror.NewInvalidField("departure", fmt.Sprintf("Tours can be planned up to %d days ahead.", availability.HorizonDays))
	default:
		return nil
	}
}

func validateShowing(draftStop DraftStop, stop Stop, agentID uuid.UUID, day availability.Interval) error {
	switch {
	case draftStop.ShowingID == nil:
		return nil
	case stop.Showing == nil || stop.Showing.ShowingAgentID != agentID:
		return newStopsError("The showing for %s isn't one of yours.", stop.Listing.Address)
	case stop.Showing.MLSNumber != stop.Listing.MLSNumber:
		return newStopsError("The showing chosen for %s is at another listing.", stop.Listing.Address)
	case !day.Contains(stop.Showing.StartAt) && !stop.isDeclinedOrCancelled():
		return newStopsError("Your showing at %s is on another day. Reschedule it or remove the stop.", stop.Listing.Address)
	default:
		return nil
	}
}

func newStopsError(format, listingName string) error {
	return apperror.NewInvalidField("stops", fmt.Sprintf(format, listingName))
}

// loadPlanningSchedules sets the schedules from which new starts are chosen. They are stricter than
// the listings' rules: they add noticeMargin, and block the times that the agent was refused.
func (i *itinerary) loadPlanningSchedules(ctx context.Context, db store.DBTX, agentID uuid.UUID, now time.Time) (err error) {
	if i.schedules, err = loadSchedules(ctx, db, i.stops, i.day, now); err != nil {
		return err
	}
	refusedTimes, err := store.New(db).ListRefusedTimes(ctx, store.ListRefusedTimesParams{
		AgentID: agentID, WindowStart: i.day.Start, WindowEnd: i.day.End,
	})
	if err != nil {
		return fmt.Errorf("list refused times of agent %s: %w", agentID, err)
	}
	for mlsNumber, schedule := range i.schedules {
		schedule.MinNotice += noticeMargin
		for _, refused := range refusedTimes {
			if refused.MLSNumber == mlsNumber {
				interval := availability.Interval{Start: refused.StartAt, End: refused.EndAt}
				schedule.Blocks = append(schedule.Blocks, availability.Block{Interval: interval})
			}
		}
		i.schedules[mlsNumber] = schedule
	}
	return nil
}
