package seed

import "time"

type origin struct {
	address  string
	lat, lng float64
}

var harvardSquare = origin{"1 Brattle Sq, Cambridge", 42.3732, -71.1213}

// tour is one of Dana's tours. A stop without a start has no showing.
type tour struct {
	buyer     person
	departure time.Time
	origin    origin
	stops     []*showing
}

func (s *seeder) planTours() {
	for _, tour := range s.listTours() {
		for _, stop := range tour.stops {
			if !stop.start.IsZero() {
				stop.agent, stop.buyer = dana, tour.buyer
				s.planShowing(stop)
			}
		}
		savedAt := s.now.Add(-2 * time.Hour)
		if tour.departure.Before(s.now) {
			savedAt = tour.departure.AddDate(0, 0, -1)
		}
		s.addStep(savedAt, func() { s.saveTour(tour) })
	}
}

func (s *seeder) saveTour(tour tour) {
	var stops []object
	for _, stop := range tour.stops {
		body := object{"mlsNumber": s.listings[stop.address].mlsNumber, "durationMin": 30}
		if !stop.start.IsZero() {
			body["showingId"], body["start"] = stop.id, stop.start
		}
		stops = append(stops, body)
	}
	s.sendRequest(dana.getEmail(), "POST /tours", object{
		"buyerClientId": s.buyerIDs[tour.buyer],
		"departure":     tour.departure,
		"startAddress":  tour.origin.address,
		"startLat":      tour.origin.lat,
		"startLng":      tour.origin.lng,
		"stops":         stops,
	}, nil)
}
