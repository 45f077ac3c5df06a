package geocode

import (
	"cmp"
	"regexp"
	"strings"

	"github.com/keyhour/keyhour/server/internal/address"
	"github.com/keyhour/keyhour/server/internal/plaintext"
)

const digits = "0123456789"

var (
	// A house number is a first word with a digit, and an optional fraction: 18, 11-A, 14 1/2.
	houseNumberPattern = regexp.MustCompile(`^\s*([^\s,]*\d[^\s,]*(?:\s+\d/\d)?)[\s,]+(.*)`)
	ordinalPattern     = regexp.MustCompile(`(?i)\d(st|nd|rd|th)$`)
	numberPartPattern  = regexp.MustCompile(`\d+|[a-z]+`)
	// A unit has a digit or is one letter, which tells "Ste 4" from "Sault Ste Marie".
	unitPattern = regexp.MustCompile(`(?i)[\s,]+(?:(?:unit|apt|apartment|suite|ste)\b\.?\s*#?\s*(?:[\w-]*\d[\w-]*|\w\b)|#\s*[\w-]+)`)
)

// Address is a US street address. Street includes the house number and can include a unit.
type Address struct {
	Street     string
	City       string
	State      string
	PostalCode string
}

// AddressPoint is an address with its position.
type AddressPoint struct {
	Address
	Coordinates
}

// addressColumns holds addresses in the form of the index, as one array per column.
type addressColumns struct {
	houseNumbers, streets, postalCodes, localities, labels []string
}

func (c *addressColumns) appendAddress(location Address) {
	location = location.completeLocality()
	houseNumber, street := splitStreetAddress(location.Street)
	c.houseNumbers = append(c.houseNumbers, normalizeHouseNumber(houseNumber))
	c.streets = append(c.streets, address.NormalizeText(street))
	c.postalCodes = append(c.postalCodes, location.PostalCode)
	c.localities = append(c.localities, address.NormalizeText(location.City+" "+location.State))
	c.labels = append(c.labels, strings.TrimSpace(houseNumber+" "+street)+", "+location.formatLocality())
}

// completeLocality takes a missing city or state from the ZIP table, and abbreviates the state.
func (a Address) completeLocality() Address {
	a.PostalCode = normalizePostalCode(a.PostalCode)
	postalCode := loadPostalCodes()[a.PostalCode]
	a.City = cmp.Or(a.City, postalCode.City)
	a.State = cmp.Or(address.AbbreviateState(a.State), postalCode.State)
	return a
}

func (a Address) hasLocality() bool {
	return a.City != "" || a.completeLocality().City != ""
}

func (a Address) formatLocality() string {
	return address.FormatLocality(a.City, a.State, a.PostalCode)
}

// splitStreetAddress returns the house number of text, or "", and the rest without its unit.
func splitStreetAddress(text string) (houseNumber, remainder string) {
	text = unitPattern.ReplaceAllString(plaintext.CollapseWhitespace(text), "")
	match := houseNumberPattern.FindStringSubmatch(text)
	if match == nil || ordinalPattern.MatchString(match[1]) {
		return "", text
	}
	return match[1], match[2]
}

// normalizeHouseNumber gives 11A and 11-A one form, and keeps 1-3 distinct from 13.
func normalizeHouseNumber(houseNumber string) string {
	return strings.Join(numberPartPattern.FindAllString(strings.ToLower(houseNumber), -1), " ")
}
