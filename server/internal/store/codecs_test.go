package store_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/testdb"
)

func queryValue[Value any](t *testing.T, query string, arguments ...any) (value Value) {
	database, err := store.OpenDatabase(t.Context(), testdb.CreateDatabase(t))
	require.NoError(t, err)
	defer database.Pool.Close()
	require.NoError(t, database.Pool.QueryRow(t.Context(), query, arguments...).Scan(&value))
	return value
}

func TestUUIDIsEncoded(t *testing.T) {
	id := store.GenerateID()

	assert.Equal(t, id.String(), queryValue[string](t, "SELECT $1::uuid::text", id))
}

func TestUUIDIsDecoded(t *testing.T) {
	id := store.GenerateID()

	assert.Equal(t, id, queryValue[uuid.UUID](t, "SELECT $1::text::uuid", id.String()))
}

func TestNilUUIDPointerStaysNil(t *testing.T) {
	assert.Nil(t, queryValue[*uuid.UUID](t, "SELECT $1::uuid", (*uuid.UUID)(nil)))
}
