package showing

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/availability"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/listing"
	"github.com/keyhour/keyhour/server/internal/store"
)

// PreviewBlock returns to the listing agent the upcoming showings that block would overlap, soonest
// first. Other callers get Forbidden.
func (s *Service) PreviewBlock(ctx context.Context, actor identity.Actor, mlsNumber string, block availability.Block) ([]Details, error) {
	db := s.Database.Pool
	listingRecord, err := listing.LoadManagedRecord(ctx, db, actor, mlsNumber)
	if err != nil {
		return nil, err
	}
	if err := listing.ValidateBlock(block, s.Clock()); err != nil {
		return nil, err
	}
	showingIDs, err := s.listUpcomingIDs(ctx, db, mlsNumber)
	if err != nil {
		return nil, err
	}
	records, err := s.queryRecords(ctx, db, actor, showingIDs)
	if err != nil {
		return nil, err
	}
	overlapping, err := filterOverlapping(records, listingRecord, block)
	if err != nil {
		return nil, err
	}
	return s.listDetails(ctx, db, actor, listRecordIDs(overlapping))
}

// CreateBlock lets the listing agent add a block and cancel the showings in cancelShowingIDs. One
// that has moved out of the block, started or been cancelled since the preview is left as it is. An
// id that is not a showing of this listing is InvalidInput. Other callers get Forbidden.
func (s *Service) CreateBlock(
	ctx context.Context, actor identity.Actor, mlsNumber string, input listing.BlockInput, cancelShowingIDs []uuid.UUID,
) (block store.BlockedTime, err error) {
	err = s.Database.RunTransaction(ctx, func(tx pgx.Tx) error {
		lockedListing, err := listing.LockManagedRecord(ctx, tx, actor, mlsNumber)
		if err != nil {
			return err
		}
		if block, err = s.Listings.InsertBlock(ctx, tx, actor, lockedListing, input); err != nil {
			return err
		}
		return s.cancelBlockedShowings(ctx, tx, actor, lockedListing, input.Block, cancelShowingIDs)
	})
	return block, err
}

func (s *Service) cancelBlockedShowings(
	ctx context.Context, tx pgx.Tx, actor identity.Actor, lockedListing listing.Record, block availability.Block, showingIDs []uuid.UUID,
) error {
	records, err := s.queryRecords(ctx, tx, actor, showingIDs)
	if err != nil {
		return err
	}
	records = slices.DeleteFunc(records, func(record Record) bool { return record.MLSNumber != lockedListing.MLSNumber })
	knownIDs := listRecordIDs(records)
	for _, showingID := range showingIDs {
		if !slices.Contains(knownIDs, showingID) {
			return apperror.NewInvalidField("cancelShowingIds", "Choose showings of this listing.")
		}
	}
	overlapping, err := filterOverlapping(records, lockedListing, block)
	if err != nil {
		return err
	}
	return s.changeUpcomingShowings(ctx, tx, actor, listRecordIDs(overlapping), func(change showingChange) error {
		return change.cancelShowing(ctx, store.CancelReasonBlocked, "")
	})
}

func filterOverlapping(records []Record, listingRecord listing.Record, block availability.Block) ([]Record, error) {
	rules, err := listingRecord.BuildRules()
	if err != nil {
		return nil, err
	}
	return slices.DeleteFunc(records, func(record Record) bool {
		return !block.OverlapsInterval(record.GetSlot().GetInterval(), rules.Location)
	}), nil
}
