package listing

import (
	"context"
	"fmt"
	"time"

	"github.com/keyhour/keyhour/server/internal/availability"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/optional"
	"github.com/keyhour/keyhour/server/internal/store"
)

const nextOpeningDuration = 30 * time.Minute

// Summary is a listing as one agent sees it in a list.
type Summary struct {
	Record
	IsListingAgent bool
}

// Details is a listing as one agent sees it on its own screen.
type Details struct {
	Summary
	store.GetListingContentRow
	// ListingAgent is the first active manager, or nil if there is none.
	ListingAgent *store.Agent
	NextOpening  *time.Time
}

// GetListing returns any listing, including one that is hidden from search, because past showings
// link to it. Agents and operators acting for one may call it; others get Forbidden.
func (s *Service) GetListing(ctx context.Context, actor identity.Actor, mlsNumber string) (Details, error) {
	if err := actor.RequireAgent(); err != nil {
		return Details{}, err
	}
	record, err := LoadRecord(ctx, s.Database.Pool, mlsNumber)
	if err != nil {
		return Details{}, err
	}
	content, err := s.Database.GetListingContent(ctx, mlsNumber)
	if err != nil {
		return Details{}, fmt.Errorf("get content of listing %s: %w", mlsNumber, err)
	}
	managers, err := listManagers(ctx, s.Database.Pool, actor, mlsNumber)
	if err != nil {
		return Details{}, err
	}
	details := Details{Summary: buildSummary(actor, record), GetListingContentRow: content}
	for _, manager := range managers {
		if record.IsManagedBy(manager.Agent.ID) {
			details.ListingAgent = &manager.Agent
			break
		}
	}
	details.NextOpening, err = s.findNextOpening(ctx, record, time.Time{}, nextOpeningDuration, availability.Options{})
	return details, err
}

// GetShowingInstructions returns the listing agent's text, or else the feed's.
func (r Record) GetShowingInstructions() string {
	return optional.GetOrDefault(r.InstructionsOverride, r.FeedInstructions)
}

func buildSummary(actor identity.Actor, record Record) Summary {
	return Summary{Record: record, IsListingAgent: record.IsManagedBy(actor.AgentID)}
}
