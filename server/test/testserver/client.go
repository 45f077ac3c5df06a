package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"

	"github.com/stretchr/testify/require"
)

// JSON is a request body.
type JSON = map[string]any

// Client sends requests and validates every response against the OpenAPI file.
type Client struct {
	server *Server
	header http.Header
}

// NewClient returns a client without a session.
func (s *Server) NewClient() Client {
	return Client{server: s, header: http.Header{"Accept": {"application/json"}, "Content-Type": {"application/json"}}}
}

// WithHeader returns a copy of c that sends the header.
func (c Client) WithHeader(name, value string) Client {
	c.header = c.header.Clone()
	c.header.Set(name, value)
	return c
}

// WithToken returns a copy of c that uses the session token.
func (c Client) WithToken(token string) Client {
	return c.WithHeader("Authorization", "Bearer "+token)
}

// OnBehalfOf returns a copy of c that acts for agent.
func (c Client) OnBehalfOf(agent User) Client {
	return c.WithHeader("X-On-Behalf-Of", agent.ID.String())
}

// Get sends a GET request.
func (c Client) Get(path string) Response {
	c.server.t.Helper()
	return c.SendRequest(http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c Client) Post(path string, body any) Response {
	c.server.t.Helper()
	return c.SendRequest(http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c Client) Put(path string, body any) Response {
	c.server.t.Helper()
	return c.SendRequest(http.MethodPut, path, body)
}

// Patch sends a PATCH request.
func (c Client) Patch(path string, body any) Response {
	c.server.t.Helper()
	return c.SendRequest(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c Client) Delete(path string) Response {
	c.server.t.Helper()
	return c.SendRequest(http.MethodDelete, path, nil)
}

// SendRequest sends a string body unchanged, a nil body as no body, and any other body as JSON.
func (c Client) SendRequest(method, path string, body any) Response {
	t := c.server.t
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, bytes.NewReader(c.encodeBody(body)))
	require.NoError(t, err)
	request.Header = c.header.Clone()

	httpResponse, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer httpResponse.Body.Close()
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)

	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: string(responseBody), t: t}
	require.NoError(t, validateResponse(request, response), "%s %s violates the OpenAPI file", method, path)
	return response
}

func (c Client) encodeBody(body any) []byte {
	switch body := body.(type) {
	case nil:
		return nil
	case string:
		return []byte(body)
	default:
		encodedBody, err := json.Marshal(body)
		require.NoError(c.server.t, err)
		return encodedBody
	}
}
