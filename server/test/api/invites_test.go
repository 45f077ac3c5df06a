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
	s := testserver.StartScenario(t, store.ApprovalModeAuto)
	link := s.ListingAgent.InviteSeller("Sam Ortiz", s.MLSNumber)
	return inviteScenario{Scenario: s, link: link, token: s.GetInviteToken(link.Email), invitePath: buildClientPath(link) + "/invite"}
}

func (s inviteScenario) openPage(method string) testserver.Response {
	return s.NewClient().WithHeader("Accept", "text/html").SendRequest(method, "/invite/"+s.token, nil)
}

func TestInviteSurvivesALinkScannerAndWorksOnce(t *testing.T) {
	s := startInviteScenario(t)

	for _, method := range []string{http.MethodHead, http.MethodGet, http.MethodGet} {
		s.openPage(method).RequireSuccess()
	}

	s.SubmitInviteToken(s.token).RequireSuccess()
	s.SubmitInviteToken(s.token).RequireError(http.StatusGone, "token_used")
}

func TestInviteUsedConcurrentlyStartsOneSession(t *testing.T) {
	s := startInviteScenario(t)

	var requests sync.WaitGroup
	for range 8 {
		requests.Go(func() { s.SubmitInviteToken(s.token) })
	}
	requests.Wait()

	assert.Equal(t, 1, s.CountRows("sessions WHERE method = 'invite'"))
}

func TestInvitePageLeadsIntoTheApp(t *testing.T) {
	s := startInviteScenario(t)

	assert.Contains(t, s.openPage(http.MethodGet).Body, `href="keyhour://invite/`+s.token+`"`)
}

func TestInviteIsDescribedToTheApp(t *testing.T) {
	s := startInviteScenario(t)

	actual := testserver.DecodeBody[openapi.Invite](s.NewClient().Get("/invite/" + s.token))

	assert.Equal(t, openapi.Invite{
		ClientName: "Sam Ortiz", Kind: "seller", AgentName: "Marcus Chen", AgentOfficeName: "Harbor Realty", Address: "42 Lakeview Ave",
	}, actual)
}

func TestInvitePageSaysWhatToDoNextWhenTheLinkNoLongerWorks(t *testing.T) {
	for expectedText, invalidateInvite := range map[string]func(inviteScenario){
		"Sign in to Keyhour with your email": func(s inviteScenario) { s.SubmitInviteToken(s.token) },
		"Ask your agent to send a new one":   func(s inviteScenario) { s.Clock.AdvanceTime(inviteLifetime) },
		"Look for a newer email":             func(s inviteScenario) { s.ListingAgent.Delete(s.invitePath) },
	} {
		t.Run(expectedText, func(t *testing.T) {
			s := startInviteScenario(t)
			invalidateInvite(s)

			page := s.openPage(http.MethodGet)

			assert.Equal(t, http.StatusGone, page.Status)
			assert.Contains(t, page.Body, expectedText)
		})
	}
}

func TestInviteWithAnUnknownTokenIsNotFound(t *testing.T) {
	testserver.StartServer(t).SubmitInviteToken("UNKNOWN").RequireError(http.StatusNotFound, "not_found")
}

func TestInviteExpiresAfter14Days(t *testing.T) {
	s := startInviteScenario(t)
	s.Clock.AdvanceTime(inviteLifetime - time.Second)
	s.openPage(http.MethodGet).RequireSuccess()

	s.Clock.AdvanceTime(time.Second)

	s.SubmitInviteToken(s.token).RequireError(http.StatusGone, "token_expired")
	assert.EqualValues(t, "expired", getClientPage(s.ListingAgent, "").Items[0].InviteStatus)
}

func TestInviteResendVoidsTheEarlierInvite(t *testing.T) {
	s := startInviteScenario(t)

	s.ListingAgent.Post(s.invitePath, nil).RequireSuccess()

	s.SubmitInviteToken(s.token).RequireError(http.StatusGone, "token_voided")
	s.SubmitInviteToken(s.GetInviteToken(s.link.Email)).RequireSuccess()
}

