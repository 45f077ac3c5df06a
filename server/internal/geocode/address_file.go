package geocode

import (
	"bufio"
	"bytes"
	"encoding/csv"
	"fmt"
	"io"
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"unicode"
	"unicode/utf8"

	textencoding "golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"github.com/keyhour/keyhour/server/internal/plaintext"
)

// SkipReason says why a row was not imported.
type SkipReason string

// The reasons for a skipped row.
const (
	SkipColumnCount SkipReason = "the row has more columns than the header"
	SkipQuote       SkipReason = "a cell has an unclosed quote or a line break"
	SkipText        SkipReason = "the address has a control character or is over 200 characters"
	SkipEncoding    SkipReason = "the text is not UTF-8; save the file as CSV UTF-8"
	SkipCoordinates SkipReason = "LAT or LON is missing or not a position in degrees"
	SkipNumber      SkipReason = "NUMBER is not a house number"
	SkipDateNumber  SkipReason = "NUMBER was turned into a date by a spreadsheet"
	SkipStreet      SkipReason = "STREET is empty"
	SkipLocality    SkipReason = "CITY is empty and POSTCODE is not a ZIP code"
)

const (
	maxHeaderLineNumber = 50
	maxAddressLength    = 200
)

var (
	requiredColumns = []string{"LON", "LAT", "NUMBER", "STREET"}
	delimiters      = []rune{',', ';', '\t', '|'}
	// A spreadsheet reads the house number 1-3 as a date, and saves it as 3-Jan or 1/3/2027.
	datePattern = regexp.MustCompile(`(?i)\b(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)\b|^\d+/\d+/\d+$|^\d{4}-\d\d-\d\d$`)
	// Degrees are below 1,000, so a comma is never a thousands separator.
	degreeReplacer = strings.NewReplacer(",", ".", "−", "-")
)

// addressFile reads an OpenAddresses CSV file. Each line is parsed on its own, so that a stray quote
// costs one row instead of the rest of the file.
type addressFile struct {
	lines      *bufio.Scanner
	lineNumber int
	lineBuffer *bufio.Reader
	delimiter  rune
	columns    []string
}

// openAddressFile reads source up to its header, which also determines the delimiter.
func openAddressFile(source io.Reader) (*addressFile, error) {
	text := transform.NewReader(source, textencoding.BOMOverride(textencoding.UTF8.NewDecoder()))
	file := &addressFile{lines: bufio.NewScanner(text), lineBuffer: bufio.NewReader(nil)}
	file.lines.Split(scanTextLines)
	for file.lineNumber < maxHeaderLineNumber && file.scanLine() {
		for _, delimiter := range delimiters {
			file.delimiter = delimiter
			file.columns = file.splitLine(strings.ToUpper(file.lines.Text()))
			if !slices.ContainsFunc(requiredColumns, file.lacksColumn) {
				return file, nil
			}
		}
	}
	if err := file.getReadError(); err != nil {
		return nil, err
	}
	return nil, fmt.Errorf("the first %d lines have no header with the columns %s",
		maxHeaderLineNumber, strings.Join(requiredColumns, ", "))
}

// scanTextLines is bufio.ScanLines that also ends a line at a lone CR, as in Excel's "CSV (Macintosh)".
func scanTextLines(data []byte, atEOF bool) (advance int, line []byte, err error) {
	index := bytes.IndexAny(data, "\r\n")
	if index >= 0 && index+1 < len(data) && data[index] == '\r' && data[index+1] != '\n' {
		return index + 1, data[:index], nil
	}
	return bufio.ScanLines(data, atEOF)
}

func (f *addressFile) lacksColumn(column string) bool {
	return !slices.Contains(f.columns, column)
}

// scanLine advances to the next line that has a value, and reports whether there is one.
func (f *addressFile) scanLine() bool {
	for f.lines.Scan() {
		f.lineNumber++
		if strings.Trim(f.lines.Text(), string(delimiters)+`" `) != "" {
			return true
		}
	}
	return false
}

func (f *addressFile) getReadError() error {
	if err := f.lines.Err(); err != nil {
		return fmt.Errorf("read line %d: %w", f.lineNumber+1, err)
	}
	return nil
}

// splitLine returns the fields of line with their spaces collapsed, or nil if line is not CSV.
func (f *addressFile) splitLine(line string) []string {
	f.lineBuffer.Reset(strings.NewReader(line))
	reader := csv.NewReader(f.lineBuffer)
	reader.Comma, reader.LazyQuotes = f.delimiter, true
	fields, err := reader.Read()
	if err != nil {
		return nil
	}
	for index, field := range fields {
		fields[index] = plaintext.CollapseWhitespace(field)
	}
	return fields
}

// parseRow returns the address on the current line, or the reason to skip it.
func (f *addressFile) parseRow() (AddressPoint, SkipReason) {
	if strings.Count(f.lines.Text(), `"`)%2 != 0 {
		return AddressPoint{}, SkipQuote
	}
	fields := f.splitLine(f.lines.Text())
	if len(fields) > len(f.columns) && strings.Join(fields[len(f.columns):], "") != "" {
		return AddressPoint{}, SkipColumnCount
	}
	getField := func(column string) string {
		if index := slices.Index(f.columns, column); index >= 0 && index < len(fields) {
			return fields[index]
		}
		return ""
	}
	number, street := getField("NUMBER"), getField("STREET")
	location := Address{Street: number + " " + street, City: getField("CITY"), State: getField("REGION"), PostalCode: getField("POSTCODE")}
	coordinates, hasCoordinates := parseCoordinates(getField("LAT"), getField("LON"))
	text := location.Street + location.City + location.State
	switch {
	case !hasCoordinates:
		return AddressPoint{}, SkipCoordinates
	case datePattern.MatchString(number):
		return AddressPoint{}, SkipDateNumber
	case !strings.ContainsAny(number, digits):
		return AddressPoint{}, SkipNumber
	case street == "":
		return AddressPoint{}, SkipStreet
	case !location.hasLocality():
		return AddressPoint{}, SkipLocality
	case strings.ContainsRune(text, utf8.RuneError):
		return AddressPoint{}, SkipEncoding
	case strings.ContainsFunc(text, unicode.IsControl) || utf8.RuneCountInString(text) > maxAddressLength:
		return AddressPoint{}, SkipText
	}
	return AddressPoint{Address: location, Coordinates: coordinates}, ""
}

// parseCoordinates rejects 0,0, which sources use for an unknown position.
func parseCoordinates(latText, lngText string) (Coordinates, bool) {
	lat, latError := strconv.ParseFloat(degreeReplacer.Replace(latText), 64)
	lng, lngError := strconv.ParseFloat(degreeReplacer.Replace(lngText), 64)
	isValid := latError == nil && lngError == nil && math.Abs(lat) <= 90 && math.Abs(lng) <= 180 && (lat != 0 || lng != 0)
	return Coordinates{Lat: lat, Lng: lng}, isValid
}
