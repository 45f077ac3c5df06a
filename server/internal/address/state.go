package address

import (
	"cmp"
	"strings"
)

const maxStateNameWordCount = 3

var stateCodeByName = map[string]string{
	"alabama": "al", "alaska": "ak", "arizona": "az", "arkansas": "ar", "california": "ca",
	"colorado": "co", "connecticut": "ct", "delaware": "de", "district of columbia": "dc",
	"florida": "fl", "georgia": "ga", "hawaii": "hi", "idaho": "id", "illinois": "il", "indiana": "in",
	"iowa": "ia", "kansas": "ks", "kentucky": "ky", "louisiana": "la", "maine": "me", "maryland": "md",
	"massachusetts": "ma", "michigan": "mi", "minnesota": "mn", "mississippi": "ms", "missouri": "mo",
	"montana": "mt", "nebraska": "ne", "nevada": "nv", "new hampshire": "nh", "new jersey": "nj",
	"new mexico": "nm", "new york": "ny", "north carolina": "nc", "north dakota": "nd", "ohio": "oh",
	"oklahoma": "ok", "oregon": "or", "pennsylvania": "pa", "puerto rico": "pr", "rhode island": "ri",
	"south carolina": "sc", "south dakota": "sd", "tennessee": "tn", "texas": "tx", "utah": "ut",
	"vermont": "vt", "virginia": "va", "washington": "wa", "west virginia": "wv", "wisconsin": "wi",
	"wyoming": "wy",
}

// findTrailingStateName returns the code of the state whose name ends words, and the index at which
// the name starts. Without one it returns "" and len(words). A name that is first, or that follows a
// house number or direction, is a street or city, as in "18 N Washington".
func findTrailingStateName(words []string) (code string, startIndex int) {
	for index := max(0, len(words)-maxStateNameWordCount); index < len(words); index++ {
		code, isStateName := stateCodeByName[strings.Join(words[index:], " ")]
		if isStateName && index > 0 && !IsStreetPrefix(words[index-1]) {
			return code, index
		}
	}
	return "", len(words)
}

// AbbreviateState returns the upper-case code of a state that is given by name or by code.
func AbbreviateState(state string) string {
	return strings.ToUpper(cmp.Or(stateCodeByName[strings.ToLower(state)], state))
}
