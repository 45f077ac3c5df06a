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
	s := startMLSScenario(t, "mlsgrid")
	showing := s.bookShowing()
	s.feed.PutProperties(fakemls.Record{"ListingKey": s.property["ListingKey"], "MlgCanView": false}.WithTimestamp(s.Clock.Now()))

	s.SyncFeed()

	assert.Empty(t, s.searchListings(s.mlsNumber).Items)
	assert.EqualValues(t, "cancelled", s.showingAgent.GetShowing(showing.ID).Status)
}

func TestMLSDeletedListingCanReturn(t *testing.T) {
	s := startMLSScenario(t, "standard")
	s.syncProperty(0, fakemls.Record{"StandardStatus": "Delete"})
	require.Empty(t, s.searchListings("").Items)

	s.syncProperty(0, fakemls.Record{"StandardStatus": "Active"})

	assert.Len(t, s.searchListings("").Items, 1)
}

func TestMLSDailyKeyComparisonWithdrawsAMissingListing(t *testing.T) {
	s := startMLSScenario(t, "standard")
	s.syncProperty(1, nil)
	s.feed.DeleteRecord(s.property)
	s.SyncFeed()
	require.EqualValues(t, "active", s.getListing(0).Status)

	s.syncNextDay()

	assert.Equal(t, 1, s.CountRows("listings WHERE is_hidden AND status = 'withdrawn' AND mls_number = $1", s.mlsNumber))
	assert.Len(t, s.searchListings("").Items, 1)
}

func TestMLSKeysAreComparedOnceADay(t *testing.T) {
	s := startMLSScenario(t, "standard")
	s.syncNextDay()
	requestCount := len(s.feed.ListRequestURLs())

	s.SyncFeed()

	assert.Len(t, s.feed.ListRequestURLs(), requestCount+2, "one request for each resource's changes")
}

func TestMLSEmptyKeyListWithdrawsNothing(t *testing.T) {
	s := startMLSScenario(t, "standard")
	s.feed.DeleteRecord(s.property)

	report := s.syncNextDay()

	assert.EqualValues(t, "active", s.getListing(0).Status)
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
	s := startMLSScenario(t, "standard")
	s.syncThenDeleteListings(40, 11)

	_, err := s.App.MLS.SyncFeed(t.Context(), mls.SyncOptions{IsFull: true, AllowsMassRemoval: true})

	require.NoError(t, err)
	assert.Equal(t, 11, s.CountRows("listings WHERE is_hidden"))
}

func TestMLSImplausiblyShortKeyListWithdrawsNothing(t *testing.T) {
	s := startMLSScenario(t, "standard")
	s.syncThenDeleteListings(40, 11)

	s.syncNextDay()

	assert.Equal(t, 40, s.CountRows("listings WHERE status = 'active'"))
}

func TestMLSIncompleteKeyListWithdrawsNothing(t *testing.T) {
	s := startMLSScenario(t, "standard")
	s.syncProperty(1, nil)
	s.feed.LimitPageSize(1)
	s.Clock.AdvanceTime(24 * time.Hour)

	s.syncWithFailure(mlsSecondPageFailure)

	assert.Equal(t, 2, s.CountRows("listings WHERE status = 'active'"))
}

func TestMLSMemberWhoLeftTheFeedIsDeactivatedUnderTheirName(t *testing.T) {
	s := startMLSScenario(t, "standard")
	showing := s.bookShowing()
	s.feed.DeleteRecord(s.showingMember)

	s.syncNextDay()

	assert.Equal(t, http.StatusUnauthorized, s.showingAgent.Get("/me").Status)
	assert.Equal(t, showing.ShowingAgent, s.listingAgent.GetShowing(showing.ID).ShowingAgent)
}
