package notification

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

type kannelRequest struct {
	header http.Header
	body   string
}

func startKannelStub(t *testing.T, status int) (KannelSender, chan kannelRequest) {
	requests := make(chan kannelRequest, 10)
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		requests <- kannelRequest{header: request.Header, body: string(body)}
		writer.Header().Set("Location", "/moved")
		writer.WriteHeader(status)
	}))
	t.Cleanup(server.Close)
	return KannelSender{URL: server.URL, Username: "keyhour", Password: "secret", From: "+18005550100"}, requests
}

var sampleSMS = SMS{To: "+13125550142", Text: "Showing at 10:00"}

func TestKannelPostsTextWithCredentials(t *testing.T) {
	sender, requests := startKannelStub(t, http.StatusAccepted)

	require.NoError(t, sender.Send(t.Context(), sampleSMS))

	actual := <-requests
	assert.Equal(t, sampleSMS.Text, actual.body)
	assert.Subset(t, actual.header, http.Header{
		"Content-Type":      {"text/plain; charset=UTF-8"},
		"X-Kannel-Username": {"keyhour"},
		"X-Kannel-Password": {"secret"},
		"X-Kannel-From":     {"+18005550100"},
		"X-Kannel-To":       {"+13125550142"},
	})
}

func TestKannelUsesUCS2OutsideTheGSMAlphabet(t *testing.T) {
	sender, requests := startKannelStub(t, http.StatusAccepted)

	for text, expectedCoding := range map[string]string{"It's 10:00?\nhttps://a.example/B_2": "0", "Zoë": "2", "It’s": "2", "`": "2"} {
		require.NoError(t, sender.Send(t.Context(), SMS{To: sampleSMS.To, Text: text}))
		assert.Equal(t, expectedCoding, (<-requests).header.Get("X-Kannel-Coding"), text)
	}
}

func TestKannelRejectionIsPermanent(t *testing.T) {
	for _, status := range []int{http.StatusBadRequest, http.StatusForbidden} {
		sender, _ := startKannelStub(t, status)
		assert.ErrorIs(t, sender.Send(t.Context(), sampleSMS), ErrRejected, status)
	}
}

func TestKannelUnavailabilityIsTemporary(t *testing.T) {
	sender, _ := startKannelStub(t, http.StatusServiceUnavailable)

	err := sender.Send(t.Context(), sampleSMS)

	require.Error(t, err)
	assert.NotErrorIs(t, err, ErrRejected)
}

func TestKannelRedirectIsNotFollowed(t *testing.T) {
	sender, requests := startKannelStub(t, http.StatusTemporaryRedirect)

	require.Error(t, sender.Send(t.Context(), sampleSMS))

	assert.Len(t, requests, 1)
}

func TestKannelReceivesNoNumberWithSpaces(t *testing.T) {
	sender, requests := startKannelStub(t, http.StatusAccepted)

	require.ErrorIs(t, sender.Send(t.Context(), SMS{To: "+1 312 555 0142", Text: "Hello"}), ErrRejected)

	assert.Empty(t, requests)
}
