package api_test

import (
	"fmt"
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/testserver"
)

func buildBookingInput(s testserver.Scenario, overrides testserver.JSON) testserver.JSON {
	input := testserver.JSON{"mlsNumber": s.MLSNumber, "start": testserver.Tomorrow(10, 0), "durationMin": 30}
	maps.Copy(input, overrides)
	return input
}

func addBookingBuyer(s testserver.Scenario, agent testserver.User) uuid.UUID {
	clientID, buyer := uuid.New(), s.CreateUser(store.UserRoleClient, "Dana Ortiz")
	s.ExecuteSQL(`INSERT INTO clients (id, agent_id, user_id, name, email) VALUES ($1, $2, $3, $4, $5)`,
		clientID, agent.ID, buyer.ID, buyer.Name, buyer.Email)
	s.ExecuteSQL(`INSERT INTO client_links (id, client_id, kind, invited_at) VALUES ($1, $1, 'buyer', $2)`, clientID, s.Clock.Now())
	return clientID
}

func TestAcceptance01AutoApproval(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAuto)

	assert.Equal(t, openapi.ShowingStatusConfirmed, s.getShowing().Status)
	assert.Contains(t, s.getLatestEmailSubject(s.Occupant.Email), "confirmed")
	assert.Len(t, s.ListSMSTo(s.Occupant.Phone), 1)
}

func TestAcceptance03MinimumNotice(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAuto)
	s.ExecuteSQL(`UPDATE listings SET min_notice_min = 120`)

	response := s.ShowingAgent.RequestShowing(s.MLSNumber, s.Clock.Now().Add(time.Hour))

	assert.Contains(t, response.RequireError(http.StatusConflict, "minimum_notice").Message, "notice")
	assert.Zero(t, s.CountRows("showings"))
}

func TestBookingInAgentModeWaitsForListingAgentOnly(t *testing.T) {
	showing := startShowingScenario(t, store.ApprovalModeAgent).getShowing()

	assert.Equal(t, openapi.ShowingStatusRequested, showing.Status)
	require.Len(t, showing.Confirmations, 1)
	assert.Equal(t, openapi.ConfirmationPartyListingAgent, showing.Confirmations[0].Party)
}

func TestBookingAsksOnlyContactsWhoMustConfirm(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAgentOccupant)
	s.ExecuteSQL(`UPDATE listing_contacts SET must_confirm = false WHERE id = $1`, s.CreateOccupant(s.MLSNumber, "Owen Grant").ID)

	showing := s.ListingAgent.GetShowing(s.ShowingAgent.BookShowing(s.MLSNumber, testserver.Tomorrow(10, 0)).ID)

	require.Len(t, showing.Confirmations, 2)
	assert.Equal(t, "Olivia Grant", showing.Confirmations[1].Name)
}

func TestBookingByListingAgentNeedsNoApprovalFromThemselves(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAgent)

	assert.Equal(t, openapi.ShowingStatusConfirmed, s.ListingAgent.BookShowing(s.MLSNumber, testserver.Tomorrow(10, 0)).Status)
}

func TestBookingByListingAgentStillWaitsForOccupant(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAgentOccupant)

	assert.Equal(t, openapi.ShowingStatusRequested, s.ListingAgent.BookShowing(s.MLSNumber, testserver.Tomorrow(10, 0)).Status)
}

func TestBookingByFiftyAgentsAtOnceRespectsMaxConcurrent(t *testing.T) {
	const agentCount = 50
	for _, maxConcurrent := range []int{1, 2} {
		t.Run(fmt.Sprint("maxConcurrent ", maxConcurrent), func(t *testing.T) {
			s := testserver.StartScenario(t, store.ApprovalModeAuto)
			s.ExecuteSQL(`UPDATE listings SET max_concurrent = $1`, maxConcurrent)
			requests := make([]func() testserver.Response, agentCount)
			for index := range requests {
				agent := s.CreateAgent(fmt.Sprint("Agent ", index))
				requests[index] = func() testserver.Response { return agent.RequestShowing(s.MLSNumber, testserver.Tomorrow(10, 0)) }
			}

			actual := raceShowingRequests(requests...)

			assert.Equal(t, map[int]int{http.StatusCreated: maxConcurrent, http.StatusConflict: agentCount - maxConcurrent}, actual)
			assert.Equal(t, maxConcurrent, s.CountRows("showings"))
		})
	}
}

func TestBookingRetryReturnsFirstShowingAndNotifiesOnce(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAuto)
	client := s.ShowingAgent.WithHeader("Idempotency-Key", "key-1")

	first := client.BookShowing(s.MLSNumber, testserver.Tomorrow(10, 0))
	second := client.BookShowing(s.MLSNumber, testserver.Tomorrow(10, 0))

	assert.Equal(t, first, second)
	assert.Len(t, s.ListEmailsTo(s.Occupant.Email), 1)
}

func TestBookingRetriesAtOnceCreateOneShowing(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAuto)
	sendRequest := func() testserver.Response {
		return s.ShowingAgent.WithHeader("Idempotency-Key", "key-1").RequestShowing(s.MLSNumber, testserver.Tomorrow(10, 0))
	}

	assert.Equal(t, map[int]int{http.StatusCreated: 3}, raceShowingRequests(sendRequest, sendRequest, sendRequest))
	assert.Equal(t, 1, s.CountRows("showings"))
}

