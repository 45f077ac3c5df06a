package reso

import (
	"bytes"
	"encoding/json"
	"math"
	"strconv"
	"strings"
	"time"
	"unicode"

	"github.com/keyhour/keyhour/server/internal/plaintext"
)

// The types in this file decode any JSON value without an error. A value of the wrong kind reads as
// unknown, so one irregular field never loses its record.

const (
	// maxIDBytes is the length that the RESO Data Dictionary allows for keys and ids.
	maxIDBytes        = 255
	maxLineBytes      = 255
	maxParagraphBytes = 16_000
)

// text is a string or a number's digits, without surrounding spaces.
type text string

func (t *text) UnmarshalJSON(data []byte) error {
	var value string
	if isPlainString := data[0] == '"' && !bytes.ContainsRune(data, '\\'); isPlainString || unicode.IsDigit(rune(data[0])) {
		value = strings.Trim(string(data), `"`)
	} else {
		_ = json.Unmarshal(data, &value) // Anything but a string leaves value empty.
	}
	// PostgreSQL can store neither NUL nor invalid UTF-8.
	*t = text(strings.TrimSpace(strings.ToValidUTF8(strings.ReplaceAll(value, "\x00", ""), "\uFFFD")))
	return nil
}

func (t text) toLine() string {
	return truncateToBytes(plaintext.CollapseWhitespace(string(t)), maxLineBytes)
}

func (t text) toParagraph() string {
	return truncateToBytes(string(t), maxParagraphBytes)
}

// toLookup returns the lower-case letters, on which all spellings of a lookup value agree.
func (t text) toLookup() string {
	return strings.Map(func(character rune) rune {
		if !unicode.IsLetter(character) {
			return -1
		}
		return unicode.ToLower(character)
	}, string(t))
}

func (t text) isValidID() bool {
	return t != "" && len(t) <= maxIDBytes
}

func truncateToBytes(value string, maxBytes int) string {
	return strings.ToValidUTF8(value[:min(len(value), maxBytes)], "")
}

// number is a JSON number, or a string such as "3" or "$1,249,000".
type number struct {
	value   float64
	isKnown bool
}

var numberReplacer = strings.NewReplacer(`"`, "", "$", "", ",", "", " ", "")

func (n *number) UnmarshalJSON(data []byte) error {
	value, err := strconv.ParseFloat(numberReplacer.Replace(string(data)), 64)
	*n = number{value: value, isKnown: err == nil}
	return nil
}

// toFloat returns nil unless the number is known and within the inclusive range.
func (n number) toFloat(minimum, maximum float64) *float64 {
	if n.isKnown && n.value >= minimum && n.value <= maximum {
		return &n.value
	}
	return nil
}

func roundNumber[Integer int | int64](source number, minimum, maximum float64) *Integer {
	value := source.toFloat(minimum, maximum)
	if value == nil {
		return nil
	}
	return new(Integer(math.Round(*value)))
}

// timestamp is zero when unknown. A value without an offset is in UTC.
type timestamp time.Time

var timestampLayouts = []string{time.RFC3339, "2006-01-02T15:04:05", "2006-01-02T15:04:05Z0700"}

func (t *timestamp) UnmarshalJSON(data []byte) error {
	*t = timestamp{}
	value := strings.Replace(strings.Trim(string(data), `" `), " ", "T", 1)
	if len(value) == len(time.DateOnly) {
		// Midnight UTC would be the previous day in every American zone.
		value += "T12:00:00Z"
	}
	for _, layout := range timestampLayouts {
		if parsedTime, err := time.Parse(layout, value); err == nil {
			// PostgreSQL keeps microseconds, and a stored version must equal its source.
			*t = timestamp(parsedTime.UTC().Truncate(time.Microsecond))
			break
		}
	}
	return nil
}
