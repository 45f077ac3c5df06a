package httpapi

import (
	"context"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/listing"
	"github.com/keyhour/keyhour/server/internal/store"
)

func (h *Handlers) ListContacts(ctx context.Context, request openapi.ListContactsRequestObject) (openapi.ListContactsResponseObject, error) {
	contacts, err := h.Listings.ListContacts(ctx, getActor(ctx), request.MLS)
	if err != nil {
		return nil, err
	}
	return openapi.ListContacts200JSONResponse{Items: convertSlice(contacts, convertListingContact)}, nil
}

func (h *Handlers) CreateContact(ctx context.Context, request openapi.CreateContactRequestObject) (openapi.CreateContactResponseObject, error) {
	contact, err := h.Listings.CreateContact(ctx, getActor(ctx), request.MLS, convertListingContactInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.CreateContact201JSONResponse(convertListingContact(contact)), nil
}

func (h *Handlers) UpdateContact(ctx context.Context, request openapi.UpdateContactRequestObject) (openapi.UpdateContactResponseObject, error) {
	contact, err := h.Listings.UpdateContact(ctx, getActor(ctx), request.MLS, request.ID, convertListingContactInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.UpdateContact200JSONResponse(convertListingContact(contact)), nil
}

func (h *Handlers) DeleteContact(ctx context.Context, request openapi.DeleteContactRequestObject) (openapi.DeleteContactResponseObject, error) {
	return openapi.DeleteContact204Response{}, h.Listings.DeleteContact(ctx, getActor(ctx), request.MLS, request.ID)
}

func convertListingContactInput(input openapi.ListingContactInput) listing.ContactInput {
	return listing.ContactInput{
		Kind:        store.ContactKind(input.Kind),
		Name:        input.Name,
		Phone:       input.Phone,
		Email:       input.Email,
		NotifySMS:   input.NotifySMS,
		NotifyEmail: input.NotifyEmail,
		MustConfirm: input.MustConfirm,
	}
}

func convertListingContact(contact store.ListingContact) openapi.ListingContact {
	return openapi.ListingContact{
		ID:            contact.ID,
		MLSNumber:     contact.MLSNumber,
		Kind:          openapi.ContactKind(contact.Kind),
		Name:          contact.Name,
		Phone:         contact.Phone,
		Email:         contact.Email,
		NotifySMS:     contact.NotifySMS,
		NotifyEmail:   contact.NotifyEmail,
		MustConfirm:   contact.MustConfirm,
		IsUnreachable: contact.IsUnreachable,
	}
}
