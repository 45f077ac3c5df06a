package testserver

import (
	"testing"

	"github.com/keyhour/keyhour/server/internal/store"
)

// Scenario is a server with one occupied listing and the two agents of a showing.
type Scenario struct {
	*Server
	ListingAgent User
	ShowingAgent User
	Occupant     Contact
	MLSNumber    string
	// ListingPath is the prefix of the listing's routes.
	ListingPath string
}

// StartScenario calls StartServer and adds the records that most tests need.
func StartScenario(t *testing.T, approvalMode store.ApprovalMode, options ...Option) Scenario {
	t.Helper()
	server := StartServer(t, options...)
	listingAgent := server.CreateAgent("Marcus Chen")
	mlsNumber := server.CreateListing(listingAgent, approvalMode)
	return Scenario{
		Server:       server,
		ListingAgent: listingAgent,
		ShowingAgent: server.CreateAgent("Priya Nair"),
		Occupant:     server.CreateOccupant(mlsNumber, "Olivia Grant"),
		MLSNumber:    mlsNumber,
		ListingPath:  "/listings/" + mlsNumber,
	}
}

// AddCoManager adds an agent and makes them a co-manager of the listing.
func (s Scenario) AddCoManager() User {
	s.t.Helper()
	coManager := s.CreateAgent("Ada Lin")
	s.ListingAgent.Post(s.ListingPath+"/managers", JSON{"agentId": coManager.ID}).RequireSuccess()
	return coManager
}
