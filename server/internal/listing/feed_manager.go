package listing

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/event"
	"github.com/keyhour/keyhour/server/internal/store"
)

// AssignFeedManagers gives control of the listings to the agents that their feed columns name. A new
// listing agent also ends the access of the co-managers and sellers. The caller holds the listings'
// locks. The number of statements does not depend on the number of listings.
func AssignFeedManagers(ctx context.Context, tx pgx.Tx, mlsNumbers []string) error {
	removedManagers, err := store.New(tx).DeleteOutdatedFeedManagers(ctx, mlsNumbers)
	if err != nil {
		return fmt.Errorf("delete outdated managers of %d listings: %w", len(mlsNumbers), err)
	}
	var envelopes []event.Envelope
	var transferredMLSNumbers []string
	for _, manager := range removedManagers {
		envelopes = append(envelopes, event.NewEnvelope(event.TopicListing, manager.MLSNumber, manager.UserID))
		if manager.WasPrimary {
			transferredMLSNumbers = append(transferredMLSNumbers, manager.MLSNumber)
		}
	}
	if err := revokeDelegatedAccess(ctx, tx, transferredMLSNumbers); err != nil {
		return err
	}
	if err := store.New(tx).UpsertFeedManagers(ctx, mlsNumbers); err != nil {
		return fmt.Errorf("upsert managers of %d listings: %w", len(mlsNumbers), err)
	}
	return event.PublishEvents(ctx, tx, envelopes...)
}

func revokeDelegatedAccess(ctx context.Context, tx pgx.Tx, mlsNumbers []string) error {
	if len(mlsNumbers) == 0 {
		return nil
	}
	coManagers, err := store.New(tx).DeleteCoManagersOfListings(ctx, mlsNumbers)
	if err != nil {
		return fmt.Errorf("delete co-managers of %d listings: %w", len(mlsNumbers), err)
	}
	sellerIDs, err := store.New(tx).DeleteSellerLinksOfListings(ctx, mlsNumbers)
	if err != nil {
		return fmt.Errorf("delete seller links of %d listings: %w", len(mlsNumbers), err)
	}
	if err := event.PublishPortalChange(ctx, tx, sellerIDs); err != nil {
		return err
	}
	var envelopes []event.Envelope
	for _, coManager := range coManagers {
		envelopes = append(envelopes, event.NewEnvelope(event.TopicListing, coManager.MLSNumber, coManager.UserID))
	}
	return event.PublishEvents(ctx, tx, envelopes...)
}
