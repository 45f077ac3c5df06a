package api_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/testserver"
)

// noticeScenario has one showing, tomorrow at 10:00, whose first notices were attempted.
type noticeScenario struct {
	testserver.Scenario
	t           *testing.T
	showing     openapi.Showing
	showingPath string
}

func startNoticeScenario(t *testing.T, approvalMode store.ApprovalMode, options ...testserver.Option) noticeScenario {
	return bookNoticeScenario(t, testserver.StartScenario(t, approvalMode, options...))
}

func bookNoticeScenario(t *testing.T, scenario testserver.Scenario) noticeScenario {
	showing := scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Tomorrow(10, 0))
	scenario.WaitForJobs()
	return noticeScenario{Scenario: scenario, t: t, showing: showing, showingPath: "/showings/" + showing.ID.String()}
}

func (s noticeScenario) postAction(agent testserver.User, action string, body any) {
	s.t.Helper()
	agent.Post(s.showingPath+"/"+action, body).RequireSuccess()
}

func (s noticeScenario) submitFeedback() {
	s.ShowingAgent.Post("/feedback", testserver.JSON{"showingId": s.showing.ID, "interest": 4, "price": 3, "condition": 5}).RequireSuccess()
}

func (s noticeScenario) parseToken(text string) string {
	_, rest, hasLink := strings.Cut(text, testserver.PublicURL+"/confirm/")
	require.True(s.t, hasLink, text)
	return strings.Fields(rest)[0]
}

// assertNotified checks who was emailed a notice with title. A role appears once per email.
func (s noticeScenario) assertNotified(title string, expectedRoles ...string) {
	s.t.Helper()
	addressesByRole := map[string]string{"listingAgent": s.ListingAgent.Email, "showingAgent": s.ShowingAgent.Email, "occupant": s.Occupant.Email}
	var actualRoles []string
	for role, address := range addressesByRole {
		for _, email := range s.ListEmailsTo(address) {
			if strings.Contains(strings.ToLower(email.Subject), strings.ToLower(title)) {
				actualRoles = append(actualRoles, role)
			}
		}
	}
	assert.ElementsMatch(s.t, expectedRoles, actualRoles, title)
}
