package listing

import (
	"context"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"github.com/keyhour/keyhour/server/internal/address"
)

// houseNumberPattern matches the numbers that are too short to be read first as a partial MLS number.
var houseNumberPattern = regexp.MustCompile(`^\d{1,4}$`)

// buildExactQuery returns the tsquery for terms as typed.
func buildExactQuery(terms []address.Term) string {
	conditions := make([]string, len(terms))
	for index, term := range terms {
		term.IsPartial = term.IsPartial && !houseNumberPattern.MatchString(term.Word)
		conditions[index] = formatTerm(term)
	}
	return strings.Join(conditions, " & ")
}

// buildTolerantQuery returns the tsquery that also accepts one typo in each word, and any last number
// as a prefix.
func (s *Service) buildTolerantQuery(ctx context.Context, terms []address.Term) (string, error) {
	correctionsByIndex := make([][]string, len(terms))
	for index, term := range terms {
		correctionsByIndex[index] = address.ListCorrections(term.Word)
	}
	knownWords, err := s.Database.ListKnownSearchWords(ctx, slices.Concat(correctionsByIndex...))
	if err != nil {
		return "", fmt.Errorf("look up corrections of %d words: %w", len(terms), err)
	}
	conditions := make([]string, len(terms))
	for index, term := range terms {
		for _, word := range knownWords {
			if word != term.Word && slices.Contains(correctionsByIndex[index], word) {
				term.Spellings = append(term.Spellings, word)
			}
		}
		conditions[index] = formatTerm(term)
	}
	return strings.Join(conditions, " & "), nil
}

// formatTerm needs no escaping: address.ParseTerms removes quotes and backslashes.
func formatTerm(term address.Term) string {
	condition := "'" + strings.Join(term.Spellings, "' | '") + "'"
	if term.IsPartial {
		condition += " | '" + term.Word + "':*"
	}
	return "(" + condition + ")"
}
