package reso

import (
	"regexp"
	"time"
)

const (
	modificationTimestamp       = "ModificationTimestamp"
	bridgeModificationTimestamp = "BridgeModificationTimestamp"
)

// ordering says how a vendor's results come to be sorted by the cursor field.
type ordering int

const (
	orderOnRequest ordering = iota
	orderByDefault
	orderUnspecified
)

// vendor holds everything in which one RESO Web API server differs from another.
type vendor struct {
	requiresClientCredentials bool
	scopes                    []string
	requiresOriginatingSystem bool
	// requestInterval is the minimum time between two requests.
	requestInterval time.Duration

	// pathSuffix follows the resource name in the URL.
	pathSuffix string
	pageSize   int
	// isTopPageSize is false where $top caps the total, as in OData itself.
	isTopPageSize bool
	cursorField   string
	// overlap is subtracted from the watermark, because records can appear after their timestamp.
	overlap  time.Duration
	ordering ordering
	// keyFilter excludes deleted records from the key list.
	keyFilter string

	expandsMedia      bool
	forbidsPhotoLinks bool
	// hasIDPrefix marks ids that start with three letters naming the originating MLS.
	hasIDPrefix bool
}

// vendors maps each value of MLS_VENDOR to its preset. Request intervals leave a margin below the
// vendors' limits: 2 per second (MLS Grid), 180 per minute (Trestle) and 334 per minute (Bridge).
var vendors = map[string]vendor{
	"standard": {
		pageSize:     1000,
		cursorField:  modificationTimestamp,
		overlap:      5 * time.Minute,
		expandsMedia: true,
	},
	"mlsgrid": {
		requiresOriginatingSystem: true,
		requestInterval:           550 * time.Millisecond,
		pageSize:                  1000,
		isTopPageSize:             true,
		cursorField:               modificationTimestamp,
		overlap:                   5 * time.Minute,
		ordering:                  orderByDefault,
		keyFilter:                 "MlgCanView eq true",
		forbidsPhotoLinks:         true,
		hasIDPrefix:               true,
	},
	"trestle": {
		requiresClientCredentials: true,
		scopes:                    []string{"api"},
		requestInterval:           350 * time.Millisecond,
		pageSize:                  1000,
		isTopPageSize:             true,
		cursorField:               modificationTimestamp,
		overlap:                   5 * time.Minute,
		expandsMedia:              true,
	},
	// Bridge's plain endpoint ends after 10,000 rows, and its $top differs between API versions.
	// The replication endpoint has neither restriction, but accepts no $orderby.
	"bridge": {
		requestInterval: 200 * time.Millisecond,
		pathSuffix:      "replication",
		pageSize:        1000,
		isTopPageSize:   true,
		cursorField:     bridgeModificationTimestamp,
		overlap:         5 * time.Minute,
		ordering:        orderUnspecified,
	},
	"spark": {
		pageSize:      1000,
		isTopPageSize: true,
		cursorField:   modificationTimestamp,
		overlap:       20 * time.Minute,
		expandsMedia:  true,
	},
}

var idPrefixPattern = regexp.MustCompile(`^[A-Z]{3}(\S)`)

func (v vendor) formatID(id text) string {
	if v.hasIDPrefix {
		return idPrefixPattern.ReplaceAllString(id.toLine(), "$1")
	}
	return id.toLine()
}
