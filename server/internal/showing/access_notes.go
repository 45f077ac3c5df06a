package showing

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/audit"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/store"
)

// AccessNotes are a listing's lockbox and alarm codes.
type AccessNotes struct {
	Text string
	// ExpiresAt is when the phone must remove its copy.
	ExpiresAt time.Time
}

// GetAccessNotes returns the notes to the listing agent, and to the showing agent from confirmation
// until accessGracePeriod after the end. Otherwise, and to operators, it returns Forbidden. Each
// agent's first view per showing is audited.
func (s *Service) GetAccessNotes(ctx context.Context, actor identity.Actor, showingID uuid.UUID) (notes AccessNotes, err error) {
	err = s.Database.RunTransaction(ctx, func(tx pgx.Tx) error {
		record, err := s.LoadRecord(ctx, tx, actor, showingID)
		if err != nil {
			return err
		}
		if err := record.RequireAction(ActionViewAccessNotes); err != nil {
			return err
		}
		text, err := store.New(tx).GetListingAccessNotes(ctx, record.MLSNumber)
		if err != nil {
			return fmt.Errorf("get access notes of listing %s: %w", record.MLSNumber, err)
		}
		notes = AccessNotes{Text: text, ExpiresAt: record.getNotesExpiry()}
		return record.auditFirstView(ctx, tx)
	})
	return notes, err
}

// getNotesExpiry is always in the future, because the listing agent can read the notes at any time.
func (r Record) getNotesExpiry() time.Time {
	if r.now.Before(r.getAccessEnd()) {
		return r.getAccessEnd()
	}
	return r.now.Add(accessGracePeriod)
}

func (r Record) auditFirstView(ctx context.Context, tx pgx.Tx) error {
	rowCount, err := store.New(tx).InsertAccessNoteView(ctx, store.InsertAccessNoteViewParams{ShowingID: r.ID, UserID: r.actor.UserID})
	if err != nil {
		return fmt.Errorf("insert access note view of showing %s: %w", r.ID, err)
	}
	if rowCount == 0 {
		return nil
	}
	return r.addAuditEntry(ctx, tx, audit.AccessNotesView)
}
