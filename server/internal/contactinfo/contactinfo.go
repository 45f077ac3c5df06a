// Package contactinfo normalizes email addresses and phone numbers as people type them.
package contactinfo

import (
	"net/mail"
	"strings"

	"github.com/nyaruka/phonenumbers"
)

const defaultRegion = "US"

// NormalizeEmail returns the bare lower-case address in text, and whether text is an address.
func NormalizeEmail(text string) (string, bool) {
	address, err := mail.ParseAddress(strings.TrimSpace(text))
	if err != nil {
		return "", false
	}
	_, domain, _ := strings.Cut(address.Address, "@")
	if !strings.Contains(domain, ".") {
		return "", false
	}
	return strings.ToLower(address.Address), true
}

// NormalizePhone returns text in E.164 without its extension, and whether text is a complete number.
func NormalizePhone(text string) (string, bool) {
	number, err := phonenumbers.Parse(text, defaultRegion)
	if err != nil || phonenumbers.IsPossibleNumberWithReason(number) != phonenumbers.IS_POSSIBLE {
		return "", false
	}
	return phonenumbers.Format(number, phonenumbers.E164), true
}
