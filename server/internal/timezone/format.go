package timezone

import (
	"strings"
	"time"
)

// FormatClockRange returns, for example, "10:00 – 10:30 AM CDT" or "11:45 AM – 12:15 PM CDT".
func FormatClockRange(start, end time.Time, location *time.Location) string {
	start, end = start.In(location), end.In(location)
	return strings.TrimSuffix(start.Format("3:04 PM"), end.Format(" PM")) + " – " + end.Format("3:04 PM MST")
}
