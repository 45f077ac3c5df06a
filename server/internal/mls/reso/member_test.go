package reso

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/account"
)

func mapMemberFields(t *testing.T, fields string) Change[account.RosterMember] {
	t.Helper()
	var record memberRecord
	require.NoError(t, json.Unmarshal([]byte(`{"MemberKey": "M1", `+fields+"}"), &record))
	return vendors["standard"].mapMember(record)
}

func TestMemberNameFallsBackToItsParts(t *testing.T) {
	assert.Equal(t, "Priya Nair", mapMemberFields(t, `"MemberFirstName": "Priya ", "MemberLastName": "Nair"`).Record.Name)
}

func TestMobilePhoneIsPreferredWhenValid(t *testing.T) {
	const preferredPhone = `"MemberPreferredPhone": "617-555-0100 x12"`

	assert.Equal(t, "+16175550123", mapMemberFields(t, preferredPhone+`, "MemberMobilePhone": "(617) 555-0123"`).Record.Phone)
	assert.Equal(t, "617-555-0100 x12", mapMemberFields(t, preferredPhone+`, "MemberMobilePhone": "none"`).Record.Phone)
}

func TestLicenseListIsNormalized(t *testing.T) {
	assert.Equal(t, "9531204, RI-77", mapMemberFields(t, `"MemberStateLicense": "9531204 ,RI-77,"`).Record.LicenseNo)
}

func TestMemberIsActiveUnlessTheStatusSaysOtherwise(t *testing.T) {
	for status, expected := range map[string]bool{`"Active"`: true, `"ACTIVE"`: true, `null`: true, `"Inactive"`: false, `"Suspended"`: false} {
		assert.Equal(t, expected, mapMemberFields(t, `"MemberStatus": `+status).Record.IsActive, status)
	}
}

func TestMemberWithoutAKeyIsSkipped(t *testing.T) {
	assert.Equal(t, "MemberKey is missing or invalid", mapMemberFields(t, `"MemberKey": null`).SkipReason)
}
