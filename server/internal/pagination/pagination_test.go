package pagination

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/apperror"
)

func buildKeys(keyCount int) []TimeKey {
	keys := make([]TimeKey, keyCount)
	for index := range keys {
		keys[index] = TimeKey{Time: time.UnixMicro(1_800_000_000_123_456).UTC(), ID: uuid.New()}
	}
	return keys
}

func getKey(key TimeKey) TimeKey { return key }

func TestRowLimitExceedsPageSizeByOne(t *testing.T) {
	assert.Equal(t, 26, Request{}.RowLimit())
	assert.Equal(t, 3, Request{Limit: 2}.RowLimit())
}

func TestFullLastPageHasNoCursor(t *testing.T) {
	keys := buildKeys(2)

	page, err := NewPage(Request{Limit: 2}, keys, getKey)

	require.NoError(t, err)
	assert.Equal(t, Page[TimeKey]{Items: keys}, page)
}

func TestCursorDecodesToKeyOfLastItem(t *testing.T) {
	keys := buildKeys(3)
	page, err := NewPage(Request{Limit: 2}, keys, getKey)
	require.NoError(t, err)
	require.Equal(t, keys[:2], page.Items)

	actual, err := DecodeCursor(Request{Cursor: *page.NextCursor}, MinTimeKey)

	require.NoError(t, err)
	assert.Equal(t, keys[1], actual)
}

func TestEmptyCursorDecodesToInitialKey(t *testing.T) {
	actual, err := DecodeCursor(Request{}, MaxTimeKey)

	require.NoError(t, err)
	assert.Equal(t, MaxTimeKey, actual)
}

func TestMalformedCursorIsInvalidInput(t *testing.T) {
	for _, cursor := range []string{"not base64", "bm90IGpzb24", "WzFd"} {
		_, err := DecodeCursor(Request{Cursor: cursor}, MinTimeKey)
		assert.True(t, apperror.HasCode(err, apperror.InvalidInput), cursor)
	}
}
