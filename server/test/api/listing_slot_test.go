package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/testserver"
)

const slotsTomorrowRoute = "/slots?date=2027-06-15&durationMin=30"

func listSlotsTomorrow(scenario testserver.Scenario, agent testserver.User, extraParameters string) openapi.SlotList {
	return testserver.DecodeBody[openapi.SlotList](agent.Get(scenario.ListingPath + slotsTomorrowRoute + extraParameters))
}

func indexSlotsByStart(list openapi.SlotList) map[time.Time]openapi.Slot {
	slotByStart := map[time.Time]openapi.Slot{}
	for _, slot := range list.Items {
		slotByStart[slot.Start] = slot
	}
	return slotByStart
}

func TestAcceptance02BlockedTime(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	block := addListingBlock(scenario, buildNoonBlockInput())

	slots := listSlotsTomorrow(scenario, scenario.ShowingAgent, "")

	assert.Len(t, slots.Items, 26)
	for _, slot := range slots.Items {
		assert.False(t, slot.Start.Before(block.End) && slot.End.After(block.Start), slot.Start)
	}
	assert.Equal(t, []openapi.UnavailableRange{{Start: block.Start, End: block.End, Reason: "slot_blocked"}}, slots.Unavailable)
	scenario.ShowingAgent.RequestShowing(scenario.MLSNumber, testserver.Tomorrow(12, 30)).RequireError(http.StatusConflict, "slot_blocked")
}

func TestAcceptance05ConcurrencyLimit(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	scenario.CreateAgent("Tom Becker").BookShowing(scenario.MLSNumber, testserver.Tomorrow(10, 0))

	slots := indexSlotsByStart(listSlotsTomorrow(scenario, scenario.ShowingAgent, ""))

	assert.NotContains(t, slots, testserver.Tomorrow(10, 15))
	assert.Contains(t, slots, testserver.Tomorrow(10, 30))
	scenario.ShowingAgent.RequestShowing(scenario.MLSNumber, testserver.Tomorrow(10, 15)).RequireError(http.StatusConflict, "slot_full")
}

func TestSlotsBelongToTheDayInTheListingsZone(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	patchListingSettings(scenario, testserver.JSON{"timeZone": "America/Los_Angeles"})

	slots := testserver.DecodeBody[openapi.SlotList](scenario.ShowingAgent.Get(scenario.ListingPath + "/slots?date=2027-06-30&durationMin=30"))

	require.Len(t, slots.Items, 35)
	assert.Equal(t, "2027-07-01T00:30:00Z", slots.Items[34].Start.Format(time.RFC3339))
}

func TestSlotsMarkAnOverlapWithTheAgentsOwnShowing(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	scenario.ShowingAgent.BookShowing(scenario.CreateListing(scenario.ListingAgent, store.ApprovalModeAgent), testserver.Tomorrow(10, 0))

	slots := indexSlotsByStart(listSlotsTomorrow(scenario, scenario.ShowingAgent, ""))

	assert.True(t, slots[testserver.Tomorrow(10, 15)].OverlapsOwnShowing)
	assert.False(t, slots[testserver.Tomorrow(10, 30)].OverlapsOwnShowing)
}

func TestSlotsForAMoveIgnoreThatShowing(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	showing := scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Tomorrow(10, 0))
	expected := openapi.Slot{Start: testserver.Tomorrow(10, 15), End: testserver.Tomorrow(10, 45)}

	for _, agent := range []testserver.User{scenario.ShowingAgent, scenario.ListingAgent} {
		assert.Contains(t, listSlotsTomorrow(scenario, agent, "&showingId="+showing.ID.String()).Items, expected)
	}
}

func TestSlotsForAnotherAgentsShowingAreNotFound(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	showing := scenario.CreateAgent("Tom Becker").BookShowing(scenario.MLSNumber, testserver.Tomorrow(10, 0))

	response := scenario.ShowingAgent.Get(scenario.ListingPath + slotsTomorrowRoute + "&showingId=" + showing.ID.String())

	response.RequireError(http.StatusNotFound, "not_found")
}

func TestSlotsOverABlockAreOfferedOnlyToTheListingAgent(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	addListingBlock(scenario, buildNoonBlockInput())

	slots := indexSlotsByStart(listSlotsTomorrow(scenario, scenario.ListingAgent, "&overrideBlock=true"))

	assert.True(t, slots[testserver.Tomorrow(11, 45)].OverridesBlock)
	assert.False(t, slots[testserver.Tomorrow(14, 0)].OverridesBlock)
	scenario.ShowingAgent.Get(scenario.ListingPath+slotsTomorrowRoute+"&overrideBlock=true").RequireError(http.StatusForbidden, "forbidden")
}

func TestSlotsOfAFullDayPointToTheNextOpening(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	patchListingSettings(scenario, testserver.JSON{"maxPerDay": 1})
	scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Tomorrow(10, 0))
	scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Tomorrow(17, 0).AddDate(0, 0, 1))

	slots := listSlotsTomorrow(scenario, scenario.ShowingAgent, "")

	assert.Empty(t, slots.Items)
	assert.Equal(t, new(testserver.Tomorrow(9, 0).AddDate(0, 0, 2)), slots.NextOpening)
}

func TestSlotsCountCompletedShowingsButNotExpiredRequestsTowardTheDailyMaximum(t *testing.T) {
	for mode, expectedSlotCount := range map[store.ApprovalMode]int{store.ApprovalModeAuto: 0, store.ApprovalModeAgent: 3} {
		t.Run(string(mode), func(t *testing.T) {
			scenario := testserver.StartScenario(t, mode)
			patchListingSettings(scenario, testserver.JSON{"maxPerDay": 1})
			scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Tomorrow(10, 0))
			scenario.Clock.SetTime(testserver.Tomorrow(17, 0))

			assert.Len(t, listSlotsTomorrow(scenario, scenario.ShowingAgent, "").Items, expectedSlotCount)
		})
	}
}

func TestSlotsKeepTheBufferAcrossMidnight(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	patchListingSettings(scenario, testserver.JSON{"openHour": 0, "closeHour": 24, "bufferMin": 120})
	scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Today(22, 0))

	assert.Equal(t, testserver.Tomorrow(0, 30), listSlotsTomorrow(scenario, scenario.ShowingAgent, "").Items[0].Start)
}

func TestSlotsNameAnInvalidParameter(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	fieldByParameters := map[string]string{
		"durationMin=30":                 "date",
		"date=2027-02-30&durationMin=30": "date",
		"date=9999-12-31&durationMin=30": "date",
		"date=2027-06-15&durationMin=20": "durationMin",
	}

	for parameters, expectedField := range fieldByParameters {
		scenario.ShowingAgent.Get(scenario.ListingPath + "/slots?" + parameters).RequireInvalidField(expectedField)
	}
}
