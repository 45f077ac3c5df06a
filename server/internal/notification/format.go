package notification

import (
	"strings"
	"time"

	"github.com/keyhour/keyhour/server/internal/timezone"
)

const dayLayout = "Mon, Jan 2"

// formatStart returns, for example, "Tue, Jun 15, 10:00 AM CDT".
func formatStart(start time.Time, location *time.Location) string {
	return start.In(location).Format(dayLayout + ", 3:04 PM MST")
}

// formatTimeRange returns, for example, "Tue, Jun 15, 10:00 – 10:30 AM CDT".
func formatTimeRange(start, end time.Time, location *time.Location) string {
	return start.In(location).Format(dayLayout) + ", " + timezone.FormatClockRange(start, end, location)
}

func (s snapshot) formatTime() string {
	return formatTimeRange(s.StartAt, s.EndAt, s.location)
}

// formatPhone returns a North American E.164 number as "(800) 555-0100", and any other unchanged.
func formatPhone(phone string) string {
	digits, isNorthAmerican := strings.CutPrefix(phone, "+1")
	if !isNorthAmerican || len(digits) != 10 {
		return phone
	}
	return "(" + digits[:3] + ") " + digits[3:6] + "-" + digits[6:]
}

// formatQuote returns a user's text after label, or nothing for empty text.
func formatQuote(label, text string) string {
	if text == "" {
		return ""
	}
	return label + ": “" + text + "”"
}

func truncateWithEllipsis(text string, maxRuneCount int) string {
	runes := []rune(text)
	if len(runes) <= maxRuneCount {
		return text
	}
	return string(runes[:maxRuneCount-1]) + "…"
}
