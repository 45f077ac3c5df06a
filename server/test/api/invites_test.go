package api_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/testserver"
)

const inviteLifetime = 14 * 24 * time.Hour

type inviteScenario struct {
	testserver.Scenario
	link       openapi.ClientLink
	token      string
	invitePath string
}

func startInviteScenario(t *testing.T) inviteScenario {
	t.Helper()
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	link := scenario.ListingAgent.InviteSeller("Sam Ortiz", scenario.MLSNumber)
	return inviteScenario{Scenario: scenario, link: link, token: scenario.GetInviteToken(link.Email), invitePath: buildClientPath(link) + "/invite"}
}

func (s inviteScenario) openPage(method string) testserver.Response {
	return s.NewClient().WithHeader("Accept", "text/html").SendRequest(method, "/invite/"+s.token, nil)
}

func TestInviteSurvivesALinkScannerAndWorksOnce(t *testing.T) {
	scenario := startInviteScenario(t)

	for _, method := range []string{http.MethodHead, http.MethodGet, http.MethodGet} {
		scenario.openPage(method).RequireSuccess()
	}

	scenario.SubmitInviteToken(scenario.token).RequireSuccess()
	scenario.SubmitInviteToken(scenario.token).RequireError(http.StatusGone, "token_used")
}

func TestInviteUsedConcurrentlyStartsOneSession(t *testing.T) {
	scenario := startInviteScenario(t)

	var requests sync.WaitGroup
	for range 8 {
		requests.Go(func() { scenario.SubmitInviteToken(scenario.token) })
	}
	requests.Wait()

	assert.Equal(t, 1, scenario.CountRows("sessions WHERE method = 'invite'"))
}

func TestInvitePageLeadsIntoTheApp(t *testing.T) {
	scenario := startInviteScenario(t)

	assert.Contains(t, scenario.openPage(http.MethodGet).Body, `href="keyhour://invite/`+scenario.token+`"`)
}

func TestInviteIsDescribedToTheApp(t *testing.T) {
	scenario := startInviteScenario(t)

	actual := testserver.DecodeBody[openapi.Invite](scenario.NewClient().Get("/invite/" + scenario.token))

	assert.Equal(t, openapi.Invite{
		ClientName: "Sam Ortiz", Kind: "seller", AgentName: "Marcus Chen", AgentOfficeName: "Harbor Realty", Address: "42 Lakeview Ave",
	}, actual)
}

func TestInvitePageSaysWhatToDoNextWhenTheLinkNoLongerWorks(t *testing.T) {
	for expectedText, invalidateInvite := range map[string]func(inviteScenario){
		"Sign in to Keyhour with your email": func(scenario inviteScenario) { scenario.SubmitInviteToken(scenario.token) },
		"Ask your agent to send a new one":   func(scenario inviteScenario) { scenario.Clock.AdvanceTime(inviteLifetime) },
		"Look for a newer email":             func(scenario inviteScenario) { scenario.ListingAgent.Delete(scenario.invitePath) },
	} {
		t.Run(expectedText, func(t *testing.T) {
			scenario := startInviteScenario(t)
			invalidateInvite(scenario)

			page := scenario.openPage(http.MethodGet)

			assert.Equal(t, http.StatusGone, page.Status)
			assert.Contains(t, page.Body, expectedText)
		})
	}
}

func TestInviteWithAnUnknownTokenIsNotFound(t *testing.T) {
	testserver.StartServer(t).SubmitInviteToken("UNKNOWN").RequireError(http.StatusNotFound, "not_found")
}

func TestInviteExpiresAfter14Days(t *testing.T) {
	scenario := startInviteScenario(t)
	scenario.Clock.AdvanceTime(inviteLifetime - time.Second)
	scenario.openPage(http.MethodGet).RequireSuccess()

	scenario.Clock.AdvanceTime(time.Second)

	scenario.SubmitInviteToken(scenario.token).RequireError(http.StatusGone, "token_expired")
	assert.EqualValues(t, "expired", getClientPage(scenario.ListingAgent, "").Items[0].InviteStatus)
}

func TestInviteResendVoidsTheEarlierInvite(t *testing.T) {
	scenario := startInviteScenario(t)

	scenario.ListingAgent.Post(scenario.invitePath, nil).RequireSuccess()

	scenario.SubmitInviteToken(scenario.token).RequireError(http.StatusGone, "token_voided")
	scenario.SubmitInviteToken(scenario.GetInviteToken(scenario.link.Email)).RequireSuccess()
}

