package httpapi

import (
	"context"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/listing"
	"github.com/keyhour/keyhour/server/internal/store"
)

func (h *Handlers) GetListingSettings(ctx context.Context, request openapi.GetListingSettingsRequestObject) (openapi.GetListingSettingsResponseObject, error) {
	settings, err := h.Listings.GetSettings(ctx, getActor(ctx), request.MLS)
	if err != nil {
		return nil, err
	}
	return openapi.GetListingSettings200JSONResponse(convertListingSettings(settings)), nil
}

func (h *Handlers) UpdateListingSettings(ctx context.Context, request openapi.UpdateListingSettingsRequestObject) (openapi.UpdateListingSettingsResponseObject, error) {
	settings, err := h.Listings.UpdateSettings(ctx, getActor(ctx), request.MLS, convertListingSettingsInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.UpdateListingSettings200JSONResponse(convertListingSettings(settings)), nil
}

func (h *Handlers) CopyListingSettings(ctx context.Context, request openapi.CopyListingSettingsRequestObject) (openapi.CopyListingSettingsResponseObject, error) {
	settings, err := h.Listings.CopySettings(ctx, getActor(ctx), request.MLS, request.Body.SourceMLSNumber)
	if err != nil {
		return nil, err
	}
	return openapi.CopyListingSettings200JSONResponse(convertListingSettings(settings)), nil
}

func convertListingSettingsInput(input openapi.ListingSettingsInput) listing.SettingsInput {
	return listing.SettingsInput{
		ApprovalMode:        (*store.ApprovalMode)(input.ApprovalMode),
		OpenHour:            input.OpenHour,
		CloseHour:           input.CloseHour,
		MinNoticeMin:        input.MinNoticeMin,
		MaxConcurrent:       input.MaxConcurrent,
		BufferMin:           input.BufferMin,
		MaxPerDay:           input.MaxPerDay,
		Paused:              input.Paused,
		FeedbackShare:       input.FeedbackShare,
		ShowingInstructions: input.ShowingInstructions,
		AccessNotes:         input.AccessNotes,
		TimeZone:            input.TimeZone,
	}
}

func convertListingSettings(settings listing.Settings) openapi.ListingSettings {
	return openapi.ListingSettings{
		MLSNumber:            settings.MLSNumber,
		ApprovalMode:         openapi.ApprovalMode(settings.ApprovalMode),
		OpenHour:             settings.OpenHour,
		CloseHour:            settings.CloseHour,
		MinNoticeMin:         settings.MinNoticeMin,
		MaxConcurrent:        settings.MaxConcurrent,
		BufferMin:            settings.BufferMin,
		MaxPerDay:            settings.MaxPerDay,
		Paused:               settings.Paused,
		FeedbackShare:        settings.FeedbackShare,
		ShowingInstructions:  settings.GetShowingInstructions(),
		AccessNotes:          settings.AccessNotes,
		TimeZone:             settings.TimeZone,
		IsTimeZoneOverridden: settings.TimeZoneOverride != nil,
	}
}
