package reso

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"github.com/keyhour/keyhour/server/test/fakemls"
)

func TestAccessTokenIsReused(t *testing.T) {
	feed, client := startFeed(t, "trestle", 1)

	requireChanges(t, client, time.Time{})
	requireChanges(t, client, time.Time{})

	assert.Equal(t, 1, feed.CountIssuedTokens())
}

func TestRevokedTokenIsRenewed(t *testing.T) {
	feed, client := startFeed(t, "trestle", 1)
	requireChanges(t, client, time.Time{})

	feed.RevokeTokens()

	assert.Len(t, requireChanges(t, client, time.Time{}), 1)
}

func TestTokenIsRenewedOnlyOnce(t *testing.T) {
	feed, client := startFeed(t, "trestle", 1)
	feed.SetFailure(fakemls.Failure{Status: http.StatusUnauthorized})

	_, err := readChanges(t, client, time.Time{})

	assert.ErrorContains(t, err, "401")
	assert.Equal(t, 2, feed.CountIssuedTokens())
}

func TestRateLimitWithoutHeadersIsRetried(t *testing.T) {
	feed, client := startFeed(t, "spark", 1)
	feed.SetFailure(fakemls.Failure{Status: http.StatusTooManyRequests, Count: 1})

	assert.Len(t, requireChanges(t, client, time.Time{}), 1)
}

func TestRetriesAreBounded(t *testing.T) {
	feed, client := startFeed(t, "standard", 1)
	feed.SetFailure(fakemls.Outage)

	_, err := readChanges(t, client, time.Time{})

	assert.ErrorContains(t, err, "503")
	assert.Len(t, feed.ListRequestURLs(), 1+maxRetryCount)
}

func TestLongRetryAfterFailsWithoutARetry(t *testing.T) {
	feed, client := startFeed(t, "standard", 1)
	feed.SetFailure(fakemls.Failure{Status: http.StatusTooManyRequests, RetryAfter: "3600"})

	_, err := readChanges(t, client, time.Time{})

	assert.ErrorContains(t, err, "429")
	assert.Len(t, feed.ListRequestURLs(), 1)
}
