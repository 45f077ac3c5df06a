package reso

import (
	"math"
	"slices"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
)

// FuzzMapping checks that PostgreSQL can store whatever a response maps to.
func FuzzMapping(f *testing.F) {
	for _, fields := range []string{
		`"UnparsedAddress": "18 Cañon St, Unit 2, Cambridge, MA 02139", "City": "Cambridge", "StateOrProvince": "MA", "UnitNumber": "2"`,
		`"StreetNumber": 7, "StreetName": "Elm\u0000", "PostalCode": 2139, "PublicRemarks": "\ud800", "MLSAreaMajor": ["a"]`,
		`"ListPrice": "TBD", "BedroomsTotal": 3.0, "BathroomsFull": "2", "LivingArea": 1e99, "Latitude": 42.3, "Longitude": -71.1`,
		`"Media": [{"MediaURL": "https://p.example/1.jpg", "Order": "1"}, null], "StandardStatus": "Coming_Soon", "MlgCanView": [true]`,
		`"MemberKey": 1, "MemberMlsId": "TST1", "MemberMobilePhone": "617-555-0100 x12", "MemberStateLicense": "1,,2"`,
	} {
		f.Add([]byte(`{"value": [{` + requiredFields + ", " + fields + `}, 7]}`))
	}
	f.Fuzz(func(t *testing.T, content []byte) {
		// An unreadable response has no records.
		properties, _ := decodeBody[propertyRecord](content)
		members, _ := decodeBody[memberRecord](content)
		for _, preset := range []vendor{vendors["standard"], vendors["mlsgrid"]} {
			for _, record := range properties.Value {
				requireStorableListing(t, preset.mapProperty(record))
			}
			for _, record := range members.Value {
				if member := preset.mapMember(record).Record; member != nil {
					requireStorableText(t, member.MemberKey, member.MLSAgentID, member.Name, member.Email, member.OfficeName, member.LicenseNo)
				}
			}
		}
	})
}

func requireStorableListing(t *testing.T, change Change[Listing]) {
	requireStorableText(t, change.Key)
	listing := change.Record
	if listing == nil {
		require.True(t, change.IsRemoved || change.SkipReason != "", "a record was dropped without a reason")
		return
	}
	require.NotEmpty(t, change.Key)
	require.NotEmpty(t, listing.MLSNumber)
	require.NotZero(t, change.ModifiedAt)
	require.Equal(t, listing.Lat == nil, listing.Lng == nil)
	requireStorableText(t, slices.Concat(listing.Areas, listing.Photos, []string{
		listing.MLSNumber, listing.Address, listing.City, listing.State, listing.PostalCode, listing.Description,
		listing.AgentMLSID, listing.AgentKey, listing.CoAgentMLSID, listing.CoAgentKey, listing.Instructions,
	})...)
	for _, value := range []*int{listing.Beds, listing.LivingAreaSqFt, listing.YearBuilt} {
		require.True(t, value == nil || (*value >= 0 && *value <= math.MaxInt32))
	}
	for _, value := range []*float64{listing.Lat, listing.Lng, listing.Baths} {
		require.True(t, value == nil || math.Abs(*value) < math.MaxInt32)
	}
}

func requireStorableText(t *testing.T, values ...string) {
	for _, value := range values {
		require.True(t, utf8.ValidString(value) && !strings.Contains(value, "\x00"), "%q is not valid PostgreSQL text", value)
	}
}
