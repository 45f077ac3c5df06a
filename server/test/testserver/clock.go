package testserver

import (
	"sync"
	"time"
)

// TimeZone is the zone of test listings.
const TimeZone = "America/Chicago"

var centralDaylightTime = time.FixedZone("CDT", -5*60*60)

// Today returns a local time on 2027-06-14, the day on which the clock starts.
func Today(hour, minute int) time.Time {
	return time.Date(2027, time.June, 14, hour, minute, 0, 0, centralDaylightTime).UTC()
}

// Tomorrow returns a local time on 2027-06-15.
func Tomorrow(hour, minute int) time.Time {
	return Today(hour, minute).AddDate(0, 0, 1)
}

// Clock moves only when a test sets it. It also drives the job queue.
type Clock struct {
	mutex sync.Mutex
	now   time.Time
}

// Now returns the current time of the test.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// NowOrNil implements rivertype.TimeGenerator.
func (c *Clock) NowOrNil() *time.Time {
	return new(c.Now())
}

// SetTime moves the clock. Scheduled jobs that become due run at the next WaitForJobs.
func (c *Clock) SetTime(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = now
}

// AdvanceTime moves the clock forward by duration.
func (c *Clock) AdvanceTime(duration time.Duration) {
	c.SetTime(c.Now().Add(duration))
}
