package mls

import (
	"errors"
	"reflect"
	"time"

	"github.com/keyhour/keyhour/server/internal/address"
	"github.com/keyhour/keyhour/server/internal/mls/reso"
	"github.com/keyhour/keyhour/server/internal/store"
)

var errMLSNumberTaken = errors.New("ListingId belongs to another listing")

// listingWrite is a row that differs from the stored one. previous is the zero value for a new listing.
type listingWrite struct {
	previous listingRow
	row      listingRow
}

func (w listingWrite) isNew() bool {
	return w.previous.ListingKey == ""
}

// listingBatch determines which rows the changes of one page write.
type listingBatch struct {
	now               time.Time
	defaultTimeZone   string
	rowsByKey         map[string]listingRow
	keysByMLSNumber   map[string]string
	writes            []listingWrite
	writeIndexesByKey map[string]int
}

func newListingBatch(storedRows []store.LockFeedListingsRow, now time.Time, defaultTimeZone string) *listingBatch {
	batch := &listingBatch{
		now: now, defaultTimeZone: defaultTimeZone,
		rowsByKey: map[string]listingRow{}, keysByMLSNumber: map[string]string{}, writeIndexesByKey: map[string]int{},
	}
	for _, row := range storedRows {
		batch.indexRow(listingRow(row))
	}
	return batch
}

func (b *listingBatch) indexRow(row listingRow) {
	b.rowsByKey[row.ListingKey], b.keysByMLSNumber[row.MLSNumber] = row, row.ListingKey
}

// addChange returns errMLSNumberTaken for a record that would overwrite another listing, whose contacts
// and access notes it must not inherit.
func (b *listingBatch) addChange(change listingChange) error {
	previous, isStored := b.findRow(change)
	isApplicable := change.Record != nil || (change.IsRemoved && isStored)
	if !isApplicable || b.isOutdated(change, previous) {
		return nil
	}
	row := buildListingRow(change, previous, b.defaultTimeZone)
	if ownerKey, isTaken := b.keysByMLSNumber[row.MLSNumber]; isTaken && ownerKey != previous.ListingKey {
		return errMLSNumberTaken
	}
	if reflect.DeepEqual(row, previous) {
		return nil
	}
	delete(b.rowsByKey, previous.ListingKey)
	delete(b.keysByMLSNumber, previous.MLSNumber)
	b.indexRow(row)
	b.addWrite(listingWrite{previous: previous, row: row})
	return nil
}

// addWrite keeps one write per listing, also when a page has several versions of it.
func (b *listingBatch) addWrite(write listingWrite) {
	index, isWritten := b.writeIndexesByKey[write.previous.ListingKey]
	if !isWritten {
		index = len(b.writes)
		b.writes = append(b.writes, write)
	}
	b.writes[index].row, b.writeIndexesByKey[write.row.ListingKey] = write.row, index
}

// findRow also recognizes a listing under a new key, as after a change of vendor, by its MLS number
// and address.
func (b *listingBatch) findRow(change listingChange) (listingRow, bool) {
	if row, isStored := b.rowsByKey[change.Key]; isStored || change.Record == nil {
		return row, isStored
	}
	if row, isStored := b.rowsByKey[b.keysByMLSNumber[change.Record.MLSNumber]]; isStored && hasSameAddress(row, change.Record) {
		return row, true
	}
	return listingRow{}, false
}

func hasSameAddress(row listingRow, record *reso.Listing) bool {
	return address.NormalizeText(row.Address+" "+row.City) == address.NormalizeText(record.Address+" "+record.City)
}

// isOutdated disregards a stored timestamp in the future, which would block every correction.
func (b *listingBatch) isOutdated(change listingChange, stored listingRow) bool {
	return !change.ModifiedAt.IsZero() && change.ModifiedAt.Before(stored.ModifiedAt) && !stored.ModifiedAt.After(b.now)
}