func TestInviteOfARemovedClientIsVoid(t *testing.T) {
	s := startInviteScenario(t)

	s.ListingAgent.Delete(buildClientPath(s.link)).RequireSuccess()

	s.SubmitInviteToken(s.token).RequireError(http.StatusGone, "token_voided")
}

func TestInviteIsVoidOnceTheAccountHasAnotherEmail(t *testing.T) {
	s := startInviteScenario(t)

	s.ExecuteSQL(`UPDATE users SET email = 'new@example.com' WHERE email = $1`, s.link.Email)

	s.SubmitInviteToken(s.token).RequireError(http.StatusGone, "token_voided")
}

func TestInviteCannotBeRevokedOnceAccepted(t *testing.T) {
	s := startInviteScenario(t)
	s.SubmitInviteToken(s.token).RequireSuccess()

	s.ListingAgent.Delete(s.invitePath).RequireError(http.StatusConflict, "invalid_status")
}

func TestInviteIsSentAgainWhenARevokedClientIsAdded(t *testing.T) {
	s := startInviteScenario(t)
	s.ListingAgent.Delete(s.invitePath).RequireSuccess()

	s.ListingAgent.InviteSeller("Sam Ortiz", s.MLSNumber)

	s.SubmitInviteToken(s.GetInviteToken(s.link.Email)).RequireSuccess()
}

func TestInvitesToOneClientAreLimitedTo10AnHour(t *testing.T) {
	s := startInviteScenario(t)
	for range 9 {
		s.ListingAgent.Post(s.invitePath, nil).RequireSuccess()
	}

	s.ListingAgent.Post(s.invitePath, nil).RequireError(http.StatusTooManyRequests, "rate_limited")

	s.Clock.AdvanceTime(time.Hour)
	s.ListingAgent.Post(s.invitePath, nil).RequireSuccess()
}

func TestInvitesFromOneAgentAreLimitedTo100AnHour(t *testing.T) {
	s := startInviteScenario(t)
	s.ExecuteSQL(`INSERT INTO invites SELECT gen_random_uuid(), $1, $2 FROM generate_series(1, 99)`, s.link.ClientID, s.Clock.Now())

	response := s.ListingAgent.Post("/clients", testserver.JSON{"name": "Ben", "email": "ben@example.com", "kind": "buyer"})

	response.RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestInviteEmailIsRetried(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAuto)
	s.Emails.FailNextSends(1)
	link := s.ShowingAgent.InviteBuyer("Ben Ito")
	s.WaitForJobs()

	s.Clock.AdvanceTime(time.Minute)

	s.SubmitInviteToken(s.GetInviteToken(link.Email)).RequireSuccess()
}

func TestInviteRevokedBeforeItsRetryIsNotSent(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAuto)
	s.Emails.FailNextSends(1)
	link := s.ShowingAgent.InviteBuyer("Ben Ito")
	s.WaitForJobs()

	s.ShowingAgent.Delete(buildClientPath(link) + "/invite").RequireSuccess()
	s.Clock.AdvanceTime(time.Minute)

	assert.Empty(t, s.ListEmailsTo(link.Email))
}

func TestInviteTokenIsStoredOnlyAsAHash(t *testing.T) {
	s := startInviteScenario(t)

	assert.Equal(t, 1, s.CountRows("invite_tokens WHERE token_hash = sha256($1)", []byte(s.token)))
	assert.Zero(t, s.CountRows("river_job WHERE strpos(river_job::text, $1) > 0", s.token))
}

func TestInviteShowsMarkupInANameAsText(t *testing.T) {
	s := startInviteScenario(t)
	s.ListingAgent.Post("/clients", testserver.JSON{"name": "<i>Ben</i>", "email": "ben@example.com", "kind": "buyer"}).RequireSuccess()
	s.token = s.GetInviteToken("ben@example.com")

	assert.Contains(t, s.openPage(http.MethodGet).Body, "&lt;i&gt;Ben")
	assert.Contains(t, s.ListEmailsTo("ben@example.com")[0].HTML, "&lt;i&gt;Ben")
}
