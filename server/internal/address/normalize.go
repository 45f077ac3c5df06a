// Package address normalizes, parses and formats US addresses. It does no I/O.
package address

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// maxWordLength keeps every word far below the size limit of a PostgreSQL index entry.
const maxWordLength = 64

// apostropheRemover covers the characters that keyboards and word processors use as an apostrophe.
var apostropheRemover = strings.NewReplacer("'", "", "’", "", "‘", "", "ʼ", "", "ʻ", "", "`", "", "´", "")

// letterReplacer covers the Latin letters that Unicode does not decompose.
var letterReplacer = strings.NewReplacer("ß", "ss", "æ", "ae", "œ", "oe", "ø", "o", "ł", "l", "đ", "d")

// NormalizeText returns the words of NormalizeWords, separated by single spaces.
// "18 Cañon  Street, #2" becomes "18 canon st 2".
func NormalizeText(text string) string {
	return strings.Join(NormalizeWords(text), " ")
}

// NormalizeWords returns the words of text in lower case, without accents or punctuation, and with
// street suffixes, directions and ordinals abbreviated. % and _ are kept as parts of a word.
func NormalizeWords(text string) []string {
	words := splitWords(text)
	for index, word := range words {
		words[index] = abbreviateWord(word)
	}
	return words
}

// splitWords is NormalizeWords without the abbreviation.
func splitWords(text string) []string {
	words := strings.FieldsFunc(foldText(text), isSeparator)
	for index, word := range words {
		if characters := []rune(word); len(characters) > maxWordLength {
			words[index] = string(characters[:maxWordLength])
		}
	}
	return words
}

func foldText(text string) string {
	decomposedText := norm.NFKD.String(apostropheRemover.Replace(text))
	return letterReplacer.Replace(strings.Map(foldCharacter, decomposedText))
}

func foldCharacter(character rune) rune {
	if unicode.In(character, unicode.Mark, unicode.Lm, unicode.Cf) {
		return -1
	}
	return unicode.ToLower(character)
}

func isSeparator(character rune) bool {
	return !unicode.IsLetter(character) && !unicode.IsDigit(character) && character != '%' && character != '_'
}
