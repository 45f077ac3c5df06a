package config

import (
	"maps"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var requiredVariables = map[string]string{
	"DATABASE_URL":      "postgres://localhost/keyhour",
	"PUBLIC_URL":        "https://keyhour.example",
	"JWT_SECRET":        "a test secret of at least 32 bytes",
	"SMTP_URL":          "smtps://mail.example",
	"EMAIL_FROM":        "Keyhour <showings@keyhour.example>",
	"MLS_URL":           "https://mls.example/odata",
	"MLS_TOKEN":         "token",
	"DEFAULT_TIME_ZONE": "America/New_York",
	"SUPPORT_PHONE":     "(800) 555-0100",
}

func loadWithOverrides(overrides map[string]string) (Config, error) {
	environment := maps.Clone(requiredVariables)
	maps.Copy(environment, overrides)
	return LoadConfig(environment)
}

func TestOptionalVariablesHaveDefaults(t *testing.T) {
	config, err := LoadConfig(requiredVariables)

	require.NoError(t, err)
	assert.Equal(t, ":8080", config.HTTPAddress)
	assert.Equal(t, "standard", config.MLSVendor)
	assert.Empty(t, config.MetricsAddress)
	assert.Empty(t, config.TrustedProxies)
}

func TestEveryMissingVariableIsNamed(t *testing.T) {
	_, err := LoadConfig(map[string]string{"HTTP_ADDRESS": ":8080"})

	for name := range requiredVariables {
		assert.ErrorContains(t, err, name+" is required")
	}
}

func TestInvalidVariableIsNamed(t *testing.T) {
	invalidValues := map[string]string{
		"PUBLIC_URL":        "keyhour.example",
		"DEFAULT_TIME_ZONE": "Eastern",
		"SUPPORT_PHONE":     "555-0100",
		"SMS_URL":           "kannel",
		"TRUSTED_PROXIES":   "10.0.0.0/8,proxy",
	}
	for name, value := range invalidValues {
		_, err := loadWithOverrides(map[string]string{name: value})
		assert.ErrorContains(t, err, name)
	}
}

func TestErrorOmitsValueOfSecret(t *testing.T) {
	_, err := loadWithOverrides(map[string]string{"JWT_SECRET": "short secret"})

	assert.EqualError(t, err, "JWT_SECRET is invalid: expected at least 32 bytes")
}

func TestTypedValuesAreNormalized(t *testing.T) {
	config, err := loadWithOverrides(map[string]string{
		"PUBLIC_URL": " https://keyhour.example/", "TRUSTED_PROXIES": "10.0.0.0/8, 192.0.2.1", "MLS_TOKEN": "token\r\n",
	})

	require.NoError(t, err)
	assert.Equal(t, "https://keyhour.example", config.PublicURL)
	assert.Equal(t, []string{"10.0.0.0/8", "192.0.2.1"}, config.TrustedProxies)
	assert.Equal(t, "token", config.MLSToken)
	assert.Equal(t, "+18005550100", config.SupportPhone)
}

func TestClientCredentialsReplaceMLSToken(t *testing.T) {
	_, err := loadWithOverrides(map[string]string{
		"MLS_TOKEN": "", "MLS_CLIENT_ID": "id", "MLS_CLIENT_SECRET": "secret", "MLS_TOKEN_URL": "https://mls.example/token",
	})

	assert.NoError(t, err)
}

func TestClientIDRequiresSecretAndTokenURL(t *testing.T) {
	_, err := loadWithOverrides(map[string]string{"MLS_CLIENT_ID": "id"})

	assert.EqualError(t, err, "MLS_CLIENT_SECRET is required\nMLS_TOKEN_URL is required")
}

func TestLoadDatabaseURLRequiresNoOtherVariable(t *testing.T) {
	_, err := LoadDatabaseURL(map[string]string{"HTTP_ADDRESS": ":8080"})

	assert.EqualError(t, err, "DATABASE_URL is required")
}