func TestInviteOfARemovedClientIsVoid(t *testing.T) {
	scenario := startInviteScenario(t)

	scenario.ListingAgent.Delete(buildClientPath(scenario.link)).RequireSuccess()

	scenario.SubmitInviteToken(scenario.token).RequireError(http.StatusGone, "token_voided")
}

func TestInviteIsVoidOnceTheAccountHasAnotherEmail(t *testing.T) {
	scenario := startInviteScenario(t)

	scenario.ExecuteSQL(`UPDATE users SET email = 'new@example.com' WHERE email = $1`, scenario.link.Email)

	scenario.SubmitInviteToken(scenario.token).RequireError(http.StatusGone, "token_voided")
}

func TestInviteCannotBeRevokedOnceAccepted(t *testing.T) {
	scenario := startInviteScenario(t)
	scenario.SubmitInviteToken(scenario.token).RequireSuccess()

	scenario.ListingAgent.Delete(scenario.invitePath).RequireError(http.StatusConflict, "invalid_status")
}

func TestInviteIsSentAgainWhenARevokedClientIsAdded(t *testing.T) {
	scenario := startInviteScenario(t)
	scenario.ListingAgent.Delete(scenario.invitePath).RequireSuccess()

	scenario.ListingAgent.InviteSeller("Sam Ortiz", scenario.MLSNumber)

	scenario.SubmitInviteToken(scenario.GetInviteToken(scenario.link.Email)).RequireSuccess()
}

func TestInvitesToOneClientAreLimitedTo10AnHour(t *testing.T) {
	scenario := startInviteScenario(t)
	for range 9 {
		scenario.ListingAgent.Post(scenario.invitePath, nil).RequireSuccess()
	}

	scenario.ListingAgent.Post(scenario.invitePath, nil).RequireError(http.StatusTooManyRequests, "rate_limited")

	scenario.Clock.AdvanceTime(time.Hour)
	scenario.ListingAgent.Post(scenario.invitePath, nil).RequireSuccess()
}

func TestInvitesFromOneAgentAreLimitedTo100AnHour(t *testing.T) {
	scenario := startInviteScenario(t)
	scenario.ExecuteSQL(`INSERT INTO invites SELECT gen_random_uuid(), $1, $2 FROM generate_series(1, 99)`, scenario.link.ClientID, scenario.Clock.Now())

	response := scenario.ListingAgent.Post("/clients", testserver.JSON{"name": "Ben", "email": "ben@example.com", "kind": "buyer"})

	response.RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestInviteEmailIsRetried(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	scenario.Emails.FailNextSends(1)
	link := scenario.ShowingAgent.InviteBuyer("Ben Ito")
	scenario.WaitForJobs()

	scenario.Clock.AdvanceTime(time.Minute)

	scenario.SubmitInviteToken(scenario.GetInviteToken(link.Email)).RequireSuccess()
}

func TestInviteRevokedBeforeItsRetryIsNotSent(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	scenario.Emails.FailNextSends(1)
	link := scenario.ShowingAgent.InviteBuyer("Ben Ito")
	scenario.WaitForJobs()

	scenario.ShowingAgent.Delete(buildClientPath(link) + "/invite").RequireSuccess()
	scenario.Clock.AdvanceTime(time.Minute)

	assert.Empty(t, scenario.ListEmailsTo(link.Email))
}

func TestInviteTokenIsStoredOnlyAsAHash(t *testing.T) {
	scenario := startInviteScenario(t)

	assert.Equal(t, 1, scenario.CountRows("invite_tokens WHERE token_hash = sha256($1)", []byte(scenario.token)))
	assert.Zero(t, scenario.CountRows("river_job WHERE strpos(river_job::text, $1) > 0", scenario.token))
}

func TestInviteShowsMarkupInANameAsText(t *testing.T) {
	scenario := startInviteScenario(t)
	scenario.ListingAgent.Post("/clients", testserver.JSON{"name": "<i>Ben</i>", "email": "ben@example.com", "kind": "buyer"}).RequireSuccess()
	scenario.token = scenario.GetInviteToken("ben@example.com")

	assert.Contains(t, scenario.openPage(http.MethodGet).Body, "&lt;i&gt;Ben")
	assert.Contains(t, scenario.ListEmailsTo("ben@example.com")[0].HTML, "&lt;i&gt;Ben")
}
