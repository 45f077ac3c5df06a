package httpapi

import (
	"context"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/operator"
	"github.com/keyhour/keyhour/server/internal/pagination"
	"github.com/keyhour/keyhour/server/internal/store"
)

func (h *Handlers) ListCallQueue(ctx context.Context, request openapi.ListCallQueueRequestObject) (openapi.ListCallQueueResponseObject, error) {
	page, err := h.Operators.ListCallQueue(ctx, getActor(ctx), pagination.Request(request.Params))
	if err != nil {
		return nil, err
	}
	return openapi.ListCallQueue200JSONResponse{Items: convertSlice(page.Items, convertCall), NextCursor: page.NextCursor}, nil
}

func (h *Handlers) RecordContactCall(
	ctx context.Context, request openapi.RecordContactCallRequestObject,
) (openapi.RecordContactCallResponseObject, error) {
	return openapi.RecordContactCall204Response{}, h.Operators.RecordContactCall(ctx, getActor(ctx), request.ID)
}

func (h *Handlers) RecordPhoneDecision(
	ctx context.Context, request openapi.RecordPhoneDecisionRequestObject,
) (openapi.RecordPhoneDecisionResponseObject, error) {
	err := h.Showings.RecordPhoneDecision(ctx, getActor(ctx), request.ID, convertDecisionInput(*request.Body))
	return openapi.RecordPhoneDecision204Response{}, err
}

func (h *Handlers) ListAuditEntries(
	ctx context.Context, request openapi.ListAuditEntriesRequestObject,
) (openapi.ListAuditEntriesResponseObject, error) {
	page, err := h.Operators.ListAuditEntries(ctx, getActor(ctx), pagination.Request(request.Params))
	if err != nil {
		return nil, err
	}
	return openapi.ListAuditEntries200JSONResponse{Items: convertSlice(page.Items, convertAuditEntry), NextCursor: page.NextCursor}, nil
}

func convertCall(call operator.Call) openapi.CallQueueItem {
	reason := openapi.CallReasonUnanswered
	if call.IsUnreachable {
		reason = openapi.CallReasonUnreachable
	}
	return openapi.CallQueueItem{
		ID:             call.ID,
		Reason:         reason,
		Party:          openapi.ConfirmationParty(call.Party),
		ContactKind:    (*openapi.ContactKind)(call.ContactKind),
		Name:           call.Name,
		Phone:          call.Phone,
		ConfirmationID: call.ConfirmationID,
		NoticeBody:     call.NoticeBody,
		ShowingID:      call.ShowingID,
		Listing:        convertListingReference(call.ListingReference),
		Start:          call.StartAt,
		End:            call.EndAt,
		ShowingAgent:   convertAgent(call.Agent),
		ListingAgent:   convertOptional(call.ListingAgent, convertAgent),
		WaitingSince:   call.WaitingSince,
	}
}

// convertAuditEntry takes an operator's entry, which always has an actor.
func convertAuditEntry(entry store.AuditEntry) openapi.AuditEntry {
	return openapi.AuditEntry{
		ID:             entry.ID,
		ActorID:        *entry.ActorID,
		ActorName:      entry.ActorName,
		OnBehalfOf:     entry.OnBehalfOf,
		OnBehalfOfName: entry.OnBehalfOfName,
		Action:         openapi.AuditAction(entry.Action),
		EntityID:       entry.EntityID,
		Address:        entry.Address,
		At:             entry.At,
	}
}
