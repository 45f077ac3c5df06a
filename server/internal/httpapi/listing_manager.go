package httpapi

import (
	"context"

	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/listing"
)

func (h *Handlers) ListManagers(ctx context.Context, request openapi.ListManagersRequestObject) (openapi.ListManagersResponseObject, error) {
	managers, err := h.Listings.ListManagers(ctx, getActor(ctx), request.MLS)
	if err != nil {
		return nil, err
	}
	return openapi.ListManagers200JSONResponse{Items: convertSlice(managers, convertListingManager)}, nil
}

func (h *Handlers) AddManager(ctx context.Context, request openapi.AddManagerRequestObject) (openapi.AddManagerResponseObject, error) {
	manager, err := h.Listings.AddManager(ctx, getActor(ctx), request.MLS, uuid.UUID(request.Body.AgentID))
	if err != nil {
		return nil, err
	}
	return openapi.AddManager201JSONResponse(convertListingManager(manager)), nil
}

func (h *Handlers) RemoveManager(ctx context.Context, request openapi.RemoveManagerRequestObject) (openapi.RemoveManagerResponseObject, error) {
	return openapi.RemoveManager204Response{}, h.Listings.RemoveManager(ctx, getActor(ctx), request.MLS, request.ID)
}

func convertListingManager(manager listing.Manager) openapi.ListingManager {
	return openapi.ListingManager{Agent: convertAgent(manager.Agent), Role: openapi.ManagerRole(manager.Role), CanRemove: manager.CanRemove}
}
