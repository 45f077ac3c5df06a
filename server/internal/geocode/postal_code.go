package geocode

import (
	_ "embed"
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"sync"
)

//go:embed data/postal_codes.tsv
var postalCodeTable string

// A spreadsheet reads a ZIP code as a number, which drops leading zeros and can add decimals.
var postalCodePattern = regexp.MustCompile(`^(\d{3,5})(?:[- ]?\d{4})?(?:[.,]0+)?$`)

// Coordinates are a position in degrees.
type Coordinates struct {
	Lat float64
	Lng float64
}

// PostalCode is a US ZIP code with its centroid.
type PostalCode struct {
	Coordinates
	Code  string
	City  string
	State string
	// TimeZone is the IANA zone at the centroid.
	TimeZone string
}

// LookUpPostalCode returns the entry of the ZIP or ZIP+4 code in text, and whether one exists.
func LookUpPostalCode(text string) (PostalCode, bool) {
	postalCode, ok := loadPostalCodes()[normalizePostalCode(text)]
	return postalCode, ok
}

// normalizePostalCode returns the five digits of text, or "" if text is not a ZIP code.
func normalizePostalCode(text string) string {
	match := postalCodePattern.FindStringSubmatch(strings.TrimSpace(text))
	if match == nil {
		return ""
	}
	return fmt.Sprintf("%05s", match[1])
}

var loadPostalCodes = sync.OnceValue(func() map[string]PostalCode {
	postalCodes := map[string]PostalCode{}
	_, rows, _ := strings.Cut(postalCodeTable, "\n")
	for line := range strings.Lines(rows) {
		row := strings.Split(strings.TrimSpace(line), "\t")
		postalCodes[row[0]] = PostalCode{
			Code: row[0], City: row[1], State: row[2], TimeZone: row[5],
			Coordinates: Coordinates{Lat: mustParseFloat(row[3]), Lng: mustParseFloat(row[4])},
		}
	}
	return postalCodes
})

func mustParseFloat(text string) float64 {
	value, err := strconv.ParseFloat(text, 64)
	if err != nil {
		panic(err)
	}
	return value
}
