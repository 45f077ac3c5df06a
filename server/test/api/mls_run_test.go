package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/mls"
	"github.com/keyhour/keyhour/server/internal/mls/reso"
	"github.com/keyhour/keyhour/server/test/fakemls"
	"github.com/keyhour/keyhour/server/test/testserver"
)

var mlsSecondPageFailure = fakemls.Failure{Status: http.StatusServiceUnavailable, RetryAfter: "0", Resource: "Property", PageNumber: 2}

func TestMLSEqualTimestampsSurviveAFailedPage(t *testing.T) {
	scenario := startMLSScenario(t, "standard")
	scenario.feed.PutProperties(fakemls.BuildProperty(4, 0, testserver.Today(6, 0)))
	scenario.SyncFeed()
	showing := scenario.showingAgent.BookShowing(fakemls.FormatMLSNumber(4), testserver.Tomorrow(10, 0))
	modifiedAt := time.Date(2027, time.June, 14, 12, 0, 0, 123_000_000, time.UTC)
	for index, status := range []string{"Active", "Active", "Active", "Active", "Pending"} {
		scenario.feed.PutProperties(fakemls.BuildProperty(index, 0, modifiedAt).With(fakemls.Record{"StandardStatus": status}))
	}
	scenario.feed.LimitPageSize(2)

	scenario.syncWithFailure(mlsSecondPageFailure)
	require.Equal(t, 2, scenario.CountRows("listings WHERE modified_at = $1", modifiedAt))
	scenario.SyncFeed()
	require.Equal(t, 5, scenario.CountRows("listings WHERE modified_at = $1", modifiedAt))
	scenario.SyncFeed()

	assert.Equal(t, 1, scenario.CountRows("audit_log WHERE action = 'showing.cancel' AND entity_id = $1", showing.ID.String()))
}

func TestMLSUnorderedFeedLosesNothingToAFailedPage(t *testing.T) {
	scenario := startMLSScenario(t, "bridge")
	scenario.feed.PutProperties(scenario.property.WithTimestamp(testserver.Today(8, 0)), fakemls.BuildProperty(1, 0, testserver.Today(7, 0)))
	scenario.feed.LimitPageSize(1)

	scenario.syncWithFailure(mlsSecondPageFailure)
	scenario.SyncFeed()

	assert.Equal(t, 2, scenario.CountRows("listings"))
}

func TestMLSMalformedPriceIsUnknownAndTheCursorAdvances(t *testing.T) {
	scenario := startMLSScenario(t, "standard")

	scenario.syncProperty(1, fakemls.Record{"ListPrice": "TBD"})

	assert.Nil(t, scenario.getListing(1).Price)
	assert.Equal(t, 1, scenario.SyncFeed().Listings.Read, "the older listing is before the watermark")
}

func TestMLSRepeatedRunChangesNothing(t *testing.T) {
	scenario := startMLSScenario(t, "standard")

	assert.Equal(t, mls.Report{Members: mls.Counts{Read: 2}, Listings: mls.Counts{Read: 1}}, scenario.SyncFeed())
}

func TestMLSFutureTimestampDoesNotHideOtherChanges(t *testing.T) {
	scenario := startMLSScenario(t, "standard")
	scenario.syncProperty(1, fakemls.Record{"ModificationTimestamp": "2099-01-01T00:00:00Z"})

	scenario.syncProperty(0, fakemls.Record{"StandardStatus": "Closed"})

	assert.EqualValues(t, "sold", scenario.getListing(0).Status)
}

func TestMLSFutureTimestampCanBeCorrected(t *testing.T) {
	scenario := startMLSScenario(t, "standard")
	scenario.syncProperty(0, fakemls.Record{"ModificationTimestamp": "2099-01-01T00:00:00Z"})

	scenario.syncProperty(0, fakemls.Record{"StandardStatus": "Closed"})

	assert.EqualValues(t, "sold", scenario.getListing(0).Status)
}

func TestMLSFailedRunKeepsTheDataAndItsTime(t *testing.T) {
	scenario := startMLSScenario(t, "standard")
	scenario.Clock.AdvanceTime(5 * time.Minute)

	scenario.syncWithFailure(fakemls.Outage)

	page := scenario.searchListings("")
	assert.Len(t, page.Items, 1)
	assert.True(t, page.SyncFailed)
	assert.Equal(t, new(testserver.Today(8, 0)), page.SyncedAt)
}

func TestMLSSuccessfulRunClearsTheFailure(t *testing.T) {
	scenario := startMLSScenario(t, "standard")
	scenario.syncWithFailure(fakemls.Outage)

	scenario.SyncFeed()

	assert.False(t, scenario.searchListings("").SyncFailed)
}

func TestMLSOneInstanceSyncsAtATime(t *testing.T) {
	scenario := startMLSScenario(t, "standard")
	otherInstance := scenario.StartInstance(testserver.WithFeed(t, scenario.feed))
	var concurrentError error

	_, err := scenario.App.MLS.SyncFeed(t.Context(), mls.SyncOptions{ReportProgress: func(reso.Resource, int) {
		_, concurrentError = otherInstance.App.MLS.SyncFeed(t.Context(), mls.SyncOptions{})
	}})

	require.NoError(t, err)
	assert.ErrorIs(t, concurrentError, mls.ErrSyncRunning)
}

func TestMLSFullRunReadsRecordsBeforeTheWatermark(t *testing.T) {
	scenario := startMLSScenario(t, "standard")
	scenario.feed.PutProperties(fakemls.BuildProperty(1, 0, testserver.Today(1, 0)))
	require.Zero(t, scenario.SyncFeed().Listings.Changed)

	report, err := scenario.App.MLS.SyncFeed(t.Context(), mls.SyncOptions{IsFull: true})

	require.NoError(t, err)
	assert.Equal(t, 1, report.Listings.Changed)
}
