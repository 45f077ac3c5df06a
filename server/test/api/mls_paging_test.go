package api_test

import (
	"context"
	"iter"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/mls"
	"github.com/keyhour/keyhour/server/internal/mls/reso"
	"github.com/keyhour/keyhour/server/test/fakemls"
	"github.com/keyhour/keyhour/server/test/testserver"
)

// observedFeed calls onPage between two pages of listings.
type observedFeed struct {
	mls.Feed
	onPage func()
}

func (f observedFeed) ReadListings(ctx context.Context, watermark time.Time) iter.Seq2[reso.Page[reso.Listing], error] {
	return func(yield func(reso.Page[reso.Listing], error) bool) {
		for page, err := range f.Feed.ReadListings(ctx, watermark) {
			f.onPage()
			if !yield(page, err) {
				return
			}
		}
	}
}

// startPagedMLSScenario has a feed of five listings, 20 minutes apart, on pages of two.
func startPagedMLSScenario(t *testing.T) mlsScenario {
	scenario := startMLSScenario(t, "standard")
	for index := 1; index < 5; index++ {
		scenario.feed.PutProperties(fakemls.BuildProperty(index, 0, testserver.Today(6, 20*index)))
	}
	scenario.feed.LimitPageSize(2)
	return scenario
}

func TestMLSNextRunStoresARecordThatShiftedBetweenPages(t *testing.T) {
	scenario := startPagedMLSScenario(t)
	changeFirstListing := func() { scenario.feed.PutProperties(scenario.property.WithTimestamp(scenario.Clock.Now())) }
	scenario.App.MLS.Feed = observedFeed{Feed: scenario.App.MLS.Feed, onPage: sync.OnceFunc(changeFirstListing)}
	scenario.SyncFeed()
	require.Equal(t, 4, scenario.CountRows("listings"))

	scenario.SyncFeed()

	assert.Equal(t, 5, scenario.CountRows("listings"))
}

func TestMLSRepeatsAReadOfSeveralPagesOnce(t *testing.T) {
	scenario := startPagedMLSScenario(t)
	scenario.SyncFeed()
	scenario.SyncFeed()

	report := scenario.SyncFeed()

	assert.Equal(t, 1, report.Listings.Read)
}
