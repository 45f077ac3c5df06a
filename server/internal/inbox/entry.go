package inbox

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/audit"
	"github.com/keyhour/keyhour/server/internal/event"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/pagination"
	"github.com/keyhour/keyhour/server/internal/store"
)

// Entry is a notice or a showing's thread.
type Entry = store.ListInboxEntriesRow

// Filter selects one kind of entry. Its zero value selects both.
type Filter string

// The filters of the inbox.
const (
	FilterMessages      Filter = "messages"
	FilterNotifications Filter = "notifications"
)

// Selection names one entry, the thread of a showing, or the notices about a showing. Its zero value
// names every entry.
type Selection struct {
	EntryID         *uuid.UUID
	ThreadShowingID *uuid.UUID
	NoticeShowingID *uuid.UUID
}

// ListEntries returns an agent's inbox, newest first. Any other caller is Forbidden.
func (s *Service) ListEntries(ctx context.Context, actor identity.Actor, filter Filter, page pagination.Request) (pagination.Page[Entry], error) {
	if err := actor.RequireAgent(); err != nil {
		return pagination.Page[Entry]{}, err
	}
	cursor, err := pagination.DecodeCursor(page, pagination.MaxTimeKey)
	if err != nil {
		return pagination.Page[Entry]{}, err
	}
	entries, err := s.Database.ListInboxEntries(ctx, store.ListInboxEntriesParams{
		UserID:          actor.AgentID,
		IncludesNotices: filter != FilterMessages,
		IncludesThreads: filter != FilterNotifications,
		CursorTime:      cursor.Time,
		CursorID:        cursor.ID,
		RowLimit:        page.RowLimit(),
	})
	if err != nil {
		return pagination.Page[Entry]{}, fmt.Errorf("list inbox of agent %s: %w", actor.AgentID, err)
	}
	return pagination.NewPage(page, entries, func(entry Entry) pagination.TimeKey {
		return pagination.TimeKey{Time: entry.At, ID: entry.ID}
	})
}

// CountUnread returns the number of an agent's unread entries. Any other caller is Forbidden.
func (s *Service) CountUnread(ctx context.Context, actor identity.Actor) (int, error) {
	if err := actor.RequireAgent(); err != nil {
		return 0, err
	}
	unreadCount, err := s.Database.CountUnreadInboxEntries(ctx, actor.AgentID)
	if err != nil {
		return 0, fmt.Errorf("count unread entries of agent %s: %w", actor.AgentID, err)
	}
	return unreadCount, nil
}

// MarkRead marks the agent's own entries in selection and returns the number still unread. An operator
// is Forbidden, so a caller cannot hide what was done in the agent's name.
func (s *Service) MarkRead(ctx context.Context, actor identity.Actor, selection Selection) (int, error) {
	if err := actor.RequireAgentSession(); err != nil {
		return 0, err
	}
	err := s.Database.RunTransaction(ctx, func(tx pgx.Tx) error {
		markedCount, err := store.New(tx).MarkInboxEntriesRead(ctx, store.MarkInboxEntriesReadParams{
			UserID: actor.AgentID, EntryID: selection.EntryID,
			ThreadShowingID: selection.ThreadShowingID, NoticeShowingID: selection.NoticeShowingID,
		})
		if err != nil || markedCount == 0 {
			return err
		}
		entry := audit.Entry{Action: audit.InboxMarkRead, EntityID: actor.AgentID.String(), At: s.Clock()}
		if err := audit.RecordEntry(ctx, tx, actor, entry); err != nil {
			return err
		}
		return event.PublishEvents(ctx, tx, event.NewEnvelope(event.TopicInbox, "", actor.AgentID))
	})
	if err != nil {
		return 0, fmt.Errorf("mark inbox of agent %s read: %w", actor.AgentID, err)
	}
	return s.CountUnread(ctx, actor)
}
