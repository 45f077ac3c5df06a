package command_test

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/test/testdb"
)

const dropSchemaStatement = "DROP SCHEMA public CASCADE; CREATE SCHEMA public"

func createAlteredDatabase(t *testing.T, statement string) (databaseURL string) {
	t.Helper()
	t.Parallel()
	databaseURL = testdb.CreateDatabase(t)
	connection, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	defer connection.Close(t.Context())
	_, err = connection.Exec(t.Context(), statement)
	require.NoError(t, err)
	return databaseURL
}

func TestCommandsRefuseOutdatedSchema(t *testing.T) {
	statements := map[string]string{
		"empty database":          dropSchemaStatement,
		"missing migration":       "UPDATE schema_migrations SET version = version - 1",
		"incomplete migration":    "UPDATE schema_migrations SET dirty = true",
		"missing River migration": "DELETE FROM river_migration WHERE version = (SELECT max(version) FROM river_migration)",
	}
	for name, statement := range statements {
		t.Run(name, func(t *testing.T) {
			databaseURL := createAlteredDatabase(t, statement)

			assert.Contains(t, requireFailure(t, newServeCommand(t, databaseURL)), "`keyhour migrate`")
			assert.Contains(t, requireFailure(t, newCreateOperatorCommand(t, databaseURL, operatorEmail)), "`keyhour migrate`")
		})
	}
}

func TestCommandsAcceptNewerSchema(t *testing.T) {
	databaseURL := createAlteredDatabase(t, "UPDATE schema_migrations SET version = version + 1")

	requireSuccess(t, newCreateOperatorCommand(t, databaseURL, operatorEmail))
}

func TestMigratePreparesEmptyDatabaseAndIsRepeatable(t *testing.T) {
	databaseURL := createAlteredDatabase(t, dropSchemaStatement)

	for range 2 {
		assert.Equal(t, "The schema is current.\n", requireSuccess(t, newCommand(t, databaseURL, "migrate")))
	}

	requireSuccess(t, newCreateOperatorCommand(t, databaseURL, operatorEmail))
}
