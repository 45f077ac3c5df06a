package listing

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/keyhour/keyhour/server/internal/availability"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/internal/timezone"
)

// LoadSchedule returns a schedule that answers for every start on the local days that window touches.
// To validate a booking, pass the slot as window and hold the listing's lock.
func LoadSchedule(ctx context.Context, db store.DBTX, record Record, window availability.Interval, now time.Time) (availability.Schedule, error) {
	schedules, err := LoadSchedules(ctx, db, map[string]Record{record.MLSNumber: record}, window, now)
	return schedules[record.MLSNumber], err
}

// LoadSchedules is LoadSchedule for several listings by MLS number, in one query.
func LoadSchedules(
	ctx context.Context, db store.DBTX, records map[string]Record, window availability.Interval, now time.Time,
) (map[string]availability.Schedule, error) {
	schedules := make(map[string]availability.Schedule, len(records))
	queryWindow := window
	for mlsNumber, record := range records {
		rules, err := record.BuildRules()
		if err != nil {
			return nil, err
		}
		schedules[mlsNumber] = availability.Schedule{Rules: rules, Now: now}
		queryWindow = queryWindow.ExtendToCover(rules.GetDependencyWindow(window.Start, window.End))
	}
	entries, err := store.New(db).ListScheduleEntries(ctx, store.ListScheduleEntriesParams{
		MLSNumbers: slices.Collect(maps.Keys(records)), WindowStart: queryWindow.Start, WindowEnd: queryWindow.End, Now: now,
	})
	if err != nil {
		return nil, fmt.Errorf("load schedules of %d listings: %w", len(records), err)
	}
	for _, entry := range entries {
		schedule, interval := schedules[entry.MLSNumber], availability.Interval{Start: entry.StartAt, End: entry.EndAt}
		if entry.IsBlock {
			schedule.Blocks = append(schedule.Blocks, availability.Block{Interval: interval, RepeatsWeekly: entry.RepeatsWeekly})
		} else {
			schedule.Bookings = append(schedule.Bookings, availability.Booking{ShowingID: entry.ID, Interval: interval})
		}
		schedules[entry.MLSNumber] = schedule
	}
	return schedules, nil
}

// BuildRules returns the listing's settings as the slot validator uses them.
func (r Record) BuildRules() (availability.Rules, error) {
	location, err := timezone.LoadLocation(r.TimeZone)
	if err != nil {
		return availability.Rules{}, fmt.Errorf("listing %s: %w", r.MLSNumber, err)
	}
	return availability.Rules{
		UnbookableReason: r.GetUnbookableReason(),
		Location:         location,
		OpenHour:         r.OpenHour,
		CloseHour:        r.CloseHour,
		MinNotice:        time.Duration(r.MinNoticeMin) * time.Minute,
		MaxConcurrent:    r.MaxConcurrent,
		Buffer:           time.Duration(r.BufferMin) * time.Minute,
		MaxPerDay:        r.MaxPerDay,
	}, nil
}

// GetUnbookableReason returns why the listing takes no showings, or "" if it is bookable.
func (r Record) GetUnbookableReason() availability.UnbookableReason {
	switch {
	case r.Status != store.ListingStatusActive:
		return availability.NotActive
	case r.Label != nil && *r.Label == store.ListingLabelComingSoon:
		return availability.ComingSoon
	case len(r.ManagerIDs) == 0:
		return availability.NoAgentAccount
	case r.Paused:
		return availability.Paused
	default:
		return ""
	}
}
