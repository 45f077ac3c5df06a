package listing

import (
	"context"
	"fmt"
	"math"
	"time"

	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/address"
	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/optional"
	"github.com/keyhour/keyhour/server/internal/pagination"
	"github.com/keyhour/keyhour/server/internal/store"
)

// Sort is an order of search results.
type Sort string

// The orders of search results. Their values are part of the API and of SearchListingKeys.
const (
	SortNewest          Sort = "newest"
	SortPriceAscending  Sort = "priceAscending"
	SortPriceDescending Sort = "priceDescending"
)

// SearchRequest selects listings. A filter excludes the listings whose value is unknown.
type SearchRequest struct {
	Query    string
	MinPrice *int64
	MaxPrice *int64
	MinBeds  *int
	Status   *store.ListingStatus
	Mine     bool
	Sort     Sort
	Page     pagination.Request
}

// SearchResult is a page of listings and the state of the MLS sync.
type SearchResult struct {
	pagination.Page[Summary]
	SyncedAt   *time.Time
	SyncFailed bool
}

type searchKey = store.SearchListingKeysRow

// SearchListings returns the listings that match every word of the query and every filter. Agents and
// operators acting for one may call it; others get Forbidden. A reversed price range is InvalidInput.
func (s *Service) SearchListings(ctx context.Context, actor identity.Actor, request SearchRequest) (SearchResult, error) {
	if err := actor.RequireAgent(); err != nil {
		return SearchResult{}, err
	}
	parameters, err := buildSearchParameters(actor, request)
	if err != nil {
		return SearchResult{}, err
	}
	keys, err := s.searchKeys(ctx, parameters, address.ParseTerms(request.Query))
	if err != nil {
		return SearchResult{}, err
	}
	keyPage, err := pagination.NewPage(request.Page, keys, func(key searchKey) searchKey { return key })
	if err != nil {
		return SearchResult{}, err
	}
	summaries, err := s.loadSummaries(ctx, actor, keyPage.Items)
	if err != nil {
		return SearchResult{}, err
	}
	freshness, err := s.Database.GetListingFreshness(ctx)
	if err != nil {
		return SearchResult{}, fmt.Errorf("get sync status: %w", err)
	}
	page := pagination.Page[Summary]{Items: summaries, NextCursor: keyPage.NextCursor}
	return SearchResult{Page: page, SyncedAt: freshness.SyncedAt, SyncFailed: freshness.HasFailed}, nil
}

func buildSearchParameters(actor identity.Actor, request SearchRequest) (store.SearchListingKeysParams, error) {
	if request.MinPrice != nil && request.MaxPrice != nil && *request.MaxPrice < *request.MinPrice {
		return store.SearchListingKeysParams{}, apperror.NewInvalidField("maxPrice", "The maximum price can't be below the minimum.")
	}
	minSortKey, maxSortKey := request.getSortKeyRange()
	afterKey, err := pagination.DecodeCursor(request.Page, searchKey{SortKey: minSortKey})
	if err != nil {
		return store.SearchListingKeysParams{}, err
	}
	parameters := store.SearchListingKeysParams{
		MinPrice: request.MinPrice, MaxPrice: request.MaxPrice, MinBeds: request.MinBeds, Status: request.Status,
		Sort: string(request.Sort), AfterSortKey: afterKey.SortKey, AfterMLSNumber: afterKey.MLSNumber,
		MaxSortKey: maxSortKey, RowLimit: request.Page.RowLimit(),
	}
	if request.Mine {
		parameters.ManagerID = &actor.AgentID
	}
	return parameters, nil
}

// getSortKeyRange restates the price filter as sort keys, so that a price sort scans only that part
// of its index.
func (r SearchRequest) getSortKeyRange() (minSortKey, maxSortKey int64) {
	minPrice, maxPrice := optional.GetOrDefault(r.MinPrice, -math.MaxInt64), optional.GetOrDefault(r.MaxPrice, math.MaxInt64)
	switch r.Sort {
	case SortPriceAscending:
		return minPrice, maxPrice
	case SortPriceDescending:
		return -maxPrice, -minPrice
	default:
		return math.MinInt64, math.MaxInt64
	}
}

// searchKeys needs custom plans: a rare word is fastest through the text index, and a common one
// through the sort index. With the default page costs, the planner also selects the sort index for a
// word with a few hundred matches, where the text index is ten times faster.
func (s *Service) searchKeys(ctx context.Context, parameters store.SearchListingKeysParams, terms []address.Term) (keys []searchKey, err error) {
	err = s.Database.RunTransactionInPlanMode(ctx, store.PlanModeInMemory, func(tx pgx.Tx) error {
		keys, err = findKeysByTerms(ctx, store.New(tx), parameters, terms)
		return err
	})
	return keys, err
}

// findKeysByTerms uses the strictest reading of terms that matches any listing, whatever the filters.
// Otherwise a filter that excludes all of Malden would return Walden Street.
func findKeysByTerms(ctx context.Context, queries *store.Queries, parameters store.SearchListingKeysParams, terms []address.Term) ([]searchKey, error) {
	if len(terms) == 0 {
		return findKeys(ctx, queries, parameters)
	}
	for _, typedQuery := range listTypedQueries(terms) {
		parameters.IndexedQuery, parameters.UnindexedQuery = &typedQuery.indexed, typedQuery.unindexed
		if keys, err := findKeys(ctx, queries, parameters); err != nil || len(keys) > 0 {
			return keys, err
		}
		if hasMatch, err := hasFilteredOutMatch(ctx, queries, parameters); err != nil || hasMatch {
			return nil, err
		}
	}
	correctedQuery, err := buildCorrectedQuery(ctx, queries, terms)
	if err != nil {
		return nil, err
	}
	parameters.IndexedQuery, parameters.UnindexedQuery = &correctedQuery.indexed, correctedQuery.unindexed
	return findKeys(ctx, queries, parameters)
}

// hasFilteredOutMatch reports whether a search without results has some without its filters and cursor.
func hasFilteredOutMatch(ctx context.Context, queries *store.Queries, parameters store.SearchListingKeysParams) (bool, error) {
	unfilteredParameters := store.SearchListingKeysParams{
		IndexedQuery: parameters.IndexedQuery, UnindexedQuery: parameters.UnindexedQuery, Sort: parameters.Sort,
		AfterSortKey: math.MinInt64, MaxSortKey: math.MaxInt64, RowLimit: parameters.RowLimit,
	}
	if unfilteredParameters == parameters {
		return false, nil
	}
	keys, err := findKeys(ctx, queries, unfilteredParameters)
	return len(keys) > 0, err
}

func findKeys(ctx context.Context, queries *store.Queries, parameters store.SearchListingKeysParams) ([]searchKey, error) {
	keys, err := queries.SearchListingKeys(ctx, parameters)
	if err != nil {
		return nil, fmt.Errorf("search listings: %w", err)
	}
	return keys, nil
}

func (s *Service) loadSummaries(ctx context.Context, actor identity.Actor, keys []searchKey) ([]Summary, error) {
	mlsNumbers := make([]string, len(keys))
	for index, key := range keys {
		mlsNumbers[index] = key.MLSNumber
	}
	records, err := LoadRecords(ctx, s.Database.Pool, mlsNumbers)
	if err != nil {
		return nil, err
	}
	var summaries []Summary
	for _, mlsNumber := range mlsNumbers {
		// A sync can renumber a listing between the two queries.
		if record, ok := records[mlsNumber]; ok {
			summaries = append(summaries, buildSummary(actor, record))
		}
	}
	return summaries, nil
}
