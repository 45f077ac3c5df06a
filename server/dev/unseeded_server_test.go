package main

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/test/testdb"
)

func startUnseededServer(t *testing.T, databaseURL string) *devServer {
	t.Helper()
	settings, err := loadSettings(map[string]string{"DATABASE_URL": databaseURL})
	require.NoError(t, err)
	server, err := openServer(t.Context(), settings, options{shouldSkipSeed: true})
	require.NoError(t, err)
	t.Cleanup(server.Close)
	return server
}

func listUserEmails(t *testing.T, server *devServer) (emails []string) {
	t.Helper()
	require.NoError(t, server.database.Pool.QueryRow(t.Context(), "SELECT array_agg(email) FROM users").Scan(&emails))
	return emails
}

func TestUnseededServerHasNoUsers(t *testing.T) {
	t.Parallel()
	server := startUnseededServer(t, testdb.CreateEmptyDatabase(t))

	assert.Empty(t, listUserEmails(t, server))
}

func TestSecondUnseededServerKeepsTheDataOfTheFirst(t *testing.T) {
	t.Parallel()
	databaseURL := testdb.CreateEmptyDatabase(t)
	body := `{"name": "Sam Rivera", "email": "sam@example.com"}`
	response := sendRequest(startUnseededServer(t, databaseURL), "", "POST /dev/operators", body)
	require.Equal(t, http.StatusOK, response.Code, response.Body.String())

	secondServer := startUnseededServer(t, databaseURL)

	assert.Equal(t, []string{"sam@example.com"}, listUserEmails(t, secondServer))
}
