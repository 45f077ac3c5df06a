// Package pagination implements the cursors of keyset pagination.
package pagination

import (
	"cmp"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/apperror"
)

const defaultPageSize = 25

// Request names one page. Its zero value is the first page at the default size.
type Request struct {
	Cursor string
	Limit  int
}

// Page is a part of a list. NextCursor is nil on the last page.
type Page[Item any] struct {
	Items      []Item
	NextCursor *string
}

// TimeKey is the sort key of lists that are ordered by a time and then by id.
type TimeKey struct {
	Time time.Time
	ID   uuid.UUID
}

// The initial keys of ascending and descending lists. They let one query serve every page.
var (
	MinTimeKey = TimeKey{}
	MaxTimeKey = TimeKey{Time: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC), ID: uuid.Max}
)

// RowLimit returns the LIMIT of the query: one extra row shows whether another page exists.
func (r Request) RowLimit() int {
	return cmp.Or(r.Limit, defaultPageSize) + 1
}

// DecodeCursor returns the sort key after which the page starts, or initialKey for the first page.
func DecodeCursor[Key any](request Request, initialKey Key) (Key, error) {
	if request.Cursor == "" {
		return initialKey, nil
	}
	var key Key
	encodedKey, err := base64.RawURLEncoding.DecodeString(request.Cursor)
	if err != nil || json.Unmarshal(encodedKey, &key) != nil {
		return key, apperror.NewInvalidField("cursor", "Reload the list and try again.")
	}
	return key, nil
}

// NewPage builds the page from rows that were queried with request.RowLimit().
func NewPage[Item, Key any](request Request, rows []Item, getKey func(Item) Key) (Page[Item], error) {
	pageSize := request.RowLimit() - 1
	if len(rows) <= pageSize {
		return Page[Item]{Items: rows}, nil
	}
	encodedKey, err := json.Marshal(getKey(rows[pageSize-1]))
	if err != nil {
		return Page[Item]{}, fmt.Errorf("encode cursor: %w", err)
	}
	return Page[Item]{Items: rows[:pageSize], NextCursor: new(base64.RawURLEncoding.EncodeToString(encodedKey))}, nil
}
