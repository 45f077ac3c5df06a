package reso

import (
	"cmp"
	"strings"

	"github.com/keyhour/keyhour/server/internal/contactinfo"
)

// Member is a roster entry in Keyhour's terms. An empty field is unknown.
type Member struct {
	MLSID string
	Name  string
	// Email is in lower case.
	Email string
	// Phone is in E.164.
	Phone      string
	OfficeName string
	// LicenseNo separates several numbers with ", ".
	LicenseNo string
	IsActive  bool
}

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

func (v vendor) mapMember(record memberRecord) Change[Member] {
	change := Change[Member]{Key: string(record.MemberKey), Cursor: v.getCursor(record.replicationFields)}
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

func (v vendor) buildMember(record memberRecord) *Member {
	// An invalid address or number is returned empty.
	email, _ := contactinfo.NormalizeEmail(record.MemberEmail.toLine())
	mobilePhone, _ := contactinfo.NormalizePhone(record.MemberMobilePhone.toLine())
	preferredPhone, _ := contactinfo.NormalizePhone(record.MemberPreferredPhone.toLine())
	mlsID := v.formatID(record.MemberMLSID)
	return &Member{
		MLSID: mlsID,
		Name: cmp.Or(
			record.MemberFullName.toLine(),
			(record.MemberFirstName + " " + record.MemberLastName).toLine(),
			strings.TrimSpace("Agent "+mlsID),
		),
		Email:      email,
		Phone:      cmp.Or(mobilePhone, preferredPhone),
		OfficeName: record.OfficeName.toLine(),
		LicenseNo:  formatLicenses(record.MemberStateLicense),
		// Feeds that contain only active members omit the status.
		IsActive: record.MemberStatus == "" || record.MemberStatus.toLookup() == "active",
	}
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
