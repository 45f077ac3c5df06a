package reso

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/config"
)

func connectToHandler(t *testing.T, handler http.HandlerFunc) *Client {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	client, err := NewClient(config.Config{MLSVendor: "standard", MLSURL: server.URL, MLSToken: "token"})
	require.NoError(t, err)
	return client
}

func connectToBody(t *testing.T, body string) *Client {
	t.Helper()
	return connectToHandler(t, func(writer http.ResponseWriter, _ *http.Request) { fmt.Fprint(writer, body) })
}

func buildBody(nextLink string) string {
	return fmt.Sprintf(`{"value": [{%s}], "@odata.nextLink": %q}`, requiredFields, nextLink)
}

// startOtherOrigin returns the URL of a server that fails the test when it gets a request.
func startOtherOrigin(t *testing.T) string {
	server := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) { t.Error("another origin was requested") }))
	t.Cleanup(server.Close)
	return server.URL
}

func TestNextLinkIsFollowedUnchanged(t *testing.T) {
	const nextLink = "/Property?$skiptoken=a%2Bb%3D&z=1&a='x'"
	client := connectToHandler(t, func(writer http.ResponseWriter, request *http.Request) {
		if request.URL.Query().Has("z") {
			assert.Equal(t, nextLink, request.RequestURI)
			fmt.Fprint(writer, buildBody(""))
		} else {
			fmt.Fprint(writer, buildBody(nextLink))
		}
	})

	assert.Len(t, requireChanges(t, client, time.Time{}), 2)
}

func TestNextLinkToAnotherOriginIsRefusedWithoutQuotingIt(t *testing.T) {
	client := connectToBody(t, buildBody(startOtherOrigin(t)+"/Property?access_token=secret"))

	_, err := readChanges(t, client, time.Time{})

	require.ErrorContains(t, err, "origin of MLS_URL")
	assert.NotContains(t, err.Error(), "secret")
}

func TestRedirectToAnotherOriginIsRefused(t *testing.T) {
	client := connectToHandler(t, http.RedirectHandler(startOtherOrigin(t), http.StatusFound).ServeHTTP)

	_, err := readChanges(t, client, time.Time{})

	assert.ErrorContains(t, err, "302")
}

func TestConnectionErrorOmitsTheURL(t *testing.T) {
	serverWithUntrustedCertificate := httptest.NewTLSServer(http.NotFoundHandler())
	t.Cleanup(serverWithUntrustedCertificate.Close)
	client, err := NewClient(config.Config{MLSVendor: "standard", MLSURL: serverWithUntrustedCertificate.URL + "?access_token=secret"})
	require.NoError(t, err)

	_, err = readChanges(t, client, time.Time{})

	require.ErrorContains(t, err, "certificate")
	assert.NotContains(t, err.Error(), "secret")
}

func TestRepeatedNextLinkEndsTheRead(t *testing.T) {
	client := connectToBody(t, buildBody("/Property?page=2"))

	assert.Len(t, requireChanges(t, client, time.Time{}), 2)
}

func TestKeyListWithARepeatedLinkIsIncomplete(t *testing.T) {
	client := connectToBody(t, buildBody("/Property?page=2"))

	_, err := client.ReadKeys(t.Context(), PropertyResource)

	assert.ErrorIs(t, err, errIncompleteKeyList)
}

func TestRecordThatIsNoObjectDoesNotFailItsPage(t *testing.T) {
	client := connectToBody(t, `{"value": ["text", null, {`+requiredFields+`}]}`)

	changes := requireChanges(t, client, time.Time{})

	require.Len(t, changes, 3)
	assert.NotEmpty(t, changes[0].SkipReason)
	assert.NotNil(t, changes[2].Record)
}

func TestResponseWithoutRecordsArrayIsAnError(t *testing.T) {
	for _, body := range []string{`<html>Maintenance</html>`, `{"error": "quota"}`, `{"value": [{"ListingKey"`, `[]`, ``} {
		_, err := readChanges(t, connectToBody(t, body), time.Time{})
		assert.Error(t, err, body)
	}
}
