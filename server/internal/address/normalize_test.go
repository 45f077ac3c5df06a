package address

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestNormalizeTextGivesOneFormForEverySpelling(t *testing.T) {
	spellingsByExpectedText := map[string][]string{
		"18 fayerweather st":  {"18 Fayerweather Street", " 18  FAYERWEATHER st. ", "18,Fayerweather\u00a0Str", "１８ Fayer\u00adweather St"},
		"7 canon rd":          {"7 Cañon Road", "7 Can\u0303on Rd"},
		"obrien hwy":          {"O'Brien Highway", "O’Brien Hwy.", "OBRIEN HWY"},
		"12 n 5th ave unit 2": {"12 North Fifth Avenue, Apt. 2", "12 N. 5th Av Suite #2"},
		"st paul":             {"Saint Paul", "St.Paul"},
		"100% a_b":            {"100% A_B"},
		"":                    {"", " # ", "\x00\xff"},
	}
	for expected, spellings := range spellingsByExpectedText {
		for _, spelling := range spellings {
			assert.Equal(t, expected, NormalizeText(spelling), spelling)
		}
	}
}
