package testdb

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

// CreateEmptyDatabase is CreateDatabase without any table or extension.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	databaseURL := CreateDatabase(t)
	connection, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	defer connection.Close(t.Context())
	_, err = connection.Exec(t.Context(), "DROP SCHEMA public CASCADE; CREATE SCHEMA public")
	require.NoError(t, err)
	return databaseURL
}
