package address

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestPhrasesCompleteAPartialSuffix(t *testing.T) {
	assert.Equal(t, []string{"main st", "main stre"}, ListPhrases("Main Stre"))
}

func TestPhrasesKeepALastWordThatCanStartALongerOne(t *testing.T) {
	assert.Contains(t, ListPhrases("Park"), "park")
}

func TestPhrasesAbbreviateAStateOfTwoWords(t *testing.T) {
	assert.Contains(t, ListPhrases("Salem, New Hampshire"), "salem nh")
}

func TestPhrasesKeepARepeatedWordBeforeAStateName(t *testing.T) {
	assert.Contains(t, ListPhrases("Walla Walla, Washington"), "walla walla wa")
}
