package availability

import "time"

// Interval is the half-open range [Start, End).
type Interval struct {
	Start time.Time
	End   time.Time
}

// NewInterval returns the interval of duration that begins at start.
func NewInterval(start time.Time, duration time.Duration) Interval {
	return Interval{Start: start, End: start.Add(duration)}
}

// Overlaps reports whether the intervals share an instant. Adjacent intervals do not.
func (i Interval) Overlaps(other Interval) bool {
	return i.Start.Before(other.End) && other.Start.Before(i.End)
}

// Contains reports whether instant is in the interval.
func (i Interval) Contains(instant time.Time) bool {
	return !instant.Before(i.Start) && instant.Before(i.End)
}

// AddMargin returns the interval extended by margin at both ends.
func (i Interval) AddMargin(margin time.Duration) Interval {
	return Interval{Start: i.Start.Add(-margin), End: i.End.Add(margin)}
}

// ExtendToCover returns the shortest interval that contains both intervals.
func (i Interval) ExtendToCover(other Interval) Interval {
	if other.Start.Before(i.Start) {
		i.Start = other.Start
	}
	if other.End.After(i.End) {
		i.End = other.End
	}
	return i
}
