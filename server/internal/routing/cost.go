package routing

import "cmp"

// Cost holds the values by which routes are ranked, most significant first.
type Cost struct {
	ConflictCount int
	DriveMin      int
	// Finish is the end of the last visit. A visit that begins late still takes its whole duration.
	Finish int
}

func (c Cost) isBetterThan(other Cost) bool {
	return cmp.Or(c.ConflictCount-other.ConflictCount, c.DriveMin-other.DriveMin, c.Finish-other.Finish) < 0
}

// isDominatedBy reports whether other is at least as good as c in every value.
func (c Cost) isDominatedBy(other Cost) bool {
	return other.ConflictCount <= c.ConflictCount && other.DriveMin <= c.DriveMin && other.Finish <= c.Finish
}

// addVisit returns the cost after driving driveMin to stop and visiting it.
func (c Cost) addVisit(stop *Stop, driveMin int) Cost {
	start, isValid := stop.findStart(c.Finish + driveMin + ParkingMin)
	if !isValid {
		c.ConflictCount++
	}
	c.DriveMin += driveMin
	c.Finish = start + stop.DurationMin
	return c
}
