package portal

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/store"
)

// Portal has one view for each of a user's client links.
type Portal struct {
	Selling []SellerView
	Buying  []BuyerView
}

// SellerView is what a seller sees of one home.
type SellerView struct {
	LinkID   uuid.UUID
	Agent    store.Agent
	Activity Activity
}

// GetPortal returns the views of the caller's own links, with shared feedback only. Clients and agents
// may call it; an operator gets Forbidden.
func (s *Service) GetPortal(ctx context.Context, actor identity.Actor) (Portal, error) {
	if actor.Role == identity.RoleOperator {
		return Portal{}, apperror.New(apperror.Forbidden, "Only clients can open the portal.")
	}
	links, err := s.Database.ListPortalLinks(ctx, actor.UserID)
	if err != nil {
		return Portal{}, fmt.Errorf("list portal links of user %s: %w", actor.UserID, err)
	}
	linksByKind := groupRows(links, func(link store.ListPortalLinksRow) store.ClientKind { return link.Kind })
	selling, err := s.loadSellerViews(ctx, linksByKind[store.ClientKindSeller])
	if err != nil {
		return Portal{}, err
	}
	buying, err := s.loadBuyerViews(ctx, linksByKind[store.ClientKindBuyer])
	return Portal{Selling: selling, Buying: buying}, err
}

func (s *Service) loadSellerViews(ctx context.Context, links []store.ListPortalLinksRow) ([]SellerView, error) {
	if len(links) == 0 {
		return nil, nil
	}
	mlsNumbers := make([]string, len(links))
	for index, link := range links {
		mlsNumbers[index] = *link.MLSNumber
	}
	activities, err := s.loadActivities(ctx, mlsNumbers, sharedFeedback)
	if err != nil {
		return nil, err
	}
	views := make([]SellerView, len(links))
	for index, link := range links {
		views[index] = SellerView{LinkID: link.ID, Agent: link.Agent, Activity: activities[*link.MLSNumber]}
	}
	return views, nil
}
