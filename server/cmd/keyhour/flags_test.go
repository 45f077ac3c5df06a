package main

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestParseDateFlagAcceptsTypedSpellings(t *testing.T) {
	spellingsByDate := map[string][]string{
		"2027-09-14": {" 2027-09-14 ", "2027/9/14", "20270914", "9/14/2027", "14.09.2027", "Sept. 14th, 2027", "14 SEPTEMBER 2027"},
		"2027-05-05": {"5/5/2027", "May 5 2027"},
	}
	for expected, spellings := range spellingsByDate {
		for _, text := range spellings {
			actual, err := parseDateFlag("from", text, time.UTC)
			require.NoError(t, err)
			assert.Equal(t, expected, actual.Format(time.DateOnly), text)
		}
	}
}

func TestParseDateFlagOffersBothReadingsOfAmbiguousDate(t *testing.T) {
	_, err := parseDateFlag("from", "3/4/2027", time.UTC)

	assert.EqualError(t, err, `--from is ambiguous: write "3/4/2027" as 2027-03-04 or 2027-04-03`)
}

func TestParseDateFlagNamesFlagOfInvalidDate(t *testing.T) {
	for _, text := range []string{"", "yesterday", "2027-02-30", "9/14/27"} {
		_, err := parseDateFlag("to", text, time.UTC)
		assert.ErrorContains(t, err, "--to is invalid", text)
	}
}
