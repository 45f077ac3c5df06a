// Package availability decides when a listing can be shown. It does no I/O and reads no clock.
//
// A date parameter is a calendar day in the listing's time zone, given as midnight UTC.
package availability

import (
	"time"

	"github.com/google/uuid"
)

// HorizonDays is the number of days after today on which the last showing can be booked.
const HorizonDays = 60

// UnbookableReason says why a listing takes no showings. Its values are part of the API.
type UnbookableReason string

// The reasons why a listing takes no showings.
const (
	NotActive      UnbookableReason = "notActive"
	ComingSoon     UnbookableReason = "comingSoon"
	NoAgentAccount UnbookableReason = "noAgentAccount"
	Paused         UnbookableReason = "paused"
)

// Rules are the settings of a listing that limit its showings.
type Rules struct {
	// UnbookableReason is empty for a bookable listing.
	UnbookableReason UnbookableReason
	Location         *time.Location
	OpenHour         int
	CloseHour        int
	MinNotice        time.Duration
	MaxConcurrent    int
	// Buffer is the gap below which two showings count as overlapping.
	Buffer time.Duration
	// MaxPerDay is 0 for no limit.
	MaxPerDay int
}

// Booking is a requested or confirmed showing.
type Booking struct {
	ShowingID uuid.UUID
	Interval  Interval
}

// Schedule is the state of one listing at Now. To answer for a range of starts, it needs the blocks
// and bookings that overlap GetDependencyWindow of that range.
type Schedule struct {
	Rules
	Now      time.Time
	Blocks   []Block
	Bookings []Booking
}

// Options relax the rules for one caller. The zero value relaxes none.
type Options struct {
	// ExcludedShowingID is a showing that is being moved, and so takes no capacity.
	ExcludedShowingID uuid.UUID
	OverridesBlocks   bool
	// NoticeFrom, unless zero, replaces Now as the time from which the minimum notice is counted.
	// A start before Now is still refused.
	NoticeFrom time.Time
}

// GetDependencyWindow returns the range whose blocks and bookings can affect a start from firstStart
// to lastStart: whole local days for the daily maximum, plus the buffer.
func (r Rules) GetDependencyWindow(firstStart, lastStart time.Time) Interval {
	return Interval{
		Start: r.getLocalHour(GetLocalDate(firstStart, r.Location), 0),
		End:   r.getLocalHour(GetLocalDate(lastStart, r.Location), 24),
	}.AddMargin(r.Buffer)
}

// GetHours returns the showing hours on date.
func (r Rules) GetHours(date time.Time) Interval {
	return Interval{Start: r.getLocalHour(date, r.OpenHour), End: r.getLocalHour(date, r.CloseHour)}
}

// GetLastBookableDate returns the date that is HorizonDays after the local date of now.
func (r Rules) GetLastBookableDate(now time.Time) time.Time {
	return GetLocalDate(now, r.Location).Add(HorizonDays * wallClockDay)
}

func (r Rules) getLocalHour(date time.Time, hour int) time.Time {
	return convertToInstant(date.Add(time.Duration(hour)*time.Hour), r.Location)
}
