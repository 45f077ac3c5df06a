package reso

import (
	"fmt"
	"net/url"
	"strconv"
	"strings"
	"time"

	"github.com/keyhour/keyhour/server/internal/plaintext"
)

var keyFields = map[Resource]string{PropertyResource: "ListingKey", MemberResource: "MemberKey"}

// queryReplacer adapts form encoding to OData, whose servers read "+" literally.
var queryReplacer = strings.NewReplacer("+", "%20", "%24", "$")

func (c *Client) buildChangesURL(resource Resource, watermark time.Time) *url.URL {
	query := c.rootURL.Query()
	if resource == PropertyResource && c.vendor.expandsMedia {
		query.Set("$expand", "Media")
	}
	var condition string
	if !watermark.IsZero() {
		since := watermark.Add(-c.vendor.overlap).UTC().Format(time.RFC3339)
		condition = c.vendor.cursorField + " ge " + since
	}
	return c.buildURL(resource, query, condition, c.vendor.cursorField)
}

func (c *Client) buildKeysURL(resource Resource) *url.URL {
	query := c.rootURL.Query()
	query.Set("$select", keyFields[resource])
	return c.buildURL(resource, query, c.vendor.keyFilter, keyFields[resource])
}

func (c *Client) buildURL(resource Resource, query url.Values, condition, orderField string) *url.URL {
	if filter := c.buildFilter(condition); filter != "" {
		query.Set("$filter", filter)
	}
	if c.vendor.ordering == orderOnRequest {
		query.Set("$orderby", orderField)
	}
	if c.vendor.isTopPageSize {
		query.Set("$top", strconv.Itoa(c.vendor.pageSize))
	}
	resourceURL := c.rootURL.JoinPath(string(resource), c.vendor.pathSuffix)
	resourceURL.RawQuery = queryReplacer.Replace(query.Encode())
	return resourceURL
}

func (c *Client) buildFilter(condition string) string {
	var systemCondition string
	if c.originatingSystem != "" {
		systemCondition = fmt.Sprintf("OriginatingSystemName eq '%s'", strings.ReplaceAll(c.originatingSystem, "'", "''"))
	}
	return plaintext.JoinNonEmpty(" and ", systemCondition, condition)
}
