package tour

import (
	"context"
	"errors"
	"time"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/availability"
	"github.com/keyhour/keyhour/server/internal/listing"
	"github.com/keyhour/keyhour/server/internal/routing"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/internal/timezone"
)

// itinerary is a saved or unsaved tour with everything that routing needs. A stop that has a Start
// keeps it, and routing plans the others.
type itinerary struct {
	origin    routing.Point
	departure time.Time
	day       availability.Interval
	stops     []Stop
	// schedules has an entry, by MLS number, for each stop that needs a request.
	schedules map[string]availability.Schedule
	// prefersRequestedTimes moves a requested showing only if it cannot be reached in time.
	prefersRequestedTimes bool
}

// getLocalDay returns the calendar day that contains instant in the zone named timeZone.
func getLocalDay(instant time.Time, timeZone string) (availability.Interval, error) {
	location, err := timezone.LoadLocation(timeZone)
	if err != nil {
		return availability.Interval{}, err
	}
	year, month, day := instant.In(location).Date()
	return availability.Interval{
		Start: time.Date(year, month, day, 0, 0, 0, 0, location),
		End:   time.Date(year, month, day+1, 0, 0, 0, 0, location),
	}, nil
}

// loadSchedules returns the schedules during window of the stops that need a request.
func loadSchedules(
	ctx context.Context, db store.DBTX, stops []Stop, window availability.Interval, now time.Time,
) (map[string]availability.Schedule, error) {
	var mlsNumbers []string
	for _, stop := range stops {
		if stop.needsRequest() {
			mlsNumbers = append(mlsNumbers, stop.Listing.MLSNumber)
		}
	}
	if len(mlsNumbers) == 0 {
		return nil, nil
	}
	records, err := listing.LoadRecords(ctx, db, mlsNumbers)
	if err != nil {
		return nil, err
	}
	return listing.LoadSchedules(ctx, db, records, window, now)
}

// scheduleStops returns the route that visits the stops in their current order.
func (i itinerary) scheduleStops() Route {
	return i.convertRoute(routing.ScheduleTour(i.buildRoutingTour()))
}

func (i itinerary) buildRoutingTour() routing.Tour {
	tour := routing.Tour{Origin: i.origin, Departure: convertToUnixMinutes(i.departure)}
	location := i.origin
	for _, stop := range i.stops {
		// The feed can take the location from a saved stop, which then adds no drive time.
		if stop.Listing.Lat != nil {
			location = routing.Point{Lat: *stop.Listing.Lat, Lng: *stop.Listing.Lng}
		}
		tour.Stops = append(tour.Stops, i.buildRoutingStop(stop, location))
	}
	return tour
}

func (i itinerary) buildRoutingStop(stop Stop, location routing.Point) routing.Stop {
	routingStop := routing.Stop{Location: location, DurationMin: stop.DurationMin}
	if !stop.Start.IsZero() {
		routingStop.IsFixed, routingStop.BookedStart = true, new(convertToUnixMinutes(stop.Start))
		return routingStop
	}
	window := i.day
	if stop.Showing != nil {
		// Keeping the requested slot takes no new request, so the minimum notice does not apply to it.
		if stop.DurationMin == stop.Showing.getSlot().DurationMin {
			routingStop.BookedStart = new(convertToUnixMinutes(stop.Showing.StartAt))
		}
		if i.prefersRequestedTimes {
			window.Start = stop.Showing.StartAt
		}
	}
	routingStop.OpenRanges = i.listOpenRanges(stop, window)
	return routingStop
}

func (i itinerary) listOpenRanges(stop Stop, window availability.Interval) []routing.StartRange {
	duration, step := convertToDuration(stop.DurationMin), convertToDuration(routing.StartStepMin)
	var openRanges []routing.StartRange
	for _, starts := range i.schedules[stop.Listing.MLSNumber].ListStartRanges(window, duration, step, stop.buildSlotOptions()) {
		openRanges = append(openRanges, routing.StartRange{First: convertToUnixMinutes(starts.First), Last: convertToUnixMinutes(starts.Last)})
	}
	return openRanges
}

func (i itinerary) convertRoute(route routing.Route) Route {
	stops := make([]Stop, len(route.Visits))
	for index, visit := range route.Visits {
		stop := i.stops[visit.StopIndex]
		stop.Start, stop.DriveMin = convertFromUnixMinutes(visit.Start), visit.DriveMin
		stop.Conflict = i.findConflict(stop, visit)
		stops[index] = stop
	}
	return Route{Stops: stops, TotalDriveMin: route.DriveMin}
}

func (i itinerary) findConflict(stop Stop, visit routing.Visit) *Conflict {
	if schedule, ok := i.schedules[stop.Listing.MLSNumber]; ok && stop.needsRequest() {
		err := schedule.ValidateSlot(stop.GetInterval(), stop.buildSlotOptions())
		if refusal, ok := errors.AsType[*apperror.Error](err); ok {
			return &Conflict{Reason: string(refusal.Code)}
		}
	}
	switch {
	case visit.LateMin > 0:
		return &Conflict{Reason: ReasonLate, LateMin: &visit.LateMin}
	case visit.HasConflict:
		// The slot is valid for the listing, but lies after the end of the tour's day.
		return &Conflict{Reason: string(apperror.OutsideHours)}
	default:
		return nil
	}
}
