package httpapi

import (
	"context"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
)

func (h *Handlers) GetLiveness(context.Context, openapi.GetLivenessRequestObject) (openapi.GetLivenessResponseObject, error) {
	return openapi.GetLiveness200JSONResponse{Status: "ok"}, nil
}

func (h *Handlers) GetReadiness(ctx context.Context, _ openapi.GetReadinessRequestObject) (openapi.GetReadinessResponseObject, error) {
	if err := h.Database.Pool.Ping(ctx); err != nil {
		h.Logger.ErrorContext(ctx, "database ping failed", "error", err)
		return nil, apperror.New(apperror.Unavailable, "Keyhour is unavailable right now.")
	}
	return openapi.GetReadiness200JSONResponse{Status: "ok"}, nil
}
