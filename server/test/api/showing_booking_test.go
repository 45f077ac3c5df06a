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

func buildBookingInput(scenario testserver.Scenario, overrides testserver.JSON) testserver.JSON {
	input := testserver.JSON{"mlsNumber": scenario.MLSNumber, "start": testserver.Tomorrow(10, 0), "durationMin": 30}
	maps.Copy(input, overrides)
	return input
}

func TestAcceptance01AutoApproval(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAuto)

	assert.Equal(t, openapi.ShowingStatusConfirmed, scenario.getShowing().Status)
	assert.Contains(t, scenario.getLatestEmailSubject(scenario.Occupant.Email), "confirmed")
	assert.Len(t, scenario.ListSMSTo(scenario.Occupant.Phone), 1)
}

func TestAcceptance03MinimumNotice(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	scenario.ExecuteSQL(`UPDATE listings SET min_notice_min = 120`)

	response := scenario.ShowingAgent.RequestShowing(scenario.MLSNumber, scenario.Clock.Now().Add(time.Hour))

	assert.Contains(t, response.RequireError(http.StatusConflict, "minimum_notice").Message, "notice")
	assert.Zero(t, scenario.CountRows("showings"))
}

func TestBookingInAgentModeWaitsForListingAgentOnly(t *testing.T) {
	showing := startShowingScenario(t, store.ApprovalModeAgent).getShowing()

	assert.Equal(t, openapi.ShowingStatusRequested, showing.Status)
	require.Len(t, showing.Confirmations, 1)
	assert.Equal(t, openapi.ConfirmationPartyListingAgent, showing.Confirmations[0].Party)
}

func TestBookingAsksOnlyContactsWhoMustConfirm(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAgentOccupant)
	scenario.ExecuteSQL(`UPDATE listing_contacts SET must_confirm = false WHERE id = $1`, scenario.CreateOccupant(scenario.MLSNumber, "Owen Grant").ID)

	showing := scenario.ListingAgent.GetShowing(scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Tomorrow(10, 0)).ID)

	require.Len(t, showing.Confirmations, 2)
	assert.Equal(t, "Olivia Grant", showing.Confirmations[1].Name)
}

func TestBookingByListingAgentNeedsNoApprovalFromThemselves(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAgent)

	assert.Equal(t, openapi.ShowingStatusConfirmed, scenario.ListingAgent.BookShowing(scenario.MLSNumber, testserver.Tomorrow(10, 0)).Status)
}

func TestBookingByListingAgentStillWaitsForOccupant(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAgentOccupant)

	assert.Equal(t, openapi.ShowingStatusRequested, scenario.ListingAgent.BookShowing(scenario.MLSNumber, testserver.Tomorrow(10, 0)).Status)
}

func TestBookingByFiftyAgentsAtOnceRespectsMaxConcurrent(t *testing.T) {
	const agentCount = 50
	for _, maxConcurrent := range []int{1, 2} {
		t.Run(fmt.Sprint("maxConcurrent ", maxConcurrent), func(t *testing.T) {
			scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
			scenario.ExecuteSQL(`UPDATE listings SET max_concurrent = $1`, maxConcurrent)
			requests := make([]func() testserver.Response, agentCount)
			for index := range requests {
				agent := scenario.CreateAgent(fmt.Sprint("Agent ", index))
				requests[index] = func() testserver.Response {
					return agent.RequestShowing(scenario.MLSNumber, testserver.Tomorrow(10, 0))
				}
			}

			actual := raceShowingRequests(requests...)

			assert.Equal(t, map[int]int{http.StatusCreated: maxConcurrent, http.StatusConflict: agentCount - maxConcurrent}, actual)
			assert.Equal(t, maxConcurrent, scenario.CountRows("showings"))
		})
	}
}

func TestBookingRetryReturnsFirstShowingAndNotifiesOnce(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	client := scenario.ShowingAgent.WithHeader("Idempotency-Key", "key-1")

	first := client.BookShowing(scenario.MLSNumber, testserver.Tomorrow(10, 0))
	second := client.BookShowing(scenario.MLSNumber, testserver.Tomorrow(10, 0))

	assert.Equal(t, first, second)
	assert.Len(t, scenario.ListEmailsTo(scenario.Occupant.Email), 1)
}

func TestBookingRetriesAtOnceCreateOneShowing(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	sendRequest := func() testserver.Response {
		return scenario.ShowingAgent.WithHeader("Idempotency-Key", "key-1").RequestShowing(scenario.MLSNumber, testserver.Tomorrow(10, 0))
	}

	assert.Equal(t, map[int]int{http.StatusCreated: 3}, raceShowingRequests(sendRequest, sendRequest, sendRequest))
	assert.Equal(t, 1, scenario.CountRows("showings"))
}

func TestBookingKeyCannotBeReusedForAnotherTime(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	client := scenario.ShowingAgent.WithHeader("Idempotency-Key", "key-1")
	client.BookShowing(scenario.MLSNumber, testserver.Tomorrow(10, 0))

	client.RequestShowing(scenario.MLSNumber, testserver.Tomorrow(11, 0)).RequireError(http.StatusConflict, "idempotency_conflict")
}

