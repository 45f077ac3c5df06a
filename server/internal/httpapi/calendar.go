package httpapi

import (
	"context"
	"io"
	"net/http"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
)

func (h *Handlers) GetCalendarLink(ctx context.Context, _ openapi.GetCalendarLinkRequestObject) (openapi.GetCalendarLinkResponseObject, error) {
	url, err := h.Calendar.GetLink(ctx, getActor(ctx))
	return openapi.GetCalendarLink200JSONResponse{URL: url}, err
}

func (h *Handlers) CreateCalendarLink(ctx context.Context, _ openapi.CreateCalendarLinkRequestObject) (openapi.CreateCalendarLinkResponseObject, error) {
	url, err := h.Calendar.CreateLink(ctx, getActor(ctx))
	return openapi.CreateCalendarLink201JSONResponse{URL: url}, err
}

func (h *Handlers) RevokeCalendarLink(ctx context.Context, _ openapi.RevokeCalendarLinkRequestObject) (openapi.RevokeCalendarLinkResponseObject, error) {
	return openapi.RevokeCalendarLink204Response{}, h.Calendar.RevokeLink(ctx, getActor(ctx))
}

func (h *Handlers) GetCalendarFeed(ctx context.Context, request openapi.GetCalendarFeedRequestObject) (openapi.GetCalendarFeedResponseObject, error) {
	feed, err := h.Calendar.BuildFeed(ctx, request.Token)
	return calendarFeedResponse(feed), err
}

// calendarFeedResponse names its charset, which the generated response type does not.
type calendarFeedResponse string

func (feed calendarFeedResponse) VisitGetCalendarFeedResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", "text/calendar; charset=utf-8")
	_, err := io.WriteString(writer, string(feed))
	return err
}
