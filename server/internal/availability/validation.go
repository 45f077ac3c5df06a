package availability

import (
	"slices"
	"time"

	"github.com/keyhour/keyhour/server/internal/apperror"
)

// ValidateSlot returns nil if slot can be booked. A start that is not a whole minute is InvalidInput.
// Otherwise the error is the first of ListingNotBookable, MinimumNotice, OutsideHours (also beyond
// HorizonDays), SlotBlocked and SlotFull (also for the buffer and the daily maximum).
func (s Schedule) ValidateSlot(slot Interval, options Options) error {
	if !slot.Start.Truncate(time.Minute).Equal(slot.Start) {
		return apperror.NewInvalidField("start", "Choose a time in whole minutes.")
	}
	day := s.buildDay(GetLocalDate(slot.Start, s.Location), options)
	if violation := day.findViolation(slot); violation != noViolation {
		return apperror.New(codeByViolation[violation], s.describeViolation(violation, slot))
	}
	return nil
}

// daySchedule is a Schedule reduced to one date and one caller's options.
type daySchedule struct {
	isBookable        bool
	earliestStart     time.Time
	isBeyondHorizon   bool
	hours             Interval
	blocks            []Interval
	overridesBlocks   bool
	isAtDailyMaximum  bool
	bufferedIntervals []Interval
	maxConcurrent     int
}

// findViolation is the only definition of a valid slot. Booking, the picker and tours all use it.
func (d *daySchedule) findViolation(slot Interval) violation {
	switch {
	case !d.isBookable:
		return notBookable
	case slot.Start.Before(d.earliestStart):
		return insufficientNotice
	case d.isBeyondHorizon:
		return beyondHorizon
	case slot.Start.Before(d.hours.Start) || slot.End.After(d.hours.End):
		return outsideHours
	case !d.overridesBlocks && d.isBlocked(slot):
		return blocked
	case d.isAtDailyMaximum:
		return dailyMaximumReached
	case d.countOverlappingBookings(slot) >= d.maxConcurrent:
		return concurrentMaximumReached
	default:
		return noViolation
	}
}

func (d *daySchedule) isBlocked(slot Interval) bool {
	return slices.ContainsFunc(d.blocks, slot.Overlaps)
}

func (d *daySchedule) countOverlappingBookings(slot Interval) int {
	bookingCount := 0
	for _, interval := range d.bufferedIntervals {
		if interval.Overlaps(slot) {
			bookingCount++
		}
	}
	return bookingCount
}

func (s Schedule) buildDay(date time.Time, options Options) *daySchedule {
	day := &daySchedule{
		isBookable:       s.UnbookableReason == "",
		earliestStart:    s.getEarliestStart(options),
		isBeyondHorizon:  date.After(s.GetLastBookableDate(s.Now)),
		hours:            s.GetHours(date),
		overridesBlocks:  options.OverridesBlocks,
		isAtDailyMaximum: s.MaxPerDay > 0 && s.countBookingsOnDate(date, options) >= s.MaxPerDay,
		maxConcurrent:    s.MaxConcurrent,
	}
	for _, block := range s.Blocks {
		day.blocks = append(day.blocks, block.listOccurrences(day.hours, s.Location)...)
	}
	bufferedHours := day.hours.AddMargin(s.Buffer)
	for _, booking := range s.Bookings {
		if booking.Interval.Overlaps(bufferedHours) && booking.ShowingID != options.ExcludedShowingID {
			day.bufferedIntervals = append(day.bufferedIntervals, booking.Interval.AddMargin(s.Buffer))
		}
	}
	return day
}

func (s Schedule) getEarliestStart(options Options) time.Time {
	if options.NoticeFrom.IsZero() {
		return s.Now.Add(s.MinNotice)
	}
	if noticeEnd := options.NoticeFrom.Add(s.MinNotice); noticeEnd.After(s.Now) {
		return noticeEnd
	}
	return s.Now
}

func (s Schedule) countBookingsOnDate(date time.Time, options Options) int {
	wholeDay := Interval{Start: s.getLocalHour(date, 0), End: s.getLocalHour(date, 24)}
	bookingCount := 0
	for _, booking := range s.Bookings {
		if wholeDay.Contains(booking.Interval.Start) && booking.ShowingID != options.ExcludedShowingID {
			bookingCount++
		}
	}
	return bookingCount
}
