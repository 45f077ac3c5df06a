package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/testserver"
)

func buildNoonBlockInput() testserver.JSON {
	return testserver.JSON{"start": testserver.Tomorrow(12, 0), "end": testserver.Tomorrow(14, 0), "reason": "Baby's nap"}
}

func addListingBlock(scenario testserver.Scenario, input testserver.JSON) openapi.BlockedTime {
	return testserver.DecodeBody[openapi.BlockedTime](scenario.ListingAgent.Post(scenario.ListingPath+"/blocks", input))
}

func listListingBlocks(scenario testserver.Scenario) []openapi.BlockedTime {
	return testserver.DecodeBody[openapi.BlockedTimeList](scenario.ListingAgent.Get(scenario.ListingPath + "/blocks")).Items
}

func TestListingBlocksThatEndedAreListedOnlyIfWeekly(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	input := buildNoonBlockInput()
	addListingBlock(scenario, input)
	input["repeatsWeekly"] = true
	weeklyBlock := addListingBlock(scenario, input)

	scenario.Clock.SetTime(weeklyBlock.End)

	assert.Equal(t, []openapi.BlockedTime{weeklyBlock}, listListingBlocks(scenario))
}

func TestListingBlockSubmittedTwiceIsStoredOnce(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)

	addListingBlock(scenario, buildNoonBlockInput())
	addListingBlock(scenario, buildNoonBlockInput())

	assert.Len(t, listListingBlocks(scenario), 1)
}

func TestListingBlockDeletionReopensItsSlots(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	block := addListingBlock(scenario, buildNoonBlockInput())

	scenario.ListingAgent.Delete(scenario.ListingPath + "/blocks/" + block.ID.String()).RequireSuccess()

	assert.Len(t, listSlotsTomorrow(scenario, scenario.ShowingAgent, "").Items, 35)
}

func TestListingBlockWithAnInvalidRangeIsRefused(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	noon := testserver.Tomorrow(12, 0)
	inputs := []testserver.JSON{
		{"start": noon, "end": noon},
		{"start": noon, "end": noon.Add(-time.Hour)},
		{"start": noon, "end": noon.Add(time.Nanosecond)},
		{"start": testserver.Today(6, 0), "end": testserver.Today(7, 0)},
		{"start": noon, "end": noon.AddDate(0, 0, 8), "repeatsWeekly": true},
		{"start": noon, "end": "9999-12-31T23:00:00-05:00"},
	}

	for _, input := range inputs {
		scenario.ListingAgent.Post(scenario.ListingPath+"/blocks", input).RequireInvalidField("end")
	}
	assert.Zero(t, scenario.CountRows("blocked_times"))
}

func TestListingBlockByAnOperatorNotifiesTheAgent(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	operator := scenario.CreateOperator("Omar Reyes").OnBehalfOf(scenario.ListingAgent)

	operator.Post(scenario.ListingPath+"/blocks", buildNoonBlockInput()).RequireSuccess()

	emails := scenario.ListEmailsTo(scenario.ListingAgent.Email)
	require.Len(t, emails, 1)
	assert.Contains(t, emails[0].Text, "blocked a time")
}

func TestListingBlockBeyondTheLimitIsRefused(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	scenario.ExecuteSQL(`
		INSERT INTO blocked_times (id, mls_number, start_at, end_at, repeats_weekly, reason)
		SELECT gen_random_uuid(), $1, $2, $3, false, '' FROM generate_series(1, 200)`,
		scenario.MLSNumber, testserver.Tomorrow(9, 0), testserver.Tomorrow(10, 0))

	scenario.ListingAgent.Post(scenario.ListingPath+"/blocks", buildNoonBlockInput()).RequireInvalidField("start")
}
