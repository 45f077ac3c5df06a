package reso

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestUnparsedAddressLosesItsLocality(t *testing.T) {
	for unparsedAddress, expected := range map[string]string{
		"18  Clary   St ":                           "18 Clary St",
		"18 Clary St, Cambridge, MA 02139":          "18 Clary St",
		"18 Clary St,Cambridge,MA,02139-1234, US":   "18 Clary St",
		"18 Clary St CAMBRIDGE MA 02139":            "18 Clary St",
		"18 Clary St , Cambridge, Massachusetts":    "18 Clary St",
		"18 Clary St, Unit 2, Cambridge":            "18 Clary St, Unit 2",
		"12 Cambridge St":                           "12 Cambridge St",
		"12 Cambridge":                              "12 Cambridge",
		"12 Old Cambridge Rd, Cambridge":            "12 Old Cambridge Rd",
		"12 Main St, Cambridge Crossing Building 2": "12 Main St, Cambridge Crossing Building 2",
	} {
		fields := fmt.Sprintf(`"UnparsedAddress": %q, "City": "Cambridge", "StateOrProvince": "MA"`, unparsedAddress)
		assert.Equal(t, expected, mapListing(t, fields).Address)
	}
}

func TestAddressIsBuiltFromItsParts(t *testing.T) {
	listing := mapListing(t, `"StreetNumber": 7, "StreetDirPrefix": "N", "StreetName": "Elm", "StreetSuffix": "St", "StreetDirSuffix": "NW", "UnitNumber": "Apt 7"`)

	assert.Equal(t, "7 N Elm St NW #7", listing.Address)
}

func TestNumericZIPCodeRegainsItsLeadingZero(t *testing.T) {
	assert.Equal(t, "02139", mapListing(t, `"PostalCode": 2139`).PostalCode)
}

func TestLocalityIsRemovedWithAnySpellingOfTheState(t *testing.T) {
	for unparsedAddress, state := range map[string]string{
		"18 Clary St, Salem New Hampshire 03079":   "NH",
		"18 Clary St Salem Nh 03079":               "NH",
		"18 Clary St Salem NH 03079":               "New Hampshire",
		"18 Clary St Salem NH 03079 United States": "NH",
	} {
		fields := fmt.Sprintf(`"UnparsedAddress": %q, "City": "Salem", "StateOrProvince": %q`, unparsedAddress, state)
		assert.Equal(t, "18 Clary St", mapListing(t, fields).Address, unparsedAddress)
	}
}

func TestStreetWithTheNameOfItsCityIsKept(t *testing.T) {
	for fields, expected := range map[string]string{
		`"UnparsedAddress": "410 W Chicago"`:                                      "410 W Chicago",
		`"UnparsedAddress": "410 W Chicago Chicago"`:                              "410 W Chicago",
		`"UnparsedAddress": "12 Old Chicago", "StreetName": "Old Chicago"`:        "12 Old Chicago",
		`"UnparsedAddress": "410 W Chicago Ave Chicago", "StreetName": "Chicago"`: "410 W Chicago Ave",
	} {
		assert.Equal(t, expected, mapListing(t, fields+`, "City": "Chicago", "StateOrProvince": "IL"`).Address, fields)
	}
}

func TestUnitAppearsOnce(t *testing.T) {
	for _, expected := range []string{
		"7 Elm St Unit 2b", "7 Elm St #2B", "7 Elm St, Apt. 2B, Rear", "7 Elm St 2B", "7 Elm St U:2B", "Unit 2B, 7 Elm St",
	} {
		assert.Equal(t, expected, mapListing(t, fmt.Sprintf(`"UnparsedAddress": %q, "UnitNumber": "#2B"`, expected)).Address)
	}
}

func TestUnitThatEqualsAWordOfTheStreetIsKept(t *testing.T) {
	for fields, expected := range map[string]string{
		`"UnparsedAddress": "12 E Main St", "UnitNumber": "E"`:            "12 E Main St #E",
		`"UnparsedAddress": "315 A St", "UnitNumber": "A"`:                "315 A St #A",
		`"StreetNumber": 100, "StreetName": "Route 2", "UnitNumber": "2"`: "100 Route 2 #2",
	} {
		assert.Equal(t, expected, mapListing(t, fields).Address)
	}
}
