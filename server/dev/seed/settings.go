package seed

import (
	"fmt"
	"maps"
)

type contact struct {
	person
	kind        string
	mustConfirm bool
	isSMSOnly   bool
}

var contactsByAddress = map[string][]contact{
	"42 Lakeview Ave":   {{person: helen, kind: "owner"}},
	"56 Oakland Ave":    {{person: jordan, kind: "owner"}},
	"31 Appleton St #2": {{person: victor, kind: "owner"}, {person: olivia, kind: "occupant", mustConfirm: true}},
	"73 Winthrop Rd":    {{person: ruth, kind: "owner", mustConfirm: true}},
	"52 Governors Ave":  {{person: walter, kind: "owner", isSMSOnly: true}},
	"27 Goden St":       {{person: anita, kind: "owner"}},
	"64 Standish St":    {{person: felix, kind: "occupant"}},
	"45 Pearson Ave":    {{person: liam, kind: "occupant", mustConfirm: true}},
	"15 Chestnut St":    {{person: clara, kind: "owner", mustConfirm: true}},
	"17 Westwood Rd":    {{person: felix, kind: "owner", mustConfirm: true}},
}

var settingsByAddress = map[string]object{
	"42 Lakeview Ave": {
		"feedbackShare": true,
		"accessNotes":   "Lockbox on the porch rail, code 4821. Alarm panel is inside the front door: 1896, then Off.",
	},
	"56 Oakland Ave": {"feedbackShare": true, "bufferMin": 15},
	"31 Appleton St #2": {
		"minNoticeMin": 1440, "maxPerDay": 3, "openHour": 10, "closeHour": 18,
		"showingInstructions": "Tenant occupied, so please give a day's notice. Don't let the cat onto the porch.",
		"accessNotes":         "Ring unit 2 first. Lockbox is on the back stairs, code 7730.",
	},
	"9 Larch Rd": {
		"minNoticeMin": 0, "maxConcurrent": 2, "openHour": 8, "closeHour": 20,
		"showingInstructions": "Vacant, so go and show. Please check that the porch door is locked.",
	},
	"2001 Marina Dr #512": {"accessNotes": "The concierge has the key. Bring your license and sign in at the desk."},
	"15 Chestnut St":      {"minNoticeMin": 1440, "openHour": 11, "closeHour": 16},
	"41 Gray St":          {"paused": true},
}

func (s *seeder) configureListings() {
	for address, listing := range s.listings {
		if listing.approvalMode == "" {
			continue
		}
		for _, contact := range contactsByAddress[address] {
			s.addContact(address, contact)
		}
		settings := object{
			"approvalMode": listing.approvalMode,
			"accessNotes":  fmt.Sprintf("Lockbox on the side door, code %s. Please return the key.", listing.mlsNumber[4:]),
		}
		maps.Copy(settings, settingsByAddress[address])
		s.manageListing(address, "PATCH /listings/%s/settings", settings)
	}
	s.addBlocks()
	s.manageListing("42 Lakeview Ave", "POST /listings/%s/managers", object{"agentId": s.findUserID(grace.getEmail())})
}

// manageListing sends a request as the listing agent. routeFormat takes the MLS number.
func (s *seeder) manageListing(address, routeFormat string, body object) {
	listing := s.listings[address]
	s.sendRequest(listing.agent.getEmail(), fmt.Sprintf(routeFormat, listing.mlsNumber), body, nil)
}

func (s *seeder) addContact(address string, contact contact) {
	body := object{"kind": contact.kind, "name": contact.name, "phone": contact.phone, "notifySms": true, "mustConfirm": contact.mustConfirm}
	if !contact.isSMSOnly {
		body["email"], body["notifyEmail"] = contact.getEmail(), true
	}
	s.manageListing(address, "POST /listings/%s/contacts", body)
}

func (s *seeder) addBlocks() {
	blocksByAddress := map[string][]object{
		"42 Lakeview Ave": {
			{"start": s.getTime(2, 12, 0), "end": s.getTime(2, 14, 0), "reason": "Family lunch"},
			{"start": s.getTime(3, 16, 0), "end": s.getTime(3, 17, 30), "reason": "Piano lessons", "repeatsWeekly": true},
		},
		"31 Appleton St #2": {{"start": s.getTime(1, 10, 0), "end": s.getTime(1, 13, 0), "reason": "Tenant works from home", "repeatsWeekly": true}},
		"27 Goden St":       {{"start": s.getTime(5, 9, 0), "end": s.getTime(7, 19, 0), "reason": "Floors being refinished"}},
		"64 Standish St":    {{"start": s.getTime(1, 12, 0), "end": s.getTime(1, 14, 0), "reason": "Photographer"}},
	}
	for address, blocks := range blocksByAddress {
		for _, block := range blocks {
			s.manageListing(address, "POST /listings/%s/blocks", block)
		}
	}
}
