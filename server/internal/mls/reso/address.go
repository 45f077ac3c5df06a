package reso

import (
	"regexp"
	"slices"
	"strings"
)

type addressFields struct {
	UnparsedAddress text
	StreetNumber    text
	StreetDirPrefix text
	StreetName      text
	StreetSuffix    text
	StreetDirSuffix text
	UnitNumber      text
	City            text
	StateOrProvince text
	PostalCode      text
}

var (
	postalCodeOrCountryPattern = regexp.MustCompile(`^(\d{5}(-\d{4})?|USA?)$`)
	unitDesignatorPattern      = regexp.MustCompile(`(?i)^((unit|apt|apartment|suite|ste)\b\.?)?[\s#]*`)
	shortZIPCodePattern        = regexp.MustCompile(`^\d{3,4}$`)
)

// formatStreetAddress returns the street and unit, without the city.
func (a addressFields) formatStreetAddress() string {
	street := a.removeLocality(text(strings.ReplaceAll(string(a.UnparsedAddress), ",", ", ")).toLine())
	if street == "" && a.StreetName != "" {
		street = (a.StreetNumber + " " + a.StreetDirPrefix + " " + a.StreetName + " " + a.StreetSuffix + " " + a.StreetDirSuffix).toLine()
	}
	unit := unitDesignatorPattern.ReplaceAllString(a.UnitNumber.toLine(), "")
	if street == "" || unit == "" || hasUnit(street, unit) {
		return street
	}
	return street + " #" + unit
}

// hasUnit does not match the first word, which is the street number.
func hasUnit(street, unit string) bool {
	words := strings.NewReplacer("#", " ", ",", " ", ":", " ").Replace(strings.ToLower(street))
	return strings.Contains(words+" ", " "+strings.ToLower(unit)+" ")
}

// removeLocality cuts line before its city. A street can have the city's name, as in
// "12 Cambridge St, Cambridge", so the name counts only where no street can continue after it.
func (a addressFields) removeLocality(line string) string {
	words, cityWords := strings.Fields(line), strings.Fields(string(a.City))
	isSameWord := func(word, cityWord string) bool { return strings.EqualFold(strings.TrimSuffix(word, ","), cityWord) }
	for start := len(words) - len(cityWords); len(cityWords) > 0 && start > 0; start-- {
		end := start + len(cityWords)
		if !slices.EqualFunc(words[start:end], cityWords, isSameWord) {
			continue
		}
		followsComma := strings.HasSuffix(words[start-1], ",")
		isBetweenCommas := followsComma && strings.HasSuffix(words[end-1], ",")
		endsLine := (followsComma || start > 1) && !slices.ContainsFunc(words[end:], a.isStreetWord)
		if isBetweenCommas || endsLine {
			words = words[:start]
			break
		}
	}
	return strings.Trim(strings.ReplaceAll(strings.Join(words, " "), " ,", ","), ", ")
}

func (a addressFields) isStreetWord(word string) bool {
	word = strings.TrimSuffix(word, ",")
	return word != string(a.StateOrProvince) && !postalCodeOrCountryPattern.MatchString(word)
}

// formatPostalCode restores the leading zeros of a ZIP code that was sent as a number.
func (a addressFields) formatPostalCode() string {
	postalCode := a.PostalCode.toLine()
	if shortZIPCodePattern.MatchString(postalCode) {
		return strings.Repeat("0", 5-len(postalCode)) + postalCode
	}
	return postalCode
}
