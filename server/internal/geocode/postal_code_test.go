package geocode

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/timezone"
)

func TestPostalCodeIsFoundInEverySpelling(t *testing.T) {
	for _, text := range []string{"02139", " 02139 ", "2139", "2139.0", "02139-4307", "021394307", "21394307"} {
		actual, _ := LookUpPostalCode(text)

		assert.Equal(t, "02139", actual.Code, text)
	}
}

func TestUnknownPostalCodeIsNotFound(t *testing.T) {
	for _, text := range []string{"", "00000", "021394", "M5V 2T6"} {
		_, isFound := LookUpPostalCode(text)

		assert.False(t, isFound, text)
	}
}

func TestTimeZoneFollowsThePostalCodeWithinAState(t *testing.T) {
	for text, expected := range map[string]string{
		"75201": "America/Chicago", "79901": "America/Denver",
		"33101": "America/New_York", "32501": "America/Chicago",
	} {
		actual, _ := LookUpPostalCode(text)

		assert.Equal(t, expected, actual.TimeZone, text)
	}
}

func TestEveryPostalCodeHasALoadableTimeZone(t *testing.T) {
	require.Greater(t, len(loadPostalCodes()), 40_000)
	for _, postalCode := range loadPostalCodes() {
		_, err := timezone.LoadLocation(postalCode.TimeZone)

		require.NoError(t, err, postalCode.Code)
	}
}
