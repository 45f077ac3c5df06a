package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/test/testserver"
)

func (s showingScenario) newBrowser() testserver.Client {
	return s.NewClient().
		WithHeader("Accept", "text/html,application/xhtml+xml,*/*;q=0.8").
		WithHeader("Content-Type", "application/x-www-form-urlencoded")
}

func TestAcceptance11ExpiredToken(t *testing.T) {
	scenario, path := startConfirmationScenario(t)
	scenario.Clock.SetTime(testserver.Tomorrow(10, 0))

	response := scenario.newBrowser().Get(path)

	assert.Equal(t, http.StatusGone, response.Status)
	assert.Contains(t, response.Body, "<h1>This showing has passed.</h1>")
}

func TestConfirmationPageNamesDayInListingZone(t *testing.T) {
	scenario, path := startConfirmationScenario(t)
	nowByExpectedDay := map[string]time.Time{
		"today":      testserver.Tomorrow(0, 0),
		"tomorrow":   testserver.Today(23, 59),
		"on Tuesday": testserver.Tomorrow(12, 0).AddDate(0, 0, -6),
		"on June 15": testserver.Tomorrow(12, 0).AddDate(0, 0, -7),
	}

	for expectedDay, now := range nowByExpectedDay {
		scenario.Clock.SetTime(now)

		assert.Contains(t, scenario.newBrowser().Get(path).Body, "Can an agent show your home "+expectedDay+"?")
	}
}

func TestConfirmationPageShowsTimeInListingZone(t *testing.T) {
	scenario, path := startConfirmationScenario(t)

	assert.Contains(t, scenario.newBrowser().Get(path).Body, "10:00 – 10:30 AM CDT")
}

func TestConfirmationPageFormRecordsAnswer(t *testing.T) {
	scenario, path := startConfirmationScenario(t)
	scenario.ListingAgent.DecideShowing(scenario.ShowingID, "yes").RequireSuccess()

	response := scenario.newBrowser().Post(path, "decision=yes")

	assert.Equal(t, http.StatusOK, response.Status)
	assert.Contains(t, response.Body, "This showing is confirmed")
	assert.Equal(t, openapi.ShowingStatusConfirmed, scenario.getShowing().Status)
}

func TestConfirmationPageOfUsedLinkShowsDecisionWithoutForm(t *testing.T) {
	scenario, path := startConfirmationScenario(t)
	scenario.newBrowser().Post(path, "decision=no").RequireSuccess()

	response := scenario.newBrowser().Get(path)

	assert.Equal(t, http.StatusGone, response.Status)
	assert.Contains(t, response.Body, "You said no.")
	assert.NotContains(t, response.Body, "<form")
}

func TestConfirmationPageExplainsUnknownLink(t *testing.T) {
	scenario, path := startConfirmationScenario(t)

	response := scenario.newBrowser().Get(path[:len(path)-1])

	assert.Equal(t, http.StatusNotFound, response.Status)
	assert.Contains(t, response.Body, "recognize this link")
}

func TestConfirmationPageIsNotCachedFramedOrSentAsReferrer(t *testing.T) {
	scenario, path := startConfirmationScenario(t)

	header := scenario.newBrowser().Get(path).Header

	assert.Equal(t, "no-store", header.Get("Cache-Control"))
	assert.Equal(t, "no-referrer", header.Get("Referrer-Policy"))
	assert.Regexp(t, `^default-src 'none';.*frame-ancestors 'none'`, header.Get("Content-Security-Policy"))
}

func TestConfirmationPageEscapesFeedText(t *testing.T) {
	scenario, path := startConfirmationScenario(t)
	scenario.ExecuteSQL(`UPDATE listings SET address = '<b>42</b> Lakeview', photos = ARRAY['javascript:void(0)']`)

	body := scenario.newBrowser().Get(path).Body

	assert.Contains(t, body, "&lt;b&gt;42&lt;/b&gt; Lakeview")
	assert.NotContains(t, body, "javascript:")
}
