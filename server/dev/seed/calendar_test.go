package seed

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestOpenMinutesSkipTheNight(t *testing.T) {
	evening := calendar{now: time.Date(2027, time.June, 12, 22, 7, 0, 0, time.UTC)}

	assert.Equal(t, evening.getTime(1, 10, 0), evening.addOpenMinutes(75))
	assert.Equal(t, evening.getTime(0, 16, 45), evening.addOpenMinutes(-75))
}

func TestNoStepIsInTheFutureAtAnyTimeOfDay(t *testing.T) {
	for minute := range 24 * 60 {
		s := seeder{calendar: calendar{now: time.Date(2027, time.June, 12, 0, minute, 0, 0, time.UTC)}}
		s.planShowings()
		s.planTours()

		require.False(t, slices.ContainsFunc(s.steps, func(step step) bool { return step.at.After(s.now) }), s.now)
	}
}
