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

var numberPattern = regexp.MustCompile(`^\d+$`)

// houseNumberPattern matches the numbers that are too short to be read first as a partial MLS number.
var houseNumberPattern = regexp.MustCompile(`^\d{1,4}$`)

// textQuery is a pair of tsqueries that a listing must both match.
type textQuery struct {
	indexed string
	// unindexed is nil, or is tested on each match of indexed.
	unindexed *string
}

// buildTextQuery leaves a prefix after a leading number unindexed. For "18 m" it is faster to test the
// few listings at number 18 than to read the index entries of every word that starts with m.
func buildTextQuery(terms []address.Term) textQuery {
	lastIndex := len(terms) - 1
	if lastIndex > 0 && terms[lastIndex].IsPartial && numberPattern.MatchString(terms[0].Word) {
		return textQuery{indexed: formatQuery(terms[:lastIndex]), unindexed: new(formatQuery(terms[lastIndex:]))}
	}
	return textQuery{indexed: formatQuery(terms)}
}

// listTypedQueries returns the queries for terms as typed, in the order to try them. A last word that
// is probably complete is tried whole first: "18" means number 18 rather than 180, and the prefix "st"
// reads a third of the index.
func listTypedQueries(terms []address.Term) []textQuery {
	lastIndex := len(terms) - 1
	if len(terms) < minAddressTermCount && !houseNumberPattern.MatchString(terms[lastIndex].Word) {
		return []textQuery{buildTextQuery(terms)}
	}
	wholeTerms := slices.Clone(terms)
	wholeTerms[lastIndex].IsPartial = false
	return []textQuery{buildTextQuery(wholeTerms), buildTextQuery(terms)}
}

// buildCorrectedQuery returns the query that also accepts one typo in each word.
func buildCorrectedQuery(ctx context.Context, queries *store.Queries, terms []address.Term) (textQuery, error) {
	correctionsByIndex := make([][]string, len(terms))
	for index, term := range terms {
		correctionsByIndex[index] = address.ListCorrections(term.Word)
	}
	knownWords, err := queries.ListKnownSearchWords(ctx, slices.Concat(correctionsByIndex...))
	if err != nil {
		return textQuery{}, fmt.Errorf("look up corrections of %d words: %w", len(terms), err)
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
	return buildTextQuery(correctedTerms), nil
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
