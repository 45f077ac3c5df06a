package address

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestBuildSearchTextHasEachWordAbbreviatedAndInFull(t *testing.T) {
	assert.Equal(t, "18 main n north st street", BuildSearchText("18 North Main St", "", "Main"))
}

func TestBuildSearchTextHasANameWithAndWithoutItsApostrophe(t *testing.T) {
	assert.Equal(t, "brien o obrien", BuildSearchText("O’Brien"))
}

func TestParseTermsListsTheAcceptedSpellings(t *testing.T) {
	expectedByText := map[string]string{
		"MLS #73210458":                      "73210458",
		"18 Main Street, Apt 2":              "18 main st 2",
		"Cambridge, MA 02138-1234, USA":      "cambridge ma 02138",
		"Cambridge Massachusetts 02138":      "cambridge massachusetts|ma 02138",
		"Wheeling, West Virginia":            "wheeling w|wv virginia|wv",
		"Washington":                         "washington",
		"18 North Washington":                "18 n washington",
		`'); DROP TABLE listings; -- \ :* !`: "drop table listings",
	}
	for text, expected := range expectedByText {
		var actual []string
		for _, term := range ParseTerms(text) {
			actual = append(actual, strings.Join(term.Spellings, "|"))
		}
		assert.Equal(t, expected, strings.Join(actual, " "), text)
	}
}

func TestParseTermsKeepsTheLastWordAsAPrefix(t *testing.T) {
	expected := []Term{{Word: "18", Spellings: []string{"18"}}, {Word: "ste", Spellings: []string{"unit"}, IsPartial: true}}

	assert.Equal(t, expected, ParseTerms("18 Ste"))
}

func TestListCorrectionsUndoesEachKindOfTypo(t *testing.T) {
	for _, typo := range []string{"bratle", "bratttle", "brettle", "barttle", "rattle", "brattel"} {
		assert.Contains(t, ListCorrections(typo), "brattle", typo)
	}
}

func TestListCorrectionsSkipsNumbersSymbolsAndShortWords(t *testing.T) {
	for _, word := range []string{"73210458", "12th", "main%", "elm"} {
		assert.Empty(t, ListCorrections(word), word)
	}
}

func addSeedCorpus(f *testing.F) {
	for _, text := range []string{
		"18 Fayerweather Street, Apt #2, Cambridge, Massachusetts 02138-1234, USA",
		" #73210458 ", "O’Brien", "Cañon", "100%", "02138-1234%", `a'b\c`, "İß½", "\x00\xff", strings.Repeat("é", 3000),
	} {
		f.Add(text)
	}
}

func FuzzNormalizeTextIsIdempotent(f *testing.F) {
	addSeedCorpus(f)
	f.Fuzz(func(t *testing.T, text string) {
		normalizedText := NormalizeText(text)
		require.Equal(t, normalizedText, NormalizeText(normalizedText))
	})
}

func FuzzParseTermsReturnsQuotableWordsOfTheSearchText(f *testing.F) {
	addSeedCorpus(f)
	f.Fuzz(func(t *testing.T, text string) {
		searchWords := strings.Fields(BuildSearchText(text))
		for _, term := range ParseTerms(text) {
			require.Subset(t, searchWords, []string{term.Word, term.Spellings[0]})
			require.False(t, strings.ContainsAny(term.Word, "'\\\x00"), term.Word)
			require.True(t, utf8.ValidString(term.Word))
			require.LessOrEqual(t, utf8.RuneCountInString(term.Word), maxWordLength)
		}
	})
}
