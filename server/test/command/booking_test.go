package command_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/test/fakemls"
	"github.com/keyhour/keyhour/server/test/testbinary"
	"github.com/keyhour/keyhour/server/test/testdb"
	"github.com/keyhour/keyhour/server/test/testserver"
	"github.com/keyhour/keyhour/server/test/testsmtp"
)

func TestBookingReachesTheOccupantFromAnEmptyDatabase(t *testing.T) {
	feed := fakemls.NewServer("standard")
	feed.GenerateRecords(2, 3, time.Now())
	smtpServer := testsmtp.StartServer(t)
	environment := testbinary.BuildEnvironment(testdb.CreateEmptyDatabase(t), serveFeed(t, feed), smtpServer.URL)
	requireSuccess(t, binary.NewCommand(t.Context(), environment, "migrate"))
	process := startProcess(t, binary.NewCommand(t.Context(), environment, "serve"))
	waitForLog(t, process, "MLS sync finished")
	client := testserver.NewRemoteClient(t, "http://"+process.Address)

	listingAgent := client.SignInOverSMTP(smtpServer, "agent0@example.com")
	listingPath := "/listings/" + fakemls.FormatMLSNumber(0)
	listingAgent.Patch(listingPath+"/settings", testserver.JSON{"approvalMode": "auto"}).RequireSuccess()
	occupant := testserver.JSON{"kind": "occupant", "name": "Olivia Grant", "email": "olivia@example.com", "notifyEmail": true}
	listingAgent.Post(listingPath+"/contacts", occupant).RequireSuccess()

	showingAgent := client.SignInOverSMTP(smtpServer, "agent1@example.com")
	listings := testserver.DecodeBody[openapi.ListingPage](showingAgent.Get("/listings?query=100+lakeview+avenue")).Items
	require.Len(t, listings, 1)
	date := time.Now().AddDate(0, 0, 3).Format(time.DateOnly)
	slots := testserver.DecodeBody[openapi.SlotList](showingAgent.Get(listingPath + "/slots?durationMin=30&date=" + date)).Items
	require.NotEmpty(t, slots)
	showingAgent.BookShowing(listings[0].MLSNumber, slots[0].Start)

	email := smtpServer.WaitForMessageTo(t, "olivia@example.com")
	assert.Contains(t, email.Subject, "confirmed")
	assert.Contains(t, email.Text, "100 Lakeview Ave")
}
