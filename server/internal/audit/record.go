// Package audit keeps the append-only log of every write.
package audit

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/store"
)

// Entry describes one write.
type Entry struct {
	Action   Action
	EntityID string
	// MLSNumber is the listing that the write concerns, if any.
	MLSNumber string
	At        time.Time
}

// RecordEntry adds entry in the transaction of the write that it describes.
func RecordEntry(ctx context.Context, tx pgx.Tx, actor identity.Actor, entry Entry) error {
	row := store.InsertAuditEntryParams{
		ID:        store.GenerateID(),
		Action:    string(entry.Action),
		EntityID:  entry.EntityID,
		MLSNumber: entry.MLSNumber,
		At:        entry.At,
	}
	if actor.UserID != uuid.Nil {
		row.ActorID = &actor.UserID
	}
	if actor.IsOperatorForAgent() {
		row.OnBehalfOf = &actor.AgentID
	}
	if err := store.New(tx).InsertAuditEntry(ctx, row); err != nil {
		return fmt.Errorf("insert audit entry %s for %s: %w", entry.Action, entry.EntityID, err)
	}
	return nil
}
