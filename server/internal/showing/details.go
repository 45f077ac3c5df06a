package showing

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/store"
)

// Details is everything that one of its agents may see of a showing.
type Details struct {
	Record
	Confirmations []Confirmation
	History       []HistoryEntry
}

// Confirmation is an answer to the current request. ContactName is set for the listing agent only.
type Confirmation = store.ListCurrentConfirmationsRow

// HistoryEntry is one event of a showing. ContactName is set for the listing agent only.
type HistoryEntry struct {
	store.ListHistoryEntriesRow
	// IsOwn marks what the reading agent did, or an operator did for them.
	IsOwn bool
}

// GetShowing returns a showing to either of its agents. Any other agent gets NotFound.
func (s *Service) GetShowing(ctx context.Context, actor identity.Actor, showingID uuid.UUID) (Details, error) {
	return s.loadDetails(ctx, s.Database.Pool, actor, showingID)
}

func (s *Service) loadDetails(ctx context.Context, db store.DBTX, actor identity.Actor, showingID uuid.UUID) (Details, error) {
	if err := actor.RequireAgent(); err != nil {
		return Details{}, err
	}
	showings, err := s.listDetails(ctx, db, actor, []uuid.UUID{showingID})
	if err != nil {
		return Details{}, err
	}
	if len(showings) == 0 {
		return Details{}, errShowingNotFound
	}
	return showings[0], nil
}

// listDetails keeps the order of showingIDs and omits the showings that actor may not see.
func (s *Service) listDetails(ctx context.Context, db store.DBTX, actor identity.Actor, showingIDs []uuid.UUID) ([]Details, error) {
	if len(showingIDs) == 0 {
		return nil, nil
	}
	var records []Record
	var confirmations []Confirmation
	var entries []store.ListHistoryEntriesRow
	err := store.RunReads(db,
		func() (err error) {
			records, err = s.queryRecords(ctx, db, actor, showingIDs)
			return err
		},
		func() (err error) {
			entries, err = store.New(db).ListHistoryEntries(ctx, showingIDs)
			return err
		},
		func() (err error) {
			confirmations, err = store.New(db).ListCurrentConfirmations(ctx, showingIDs)
			return err
		},
	)
	if err != nil {
		return nil, fmt.Errorf("load details of %d showings: %w", len(showingIDs), err)
	}
	showings := buildDetails(records, confirmations, entries)
	return slices.DeleteFunc(showings, func(details Details) bool { return !details.isParticipant() }), nil
}

func buildDetails(records []Record, confirmations []Confirmation, entries []store.ListHistoryEntriesRow) []Details {
	showings := make([]Details, len(records))
	showingsByID := make(map[uuid.UUID]*Details, len(records))
	for index, record := range records {
		showings[index].Record = record
		showingsByID[record.ID] = &showings[index]
	}
	for _, confirmation := range confirmations {
		if details, ok := showingsByID[confirmation.ShowingID]; ok {
			details.addConfirmation(confirmation)
		}
	}
	for _, entry := range append(entries, buildExpiryEntries(records)...) {
		if details, ok := showingsByID[entry.ShowingID]; ok {
			details.addHistoryEntry(entry)
		}
	}
	return showings
}

// buildExpiryEntries derives the entries from the status, so that they do not wait for the expiry job.
func buildExpiryEntries(records []Record) []store.ListHistoryEntriesRow {
	var entries []store.ListHistoryEntriesRow
	for _, record := range records {
		if record.isExpired() {
			entries = append(entries, store.ListHistoryEntriesRow{ShowingID: record.ID, Kind: store.HistoryKindExpired, At: record.StartAt})
		}
	}
	return entries
}

func (d *Details) addConfirmation(confirmation Confirmation) {
	isNoLongerRequired := d.storedStatus == store.ShowingStatusConfirmed && confirmation.Decision == store.ConfirmationDecisionPending
	if isNoLongerRequired {
		return
	}
	if !d.IsListingAgent {
		confirmation.ContactName = ""
	}
	d.Confirmations = append(d.Confirmations, confirmation)
}

func (d *Details) addHistoryEntry(entry store.ListHistoryEntriesRow) {
	if !d.IsListingAgent {
		entry.ContactName = ""
	}
	isOwn := entry.AgentID != nil && *entry.AgentID == d.actor.AgentID
	d.History = append(d.History, HistoryEntry{ListHistoryEntriesRow: entry, IsOwn: isOwn})
}
