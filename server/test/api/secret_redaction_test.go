package api_test

import (
	"context"
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/keyhour/keyhour/server/internal/app"
	"github.com/keyhour/keyhour/server/internal/config"
	"github.com/keyhour/keyhour/server/internal/notification"
	"github.com/keyhour/keyhour/server/test/testserver"
)

// quotingEmailSender refuses each message and quotes it, as a spam filter can.
type quotingEmailSender struct{}

func (quotingEmailSender) Send(_ context.Context, email notification.Email) error {
	return errors.New("554 refused: " + email.Text)
}

func withQuotingEmailSender(_ *config.Config, dependencies *app.Dependencies) {
	dependencies.Email = quotingEmailSender{}
}

func TestInviteTokenIsRedactedFromTheErrorOfItsJob(t *testing.T) {
	server := testserver.StartServer(t, withQuotingEmailSender)

	server.CreateAgent("Priya Nair").InviteBuyer("Ben Ito")
	server.WaitForJobs()

	assert.Equal(t, 1, server.CountRows(`river_job WHERE errors::text LIKE '%/invite/[redacted]%'`))
}

func TestSignInCodeIsRedactedFromTheErrorOfItsJob(t *testing.T) {
	server := testserver.StartServer(t, withQuotingEmailSender)
	agent := server.CreateAgent("Priya Nair")

	server.NewClient().Post("/auth/code/request", testserver.JSON{"email": agent.Email}).RequireSuccess()
	server.WaitForJobs()

	assert.Equal(t, 1, server.CountRows(`river_job WHERE errors::text LIKE '%sign-in code%[redacted]%'`))
}
