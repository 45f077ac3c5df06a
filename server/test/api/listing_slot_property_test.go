package api_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/testserver"
)

func TestSlotsAgreeWithBookingForRandomSchedules(t *testing.T) {
	for seed := range uint64(8) {
		t.Run(fmt.Sprintf("seed %d", seed), func(t *testing.T) {
			scenario := testserver.StartScenario(t, store.ApprovalModeAgent)
			random := rand.New(rand.NewPCG(seed, seed))
			arrangeRandomSchedule(scenario, random)

			requireSlotsAgreeWithBooking(t, scenario, testserver.Tomorrow(7, 0), 15*(1+random.IntN(4)))
		})
	}
}

func TestSlotsAgreeWithBookingWhenDaylightSavingStarts(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	scenario.Clock.SetTime(time.Date(2027, time.March, 12, 0, 0, 0, 0, time.UTC))
	openings := []time.Time{time.Date(2027, time.March, 13, 15, 0, 0, 0, time.UTC), time.Date(2027, time.March, 14, 14, 0, 0, 0, time.UTC)}

	for _, expectedOpening := range openings {
		slots := requireSlotsAgreeWithBooking(t, scenario, expectedOpening.Add(-time.Hour), 30)
		require.Len(t, slots.Items, 35)
		assert.Equal(t, expectedOpening, slots.Items[0].Start)
	}
}

// arrangeRandomSchedule tightens the settings last, so existing showings can break the new rules.
func arrangeRandomSchedule(scenario testserver.Scenario, random *rand.Rand) {
	patchListingSettings(scenario, testserver.JSON{"maxConcurrent": 20})
	for range 2 + random.IntN(5) {
		scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Tomorrow(9, random.IntN(8*60)))
	}
	for weekCount := range 1 + random.IntN(2) {
		start := testserver.Tomorrow(8, random.IntN(9*60)).AddDate(0, 0, -7*weekCount)
		end := start.Add(time.Duration(1+random.IntN(120)) * time.Minute)
		addListingBlock(scenario, testserver.JSON{"start": start, "end": end, "repeatsWeekly": weekCount > 0})
	}
	patchListingSettings(scenario, testserver.JSON{
		"openHour": 8 + random.IntN(3), "closeHour": 15 + random.IntN(4), "minNoticeMin": random.IntN(180),
		"maxConcurrent": 1 + random.IntN(2), "bufferMin": 10 * random.IntN(3), "maxPerDay": 5 * random.IntN(3),
	})
	scenario.Clock.SetTime(testserver.Tomorrow(7, random.IntN(120)))
}

// requireSlotsAgreeWithBooking submits every quarter hour of the 12 hours from firstStart, whose UTC
// date must be its local date. It cancels each booking before the next one.
func requireSlotsAgreeWithBooking(t *testing.T, scenario testserver.Scenario, firstStart time.Time, durationMin int) openapi.SlotList {
	path := fmt.Sprintf("%s/slots?date=%s&durationMin=%d", scenario.ListingPath, firstStart.Format(time.DateOnly), durationMin)
	slots := testserver.DecodeBody[openapi.SlotList](scenario.ShowingAgent.Get(path))
	slotByStart := indexSlotsByStart(slots)
	for start := firstStart; start.Sub(firstStart) < 12*time.Hour; start = start.Add(15 * time.Minute) {
		response := scenario.ShowingAgent.Post("/showings", testserver.JSON{"mlsNumber": scenario.MLSNumber, "start": start, "durationMin": durationMin})
		if _, isOffered := slotByStart[start]; !isOffered {
			require.Equal(t, http.StatusConflict, response.Status, start)
			continue
		}
		for _, unavailable := range slots.Unavailable {
			require.True(t, start.Before(unavailable.Start) || !start.Before(unavailable.End), start)
		}
		showing := testserver.DecodeBody[openapi.Showing](response)
		scenario.ShowingAgent.PostShowingAction(showing.ID, "cancel", testserver.JSON{}).RequireSuccess()
	}
	return slots
}
