// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/go-playground/validator/v10"

	"github.com/keyhour/keyhour/server/internal/contactinfo"
)

// Database is the only setting of the commands that use nothing but PostgreSQL.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL" validate:"required"`
}

// Config holds every setting. docs/configuration.md describes them.
type Config struct {
	Database

	PublicURL       string   `env:"PUBLIC_URL" validate:"required,http_url"`
	JWTSecret       string   `env:"JWT_SECRET" validate:"required,min=32"`
	DefaultTimeZone string   `env:"DEFAULT_TIME_ZONE" validate:"required,timezone"`
	SupportPhone    string   `env:"SUPPORT_PHONE" validate:"required"`
	HTTPAddress     string   `env:"HTTP_ADDRESS" envDefault:":8080"`
	MetricsAddress  string   `env:"METRICS_ADDRESS"`
	TrustedProxies  []string `env:"TRUSTED_PROXIES" validate:"dive,cidr|ip"`

	SMTPURL   string `env:"SMTP_URL" validate:"required,url"`
	EmailFrom string `env:"EMAIL_FROM" validate:"required"`

	SMSURL      string `env:"SMS_URL" validate:"omitempty,http_url"`
	SMSUsername string `env:"SMS_USERNAME"`
	SMSPassword string `env:"SMS_PASSWORD"`
	SMSFrom     string `env:"SMS_FROM"`

	MLSURL               string `env:"MLS_URL" validate:"required,http_url"`
	MLSVendor            string `env:"MLS_VENDOR" envDefault:"standard"`
	MLSToken             string `env:"MLS_TOKEN" validate:"required_without=MLSClientID"`
	MLSClientID          string `env:"MLS_CLIENT_ID"`
	MLSClientSecret      string `env:"MLS_CLIENT_SECRET" validate:"required_with=MLSClientID"`
	MLSTokenURL          string `env:"MLS_TOKEN_URL" validate:"required_with=MLSClientID,omitempty,http_url"`
	MLSOriginatingSystem string `env:"MLS_ORIGINATING_SYSTEM"`
}

// LoadConfig reads Config from environment. Its error names each missing or invalid variable.
func LoadConfig(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: trimValues(environment)})
	if err != nil {
		return Config{}, fmt.Errorf("parse environment: %w", err)
	}
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	for index, proxy := range config.TrustedProxies {
		config.TrustedProxies[index] = strings.TrimSpace(proxy)
	}
	if err := validateSettings(config); err != nil {
		return Config{}, err
	}
	supportPhone, isValid := contactinfo.NormalizePhone(config.SupportPhone)
	if !isValid {
		return Config{}, fmt.Errorf("SUPPORT_PHONE is invalid: %q is not a phone number", config.SupportPhone)
	}
	config.SupportPhone = supportPhone
	return config, nil
}

// LoadDatabaseURL reads DATABASE_URL alone from environment.
func LoadDatabaseURL(environment map[string]string) (string, error) {
	database, err := env.ParseAsWithOptions[Database](env.Options{Environment: trimValues(environment)})
	if err != nil {
		return "", fmt.Errorf("parse environment: %w", err)
	}
	return database.DatabaseURL, validateSettings(database)
}

// trimValues removes the line endings and spaces that secret files and env files add.
func trimValues(environment map[string]string) map[string]string {
	trimmedEnvironment := make(map[string]string, len(environment))
	for name, value := range environment {
		trimmedEnvironment[name] = strings.TrimSpace(value)
	}
	return trimmedEnvironment
}

// validateSettings omits values from its errors, because several variables are secret.
func validateSettings(settings any) error {
	validate := validator.New()
	validate.RegisterTagNameFunc(func(field reflect.StructField) string { return field.Tag.Get("env") })
	err := validate.Struct(settings)
	fieldErrors, ok := errors.AsType[validator.ValidationErrors](err)
	if !ok {
		return err
	}
	var variableErrors []error
	for _, fieldError := range fieldErrors {
		variableErrors = append(variableErrors, describeVariableError(fieldError))
	}
	return errors.Join(variableErrors...)
}

func describeVariableError(fieldError validator.FieldError) error {
	switch {
	case strings.HasPrefix(fieldError.Tag(), "required"):
		return fmt.Errorf("%s is required", fieldError.Field())
	case fieldError.Tag() == "min":
		return fmt.Errorf("%s is invalid: expected at least %s bytes", fieldError.Field(), fieldError.Param())
	default:
		return fmt.Errorf("%s is invalid: expected the format %s", fieldError.Field(), fieldError.Tag())
	}
}
