package main

import (
	"sync/atomic"
	"time"
)

// offsetClock ticks with the system clock, at an adjustable distance from it.
type offsetClock struct {
	offset atomic.Int64
}

// Now implements rivertype.TimeGenerator.
func (c *offsetClock) Now() time.Time {
	return time.Now().UTC().Add(time.Duration(c.offset.Load()))
}

// NowOrNil implements rivertype.TimeGenerator.
func (c *offsetClock) NowOrNil() *time.Time {
	return new(c.Now())
}

func (c *offsetClock) setTime(now time.Time) {
	c.offset.Store(int64(time.Until(now)))
}

// advanceTo does nothing if instant has passed.
func (c *offsetClock) advanceTo(instant time.Time) {
	if instant.After(c.Now()) {
		c.setTime(instant)
	}
}
