package availability

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/apperror"
)

func TestListSlotsFollowsDaylightSaving(t *testing.T) {
	schedule := buildSchedule(t)
	schedule.Now = buildDate(time.March, 1)

	for day, expectedStart := range map[int]string{13: "2027-03-13T15:00Z", 14: "2027-03-14T14:00Z"} {
		slots := schedule.ListSlots(buildDate(time.March, day), halfHour, Options{})
		require.Len(t, slots, 35)
		assert.Equal(t, parseTime(t, expectedStart), slots[0].Start)
	}
}

func TestListSlotsCoversAll25HoursWhenDaylightSavingEnds(t *testing.T) {
	schedule := buildSchedule(t)
	schedule.Now, schedule.OpenHour, schedule.CloseHour = buildDate(time.November, 1), 0, 24

	assert.Len(t, schedule.ListSlots(buildDate(time.November, 7), 15*time.Minute, Options{}), 25*4)
}

func TestListSlotsDoesNotOpenEarlyWhenTheOpeningHourIsSkipped(t *testing.T) {
	schedule := buildSchedule(t)
	schedule.Now, schedule.OpenHour = buildDate(time.March, 1), 2

	slots := schedule.ListSlots(buildDate(time.March, 14), halfHour, Options{})

	assert.Equal(t, parseTime(t, "2027-03-14T03:00-05:00"), slots[0].Start)
}

func TestListSlotsIgnoresTheZoneOfTheClock(t *testing.T) {
	schedule := buildSchedule(t)
	schedule.Location = loadLocation(t, "America/Los_Angeles")
	schedule.Now = schedule.Now.In(loadLocation(t, "Australia/Sydney"))

	slots := schedule.ListSlots(buildDate(time.June, 30), halfHour, Options{})

	assert.Equal(t, parseTime(t, "2027-07-01T00:30Z"), slots[len(slots)-1].Start)
}

func TestListSlotsKeepsTheGridAfterTheNotice(t *testing.T) {
	schedule := buildSchedule(t)
	schedule.MinNotice = 2 * time.Hour

	for now, expectedStart := range map[time.Time]time.Time{buildTime(10, 7): buildTime(12, 15), buildTime(10, 0): buildTime(12, 0)} {
		schedule.Now = now
		assert.Equal(t, expectedStart, schedule.ListSlots(june15, halfHour, Options{})[0].Start)
	}
}

func TestListUnavailableRangesReportsEachCauseAtItsOwnTimes(t *testing.T) {
	schedule := buildSchedule(t)
	schedule.Now, schedule.MinNotice = buildTime(8, 0), 2*time.Hour
	schedule.Blocks, schedule.Bookings = []Block{buildBlock(12, 14)}, []Booking{buildBooking(14, 0), buildBooking(16, 0)}

	assert.Equal(t, []UnavailableRange{
		{Interval{buildTime(9, 0), buildTime(10, 0)}, apperror.MinimumNotice},
		{Interval{buildTime(12, 0), buildTime(14, 0)}, apperror.SlotBlocked},
		{Interval{buildTime(14, 0), buildTime(14, 30)}, apperror.SlotFull},
		{Interval{buildTime(16, 0), buildTime(16, 30)}, apperror.SlotFull},
	}, schedule.ListUnavailableRanges(june15, time.Hour, Options{}))
}

func TestListUnavailableRangesExplainsASlotAcrossConsecutiveShowings(t *testing.T) {
	schedule := buildSchedule(t)
	schedule.MaxConcurrent, schedule.Bookings = 2, []Booking{buildBooking(10, 0), buildBooking(10, 30)}

	expected := []UnavailableRange{{Interval{buildTime(10, 15), buildTime(10, 30)}, apperror.SlotFull}}
	assert.Equal(t, expected, schedule.ListUnavailableRanges(june15, halfHour, Options{}))
}

func TestFindNextOpeningSkipsAMultiDayBlock(t *testing.T) {
	schedule := buildSchedule(t)
	blockEnd := buildTime(11, 0).AddDate(0, 0, 10)
	schedule.Blocks = []Block{{Interval: Interval{Start: schedule.Now, End: blockEnd}}}

	assert.Equal(t, &blockEnd, schedule.FindNextOpening(time.Time{}, halfHour, Options{}))
}

func TestFindNextOpeningStopsAtTheHorizon(t *testing.T) {
	schedule := buildSchedule(t)
	schedule.Blocks = []Block{{Interval: Interval{Start: schedule.Now, End: schedule.Now.AddDate(0, 0, 61)}}}

	assert.Nil(t, schedule.FindNextOpening(june15, halfHour, Options{}))
}

func TestListStartRangesEndsEachRangeAtItsLastValidStart(t *testing.T) {
	schedule := buildSchedule(t)
	schedule.Blocks = []Block{buildBlock(12, 14)}

	actual := schedule.ListStartRanges(Interval{buildTime(10, 2), buildTime(23, 0)}, halfHour, 5*time.Minute, Options{})

	assert.Equal(t, []StartRange{{buildTime(10, 5), buildTime(11, 30)}, {buildTime(14, 0), buildTime(17, 30)}}, actual)
}

func BenchmarkPickerFor30DaysWith120Showings(b *testing.B) {
	schedule := buildSchedule(b)
	schedule.MinNotice, schedule.Buffer, schedule.MaxPerDay = 2*time.Hour, 15*time.Minute, 8
	schedule.Blocks = []Block{{Interval: buildBlock(12, 14).Interval, RepeatsWeekly: true}, buildBlock(48, 120)}
	for index := range 120 {
		schedule.Bookings = append(schedule.Bookings, buildBooking(24*(index/4)+9+2*(index%4), 0))
	}
	for b.Loop() {
		for dayIndex := range 30 {
			schedule.ListSlots(june15.AddDate(0, 0, dayIndex), halfHour, Options{})
			schedule.ListUnavailableRanges(june15.AddDate(0, 0, dayIndex), halfHour, Options{})
		}
	}
}
