package listing

import (
	"context"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"github.com/keyhour/keyhour/server/internal/address"
	"github.com/keyhour/keyhour/server/internal/store"
)

// minAddressTermCount is the length of a number, street name and suffix.
const minAddressTermCount = 3

// houseNumberPattern matches the numbers that are too short to be read first as a partial MLS number.
var houseNumberPattern = regexp.MustCompile(`^\d{1,4}$`)

// listTypedQueries returns the tsqueries for terms as typed, in the order to try them. A last word that
// is probably complete is tried whole first: "18" means number 18 rather than 180, and the prefix "st"
// reads a third of the index.
func listTypedQueries(terms []address.Term) []string {
	lastIndex := len(terms) - 1
	if len(terms) < minAddressTermCount && !houseNumberPattern.MatchString(terms[lastIndex].Word) {
		return []string{formatQuery(terms)}
	}
	wholeTerms := slices.Clone(terms)
	wholeTerms[lastIndex].IsPartial = false
	return []string{formatQuery(wholeTerms), formatQuery(terms)}
}

// buildCorrectedQuery returns the tsquery that also accepts one typo in each word.
func buildCorrectedQuery(ctx context.Context, queries *store.Queries, terms []address.Term) (string, error) {
	correctionsByIndex := make([][]string, len(terms))
	for index, term := range terms {
		correctionsByIndex[index] = address.ListCorrections(term.Word)
	}
	knownWords, err := queries.ListKnownSearchWords(ctx, slices.Concat(correctionsByIndex...))
	if err != nil {
		return "", fmt.Errorf("look up corrections of %d words: %w", len(terms), err)
	}
	correctedTerms := make([]address.Term, len(terms))
	for index, term := range terms {
		for _, word := range knownWords {
			if word != term.Word && slices.Contains(correctionsByIndex[index], word) {
				term.Spellings = append(term.Spellings, word)
			}
		}
		correctedTerms[index] = term
	}
	return formatQuery(correctedTerms), nil
}

// formatQuery needs no escaping: address.ParseTerms removes quotes and backslashes.
func formatQuery(terms []address.Term) string {
	conditions := make([]string, len(terms))
	for index, term := range terms {
		conditions[index] = strings.Join(listAlternatives(term), " | ")
	}
	return "(" + strings.Join(conditions, ") & (") + ")"
}

// listAlternatives omits the spelling that the prefix covers, whose matches the planner would count twice.
func listAlternatives(term address.Term) (alternatives []string) {
	if term.IsPartial {
		alternatives = append(alternatives, "'"+term.Word+"':*")
	}
	for _, spelling := range term.Spellings {
		if !term.IsPartial || spelling != term.Word {
			alternatives = append(alternatives, "'"+spelling+"'")
		}
	}
	return alternatives
}
