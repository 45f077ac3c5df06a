package httpapi

import (
	"context"

	"github.com/keyhour/keyhour/server/internal/client"
	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/pagination"
	"github.com/keyhour/keyhour/server/internal/store"
)

func (h *Handlers) ListClients(ctx context.Context, request openapi.ListClientsRequestObject) (openapi.ListClientsResponseObject, error) {
	parameters := request.Params
	filter := client.Filter{Kind: (*store.ClientKind)(parameters.Kind), MLSNumber: parameters.MLSNumber, Query: parameters.Query}
	page, err := h.Clients.ListLinks(ctx, getActor(ctx), filter, pagination.Request{Cursor: parameters.Cursor, Limit: parameters.Limit})
	return openapi.ListClients200JSONResponse{Items: convertSlice(page.Items, convertClientLink), NextCursor: page.NextCursor}, err
}

func (h *Handlers) AddClient(ctx context.Context, request openapi.AddClientRequestObject) (openapi.AddClientResponseObject, error) {
	body := request.Body
	link, err := h.Clients.AddLink(ctx, getActor(ctx), client.Input{
		Name: body.Name, Email: body.Email, Kind: store.ClientKind(body.Kind), MLSNumber: body.MLSNumber,
	})
	return openapi.AddClient201JSONResponse(convertClientLink(link)), err
}

func (h *Handlers) RemoveClient(ctx context.Context, request openapi.RemoveClientRequestObject) (openapi.RemoveClientResponseObject, error) {
	return openapi.RemoveClient204Response{}, h.Clients.RemoveLink(ctx, getActor(ctx), request.ID)
}

func (h *Handlers) ResendInvite(ctx context.Context, request openapi.ResendInviteRequestObject) (openapi.ResendInviteResponseObject, error) {
	link, err := h.Clients.ResendInvite(ctx, getActor(ctx), request.ID)
	return openapi.ResendInvite200JSONResponse(convertClientLink(link)), err
}

func (h *Handlers) RevokeInvite(ctx context.Context, request openapi.RevokeInviteRequestObject) (openapi.RevokeInviteResponseObject, error) {
	link, err := h.Clients.RevokeInvite(ctx, getActor(ctx), request.ID)
	return openapi.RevokeInvite200JSONResponse(convertClientLink(link)), err
}

func (h *Handlers) AcceptInvite(ctx context.Context, request openapi.AcceptInviteRequestObject) (openapi.AcceptInviteResponseObject, error) {
	session, err := h.Clients.AcceptInvite(ctx, request.Body.Token)
	return openapi.AcceptInvite200JSONResponse(convertSession(session)), err
}

func convertClientLink(link client.Link) openapi.ClientLink {
	return openapi.ClientLink{
		ID:           link.ID,
		AgentID:      link.AgentID,
		ClientID:     link.ClientID,
		Kind:         openapi.ClientKind(link.Kind),
		Name:         link.Name,
		Email:        link.Email,
		MLSNumber:    link.MLSNumber,
		Address:      link.Address,
		InviteStatus: openapi.InviteStatus(link.InviteStatus),
		InvitedAt:    link.InvitedAt,
	}
}
