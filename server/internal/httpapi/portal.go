package httpapi

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/portal"
	"github.com/keyhour/keyhour/server/internal/store"
)

func (h *Handlers) GetPortal(ctx context.Context, _ openapi.GetPortalRequestObject) (openapi.GetPortalResponseObject, error) {
	views, err := h.Portal.GetPortal(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.GetPortal200JSONResponse{
		Selling: convertSlice(views.Selling, convertSellerView),
		Buying:  convertSlice(views.Buying, convertBuyerView),
	}, nil
}

func (h *Handlers) GetListingActivity(ctx context.Context, request openapi.GetListingActivityRequestObject) (openapi.GetListingActivityResponseObject, error) {
	activity, err := h.Portal.GetListingActivity(ctx, getActor(ctx), request.MLS)
	if err != nil {
		return nil, err
	}
	return openapi.GetListingActivity200JSONResponse(convertActivity(activity)), nil
}

func convertSellerView(view portal.SellerView) openapi.SellerPortal {
	return openapi.SellerPortal{LinkID: view.LinkID, Agent: convertAgent(view.Agent), Activity: convertActivity(view.Activity)}
}

func convertActivity(activity portal.Activity) openapi.ListingActivity {
	return openapi.ListingActivity{
		Listing:          convertListingReference(activity.Listing),
		DaysListed:       activity.DaysListed,
		Totals:           convertActivityTotals(activity.Totals),
		ShowingsPerDay:   convertSlice(activity.ShowingsPerDay, convertDailyCount),
		AverageRatings:   convertOptional(activity.AverageRatings, convertAverageRatings),
		Feedback:         convertSlice(activity.Feedback, convertAnonymousFeedback),
		UpcomingShowings: convertSlice(activity.UpcomingShowings, convertAnonymousShowing),
		PastShowings:     convertSlice(activity.PastShowings, convertAnonymousShowing),
	}
}

func convertActivityTotals(totals portal.Totals) openapi.ActivityTotals {
	return openapi.ActivityTotals{
		Completed: totals.Completed,
		Upcoming:  totals.Upcoming,
		Declined:  totals.Declined,
		Cancelled: totals.Cancelled,
		NoShow:    totals.NoShow,
		Feedback:  totals.Feedback,
	}
}

func convertDailyCount(dailyCount portal.DailyCount) openapi.DailyShowingCount {
	return openapi.DailyShowingCount{Date: types.Date{Time: dailyCount.Date}, Count: dailyCount.Count}
}

func convertAverageRatings(ratings portal.AverageRatings) openapi.AverageRatings {
	return openapi.AverageRatings{Interest: ratings.Interest, Price: ratings.Price, Condition: ratings.Condition}
}

func convertAnonymousFeedback(item store.ListActivityFeedbackRow) openapi.AnonymousFeedback {
	return openapi.AnonymousFeedback{
		ID:           item.ID,
		ShowingStart: item.ShowingStartAt,
		Interest:     item.Interest,
		Price:        item.Price,
		Condition:    item.Condition,
		Comments:     item.Comments,
	}
}

func convertAnonymousShowing(showing store.ListActivityShowingsRow) openapi.AnonymousShowing {
	return openapi.AnonymousShowing{
		ID:       showing.ID,
		Start:    showing.StartAt,
		End:      showing.EndAt,
		Status:   openapi.ShowingStatus(showing.Status),
		IsNoShow: showing.IsNoShow,
	}
}

func convertBuyerView(view portal.BuyerView) openapi.BuyerPortal {
	return openapi.BuyerPortal{
		LinkID:   view.LinkID,
		Agent:    convertAgent(view.Agent),
		Showings: convertSlice(view.Showings, convertBuyerShowing),
		Tours:    convertSlice(view.Tours, convertBuyerTour),
	}
}

func convertBuyerShowing(showing store.ListBuyerShowingsRow) openapi.BuyerShowing {
	return openapi.BuyerShowing{
		ID:      showing.ID,
		Listing: convertListingReference(showing.ListingReference),
		Start:   showing.StartAt,
		End:     showing.EndAt,
		Status:  openapi.ShowingStatus(showing.Status),
	}
}

func convertBuyerTour(tour portal.BuyerTour) openapi.BuyerTour {
	return openapi.BuyerTour{
		ID:       tour.ID,
		Date:     types.Date{Time: tour.Date},
		TimeZone: tour.TimeZone,
		Stops:    convertSlice(tour.Stops, convertBuyerTourStop),
	}
}

func convertBuyerTourStop(stop store.ListBuyerTourStopsRow) openapi.BuyerTourStop {
	converted := openapi.BuyerTourStop{Listing: convertListingReference(stop.ListingReference), Start: stop.StartAt, End: stop.EndAt}
	if stop.Status != "" {
		converted.Status = new(openapi.ShowingStatus(stop.Status))
	}
	return converted
}
