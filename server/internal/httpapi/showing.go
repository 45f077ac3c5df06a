package httpapi

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/pagination"
	"github.com/keyhour/keyhour/server/internal/showing"
)

func (h *Handlers) ListShowings(ctx context.Context, request openapi.ListShowingsRequestObject) (openapi.ListShowingsResponseObject, error) {
	pageRequest := pagination.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit}
	page, err := h.Showings.ListShowings(ctx, getActor(ctx), convertShowingFilter(request.Params), pageRequest)
	if err != nil {
		return nil, err
	}
	return openapi.ListShowings200JSONResponse{Items: convertSlice(page.Items, convertShowing), NextCursor: page.NextCursor}, nil
}

func (h *Handlers) RequestShowing(ctx context.Context, request openapi.RequestShowingRequestObject) (openapi.RequestShowingResponseObject, error) {
	showingRequest := showing.Request{
		MLSNumber:      request.Body.MLSNumber,
		Slot:           showing.Slot{Start: request.Body.Start.Time(), DurationMin: int(request.Body.DurationMin)},
		BuyerClientID:  (*uuid.UUID)(request.Body.BuyerClientID),
		OverridesBlock: request.Body.OverrideBlock,
		ShowingAgentID: (*uuid.UUID)(request.Body.ShowingAgentID),
	}
	details, err := h.Showings.RequestShowing(ctx, getActor(ctx), showingRequest, request.Params.IdempotencyKey)
	if err != nil {
		return nil, err
	}
	return openapi.RequestShowing201JSONResponse(convertShowing(details)), nil
}

func (h *Handlers) GetShowing(ctx context.Context, request openapi.GetShowingRequestObject) (openapi.GetShowingResponseObject, error) {
	details, err := h.Showings.GetShowing(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetShowing200JSONResponse(convertShowing(details)), nil
}

func (h *Handlers) GetAccessNotes(ctx context.Context, request openapi.GetAccessNotesRequestObject) (openapi.GetAccessNotesResponseObject, error) {
	notes, err := h.Showings.GetAccessNotes(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetAccessNotes200JSONResponse{Text: notes.Text, ExpiresAt: notes.ExpiresAt}, nil
}

func (h *Handlers) DecideShowing(ctx context.Context, request openapi.DecideShowingRequestObject) (openapi.DecideShowingResponseObject, error) {
	details, err := h.Showings.DecideShowing(ctx, getActor(ctx), request.ID, convertDecisionInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.DecideShowing200JSONResponse(convertShowing(details)), nil
}

func (h *Handlers) RescheduleShowing(ctx context.Context, request openapi.RescheduleShowingRequestObject) (openapi.RescheduleShowingResponseObject, error) {
	details, err := h.Showings.RescheduleShowing(ctx, getActor(ctx), request.ID, convertShowingTimeInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.RescheduleShowing200JSONResponse(convertShowing(details)), nil
}

func (h *Handlers) CancelShowing(ctx context.Context, request openapi.CancelShowingRequestObject) (openapi.CancelShowingResponseObject, error) {
	input := cmp.Or(request.Body, &openapi.CancellationInput{})
	details, err := h.Showings.CancelShowing(ctx, getActor(ctx), request.ID, input.Reason)
	if err != nil {
		return nil, err
	}
	return openapi.CancelShowing200JSONResponse(convertShowing(details)), nil
}

func (h *Handlers) ProposeTime(ctx context.Context, request openapi.ProposeTimeRequestObject) (openapi.ProposeTimeResponseObject, error) {
	details, err := h.Showings.ProposeTime(ctx, getActor(ctx), request.ID, convertShowingTimeInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.ProposeTime200JSONResponse(convertShowing(details)), nil
}

func (h *Handlers) DecideProposal(ctx context.Context, request openapi.DecideProposalRequestObject) (openapi.DecideProposalResponseObject, error) {
	details, err := h.Showings.DecideProposal(ctx, getActor(ctx), request.ID, convertDecisionInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.DecideProposal200JSONResponse(convertShowing(details)), nil
}

func (h *Handlers) ReportLate(ctx context.Context, request openapi.ReportLateRequestObject) (openapi.ReportLateResponseObject, error) {
	details, err := h.Showings.ReportLate(ctx, getActor(ctx), request.ID, int(request.Body.DelayMin))
	if err != nil {
		return nil, err
	}
	return openapi.ReportLate200JSONResponse(convertShowing(details)), nil
}

func (h *Handlers) FinishShowing(ctx context.Context, request openapi.FinishShowingRequestObject) (openapi.FinishShowingResponseObject, error) {
	details, err := h.Showings.FinishShowing(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.FinishShowing200JSONResponse(convertShowing(details)), nil
}

func (h *Handlers) MarkNoShow(ctx context.Context, request openapi.MarkNoShowRequestObject) (openapi.MarkNoShowResponseObject, error) {
	details, err := h.Showings.MarkNoShow(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.MarkNoShow200JSONResponse(convertShowing(details)), nil
}
