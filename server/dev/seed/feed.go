package seed

import (
	_ "embed"
	"encoding/csv"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/keyhour/keyhour/server/dev/photos"
	"github.com/keyhour/keyhour/server/test/fakemls"
)

// listingsCSV has RESO field names as its header, followed by style and approvalMode. The listings
// are invented.
//
//go:embed listings.csv
var listingsCSV string

var showingInstructions = []string{
	"Please remove shoes and keep the side gate closed. Park in the driveway.",
	"Turn off the lights and lock every door when you leave.",
	"Street parking needs a permit: take the visitor pass from the front hall.",
	"Leave your card on the kitchen counter. Disclosures are in the binder.",
	"Please stay with your buyers at all times. No photos of personal items.",
}

type listing struct {
	mlsNumber    string
	agent        person
	approvalMode string
	record       fakemls.Record
}

// Source is the MLS data of one seeded week.
type Source struct {
	Feed   *fakemls.Server
	Photos photos.Library
	// PhotoURL is the prefix of the paths of Photos.
	PhotoURL string
	// SeededAt is the instant to which all data is relative.
	SeededAt time.Time
}

// FillFeed puts the members and listings into the feed as they were at SeededAt.
func (s Source) FillFeed() error {
	listings, err := s.loadListings()
	for _, listing := range listings {
		s.Feed.PutProperties(listing.record)
	}
	s.putMembers()
	return err
}

// BuildMedia returns the Media field of a listing.
func (s Source) BuildMedia(listingIndex int, style photos.Style) []fakemls.Media {
	var media []fakemls.Media
	for order, path := range s.Photos.ListPaths(listingIndex, style) {
		media = append(media, fakemls.Media{MediaURL: s.PhotoURL + path, MediaCategory: "Photo", Order: order})
	}
	return media
}

// GetHistoryStart returns the instant of the first seeded event.
func (s Source) GetHistoryStart() time.Time {
	return s.SeededAt.AddDate(0, 0, -historyDayCount)
}

func (s Source) putMembers() {
	for _, agent := range agents {
		s.Feed.PutMembers(fakemls.Record{
			"MemberKey":          agent.getID(),
			"MemberMlsId":        agent.getID(),
			"MemberFullName":     agent.name,
			"MemberEmail":        agent.getEmail(),
			"MemberMobilePhone":  agent.phone,
			"MemberStateLicense": agent.license,
			"MemberStatus":       "Active",
			"OfficeName":         agent.office,
		}.WithTimestamp(s.GetHistoryStart()))
	}
}

// loadListings returns the listings by street address.
func (s Source) loadListings() (map[string]listing, error) {
	rows, err := csv.NewReader(strings.NewReader(listingsCSV)).ReadAll()
	if err != nil {
		return nil, fmt.Errorf("parse listings.csv: %w", err)
	}
	listings := map[string]listing{}
	for listingIndex, row := range rows[1:] {
		columns := map[string]string{}
		for columnIndex, name := range rows[0] {
			columns[name] = row[columnIndex]
		}
		listings[columns["UnparsedAddress"]] = s.buildListing(listingIndex, columns)
	}
	return listings, nil
}

func (s Source) buildListing(index int, columns map[string]string) listing {
	record := fakemls.Record{
		"ListingKey":             columns["ListingId"],
		"PropertyType":           "Residential",
		"StateOrProvince":        "MA",
		"ShowingInstructions":    showingInstructions[index%len(showingInstructions)],
		"OriginalEntryTimestamp": s.GetHistoryStart().Add(-time.Duration(index) * 14 * time.Hour),
	}
	for name, value := range columns {
		record[name] = value
	}
	if columns["style"] != "" {
		record["Media"] = s.BuildMedia(index, photos.Style(columns["style"]))
	}
	result := listing{
		mlsNumber:    columns["ListingId"],
		approvalMode: columns["approvalMode"],
		record:       record.Without("style", "approvalMode").WithTimestamp(s.SeededAt),
	}
	isListingAgent := func(agent person) bool { return agent.getID() == columns["ListAgentMlsId"] }
	if agentIndex := slices.IndexFunc(agents, isListingAgent); agentIndex >= 0 {
		result.agent = agents[agentIndex]
	}
	return result
}
