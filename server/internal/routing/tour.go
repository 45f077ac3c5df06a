// Package routing orders the stops of a tour and gives each a start time. It does no I/O and reads
// no clock. Times are whole minutes since the Unix epoch.
package routing

import "slices"

// StartStepMin is the interval of the marks on which planned starts lie.
const StartStepMin = 5

// Tour is a route to plan. The order of Stops is the original order.
type Tour struct {
	Origin    Point
	Departure int
	Stops     []Stop
}

// Stop is a listing to visit.
type Stop struct {
	Location    Point
	DurationMin int
	// BookedStart is a start that the stop already holds. It is valid whatever OpenRanges says.
	BookedStart *int
	// IsFixed keeps the stop at BookedStart, even if the arrival is later.
	IsFixed bool
	// OpenRanges are the valid starts, in ascending order.
	OpenRanges []StartRange
}

// StartRange holds the starts from First to Last, both included.
type StartRange struct {
	First int
	Last  int
}

// Route is one order of a tour's stops, with their times.
type Route struct {
	Visits []Visit
	Cost
}

// Visit is a stop within a Route.
type Visit struct {
	// StopIndex is the index in Tour.Stops.
	StopIndex int
	// DriveMin is the drive from the previous stop or the origin.
	DriveMin int
	Start    int
	// HasConflict marks a fixed stop that is reached late, and any other stop that has no valid start
	// left on arrival.
	HasConflict bool
	// LateMin is the time by which the arrival misses the start of a fixed stop.
	LateMin int
}

// RoundUpToStep returns the first multiple of StartStepMin at or after minutes, which is not negative.
func RoundUpToStep(minutes int) int {
	return (minutes + StartStepMin - 1) / StartStepMin * StartStepMin
}

// isChronological reports whether no stop comes before a fixed stop that starts earlier. Every route
// without conflicts is chronological.
func (r Route) isChronological() bool {
	return slices.IsSortedFunc(r.Visits, func(first, second Visit) int { return first.Start - second.Start })
}

// getScheduledStart returns the Start of a visit that ends at finish.
func (s *Stop) getScheduledStart(finish int) int {
	if s.IsFixed {
		return *s.BookedStart
	}
	return finish - s.DurationMin
}

// findStart returns the earliest valid start at or after arrival. If there is none, it returns the
// time at which the visit would begin regardless, and false.
//
// A later arrival never gives an earlier start or removes a conflict. The exact search relies on this.
func (s *Stop) findStart(arrival int) (start int, isValid bool) {
	if s.IsFixed {
		return max(arrival, *s.BookedStart), arrival <= *s.BookedStart
	}
	start, isValid = s.findOpenStart(arrival)
	isBookedStartReachable := s.BookedStart != nil && arrival <= *s.BookedStart
	if isBookedStartReachable && (!isValid || *s.BookedStart < start) {
		return *s.BookedStart, true
	}
	return start, isValid
}

func (s *Stop) findOpenStart(arrival int) (start int, isValid bool) {
	for _, openRange := range s.OpenRanges {
		if start := RoundUpToStep(max(arrival, openRange.First)); start <= openRange.Last {
			return start, true
		}
	}
	return RoundUpToStep(arrival), false
}
