package portal

import (
	"time"

	"github.com/keyhour/keyhour/server/internal/availability"
	"github.com/keyhour/keyhour/server/internal/store"
)

// Totals count a listing's feedback, and each of its showings under one outcome.
type Totals struct {
	Completed int
	Upcoming  int
	Declined  int
	Cancelled int
	NoShow    int
	Feedback  int
}

// DailyCount is the number of showings that took place on a date in the listing's zone.
type DailyCount struct {
	Date  time.Time
	Count int
}

// AverageRatings are means on the 1–5 scales.
type AverageRatings struct {
	Interest  float64
	Price     float64
	Condition float64
}

func calculateTotals(showings []store.ListActivityShowingsRow, feedbackCount int) Totals {
	totals := Totals{Feedback: feedbackCount}
	for _, showing := range showings {
		switch {
		case isUpcoming(showing):
			totals.Upcoming++
		case hasTakenPlace(showing):
			totals.Completed++
		case showing.IsNoShow:
			totals.NoShow++
		case showing.Status == store.ShowingStatusDeclined:
			totals.Declined++
		default:
			totals.Cancelled++
		}
	}
	return totals
}

func hasTakenPlace(showing store.ListActivityShowingsRow) bool {
	return showing.Status == store.ShowingStatusCompleted && !showing.IsNoShow
}

func countShowingsPerDay(showings []store.ListActivityShowingsRow, now time.Time, location *time.Location) []DailyCount {
	countByDate := map[time.Time]int{}
	for _, showing := range showings {
		if hasTakenPlace(showing) {
			countByDate[availability.GetLocalDate(showing.StartAt, location)]++
		}
	}
	counts := make([]DailyCount, chartDayCount)
	for index := range counts {
		date := availability.GetLocalDate(now, location).AddDate(0, 0, index+1-chartDayCount)
		counts[index] = DailyCount{Date: date, Count: countByDate[date]}
	}
	return counts
}

func countDaysListed(listing store.ListActivityListingsRow, now time.Time, location *time.Location) *int {
	if status := listing.ListingReference.Status; status == store.ListingStatusSold || status == store.ListingStatusWithdrawn {
		return nil
	}
	listedDate := availability.GetLocalDate(listing.ListedAt, location)
	return new(max(0, int(availability.GetLocalDate(now, location).Sub(listedDate)/day)))
}

func calculateAverageRatings(feedback []store.ListActivityFeedbackRow) *AverageRatings {
	if len(feedback) == 0 {
		return nil
	}
	var interestSum, priceSum, conditionSum int
	for _, item := range feedback {
		interestSum += item.Interest
		priceSum += item.Price
		conditionSum += item.Condition
	}
	itemCount := float64(len(feedback))
	return &AverageRatings{
		Interest:  float64(interestSum) / itemCount,
		Price:     float64(priceSum) / itemCount,
		Condition: float64(conditionSum) / itemCount,
	}
}
