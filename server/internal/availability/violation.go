package availability

import (
	"fmt"
	"time"

	"github.com/keyhour/keyhour/server/internal/apperror"
)

// violation is a rule that a slot breaks. Violations can share an error code but not a message.
type violation int

const (
	noViolation violation = iota
	notBookable
	insufficientNotice
	beyondHorizon
	outsideHours
	blocked
	dailyMaximumReached
	concurrentMaximumReached
)

var codeByViolation = map[violation]apperror.Code{
	notBookable:              apperror.ListingNotBookable,
	insufficientNotice:       apperror.MinimumNotice,
	beyondHorizon:            apperror.OutsideHours,
	outsideHours:             apperror.OutsideHours,
	blocked:                  apperror.SlotBlocked,
	dailyMaximumReached:      apperror.SlotFull,
	concurrentMaximumReached: apperror.SlotFull,
}

var messageByUnbookableReason = map[UnbookableReason]string{
	NotActive:      "This listing is no longer active, so it can't be shown.",
	ComingSoon:     "This listing is coming soon and can't be shown yet.",
	NoAgentAccount: "The listing agent isn't on Keyhour yet. Contact them to arrange a showing.",
	Paused:         "The listing agent has paused showings.",
}

func (s Schedule) describeViolation(violation violation, slot Interval) string {
	switch violation {
	case notBookable:
		return messageByUnbookableReason[s.UnbookableReason]
	case insufficientNotice:
		if slot.Start.Before(s.Now) {
			return "That time has passed. Choose a later one."
		}
		return fmt.Sprintf("This listing needs at least %s of notice.", formatDuration(s.MinNotice))
	case beyondHorizon:
		return fmt.Sprintf("Showings can be booked up to %d days ahead.", HorizonDays)
	case outsideHours:
		return fmt.Sprintf("Showings must fit between %s and %s.", formatHour(s.OpenHour), formatHour(s.CloseHour))
	case blocked:
		return "The listing agent has blocked that time."
	case dailyMaximumReached:
		return "This listing is fully booked that day."
	default:
		return "That time is taken. Choose another one."
	}
}

func formatDuration(duration time.Duration) string {
	count, unit := int(duration.Minutes()), "minute"
	if duration%time.Hour == 0 {
		count, unit = int(duration.Hours()), "hour"
	}
	if count != 1 {
		unit += "s"
	}
	return fmt.Sprintf("%d %s", count, unit)
}

func formatHour(hour int) string {
	return time.Time{}.Add(time.Duration(hour) * time.Hour).Format("3 PM")
}