func TestBookingRefusalReleasesItsKey(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	client := scenario.ShowingAgent.WithHeader("Idempotency-Key", "key-1")
	client.RequestShowing(scenario.MLSNumber, testserver.Tomorrow(20, 0)).RequireError(http.StatusConflict, "outside_hours")

	client.RequestShowing(scenario.MLSNumber, testserver.Tomorrow(10, 0)).RequireSuccess()
}

func TestBookingFromStalePickerIsRefusedOnEveryRoute(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAuto)
	scenario.ExecuteSQL(`UPDATE listings SET min_notice_min = 120`)
	scenario.Clock.SetTime(testserver.Today(10, 1))
	staleStart := testserver.Today(12, 0)
	operator := scenario.CreateOperator("Sam Reyes").OnBehalfOf(scenario.ShowingAgent)

	scenario.ShowingAgent.RequestShowing(scenario.MLSNumber, staleStart).RequireError(http.StatusConflict, "minimum_notice")
	scenario.ShowingAgent.RescheduleShowing(scenario.ShowingID, staleStart).RequireError(http.StatusConflict, "minimum_notice")
	operator.RequestShowing(scenario.MLSNumber, staleStart).RequireError(http.StatusConflict, "minimum_notice")
}

func TestBookingNamesTheInvalidField(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	invalidValues := testserver.JSON{
		"mlsNumber":      "",
		"start":          testserver.Tomorrow(10, 0).Add(time.Second),
		"durationMin":    20,
		"buyerClientId":  uuid.New(),
		"showingAgentId": uuid.New(),
	}

	for field, value := range invalidValues {
		scenario.ListingAgent.Post("/showings", buildBookingInput(scenario, testserver.JSON{field: value})).RequireInvalidField(field)
	}

	assert.Zero(t, scenario.CountRows("showings"))
}

func TestBookingUnknownListingIsNotFound(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)

	scenario.ShowingAgent.RequestShowing("0", testserver.Tomorrow(10, 0)).RequireError(http.StatusNotFound, "not_found")
}

func TestBookingShowsBuyerToShowingAgentOnly(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	buyerID := scenario.ShowingAgent.InviteBuyer("Dana Ortiz").ClientID

	showing := decodeShowing(scenario.ShowingAgent.Post("/showings", buildBookingInput(scenario, testserver.JSON{"buyerClientId": buyerID})))

	assert.Equal(t, "Dana Ortiz", showing.BuyerName)
	assert.Equal(t, &buyerID, showing.BuyerClientID)
	listingAgentView := scenario.ListingAgent.GetShowing(showing.ID)
	assert.Empty(t, listingAgentView.BuyerName)
	assert.Nil(t, listingAgentView.BuyerClientID)
}

func TestBookingRefusesAnotherAgentsBuyer(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	input := buildBookingInput(scenario, testserver.JSON{"buyerClientId": scenario.ListingAgent.InviteBuyer("Dana Ortiz").ClientID})

	scenario.ShowingAgent.Post("/showings", input).RequireInvalidField("buyerClientId")
}

func TestBookingForAnotherAgentCountsAsListingAgentsYes(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAgent)

	showing := decodeShowing(scenario.ListingAgent.Post("/showings", buildBookingInput(scenario, testserver.JSON{"showingAgentId": scenario.ShowingAgent.ID})))

	assert.Equal(t, scenario.ShowingAgent.ID, showing.ShowingAgentID)
	assert.Equal(t, openapi.ShowingStatusConfirmed, showing.Status)
}

func TestBookingForAnotherAgentNotifiesThemWhileOccupantDecides(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAgentOccupant)

	scenario.ListingAgent.Post("/showings", buildBookingInput(scenario, testserver.JSON{"showingAgentId": scenario.ShowingAgent.ID})).RequireSuccess()

	assert.Len(t, scenario.ListEmailsTo(scenario.ShowingAgent.Email), 1)
}

func TestBookingForAnotherAgentCannotNameTheirBuyer(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	input := buildBookingInput(scenario, testserver.JSON{"showingAgentId": scenario.ShowingAgent.ID, "buyerClientId": scenario.ShowingAgent.InviteBuyer("Dana Ortiz").ClientID})

	scenario.ListingAgent.Post("/showings", input).RequireInvalidField("buyerClientId")
}

func TestBookingAtTheLimitsOfTheCalendarIsRefused(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	expectedCodeByStart := map[string]openapi.ErrorCode{"0000-01-01T00:00:00Z": "minimum_notice", "9999-12-31T23:59:00Z": "outside_hours"}

	for start, expectedCode := range expectedCodeByStart {
		scenario.ShowingAgent.Post("/showings", buildBookingInput(scenario, testserver.JSON{"start": start})).RequireError(http.StatusConflict, expectedCode)
	}
}
