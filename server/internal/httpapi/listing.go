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
	detail, err := h.Listings.GetListing(ctx, getActor(ctx), request.MLS)
	if err != nil {
		return nil, err
	}
	return openapi.GetListing200JSONResponse(convertListingDetail(detail)), nil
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

func convertListingDetail(detail listing.Detail) openapi.Listing {
	return openapi.Listing{
		MLSNumber:             detail.MLSNumber,
		Address:               detail.Address,
		City:                  detail.City,
		State:                 detail.State,
		PostalCode:            detail.PostalCode,
		Area:                  detail.Area,
		Lat:                   detail.Lat,
		Lng:                   detail.Lng,
		IsLocationApproximate: detail.IsLocationApproximate,
		TimeZone:              detail.TimeZone,
		Price:                 detail.Price,
		Status:                openapi.ListingStatus(detail.Status),
		Label:                 (*openapi.ListingLabel)(detail.Label),
		Photo:                 detail.CoverPhoto,
		Photos:                detail.Photos,
		Description:           detail.Description,
		Beds:                  detail.Beds,
		Baths:                 detail.Baths,
		LivingAreaSqFt:        detail.LivingAreaSqFt,
		YearBuilt:             detail.YearBuilt,
		ApprovalMode:          openapi.ApprovalMode(detail.ApprovalMode),
		MinNoticeMin:          detail.MinNoticeMin,
		OpenHour:              detail.OpenHour,
		CloseHour:             detail.CloseHour,
		ShowingInstructions:   detail.GetShowingInstructions(),
		UnbookableReason:      convertUnbookableReason(detail.GetUnbookableReason()),
		NextOpening:           detail.NextOpening,
		IsListingAgent:        detail.IsListingAgent,
		ListingAgent:          convertOptional(detail.ListingAgent, convertAgent),
		ListingAgentMLSID:     detail.ListingAgentMLSID,
		ModifiedAt:            detail.ModifiedAt,
	}
}

func convertUnbookableReason(reason availability.UnbookableReason) *openapi.UnbookableReason {
	if reason == "" {
		return nil
	}
	return new(openapi.UnbookableReason(reason))
}
