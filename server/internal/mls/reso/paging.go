package reso

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"iter"
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"time"
)

// Page is one response of the feed.
type Page[Record any] struct {
	Changes []Change[Record]
	// IsOrdered reports that no later page has an earlier Cursor.
	IsOrdered bool
	// IsLast reports that the result has been read completely.
	IsLast bool
}

// Change is the current state of one record.
type Change[Record any] struct {
	Key string
	// Cursor is the timestamp by which the feed is filtered. It is zero if the record has none.
	Cursor time.Time
	// ModifiedAt orders the versions of a listing.
	ModifiedAt time.Time
	// IsRemoved reports that a stored record with Key must no longer be used.
	IsRemoved bool
	// SkipReason says why the record cannot be stored.
	SkipReason string
	// Record is nil for a removed or skipped record.
	Record *Record
}

type responseBody[Source any] struct {
	Value    []Source `json:"value"`
	NextLink string   `json:"@odata.nextLink"`
}

var nextLinkPattern = regexp.MustCompile(`<([^>]+)>\s*;\s*rel="?next\b`)

func readPages[Source, Record any](
	ctx context.Context, client *Client, firstURL *url.URL, mapRecord func(Source) Change[Record],
) iter.Seq2[Page[Record], error] {
	return func(yield func(Page[Record], error) bool) {
		visitedURLs := map[string]bool{}
		for pageURL := firstURL; pageURL != nil && !visitedURLs[pageURL.String()]; {
			visitedURLs[pageURL.String()] = true
			records, nextURL, err := readPage[Source](ctx, client.transport, pageURL)
			if err != nil {
				yield(Page[Record]{}, fmt.Errorf("read page %d: %w", len(visitedURLs), err))
				return
			}
			page := Page[Record]{
				Changes:   make([]Change[Record], len(records)),
				IsOrdered: client.vendor.ordering != orderUnspecified,
				// A replication endpoint can end with an empty page that links to itself.
				IsLast: nextURL == nil || (len(records) == 0 && nextURL.String() == pageURL.String()),
			}
			for index, record := range records {
				page.Changes[index] = mapRecord(record)
			}
			if !yield(page, nil) {
				return
			}
			pageURL = nextURL
		}
	}
}

func readPage[Source any](ctx context.Context, transport *transport, pageURL *url.URL) ([]Source, *url.URL, error) {
	content, header, err := transport.fetchPage(ctx, pageURL)
	if err != nil {
		return nil, nil, err
	}
	body, err := decodeBody[Source](content)
	if err != nil {
		return nil, nil, err
	}
	nextURL, err := resolveNextLink(pageURL, cmp.Or(body.NextLink, findHeaderLink(header)))
	return body.Value, nextURL, err
}

// decodeBody leaves a record that is not an object empty, so that it does not fail its page.
func decodeBody[Source any](content []byte) (responseBody[Source], error) {
	var body responseBody[Source]
	err := json.Unmarshal(content, &body)
	if _, isTypeError := errors.AsType[*json.UnmarshalTypeError](err); err != nil && !isTypeError {
		return body, fmt.Errorf("the response is not JSON: %w", err)
	}
	if body.Value == nil {
		return body, errors.New(`the response has no "value" array`)
	}
	return body, nil
}

func findHeaderLink(header http.Header) string {
	if match := nextLinkPattern.FindStringSubmatch(strings.Join(header.Values("Link"), ",")); match != nil {
		return match[1]
	}
	return header.Get("Next")
}

// resolveNextLink refuses another origin, which would receive the access token.
func resolveNextLink(pageURL *url.URL, link string) (*url.URL, error) {
	if link == "" {
		return nil, nil
	}
	// A space cannot be sent in a request line. Everything else stays as the server encoded it.
	nextURL, err := pageURL.Parse(strings.ReplaceAll(link, " ", "%20"))
	if err != nil {
		return nil, errors.New("the next link is not a URL")
	}
	if getOrigin(nextURL) != getOrigin(pageURL) {
		return nil, fmt.Errorf("the next link points to %s instead of the origin of MLS_URL", getOrigin(nextURL))
	}
	return nextURL, nil
}

func getOrigin(target *url.URL) string {
	defaultPorts := map[string]string{"http": ":80", "https": ":443"}
	return target.Scheme + "://" + strings.TrimSuffix(strings.ToLower(target.Host), defaultPorts[target.Scheme])
}
