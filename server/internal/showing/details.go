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
	record, err := s.LoadRecord(ctx, db, actor, showingID)
	if err != nil {
		return Details{}, err
	}
	showings, err := queryDetails(ctx, db, []Record{record})
	if err != nil {
		return Details{}, err
	}
	return showings[0], nil
}

// listDetails keeps the order of showingIDs and omits the showings that actor may not see.
func (s *Service) listDetails(ctx context.Context, actor identity.Actor, showingIDs []uuid.UUID) ([]Details, error) {
	if len(showingIDs) == 0 {
		return nil, nil
	}
	records, err := s.queryRecords(ctx, s.Database.Pool, actor, showingIDs)
	if err != nil {
		return nil, err
	}
	records = slices.DeleteFunc(records, func(record Record) bool { return !record.isParticipant() })
	return queryDetails(ctx, s.Database.Pool, records)
}

func queryDetails(ctx context.Context, db store.DBTX, records []Record) ([]Details, error) {
	showings := make([]Details, len(records))
	showingIDs := listRecordIDs(records)
	showingsByID := make(map[uuid.UUID]*Details, len(records))
	for index, record := range records {
		showings[index].Record = record
		showingsByID[record.ID] = &showings[index]
	}

	confirmations, err := store.New(db).ListCurrentConfirmations(ctx, showingIDs)
	if err != nil {
		return nil, fmt.Errorf("list confirmations of %d showings: %w", len(showingIDs), err)
	}
	for _, confirmation := range confirmations {
		showingsByID[confirmation.ShowingID].addConfirmation(confirmation)
	}

	entries, err := store.New(db).ListHistoryEntries(ctx, showingIDs)
	if err != nil {
		return nil, fmt.Errorf("list history of %d showings: %w", len(showingIDs), err)
	}
	for _, entry := range slices.Concat(entries, buildExpiryEntries(records)) {
		showingsByID[entry.ShowingID].addHistoryEntry(entry)
	}
	return showings, nil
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
