package api_test

import (
	"errors"
	"maps"
	"net/http"
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/testserver"
)

// closeCodeOffset is the difference between a WebSocket close code, such as 4401, and its HTTP status.
const closeCodeOffset = 4000

// authorizationCaller is a column of the authorization table.
type authorizationCaller struct {
	name string
	// user is nil for the anonymous caller.
	user            *testserver.User
	isInviteSession bool
	onBehalfOf      *testserver.User
	// buyerClientID is a buyer of the agent that the caller is or acts for.
	buyerClientID uuid.UUID
}

type authorizationScenario struct {
	testserver.Scenario
	t                *testing.T
	callers          []authorizationCaller
	buyer            testserver.PortalUser
	seller           testserver.PortalUser
	deactivatedAgent testserver.User
}

func startAuthorizationScenario(t *testing.T) authorizationScenario {
	t.Helper()
	scenario := testserver.StartScenario(t, store.ApprovalModeAgent)
	unrelatedAgent, deactivatedAgent, operator := scenario.CreateAgent("Tom Becker"), scenario.CreateAgent("Lena Fox"), scenario.CreateOperator("Dana Cole")
	require.NoError(t, scenario.App.Showings.DeactivateUser(t.Context(), deactivatedAgent.ID))
	buyer := scenario.AcceptInvite(scenario.ShowingAgent.InviteBuyer("Ben Ito"))
	seller := scenario.AcceptInvite(scenario.ListingAgent.InviteSeller("Sam Ortiz", scenario.MLSNumber))

	agents := []authorizationCaller{
		{name: "unrelated", user: &unrelatedAgent, buyerClientID: unrelatedAgent.InviteBuyer("Cara Diaz").ClientID},
		{name: "showing", user: &scenario.ShowingAgent, buyerClientID: buyer.Link.ClientID},
		{name: "listing", user: &scenario.ListingAgent, buyerClientID: scenario.ListingAgent.InviteBuyer("Eli Park").ClientID},
	}
	callers := []authorizationCaller{
		{name: "anonymous"},
		{name: "buyer", user: &buyer.User, isInviteSession: true},
		{name: "seller", user: &seller.User},
		{name: "invited", user: &scenario.ListingAgent, isInviteSession: true},
		{name: "operator", user: &operator},
		{name: "deactivated", user: &deactivatedAgent},
	}
	for _, agent := range agents {
		operatorForAgent := authorizationCaller{name: "op:" + agent.name, user: &operator, onBehalfOf: agent.user, buyerClientID: agent.buyerClientID}
		callers = append(callers, agent, operatorForAgent)
	}
	return authorizationScenario{Scenario: scenario, t: t, callers: callers, buyer: buyer, seller: seller, deactivatedAgent: deactivatedAgent}
}

func (s authorizationScenario) selectCallers(names ...string) []authorizationCaller {
	callers := make([]authorizationCaller, len(names))
	for index, name := range names {
		callers[index] = s.callers[slices.IndexFunc(s.callers, func(caller authorizationCaller) bool { return caller.name == name })]
	}
	return callers
}

// signIn starts a session for one request, because some requests revoke sessions.
func (s authorizationScenario) signIn(caller authorizationCaller) (token string) {
	switch {
	case caller.user == nil:
		return ""
	case caller.isInviteSession:
		return s.CreateSession(caller.user.ID, store.SignInMethodInvite)
	default:
		return s.CreateSession(caller.user.ID, store.SignInMethodCode)
	}
}

// sendRequest returns the outcome as the table writes it, and the response body.
func (s authorizationScenario) sendRequest(caller authorizationCaller, row authorizationRow, request authorizationRequest) (outcome, body string) {
	s.t.Helper()
	if row.OperationID == "streamEvents" {
		return s.connectToEvents(caller)
	}
	client := s.NewClient()
	if caller.user != nil {
		client = client.WithToken(s.signIn(caller))
	}
	if caller.onBehalfOf != nil {
		client = client.OnBehalfOf(*caller.onBehalfOf)
	}
	response := client.SendRequest(row.method, request.buildPath(row), request.buildBody(row, caller))
	if response.Status < http.StatusMultipleChoices {
		return outcomeOK, response.Body
	}
	return strconv.Itoa(response.Status), response.Body
}

func (s authorizationScenario) connectToEvents(caller authorizationCaller) (outcome, body string) {
	credentials := testserver.JSON{"token": s.signIn(caller)}
	if caller.onBehalfOf != nil {
		credentials["onBehalfOf"] = caller.onBehalfOf.ID
	}
	_, message, err := s.DialEvents(credentials).Socket.ReadMessage()
	if closeError, ok := errors.AsType[*websocket.CloseError](err); ok {
		return strconv.Itoa(closeError.Code - closeCodeOffset), closeError.Text
	}
	require.NoError(s.t, err)
	return outcomeOK, string(message)
}

// authorizationRequest holds the values that replace those of an operation's generated example.
type authorizationRequest struct {
	mlsNumber string
	id        uuid.UUID
	token     string
	query     string
	fields    testserver.JSON
	// usesOwnBuyer sets buyerClientId per caller, because an agent can name only their own buyer.
	usesOwnBuyer bool
}

func (r authorizationRequest) buildPath(row authorizationRow) string {
	path := strings.NewReplacer("{mls}", r.mlsNumber, "{id}", r.id.String(), "{token}", r.token).Replace(row.path)
	return path + "?" + testserver.BuildExampleQuery(row.Operation) + "&" + r.query
}

func (r authorizationRequest) buildBody(row authorizationRow, caller authorizationCaller) any {
	body, hasBody := testserver.BuildExampleBody(row.Operation).(testserver.JSON)
	if !hasBody {
		return nil
	}
	maps.Copy(body, r.fields)
	if r.usesOwnBuyer && caller.buyerClientID != uuid.Nil {
		body["buyerClientId"] = caller.buyerClientID
	}
	return body
}
