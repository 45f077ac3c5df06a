package seed

import (
	"time"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
)

// planClients adds Dana's clients. Chloe's invite is open and Victor's has expired.
func (s *seeder) planClients() {
	start := s.GetHistoryStart()
	for _, buyer := range []person{jordan, maya, ben} {
		s.addStep(start, func() { s.addBuyer(buyer) })
		s.addStep(start, func() { s.acceptInvite(buyer) })
	}
	for address, seller := range map[string]person{"56 Oakland Ave": jordan, "42 Lakeview Ave": helen} {
		s.addStep(start, func() { s.addSeller(seller, address) })
		s.addStep(start, func() { s.acceptInvite(seller) })
	}
	s.addStep(start, func() { s.addSeller(victor, "31 Appleton St #2") })
	s.addStep(s.now.Add(-26*time.Hour), func() { s.addBuyer(chloe) })
}

func (s *seeder) addBuyer(buyer person) {
	var link openapi.ClientLink
	s.sendRequest(dana.getEmail(), "POST /clients", object{"kind": "buyer", "name": buyer.name, "email": buyer.getEmail()}, &link)
	s.buyerIDs[buyer] = &link.ClientID
}

func (s *seeder) addSeller(seller person, address string) {
	body := object{"kind": "seller", "name": seller.name, "email": seller.getEmail(), "mlsNumber": s.listings[address].mlsNumber}
	s.sendRequest(dana.getEmail(), "POST /clients", body, nil)
}

func (s *seeder) acceptInvite(client person) {
	s.sendRequest(anonymous, "POST /auth/invite/accept", object{"token": s.findLinkToken(client, "/invite/")}, nil)
}
