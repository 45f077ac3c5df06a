package mls

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/event"
	"github.com/keyhour/keyhour/server/internal/listing"
	"github.com/keyhour/keyhour/server/internal/mls/reso"
	"github.com/keyhour/keyhour/server/internal/store"
)

func (r *syncRun) newListingReplicator() replicator[reso.Listing] {
	return replicator[reso.Listing]{
		syncRun:        r,
		resource:       reso.PropertyResource,
		counts:         &r.report.Listings,
		readPages:      r.Feed.ReadListings,
		storeChanges:   r.storeListings,
		listStoredKeys: r.Database.ListVisibleListingKeys,
	}
}

func (r *syncRun) storeListings(ctx context.Context, tx pgx.Tx, changes []listingChange) (int, error) {
	if err := locateListings(ctx, tx, changes); err != nil {
		return 0, err
	}
	storedRows, err := lockStoredListings(ctx, tx, changes)
	if err != nil {
		return 0, err
	}
	batch := newListingBatch(storedRows, r.Clock(), r.Config.DefaultTimeZone)
	for _, change := range changes {
		if err := batch.addChange(change); err != nil {
			r.report.Listings.addSkippedRecord(change.Key, err.Error())
		}
	}
	if len(batch.writes) == 0 {
		return 0, nil
	}
	if err := updateIdentifiers(ctx, tx, batch.writes); err != nil {
		return 0, err
	}
	if err := writeListings(ctx, tx, batch.writes); err != nil {
		return 0, err
	}
	if err := r.applyStatusChanges(ctx, tx, batch.writes); err != nil {
		return 0, err
	}
	return len(batch.writes), publishListingChanges(ctx, tx, batch.writes)
}

func lockStoredListings(ctx context.Context, tx pgx.Tx, changes []listingChange) ([]store.LockFeedListingsRow, error) {
	var identifiers store.LockFeedListingsParams
	for _, change := range changes {
		identifiers.ListingKeys = append(identifiers.ListingKeys, change.Key)
		if change.Record != nil {
			identifiers.MLSNumbers = append(identifiers.MLSNumbers, change.Record.MLSNumber)
		}
	}
	rows, err := store.New(tx).LockFeedListings(ctx, identifiers)
	if err != nil {
		return nil, fmt.Errorf("lock listings: %w", err)
	}
	return rows, nil
}

func updateIdentifiers(ctx context.Context, tx pgx.Tx, writes []listingWrite) error {
	for _, write := range writes {
		previous, row := write.previous, write.row
		if write.isNew() || (row.MLSNumber == previous.MLSNumber && row.ListingKey == previous.ListingKey) {
			continue
		}
		err := store.New(tx).UpdateListingIdentifiers(ctx, store.UpdateListingIdentifiersParams{
			PreviousListingKey: previous.ListingKey, ListingKey: row.ListingKey, MLSNumber: row.MLSNumber,
		})
		if err != nil {
			return fmt.Errorf("update identifiers of listing %s: %w", previous.MLSNumber, err)
		}
	}
	return nil
}

func writeListings(ctx context.Context, tx pgx.Tx, writes []listingWrite) error {
	var mlsNumbers []string
	var newRows []listingRow
	var updatedRows []store.UpdateFeedListingParams
	for _, write := range writes {
		mlsNumbers = append(mlsNumbers, write.row.MLSNumber)
		if write.isNew() {
			newRows = append(newRows, write.row)
		} else {
			updatedRows = append(updatedRows, store.UpdateFeedListingParams(write.row))
		}
	}
	if err := store.New(tx).UpdateFeedListing(ctx, updatedRows).Close(); err != nil {
		return fmt.Errorf("update %d listings: %w", len(updatedRows), err)
	}
	if _, err := store.New(tx).InsertFeedListings(ctx, newRows); err != nil {
		return fmt.Errorf("insert %d listings: %w", len(newRows), err)
	}
	if err := listing.AssignFeedManagers(ctx, tx, mlsNumbers); err != nil {
		return err
	}
	return indexAddresses(ctx, tx, writes)
}

func (r *syncRun) applyStatusChanges(ctx context.Context, tx pgx.Tx, writes []listingWrite) error {
	for _, write := range writes {
		if write.isNew() || write.row.Status == write.previous.Status {
			continue
		}
		if err := r.Showings.ApplyListingStatus(ctx, tx, write.row.MLSNumber); err != nil {
			return err
		}
	}
	return nil
}

func publishListingChanges(ctx context.Context, tx pgx.Tx, writes []listingWrite) error {
	var mlsNumbers []string
	for _, write := range writes {
		if !write.isNew() {
			mlsNumbers = append(mlsNumbers, write.row.MLSNumber)
		}
	}
	if err := event.PublishToSellers(ctx, tx, mlsNumbers...); err != nil {
		return err
	}
	managers, err := store.New(tx).ListManagersOfFeedListings(ctx, mlsNumbers)
	if err != nil {
		return fmt.Errorf("list managers of %d listings: %w", len(mlsNumbers), err)
	}
	envelopes := make([]event.Envelope, len(managers))
	for index, manager := range managers {
		envelopes[index] = event.NewEnvelope(event.TopicListing, manager.MLSNumber, manager.UserID)
	}
	return event.PublishEvents(ctx, tx, envelopes...)
}
