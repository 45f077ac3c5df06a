package reso

import (
	"maps"
	"net/http"
	"net/http/httptest"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/config"
	"github.com/keyhour/keyhour/server/test/fakemls"
)

var modifiedAt = time.Date(2027, time.June, 14, 12, 0, 0, 0, time.UTC)

func startFeed(t *testing.T, vendorName string, propertyCount int) (*fakemls.Server, *Client) {
	t.Helper()
	t.Parallel()
	feed := fakemls.NewServer(vendorName)
	feed.GenerateRecords(1, propertyCount, modifiedAt)
	server := httptest.NewServer(http.StripPrefix("/odata", feed))
	t.Cleanup(server.Close)
	var settings config.Config
	feed.Configure(&settings, server.URL+"/odata")
	client, err := NewClient(settings)
	require.NoError(t, err)
	return feed, client
}

func readChanges(t *testing.T, client *Client, watermark time.Time) ([]Change[Listing], error) {
	var changes []Change[Listing]
	for page, err := range client.ReadListings(t.Context(), watermark) {
		if err != nil {
			return changes, err
		}
		changes = append(changes, page.Changes...)
	}
	return changes, nil
}

func requireChanges(t *testing.T, client *Client, watermark time.Time) []Change[Listing] {
	t.Helper()
	changes, err := readChanges(t, client, watermark)
	require.NoError(t, err)
	return changes
}

func runForEachVendor(t *testing.T, test func(t *testing.T, vendorName string)) {
	t.Parallel()
	for _, vendorName := range slices.Sorted(maps.Keys(vendors)) {
		t.Run(vendorName, func(t *testing.T) { test(t, vendorName) })
	}
}

func TestEveryVendorIsPagedWithoutARefusedRequest(t *testing.T) {
	runForEachVendor(t, func(t *testing.T, vendorName string) {
		feed, client := startFeed(t, vendorName, 2001)

		assert.Len(t, requireChanges(t, client, time.Time{}), 2001)
		assert.Len(t, feed.ListRequestURLs(), 3)
	})
}

func TestEveryVendorIsFilteredFromTheWatermark(t *testing.T) {
	runForEachVendor(t, func(t *testing.T, vendorName string) {
		feed, client := startFeed(t, vendorName, 1)
		feed.PutProperties(fakemls.BuildProperty(1, 0, modifiedAt.Add(-time.Hour)))

		changes := requireChanges(t, client, modifiedAt)

		require.Len(t, changes, 1)
		assert.Equal(t, modifiedAt, changes[0].Cursor)
	})
}

func TestEveryVendorButMLSGridGivesPhotos(t *testing.T) {
	runForEachVendor(t, func(t *testing.T, vendorName string) {
		_, client := startFeed(t, vendorName, 1)

		photos := requireChanges(t, client, time.Time{})[0].Record.Photos

		assert.Equal(t, vendorName != "mlsgrid", len(photos) > 0)
	})
}

func TestEveryVendorGivesMembers(t *testing.T) {
	runForEachVendor(t, func(t *testing.T, vendorName string) {
		_, client := startFeed(t, vendorName, 0)

		var emails []string
		for page, err := range client.ReadMembers(t.Context(), modifiedAt) {
			require.NoError(t, err)
			emails = append(emails, page.Changes[0].Record.Email)
		}

		assert.Equal(t, []string{"agent0@example.com"}, emails)
	})
}

func TestEveryVendorGivesAllKeys(t *testing.T) {
	runForEachVendor(t, func(t *testing.T, vendorName string) {
		_, client := startFeed(t, vendorName, 1001)

		keys, err := client.ReadKeys(t.Context(), PropertyResource)

		require.NoError(t, err)
		assert.Len(t, keys, 1001)
	})
}

func TestPagesClaimOrderOnlyWhenTheVendorSortsThem(t *testing.T) {
	runForEachVendor(t, func(t *testing.T, vendorName string) {
		feed, client := startFeed(t, vendorName, 1)
		feed.PutProperties(fakemls.BuildProperty(1, 0, modifiedAt.Add(-time.Hour)))

		for page, err := range client.ReadListings(t.Context(), time.Time{}) {
			require.NoError(t, err)
			assert.Equal(t, page.Changes[0].Cursor.Before(page.Changes[1].Cursor), page.IsOrdered)
		}
	})
}

func TestBridgeIsReadPastTenThousandRows(t *testing.T) {
	_, client := startFeed(t, "bridge", 10_001)

	assert.Len(t, requireChanges(t, client, time.Time{}), 10_001)
}

func TestSparkOverlapsByTwentyMinutes(t *testing.T) {
	_, client := startFeed(t, "spark", 1)

	assert.Len(t, requireChanges(t, client, modifiedAt.Add(20*time.Minute)), 1)
	assert.Empty(t, requireChanges(t, client, modifiedAt.Add(21*time.Minute)))
}

func TestMLSGridKeysExcludeDeletedRecords(t *testing.T) {
	feed, client := startFeed(t, "mlsgrid", 1)
	feed.PutProperties(fakemls.BuildProperty(1, 0, modifiedAt).With(fakemls.Record{"MlgCanView": false}))

	keys, err := client.ReadKeys(t.Context(), PropertyResource)

	require.NoError(t, err)
	assert.Equal(t, map[string]bool{"listing-0000000": true}, keys)
}

func TestInvalidSettingsNameTheVariable(t *testing.T) {
	for vendorName, expectedVariable := range map[string]string{
		"rets": "MLS_VENDOR is invalid", "MLSGrid": "MLS_ORIGINATING_SYSTEM", "trestle": "MLS_CLIENT_ID",
	} {
		_, err := NewClient(config.Config{MLSVendor: vendorName, MLSURL: "https://mls.example", MLSToken: "token"})
		assert.ErrorContains(t, err, expectedVariable)
	}
}

func TestOriginatingSystemIsQuoted(t *testing.T) {
	client := Client{originatingSystem: "o'fallon"}

	assert.Equal(t, "OriginatingSystemName eq 'o''fallon'", client.buildFilter(""))
}
