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

func TestShowingBlockPreviewListsOverlapsAndStoresNothing(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAuto)
	s.ShowingAgent.BookShowing(s.MLSNumber, testserver.Tomorrow(12, 0))

	assert.Equal(t, []uuid.UUID{s.ShowingID}, s.previewBlock(buildMorningBlockInput()))
	assert.Zero(t, s.CountRows("blocked_times"))
}

func TestShowingBlockPreviewIncludesLaterWeeks(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAuto)
	nextWeek := s.ShowingAgent.BookShowing(s.MLSNumber, testserver.Tomorrow(11, 0).AddDate(0, 0, 7))
	input := buildMorningBlockInput()
	input["repeatsWeekly"] = true

	assert.Equal(t, []uuid.UUID{s.ShowingID, nextWeek.ID}, s.previewBlock(input))
}

func TestShowingBlockCancelsOnlyChosenShowings(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAuto)
	kept := s.ShowingAgent.BookShowing(s.MLSNumber, testserver.Tomorrow(11, 0))

	s.ListingAgent.Post(s.ListingPath+"/blocks", buildMorningBlockInput(s.ShowingID)).RequireSuccess()

	assertShowingCancelled(t, "blocked", s.getShowing())
	assert.Equal(t, kept, s.ShowingAgent.GetShowing(kept.ID))
}

func TestShowingBlockReasonIsHiddenFromShowingAgent(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAuto)
	input := buildMorningBlockInput(s.ShowingID)

	s.ListingAgent.Post(s.ListingPath+"/blocks", input).RequireSuccess()

	assert.NotContains(t, fmt.Sprint(s.getShowing(), s.ListEmailsTo(s.ShowingAgent.Email)), input["reason"])
}

func TestShowingBlockKeepsShowingThatMovedSincePreview(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAuto)
	s.ShowingAgent.RescheduleShowing(s.ShowingID, testserver.Tomorrow(15, 0)).RequireSuccess()

	s.ListingAgent.Post(s.ListingPath+"/blocks", buildMorningBlockInput(s.ShowingID)).RequireSuccess()

	assert.Equal(t, openapi.ShowingStatusConfirmed, s.getShowing().Status)
}

func TestShowingBlockCannotCancelShowingOfAnotherListing(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAuto)
	otherAgent := s.CreateAgent("Tom Becker")
	otherListing := s.CreateListing(otherAgent, store.ApprovalModeAuto)

	otherAgent.Post("/listings/"+otherListing+"/blocks", buildMorningBlockInput(s.ShowingID)).RequireInvalidField("cancelShowingIds")

	assert.Equal(t, openapi.ShowingStatusConfirmed, s.getShowing().Status)
	assert.Zero(t, s.CountRows("blocked_times"))
}

func TestShowingBlockRoutesRefuseEndBeforeStart(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAuto)
	input := testserver.JSON{"start": testserver.Tomorrow(12, 0), "end": testserver.Tomorrow(9, 0)}

	for _, route := range []string{"/blocks", "/block-preview"} {
		s.ListingAgent.Post(s.ListingPath+route, input).RequireInvalidField("end")
	}
}

func TestShowingBlockOverrideIsExplicitAndAudited(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAuto)
	s.ListingAgent.Post(s.ListingPath+"/blocks", buildMorningBlockInput()).RequireSuccess()
	s.ListingAgent.RequestShowing(s.MLSNumber, testserver.Tomorrow(10, 0)).RequireError(http.StatusConflict, "slot_blocked")

	showing := decodeShowing(s.ListingAgent.Post("/showings", buildBookingInput(s, testserver.JSON{"overrideBlock": true})))

	assert.Contains(t, listShowingHistoryKinds(showing), "blockOverridden")
	assert.Equal(t, 1, s.CountRows(`audit_log WHERE action = 'block.override' AND entity_id = $1`, showing.ID.String()))
}

func TestShowingBlockOverrideOfOpenTimeIsNotAudited(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAuto)

	s.ListingAgent.Post("/showings", buildBookingInput(s, testserver.JSON{"overrideBlock": true})).RequireSuccess()

	assert.Zero(t, s.CountRows(`audit_log WHERE action = 'block.override'`))
}

func TestShowingBlockOverrideRespectsCapacity(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAuto)
	s.ListingAgent.Post(s.ListingPath+"/blocks", buildMorningBlockInput()).RequireSuccess()
	input := buildBookingInput(s.Scenario, testserver.JSON{"overrideBlock": true})

	s.ListingAgent.Post("/showings", input).RequireError(http.StatusConflict, "slot_full")
}
