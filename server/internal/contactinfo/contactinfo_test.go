package contactinfo

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestNormalizeEmailAcceptsTypedSpellings(t *testing.T) {
	for _, text := range []string{"dana@example.com", " Dana@Example.COM ", "Dana Ortiz <dana@example.com>"} {
		actual, _ := NormalizeEmail(text)
		assert.Equal(t, "dana@example.com", actual, text)
	}
}

func TestNormalizeEmailRejectsOtherText(t *testing.T) {
	for _, text := range []string{"", "dana", "dana@example", "dana@example.com\r\nBcc: tom@example.com"} {
		_, isValid := NormalizeEmail(text)
		assert.False(t, isValid, text)
	}
}

func TestNormalizePhoneAcceptsTypedSpellings(t *testing.T) {
	for _, text := range []string{"(617) 555-0142", "617.555.0142", "+1 617 555 0142", "1-617-555-0142 x12"} {
		actual, _ := NormalizePhone(text)
		assert.Equal(t, "+16175550142", actual, text)
	}
}

func TestNormalizePhoneRejectsIncompleteNumbers(t *testing.T) {
	for _, text := range []string{"", "555-0142", "617-555-014", "call me"} {
		_, isValid := NormalizePhone(text)
		assert.False(t, isValid, text)
	}
}
