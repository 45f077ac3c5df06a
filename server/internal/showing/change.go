package showing

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/audit"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/listing"
	"github.com/keyhour/keyhour/server/internal/notification"
	"github.com/keyhour/keyhour/server/internal/store"
)

// showingChange is a write to one showing while its listing is locked. Record is the state before the write.
type showingChange struct {
	Record
	lockedListing listing.Record
	service       *Service
	tx            pgx.Tx
}

// historyEntry is completed with the showing, time and actor by addHistory.
type historyEntry = store.InsertHistoryEntryParams

// LockRecord is LoadRecord after locking the showing's listing until tx ends.
func (s *Service) LockRecord(ctx context.Context, tx pgx.Tx, actor identity.Actor, showingID uuid.UUID) (Record, error) {
	change, err := s.beginAgentChange(ctx, tx, actor, showingID)
	return change.Record, err
}

// runChange applies an agent's change in its own transaction and returns the changed showing.
func (s *Service) runChange(ctx context.Context, actor identity.Actor, showingID uuid.UUID, apply func(showingChange) error) (details Details, err error) {
	err = s.Database.RunTransaction(ctx, func(tx pgx.Tx) error {
		change, err := s.beginAgentChange(ctx, tx, actor, showingID)
		if err != nil {
			return err
		}
		if err := apply(change); err != nil {
			return err
		}
		details, err = s.loadDetails(ctx, tx, actor, showingID)
		return err
	})
	return details, err
}

func (s *Service) beginAgentChange(ctx context.Context, tx pgx.Tx, actor identity.Actor, showingID uuid.UUID) (showingChange, error) {
	if err := actor.RequireAgent(); err != nil {
		return showingChange{}, err
	}
	change, err := s.beginChange(ctx, tx, actor, showingID)
	if err != nil {
		return showingChange{}, err
	}
	if !change.isParticipant() {
		return showingChange{}, errShowingNotFound
	}
	return change, nil
}

// beginChange does not authorize actor.
func (s *Service) beginChange(ctx context.Context, tx pgx.Tx, actor identity.Actor, showingID uuid.UUID) (showingChange, error) {
	mlsNumber, err := store.New(tx).GetShowingMLSNumber(ctx, showingID)
	if store.IsNotFound(err) {
		return showingChange{}, errShowingNotFound
	}
	if err != nil {
		return showingChange{}, fmt.Errorf("get listing of showing %s: %w", showingID, err)
	}
	lockedListing, err := listing.LockRecord(ctx, tx, mlsNumber)
	if err != nil {
		return showingChange{}, err
	}
	record, err := s.queryRecord(ctx, tx, actor, showingID)
	return showingChange{Record: record, lockedListing: lockedListing, service: s, tx: tx}, err
}

// setStatus completes update with the showing's id. It also voids a proposal.
func (c showingChange) setStatus(ctx context.Context, update store.SetShowingStatusParams) error {
	update.ID = c.ID
	if err := store.New(c.tx).SetShowingStatus(ctx, update); err != nil {
		return fmt.Errorf("set status of showing %s to %s: %w", c.ID, update.Status, err)
	}
	return nil
}

// recordEvent ends a change: it adds the history and audit entries and notifies everyone concerned.
func (c showingChange) recordEvent(ctx context.Context, entry historyEntry, action audit.Action, event notification.ShowingEvent) error {
	if err := c.addHistory(ctx, entry); err != nil {
		return err
	}
	return c.auditAndNotify(ctx, action, event)
}

func (c showingChange) addHistory(ctx context.Context, entry historyEntry) error {
	entry.ShowingID, entry.At = c.ID, c.now
	// Confirmation is the server's conclusion from the answers, so it has no actor.
	hasActor := entry.Kind != store.HistoryKindConfirmed
	if hasActor && entry.ContactKind == nil && c.actor.AgentID != uuid.Nil {
		entry.AgentID = &c.actor.AgentID
	}
	if hasActor && c.actor.Role == identity.RoleOperator {
		entry.OperatorID = &c.actor.UserID
	}
	if err := store.New(c.tx).InsertHistoryEntry(ctx, entry); err != nil {
		return fmt.Errorf("insert history entry %s of showing %s: %w", entry.Kind, c.ID, err)
	}
	return nil
}

// auditAndNotify must follow the writes of the change, because notices are built from its rows.
func (c showingChange) auditAndNotify(ctx context.Context, action audit.Action, event notification.ShowingEvent) error {
	if err := c.addAuditEntry(ctx, c.tx, action); err != nil {
		return err
	}
	return c.enqueueNotices(ctx, event)
}

func (c showingChange) enqueueNotices(ctx context.Context, event notification.ShowingEvent) error {
	event.ShowingID = c.ID
	return c.service.Notifications.EnqueueShowingEvent(ctx, c.tx, c.actor, event)
}

func (r Record) addAuditEntry(ctx context.Context, tx pgx.Tx, action audit.Action) error {
	return audit.RecordEntry(ctx, tx, r.actor, audit.Entry{Action: action, EntityID: r.ID.String(), MLSNumber: r.MLSNumber, At: r.now})
}
