package address

import (
	"slices"
	"strings"
)

// minCompletionLength keeps "s" from standing for "second" and "sixth".
const minCompletionLength = 3

// ListPhrases returns the forms that NormalizeText can give to the start of an address that is still
// being typed: "Main Stre" is "main st" or "main stre", and "Salem Oregon" is also "salem or".
func ListPhrases(text string) []string {
	terms := ParseTerms(text)
	if len(terms) == 0 {
		return nil
	}
	var words, wordsWithStateCode []string
	hasStateCode := false
	for _, term := range terms {
		words = append(words, term.Spellings[0])
		// Each word of a state's name has the state's code as its second spelling.
		if len(term.Spellings) == 1 {
			wordsWithStateCode = append(wordsWithStateCode, term.Spellings[0])
		} else if !hasStateCode {
			wordsWithStateCode, hasStateCode = append(wordsWithStateCode, term.Spellings[1]), true
		}
	}
	phrases := []string{strings.Join(words, " "), strings.Join(wordsWithStateCode, " ")}
	for _, completion := range listCompletions(terms[len(terms)-1].Word) {
		words[len(words)-1] = completion
		phrases = append(phrases, strings.Join(words, " "))
	}
	slices.Sort(phrases)
	return slices.Compact(phrases)
}

// listCompletions returns partialWord and the abbreviations of the words that start with it.
func listCompletions(partialWord string) []string {
	completions := []string{partialWord}
	for spelling, abbreviation := range abbreviationBySpelling {
		if len(partialWord) >= minCompletionLength && strings.HasPrefix(spelling, partialWord) {
			completions = append(completions, abbreviation)
		}
	}
	return completions
}
