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
	s, path := startConfirmationScenario(t)
	s.Clock.SetTime(testserver.Tomorrow(10, 0))

	response := s.newBrowser().Get(path)

	assert.Equal(t, http.StatusGone, response.Status)
	assert.Contains(t, response.Body, "<h1>This showing has passed.</h1>")
}

func TestConfirmationPageNamesDayInListingZone(t *testing.T) {
	s, path := startConfirmationScenario(t)
	nowByExpectedDay := map[string]time.Time{
		"today":      testserver.Tomorrow(0, 0),
		"tomorrow":   testserver.Today(23, 59),
		"on Tuesday": testserver.Tomorrow(12, 0).AddDate(0, 0, -6),
		"on June 15": testserver.Tomorrow(12, 0).AddDate(0, 0, -7),
	}

	for expectedDay, now := range nowByExpectedDay {
		s.Clock.SetTime(now)

		assert.Contains(t, s.newBrowser().Get(path).Body, "Can an agent show your home "+expectedDay+"?")
	}
}

func TestConfirmationPageShowsTimeInListingZone(t *testing.T) {
	s, path := startConfirmationScenario(t)

	assert.Contains(t, s.newBrowser().Get(path).Body, "10:00 – 10:30 AM CDT")
}

func TestConfirmationPageFormRecordsAnswer(t *testing.T) {
	s, path := startConfirmationScenario(t)
	s.ListingAgent.DecideShowing(s.ShowingID, "yes").RequireSuccess()

	response := s.newBrowser().Post(path, "decision=yes")

	assert.Equal(t, http.StatusOK, response.Status)
	assert.Contains(t, response.Body, "This showing is confirmed")
	assert.Equal(t, openapi.ShowingStatusConfirmed, s.getShowing().Status)
}

func TestConfirmationPageOfUsedLinkShowsDecisionWithoutForm(t *testing.T) {
	s, path := startConfirmationScenario(t)
	s.newBrowser().Post(path, "decision=no").RequireSuccess()

	response := s.newBrowser().Get(path)

	assert.Equal(t, http.StatusGone, response.Status)
	assert.Contains(t, response.Body, "You said no.")
	assert.NotContains(t, response.Body, "<form")
}

func TestConfirmationPageExplainsUnknownLink(t *testing.T) {
	s, path := startConfirmationScenario(t)

	response := s.newBrowser().Get(path[:len(path)-1])

	assert.Equal(t, http.StatusNotFound, response.Status)
	assert.Contains(t, response.Body, "recognize this link")
}

func TestConfirmationPageIsNotCachedFramedOrSentAsReferrer(t *testing.T) {
	s, path := startConfirmationScenario(t)

	header := s.newBrowser().Get(path).Header

	assert.Equal(t, "no-store", header.Get("Cache-Control"))
	assert.Equal(t, "no-referrer", header.Get("Referrer-Policy"))
	assert.Regexp(t, `^default-src 'none';.*frame-ancestors 'none'`, header.Get("Content-Security-Policy"))
}

func TestConfirmationPageEscapesFeedText(t *testing.T) {
	s, path := startConfirmationScenario(t)
	s.ExecuteSQL(`UPDATE listings SET address = '<b>42</b> Lakeview', photos = ARRAY['javascript:void(0)']`)

	body := s.newBrowser().Get(path).Body

	assert.Contains(t, body, "&lt;b&gt;42&lt;/b&gt; Lakeview")
	assert.NotContains(t, body, "javascript:")
}
