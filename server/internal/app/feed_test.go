package app

import (
	"testing"
	"time"

	"github.com/robfig/cron/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestSyncIsScheduledEveryFiveMinutes(t *testing.T) {
	schedule, err := cron.ParseStandard(syncSchedule)
	require.NoError(t, err)

	firstRun := schedule.Next(time.Date(2027, time.June, 14, 12, 1, 0, 0, time.UTC))

	assert.Equal(t, 5*time.Minute, schedule.Next(firstRun).Sub(firstRun))
}
