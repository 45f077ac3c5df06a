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
	s := testserver.StartScenario(t, store.ApprovalModeAuto)
	s.ListingAgent.InviteBuyer("Ben Ito")
	s.ListingAgent.InviteSeller("Sam Ortiz", s.MLSNumber)

	for query, expected := range map[string][]string{
		"kind=buyer": {"Ben Ito"}, "mlsNumber=" + s.MLSNumber: {"Sam Ortiz"}, "query=+ORTI": {"Sam Ortiz"}, "query=%25": nil,
	} {
		assert.Equal(t, expected, listClientNames(s.ListingAgent, query), query)
	}
}

func TestClientOfAnotherAgentIsNotListed(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAuto)
	s.ShowingAgent.InviteBuyer("Ben Ito")

	assert.Empty(t, listClientNames(s.ListingAgent, ""))
}

func TestClientAddedTwiceHasOneLinkAndOneInvite(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAuto)
	expected := s.ShowingAgent.InviteBuyer("Ben Ito")

	response := s.ShowingAgent.Post("/clients", testserver.JSON{"name": " Ben  Ito", "email": " Ben.Ito@Example.com ", "kind": "buyer"})

	assert.Equal(t, expected, testserver.DecodeBody[openapi.ClientLink](response))
	assert.Len(t, s.ListEmailsTo(expected.Email), 1)
}

func TestClientAddedConcurrentlyHasOneLinkAndOneInvite(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAuto)

	var requests sync.WaitGroup
	for range 8 {
		requests.Go(func() { s.ShowingAgent.InviteBuyer("Ben Ito") })
	}
	requests.Wait()

	assert.Equal(t, []string{"Ben Ito"}, listClientNames(s.ShowingAgent, ""))
	assert.Len(t, s.ListEmailsTo("ben.ito@example.com"), 1)
}

func TestClientAdditionDoesNotChangeAnExistingAccount(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAuto)
	expected := testserver.DecodeBody[openapi.User](s.ListingAgent.Get("/me"))
	expected.HasPortal = true

	s.ShowingAgent.Post("/clients", testserver.JSON{"name": "Other Name", "email": s.ListingAgent.Email, "kind": "buyer"}).RequireSuccess()

	assert.Equal(t, expected, testserver.DecodeBody[openapi.User](s.ListingAgent.Get("/me")))
}

func TestClientAdditionDoesNotRevealAnExistingAccount(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAuto)

	response := s.ShowingAgent.Post("/clients", testserver.JSON{"name": "Other Name", "email": s.ListingAgent.Email, "kind": "buyer"})

	link := testserver.DecodeBody[openapi.ClientLink](response)
	assert.Equal(t, "Other Name", link.Name)
	assert.EqualValues(t, "sent", link.InviteStatus)
	assert.NotContains(t, response.Body, s.ListingAgent.ID.String())
}

func TestClientWithAnInvalidFieldIsNotStored(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAuto)

	for expectedField, body := range map[string]testserver.JSON{
		"name":      {"name": " ", "email": "ben@example.com", "kind": "buyer"},
		"email":     {"name": "Ben", "email": "ben@example", "kind": "buyer"},
		"kind":      {"name": "Ben", "email": "ben@example.com", "kind": "tenant"},
		"mlsNumber": {"name": "Ben", "email": "ben@example.com", "kind": "seller"},
	} {
		s.ListingAgent.Post("/clients", body).RequireInvalidField(expectedField)
	}
	assert.Zero(t, s.CountRows("clients"))
}

func TestClientAddedByAnOperatorIsAuditedAndReportedToTheAgent(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAuto)
	operator := s.CreateOperator("Dana Cole")

	operator.OnBehalfOf(s.ShowingAgent).InviteBuyer("Ben Ito")

	assert.Equal(t, 1, s.CountRows("audit_log WHERE action = 'client.add' AND actor_id = $1 AND on_behalf_of = $2", operator.ID, s.ShowingAgent.ID))
	assert.Len(t, s.ListEmailsTo(s.ShowingAgent.Email), 1)
}
