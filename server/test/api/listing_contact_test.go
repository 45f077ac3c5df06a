package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/testserver"
)

// buildOccupantInput returns the stored values of the scenario's occupant.
func buildOccupantInput(scenario testserver.Scenario) testserver.JSON {
	return testserver.JSON{
		"kind": "occupant", "name": "Olivia Grant", "phone": scenario.Occupant.Phone, "email": scenario.Occupant.Email,
		"notifySms": true, "notifyEmail": true, "mustConfirm": true,
	}
}

func putOccupantField(scenario testserver.Scenario, field string, value any) testserver.Response {
	input := buildOccupantInput(scenario)
	input[field] = value
	return scenario.ListingAgent.Put(getOccupantPath(scenario), input)
}

func getOccupantPath(scenario testserver.Scenario) string {
	return scenario.ListingPath + "/contacts/" + scenario.Occupant.ID.String()
}

func TestListingContactIsStoredInNormalizedForm(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)

	scenario.ListingAgent.Post(scenario.ListingPath+"/contacts", testserver.JSON{
		"kind": "owner", "name": " Dana  Ortiz ", "phone": "(617) 555-0142", "email": " Dana@Example.com", "notifySms": true,
	}).RequireSuccess()

	contacts := testserver.DecodeBody[openapi.ListingContactList](scenario.ListingAgent.Get(scenario.ListingPath + "/contacts")).Items
	require.Len(t, contacts, 2)
	assert.Equal(t, openapi.ListingContact{
		ID: contacts[1].ID, MLSNumber: scenario.MLSNumber, Kind: "owner",
		Name: "Dana Ortiz", Phone: "+16175550142", Email: "dana@example.com", NotifySMS: true,
	}, contacts[1])
}

func TestListingContactWithoutAUsableChannelIsRefused(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	inputsByField := map[string][]testserver.JSON{
		"phone":     {{}, {"phone": "555-0142", "notifySms": true}, {"email": "dana@example.com", "notifySms": true}},
		"email":     {{"email": "dana@", "notifyEmail": true}, {"phone": "617 555 0142", "notifyEmail": true}},
		"notifySms": {{"phone": "617 555 0142", "email": "dana@example.com"}},
	}

	for expectedField, inputs := range inputsByField {
		for _, input := range inputs {
			input["kind"], input["name"] = "owner", "Dana Ortiz"
			scenario.ListingAgent.Post(scenario.ListingPath+"/contacts", input).RequireInvalidField(expectedField)
		}
	}
	assert.Equal(t, 1, scenario.CountRows("listing_contacts"))
}

func TestListingContactCannotBeAddedTwice(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)

	scenario.ListingAgent.Post(scenario.ListingPath+"/contacts", buildOccupantInput(scenario)).RequireInvalidField("name")
}

func TestListingWithOccupantApprovalKeepsItsLastConfirmingContact(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAgentOccupant)

	putOccupantField(scenario, "mustConfirm", false).RequireInvalidField("mustConfirm")
	scenario.ListingAgent.Delete(getOccupantPath(scenario)).RequireInvalidField("mustConfirm")
}

func TestListingContactWithANewEmailAnswersOnlyThroughANewLink(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAgentOccupant)
	showing := scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Tomorrow(10, 0))
	oldLinkPath := scenario.GetConfirmationPath(scenario.Occupant)
	scenario.ListingAgent.DecideShowing(showing.ID, "yes").RequireSuccess()

	putOccupantField(scenario, "email", "olivia@example.org").RequireSuccess()

	scenario.NewClient().Post(oldLinkPath, testserver.JSON{"decision": "yes"}).RequireError(http.StatusGone, "token_voided")
	newLinkPath := scenario.GetConfirmationPath(testserver.Contact{Email: "olivia@example.org"})
	scenario.NewClient().Post(newLinkPath, testserver.JSON{"decision": "yes"}).RequireSuccess()
	assert.Equal(t, openapi.ShowingStatusConfirmed, scenario.ShowingAgent.GetShowing(showing.ID).Status)
}

func TestListingContactKeepsTheirLinkWhenOnlyTheSpellingChanges(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAgentOccupant)
	scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Tomorrow(10, 0))
	linkPath := scenario.GetConfirmationPath(scenario.Occupant)

	putOccupantField(scenario, "email", " Olivia.Grant@Example.com").RequireSuccess()

	scenario.NewClient().Post(linkPath, testserver.JSON{"decision": "yes"}).RequireSuccess()
}

func TestListingContactRemovalVoidsTheirLink(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAgentOccupant)
	scenario.CreateOccupant(scenario.MLSNumber, "Dana Ortiz")
	scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Tomorrow(10, 0))
	linkPath := scenario.GetConfirmationPath(scenario.Occupant)

	scenario.ListingAgent.Delete(getOccupantPath(scenario)).RequireSuccess()

	scenario.NewClient().Post(linkPath, testserver.JSON{"decision": "yes"}).RequireError(http.StatusGone, "token_voided")
}

func TestListingContactRemovalLeavesARequestForTheListingAgentToApprove(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAgentOccupant)
	otherOccupant := scenario.CreateOccupant(scenario.MLSNumber, "Dana Ortiz")
	showing := scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Tomorrow(10, 0))
	scenario.NewClient().Post(scenario.GetConfirmationPath(otherOccupant), testserver.JSON{"decision": "yes"}).RequireSuccess()
	scenario.ListingAgent.DecideShowing(showing.ID, "yes").RequireSuccess()

	scenario.ListingAgent.Delete(getOccupantPath(scenario)).RequireSuccess()

	assert.Equal(t, openapi.ShowingStatusRequested, scenario.ShowingAgent.GetShowing(showing.ID).Status)
	scenario.ListingAgent.DecideShowing(showing.ID, "yes").RequireSuccess()
	assert.Equal(t, openapi.ShowingStatusConfirmed, scenario.ShowingAgent.GetShowing(showing.ID).Status)
}

func TestListingContactIsUnreachableUntilTheirPhoneOrEmailChanges(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	scenario.ExecuteSQL(`UPDATE listing_contacts SET is_unreachable = true`)

	assert.True(t, testserver.DecodeBody[openapi.ListingContact](putOccupantField(scenario, "name", "Liv Grant")).IsUnreachable)
	assert.False(t, testserver.DecodeBody[openapi.ListingContact](putOccupantField(scenario, "phone", "617 555 0142")).IsUnreachable)
}

func TestListingContactBeyondTheLimitIsRefused(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	for range 19 {
		scenario.CreateOccupant(scenario.MLSNumber, "Dana Ortiz")
	}
	input := testserver.JSON{"kind": "owner", "name": "Sam Reed", "email": "sam@example.com", "notifyEmail": true}

	scenario.ListingAgent.Post(scenario.ListingPath+"/contacts", input).RequireInvalidField("name")
}
