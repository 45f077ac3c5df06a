package api_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/testserver"
)

// buildMorningBlockInput covers tomorrow from 9:00 to 12:00.
func buildMorningBlockInput(cancelShowingIDs ...uuid.UUID) testserver.JSON {
	return testserver.JSON{"start": testserver.Tomorrow(9, 0), "end": testserver.Tomorrow(12, 0), "reason": "Chemotherapy", "cancelShowingIds": cancelShowingIDs}
}

func (s showingScenario) previewBlock(input testserver.JSON) []uuid.UUID {
	return collectShowingIDs(testserver.DecodeBody[openapi.ShowingList](s.ListingAgent.Post(s.ListingPath+"/block-preview", input)).Items)
}

func TestShowingBlockPreviewListsOverlaps(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAuto)
	scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Tomorrow(12, 0))

	assert.Equal(t, []uuid.UUID{scenario.ShowingID}, scenario.previewBlock(buildMorningBlockInput()))
}

func TestShowingBlockPreviewStoresNothing(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAuto)

	scenario.previewBlock(buildMorningBlockInput())

	assert.Zero(t, scenario.CountRows("blocked_times"))
}

func TestShowingBlockPreviewIncludesLaterWeeks(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAuto)
	nextWeek := scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Tomorrow(11, 0).AddDate(0, 0, 7))
	input := buildMorningBlockInput()
	input["repeatsWeekly"] = true

	assert.Equal(t, []uuid.UUID{scenario.ShowingID, nextWeek.ID}, scenario.previewBlock(input))
}

func TestShowingBlockCancelsOnlyChosenShowings(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAuto)
	kept := scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Tomorrow(11, 0))

	scenario.ListingAgent.Post(scenario.ListingPath+"/blocks", buildMorningBlockInput(scenario.ShowingID)).RequireSuccess()

	assertShowingCancelled(t, "blocked", scenario.getShowing())
	assert.Equal(t, kept, scenario.ShowingAgent.GetShowing(kept.ID))
}

func TestShowingBlockReasonIsHiddenFromShowingAgent(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAuto)
	input := buildMorningBlockInput(scenario.ShowingID)

	scenario.ListingAgent.Post(scenario.ListingPath+"/blocks", input).RequireSuccess()

	assert.NotContains(t, fmt.Sprint(scenario.getShowing(), scenario.ListEmailsTo(scenario.ShowingAgent.Email)), input["reason"])
}

func TestShowingBlockKeepsShowingThatMovedSincePreview(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAuto)
	scenario.ShowingAgent.RescheduleShowing(scenario.ShowingID, testserver.Tomorrow(15, 0)).RequireSuccess()

	scenario.ListingAgent.Post(scenario.ListingPath+"/blocks", buildMorningBlockInput(scenario.ShowingID)).RequireSuccess()

	assert.Equal(t, openapi.ShowingStatusConfirmed, scenario.getShowing().Status)
}

func TestShowingBlockCannotCancelShowingOfAnotherListing(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAuto)
	otherAgent := scenario.CreateAgent("Tom Becker")
	otherListing := scenario.CreateListing(otherAgent, store.ApprovalModeAuto)

	otherAgent.Post("/listings/"+otherListing+"/blocks", buildMorningBlockInput(scenario.ShowingID)).RequireInvalidField("cancelShowingIds")

	assert.Equal(t, openapi.ShowingStatusConfirmed, scenario.getShowing().Status)
	assert.Zero(t, scenario.CountRows("blocked_times"))
}

func TestShowingBlockRoutesRefuseEndBeforeStart(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	input := testserver.JSON{"start": testserver.Tomorrow(12, 0), "end": testserver.Tomorrow(9, 0)}

	for _, route := range []string{"/blocks", "/block-preview"} {
		scenario.ListingAgent.Post(scenario.ListingPath+route, input).RequireInvalidField("end")
	}
}

func TestShowingBlockAppliesToTheListingAgentWithoutAnOverride(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	scenario.ListingAgent.Post(scenario.ListingPath+"/blocks", buildMorningBlockInput()).RequireSuccess()

	scenario.ListingAgent.RequestShowing(scenario.MLSNumber, testserver.Tomorrow(10, 0)).RequireError(http.StatusConflict, "slot_blocked")
}

func TestShowingBlockOverrideIsRecorded(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	scenario.ListingAgent.Post(scenario.ListingPath+"/blocks", buildMorningBlockInput()).RequireSuccess()

	showing := decodeShowing(scenario.ListingAgent.Post("/showings", buildBookingInput(scenario, testserver.JSON{"overrideBlock": true})))

	assert.Contains(t, listShowingHistoryKinds(showing), "blockOverridden")
	assert.Equal(t, 1, scenario.CountRows(`audit_log WHERE action = 'block.override' AND entity_id = $1`, showing.ID.String()))
}

func TestShowingBlockOverrideOfOpenTimeIsNotAudited(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)

	scenario.ListingAgent.Post("/showings", buildBookingInput(scenario, testserver.JSON{"overrideBlock": true})).RequireSuccess()

	assert.Zero(t, scenario.CountRows(`audit_log WHERE action = 'block.override'`))
}

func TestShowingBlockOverrideRespectsCapacity(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAuto)
	scenario.ListingAgent.Post(scenario.ListingPath+"/blocks", buildMorningBlockInput()).RequireSuccess()
	input := buildBookingInput(scenario.Scenario, testserver.JSON{"overrideBlock": true})

	scenario.ListingAgent.Post("/showings", input).RequireError(http.StatusConflict, "slot_full")
}
