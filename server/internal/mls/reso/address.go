package reso

import (
	"regexp"
	"slices"
	"strings"

	"github.com/keyhour/keyhour/server/internal/address"
	"github.com/keyhour/keyhour/server/internal/plaintext"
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

const unitDesignators = `unit|apt|apartment|suite|ste`

var (
	unitPrefixPattern           = regexp.MustCompile(`(?i)^((` + unitDesignators + `)\b\.?)?[\s#]*`)
	unitDesignatorPattern       = regexp.MustCompile(`(\b(` + unitDesignators + `)\b|#)[\s.#]*`)
	postalCodeAndCountryPattern = regexp.MustCompile(`(?i)\s*(\d{5}(-\d{4})?)?\s*(\b(usa?|united states( of america)?))?$`)
	shortZIPCodePattern         = regexp.MustCompile(`^\d{3,4}$`)
	separatorReplacer           = strings.NewReplacer(",", " ", ":", " ")
)

// formatStreetAddress returns the street and unit, without the city.
func (a addressFields) formatStreetAddress() string {
	street := a.removeLocality(text(strings.ReplaceAll(string(a.UnparsedAddress), ",", ", ")).toLine())
	unit := unitPrefixPattern.ReplaceAllString(a.UnitNumber.toLine(), "")
	needsUnit := unit != "" && !hasUnit(street, unit)
	if street == "" && a.StreetName != "" {
		street = (a.StreetNumber + " " + a.StreetDirPrefix + " " + a.StreetName + " " + a.StreetSuffix + " " + a.StreetDirSuffix).toLine()
	}
	if street == "" || !needsUnit {
		return street
	}
	return street + " #" + unit
}

// hasUnit matches unit only after a designator or at the end, because "12 E Main St" can have a unit E.
func hasUnit(street, unit string) bool {
	line := unitDesignatorPattern.ReplaceAllString(separatorReplacer.Replace(strings.ToLower(street)), "#")
	unit = strings.ToLower(unit)
	return strings.Contains(line+" ", "#"+unit+" ") || strings.HasSuffix(line, " "+unit)
}

// removeLocality cuts line before its city.
func (a addressFields) removeLocality(line string) string {
	words, cityWords := strings.Fields(line), strings.Fields(string(a.City))
	isSameWord := func(word, cityWord string) bool { return strings.EqualFold(strings.TrimSuffix(word, ","), cityWord) }
	for start := len(words) - len(cityWords); len(cityWords) > 0 && start > 0; start-- {
		end := start + len(cityWords)
		if slices.EqualFunc(words[start:end], cityWords, isSameWord) && a.isLocalityAt(words, start, end) {
			words = words[:start]
			break
		}
	}
	return strings.Trim(strings.ReplaceAll(strings.Join(words, " "), " ,", ","), ", ")
}

// isLocalityAt reports whether words[start:end], which equal City, are the city and not a part of the
// street, as in "12 Cambridge St" and "410 W Chicago".
func (a addressFields) isLocalityAt(words []string, start, end int) bool {
	followsComma := strings.HasSuffix(words[start-1], ",")
	switch {
	case followsComma && (end == len(words) || strings.HasSuffix(words[end-1], ",")):
		return true
	case end < len(words):
		return (followsComma || start > 1) && a.isLocalitySuffix(words[end:])
	default:
		return start > 1 && !a.endsWithStreetName(words, start)
	}
}

// isLocalitySuffix reports whether words hold nothing but the state, the ZIP code and the country.
func (a addressFields) isLocalitySuffix(words []string) bool {
	suffix := plaintext.CollapseWhitespace(separatorReplacer.Replace(strings.Join(words, " ")))
	state := postalCodeAndCountryPattern.ReplaceAllString(suffix, "")
	return state == "" || address.AbbreviateState(state) == address.AbbreviateState(string(a.StateOrProvince))
}

// endsWithStreetName reports whether the street would lose its name without words[start:].
func (a addressFields) endsWithStreetName(words []string, start int) bool {
	if a.StreetName == "" {
		return !slices.ContainsFunc(words[:start], func(word string) bool { return !address.IsStreetPrefix(word) })
	}
	hasStreetName := func(words []string) bool {
		return strings.Contains(strings.ToLower(strings.Join(words, " ")), strings.ToLower(a.StreetName.toLine()))
	}
	return hasStreetName(words) && !hasStreetName(words[:start])
}

// formatPostalCode restores the leading zeros of a ZIP code that was sent as a number.
func (a addressFields) formatPostalCode() string {
	postalCode := a.PostalCode.toLine()
	if shortZIPCodePattern.MatchString(postalCode) {
		return strings.Repeat("0", 5-len(postalCode)) + postalCode
	}
	return postalCode
}
