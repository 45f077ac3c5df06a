package reso

import (
	"cmp"
	"strings"

	"github.com/keyhour/keyhour/server/internal/account"
	"github.com/keyhour/keyhour/server/internal/contactinfo"
)

type memberRecord struct {
	replicationFields

	MemberKey            text
	MemberMLSID          text `json:"MemberMlsId"`
	MemberFullName       text
	MemberFirstName      text
	MemberLastName       text
	MemberEmail          text
	MemberStateLicense   text
	MemberStatus         text
	MemberMobilePhone    text
	MemberPreferredPhone text
	OfficeName           text
}

func (v vendor) mapMember(record memberRecord) Change[account.RosterMember] {
	change := Change[account.RosterMember]{Key: string(record.MemberKey), Cursor: v.getCursor(record.replicationFields)}
	switch {
	case !record.MemberKey.isValidID():
		change.SkipReason = "MemberKey is missing or invalid"
	case record.isDeleted():
		change.IsRemoved = true
	default:
		change.Record = v.buildMember(record)
	}
	return change
}

func (v vendor) buildMember(record memberRecord) *account.RosterMember {
	return &account.RosterMember{
		MemberKey:  string(record.MemberKey),
		MLSAgentID: v.formatID(record.MemberMLSID),
		Name:       cmp.Or(record.MemberFullName, record.MemberFirstName+" "+record.MemberLastName).toLine(),
		Email:      record.MemberEmail.toLine(),
		Phone:      record.selectPhone(),
		OfficeName: record.OfficeName.toLine(),
		LicenseNo:  formatLicenses(record.MemberStateLicense),
		// Feeds that contain only active members omit the status.
		IsActive: record.MemberStatus == "" || record.MemberStatus.toLookup() == "active",
	}
}

func (r memberRecord) selectPhone() string {
	if phone, isValid := contactinfo.NormalizePhone(r.MemberMobilePhone.toLine()); isValid {
		return phone
	}
	return r.MemberPreferredPhone.toLine()
}

func formatLicenses(list text) string {
	var licenses []string
	for license := range strings.SplitSeq(list.toLine(), ",") {
		if license = strings.TrimSpace(license); license != "" {
			licenses = append(licenses, license)
		}
	}
	return strings.Join(licenses, ", ")
}
