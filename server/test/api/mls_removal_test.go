package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/mls"
	"github.com/keyhour/keyhour/server/test/fakemls"
)

func TestMLSGridDeletionHidesTheListingAndKeepsItsShowings(t *testing.T) {
	scenario := startMLSScenario(t, "mlsgrid")
	showing := scenario.bookShowing()
	scenario.feed.PutProperties(fakemls.Record{"ListingKey": scenario.property["ListingKey"], "MlgCanView": false}.WithTimestamp(scenario.Clock.Now()))

	scenario.SyncFeed()

	assert.Empty(t, scenario.searchListings(scenario.mlsNumber).Items)
	assert.EqualValues(t, "cancelled", scenario.showingAgent.GetShowing(showing.ID).Status)
}

func TestMLSDeletedListingCanReturn(t *testing.T) {
	scenario := startMLSScenario(t, "standard")
	scenario.syncProperty(0, fakemls.Record{"StandardStatus": "Delete"})
	require.Empty(t, scenario.searchListings("").Items)

	scenario.syncProperty(0, fakemls.Record{"StandardStatus": "Active"})

	assert.Len(t, scenario.searchListings("").Items, 1)
}

func TestMLSDailyKeyComparisonWithdrawsAMissingListing(t *testing.T) {
	scenario := startMLSScenario(t, "standard")
	scenario.syncProperty(1, nil)
	scenario.feed.DeleteRecord(scenario.property)
	scenario.SyncFeed()
	require.EqualValues(t, "active", scenario.getListing(0).Status)

	scenario.syncNextDay()

	assert.Equal(t, 1, scenario.CountRows("listings WHERE is_hidden AND status = 'withdrawn' AND mls_number = $1", scenario.mlsNumber))
	assert.Len(t, scenario.searchListings("").Items, 1)
}

func TestMLSKeysAreComparedOnceADay(t *testing.T) {
	scenario := startMLSScenario(t, "standard")
	scenario.syncNextDay()
	requestCount := len(scenario.feed.ListRequestURLs())

	scenario.SyncFeed()

	assert.Len(t, scenario.feed.ListRequestURLs(), requestCount+2, "one request for each resource's changes")
}

func TestMLSEmptyKeyListWithdrawsNothing(t *testing.T) {
	scenario := startMLSScenario(t, "standard")
	scenario.feed.DeleteRecord(scenario.property)

	report := scenario.syncNextDay()

	assert.EqualValues(t, "active", scenario.getListing(0).Status)
	assert.Len(t, report.Warnings, 1)
}

func (s mlsScenario) syncThenDeleteListings(listingCount, deletedCount int) {
	s.feed.GenerateRecords(2, listingCount, s.Clock.Now())
	s.SyncFeed()
	for index := range deletedCount {
		s.feed.DeleteRecord(fakemls.BuildProperty(index, 0, s.Clock.Now()))
	}
}

func TestMLSMassRemovalCanBeAllowed(t *testing.T) {
	scenario := startMLSScenario(t, "standard")
	scenario.syncThenDeleteListings(40, 11)

	_, err := scenario.App.MLS.SyncFeed(t.Context(), mls.SyncOptions{IsFull: true, AllowsMassRemoval: true})

	require.NoError(t, err)
	assert.Equal(t, 11, scenario.CountRows("listings WHERE is_hidden"))
}

func TestMLSImplausiblyShortKeyListWithdrawsNothing(t *testing.T) {
	scenario := startMLSScenario(t, "standard")
	scenario.syncThenDeleteListings(40, 11)

	scenario.syncNextDay()

	assert.Equal(t, 40, scenario.CountRows("listings WHERE status = 'active'"))
}

func TestMLSIncompleteKeyListWithdrawsNothing(t *testing.T) {
	scenario := startMLSScenario(t, "standard")
	scenario.syncProperty(1, nil)
	scenario.feed.LimitPageSize(1)
	scenario.Clock.AdvanceTime(24 * time.Hour)

	scenario.syncWithFailure(mlsSecondPageFailure)

	assert.Equal(t, 2, scenario.CountRows("listings WHERE status = 'active'"))
}

func TestMLSMemberWhoLeftTheFeedIsDeactivatedUnderTheirName(t *testing.T) {
	scenario := startMLSScenario(t, "standard")
	showing := scenario.bookShowing()
	scenario.feed.DeleteRecord(scenario.showingMember)

	scenario.syncNextDay()

	assert.Equal(t, http.StatusUnauthorized, scenario.showingAgent.Get("/me").Status)
	assert.Equal(t, showing.ShowingAgent, scenario.listingAgent.GetShowing(showing.ID).ShowingAgent)
}
