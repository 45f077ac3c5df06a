package availability

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"github.com/keyhour/keyhour/server/internal/apperror"
)

func TestValidateSlotReportsTheFirstBrokenRule(t *testing.T) {
	schedule := buildSchedule(t)
	schedule.UnbookableReason, schedule.MinNotice, schedule.OpenHour = Paused, 48*time.Hour, 11
	schedule.Blocks, schedule.Bookings = []Block{buildBlock(10, 11)}, []Booking{buildBooking(10, 0)}
	steps := []struct {
		expectedCode apperror.Code
		removeCause  func()
	}{
		{apperror.ListingNotBookable, func() { schedule.UnbookableReason = "" }},
		{apperror.MinimumNotice, func() { schedule.MinNotice = 0 }},
		{apperror.OutsideHours, func() { schedule.OpenHour = 9 }},
		{apperror.SlotBlocked, func() { schedule.Blocks = nil }},
		{apperror.SlotFull, func() { schedule.Bookings = nil }},
	}

	for _, step := range steps {
		assert.Equal(t, step.expectedCode, getErrorCode(schedule.ValidateSlot(buildSlot(10, 0), Options{})))
		step.removeCause()
	}
	assert.NoError(t, schedule.ValidateSlot(buildSlot(10, 0), Options{}))
}

func TestValidateSlotRequiresAWholeMinute(t *testing.T) {
	schedule := buildSchedule(t)

	assert.NoError(t, schedule.ValidateSlot(buildSlot(10, 7), Options{}))
	slot := NewInterval(buildTime(10, 7).Add(time.Millisecond), halfHour)
	assert.Equal(t, apperror.InvalidInput, getErrorCode(schedule.ValidateSlot(slot, Options{})))
}

func TestValidateSlotRequiresTheWholeShowingInsideTheHours(t *testing.T) {
	schedule := buildSchedule(t)

	assert.ErrorContains(t, schedule.ValidateSlot(buildSlot(8, 59), Options{}), "between 9 AM and 6 PM")
	assert.NoError(t, schedule.ValidateSlot(buildSlot(9, 0), Options{}))
	assert.NoError(t, schedule.ValidateSlot(buildSlot(17, 30), Options{}))
	assert.Equal(t, apperror.OutsideHours, getErrorCode(schedule.ValidateSlot(buildSlot(17, 31), Options{})))
}

func TestValidateSlotTreatsIntervalsAsHalfOpen(t *testing.T) {
	schedule := buildSchedule(t)
	schedule.Bookings, schedule.Blocks = []Booking{buildBooking(10, 0)}, []Block{buildBlock(11, 12)}

	assert.Equal(t, apperror.SlotFull, getErrorCode(schedule.ValidateSlot(buildSlot(10, 29), Options{})))
	assert.NoError(t, schedule.ValidateSlot(buildSlot(10, 30), Options{}))
	assert.Equal(t, apperror.SlotBlocked, getErrorCode(schedule.ValidateSlot(buildSlot(10, 31), Options{})))
}

func TestValidateSlotRefusesAStartThatEnteredTheNotice(t *testing.T) {
	schedule := buildSchedule(t)
	schedule.MinNotice, schedule.Now = 2*time.Hour, buildTime(10, 1)

	assert.EqualError(t, schedule.ValidateSlot(buildSlot(12, 0), Options{}), "minimum_notice: This listing needs at least 2 hours of notice.")
}

func TestValidateSlotCountsTheNoticeFromAnotherTime(t *testing.T) {
	schedule := buildSchedule(t)
	schedule.MinNotice, schedule.Now = 2*time.Hour, buildTime(10, 0)
	options := Options{NoticeFrom: buildTime(8, 30)}

	assert.Equal(t, apperror.MinimumNotice, getErrorCode(schedule.ValidateSlot(buildSlot(10, 29), options)))
	assert.NoError(t, schedule.ValidateSlot(buildSlot(10, 30), options))
}

