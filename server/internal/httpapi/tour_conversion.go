package httpapi

import (
	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/routing"
	"github.com/keyhour/keyhour/server/internal/tour"
)

func convertTourPlanInput(input openapi.TourPlanInput) tour.Draft {
	return tour.Draft{
		Departure: input.Departure.Time(),
		Origin:    routing.Point{Lat: input.StartLat, Lng: input.StartLng},
		Stops:     convertSlice(input.Stops, convertTourStopInput),
	}
}

func convertTourInput(input openapi.TourInput) tour.Input {
	return tour.Input{
		Draft: convertTourPlanInput(openapi.TourPlanInput{
			Departure: input.Departure, StartLat: input.StartLat, StartLng: input.StartLng, Stops: input.Stops,
		}),
		BuyerClientID: uuid.UUID(input.BuyerClientID),
		StartAddress:  input.StartAddress,
	}
}

func convertTourStopInput(input openapi.TourStopInput) tour.DraftStop {
	stop := tour.DraftStop{MLSNumber: input.MLSNumber, DurationMin: int(input.DurationMin), ShowingID: (*uuid.UUID)(input.ShowingID)}
	if input.Start != nil {
		stop.Start = input.Start.Time()
	}
	return stop
}

func convertTourDelayInput(input openapi.TourDelayInput) tour.Delay {
	return tour.Delay{DelayMin: int(input.DelayMin), ShowingID: (*uuid.UUID)(input.ShowingID)}
}

func convertTour(saved *tour.Tour) openapi.Tour {
	return openapi.Tour{
		ID:             saved.ID,
		AgentID:        saved.AgentID,
		BuyerClientID:  saved.BuyerClientID,
		BuyerName:      saved.BuyerName,
		Date:           types.Date{Time: saved.GetDate()},
		TimeZone:       saved.TimeZone,
		Departure:      saved.DepartureAt,
		StartLat:       saved.StartLat,
		StartLng:       saved.StartLng,
		StartAddress:   saved.StartAddress,
		StopOrder:      convertSlice(saved.Stops, func(stop tour.Stop) string { return stop.Listing.MLSNumber }),
		Stops:          convertSlice(saved.Stops, convertTourStop),
		DroppedStops:   convertSlice(saved.DroppedStops, convertTourStop),
		TotalDriveMin:  saved.TotalDriveMin,
		AllowedActions: convertSlice(saved.ListAllowedActions(), func(action tour.Action) openapi.TourAction { return openapi.TourAction(action) }),
	}
}

func convertTourPlan(plan tour.Plan) openapi.TourPlan {
	return openapi.TourPlan{
		Stops:            convertSlice(plan.Stops, convertTourStop),
		TotalDriveMin:    plan.TotalDriveMin,
		OriginalDriveMin: plan.OriginalDriveMin,
		Alternative:      convertOptional(plan.Alternative, convertTourAlternative),
	}
}

func convertTourAlternative(route tour.Route) openapi.TourAlternative {
	return openapi.TourAlternative{Stops: convertSlice(route.Stops, convertTourStop), TotalDriveMin: route.TotalDriveMin}
}

func convertTourStop(stop tour.Stop) openapi.TourStop {
	converted := openapi.TourStop{
		MLSNumber:             stop.Listing.MLSNumber,
		Listing:               convertListingReference(stop.Listing),
		IsLocationApproximate: stop.IsLocationApproximate,
		DurationMin:           openapi.DurationMin(stop.DurationMin),
		Start:                 stop.Start,
		End:                   stop.GetEnd(),
		DriveMin:              stop.DriveMin,
		Conflict:              convertOptional(stop.Conflict, convertTourConflict),
	}
	if stop.Showing != nil {
		converted.ShowingID = &stop.Showing.ID
		converted.ShowingStatus = new(openapi.ShowingStatus(stop.Showing.Status))
		converted.ShowingStart = &stop.Showing.StartAt
	}
	return converted
}

func convertTourConflict(conflict tour.Conflict) openapi.TourConflict {
	return openapi.TourConflict{Reason: openapi.TourConflictReason(conflict.Reason), LateMin: conflict.LateMin}
}

func convertStopResult(result tour.StopResult) openapi.StopRequestResult {
	converted := openapi.StopRequestResult{
		MLSNumber: result.MLSNumber, Outcome: openapi.StopRequestOutcome(result.Outcome), ShowingID: result.ShowingID,
	}
	if result.Refusal != nil {
		converted.Error = new(convertError(result.Refusal))
	}
	return converted
}

func convertStopDelay(stopDelay tour.StopDelay) openapi.StopDelay {
	return openapi.StopDelay{
		Listing:       convertListingReference(stopDelay.Listing),
		ShowingID:     stopDelay.ShowingID,
		Effect:        openapi.StopDelayEffect(stopDelay.Effect),
		Start:         stopDelay.Start,
		ExpectedStart: stopDelay.ExpectedStart,
		DelayMin:      stopDelay.DelayMin,
	}
}
