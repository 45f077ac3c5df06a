package operator

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/pagination"
	"github.com/keyhour/keyhour/server/internal/store"
)

// ListAuditEntries returns what operators did for agents, newest first. An agent, or an operator acting
// for one, gets that agent's entries; an operator otherwise gets their own. A client is Forbidden.
func (s *Service) ListAuditEntries(
	ctx context.Context, actor identity.Actor, request pagination.Request,
) (pagination.Page[store.AuditEntry], error) {
	if err := actor.RequireAgentOrOperator(); err != nil {
		return pagination.Page[store.AuditEntry]{}, err
	}
	cursor, err := pagination.DecodeCursor(request, pagination.MaxTimeKey)
	if err != nil {
		return pagination.Page[store.AuditEntry]{}, err
	}
	var entries []store.AuditEntry
	if actor.AgentID == uuid.Nil {
		entries, err = s.Database.ListOperatorAuditEntries(ctx, store.ListOperatorAuditEntriesParams{
			OperatorID: actor.UserID, CursorTime: cursor.Time, CursorID: cursor.ID, RowLimit: request.RowLimit(),
		})
	} else {
		entries, err = s.Database.ListAgentAuditEntries(ctx, store.ListAgentAuditEntriesParams{
			AgentID: actor.AgentID, CursorTime: cursor.Time, CursorID: cursor.ID, RowLimit: request.RowLimit(),
		})
	}
	if err != nil {
		return pagination.Page[store.AuditEntry]{}, fmt.Errorf("list audit entries: %w", err)
	}
	return pagination.NewPage(request, entries, func(entry store.AuditEntry) pagination.TimeKey {
		return pagination.TimeKey{Time: entry.At, ID: entry.ID}
	})
}
