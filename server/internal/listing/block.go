package listing

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/audit"
	"github.com/keyhour/keyhour/server/internal/availability"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/notification"
	"github.com/keyhour/keyhour/server/internal/store"
)

const (
	// maxBlockCount bounds the unpaginated list of current blocks and the work of the slot validator.
	maxBlockCount          = 200
	maxWeeklyBlockDuration = 7 * 24 * time.Hour
)

// BlockInput is a block with its private reason.
type BlockInput struct {
	availability.Block
	Reason string
}

// ValidateBlock returns InvalidInput for a block that is empty, reversed or over, or that repeats
// weekly and is longer than a week.
func ValidateBlock(block availability.Block, now time.Time) error {
	start, end := block.Interval.Start, block.Interval.End
	switch {
	case !end.After(start):
		return apperror.NewInvalidField("end", "The end must be after the start.")
	case end.Sub(start) < time.Minute:
		return apperror.NewInvalidField("end", "Block at least one minute.")
	case !hasSupportedYear(start):
		return apperror.NewInvalidField("start", "Check the year of the start.")
	case !hasSupportedYear(end):
		return apperror.NewInvalidField("end", "Check the year of the end.")
	case block.RepeatsWeekly && end.Sub(start) > maxWeeklyBlockDuration:
		return apperror.NewInvalidField("end", "A weekly block can't be longer than a week.")
	case !block.RepeatsWeekly && !end.After(now):
		return apperror.NewInvalidField("end", "That time has passed. Choose a later end.")
	default:
		return nil
	}
}

// InsertBlock validates, stores, audits and publishes a block. record must come from LockManagedRecord
// in tx. If an identical block exists, as after a retried request, it returns that block instead.
func (s *Service) InsertBlock(ctx context.Context, tx pgx.Tx, actor identity.Actor, record Record, input BlockInput) (store.BlockedTime, error) {
	if err := ValidateBlock(input.Block, s.Clock()); err != nil {
		return store.BlockedTime{}, err
	}
	input.Reason = strings.TrimSpace(input.Reason)
	blocks, err := s.listCurrentBlocks(ctx, tx, record.MLSNumber)
	if err != nil {
		return store.BlockedTime{}, err
	}
	if index := slices.IndexFunc(blocks, input.equalsBlock); index >= 0 {
		return blocks[index], nil
	}
	if len(blocks) >= maxBlockCount {
		return store.BlockedTime{}, apperror.NewInvalidField("start", fmt.Sprintf("A listing can have %d blocks. Remove one first.", maxBlockCount))
	}
	block, err := store.New(tx).InsertBlockedTime(ctx, store.InsertBlockedTimeParams{
		ID: store.GenerateID(), MLSNumber: record.MLSNumber, StartAt: input.Interval.Start, EndAt: input.Interval.End,
		RepeatsWeekly: input.RepeatsWeekly, Reason: input.Reason,
	})
	if err != nil {
		return store.BlockedTime{}, fmt.Errorf("insert block of listing %s: %w", record.MLSNumber, err)
	}
	if err := s.recordChange(ctx, tx, actor, record, audit.BlockCreate, block.ID.String()); err != nil {
		return store.BlockedTime{}, err
	}
	action := notification.OperatorAction{Description: "blocked a time", MLSNumber: record.MLSNumber}
	return block, s.Notifications.NotifyOperatorAction(ctx, tx, actor, action)
}

func (b BlockInput) equalsBlock(block store.BlockedTime) bool {
	return block.StartAt.Equal(b.Interval.Start) && block.EndAt.Equal(b.Interval.End) &&
		block.RepeatsWeekly == b.RepeatsWeekly && block.Reason == b.Reason
}

// ListBlocks returns the weekly blocks and the blocks that have not ended, by start. Managers and
// operators acting for them may call it; others get Forbidden.
func (s *Service) ListBlocks(ctx context.Context, actor identity.Actor, mlsNumber string) ([]store.BlockedTime, error) {
	if _, err := LoadManagedRecord(ctx, s.Database.Pool, actor, mlsNumber); err != nil {
		return nil, err
	}
	return s.listCurrentBlocks(ctx, s.Database.Pool, mlsNumber)
}

// DeleteBlock removes a block. Only a manager in their own session may call it; others get Forbidden.
// A blockID of another listing is NotFound.
func (s *Service) DeleteBlock(ctx context.Context, actor identity.Actor, mlsNumber string, blockID uuid.UUID) error {
	return s.changeListing(ctx, actor, mlsNumber, func(tx pgx.Tx, record Record) error {
		rowCount, err := store.New(tx).DeleteBlockedTime(ctx, store.DeleteBlockedTimeParams{ID: blockID, MLSNumber: mlsNumber})
		if err != nil {
			return fmt.Errorf("delete block %s: %w", blockID, err)
		}
		if rowCount == 0 {
			return apperror.NewNotFound("block")
		}
		return s.recordChange(ctx, tx, actor, record, audit.BlockDelete, blockID.String())
	})
}

func (s *Service) listCurrentBlocks(ctx context.Context, db store.DBTX, mlsNumber string) ([]store.BlockedTime, error) {
	blocks, err := store.New(db).ListCurrentBlockedTimes(ctx, store.ListCurrentBlockedTimesParams{MLSNumber: mlsNumber, Now: s.Clock()})
	if err != nil {
		return nil, fmt.Errorf("list blocks of listing %s: %w", mlsNumber, err)
	}
	return blocks, nil
}
