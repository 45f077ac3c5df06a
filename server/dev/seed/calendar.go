package seed

import "time"

const (
	// TimeZone is the zone of every seeded listing.
	TimeZone = "America/New_York"

	historyDayCount = 16
	slotInterval    = 15 * time.Minute
	// A showing that starts within these hours fits the hours of every seeded listing.
	firstStartHour = 9
	lastStartHour  = 18
)

// calendar computes showing times relative to now, which is in TimeZone.
type calendar struct {
	now time.Time
}

// getTime returns a local time dayOffset days after today.
func (c calendar) getTime(dayOffset, hour, minute int) time.Time {
	return time.Date(c.now.Year(), c.now.Month(), c.now.Day()+dayOffset, hour, minute, 0, 0, c.now.Location())
}

// addOpenMinutes returns the start that is minuteCount minutes after now, or before it if negative.
// Only showing hours count, so in the evening the result is on the next morning.
func (c calendar) addOpenMinutes(minuteCount int) time.Time {
	offset := time.Duration(minuteCount) * time.Minute
	step := slotInterval
	if offset < 0 {
		step = -slotInterval
	}
	start := c.now.Truncate(slotInterval)
	for remaining := offset.Abs(); remaining > 0; {
		start = start.Add(step)
		if start.Hour() >= firstStartHour && start.Hour() < lastStartHour {
			remaining -= slotInterval
		}
	}
	return start
}

// findTourStart returns the next start that leaves three hours of the same day for a tour.
func (c calendar) findTourStart() time.Time {
	start := c.addOpenMinutes(75)
	if start.Hour() >= lastStartHour-3 {
		return c.getTime(1, 10, 0)
	}
	return start
}
