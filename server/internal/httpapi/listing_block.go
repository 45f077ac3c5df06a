package httpapi

import (
	"context"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/store"
)

func (h *Handlers) ListBlocks(ctx context.Context, request openapi.ListBlocksRequestObject) (openapi.ListBlocksResponseObject, error) {
	blocks, err := h.Listings.ListBlocks(ctx, getActor(ctx), request.MLS)
	if err != nil {
		return nil, err
	}
	return openapi.ListBlocks200JSONResponse{Items: convertSlice(blocks, convertBlockedTime)}, nil
}

func (h *Handlers) DeleteBlock(ctx context.Context, request openapi.DeleteBlockRequestObject) (openapi.DeleteBlockResponseObject, error) {
	return openapi.DeleteBlock204Response{}, h.Listings.DeleteBlock(ctx, getActor(ctx), request.MLS, request.ID)
}

func convertBlockedTime(block store.BlockedTime) openapi.BlockedTime {
	return openapi.BlockedTime{
		ID:            block.ID,
		MLSNumber:     block.MLSNumber,
		Start:         block.StartAt,
		End:           block.EndAt,
		RepeatsWeekly: block.RepeatsWeekly,
		Reason:        block.Reason,
	}
}
