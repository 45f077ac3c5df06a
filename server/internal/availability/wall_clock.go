package availability

import "time"

// A wall-clock time is a local date and time stored with the UTC location, where every day has 24
// hours. A date is the wall-clock time of midnight.
const (
	wallClockDay  = 24 * time.Hour
	wallClockWeek = 7 * wallClockDay
)

// GetLocalDate returns the calendar day of instant in location, as midnight UTC.
func GetLocalDate(instant time.Time, location *time.Location) time.Time {
	return convertToWallClock(instant, location).Truncate(wallClockDay)
}

func convertToWallClock(instant time.Time, location *time.Location) time.Time {
	_, offsetSeconds := instant.In(location).Zone()
	return instant.UTC().Add(time.Duration(offsetSeconds) * time.Second)
}

// convertToInstant maps a wall-clock time that daylight saving skips to the instant of the change.
// time.Date alone could move it an hour earlier, which would open a home before its opening hour.
func convertToInstant(wallClock time.Time, location *time.Location) time.Time {
	year, month, day := wallClock.Date()
	hour, minute, second := wallClock.Clock()
	instant := time.Date(year, month, day, hour, minute, second, wallClock.Nanosecond(), location)
	zoneStart, zoneEnd := instant.ZoneBounds()
	switch actualWallClock := convertToWallClock(instant, location); {
	case actualWallClock.Before(wallClock):
		return zoneEnd.UTC()
	case actualWallClock.After(wallClock):
		return zoneStart.UTC()
	default:
		return instant.UTC()
	}
}
