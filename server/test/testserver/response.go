package testserver

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
)

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   string

	t *testing.T
}

// DecodeBody requires a successful response and returns its JSON body.
func DecodeBody[Body any](response Response) Body {
	response.t.Helper()
	response.RequireSuccess()
	var body Body
	require.NoError(response.t, json.Unmarshal([]byte(response.Body), &body))
	return body
}

// RequireSuccess stops the test unless the status is 2xx.
func (r Response) RequireSuccess() {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, r.Body)
}

// RequireError stops the test unless the response has expectedStatus and expectedCode.
func (r Response) RequireError(expectedStatus int, expectedCode openapi.ErrorCode) openapi.Error {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, r.Body)
	var body openapi.Error
	require.NoError(r.t, json.Unmarshal([]byte(r.Body), &body))
	require.Equal(r.t, expectedCode, body.Code)
	return body
}

// RequireInvalidField stops the test unless the response is a 400 that names expectedField.
func (r Response) RequireInvalidField(expectedField string) {
	r.t.Helper()
	require.Contains(r.t, r.RequireError(http.StatusBadRequest, "invalid_input").Fields, expectedField)
}
