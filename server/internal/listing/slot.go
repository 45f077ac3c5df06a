package listing

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/availability"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/store"
)

// SlotRequest selects the slots of one day.
type SlotRequest struct {
	MLSNumber string
	// Date is a calendar day in the listing's time zone, given as midnight UTC.
	Date     time.Time
	Duration time.Duration
	// ShowingID is a showing that is being moved, or nil.
	ShowingID      *uuid.UUID
	OverridesBlock bool
}

// Slot is a valid slot as one agent sees it.
type Slot struct {
	availability.Slot
	OverlapsOwnShowing bool
}

// SlotList is the picker's content for one day.
type SlotList struct {
	Slots       []Slot
	Unavailable []availability.UnavailableRange
	// NextOpening is set only when Slots is empty.
	NextOpening *time.Time
}

// ListSlots returns the slots of one day. Agents and operators acting for one may call it; others get
// Forbidden, as does OverridesBlock from anyone but a manager. A ShowingID is NotFound unless it is on
// this listing and the actor is one of its agents.
func (s *Service) ListSlots(ctx context.Context, actor identity.Actor, request SlotRequest) (SlotList, error) {
	if err := actor.RequireAgent(); err != nil {
		return SlotList{}, err
	}
	record, err := LoadRecord(ctx, s.Database.Pool, request.MLSNumber)
	if err != nil {
		return SlotList{}, err
	}
	options, err := s.authorizeSlotOptions(ctx, actor, record, request)
	if err != nil {
		return SlotList{}, err
	}
	schedule, err := s.loadDaySchedule(ctx, record, request.Date)
	if err != nil {
		return SlotList{}, err
	}
	list := SlotList{Unavailable: schedule.ListUnavailableRanges(request.Date, request.Duration, options)}
	if slots := schedule.ListSlots(request.Date, request.Duration, options); len(slots) > 0 {
		list.Slots, err = s.markOwnShowings(ctx, actor, slots, options.ExcludedShowingID)
	} else {
		list.NextOpening, err = s.findNextOpening(ctx, record, request.Date.AddDate(0, 0, 1), request.Duration, options)
	}
	return list, err
}

func (s *Service) authorizeSlotOptions(ctx context.Context, actor identity.Actor, record Record, request SlotRequest) (availability.Options, error) {
	options := availability.Options{OverridesBlocks: request.OverridesBlock}
	if request.OverridesBlock {
		if err := record.RequireManager(actor); err != nil {
			return options, err
		}
	}
	if request.ShowingID == nil {
		return options, nil
	}
	showingAgentID, err := s.Database.GetListingShowingAgentID(ctx, store.GetListingShowingAgentIDParams{
		ID: *request.ShowingID, MLSNumber: record.MLSNumber,
	})
	if err != nil && !store.IsNotFound(err) {
		return options, fmt.Errorf("get showing %s: %w", request.ShowingID, err)
	}
	if store.IsNotFound(err) || (showingAgentID != actor.AgentID && !record.IsManagedBy(actor.AgentID)) {
		return options, apperror.NewNotFound("showing")
	}
	options.ExcludedShowingID = *request.ShowingID
	return options, nil
}

func (s *Service) loadDaySchedule(ctx context.Context, record Record, date time.Time) (availability.Schedule, error) {
	if !hasSupportedYear(date) {
		return availability.Schedule{}, apperror.NewInvalidField("date", "Check the year of the date.")
	}
	rules, err := record.BuildRules()
	if err != nil {
		return availability.Schedule{}, err
	}
	return LoadSchedule(ctx, s.Database.Pool, record, rules.GetHours(date), s.Clock())
}

func (s *Service) markOwnShowings(ctx context.Context, actor identity.Actor, slots []availability.Slot, excludedShowingID uuid.UUID) ([]Slot, error) {
	ownShowings, err := s.Database.ListAgentBookedIntervals(ctx, store.ListAgentBookedIntervalsParams{
		AgentID: actor.AgentID, ExcludedShowingID: excludedShowingID,
		WindowStart: slots[0].Start, WindowEnd: slots[len(slots)-1].End, Now: s.Clock(),
	})
	if err != nil {
		return nil, fmt.Errorf("list showings of agent %s: %w", actor.AgentID, err)
	}
	markedSlots := make([]Slot, len(slots))
	for index, slot := range slots {
		overlapsSlot := func(showing store.ListAgentBookedIntervalsRow) bool {
			return slot.Overlaps(availability.Interval{Start: showing.StartAt, End: showing.EndAt})
		}
		markedSlots[index] = Slot{Slot: slot, OverlapsOwnShowing: slices.ContainsFunc(ownShowings, overlapsSlot)}
	}
	return markedSlots, nil
}

// findNextOpening searches from firstDate, or from today if that is later.
func (s *Service) findNextOpening(
	ctx context.Context, record Record, firstDate time.Time, duration time.Duration, options availability.Options,
) (*time.Time, error) {
	if record.GetUnbookableReason() != "" {
		return nil, nil
	}
	now := s.Clock()
	horizon := availability.Interval{Start: now, End: now.AddDate(0, 0, availability.HorizonDays+1)}
	schedule, err := LoadSchedule(ctx, s.Database.Pool, record, horizon, now)
	if err != nil {
		return nil, err
	}
	return schedule.FindNextOpening(firstDate, duration, options), nil
}
