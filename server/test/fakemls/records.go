package fakemls

import (
	"fmt"
	"maps"
	"strconv"
	"time"
)

// Record is a Property or Member as the feed sends it.
type Record map[string]any

// With returns a copy of r in which fields are replaced.
func (r Record) With(fields Record) Record {
	result := maps.Clone(r)
	maps.Copy(result, fields)
	return result
}

// Without returns a copy of r that lacks fields.
func (r Record) Without(fields ...string) Record {
	result := maps.Clone(r)
	for _, field := range fields {
		delete(result, field)
	}
	return result
}

// WithTimestamp returns a copy of r that was modified at modifiedAt, for every vendor.
func (r Record) WithTimestamp(modifiedAt time.Time) Record {
	timestamp := modifiedAt.UTC().Format(time.RFC3339Nano)
	return r.With(Record{"ModificationTimestamp": timestamp, "BridgeModificationTimestamp": timestamp})
}

const generatedPhotoCount = 12

var (
	streetNames    = []string{"Lakeview", "Maple", "Orchard", "Prairie", "Sheridan", "Willow", "Kenmore", "Dayton", "Fremont", "Cleveland", "Burling"}
	streetSuffixes = []string{"Ave", "St", "Rd", "Ln", "Ct", "Dr", "Pl"}
)

// BuildMember returns an active member. Equal arguments give equal records.
func BuildMember(index int, modifiedAt time.Time) Record {
	return Record{
		"MemberKey":          formatMemberKey(index),
		"MemberMlsId":        formatMemberID(index),
		"MemberFullName":     fmt.Sprintf("Agent %d", index),
		"MemberEmail":        fmt.Sprintf("agent%d@example.com", index),
		"MemberStateLicense": strconv.Itoa(475000000 + index),
		"MemberStatus":       "Active",
		"MemberMobilePhone":  fmt.Sprintf("(312) 555-%04d", index%10000),
		"OfficeName":         "Harbor Realty",
	}.WithTimestamp(modifiedAt)
}

// BuildProperty returns an active listing in Chicago whose agent is BuildMember(memberIndex). Equal
// arguments give equal records.
func BuildProperty(index, memberIndex int, modifiedAt time.Time) Record {
	return Record{
		"ListingKey":          formatListingKey(index),
		"ListingId":           FormatMLSNumber(index),
		"StandardStatus":      "Active",
		"PropertyType":        "Residential",
		"UnparsedAddress":     fmt.Sprintf("%d %s %s", 100+index%9000, streetNames[index%len(streetNames)], streetSuffixes[index%len(streetSuffixes)]),
		"City":                "Chicago",
		"StateOrProvince":     "IL",
		"PostalCode":          "60614",
		"MLSAreaMajor":        "Lincoln Park",
		"CountyOrParish":      "Cook",
		"Latitude":            41.91 + float64(index%200)/10000,
		"Longitude":           -87.66 + float64(index%199)/10000,
		"ListPrice":           400000 + 1000*(index%900),
		"BedroomsTotal":       2 + index%4,
		"BathroomsFull":       1 + index%3,
		"BathroomsHalf":       index % 2,
		"LivingArea":          1100 + index%2000,
		"YearBuilt":           1900 + index%120,
		"PublicRemarks":       "Bright home on a tree-lined block, with an updated kitchen, oak floors and a private garden.",
		"ShowingInstructions": "Please remove shoes.",
		"ListAgentKey":        formatMemberKey(memberIndex),
		"ListAgentMlsId":      formatMemberID(memberIndex),
		"Media":               buildGeneratedMedia(index),
	}.WithTimestamp(modifiedAt)
}

// Media is one element of a Property's Media field.
type Media struct {
	MediaURL      string
	MediaCategory string
	Order         int
}

func buildGeneratedMedia(index int) []Media {
	media := make([]Media, generatedPhotoCount)
	for order := range media {
		photoURL := fmt.Sprintf("https://photos.example.com/%d/%d.jpg", index, order)
		media[order] = Media{MediaURL: photoURL, MediaCategory: "Photo", Order: order}
	}
	return media
}

// GenerateRecords adds the first memberCount members and propertyCount listings, modified one second
// apart and ending at modifiedAt. A record takes memory only while its page is served.
func (s *Server) GenerateRecords(memberCount, propertyCount int, modifiedAt time.Time) {
	generateEntries := func(resource string, count int, formatKey func(int) string, buildRecord func(int, time.Time) Record) {
		for index := range count {
			cursor := modifiedAt.Add(time.Duration(index+1-count) * time.Second)
			s.collections[resource].putEntry(entry{
				key: formatKey(index), cursor: cursor, isViewable: true,
				buildRecord: func() Record { return buildRecord(index, cursor) },
			})
		}
	}
	s.runLocked(func() {
		generateEntries("Member", memberCount, formatMemberKey, BuildMember)
		generateEntries("Property", propertyCount, formatListingKey, func(index int, cursor time.Time) Record {
			return BuildProperty(index, index%memberCount, cursor)
		})
	})
}

// FormatMLSNumber returns the ListingId of the listing with index.
func FormatMLSNumber(index int) string {
	return strconv.Itoa(80000000 + index)
}

func formatListingKey(index int) string { return fmt.Sprintf("listing-%07d", index) }
func formatMemberKey(index int) string  { return fmt.Sprintf("member-%07d", index) }
func formatMemberID(index int) string   { return fmt.Sprintf("M%06d", index) }
