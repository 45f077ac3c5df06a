package availability

import (
	"flag"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

// Every run draws the same cases, unless -rapid.seed is given.
func init() {
	if err := flag.Set("rapid.seed", "20270615"); err != nil {
		panic(err)
	}
}

func TestPickerOffersExactlyTheSlotsOfAMinuteByMinuteModel(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		schedule, date, duration := drawPickerInput(t)
		slots := schedule.ListSlots(date, duration, Options{})

		for start := range iterateStarts(schedule.GetHours(date), pickerStep) {
			slot := NewInterval(start, duration)
			expected := isValidInModel(schedule, slot)
			require.Equal(t, expected, slices.Contains(slots, Slot{Interval: slot}), "picker at %s", start)
			require.Equal(t, expected, schedule.ValidateSlot(slot, Options{}) == nil, "validator at %s", start)
		}
	})
}

func TestUnavailableRangesExplainEveryRefusedStartAndNoOther(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		schedule, date, duration := drawPickerInput(t)
		ranges, hours := schedule.ListUnavailableRanges(date, duration, Options{}), schedule.GetHours(date)

		for start := range iterateStarts(hours, pickerStep) {
			slot := NewInterval(start, duration)
			if schedule.ValidateSlot(slot, Options{}) == nil {
				require.False(t, slices.ContainsFunc(ranges, func(unavailable UnavailableRange) bool { return unavailable.Contains(start) }), start)
			} else if !slot.End.After(hours.End) {
				require.True(t, slices.ContainsFunc(ranges, func(unavailable UnavailableRange) bool { return unavailable.Overlaps(slot) }), start)
			}
		}
	})
}

// drawPickerInput draws dates on which daylight saving starts or ends in one of its zones.
func drawPickerInput(t *rapid.T) (Schedule, time.Time, time.Duration) {
	zoneNames := []string{"America/Chicago", "Pacific/Honolulu", "Australia/Sydney", "Asia/Kathmandu"}
	dates := []time.Time{june15, buildDate(time.March, 14), buildDate(time.November, 7), buildDate(time.October, 3)}
	durations := rapid.SampledFrom([]time.Duration{15 * time.Minute, halfHour, 45 * time.Minute, time.Hour})
	drawMinutes := func(label string, minCount, maxCount int) time.Duration {
		return time.Duration(rapid.IntRange(minCount, maxCount).Draw(t, label)) * time.Minute
	}
	schedule := Schedule{Rules: Rules{
		Location:      loadLocation(t, rapid.SampledFrom(zoneNames).Draw(t, "zone")),
		OpenHour:      rapid.IntRange(4, 11).Draw(t, "openHour"),
		CloseHour:     24 - rapid.IntRange(0, 12).Draw(t, "hoursBeforeMidnight"),
		MinNotice:     drawMinutes("notice", 0, 240),
		MaxConcurrent: rapid.IntRange(1, 3).Draw(t, "maxConcurrent"),
		Buffer:        drawMinutes("buffer", 0, 30),
	}}
	date := rapid.SampledFrom(dates).Draw(t, "date")
	opening := schedule.GetHours(date).Start
	schedule.Now = opening.Add(drawMinutes("now", -600, 120))
	for range rapid.IntRange(0, 8).Draw(t, "bookingCount") {
		interval := NewInterval(opening.Add(drawMinutes("bookingStart", -60, 600)), durations.Draw(t, "bookingDuration"))
		schedule.Bookings = append(schedule.Bookings, Booking{ShowingID: uuid.New(), Interval: interval})
	}
	for range rapid.IntRange(0, 3).Draw(t, "blockCount") {
		start := opening.Add(drawMinutes("blockStart", -120, 600)).AddDate(0, 0, 7*rapid.IntRange(-3, 1).Draw(t, "weekOffset"))
		interval := NewInterval(start, drawMinutes("blockDuration", 1, 300))
		schedule.Blocks = append(schedule.Blocks, Block{Interval: interval, RepeatsWeekly: rapid.Bool().Draw(t, "repeatsWeekly")})
	}
	return schedule, date, durations.Draw(t, "duration")
}

// isValidInModel states the rules with local clock readings, independently of the interval arithmetic.
func isValidInModel(schedule Schedule, slot Interval) bool {
	overlappingIDs := map[uuid.UUID]bool{}
	for minute := slot.Start; minute.Before(slot.End); minute = minute.Add(time.Minute) {
		localMinute := minute.In(schedule.Location)
		if localMinute.Hour() < schedule.OpenHour || localMinute.Hour() >= schedule.CloseHour || isBlockedInModel(schedule, localMinute) {
			return false
		}
		for _, booking := range schedule.Bookings {
			if booking.Interval.Start.Sub(minute) <= schedule.Buffer && minute.Sub(booking.Interval.End) < schedule.Buffer {
				overlappingIDs[booking.ShowingID] = true
			}
		}
	}
	return slot.Start.Sub(schedule.Now) >= schedule.MinNotice && len(overlappingIDs) < schedule.MaxConcurrent
}

func isBlockedInModel(schedule Schedule, localMinute time.Time) bool {
	for _, block := range schedule.Blocks {
		for weekCount := range 4 {
			if (weekCount == 0 || block.RepeatsWeekly) && block.Interval.Contains(localMinute.AddDate(0, 0, -7*weekCount)) {
				return true
			}
		}
	}
	return false
}
