package availability

import (
	"iter"
	"time"

	"github.com/keyhour/keyhour/server/internal/apperror"
)

// pickerStep is the distance between the starts that the picker offers.
const pickerStep = 15 * time.Minute

// Slot is an interval that can be booked.
type Slot struct {
	Interval
	// OverridesBlock marks a slot that is valid only with Options.OverridesBlocks.
	OverridesBlock bool
}

// UnavailableRange is a part of the showing hours in which the picker offers no start.
type UnavailableRange struct {
	Interval
	Reason apperror.Code
}

// StartRange is a run of valid starts. Unlike an Interval, it includes both ends.
type StartRange struct {
	First time.Time
	Last  time.Time
}

// ListSlots returns the valid slots of duration on date, every 15 minutes from the opening hour.
func (s Schedule) ListSlots(date time.Time, duration time.Duration, options Options) []Slot {
	day := s.buildDay(date, options)
	slots := make([]Slot, 0, day.hours.End.Sub(day.hours.Start)/pickerStep)
	for start := range iterateStarts(day.hours, pickerStep) {
		if slot := NewInterval(start, duration); day.findViolation(slot) == noViolation {
			slots = append(slots, Slot{Interval: slot, OverridesBlock: day.isBlocked(slot)})
		}
	}
	return slots
}

// ListUnavailableRanges explains the slots that ListSlots omits. A range covers the cause itself,
// rounded outward to 15 minutes, and not the earlier starts that would run into it: a block from
// 12:00 to 14:00 is reported as 12:00 to 14:00 for every duration.
func (s Schedule) ListUnavailableRanges(date time.Time, duration time.Duration, options Options) []UnavailableRange {
	day := s.buildDay(date, options)
	var ranges []UnavailableRange
	for start := range iterateStarts(day.hours, pickerStep) {
		violation := day.findReportedViolation(NewInterval(start, duration))
		if violation == noViolation {
			continue
		}
		step, reason := NewInterval(start, pickerStep), codeByViolation[violation]
		if lastIndex := len(ranges) - 1; lastIndex >= 0 && ranges[lastIndex].Reason == reason && ranges[lastIndex].End.Equal(start) {
			ranges[lastIndex].End = step.End
		} else {
			ranges = append(ranges, UnavailableRange{Interval: step, Reason: reason})
		}
	}
	return ranges
}

// findReportedViolation returns the violation to report for the first 15 minutes of slot. That is
// none if those minutes are free and a later part of slot is unavailable by itself.
func (d *daySchedule) findReportedViolation(slot Interval) violation {
	slotViolation := d.findViolation(slot)
	if slotViolation == noViolation {
		return noViolation
	}
	if violation := d.findViolation(NewInterval(slot.Start, pickerStep)); violation != noViolation {
		return violation
	}
	for start := range iterateStarts(Interval{Start: slot.Start.Add(pickerStep), End: slot.End}, pickerStep) {
		if d.findViolation(NewInterval(start, pickerStep)) != noViolation {
			return noViolation
		}
	}
	// Each part is free, but the whole slot overlaps too many consecutive showings.
	return slotViolation
}

// FindNextOpening returns the first start that ListSlots offers on firstDate or later, or nil.
func (s Schedule) FindNextOpening(firstDate time.Time, duration time.Duration, options Options) *time.Time {
	if today := GetLocalDate(s.Now, s.Location); firstDate.Before(today) {
		firstDate = today
	}
	lastDate := s.GetLastBookableDate(s.Now)
	for date := firstDate; !date.After(lastDate); date = date.Add(wallClockDay) {
		if slots := s.ListSlots(date, duration, options); len(slots) > 0 {
			return &slots[0].Start
		}
	}
	return nil
}

// ListStartRanges returns the valid starts in window for a showing of duration, in order. It tests
// the starts at every step from the opening hour, and joins consecutive ones.
func (s Schedule) ListStartRanges(window Interval, duration, step time.Duration, options Options) []StartRange {
	var ranges []StartRange
	lastDate := GetLocalDate(window.End, s.Location)
	for date := GetLocalDate(window.Start, s.Location); !date.After(lastDate); date = date.Add(wallClockDay) {
		day := s.buildDay(date, options)
		for start := range iterateStarts(day.hours, step) {
			if !window.Contains(start) || day.findViolation(NewInterval(start, duration)) != noViolation {
				continue
			}
			if lastIndex := len(ranges) - 1; lastIndex >= 0 && ranges[lastIndex].Last.Add(step).Equal(start) {
				ranges[lastIndex].Last = start
			} else {
				ranges = append(ranges, StartRange{First: start, Last: start})
			}
		}
	}
	return ranges
}

func iterateStarts(interval Interval, step time.Duration) iter.Seq[time.Time] {
	return func(yield func(time.Time) bool) {
		for start := interval.Start; start.Before(interval.End); start = start.Add(step) {
			if !yield(start) {
				return
			}
		}
	}
}
