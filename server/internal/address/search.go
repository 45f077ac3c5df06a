package address

import (
	"regexp"
	"slices"
	"strings"
)

var (
	countryPattern     = regexp.MustCompile(`(?i)[,\s]+(usa|united states( of america)?)\s*$`)
	zipPlusFourPattern = regexp.MustCompile(`\b(\d{5})-\d{4}([\s,.]|$)`)
	zipPattern         = regexp.MustCompile(`^\d{5}$`)
)

// Term is one word of a typed address. A search text matches it by containing one of its Spellings.
type Term struct {
	// Word is the typed word in lower case, without accents, and not abbreviated.
	Word      string
	Spellings []string
	// IsPartial marks the last word, which can also be the prefix of a word in the search text.
	IsPartial bool
}

// BuildSearchText returns the distinct words under which a record with these fields is found,
// separated by single spaces. A word appears both abbreviated and in full, so that "stre" is a prefix
// in the text of "18 Main St".
func BuildSearchText(fields ...string) string {
	text := strings.Join(fields, " ")
	// "O'Brien" is typed as one word or as two.
	if strings.ContainsAny(text, "'’") {
		text += " " + strings.NewReplacer("'", " ", "’", " ").Replace(text)
	}
	var words []string
	for _, word := range splitWords(text) {
		words = append(words, word, abbreviateWord(word), expandWord(word))
	}
	slices.Sort(words)
	return strings.Join(slices.Compact(words), " ")
}

// ParseTerms returns the terms that the result of BuildSearchText must match for a typed address, area
// or MLS number. It omits what a record may lack: the country, the last four digits of a ZIP+4 code,
// and the labels in "Apt 2" and "MLS 73210458".
func ParseTerms(text string) []Term {
	text = countryPattern.ReplaceAllString(text, "")
	words := splitWords(zipPlusFourPattern.ReplaceAllString(text, "$1$2"))
	stateEndIndex := len(words)
	if stateEndIndex > 0 && zipPattern.MatchString(words[stateEndIndex-1]) {
		stateEndIndex--
	}
	stateCode, stateStartIndex := findTrailingStateName(words[:stateEndIndex])

	var terms []Term
	for index, word := range words {
		term := Term{Word: word, Spellings: []string{abbreviateWord(word)}, IsPartial: index == len(words)-1}
		if stateStartIndex <= index && index < stateEndIndex {
			term.Spellings = append(term.Spellings, stateCode)
		}
		if term.IsPartial || !isLabel(word) {
			terms = append(terms, term)
		}
	}
	return terms
}

func isLabel(word string) bool {
	return word == "mls" || abbreviateWord(word) == unitWord
}
