package httpapi

import (
	"context"

	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/feedback"
	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/pagination"
)

func (h *Handlers) SubmitFeedback(ctx context.Context, request openapi.SubmitFeedbackRequestObject) (openapi.SubmitFeedbackResponseObject, error) {
	body := request.Body
	item, err := h.Feedback.SubmitFeedback(ctx, getActor(ctx), feedback.Input{
		ShowingID: uuid.UUID(body.ShowingID), Interest: body.Interest, Price: body.Price, Condition: body.Condition, Comments: body.Comments,
	})
	return openapi.SubmitFeedback201JSONResponse(convertFeedback(item)), err
}

func (h *Handlers) ShareFeedback(ctx context.Context, request openapi.ShareFeedbackRequestObject) (openapi.ShareFeedbackResponseObject, error) {
	item, err := h.Feedback.SetFeedbackShared(ctx, getActor(ctx), request.ID, request.Body.Shared)
	return openapi.ShareFeedback200JSONResponse(convertFeedback(item)), err
}

func (h *Handlers) GetShowingFeedback(ctx context.Context, request openapi.GetShowingFeedbackRequestObject) (openapi.GetShowingFeedbackResponseObject, error) {
	item, err := h.Feedback.GetShowingFeedback(ctx, getActor(ctx), request.ID)
	return openapi.GetShowingFeedback200JSONResponse(convertFeedback(item)), err
}

func (h *Handlers) ListListingFeedback(ctx context.Context, request openapi.ListListingFeedbackRequestObject) (openapi.ListListingFeedbackResponseObject, error) {
	pageRequest := pagination.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit}
	page, err := h.Feedback.ListListingFeedback(ctx, getActor(ctx), request.MLS, pageRequest)
	return openapi.ListListingFeedback200JSONResponse{Items: convertSlice(page.Items, convertFeedback), NextCursor: page.NextCursor}, err
}

func convertFeedback(item feedback.Item) openapi.Feedback {
	return openapi.Feedback{
		ID:           item.Feedback.ID,
		ShowingID:    item.Feedback.ShowingID,
		ShowingStart: item.ShowingStartAt,
		ShowingAgent: convertAgent(item.Agent),
		Interest:     item.Feedback.Interest,
		Price:        item.Feedback.Price,
		Condition:    item.Feedback.Condition,
		Comments:     item.Feedback.Comments,
		Shared:       item.Feedback.Shared,
		CreatedAt:    item.Feedback.CreatedAt,
	}
}
