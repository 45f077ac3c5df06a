package availability

import (
	"errors"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/timezone"
)

const halfHour = 30 * time.Minute

var june15 = buildDate(time.June, 15)

// buildSchedule returns a listing in Chicago that is open 9–18 for one showing at a time, without
// minimum notice, at 08:00 on the day before june15.
func buildSchedule(t testing.TB) Schedule {
	return Schedule{
		Rules: Rules{Location: loadLocation(t, "America/Chicago"), OpenHour: 9, CloseHour: 18, MaxConcurrent: 1},
		Now:   buildTime(8, 0).AddDate(0, 0, -1),
	}
}

func loadLocation(t require.TestingT, name string) *time.Location {
	location, err := timezone.LoadLocation(name)
	require.NoError(t, err)
	return location
}

func buildDate(month time.Month, day int) time.Time {
	return time.Date(2027, month, day, 0, 0, 0, 0, time.UTC)
}

// buildTime returns a time in Chicago on june15.
func buildTime(hour, minute int) time.Time {
	return time.Date(2027, time.June, 15, hour+5, minute, 0, 0, time.UTC)
}

func buildSlot(hour, minute int) Interval {
	return NewInterval(buildTime(hour, minute), halfHour)
}

func buildBooking(hour, minute int) Booking {
	return Booking{ShowingID: uuid.New(), Interval: buildSlot(hour, minute)}
}

func buildBlock(startHour, endHour int) Block {
	return Block{Interval: Interval{Start: buildTime(startHour, 0), End: buildTime(endHour, 0)}}
}

func parseTime(t testing.TB, text string) time.Time {
	instant, err := time.Parse("2006-01-02T15:04Z07:00", text)
	require.NoError(t, err)
	return instant.UTC()
}

func getErrorCode(err error) apperror.Code {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError.Code
	}
	return ""
}
