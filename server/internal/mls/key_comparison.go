package mls

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/keyhour/keyhour/server/internal/mls/reso"
	"github.com/keyhour/keyhour/server/internal/store"
)

const (
	keyComparisonInterval = 24 * time.Hour
	// keyListReadCount is the number of lists that must lack a key. One list can skip a key when a
	// deletion shifts the pages while they are read.
	keyListReadCount = 2
	// A list that lacks more keys than both limits points to a fault or to narrowed permissions.
	maxMissingCount   = 10
	maxMissingPercent = 10
	removalBatchSize  = 1000
)

// compareKeys removes the stored records that have left the feed.
func (r replicator[Record]) compareKeys(ctx context.Context) error {
	missingKeys, err := r.findMissingKeys(ctx)
	if err != nil {
		return fmt.Errorf("compare keys: %w", err)
	}
	for keys := range slices.Chunk(missingKeys, removalBatchSize) {
		removals := make([]reso.Change[Record], len(keys))
		for index, key := range keys {
			removals[index] = reso.Change[Record]{Key: key, IsRemoved: true}
		}
		if err := r.commitChanges(ctx, removals); err != nil {
			return err
		}
	}
	return r.Database.RecordKeyComparison(ctx, store.RecordKeyComparisonParams{Resource: string(r.resource), Now: r.startedAt})
}

func (r replicator[Record]) findMissingKeys(ctx context.Context) ([]string, error) {
	missingKeys, err := r.listStoredKeys(ctx)
	if err != nil {
		return nil, fmt.Errorf("list stored keys: %w", err)
	}
	storedCount := len(missingKeys)
	for range keyListReadCount {
		feedKeys, err := r.Feed.ReadKeys(ctx, r.resource)
		if err != nil {
			return nil, err
		}
		missingKeys = slices.DeleteFunc(missingKeys, func(key string) bool { return feedKeys[key] })
		if len(missingKeys) == 0 {
			return nil, nil
		}
	}
	switch {
	case len(missingKeys) == storedCount:
		r.addWarning("the %s key list has none of the %d stored keys, so no record was removed", r.resource, storedCount)
		return nil, nil
	case len(missingKeys) > max(maxMissingCount, storedCount*maxMissingPercent/100) && !r.AllowsMassRemoval:
		r.addWarning("the %s key list lacks %d of %d stored keys, so no record was removed: if the list is correct, "+
			"run sync-mls --full --allow-mass-removal", r.resource, len(missingKeys), storedCount)
		return nil, nil
	default:
		return missingKeys, nil
	}
}
