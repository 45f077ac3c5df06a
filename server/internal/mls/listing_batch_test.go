package mls

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/mls/reso"
	"github.com/keyhour/keyhour/server/internal/store"
)

var batchTime = time.Date(2027, time.June, 14, 12, 0, 0, 0, time.UTC)

func buildChange(key string, age time.Duration, record reso.Listing) listingChange {
	record.MLSNumber = "100"
	return listingChange{Key: key, ModifiedAt: batchTime.Add(-age), Record: &record}
}

func TestVersionsOnOnePageGiveOneWriteOfTheNewest(t *testing.T) {
	batch := newListingBatch(nil, batchTime, "UTC")

	require.NoError(t, batch.addChange(buildChange("A", 3*time.Minute, reso.Listing{Status: store.ListingStatusActive})))
	require.NoError(t, batch.addChange(buildChange("A", time.Minute, reso.Listing{Status: store.ListingStatusSold})))
	require.NoError(t, batch.addChange(buildChange("A", 2*time.Minute, reso.Listing{Status: store.ListingStatusPending})))

	require.Len(t, batch.writes, 1)
	assert.True(t, batch.writes[0].isNew())
	assert.Equal(t, store.ListingStatusSold, batch.writes[0].row.Status)
}

func TestSecondHomeWithTheSameMLSNumberOnOnePageIsRefused(t *testing.T) {
	batch := newListingBatch(nil, batchTime, "UTC")
	require.NoError(t, batch.addChange(buildChange("A", 0, reso.Listing{Address: "1 Elm St"})))

	err := batch.addChange(buildChange("B", 0, reso.Listing{Address: "2 Oak St"}))

	assert.ErrorIs(t, err, errMLSNumberTaken)
}

func TestRemovalOfAnUnknownListingWritesNothing(t *testing.T) {
	batch := newListingBatch(nil, batchTime, "UTC")

	require.NoError(t, batch.addChange(listingChange{Key: "A", IsRemoved: true}))

	assert.Empty(t, batch.writes)
}
