package httpapi

import (
	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/store"
)

// convertSlice never returns nil, so an empty list is encoded as [].
func convertSlice[Source, Target any](sources []Source, convert func(Source) Target) []Target {
	targets := make([]Target, len(sources))
	for index, source := range sources {
		targets[index] = convert(source)
	}
	return targets
}

func convertOptional[Source, Target any](source *Source, convert func(Source) Target) *Target {
	if source == nil {
		return nil
	}
	return new(convert(*source))
}

func convertAgent(agent store.Agent) openapi.Agent {
	return openapi.Agent{
		ID:         agent.ID,
		Name:       agent.Name,
		OfficeName: agent.OfficeName,
		Phone:      agent.Phone,
		Email:      agent.Email,
		LicenseNo:  agent.LicenseNo,
	}
}

func convertListingReference(listing store.ListingReference) openapi.ListingReference {
	return openapi.ListingReference{
		MLSNumber:  listing.MLSNumber,
		Address:    listing.Address,
		City:       listing.City,
		State:      listing.State,
		PostalCode: listing.PostalCode,
		Lat:        listing.Lat,
		Lng:        listing.Lng,
		TimeZone:   listing.TimeZone,
		Price:      listing.Price,
		Status:     openapi.ListingStatus(listing.Status),
		Photo:      listing.CoverPhoto,
	}
}
