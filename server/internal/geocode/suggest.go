package geocode

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/keyhour/keyhour/server/internal/address"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/store"
)

const (
	maxSuggestionCount = 8
	// minStreetWordCount keeps the street in "5 Madison Ct" from being read as Madison, CT.
	minStreetWordCount = 2
)

// Precision says whether a position is that of an address or only the center of an area.
type Precision string

// The precisions of a suggestion. Their values are part of the API.
const (
	PrecisionAddress    Precision = "address"
	PrecisionPostalCode Precision = "postalCode"
	PrecisionCity       Precision = "city"
)

// wordPrefixReplacer turns a phrase into a LIKE pattern in which each word is a prefix.
var wordPrefixReplacer = strings.NewReplacer("%", `\%`, "_", `\_`, " ", "% ")

// Suggestion is one match for a typed address.
type Suggestion struct {
	Coordinates
	Label     string
	Precision Precision
}

// SuggestAddresses returns up to 8 ZIP codes, cities and addresses that start with query. For an
// address that is not in the index it returns the center of the ZIP code or city that query names, if
// any, and never a similar address. Anyone but an agent or an operator acting for one gets Forbidden.
func (s *Service) SuggestAddresses(ctx context.Context, actor identity.Actor, query string) ([]Suggestion, error) {
	if err := actor.RequireAgent(); err != nil {
		return nil, err
	}
	var areas []area
	for _, phrase := range address.ListPhrases(query) {
		areas = append(areas, findAreasByPrefix(phrase)...)
	}
	centers := listAreaCenters(areas)

	houseNumber, remainder := splitStreetAddress(query)
	var matches []Suggestion
	for _, phrase := range address.ListPhrases(remainder) {
		rows, err := s.searchIndex(ctx, houseNumber, phrase)
		if err != nil {
			return nil, fmt.Errorf("search address index: %w", err)
		}
		for _, row := range rows {
			matches = append(matches, Suggestion{Label: row.Label, Coordinates: Coordinates{Lat: row.Lat, Lng: row.Lng}, Precision: PrecisionAddress})
		}
	}
	if len(matches) == 0 && len(centers) == 0 {
		centers = listAreaCenters(findTrailingAreas(remainder))
	}
	// Many streets share a name with cities, so neither may fill the list alone.
	leadingCenterCount := min(len(centers), maxSuggestionCount/2)
	return selectDistinct(slices.Concat(centers[:leadingCenterCount], matches, centers[leadingCenterCount:])), nil
}

func (s *Service) searchIndex(ctx context.Context, houseNumber, phrase string) ([]store.Address, error) {
	if houseNumber == "" {
		return s.Database.SearchAddressesByStreet(ctx, store.SearchAddressesByStreetParams{Prefix: phrase, RowLimit: maxSuggestionCount})
	}
	firstWord, _, _ := strings.Cut(phrase, " ")
	return s.Database.SearchAddressesByHouseNumber(ctx, store.SearchAddressesByHouseNumberParams{
		HouseNumber: normalizeHouseNumber(houseNumber), StreetPrefix: firstWord,
		Pattern: wordPrefixReplacer.Replace(phrase) + "%", RowLimit: maxSuggestionCount,
	})
}

// findTrailingAreas returns the ZIP code or cities that follow the street in text.
func findTrailingAreas(text string) []area {
	streetWordCount := minStreetWordCount
	if street, _, hasComma := strings.Cut(text, ","); hasComma {
		streetWordCount = min(streetWordCount, len(address.NormalizeWords(street)))
	}
	for _, phrase := range address.ListPhrases(text) {
		words := strings.Fields(phrase)
		for index := range words {
			areas := findAreasByName(strings.Join(words[index:], " "))
			if len(areas) > 0 && (index >= streetWordCount || areas[0].center.Precision == PrecisionPostalCode) {
				return areas
			}
		}
	}
	return nil
}

func selectDistinct(candidates []Suggestion) []Suggestion {
	var suggestions []Suggestion
	for _, candidate := range candidates {
		if len(suggestions) < maxSuggestionCount && !slices.Contains(suggestions, candidate) {
			suggestions = append(suggestions, candidate)
		}
	}
	return suggestions
}
