package event

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/store"
)

// PublishToClients refreshes the portals that show one of the agents, or did until this change.
func PublishToClients(ctx context.Context, tx store.DBTX, agentIDs ...uuid.UUID) error {
	userIDs, err := store.New(tx).ListClientUserIDsOfAgents(ctx, agentIDs)
	if err != nil {
		return fmt.Errorf("list clients of %d agents: %w", len(agentIDs), err)
	}
	return PublishPortalChange(ctx, tx, userIDs)
}

// PublishToSellers refreshes the portals that show one of the listings, or did until this change.
func PublishToSellers(ctx context.Context, tx store.DBTX, mlsNumbers ...string) error {
	userIDs, err := store.New(tx).ListSellerUserIDsOfListings(ctx, mlsNumbers)
	if err != nil {
		return fmt.Errorf("list sellers of %d listings: %w", len(mlsNumbers), err)
	}
	return PublishPortalChange(ctx, tx, userIDs)
}

// PublishPortalChange refreshes the portals of userIDs, and their profiles, which say whether they have one.
func PublishPortalChange(ctx context.Context, tx store.DBTX, userIDs []uuid.UUID) error {
	return PublishEvents(ctx, tx, NewEnvelope(TopicPortal, "", userIDs...), NewEnvelope(TopicProfile, "", userIDs...))
}
