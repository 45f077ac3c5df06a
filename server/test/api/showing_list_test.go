package api_test

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/testserver"
)

func fetchShowingPage(agent testserver.User, query string) openapi.ShowingPage {
	return testserver.DecodeBody[openapi.ShowingPage](agent.Get("/showings?" + query))
}

// fetchShowingIDs follows the cursor through pages of two.
func fetchShowingIDs(agent testserver.User, query string) []uuid.UUID {
	page := fetchShowingPage(agent, query+"&limit=2")
	showings := page.Items
	for page.NextCursor != nil {
		page = fetchShowingPage(agent, query+"&limit=2&cursor="+*page.NextCursor)
		showings = append(showings, page.Items...)
	}
	return collectShowingIDs(showings)
}

func TestShowingListMergesBothRolesInOrderAcrossPages(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	ownListing := scenario.CreateListing(scenario.ShowingAgent, store.ApprovalModeAuto)
	expected := collectShowingIDs([]openapi.Showing{
		scenario.ShowingAgent.BookShowing(ownListing, testserver.Tomorrow(9, 0)),
		scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Tomorrow(10, 0)),
		scenario.ListingAgent.BookShowing(ownListing, testserver.Tomorrow(10, 0)),
		scenario.ListingAgent.BookShowing(ownListing, testserver.Tomorrow(11, 0)),
		scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Tomorrow(12, 0)),
	})
	assert.Equal(t, expected, fetchShowingIDs(scenario.ShowingAgent, "view=upcoming"))

	scenario.Clock.AdvanceTime(72 * time.Hour)

	slices.Reverse(expected)
	assert.Equal(t, expected, fetchShowingIDs(scenario.ShowingAgent, "view=past"))
}

func TestShowingListMovesShowingToPastAtMidnightInListingZone(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAuto)

	for _, agent := range []testserver.User{scenario.ShowingAgent, scenario.ListingAgent} {
		scenario.Clock.SetTime(testserver.Tomorrow(23, 59))
		assert.Len(t, fetchShowingIDs(agent, "view=upcoming"), 1)
		assert.Empty(t, fetchShowingIDs(agent, "view=past"))

		scenario.Clock.AdvanceTime(time.Minute)
		assert.Empty(t, fetchShowingIDs(agent, "view=upcoming"))
		assert.Len(t, fetchShowingIDs(agent, "view=past"), 1)
	}
}

func TestShowingListAppliesEachFilter(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAuto)
	ownListing := scenario.CreateListing(scenario.ShowingAgent, store.ApprovalModeAuto)
	onOwnListing := scenario.ListingAgent.BookShowing(ownListing, testserver.Today(15, 0))
	expectedByQuery := map[string]uuid.UUID{
		"role=showingAgent":               scenario.ShowingID,
		"role=listingAgent":               onOwnListing.ID,
		"mlsNumber=" + scenario.MLSNumber: scenario.ShowingID,
		"mlsNumber=" + ownListing:         onOwnListing.ID,
		"date=2027-06-15":                 scenario.ShowingID,
		"date=2027-06-14":                 onOwnListing.ID,
	}

	for query, expected := range expectedByQuery {
		assert.Equal(t, []uuid.UUID{expected}, fetchShowingIDs(scenario.ShowingAgent, query), query)
	}
}

func TestShowingListNeedsAnswerHasOnlyOpenRequestsOfListingAgent(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAgentOccupant)
	scenario.ListingAgent.DecideShowing(scenario.ShowingID, "yes").RequireSuccess()
	expired := scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Today(9, 0))
	unanswered := scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Tomorrow(12, 0))

	scenario.Clock.SetTime(expired.Start)

	assert.Equal(t, []uuid.UUID{unanswered.ID}, fetchShowingIDs(scenario.ListingAgent, "view=needsAnswer"))
	assert.Empty(t, fetchShowingIDs(scenario.ShowingAgent, "view=needsAnswer"))
}

func TestShowingListFeedbackDueHasOnlyCompletedShowingsOfShowingAgent(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAuto)
	inProgress := scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Tomorrow(12, 0))

	scenario.Clock.SetTime(inProgress.Start.Add(time.Minute))

	assert.Equal(t, []uuid.UUID{scenario.ShowingID}, fetchShowingIDs(scenario.ShowingAgent, "view=feedbackDue"))
	assert.Empty(t, fetchShowingIDs(scenario.ListingAgent, "view=feedbackDue"))
}

func TestShowingListNamesTheInvalidParameter(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)

	for _, parameter := range []string{"view", "role", "date", "cursor"} {
		scenario.ShowingAgent.Get("/showings?" + parameter + "=invalid").RequireInvalidField(parameter)
	}
}
