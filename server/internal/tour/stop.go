package tour

import (
	"time"

	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/availability"
	"github.com/keyhour/keyhour/server/internal/showing"
	"github.com/keyhour/keyhour/server/internal/store"
)

// ReasonLate is the Conflict.Reason of a stop that is reached after its start.
const ReasonLate = "late"

// Conflict says why a stop cannot take place at its start.
type Conflict struct {
	// Reason is ReasonLate or an error code of the slot validator.
	Reason string
	// LateMin is set for ReasonLate only.
	LateMin *int
}

// Stop is one listing of a tour.
type Stop struct {
	// Slot has a zero Start until the stop is planned.
	showing.Slot
	Listing               store.ListingReference
	IsLocationApproximate bool
	// DriveMin is the estimated drive from the previous stop or the start point.
	DriveMin int
	Conflict *Conflict
	// Showing is nil until the stop is requested.
	Showing *StopShowing
}

// StopShowing is the showing of a stop. Its Status is the status as read.
type StopShowing struct {
	store.Showing
	tourID *uuid.UUID
}

// Route is a sequence of stops with their times.
type Route struct {
	Stops         []Stop
	TotalDriveMin int
}

func (s StopShowing) getSlot() showing.Slot {
	return showing.NewSlot(s.StartAt, s.EndAt)
}

func (s Stop) hasStatus(status store.ShowingStatus) bool {
	return s.Showing != nil && s.Showing.Status == status
}

func (s Stop) isDeclinedOrCancelled() bool {
	return s.hasStatus(store.ShowingStatusDeclined) || s.hasStatus(store.ShowingStatusCancelled)
}

// needsReschedule reports whether the stop is planned for another slot than its showing requests.
func (s Stop) needsReschedule() bool {
	return s.hasStatus(store.ShowingStatusRequested) && !s.Equal(s.Showing.getSlot())
}

// needsRequest reports whether "Request all" has anything to do for the stop.
func (s Stop) needsRequest() bool {
	return s.Showing == nil || s.needsReschedule()
}

// isExpected reports whether the showing is requested or confirmed, and not finished.
func (s Stop) isExpected() bool {
	return (s.hasStatus(store.ShowingStatusRequested) || s.hasStatus(store.ShowingStatusConfirmed)) && s.Showing.FinishedAt == nil
}

// getExpectedStart returns the start plus the delay that the agent reported.
func (s Stop) getExpectedStart() time.Time {
	if s.needsRequest() || s.Showing.DelayMin == nil {
		return s.Start
	}
	return s.Start.Add(convertToDuration(*s.Showing.DelayMin))
}

// buildSlotOptions keeps the stop's own showing from taking capacity.
func (s Stop) buildSlotOptions() availability.Options {
	if s.Showing == nil {
		return availability.Options{}
	}
	return availability.Options{ExcludedShowingID: s.Showing.ID}
}

func compareExpectedStarts(first, second Stop) int {
	return first.getExpectedStart().Compare(second.getExpectedStart())
}

func listMLSNumbers(stops []Stop) []string {
	mlsNumbers := make([]string, len(stops))
	for index, stop := range stops {
		mlsNumbers[index] = stop.Listing.MLSNumber
	}
	return mlsNumbers
}
