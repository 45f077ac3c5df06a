package main

import (
	"encoding/json"
	"fmt"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/dev/outbox"
	"github.com/keyhour/keyhour/server/dev/seed"
	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/test/testdb"
)

// startTime is late in the evening before daylight saving time begins.
var startTime = time.Date(2027, time.March, 14, 3, 30, 0, 0, time.UTC)

func startServer(t *testing.T, databaseURL, publicURL string) *devServer {
	t.Helper()
	settings, err := loadSettings(map[string]string{"DATABASE_URL": databaseURL, "PUBLIC_URL": publicURL})
	require.NoError(t, err)
	server, err := openServer(t.Context(), settings, options{startTime: startTime})
	require.NoError(t, err)
	t.Cleanup(server.Close)
	return server
}

func sendRequest(server *devServer, token, route, body string) *httptest.ResponseRecorder {
	method, path, _ := strings.Cut(route, " ")
	request := httptest.NewRequest(method, path, strings.NewReader(body))
	request.Header = http.Header{
		"Content-Type": {"application/json"}, "Authorization": {"Bearer " + token}, "Origin": {"http://preview.example"},
	}
	response := httptest.NewRecorder()
	server.instance.Handler.ServeHTTP(response, request)
	return response
}

func decodeBody[Body any](t *testing.T, response *httptest.ResponseRecorder) (body Body) {
	t.Helper()
	require.Equal(t, http.StatusOK, response.Code, response.Body.String())
	require.NoError(t, json.Unmarshal(response.Body.Bytes(), &body))
	return body
}

func signIn(t *testing.T, server *devServer, email string) string {
	t.Helper()
	body := fmt.Sprintf(`{"email": %q, "password": %q}`, email, seed.Password)
	return decodeBody[openapi.Session](t, sendRequest(server, "", "POST /auth/login", body)).Token
}

// The subtests share one database, because seeding takes seconds.
func TestSeededServer(t *testing.T) {
	t.Parallel()
	databaseURL := testdb.CreateEmptyDatabase(t)
	server := startServer(t, databaseURL, "http://first.example")
	workerError := make(chan error)
	go func() { workerError <- server.instance.RunWorkers(t.Context()) }()
	t.Cleanup(func() { assert.NoError(t, <-workerError) })
	token := signIn(t, server, seed.Logins[0].Email)

	t.Run("every login has the password", func(t *testing.T) {
		for _, login := range seed.Logins {
			assert.NotEmpty(t, signIn(t, server, login.Email))
		}
	})

	t.Run("showings have every status", func(t *testing.T) {
		var statusCount int
		query := `SELECT count(DISTINCT get_showing_status(status, start_at, end_at, $1)) FROM showings`
		require.NoError(t, server.database.Pool.QueryRow(t.Context(), query, startTime).Scan(&statusCount))
		assert.Equal(t, 5, statusCount)
	})

	t.Run("the browser preview may call the API", func(t *testing.T) {
		assert.Contains(t, sendRequest(server, "", "OPTIONS /me", "").Header().Get("Access-Control-Allow-Headers"), "Authorization")
		assert.Equal(t, "*", sendRequest(server, token, "GET /me", "").Header().Get("Access-Control-Allow-Origin"))
	})

	t.Run("photo URLs are served", func(t *testing.T) {
		listing := decodeBody[openapi.Listing](t, sendRequest(server, token, "GET /listings/73210458", ""))
		assert.Equal(t, "image/svg+xml", sendRequest(server, "", "GET "+listing.Photo, "").Header().Get("Content-Type"))
	})

	t.Run("a member put into the feed gets a code in the outbox", func(t *testing.T) {
		sendRequest(server, "", "PUT /dev/feed/members/ada", `{}`)
		sendRequest(server, "", "POST /dev/sync", "")
		sendRequest(server, "", "POST /auth/code/request", `{"email": "ada@example.com"}`)

		messages := decodeBody[struct{ Items []outbox.Message }](t, sendRequest(server, "", "GET /dev/outbox.json?to=ada@example.com", ""))
		require.Len(t, messages.Items, 1)
		assert.Len(t, messages.Items[0].Code, 6)
	})

	t.Run("a change to a listing keeps its other fields", func(t *testing.T) {
		sendRequest(server, "", "PUT /dev/feed/properties/73211644", `{"StandardStatus": "Pending"}`)
		sendRequest(server, "", "POST /dev/sync", "")

		listing := decodeBody[openapi.Listing](t, sendRequest(server, token, "GET /listings/73211644", ""))
		assert.EqualValues(t, "pending", listing.Status)
		assert.Equal(t, "122 Spruce St", listing.Address)
	})

	t.Run("the feed fails until it recovers", func(t *testing.T) {
		sendRequest(server, "", "PUT /dev/feed/failure", "")
		assert.Equal(t, http.StatusBadGateway, sendRequest(server, "", "POST /dev/sync", "").Code)
		sendRequest(server, "", "DELETE /dev/feed/failure", "")
		assert.Equal(t, http.StatusOK, sendRequest(server, "", "POST /dev/sync", "").Code)
	})

	t.Run("a restart keeps changes", func(t *testing.T) {
		sendRequest(server, token, "PATCH /me", `{"name": "Dana O."}`)

		restartedServer := startServer(t, databaseURL, "http://first.example")

		assert.Equal(t, "Dana O.", decodeBody[openapi.User](t, sendRequest(restartedServer, token, "GET /me", "")).Name)
	})

	t.Run("photo URLs follow a new PUBLIC_URL", func(t *testing.T) {
		restartedServer := startServer(t, databaseURL, "http://second.example")

		listing := decodeBody[openapi.Listing](t, sendRequest(restartedServer, token, "GET /listings/73210458", ""))
		assert.Contains(t, listing.Photo, "http://second.example/")
	})

	t.Run("the clock does not move back", func(t *testing.T) {
		assert.Equal(t, http.StatusBadRequest, sendRequest(server, "", "PUT /dev/clock", `{"now": "2027-03-01T00:00:00Z"}`).Code)
	})

	t.Run("the job queue follows the clock", func(t *testing.T) {
		decodeBody[clockBody](t, sendRequest(server, "", "PUT /dev/clock", `{"now": "2027-03-25T15:00:00Z"}`))

		var requestCount int
		require.NoError(t, server.database.Pool.QueryRow(t.Context(), `SELECT count(*) FROM showings WHERE status = 'requested'`).Scan(&requestCount))
		assert.Zero(t, requestCount)
	})
}
