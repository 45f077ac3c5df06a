package httpapi

import (
	"context"
	"time"

	"github.com/keyhour/keyhour/server/internal/availability"
	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/listing"
)

func (h *Handlers) ListSlots(ctx context.Context, request openapi.ListSlotsRequestObject) (openapi.ListSlotsResponseObject, error) {
	list, err := h.Listings.ListSlots(ctx, getActor(ctx), listing.SlotRequest{
		MLSNumber:      request.MLS,
		Date:           request.Params.Date.Time,
		Duration:       time.Duration(request.Params.DurationMin) * time.Minute,
		ShowingID:      request.Params.ShowingID,
		OverridesBlock: request.Params.OverrideBlock,
	})
	if err != nil {
		return nil, err
	}
	return openapi.ListSlots200JSONResponse{
		Items:       convertSlice(list.Slots, convertSlot),
		Unavailable: convertSlice(list.Unavailable, convertUnavailableRange),
		NextOpening: list.NextOpening,
	}, nil
}

func convertSlot(slot listing.Slot) openapi.Slot {
	return openapi.Slot{Start: slot.Start, End: slot.End, OverlapsOwnShowing: slot.OverlapsOwnShowing, OverridesBlock: slot.OverridesBlock}
}

func convertUnavailableRange(unavailable availability.UnavailableRange) openapi.UnavailableRange {
	return openapi.UnavailableRange{Start: unavailable.Start, End: unavailable.End, Reason: openapi.SlotReason(unavailable.Reason)}
}
