package geocode

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	header   = "LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE\n"
	validRow = "-71.1,42.37,18,Alder St,,Cambridge,,MA,02139\n"
)

func readFile(t *testing.T, content string) ([]AddressPoint, ImportReport) {
	t.Helper()
	file, err := openAddressFile(strings.NewReader(content))
	require.NoError(t, err)
	var report ImportReport
	points := readBatch(file, &report)
	return points, report
}

func TestFileSavedFromASpreadsheetReadsTheSame(t *testing.T) {
	for name, content := range map[string]string{
		"unchanged":         header + validRow,
		"byte order mark":   "\ufeff" + header + validRow,
		"CRLF":              strings.ReplaceAll(header+validRow, "\n", "\r\n"),
		"CR":                strings.ReplaceAll(header+validRow, "\n", "\r"),
		"tabs":              strings.ReplaceAll(header+validRow, ",", "\t"),
		"decimal commas":    strings.NewReplacer(",", ";", ".", ",").Replace(header + validRow),
		"lower-case header": strings.ToLower(header) + validRow,
		"title row":         "Addresses, 2027\n\n" + header + validRow,
		"empty rows":        header + ",,,,,,,,\n\n" + validRow + ",,,,,,,,\n",
		"lost leading zero": header + strings.Replace(validRow, "02139", "2139", 1),
		"padded cells":      strings.ReplaceAll(header+validRow, ",", " , "),
		"state name":        header + strings.Replace(validRow, "MA", "Massachusetts", 1),
		"fewer columns":     "Street,Number,Postcode,Lat,Lon\nAlder St,18,02139,42.37,-71.1",
	} {
		t.Run(name, func(t *testing.T) {
			points, report := readFile(t, content)

			require.Len(t, points, 1)
			assert.Equal(t, Address{Street: "18 Alder St", City: "Cambridge", State: "MA", PostalCode: "02139"}, points[0].completeLocality())
			assert.Equal(t, Coordinates{Lat: 42.37, Lng: -71.1}, points[0].Coordinates)
			assert.Empty(t, report.Skipped)
		})
	}
}

func TestInvalidRowIsSkippedWithItsReasonAndLine(t *testing.T) {
	for row, expectedReason := range map[string]SkipReason{
		",,18,Alder St,,Cambridge,,MA,02139":                 SkipCoordinates,
		"0,0,18,Alder St,,Cambridge,,MA,02139":               SkipCoordinates,
		"NaN,42.37,18,Alder St,,Cambridge,,MA,02139":         SkipCoordinates,
		"760000,2960000,18,Alder St,,Cambridge,,MA,02139":    SkipCoordinates,
		"-71.1,42.37,,Alder St,,Cambridge,,MA,02139":         SkipNumber,
		"-71.1,42.37,3-Jan,Alder St,,Cambridge,,MA,02139":    SkipDateNumber,
		"-71.1,42.37,18,,,Cambridge,,MA,02139":               SkipStreet,
		"-71.1,42.37,18,Alder St,,,,MA,":                     SkipLocality,
		"-71.1,42.37,18,Ca\xf1on St,,Cambridge,,MA,02139":    SkipEncoding,
		"-71.1,42.37,18,Alder St, Rear,,Cambridge,,MA,02139": SkipColumnCount,
		"-71.1,42.37,18,Alder\x00St,,Cambridge,,MA,02139":    SkipText,
		`-71.1,42.37,18,Alder St,,"Cambridge,,MA,02139`:      SkipQuote,
	} {
		points, report := readFile(t, header+row+"\n"+validRow+row)

		assert.Len(t, points, 1, row)
		assert.Equal(t, []SkippedRows{{Reason: expectedReason, RowCount: 2, FirstLineNumber: 2}}, report.Skipped, row)
	}
}

func TestFileWithoutAHeaderIsRefusedWithTheRequiredColumns(t *testing.T) {
	_, err := openAddressFile(strings.NewReader(validRow))

	assert.ErrorContains(t, err, "LON, LAT, NUMBER, STREET")
}
