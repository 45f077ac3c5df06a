package listing

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/store"
)

// Record is a listing with its settings and managers. It never holds the access notes.
type Record struct {
	store.ListingRecord
	// ManagerIDs are the active users with the rights of the listing agent, the listing agent first.
	ManagerIDs []uuid.UUID
}

// IsManagedBy reports whether agentID has the rights of the listing agent.
func (r Record) IsManagedBy(agentID uuid.UUID) bool {
	return slices.Contains(r.ManagerIDs, agentID)
}

// RequireManager returns Forbidden unless the actor is, or acts for, a manager of the listing.
func (r Record) RequireManager(actor identity.Actor) error {
	if !r.IsManagedBy(actor.AgentID) {
		return apperror.New(apperror.Forbidden, "Only the listing agent can do this.")
	}
	return nil
}

// LoadRecords returns the listings by MLS number, in one query. Unknown numbers are omitted.
func LoadRecords(ctx context.Context, db store.DBTX, mlsNumbers []string) (map[string]Record, error) {
	rows, err := store.New(db).ListListingRecords(ctx, mlsNumbers)
	if err != nil {
		return nil, fmt.Errorf("load %d listings: %w", len(mlsNumbers), err)
	}
	records := make(map[string]Record, len(rows))
	for _, row := range rows {
		records[row.ListingRecord.MLSNumber] = Record{ListingRecord: row.ListingRecord, ManagerIDs: row.ManagerIds}
	}
	return records, nil
}

// LoadRecord returns one listing, or NotFound.
func LoadRecord(ctx context.Context, db store.DBTX, mlsNumber string) (Record, error) {
	records, err := LoadRecords(ctx, db, []string{mlsNumber})
	if err != nil {
		return Record{}, err
	}
	record, ok := records[mlsNumber]
	if !ok {
		return Record{}, apperror.NewNotFound("listing")
	}
	return record, nil
}

// LoadManagedRecord returns a listing to its manager, or to an operator acting for one. Any other
// caller gets Forbidden, and an unknown mlsNumber is NotFound.
func LoadManagedRecord(ctx context.Context, db store.DBTX, actor identity.Actor, mlsNumber string) (Record, error) {
	if err := actor.RequireAgent(); err != nil {
		return Record{}, err
	}
	record, err := LoadRecord(ctx, db, mlsNumber)
	if err != nil {
		return Record{}, err
	}
	return record, record.RequireManager(actor)
}

// LockListings takes, in mls_number order, the locks that guard the settings, managers, blocks,
// contacts and showings of the listings. It reads nothing, because a statement that waited for a lock
// still sees the other tables as they were before the wait.
func LockListings(ctx context.Context, tx pgx.Tx, mlsNumbers ...string) error {
	if err := store.New(tx).LockListingRows(ctx, mlsNumbers); err != nil {
		return fmt.Errorf("lock %d listings: %w", len(mlsNumbers), err)
	}
	return nil
}

// LockRecord is LoadRecord under the listing's lock.
func LockRecord(ctx context.Context, tx pgx.Tx, mlsNumber string) (Record, error) {
	if err := LockListings(ctx, tx, mlsNumber); err != nil {
		return Record{}, err
	}
	return LoadRecord(ctx, tx, mlsNumber)
}

// LockManagedRecord is LoadManagedRecord under the listing's lock.
func LockManagedRecord(ctx context.Context, tx pgx.Tx, actor identity.Actor, mlsNumber string) (Record, error) {
	if err := LockListings(ctx, tx, mlsNumber); err != nil {
		return Record{}, err
	}
	return LoadManagedRecord(ctx, tx, actor, mlsNumber)
}
