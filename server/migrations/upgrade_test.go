package migrations_test

import (
	"strings"
	"testing"

	"github.com/golang-migrate/migrate/v4"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/migrations"
	"github.com/keyhour/keyhour/server/test/testdb"
)

// upgradeDatabase runs insertStatement on the schema at version, and then applies the later migrations.
func upgradeDatabase(t *testing.T, version uint, insertStatement string) *store.Database {
	t.Helper()
	databaseURL := testdb.CreateEmptyDatabase(t)
	source, err := iofs.New(migrations.Files, ".")
	require.NoError(t, err)
	migrator, err := migrate.NewWithSourceInstance("iofs", source, strings.Replace(databaseURL, "postgres://", "pgx5://", 1))
	require.NoError(t, err)
	defer migrator.Close()
	require.NoError(t, migrator.Migrate(version))

	database, err := store.OpenDatabase(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(database.Pool.Close)
	_, err = database.Pool.Exec(t.Context(), insertStatement)
	require.NoError(t, err)

	require.NoError(t, migrations.ApplyMigrations(t.Context(), databaseURL))
	return database
}

func TestListingsOfVersion13StaySearchable(t *testing.T) {
	database := upgradeDatabase(t, 13, `
		INSERT INTO listings (mls_number, listing_key, address, search_text, price, is_hidden, status, feed_time_zone, listed_at, modified_at)
		VALUES ('1', '1', '9 Walden St', '9 st walden', 500000, false, 'active', 'UTC', now(), now()),
			('2', '2', '7 Walden St', '7 st walden', 400000, true, 'withdrawn', 'UTC', now(), now()),
			('3', '3', '4 Main St', '4 main st', 300000, false, 'active', 'UTC', now(), now())`)

	keys, err := database.SearchListingKeys(t.Context(), store.SearchListingKeysParams{
		IndexedQuery: new("walden"), Sort: "priceAscending", MaxSortKey: 1_000_000, RowLimit: 10,
	})

	require.NoError(t, err)
	assert.Equal(t, []store.SearchListingKeysRow{{SortKey: 500_000, MLSNumber: "1"}}, keys)
}
