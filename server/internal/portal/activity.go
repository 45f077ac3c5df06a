package portal

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/listing"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/internal/timezone"
)

const (
	chartDayCount = 14
	maxListLength = 100
	day           = 24 * time.Hour
)

type feedbackScope int

const (
	sharedFeedback feedbackScope = iota
	allFeedback
)

// Activity says how a listing is doing. It identifies no buyer and no showing agent.
type Activity struct {
	Listing store.ListingReference
	// DaysListed is nil once the listing is off the market.
	DaysListed     *int
	Totals         Totals
	ShowingsPerDay []DailyCount
	// AverageRatings is nil without feedback.
	AverageRatings   *AverageRatings
	Feedback         []store.ListActivityFeedbackRow
	UpcomingShowings []store.ListActivityShowingsRow
	PastShowings     []store.ListActivityShowingsRow
}

// GetListingActivity returns a listing's activity, including feedback that is not shared. It is for
// the listing agent or an operator acting for them; anyone else gets Forbidden. An unknown mlsNumber
// returns NotFound.
func (s *Service) GetListingActivity(ctx context.Context, actor identity.Actor, mlsNumber string) (Activity, error) {
	if _, err := listing.LoadManagedRecord(ctx, s.Database.Pool, actor, mlsNumber); err != nil {
		return Activity{}, err
	}
	activities, err := s.loadActivities(ctx, []string{mlsNumber}, allFeedback)
	return activities[mlsNumber], err
}

// loadActivities returns activities by MLS number. Feedback outside scope never leaves the database,
// so no count or average can include it.
func (s *Service) loadActivities(ctx context.Context, mlsNumbers []string, scope feedbackScope) (map[string]Activity, error) {
	now := s.Clock()
	listings, err := s.Database.ListActivityListings(ctx, mlsNumbers)
	if err != nil {
		return nil, fmt.Errorf("list listings %v: %w", mlsNumbers, err)
	}
	showings, err := s.Database.ListActivityShowings(ctx, store.ListActivityShowingsParams{MLSNumbers: mlsNumbers, Now: now})
	if err != nil {
		return nil, fmt.Errorf("list showings of listings %v: %w", mlsNumbers, err)
	}
	feedback, err := s.Database.ListActivityFeedback(ctx, store.ListActivityFeedbackParams{
		MLSNumbers: mlsNumbers, IncludesUnshared: scope == allFeedback,
	})
	if err != nil {
		return nil, fmt.Errorf("list feedback of listings %v: %w", mlsNumbers, err)
	}

	showingsByListing := groupRows(showings, func(row store.ListActivityShowingsRow) string { return row.MLSNumber })
	feedbackByListing := groupRows(feedback, func(row store.ListActivityFeedbackRow) string { return row.MLSNumber })
	activities := map[string]Activity{}
	for _, listingRow := range listings {
		mlsNumber := listingRow.ListingReference.MLSNumber
		activities[mlsNumber], err = buildActivity(listingRow, showingsByListing[mlsNumber], feedbackByListing[mlsNumber], now)
		if err != nil {
			return nil, err
		}
	}
	return activities, nil
}

func buildActivity(
	listingRow store.ListActivityListingsRow, showings []store.ListActivityShowingsRow, feedback []store.ListActivityFeedbackRow, now time.Time,
) (Activity, error) {
	location, err := timezone.LoadLocation(listingRow.ListingReference.TimeZone)
	if err != nil {
		return Activity{}, err
	}
	showingsByIsUpcoming := groupRows(showings, isUpcoming)
	upcomingShowings, pastShowings := showingsByIsUpcoming[true], showingsByIsUpcoming[false]
	slices.Reverse(pastShowings)
	return Activity{
		Listing:          listingRow.ListingReference,
		DaysListed:       countDaysListed(listingRow, now, location),
		Totals:           calculateTotals(showings, len(feedback)),
		ShowingsPerDay:   countShowingsPerDay(showings, now, location),
		AverageRatings:   calculateAverageRatings(feedback),
		Feedback:         truncateList(feedback),
		UpcomingShowings: truncateList(upcomingShowings),
		PastShowings:     truncateList(pastShowings),
	}, nil
}

func isUpcoming(showing store.ListActivityShowingsRow) bool {
	return showing.Status == store.ShowingStatusRequested || showing.Status == store.ShowingStatusConfirmed
}

func truncateList[Row any](rows []Row) []Row {
	return rows[:min(len(rows), maxListLength)]
}

// groupRows keeps the order of rows within each group.
func groupRows[Key comparable, Row any](rows []Row, getKey func(Row) Key) map[Key][]Row {
	groups := map[Key][]Row{}
	for _, row := range rows {
		key := getKey(row)
		groups[key] = append(groups[key], row)
	}
	return groups
}
