package listing

import (
	"context"
	"slices"
	"strings"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/optional"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/internal/timezone"
)

// SettingsInput is a change of settings. A nil field keeps its value.
type SettingsInput struct {
	ApprovalMode        *store.ApprovalMode
	OpenHour            *int
	CloseHour           *int
	MinNoticeMin        *int
	MaxConcurrent       *int
	BufferMin           *int
	MaxPerDay           *int
	Paused              *bool
	FeedbackShare       *bool
	ShowingInstructions *string
	AccessNotes         *string
	// TimeZone is an IANA name, or "" to use the feed's zone again.
	TimeZone *string
}

func (i SettingsInput) validateValues(record Record) error {
	if optional.GetOrDefault(i.CloseHour, record.CloseHour) <= optional.GetOrDefault(i.OpenHour, record.OpenHour) {
		if i.CloseHour == nil {
			return apperror.NewInvalidField("openHour", "Opening time must be before closing time.")
		}
		return apperror.NewInvalidField("closeHour", "Closing time must be after opening time.")
	}
	if name := strings.TrimSpace(optional.GetOrDefault(i.TimeZone, "")); name != "" && !timezone.IsValidName(name) {
		return apperror.NewInvalidField("timeZone", "Enter a time zone such as America/New_York.")
	}
	return nil
}

func (i SettingsInput) mergeInto(record Record) store.UpdateListingSettingsParams {
	return store.UpdateListingSettingsParams{
		MLSNumber:            record.MLSNumber,
		ApprovalMode:         optional.GetOrDefault(i.ApprovalMode, record.ApprovalMode),
		OpenHour:             optional.GetOrDefault(i.OpenHour, record.OpenHour),
		CloseHour:            optional.GetOrDefault(i.CloseHour, record.CloseHour),
		MinNoticeMin:         optional.GetOrDefault(i.MinNoticeMin, record.MinNoticeMin),
		MaxConcurrent:        optional.GetOrDefault(i.MaxConcurrent, record.MaxConcurrent),
		BufferMin:            optional.GetOrDefault(i.BufferMin, record.BufferMin),
		MaxPerDay:            optional.GetOrDefault(i.MaxPerDay, record.MaxPerDay),
		Paused:               optional.GetOrDefault(i.Paused, record.Paused),
		FeedbackShare:        optional.GetOrDefault(i.FeedbackShare, record.FeedbackShare),
		InstructionsOverride: mergeOverride(i.ShowingInstructions, record.InstructionsOverride, strings.TrimSpace(record.FeedInstructions)),
		TimeZoneOverride:     mergeOverride(i.TimeZone, record.TimeZoneOverride, ""),
	}
}

// mergeOverride returns nil for an input equal to resetValue, so that the value follows the feed again.
func mergeOverride(input, currentOverride *string, resetValue string) *string {
	if input == nil {
		return currentOverride
	}
	if text := strings.TrimSpace(*input); text != resetValue {
		return &text
	}
	return nil
}

func validateApprovalMode(ctx context.Context, db store.DBTX, mlsNumber string, mode store.ApprovalMode) error {
	if mode != store.ApprovalModeAgentOccupant {
		return nil
	}
	contacts, err := listContacts(ctx, db, mlsNumber)
	if err != nil {
		return err
	}
	if !slices.ContainsFunc(contacts, func(contact store.ListingContact) bool { return contact.MustConfirm }) {
		return apperror.NewInvalidField("approvalMode", "Occupant approval needs an owner or occupant who must confirm. Add one first.")
	}
	return nil
}
