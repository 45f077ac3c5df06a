package testserver

import "testing"

// NewRemoteClient returns a client without a session for a server in another process.
func NewRemoteClient(t *testing.T, serverURL string) Client {
	return (&Server{URL: serverURL, t: t}).NewClient()
}
