package fakemls

import (
	"cmp"
	"fmt"
	"maps"
	"slices"
	"time"
)

// entry holds what queries filter and sort by. The record is built only when a page contains it.
type entry struct {
	key         string
	cursor      time.Time
	isViewable  bool
	buildRecord func() Record
}

// collection holds the records of one resource.
type collection struct {
	keyField    string
	cursorField string
	entries     map[string]entry
	// sortedEntries maps a field to the entries in its order, until the next write.
	sortedEntries map[string][]entry
}

func newCollection(keyField, cursorField string) *collection {
	return &collection{keyField: keyField, cursorField: cursorField, entries: map[string]entry{}, sortedEntries: map[string][]entry{}}
}

func (c *collection) putRecords(records []Record) {
	for _, record := range records {
		// A record with an invalid timestamp sorts first.
		cursor, _ := time.Parse(time.RFC3339, fmt.Sprint(record[c.cursorField]))
		c.putEntry(entry{
			key:         fmt.Sprint(record[c.keyField]),
			cursor:      cursor,
			isViewable:  record["MlgCanView"] != false,
			buildRecord: func() Record { return maps.Clone(record) },
		})
	}
}

func (c *collection) putEntry(newEntry entry) {
	c.entries[newEntry.key] = newEntry
	clear(c.sortedEntries)
}

func (c *collection) deleteRecord(record Record) {
	delete(c.entries, fmt.Sprint(record[c.keyField]))
	clear(c.sortedEntries)
}

func (c *collection) sortEntries(orderField string) []entry {
	if c.sortedEntries[orderField] == nil {
		c.sortedEntries[orderField] = slices.SortedFunc(maps.Values(c.entries), func(first, second entry) int {
			if orderField == c.keyField {
				return cmp.Compare(first.key, second.key)
			}
			return cmp.Or(first.cursor.Compare(second.cursor), cmp.Compare(first.key, second.key))
		})
	}
	return c.sortedEntries[orderField]
}

func (c *collection) selectPage(query query) (records []Record, hasMore bool) {
	records = []Record{}
	matchCount := 0
	for _, entry := range c.sortEntries(query.orderField) {
		if entry.cursor.Before(query.since) || (query.isViewableOnly && !entry.isViewable) {
			continue
		}
		matchCount++
		switch {
		case query.maxRowCount > 0 && matchCount > query.maxRowCount:
			return records, false
		case len(records) == query.pageSize:
			return records, true
		case matchCount > query.skipCount:
			records = append(records, query.selectFields(entry.buildRecord()))
		}
	}
	return records, false
}
