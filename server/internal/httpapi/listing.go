package httpapi

import (
	"context"

	"github.com/keyhour/keyhour/server/internal/availability"
	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/listing"
	"github.com/keyhour/keyhour/server/internal/pagination"
	"github.com/keyhour/keyhour/server/internal/store"
)

func (h *Handlers) SearchListings(ctx context.Context, request openapi.SearchListingsRequestObject) (openapi.SearchListingsResponseObject, error) {
	result, err := h.Listings.SearchListings(ctx, getActor(ctx), convertListingSearch(request.Params))
	if err != nil {
		return nil, err
	}
	return openapi.SearchListings200JSONResponse{
		Items:      convertSlice(result.Items, convertListingSummary),
		NextCursor: result.NextCursor,
		SyncedAt:   result.SyncedAt,
		SyncFailed: result.SyncFailed,
	}, nil
}

func (h *Handlers) GetListing(ctx context.Context, request openapi.GetListingRequestObject) (openapi.GetListingResponseObject, error) {
	details, err := h.Listings.GetListing(ctx, getActor(ctx), request.MLS)
	if err != nil {
		return nil, err
	}
	return openapi.GetListing200JSONResponse(convertListingDetails(details)), nil
}

func convertListingSearch(parameters openapi.SearchListingsParams) listing.SearchRequest {
	request := listing.SearchRequest{
		Query:    parameters.Query,
		MinPrice: parameters.MinPrice,
		MaxPrice: parameters.MaxPrice,
		MinBeds:  parameters.MinBeds,
		Status:   (*store.ListingStatus)(parameters.Status),
		Mine:     parameters.Mine,
		Sort:     listing.SortNewest,
		Page:     pagination.Request{Cursor: parameters.Cursor, Limit: parameters.Limit},
	}
	if parameters.Sort != nil {
		request.Sort = listing.Sort(*parameters.Sort)
	}
	return request
}

func convertListingSummary(summary listing.Summary) openapi.ListingSummary {
	return openapi.ListingSummary{
		MLSNumber:        summary.MLSNumber,
		Address:          summary.Address,
		City:             summary.City,
		State:            summary.State,
		PostalCode:       summary.PostalCode,
		Lat:              summary.Lat,
		Lng:              summary.Lng,
		TimeZone:         summary.TimeZone,
		Price:            summary.Price,
		Status:           openapi.ListingStatus(summary.Status),
		Photo:            summary.CoverPhoto,
		Label:            (*openapi.ListingLabel)(summary.Label),
		Beds:             summary.Beds,
		Baths:            summary.Baths,
		LivingAreaSqFt:   summary.LivingAreaSqFt,
		ApprovalMode:     openapi.ApprovalMode(summary.ApprovalMode),
		MinNoticeMin:     summary.MinNoticeMin,
		UnbookableReason: convertUnbookableReason(summary.GetUnbookableReason()),
		IsListingAgent:   summary.IsListingAgent,
	}
}

func convertListingDetails(details listing.Details) openapi.Listing {
	return openapi.Listing{
		MLSNumber:             details.MLSNumber,
		Address:               details.Address,
		City:                  details.City,
		State:                 details.State,
		PostalCode:            details.PostalCode,
		Area:                  details.Area,
		Lat:                   details.Lat,
		Lng:                   details.Lng,
		IsLocationApproximate: details.IsLocationApproximate,
		TimeZone:              details.TimeZone,
		Price:                 details.Price,
		Status:                openapi.ListingStatus(details.Status),
		Label:                 (*openapi.ListingLabel)(details.Label),
		Photo:                 details.CoverPhoto,
		Photos:                details.Photos,
		Description:           details.Description,
		Beds:                  details.Beds,
		Baths:                 details.Baths,
		LivingAreaSqFt:        details.LivingAreaSqFt,
		YearBuilt:             details.YearBuilt,
		ApprovalMode:          openapi.ApprovalMode(details.ApprovalMode),
		MinNoticeMin:          details.MinNoticeMin,
		OpenHour:              details.OpenHour,
		CloseHour:             details.CloseHour,
		ShowingInstructions:   details.GetShowingInstructions(),
		UnbookableReason:      convertUnbookableReason(details.GetUnbookableReason()),
		NextOpening:           details.NextOpening,
		IsListingAgent:        details.IsListingAgent,
		ListingAgent:          convertOptional(details.ListingAgent, convertAgent),
		ListingAgentMLSID:     details.ListingAgentMLSID,
		ModifiedAt:            details.ModifiedAt,
	}
}

func convertUnbookableReason(reason availability.UnbookableReason) *openapi.UnbookableReason {
	if reason == "" {
		return nil
	}
	return new(openapi.UnbookableReason(reason))
}
