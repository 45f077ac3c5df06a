package main

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/testdb"
)

func createMarkedDatabase(t *testing.T) string {
	t.Helper()
	databaseURL := testdb.CreateEmptyDatabase(t)
	_, err := prepareDatabase(t.Context(), databaseURL, false)
	require.NoError(t, err)
	database, err := store.OpenDatabase(t.Context(), databaseURL)
	require.NoError(t, err)
	defer database.Pool.Close()
	require.NoError(t, recordSeedTime(t.Context(), database, time.Now()))
	return databaseURL
}

func TestForeignDatabaseIsNeitherSeededNorReset(t *testing.T) {
	t.Parallel()
	databaseURL := testdb.CreateDatabase(t)

	for _, shouldReset := range []bool{true, false} {
		_, err := prepareDatabase(t.Context(), databaseURL, shouldReset)
		assert.ErrorIs(t, err, errForeignDatabase)
	}
}

func TestResetDatabaseNeedsSeeding(t *testing.T) {
	t.Parallel()

	seededAt, err := prepareDatabase(t.Context(), createMarkedDatabase(t), true)

	require.NoError(t, err)
	assert.Nil(t, seededAt)
}

func TestUnreachablePostgreSQLIsReportedInOneLine(t *testing.T) {
	t.Parallel()
	otherService := httptest.NewTLSServer(http.NotFoundHandler())
	t.Cleanup(otherService.Close)

	_, err := prepareDatabase(t.Context(), "postgres://"+otherService.Listener.Addr().String()+"/keyhour", false)

	require.ErrorContains(t, err, "DATABASE_URL")
	assert.NotContains(t, err.Error(), "\n")
}
