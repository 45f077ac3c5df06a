package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/mls"
	"github.com/keyhour/keyhour/server/test/fakemls"
	"github.com/keyhour/keyhour/server/test/testserver"
)

// mlsScenario is a server that has synced two members and one listing of the first.
type mlsScenario struct {
	*testserver.Server
	t             *testing.T
	feed          *fakemls.Server
	listingMember fakemls.Record
	showingMember fakemls.Record
	property      fakemls.Record
	listingAgent  testserver.User
	showingAgent  testserver.User
	mlsNumber     string
}

func startMLSScenario(t *testing.T, vendorName string) mlsScenario {
	t.Helper()
	feed, modifiedAt := fakemls.NewServer(vendorName), testserver.Today(6, 0)
	scenario := mlsScenario{
		Server:        testserver.StartServer(t, testserver.WithFeed(t, feed)),
		t:             t,
		feed:          feed,
		listingMember: fakemls.BuildMember(0, modifiedAt),
		showingMember: fakemls.BuildMember(1, modifiedAt),
		property:      fakemls.BuildProperty(0, 0, modifiedAt),
		mlsNumber:     fakemls.FormatMLSNumber(0),
	}
	feed.PutMembers(scenario.listingMember, scenario.showingMember)
	feed.PutProperties(scenario.property)
	scenario.SyncFeed()
	scenario.listingAgent, scenario.showingAgent = scenario.SignInMember(scenario.listingMember), scenario.SignInMember(scenario.showingMember)
	return scenario
}

// syncProperty syncs a current version of the listing with index, in which fields are replaced.
func (s mlsScenario) syncProperty(index int, fields fakemls.Record) mls.Report {
	s.t.Helper()
	s.feed.PutProperties(fakemls.BuildProperty(index, 0, s.Clock.Now()).With(fields))
	return s.SyncFeed()
}

// syncMember syncs a current version of the member with index, in which fields are replaced.
func (s mlsScenario) syncMember(index int, fields fakemls.Record) mls.Report {
	s.t.Helper()
	s.feed.PutMembers(fakemls.BuildMember(index, s.Clock.Now()).With(fields))
	return s.SyncFeed()
}

func (s mlsScenario) syncWithFailure(failure fakemls.Failure) {
	s.t.Helper()
	s.feed.SetFailure(failure)
	_, err := s.App.MLS.SyncFeed(s.t.Context(), mls.SyncOptions{})
	require.Error(s.t, err)
	s.feed.ClearFailure()
}

func (s mlsScenario) syncNextDay() mls.Report {
	s.t.Helper()
	s.Clock.AdvanceTime(24 * time.Hour)
	return s.SyncFeed()
}

func (s mlsScenario) getListing(index int) openapi.Listing {
	s.t.Helper()
	return testserver.DecodeBody[openapi.Listing](s.showingAgent.Get("/listings/" + fakemls.FormatMLSNumber(index)))
}

func (s mlsScenario) searchListings(query string) openapi.ListingPage {
	s.t.Helper()
	return testserver.DecodeBody[openapi.ListingPage](s.showingAgent.Get("/listings?query=" + query))
}

func (s mlsScenario) getSettings(agent testserver.User) testserver.Response {
	s.t.Helper()
	return agent.Get("/listings/" + s.mlsNumber + "/settings")
}

func (s mlsScenario) bookShowing() openapi.Showing {
	s.t.Helper()
	return s.showingAgent.BookShowing(s.mlsNumber, testserver.Tomorrow(10, 0))
}
