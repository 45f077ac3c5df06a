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
	s := testserver.StartScenario(t, store.ApprovalModeAuto)
	ownListing := s.CreateListing(s.ShowingAgent, store.ApprovalModeAuto)
	expected := collectShowingIDs([]openapi.Showing{
		s.ShowingAgent.BookShowing(ownListing, testserver.Tomorrow(9, 0)),
		s.ShowingAgent.BookShowing(s.MLSNumber, testserver.Tomorrow(10, 0)),
		s.ListingAgent.BookShowing(ownListing, testserver.Tomorrow(10, 0)),
		s.ListingAgent.BookShowing(ownListing, testserver.Tomorrow(11, 0)),
		s.ShowingAgent.BookShowing(s.MLSNumber, testserver.Tomorrow(12, 0)),
	})
	assert.Equal(t, expected, fetchShowingIDs(s.ShowingAgent, "view=upcoming"))

	s.Clock.AdvanceTime(72 * time.Hour)

	slices.Reverse(expected)
	assert.Equal(t, expected, fetchShowingIDs(s.ShowingAgent, "view=past"))
}

func TestShowingListMovesShowingToPastAtMidnightInListingZone(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAuto)

	for _, agent := range []testserver.User{s.ShowingAgent, s.ListingAgent} {
		s.Clock.SetTime(testserver.Tomorrow(23, 59))
		assert.Len(t, fetchShowingIDs(agent, "view=upcoming"), 1)
		assert.Empty(t, fetchShowingIDs(agent, "view=past"))

		s.Clock.AdvanceTime(time.Minute)
		assert.Empty(t, fetchShowingIDs(agent, "view=upcoming"))
		assert.Len(t, fetchShowingIDs(agent, "view=past"), 1)
	}
}

func TestShowingListAppliesEachFilter(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAuto)
	ownListing := s.CreateListing(s.ShowingAgent, store.ApprovalModeAuto)
	onOwnListing := s.ListingAgent.BookShowing(ownListing, testserver.Today(15, 0))
	expectedByQuery := map[string]uuid.UUID{
		"role=showingAgent":        s.ShowingID,
		"role=listingAgent":        onOwnListing.ID,
		"mlsNumber=" + s.MLSNumber: s.ShowingID,
		"mlsNumber=" + ownListing:  onOwnListing.ID,
		"date=2027-06-15":          s.ShowingID,
		"date=2027-06-14":          onOwnListing.ID,
	}

	for query, expected := range expectedByQuery {
		assert.Equal(t, []uuid.UUID{expected}, fetchShowingIDs(s.ShowingAgent, query), query)
	}
}

func TestShowingListNeedsAnswerHasOnlyOpenRequestsOfListingAgent(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAgentOccupant)
	s.ListingAgent.DecideShowing(s.ShowingID, "yes").RequireSuccess()
	expired := s.ShowingAgent.BookShowing(s.MLSNumber, testserver.Today(9, 0))
	unanswered := s.ShowingAgent.BookShowing(s.MLSNumber, testserver.Tomorrow(12, 0))

	s.Clock.SetTime(expired.Start)

	assert.Equal(t, []uuid.UUID{unanswered.ID}, fetchShowingIDs(s.ListingAgent, "view=needsAnswer"))
	assert.Empty(t, fetchShowingIDs(s.ShowingAgent, "view=needsAnswer"))
}

func TestShowingListFeedbackDueHasOnlyCompletedShowingsOfShowingAgent(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAuto)
	inProgress := s.ShowingAgent.BookShowing(s.MLSNumber, testserver.Tomorrow(12, 0))

	s.Clock.SetTime(inProgress.Start.Add(time.Minute))

	assert.Equal(t, []uuid.UUID{s.ShowingID}, fetchShowingIDs(s.ShowingAgent, "view=feedbackDue"))
	assert.Empty(t, fetchShowingIDs(s.ListingAgent, "view=feedbackDue"))
}

func TestShowingListNamesTheInvalidParameter(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAuto)

	for _, parameter := range []string{"view", "role", "date", "cursor"} {
		s.ShowingAgent.Get("/showings?" + parameter + "=invalid").RequireInvalidField(parameter)
	}
}
