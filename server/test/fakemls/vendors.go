package fakemls

import (
	"time"

	"golang.org/x/time/rate"
)

// endpointRules describe how one endpoint pages and sorts.
type endpointRules struct {
	defaultPageSize int
	maxPageSize     int
	// isTopPageSize is false where $top caps the total and the Prefer header sets the page size.
	isTopPageSize bool
	// maxRowCount is the number of rows that paging can reach. 0 means all.
	maxRowCount        int
	refusesOrderBy     bool
	isSortedByTime     bool
	sendsLinkInHeaders bool
}

// vendorRules are written from the vendors' documentation, independently of the client's presets.
type vendorRules struct {
	endpoint                  endpointRules
	replicationEndpoint       *endpointRules
	cursorField               string
	requiresClientCredentials bool
	requiredScope             string
	requiresOriginatingSystem bool
	requiresGzip              bool
	hasInlineMedia            bool
	// requestLimit is the number of requests allowed per limitWindow. 0 means any.
	requestLimit int
	limitWindow  time.Duration
}

var rulesByVendor = map[string]vendorRules{
	"standard": {
		endpoint:    endpointRules{defaultPageSize: 100, maxPageSize: 1000},
		cursorField: "ModificationTimestamp",
	},
	"mlsgrid": {
		endpoint: endpointRules{
			defaultPageSize: 500, maxPageSize: 1000, isTopPageSize: true, refusesOrderBy: true, isSortedByTime: true,
		},
		cursorField:               "ModificationTimestamp",
		requiresOriginatingSystem: true,
		requiresGzip:              true,
		requestLimit:              2,
		limitWindow:               time.Second,
	},
	"trestle": {
		endpoint:                  endpointRules{defaultPageSize: 10, maxPageSize: 1000, isTopPageSize: true},
		cursorField:               "ModificationTimestamp",
		requiresClientCredentials: true,
		requiredScope:             "api",
		requestLimit:              180,
		limitWindow:               time.Minute,
	},
	"bridge": {
		endpoint: endpointRules{defaultPageSize: 10, maxPageSize: 200, isTopPageSize: true, maxRowCount: 10_000},
		replicationEndpoint: &endpointRules{
			defaultPageSize: 10, maxPageSize: 2000, isTopPageSize: true, refusesOrderBy: true, sendsLinkInHeaders: true,
		},
		cursorField:    "BridgeModificationTimestamp",
		hasInlineMedia: true,
		requestLimit:   334,
		limitWindow:    time.Minute,
	},
	"spark": {
		endpoint:    endpointRules{defaultPageSize: 10, maxPageSize: 1000, isTopPageSize: true},
		cursorField: "ModificationTimestamp",
	},
}

func (r vendorRules) newLimiter() *rate.Limiter {
	if r.requestLimit == 0 {
		return rate.NewLimiter(rate.Inf, 0)
	}
	return rate.NewLimiter(rate.Every(r.limitWindow/time.Duration(r.requestLimit)), r.requestLimit)
}
