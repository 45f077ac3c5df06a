package main

import (
	"fmt"
	"regexp"
	"slices"
	"strings"
	"time"

	"github.com/spf13/cobra"

	"github.com/keyhour/keyhour/server/internal/contactinfo"
)

var (
	dateSeparatorPattern = regexp.MustCompile(`[\s,./-]+`)
	ordinalPattern       = regexp.MustCompile(`(\d)(st|nd|rd|th)\b`)
	// dateLayouts apply after each run of separators has become one space.
	dateLayouts = []string{
		"2006 1 2", "20060102", "1 2 2006", "2 1 2006", "January 2 2006", "Jan 2 2006", "2 January 2006", "2 Jan 2006",
	}
)

func addRequiredFlag(command *cobra.Command, name, usage string) *string {
	value := command.Flags().String(name, "", usage+" (required)")
	cobra.CheckErr(command.MarkFlagRequired(name))
	return value
}

func parseEmailFlag(text string) (string, error) {
	email, isValid := contactinfo.NormalizeEmail(text)
	if !isValid {
		return "", fmt.Errorf("--email is invalid: %q is not an email address", text)
	}
	return email, nil
}

// parseDateFlag returns the start of the day that text names in location.
func parseDateFlag(flagName, text string, location *time.Location) (time.Time, error) {
	normalizedText := strings.TrimSpace(dateSeparatorPattern.ReplaceAllString(strings.ToLower(text), " "))
	normalizedText = ordinalPattern.ReplaceAllString(strings.Replace(normalizedText, "sept ", "sep ", 1), "$1")
	var dates []time.Time
	for _, layout := range dateLayouts {
		if date, err := time.ParseInLocation(layout, normalizedText, location); err == nil {
			dates = append(dates, date)
		}
	}
	switch dates = slices.CompactFunc(dates, time.Time.Equal); len(dates) {
	case 0:
		return time.Time{}, fmt.Errorf("--%s is invalid: %q is not a calendar date with a four-digit year, such as 2027-06-14", flagName, text)
	case 1:
		return dates[0], nil
	default:
		return time.Time{}, fmt.Errorf("--%s is ambiguous: write %q as %s or %s",
			flagName, text, dates[0].Format(time.DateOnly), dates[1].Format(time.DateOnly))
	}
}
