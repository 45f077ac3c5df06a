package httpapi

import (
	"context"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/pagination"
	"github.com/keyhour/keyhour/server/internal/tour"
)

func (h *Handlers) OptimizeTour(ctx context.Context, request openapi.OptimizeTourRequestObject) (openapi.OptimizeTourResponseObject, error) {
	options := tour.PlanOptions{KeepsOrder: request.Body.KeepOrder, KeepsRequestedTimes: request.Body.KeepRequestedTimes}
	plan, err := h.Tours.OptimizeTour(ctx, getActor(ctx), convertTourPlanInput(*request.Body), options)
	if err != nil {
		return nil, err
	}
	return openapi.OptimizeTour200JSONResponse(convertTourPlan(plan)), nil
}

func (h *Handlers) ListTours(ctx context.Context, request openapi.ListToursRequestObject) (openapi.ListToursResponseObject, error) {
	view := tour.ViewUpcoming
	if request.Params.View != nil {
		view = tour.View(*request.Params.View)
	}
	page, err := h.Tours.ListTours(ctx, getActor(ctx), view, pagination.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	if err != nil {
		return nil, err
	}
	return openapi.ListTours200JSONResponse{Items: convertSlice(page.Items, convertTour), NextCursor: page.NextCursor}, nil
}

func (h *Handlers) CreateTour(ctx context.Context, request openapi.CreateTourRequestObject) (openapi.CreateTourResponseObject, error) {
	saved, err := h.Tours.CreateTour(ctx, getActor(ctx), convertTourInput(*request.Body), request.Params.IdempotencyKey)
	if err != nil {
		return nil, err
	}
	return openapi.CreateTour201JSONResponse(convertTour(saved)), nil
}

func (h *Handlers) GetTour(ctx context.Context, request openapi.GetTourRequestObject) (openapi.GetTourResponseObject, error) {
	saved, err := h.Tours.GetTour(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetTour200JSONResponse(convertTour(saved)), nil
}

func (h *Handlers) UpdateTour(ctx context.Context, request openapi.UpdateTourRequestObject) (openapi.UpdateTourResponseObject, error) {
	saved, err := h.Tours.UpdateTour(ctx, getActor(ctx), request.ID, convertTourInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.UpdateTour200JSONResponse(convertTour(saved)), nil
}

func (h *Handlers) DeleteTour(ctx context.Context, request openapi.DeleteTourRequestObject) (openapi.DeleteTourResponseObject, error) {
	return openapi.DeleteTour204Response{}, h.Tours.DeleteTour(ctx, getActor(ctx), request.ID)
}

func (h *Handlers) RequestTourStops(ctx context.Context, request openapi.RequestTourStopsRequestObject) (openapi.RequestTourStopsResponseObject, error) {
	saved, results, err := h.Tours.RequestStops(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.RequestTourStops200JSONResponse{Tour: convertTour(saved), Results: convertSlice(results, convertStopResult)}, nil
}

func (h *Handlers) PreviewTourDelay(ctx context.Context, request openapi.PreviewTourDelayRequestObject) (openapi.PreviewTourDelayResponseObject, error) {
	stopDelays, err := h.Tours.PreviewDelay(ctx, getActor(ctx), request.ID, convertTourDelayInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.PreviewTourDelay200JSONResponse{Items: convertSlice(stopDelays, convertStopDelay)}, nil
}

func (h *Handlers) ReportTourDelay(ctx context.Context, request openapi.ReportTourDelayRequestObject) (openapi.ReportTourDelayResponseObject, error) {
	stopDelays, err := h.Tours.ReportDelay(ctx, getActor(ctx), request.ID, convertTourDelayInput(*request.Body), request.Params.IdempotencyKey)
	if err != nil {
		return nil, err
	}
	return openapi.ReportTourDelay200JSONResponse{Items: convertSlice(stopDelays, convertStopDelay)}, nil
}
