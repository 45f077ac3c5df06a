package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/testserver"
)

func patchListingSettings(scenario testserver.Scenario, input testserver.JSON) openapi.ListingSettings {
	return testserver.DecodeBody[openapi.ListingSettings](scenario.ListingAgent.Patch(scenario.ListingPath+"/settings", input))
}

func TestListingSettingsKeepTheFieldsThatAPatchOmits(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	patchListingSettings(scenario, testserver.JSON{
		"approvalMode": "agentOccupant", "openHour": 10, "closeHour": 16, "minNoticeMin": 60, "maxConcurrent": 2,
		"bufferMin": 15, "maxPerDay": 4, "feedbackShare": true, "timeZone": "America/Denver",
		"showingInstructions": "Remove shoes. ", "accessNotes": " Lockbox 4821",
	})

	patchListingSettings(scenario, testserver.JSON{"paused": true})

	assert.Equal(t, openapi.ListingSettings{
		MLSNumber: scenario.MLSNumber, ApprovalMode: "agentOccupant", OpenHour: 10, CloseHour: 16, MinNoticeMin: 60, MaxConcurrent: 2,
		BufferMin: 15, MaxPerDay: 4, FeedbackShare: true, TimeZone: "America/Denver", IsTimeZoneOverridden: true,
		ShowingInstructions: "Remove shoes.", AccessNotes: new("Lockbox 4821"), Paused: true,
	}, testserver.DecodeBody[openapi.ListingSettings](scenario.ListingAgent.Get(scenario.ListingPath+"/settings")))
}

func TestListingSettingsWithAnInvalidValueStoreNothing(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	scenario.ExecuteSQL(`UPDATE listing_contacts SET must_confirm = false`)
	invalidValuesByField := map[string][]any{
		"closeHour":     {9, 25},
		"openHour":      {18, "nine"},
		"maxConcurrent": {0},
		"minNoticeMin":  {-1},
		"timeZone":      {"Eastern", "America/Boston", "Local", "localtime"},
		"approvalMode":  {"manual", "agentOccupant"},
	}

	for field, values := range invalidValuesByField {
		for _, value := range values {
			scenario.ListingAgent.Patch(scenario.ListingPath+"/settings", testserver.JSON{field: value, "paused": true}).RequireInvalidField(field)
		}
	}
	assert.Zero(t, scenario.CountRows("listings WHERE paused"))
}

func TestListingSettingsWithAnEmptyTimeZoneUseTheFeedsZone(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	patchListingSettings(scenario, testserver.JSON{"timeZone": "America/Denver"})

	settings := patchListingSettings(scenario, testserver.JSON{"timeZone": ""})

	assert.Equal(t, testserver.TimeZone, settings.TimeZone)
	assert.False(t, settings.IsTimeZoneOverridden)
}

func TestListingInstructionsFollowTheFeedUntilTheyAreEdited(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)

	scenario.ExecuteSQL(`UPDATE listings SET feed_instructions = 'Ring twice.'`)
	assert.Equal(t, "Ring twice.", getListingDetails(scenario).ShowingInstructions)

	patchListingSettings(scenario, testserver.JSON{"showingInstructions": ""})
	assert.Empty(t, getListingDetails(scenario).ShowingInstructions)
}

func TestListingSettingsCopyTakesRulesButNotNotes(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	patchListingSettings(scenario, testserver.JSON{
		"openHour": 19, "closeHour": 21, "minNoticeMin": 60, "maxConcurrent": 2, "bufferMin": 15, "maxPerDay": 4,
		"paused": true, "showingInstructions": "Remove shoes.", "accessNotes": "Lockbox 4821",
	})
	targetMLSNumber := scenario.CreateListing(scenario.ListingAgent, store.ApprovalModeAgent)

	response := scenario.ListingAgent.Post("/listings/"+targetMLSNumber+"/settings/copy", testserver.JSON{"sourceMlsNumber": scenario.MLSNumber})

	assert.Equal(t, openapi.ListingSettings{
		MLSNumber: targetMLSNumber, ApprovalMode: "auto", OpenHour: 19, CloseHour: 21, MinNoticeMin: 60, MaxConcurrent: 2,
		BufferMin: 15, MaxPerDay: 4, TimeZone: testserver.TimeZone, AccessNotes: new(""),
	}, testserver.DecodeBody[openapi.ListingSettings](response))
}

func TestListingSettingsCopyOfOccupantApprovalNeedsAConfirmingContact(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAgentOccupant)
	vacantMLSNumber := scenario.CreateListing(scenario.ListingAgent, store.ApprovalModeAgent)

	response := scenario.ListingAgent.Post("/listings/"+vacantMLSNumber+"/settings/copy", testserver.JSON{"sourceMlsNumber": scenario.MLSNumber})

	response.RequireInvalidField("approvalMode")
}

func TestListingSettingsCopyNeedsAnotherOfTheAgentsListings(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	foreignMLSNumber := scenario.CreateListing(scenario.ShowingAgent, store.ApprovalModeAgent)

	for _, source := range []string{foreignMLSNumber, scenario.MLSNumber, "1"} {
		scenario.ListingAgent.Post(scenario.ListingPath+"/settings/copy", testserver.JSON{"sourceMlsNumber": source}).
			RequireInvalidField("sourceMlsNumber")
	}
}

func TestListingSettingsChangeLeavesARequestForTheListingAgentToApprove(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAgentOccupant)
	showing := scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Tomorrow(10, 0))
	scenario.ListingAgent.DecideShowing(showing.ID, "yes").RequireSuccess()

	patchListingSettings(scenario, testserver.JSON{"approvalMode": "auto"})

	assert.Equal(t, openapi.ShowingStatusRequested, scenario.ShowingAgent.GetShowing(showing.ID).Status)
	scenario.ListingAgent.DecideShowing(showing.ID, "yes").RequireSuccess()
	assert.Equal(t, openapi.ShowingStatusConfirmed, scenario.ShowingAgent.GetShowing(showing.ID).Status)
}