func TestBookingKeyCannotBeReusedForAnotherTime(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAuto)
	client := s.ShowingAgent.WithHeader("Idempotency-Key", "key-1")
	client.BookShowing(s.MLSNumber, testserver.Tomorrow(10, 0))

	client.RequestShowing(s.MLSNumber, testserver.Tomorrow(11, 0)).RequireError(http.StatusConflict, "idempotency_conflict")
}

func TestBookingRefusalReleasesItsKey(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAuto)
	client := s.ShowingAgent.WithHeader("Idempotency-Key", "key-1")
	client.RequestShowing(s.MLSNumber, testserver.Tomorrow(20, 0)).RequireError(http.StatusConflict, "outside_hours")

	client.RequestShowing(s.MLSNumber, testserver.Tomorrow(10, 0)).RequireSuccess()
}

func TestBookingFromStalePickerIsRefusedOnEveryRoute(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAuto)
	s.ExecuteSQL(`UPDATE listings SET min_notice_min = 120`)
	s.Clock.SetTime(testserver.Today(10, 1))
	staleStart := testserver.Today(12, 0)
	operator := s.CreateOperator("Sam Reyes").OnBehalfOf(s.ShowingAgent)

	s.ShowingAgent.RequestShowing(s.MLSNumber, staleStart).RequireError(http.StatusConflict, "minimum_notice")
	s.ShowingAgent.RescheduleShowing(s.ShowingID, staleStart).RequireError(http.StatusConflict, "minimum_notice")
	operator.RequestShowing(s.MLSNumber, staleStart).RequireError(http.StatusConflict, "minimum_notice")
}

func TestBookingNamesTheInvalidField(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAuto)
	invalidValues := testserver.JSON{
		"mlsNumber":      "",
		"start":          testserver.Tomorrow(10, 0).Add(time.Second),
		"durationMin":    20,
		"buyerClientId":  uuid.New(),
		"showingAgentId": uuid.New(),
	}

	for field, value := range invalidValues {
		s.ListingAgent.Post("/showings", buildBookingInput(s, testserver.JSON{field: value})).RequireInvalidField(field)
	}

	assert.Zero(t, s.CountRows("showings"))
}

func TestBookingUnknownListingIsNotFound(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAuto)

	s.ShowingAgent.RequestShowing("0", testserver.Tomorrow(10, 0)).RequireError(http.StatusNotFound, "not_found")
}

func TestBookingShowsBuyerToShowingAgentOnly(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAuto)
	buyerID := addBookingBuyer(s, s.ShowingAgent)

	showing := decodeShowing(s.ShowingAgent.Post("/showings", buildBookingInput(s, testserver.JSON{"buyerClientId": buyerID})))

	assert.Equal(t, "Dana Ortiz", showing.BuyerName)
	assert.Equal(t, &buyerID, showing.BuyerClientID)
	listingAgentView := s.ListingAgent.GetShowing(showing.ID)
	assert.Empty(t, listingAgentView.BuyerName)
	assert.Nil(t, listingAgentView.BuyerClientID)
}

func TestBookingRefusesAnotherAgentsBuyer(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAuto)
	input := buildBookingInput(s, testserver.JSON{"buyerClientId": addBookingBuyer(s, s.ListingAgent)})

	s.ShowingAgent.Post("/showings", input).RequireInvalidField("buyerClientId")
}

func TestBookingForAnotherAgentCountsAsListingAgentsYes(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAgent)

	showing := decodeShowing(s.ListingAgent.Post("/showings", buildBookingInput(s, testserver.JSON{"showingAgentId": s.ShowingAgent.ID})))

	assert.Equal(t, s.ShowingAgent.ID, showing.ShowingAgentID)
	assert.Equal(t, openapi.ShowingStatusConfirmed, showing.Status)
}

func TestBookingForAnotherAgentNotifiesThemWhileOccupantDecides(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAgentOccupant)

	s.ListingAgent.Post("/showings", buildBookingInput(s, testserver.JSON{"showingAgentId": s.ShowingAgent.ID})).RequireSuccess()

	assert.Len(t, s.ListEmailsTo(s.ShowingAgent.Email), 1)
}

func TestBookingForAnotherAgentCannotNameTheirBuyer(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAuto)
	input := buildBookingInput(s, testserver.JSON{"showingAgentId": s.ShowingAgent.ID, "buyerClientId": addBookingBuyer(s, s.ShowingAgent)})

	s.ListingAgent.Post("/showings", input).RequireInvalidField("buyerClientId")
}

func TestBookingAtTheLimitsOfTheCalendarIsRefused(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAuto)
	expectedCodeByStart := map[string]openapi.ErrorCode{"0000-01-01T00:00:00Z": "minimum_notice", "9999-12-31T23:59:00Z": "outside_hours"}

	for start, expectedCode := range expectedCodeByStart {
		s.ShowingAgent.Post("/showings", buildBookingInput(s, testserver.JSON{"start": start})).RequireError(http.StatusConflict, expectedCode)
	}
}
