package availability

import "time"

// Block is a time without showings. A weekly block repeats from Interval on, at the same local times.
type Block struct {
	Interval      Interval
	RepeatsWeekly bool
}

// OverlapsInterval reports whether an occurrence of the block in location overlaps interval.
func (b Block) OverlapsInterval(interval Interval, location *time.Location) bool {
	return len(b.listOccurrences(interval, location)) > 0
}

// listOccurrences returns the occurrences that overlap window.
func (b Block) listOccurrences(window Interval, location *time.Location) []Interval {
	var occurrences []Interval
	if b.Interval.Overlaps(window) {
		occurrences = append(occurrences, b.Interval)
	}
	if !b.RepeatsWeekly {
		return occurrences
	}
	// Unix seconds, because time.Duration overflows at 292 years.
	elapsedWeekCount := int((window.Start.Unix() - b.Interval.End.Unix()) / int64(wallClockWeek.Seconds()))
	for weekCount := max(1, elapsedWeekCount); ; weekCount++ {
		occurrence := Interval{
			Start: addLocalWeeks(b.Interval.Start, weekCount, location),
			End:   addLocalWeeks(b.Interval.End, weekCount, location),
		}
		if !occurrence.Start.Before(window.End) {
			return occurrences
		}
		if occurrence.Overlaps(window) {
			occurrences = append(occurrences, occurrence)
		}
	}
}

func addLocalWeeks(instant time.Time, weekCount int, location *time.Location) time.Time {
	return convertToInstant(convertToWallClock(instant, location).AddDate(0, 0, 7*weekCount), location)
}
