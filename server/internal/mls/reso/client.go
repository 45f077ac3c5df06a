// Package reso reads listings and members from a RESO Web API server.
package reso

import (
	"context"
	"errors"
	"fmt"
	"iter"
	"maps"
	"net/url"
	"slices"
	"strings"
	"time"

	"github.com/keyhour/keyhour/server/internal/account"
	"github.com/keyhour/keyhour/server/internal/config"
)

// Resource is the name of a RESO resource.
type Resource string

// The resources that Keyhour replicates.
const (
	PropertyResource Resource = "Property"
	MemberResource   Resource = "Member"
)

var errIncompleteKeyList = errors.New("the key list is incomplete: the feed repeated a next link")

// Client reads one feed.
type Client struct {
	vendor            vendor
	rootURL           *url.URL
	originatingSystem string
	transport         *transport
}

// NewClient returns a client for the MLS_* settings. Its error names the invalid variable.
func NewClient(settings config.Config) (*Client, error) {
	vendorName := strings.ToLower(strings.TrimSpace(settings.MLSVendor))
	preset, isKnown := vendors[vendorName]
	switch {
	case !isKnown:
		names := strings.Join(slices.Sorted(maps.Keys(vendors)), ", ")
		return nil, fmt.Errorf("MLS_VENDOR is invalid: %q is not one of %s", settings.MLSVendor, names)
	case preset.requiresOriginatingSystem && settings.MLSOriginatingSystem == "":
		return nil, fmt.Errorf("MLS_ORIGINATING_SYSTEM is required when MLS_VENDOR is %s", vendorName)
	case preset.requiresClientCredentials && settings.MLSClientID == "":
		return nil, fmt.Errorf("MLS_CLIENT_ID is required when MLS_VENDOR is %s", vendorName)
	}
	rootURL, err := url.Parse(settings.MLSURL)
	if err != nil {
		return nil, fmt.Errorf("MLS_URL is invalid: %w", removeURL(err))
	}
	return &Client{
		vendor:            preset,
		rootURL:           rootURL,
		originatingSystem: settings.MLSOriginatingSystem,
		transport:         newTransport(settings, preset),
	}, nil
}

// ReadListings returns the listings that changed since watermark, or all for the zero time.
func (c *Client) ReadListings(ctx context.Context, watermark time.Time) iter.Seq2[Page[Listing], error] {
	return readPages(ctx, c, c.buildChangesURL(PropertyResource, watermark), c.vendor.mapProperty)
}

// ReadMembers returns the members that changed since watermark, or all for the zero time.
func (c *Client) ReadMembers(ctx context.Context, watermark time.Time) iter.Seq2[Page[account.RosterMember], error] {
	return readPages(ctx, c, c.buildChangesURL(MemberResource, watermark), c.vendor.mapMember)
}

// ReadKeys returns the set of all keys of resource, or an error if the list has not been read to its end.
func (c *Client) ReadKeys(ctx context.Context, resource Resource) (map[string]bool, error) {
	mapKey := func(record map[string]text) Change[struct{}] {
		return Change[struct{}]{Key: string(record[keyFields[resource]])}
	}
	keys := map[string]bool{}
	for page, err := range readPages(ctx, c, c.buildKeysURL(resource), mapKey) {
		if err != nil {
			return nil, err
		}
		for _, change := range page.Changes {
			keys[change.Key] = true
		}
		if page.IsLast {
			delete(keys, "")
			return keys, nil
		}
	}
	return nil, errIncompleteKeyList
}
