package command_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"github.com/keyhour/keyhour/server/test/fakemls"
	"github.com/keyhour/keyhour/server/test/testdb"
)

func TestSyncMLSEndsWithCountsSkippedRecordsAndSharedEmails(t *testing.T) {
	feed := fakemls.NewServer("standard")
	feed.GenerateRecords(1, 2, time.Now())
	feed.PutMembers(fakemls.BuildMember(1, time.Now()).With(fakemls.Record{"MemberEmail": "agent0@example.com"}))
	feed.PutProperties(fakemls.BuildProperty(2, 0, time.Now()).With(fakemls.Record{"PropertyType": "Residential Lease"}))

	output := requireSuccess(t, newConfiguredCommand(t, testdb.CreateDatabase(t), feed, "sync-mls"))

	assert.Equal(t, `Members: 2 read, 2 changed
Listings: 3 read, 2 changed
  1 skipped: PropertyType is a lease, for example ["listing-0000002"]
Shared email, which signs no agent in: agent0@example.com
`, output)
}

func TestSyncMLSShowsProgressAfterEachPage(t *testing.T) {
	feed := fakemls.NewServer("standard")
	feed.GenerateRecords(1, 3, time.Now())
	feed.LimitPageSize(2)
	command := newConfiguredCommand(t, testdb.CreateDatabase(t), feed, "sync-mls")
	var progress strings.Builder
	command.Stderr = &progress

	assert.NoError(t, command.Run())

	assert.Equal(t, "Reading Member: 1\nReading Property: 2\nReading Property: 3\n", progress.String())
}

func TestSyncMLSFailsWithTheStatusOfTheFeed(t *testing.T) {
	feed := fakemls.NewServer("standard")
	feed.RevokeTokens()

	output := requireFailure(t, newConfiguredCommand(t, testdb.CreateDatabase(t), feed, "sync-mls"))

	assert.Contains(t, output, "the feed at MLS_URL answered 401 Unauthorized")
}
