package store_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/testdb"
)

func TestPoolSizeIsTwentyUnlessURLSetsIt(t *testing.T) {
	databaseURL := testdb.CreateDatabase(t)

	for parameter, expected := range map[string]int32{"": 20, "&pool_max_conns=3": 3} {
		database, err := store.OpenDatabase(t.Context(), databaseURL+parameter)
		require.NoError(t, err)
		assert.Equal(t, expected, database.Pool.Config().MaxConns)
		database.Pool.Close()
	}
}
