package api_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/testserver"
)

func buildClientPath(link openapi.ClientLink) string {
	return "/clients/" + link.ID.String()
}

func getClientPage(agent testserver.User, query string) openapi.ClientLinkPage {
	return testserver.DecodeBody[openapi.ClientLinkPage](agent.Get("/clients?" + query))
}

func listClientNames(agent testserver.User, query string) []string {
	var names []string
	for _, link := range getClientPage(agent, query).Items {
		names = append(names, link.Name)
	}
	return names
}

func TestClientsArePagedByNameWithoutRegardToCase(t *testing.T) {
	agent := testserver.StartServer(t).CreateAgent("Priya Nair")
	for _, name := range []string{"Cara Diaz", "ben Ito", "Ada Lee"} {
		agent.InviteBuyer(name)
	}

	cursor := *getClientPage(agent, "limit=2").NextCursor

	assert.Equal(t, []string{"Ada Lee", "ben Ito"}, listClientNames(agent, "limit=2"))
	assert.Equal(t, []string{"Cara Diaz"}, listClientNames(agent, "limit=2&cursor="+cursor))
}

func TestClientsAreFiltered(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	scenario.ListingAgent.InviteBuyer("Ben Ito")
	scenario.ListingAgent.InviteSeller("Sam Ortiz", scenario.MLSNumber)

	for query, expected := range map[string][]string{
		"kind=buyer": {"Ben Ito"}, "mlsNumber=" + scenario.MLSNumber: {"Sam Ortiz"}, "query=+ORTI": {"Sam Ortiz"}, "query=%25": nil,
	} {
		assert.Equal(t, expected, listClientNames(scenario.ListingAgent, query), query)
	}
}

func TestClientOfAnotherAgentIsNotListed(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	scenario.ShowingAgent.InviteBuyer("Ben Ito")

	assert.Empty(t, listClientNames(scenario.ListingAgent, ""))
}

func TestClientAddedTwiceHasOneLinkAndOneInvite(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	expected := scenario.ShowingAgent.InviteBuyer("Ben Ito")

	response := scenario.ShowingAgent.Post("/clients", testserver.JSON{"name": " Ben  Ito", "email": " Ben.Ito@Example.com ", "kind": "buyer"})

	assert.Equal(t, expected, testserver.DecodeBody[openapi.ClientLink](response))
	assert.Len(t, scenario.ListEmailsTo(expected.Email), 1)
}

func TestClientAddedConcurrentlyHasOneLinkAndOneInvite(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)

	var requests sync.WaitGroup
	for range 8 {
		requests.Go(func() { scenario.ShowingAgent.InviteBuyer("Ben Ito") })
	}
	requests.Wait()

	assert.Equal(t, []string{"Ben Ito"}, listClientNames(scenario.ShowingAgent, ""))
	assert.Len(t, scenario.ListEmailsTo("ben.ito@example.com"), 1)
}

func TestClientAdditionDoesNotChangeAnExistingAccount(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	expected := testserver.DecodeBody[openapi.User](scenario.ListingAgent.Get("/me"))
	expected.HasPortal = true

	scenario.ShowingAgent.Post("/clients", testserver.JSON{"name": "Other Name", "email": scenario.ListingAgent.Email, "kind": "buyer"}).RequireSuccess()

	assert.Equal(t, expected, testserver.DecodeBody[openapi.User](scenario.ListingAgent.Get("/me")))
}

func TestClientAdditionDoesNotRevealAnExistingAccount(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)

	response := scenario.ShowingAgent.Post("/clients", testserver.JSON{"name": "Other Name", "email": scenario.ListingAgent.Email, "kind": "buyer"})

	link := testserver.DecodeBody[openapi.ClientLink](response)
	assert.Equal(t, "Other Name", link.Name)
	assert.EqualValues(t, "sent", link.InviteStatus)
	assert.NotContains(t, response.Body, scenario.ListingAgent.ID.String())
}

func TestClientWithAnInvalidFieldIsNotStored(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)

	for expectedField, body := range map[string]testserver.JSON{
		"name":      {"name": " ", "email": "ben@example.com", "kind": "buyer"},
		"email":     {"name": "Ben", "email": "ben@example", "kind": "buyer"},
		"kind":      {"name": "Ben", "email": "ben@example.com", "kind": "tenant"},
		"mlsNumber": {"name": "Ben", "email": "ben@example.com", "kind": "seller"},
	} {
		scenario.ListingAgent.Post("/clients", body).RequireInvalidField(expectedField)
	}
	assert.Zero(t, scenario.CountRows("clients"))
}

func TestClientAddedByAnOperatorIsAudited(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	operator := scenario.CreateOperator("Dana Cole")

	operator.OnBehalfOf(scenario.ShowingAgent).InviteBuyer("Ben Ito")

	assert.Equal(t, 1, scenario.CountRows("audit_log WHERE action = 'client.add' AND actor_id = $1 AND on_behalf_of = $2", operator.ID, scenario.ShowingAgent.ID))
}

func TestClientAddedByAnOperatorIsReportedToTheAgent(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	operator := scenario.CreateOperator("Dana Cole")

	operator.OnBehalfOf(scenario.ShowingAgent).InviteBuyer("Ben Ito")

	assert.Len(t, scenario.ListEmailsTo(scenario.ShowingAgent.Email), 1)
}
