package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/keyhour/keyhour/server/test/testserver"
)

func TestAccountProfileUpdateChangesOnlyGivenFields(t *testing.T) {
	_, agent := startAccountServer(t)
	expected := agent.GetProfile()
	expected.Name, expected.Phone, expected.NotifySMS = "Priya N. Shah", "+16175550142", true

	agent.Patch("/me", testserver.JSON{"name": " Priya  N. Shah ", "phone": "(617) 555-0142", "notifySms": true}).RequireSuccess()

	assert.Equal(t, expected, agent.GetProfile())
}

func TestAccountProfileUpdateIgnoresRoleEmailAndMLSAgentID(t *testing.T) {
	_, agent := startAccountServer(t)
	expected := agent.GetProfile()

	agent.Patch("/me", testserver.JSON{"role": "operator", "email": "other@example.com", "mlsAgentId": "X1"})

	assert.Equal(t, expected, agent.GetProfile())
}

func TestAccountProfileWithIncompletePhoneStoresNothing(t *testing.T) {
	_, agent := startAccountServer(t)

	agent.Patch("/me", testserver.JSON{"name": "Priya Shah", "phone": "555-0142"}).RequireInvalidField("phone")

	assert.Equal(t, agent.Name, agent.GetProfile().Name)
}

func TestAccountSMSPreferenceRequiresPhone(t *testing.T) {
	_, agent := startAccountServer(t)

	agent.Patch("/me", testserver.JSON{"phone": "", "notifySms": true}).RequireInvalidField("notifySms")
}

func TestAccountRemovingPhoneDisablesSMS(t *testing.T) {
	_, agent := startAccountServer(t)
	agent.Patch("/me", testserver.JSON{"notifySms": true}).RequireSuccess()

	agent.Patch("/me", testserver.JSON{"phone": " "}).RequireSuccess()

	assert.False(t, agent.GetProfile().NotifySMS)
}

func TestAccountRosterLicenseIsReadOnly(t *testing.T) {
	_, agent := startAccountServer(t)

	assert.False(t, agent.GetProfile().CanEditLicenseNo)
	agent.Patch("/me", testserver.JSON{"licenseNo": "BR1"}).RequireError(http.StatusForbidden, "forbidden")
}

func TestAccountOperatorReadsProfileOfAgent(t *testing.T) {
	server, agent := startAccountServer(t)

	assert.Equal(t, agent.GetProfile(), server.CreateOperator("Dana Ortiz").OnBehalfOf(agent).GetProfile())
}
