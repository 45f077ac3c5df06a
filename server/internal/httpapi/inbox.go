package httpapi

import (
	"context"

	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/inbox"
	"github.com/keyhour/keyhour/server/internal/pagination"
)

func (h *Handlers) ListInbox(ctx context.Context, request openapi.ListInboxRequestObject) (openapi.ListInboxResponseObject, error) {
	var filter inbox.Filter
	if request.Params.Filter != nil {
		filter = inbox.Filter(*request.Params.Filter)
	}
	page, err := h.Inbox.ListEntries(ctx, getActor(ctx), filter, pagination.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	if err != nil {
		return nil, err
	}
	return openapi.ListInbox200JSONResponse{Items: convertSlice(page.Items, convertInboxEntry), NextCursor: page.NextCursor}, nil
}

func (h *Handlers) GetUnreadCount(ctx context.Context, _ openapi.GetUnreadCountRequestObject) (openapi.GetUnreadCountResponseObject, error) {
	unreadCount, err := h.Inbox.CountUnread(ctx, getActor(ctx))
	return openapi.GetUnreadCount200JSONResponse{Count: unreadCount}, err
}

func (h *Handlers) MarkInboxRead(ctx context.Context, request openapi.MarkInboxReadRequestObject) (openapi.MarkInboxReadResponseObject, error) {
	unreadCount, err := h.Inbox.MarkRead(ctx, getActor(ctx), inbox.Selection{
		EntryID:         (*uuid.UUID)(request.Body.EntryID),
		ThreadShowingID: (*uuid.UUID)(request.Body.ThreadShowingID),
		NoticeShowingID: (*uuid.UUID)(request.Body.NoticeShowingID),
	})
	return openapi.MarkInboxRead200JSONResponse{Count: unreadCount}, err
}

func (h *Handlers) ListMessages(ctx context.Context, request openapi.ListMessagesRequestObject) (openapi.ListMessagesResponseObject, error) {
	actor := getActor(ctx)
	page, err := h.Inbox.ListMessages(ctx, actor, request.ID, pagination.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	if err != nil {
		return nil, err
	}
	items := convertSlice(page.Items, func(message inbox.Message) openapi.Message { return convertMessage(message, actor) })
	return openapi.ListMessages200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func (h *Handlers) SendMessage(ctx context.Context, request openapi.SendMessageRequestObject) (openapi.SendMessageResponseObject, error) {
	input := inbox.MessageInput{ShowingID: request.ID, Text: request.Body.Text}
	message, err := h.Inbox.SendMessage(ctx, getActor(ctx), input, request.Params.IdempotencyKey)
	if err != nil {
		return nil, err
	}
	return openapi.SendMessage201JSONResponse(convertMessage(message, getActor(ctx))), nil
}

func (h *Handlers) SendListingUpdate(ctx context.Context, request openapi.SendListingUpdateRequestObject) (openapi.SendListingUpdateResponseObject, error) {
	input := inbox.ListingUpdateInput{MLSNumber: request.MLS, Text: request.Body.Text}
	recipientCount, err := h.Inbox.SendListingUpdate(ctx, getActor(ctx), input, request.Params.IdempotencyKey)
	return openapi.SendListingUpdate201JSONResponse{RecipientCount: recipientCount}, err
}

func (h *Handlers) RegisterPushToken(ctx context.Context, request openapi.RegisterPushTokenRequestObject) (openapi.RegisterPushTokenResponseObject, error) {
	return openapi.RegisterPushToken204Response{}, h.Inbox.RegisterPushToken(ctx, getActor(ctx), request.Body.Token)
}

func convertInboxEntry(entry inbox.Entry) openapi.InboxEntry {
	converted := openapi.InboxEntry{
		ID:        entry.ID,
		Kind:      openapi.NoticeKind(entry.Kind),
		Title:     entry.Title,
		Body:      entry.Body,
		Address:   entry.Address,
		ShowingID: entry.ShowingID,
		IsUnread:  entry.IsUnread,
		At:        entry.At,
	}
	if entry.MLSNumber != nil {
		converted.MLSNumber = *entry.MLSNumber
	}
	return converted
}

func convertMessage(row inbox.Message, reader identity.Actor) openapi.Message {
	return openapi.Message{
		ID:           row.Message.ID,
		ShowingID:    row.Message.ShowingID,
		SenderID:     row.Message.SenderID,
		SenderName:   row.SenderName,
		OperatorName: row.OperatorName,
		IsOwn:        row.Message.SenderID == reader.AgentID,
		Text:         row.Message.Text,
		SentAt:       row.Message.SentAt,
	}
}
