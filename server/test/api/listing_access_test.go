package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/testserver"
)

type listingWrite struct {
	method, route string
	body          any
	auditAction   string
}

// arrangeListingWrites returns every write that only a manager can make, in an order that succeeds.
func arrangeListingWrites(scenario testserver.Scenario) []listingWrite {
	block := addListingBlock(scenario, buildNoonBlockInput())
	sourceMLSNumber := scenario.CreateListing(scenario.ListingAgent, store.ApprovalModeAgent)
	coManager := scenario.CreateAgent("Ada Lin")
	contactRoute := "/contacts/" + scenario.Occupant.ID.String()
	return []listingWrite{
		{http.MethodPatch, "/settings", testserver.JSON{"paused": true}, "settings.update"},
		{http.MethodPost, "/settings/copy", testserver.JSON{"sourceMlsNumber": sourceMLSNumber}, "settings.update"},
		{http.MethodPut, contactRoute, buildOccupantInput(scenario), "contact.update"},
		{http.MethodDelete, contactRoute, nil, "contact.delete"},
		{http.MethodPost, "/contacts", buildOccupantInput(scenario), "contact.create"},
		{http.MethodDelete, "/blocks/" + block.ID.String(), nil, "block.delete"},
		{http.MethodPost, "/managers", testserver.JSON{"agentId": coManager.ID}, "manager.add"},
		{http.MethodDelete, "/managers/" + coManager.ID.String(), nil, "manager.remove"},
	}
}

func TestListingWritesAreAudited(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)

	for _, write := range arrangeListingWrites(scenario) {
		scenario.Clock.AdvanceTime(time.Minute)
		scenario.ListingAgent.SendRequest(write.method, scenario.ListingPath+write.route, write.body).RequireSuccess()
		rowCount := scenario.CountRows("audit_log WHERE action = $1 AND actor_id = $2 AND mls_number = $3 AND at = $4",
			write.auditAction, scenario.ListingAgent.ID, scenario.MLSNumber, scenario.Clock.Now())
		assert.Equal(t, 1, rowCount, write.auditAction)
	}
}

func TestListingRecordsCannotBeChangedThroughAnotherListing(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	block := addListingBlock(scenario, buildNoonBlockInput())
	otherListingPath := "/listings/" + scenario.CreateListing(scenario.ShowingAgent, store.ApprovalModeAuto)
	contactPath := otherListingPath + "/contacts/" + scenario.Occupant.ID.String()

	scenario.ShowingAgent.Delete(otherListingPath+"/blocks/"+block.ID.String()).RequireError(http.StatusNotFound, "not_found")
	scenario.ShowingAgent.Delete(contactPath).RequireError(http.StatusNotFound, "not_found")
	scenario.ShowingAgent.Put(contactPath, buildOccupantInput(scenario)).RequireError(http.StatusNotFound, "not_found")
}

func TestListingAccessNotesAppearOnlyInTheManagersSettings(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	patchListingSettings(scenario, testserver.JSON{"accessNotes": "Lockbox 4821"})

	responses := []testserver.Response{
		scenario.CreateOperator("Omar Reyes").OnBehalfOf(scenario.ListingAgent).Get(scenario.ListingPath + "/settings"),
		scenario.ListingAgent.Get(scenario.ListingPath),
		scenario.ListingAgent.Get("/listings?mine=true"),
	}

	for _, response := range responses {
		response.RequireSuccess()
		assert.NotContains(t, response.Body, "Lockbox")
	}
}
