package httpapi

import (
	"context"

	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/availability"
	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/listing"
)

func (h *Handlers) PreviewBlock(ctx context.Context, request openapi.PreviewBlockRequestObject) (openapi.PreviewBlockResponseObject, error) {
	showings, err := h.Showings.PreviewBlock(ctx, getActor(ctx), request.MLS, convertBlockInput(*request.Body).Block)
	if err != nil {
		return nil, err
	}
	return openapi.PreviewBlock200JSONResponse{Items: convertSlice(showings, convertShowing)}, nil
}

func (h *Handlers) CreateBlock(ctx context.Context, request openapi.CreateBlockRequestObject) (openapi.CreateBlockResponseObject, error) {
	cancelShowingIDs := convertSlice(request.Body.CancelShowingIds, func(id openapi.InputID) uuid.UUID { return uuid.UUID(id) })
	block, err := h.Showings.CreateBlock(ctx, getActor(ctx), request.MLS, convertBlockInput(*request.Body), cancelShowingIDs)
	if err != nil {
		return nil, err
	}
	return openapi.CreateBlock201JSONResponse(convertBlockedTime(block)), nil
}

func convertBlockInput(input openapi.BlockedTimeInput) listing.BlockInput {
	interval := availability.Interval{Start: input.Start.Time(), End: input.End.Time()}
	return listing.BlockInput{Block: availability.Block{Interval: interval, RepeatsWeekly: input.RepeatsWeekly}, Reason: input.Reason}
}
