package tour

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/routing"
)

// Delay is an agent's report of running late.
type Delay struct {
	DelayMin int
	// ShowingID is the stop that the agent is late for. If nil, it is the first that is still expected.
	ShowingID *uuid.UUID
}

type delayedStop struct {
	Stop
	delayMin int
}

func (s delayedStop) getDelayedStart() time.Time {
	return s.Start.Add(convertToDuration(s.delayMin))
}

func (s delayedStop) describeEffect(effect Effect) StopDelay {
	return StopDelay{
		Listing: s.Listing, ShowingID: s.Showing.ID, Effect: effect,
		Start: s.Start, ExpectedStart: s.getDelayedStart(), DelayMin: s.delayMin,
	}
}

func (t *Tour) requireDelayAllowed() error {
	switch {
	case t.now.Before(t.day.Start):
		return apperror.New(apperror.InvalidStatus, "You can report a delay on the day of the tour.")
	case !slices.ContainsFunc(t.Stops, Stop.isExpected):
		return apperror.New(apperror.InvalidStatus, "This tour has no showings left.")
	default:
		return nil
	}
}

// propagateDelay returns the remaining stops with the delay that reaches each. The slack before a
// stop absorbs delay in steps of 5 minutes, which keeps a moved start on its mark.
func (t *Tour) propagateDelay(delay Delay) ([]delayedStop, error) {
	if err := t.requireDelayAllowed(); err != nil {
		return nil, err
	}
	stops := t.listRemainingStops()
	firstIndex := slices.IndexFunc(stops, func(stop Stop) bool {
		return stop.Showing != nil && (delay.ShowingID == nil || stop.Showing.ID == *delay.ShowingID)
	})
	if firstIndex < 0 {
		return nil, apperror.NewInvalidField("showingId", "Choose one of the tour's remaining stops.")
	}
	delayedStops := []delayedStop{{Stop: stops[firstIndex], delayMin: delay.DelayMin}}
	for _, stop := range stops[firstIndex+1:] {
		previous := delayedStops[len(delayedStops)-1]
		gapMin := int(stop.Start.Sub(previous.GetEnd()).Minutes())
		slackMin := max(0, gapMin-stop.DriveMin-routing.ParkingMin)
		delayMin := routing.RoundUpToStep(max(0, previous.delayMin-slackMin))
		delayedStops = append(delayedStops, delayedStop{Stop: stop, delayMin: delayMin})
	}
	return delayedStops, nil
}

// listRemainingStops returns the route through the unrequested stops and the expected ones. It uses
// the booked times, even where the tour plans to move a showing.
func (t *Tour) listRemainingStops() []Stop {
	var stops []Stop
	for _, stop := range t.Stops {
		if stop.isExpected() {
			stop.Slot = stop.Showing.getSlot()
		}
		if stop.isExpected() || stop.Showing == nil {
			stops = append(stops, stop)
		}
	}
	slices.SortStableFunc(stops, compareExpectedStarts)
	return t.buildRoute(stops, nil).Stops
}
