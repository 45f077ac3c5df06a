package calendar

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

func formatLocationProperty(value string) string {
	var writer contentWriter
	writer.writeProperty("LOCATION", value)
	return writer.output.String()
}

func TestFoldingKeepsAMultibyteCharacterWhole(t *testing.T) {
	letters := strings.Repeat("a", 65)

	actual := formatLocationProperty(letters + "ñ, Apt 2")

	assert.Equal(t, "LOCATION:"+letters+"\r\n ñ\\, Apt 2\r\n", actual)
}

func TestFoldingKeepsAnEscapeWhole(t *testing.T) {
	letters := strings.Repeat("a", 65)

	actual := formatLocationProperty(letters + ", Apt 2")

	assert.Equal(t, "LOCATION:"+letters+"\r\n \\, Apt 2\r\n", actual)
}

func TestTextCannotStartAnotherProperty(t *testing.T) {
	actual := formatLocationProperty("a\\b;c\r\nSTATUS:CANCELLED")

	assert.Equal(t, `LOCATION:a\\b\;c\nSTATUS:CANCELLED`+"\r\n", actual)
}

func TestEveryLineIsValidUTF8Within75Bytes(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		value := rapid.StringN(60, 300, -1).Draw(t, "value")

		for line := range strings.SplitSeq(formatLocationProperty(value), "\r\n") {
			require.LessOrEqual(t, len(line), 75)
			require.True(t, utf8.ValidString(line))
		}
	})
}
