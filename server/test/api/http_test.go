package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/keyhour/keyhour/server/test/testserver"
)

func TestLivenessNeedsNoSession(t *testing.T) {
	testserver.StartServer(t).NewClient().Get("/healthz").RequireSuccess()
}

func TestReadinessSucceedsWithDatabase(t *testing.T) {
	testserver.StartServer(t).NewClient().Get("/readyz").RequireSuccess()
}

func TestMalformedBodyValueNamesField(t *testing.T) {
	scenario := testserver.StartScenario(t, "auto")
	invalidValues := testserver.JSON{"start": "tomorrow", "durationMin": 20, "buyerClientId": "Dana", "mlsNumber": 7}

	for field, value := range invalidValues {
		body := testserver.JSON{"mlsNumber": scenario.MLSNumber, "start": testserver.Tomorrow(10, 0), "durationMin": 30}
		body[field] = value
		scenario.ShowingAgent.Post("/showings", body).RequireInvalidField(field)
	}
}

func TestMissingBodyValueNamesField(t *testing.T) {
	agent := testserver.StartServer(t).CreateAgent("Priya Nair")

	agent.Post("/showings", testserver.JSON{"mlsNumber": "1", "durationMin": 30}).RequireInvalidField("start")
}

func TestMalformedQueryParameterIsNamed(t *testing.T) {
	agent := testserver.StartServer(t).CreateAgent("Priya Nair")

	agent.Get("/listings?minPrice=cheap").RequireInvalidField("minPrice")
}

func TestMissingQueryParameterIsNamed(t *testing.T) {
	agent := testserver.StartServer(t).CreateAgent("Priya Nair")

	agent.Get("/listings/1/slots?durationMin=30").RequireInvalidField("date")
}

func TestPageSizeIsBounded(t *testing.T) {
	agent := testserver.StartServer(t).CreateAgent("Priya Nair")

	agent.Get("/listings?limit=101").RequireInvalidField("limit")
}

func TestMalformedIDIsNotFound(t *testing.T) {
	agent := testserver.StartServer(t).CreateAgent("Priya Nair")

	agent.Get("/showings/42").RequireError(http.StatusNotFound, "not_found")
}

func TestDeeplyNestedBodyIsRefused(t *testing.T) {
	client := testserver.StartServer(t).NewClient()

	client.Post("/auth/login", strings.Repeat("[", 100_000)).RequireError(http.StatusBadRequest, "invalid_input")
}

func TestBodyOverOneMegabyteIsRefused(t *testing.T) {
	client := testserver.StartServer(t).NewClient()

	response := client.Post("/auth/login", testserver.JSON{"email": strings.Repeat("a", 1<<20)})

	response.RequireError(http.StatusRequestEntityTooLarge, "body_too_large")
}
