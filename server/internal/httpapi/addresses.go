package httpapi

import (
	"context"

	"github.com/keyhour/keyhour/server/internal/geocode"
	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
)

func (h *Handlers) SuggestAddresses(ctx context.Context, request openapi.SuggestAddressesRequestObject) (openapi.SuggestAddressesResponseObject, error) {
	suggestions, err := h.Geocoder.SuggestAddresses(ctx, getActor(ctx), request.Params.Query)
	return openapi.SuggestAddresses200JSONResponse{Items: convertSlice(suggestions, convertAddressSuggestion)}, err
}

func convertAddressSuggestion(suggestion geocode.Suggestion) openapi.AddressSuggestion {
	return openapi.AddressSuggestion{
		Label: suggestion.Label, Lat: suggestion.Lat, Lng: suggestion.Lng, Precision: openapi.AddressPrecision(suggestion.Precision),
	}
}