func TestValidateSlotNeverAcceptsAPastStart(t *testing.T) {
	schedule := buildSchedule(t)
	schedule.Now = buildTime(10, 0)

	assert.ErrorContains(t, schedule.ValidateSlot(buildSlot(9, 59), Options{NoticeFrom: buildTime(6, 0)}), "has passed")
}

func TestValidateSlotAcceptsStartsUpTo60DaysAhead(t *testing.T) {
	schedule := buildSchedule(t)
	lastSlot := NewInterval(parseTime(t, "2027-08-13T17:30-05:00"), halfHour)
	laterSlot := NewInterval(parseTime(t, "2027-08-14T09:00-05:00"), halfHour)

	assert.NoError(t, schedule.ValidateSlot(lastSlot, Options{}))
	assert.EqualError(t, schedule.ValidateSlot(laterSlot, Options{}), "outside_hours: Showings can be booked up to 60 days ahead.")
}

func TestValidateSlotAllowsOverlapsBelowMaxConcurrent(t *testing.T) {
	schedule := buildSchedule(t)
	schedule.MaxConcurrent, schedule.Bookings = 2, []Booking{buildBooking(10, 0), buildBooking(10, 15)}

	assert.NoError(t, schedule.ValidateSlot(buildSlot(9, 45), Options{}))
	assert.Equal(t, apperror.SlotFull, getErrorCode(schedule.ValidateSlot(buildSlot(10, 0), Options{})))
}

func TestValidateSlotKeepsTheBufferOnBothSides(t *testing.T) {
	schedule := buildSchedule(t)
	schedule.Buffer, schedule.Bookings = 10*time.Minute, []Booking{buildBooking(10, 0)}

	assert.NoError(t, schedule.ValidateSlot(buildSlot(9, 20), Options{}))
	assert.Equal(t, apperror.SlotFull, getErrorCode(schedule.ValidateSlot(buildSlot(9, 21), Options{})))
	assert.Equal(t, apperror.SlotFull, getErrorCode(schedule.ValidateSlot(buildSlot(10, 39), Options{})))
	assert.NoError(t, schedule.ValidateSlot(buildSlot(10, 40), Options{}))
}

func TestValidateSlotCountsTheDailyMaximumByLocalDay(t *testing.T) {
	schedule := buildSchedule(t)
	schedule.MaxPerDay, schedule.Bookings = 1, []Booking{buildBooking(21, 0)}

	assert.EqualError(t, schedule.ValidateSlot(buildSlot(10, 0), Options{}), "slot_full: This listing is fully booked that day.")
	assert.NoError(t, schedule.ValidateSlot(buildSlot(24+10, 0), Options{}))
}

func TestValidateSlotIgnoresTheShowingThatIsMoved(t *testing.T) {
	schedule := buildSchedule(t)
	schedule.MaxPerDay, schedule.Bookings = 1, []Booking{buildBooking(10, 0)}

	assert.NoError(t, schedule.ValidateSlot(buildSlot(10, 15), Options{ExcludedShowingID: schedule.Bookings[0].ShowingID}))
}

func TestValidateSlotRefusesAMoveOntoAnotherShowing(t *testing.T) {
	schedule := buildSchedule(t)
	schedule.Bookings = []Booking{buildBooking(10, 0), buildBooking(10, 30)}

	err := schedule.ValidateSlot(buildSlot(10, 15), Options{ExcludedShowingID: schedule.Bookings[0].ShowingID})

	assert.Equal(t, apperror.SlotFull, getErrorCode(err))
}

func TestValidateSlotOverridesOnlyBlocks(t *testing.T) {
	schedule := buildSchedule(t)
	schedule.Blocks, schedule.Bookings = []Block{buildBlock(12, 14)}, []Booking{buildBooking(13, 0)}

	assert.NoError(t, schedule.ValidateSlot(buildSlot(12, 0), Options{OverridesBlocks: true}))
	assert.Equal(t, apperror.SlotFull, getErrorCode(schedule.ValidateSlot(buildSlot(13, 0), Options{OverridesBlocks: true})))
}
