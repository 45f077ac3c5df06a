package listing

import (
	"context"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/audit"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/store"
)

// Settings is a listing as its manager sees it.
type Settings struct {
	Record
	// AccessNotes is nil for an operator.
	AccessNotes *string
}

// GetSettings returns the settings to a manager, and without the access notes to an operator acting
// for one. Others get Forbidden.
func (s *Service) GetSettings(ctx context.Context, actor identity.Actor, mlsNumber string) (Settings, error) {
	record, err := LoadManagedRecord(ctx, s.Database.Pool, actor, mlsNumber)
	if err != nil {
		return Settings{}, err
	}
	if actor.IsOperatorForAgent() {
		return Settings{Record: record}, nil
	}
	return loadSettings(ctx, s.Database.Pool, record)
}

// UpdateSettings changes the non-nil fields of input. Existing showings keep their time and status.
// Only a manager in their own session may call it; others get Forbidden. Reversed hours, an unknown
// time zone, and mode agentOccupant without a contact who must confirm are InvalidInput.
func (s *Service) UpdateSettings(ctx context.Context, actor identity.Actor, mlsNumber string, input SettingsInput) (Settings, error) {
	var settings Settings
	err := s.changeListing(ctx, actor, mlsNumber, func(tx pgx.Tx, record Record) (err error) {
		settings, err = s.saveSettings(ctx, tx, actor, record, input)
		return err
	})
	return settings, err
}

// CopySettings is UpdateSettings with the approval mode, hours, notice and limits of another listing.
// A sourceMLSNumber that is not another of the actor's listings is InvalidInput.
func (s *Service) CopySettings(ctx context.Context, actor identity.Actor, mlsNumber, sourceMLSNumber string) (Settings, error) {
	var settings Settings
	err := s.changeListing(ctx, actor, mlsNumber, func(tx pgx.Tx, record Record) error {
		source, err := LoadRecord(ctx, tx, strings.TrimSpace(sourceMLSNumber))
		if err != nil && !apperror.HasCode(err, apperror.NotFound) {
			return err
		}
		if !source.IsManagedBy(actor.AgentID) || source.MLSNumber == mlsNumber {
			return apperror.NewInvalidField("sourceMlsNumber", "Choose another of your listings.")
		}
		settings, err = s.saveSettings(ctx, tx, actor, record, SettingsInput{
			ApprovalMode: &source.ApprovalMode, OpenHour: &source.OpenHour, CloseHour: &source.CloseHour,
			MinNoticeMin: &source.MinNoticeMin, MaxConcurrent: &source.MaxConcurrent,
			BufferMin: &source.BufferMin, MaxPerDay: &source.MaxPerDay,
		})
		return err
	})
	return settings, err
}

func (s *Service) saveSettings(ctx context.Context, tx pgx.Tx, actor identity.Actor, record Record, input SettingsInput) (Settings, error) {
	if err := input.validateValues(record); err != nil {
		return Settings{}, err
	}
	row := input.mergeInto(record)
	if row.ApprovalMode != record.ApprovalMode {
		if err := validateApprovalMode(ctx, tx, record.MLSNumber, row.ApprovalMode); err != nil {
			return Settings{}, err
		}
		if err := s.publishOpenRequests(ctx, tx, record); err != nil {
			return Settings{}, err
		}
	}
	var err error
	if record.ListingRecord, err = store.New(tx).UpdateListingSettings(ctx, row); err != nil {
		return Settings{}, fmt.Errorf("update settings of listing %s: %w", row.MLSNumber, err)
	}
	if input.AccessNotes != nil {
		notes := store.UpsertListingAccessNotesParams{MLSNumber: record.MLSNumber, Text: strings.TrimSpace(*input.AccessNotes)}
		if err := store.New(tx).UpsertListingAccessNotes(ctx, notes); err != nil {
			return Settings{}, fmt.Errorf("save access notes of listing %s: %w", record.MLSNumber, err)
		}
	}
	if err := s.recordChange(ctx, tx, actor, record, audit.SettingsUpdate, record.MLSNumber); err != nil {
		return Settings{}, err
	}
	return loadSettings(ctx, tx, record)
}

func loadSettings(ctx context.Context, db store.DBTX, record Record) (Settings, error) {
	accessNotes, err := store.New(db).GetListingAccessNotes(ctx, record.MLSNumber)
	if err != nil {
		return Settings{}, fmt.Errorf("get access notes of listing %s: %w", record.MLSNumber, err)
	}
	return Settings{Record: record, AccessNotes: &accessNotes}, nil
}
