package showing

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/store"
)

var errShowingNotFound = apperror.NewNotFound("showing")

// Record is a showing as one actor reads it at one time. Its Status is completed from the end of a
// confirmed showing, and cancelled from the start of an unanswered request.
type Record struct {
	store.Showing
	Listing      store.ListingReference
	ShowingAgent store.Agent
	// ListingAgent is nil if the listing has no agent with an account.
	ListingAgent   *store.Agent
	IsShowingAgent bool
	IsListingAgent bool
	HasFeedback    bool
	Proposal       *Proposal
	// BuyerClientID, BuyerName and TourID are set for the showing agent only.
	BuyerName string
	TourID    *uuid.UUID
	// UnreachableContactNames is set for the listing agent only.
	UnreachableContactNames []string

	actor                  identity.Actor
	now                    time.Time
	storedStatus           store.ShowingStatus
	isAwaitingListingAgent bool
}

// LoadRecord returns a showing to either of its agents. Any other agent gets NotFound, and any other
// caller Forbidden.
func (s *Service) LoadRecord(ctx context.Context, db store.DBTX, actor identity.Actor, showingID uuid.UUID) (Record, error) {
	if err := actor.RequireAgent(); err != nil {
		return Record{}, err
	}
	record, err := s.queryRecord(ctx, db, actor, showingID)
	if err != nil {
		return Record{}, err
	}
	if !record.isParticipant() {
		return Record{}, errShowingNotFound
	}
	return record, nil
}

// queryRecord does not authorize actor.
func (s *Service) queryRecord(ctx context.Context, db store.DBTX, actor identity.Actor, showingID uuid.UUID) (Record, error) {
	records, err := s.queryRecords(ctx, db, actor, []uuid.UUID{showingID})
	if err != nil {
		return Record{}, err
	}
	if len(records) == 0 {
		return Record{}, errShowingNotFound
	}
	return records[0], nil
}

// queryRecords keeps the order of showingIDs and does not authorize actor.
func (s *Service) queryRecords(ctx context.Context, db store.DBTX, actor identity.Actor, showingIDs []uuid.UUID) ([]Record, error) {
	now := s.Clock()
	var rows []store.ListShowingRecordsRow
	var managers []store.ListShowingManagersRow
	err := store.RunReads(db,
		func() (err error) {
			rows, err = store.New(db).ListShowingRecords(ctx, store.ListShowingRecordsParams{ShowingIds: showingIDs, Now: now})
			return err
		},
		func() (err error) {
			managers, err = store.New(db).ListShowingManagers(ctx, showingIDs)
			return err
		},
	)
	if err != nil {
		return nil, fmt.Errorf("list %d showings and their managers: %w", len(showingIDs), err)
	}
	managersByShowing := groupManagers(managers)
	records := make([]Record, len(rows))
	for index, row := range rows {
		records[index] = buildRecord(row, managersByShowing[row.Showing.ID], actor, now)
	}
	return records, nil
}

func groupManagers(rows []store.ListShowingManagersRow) map[uuid.UUID][]store.Agent {
	managersByShowing := make(map[uuid.UUID][]store.Agent, len(rows))
	for _, row := range rows {
		manager := store.Agent{ID: row.ID, Name: row.Name, OfficeName: row.OfficeName, Phone: row.Phone, Email: row.Email, LicenseNo: row.LicenseNo}
		managersByShowing[row.ShowingID] = append(managersByShowing[row.ShowingID], manager)
	}
	return managersByShowing
}

func buildRecord(row store.ListShowingRecordsRow, managers []store.Agent, actor identity.Actor, now time.Time) Record {
	record := Record{
		Showing:                row.Showing,
		Listing:                row.ListingReference,
		ShowingAgent:           row.Agent,
		IsShowingAgent:         row.Showing.ShowingAgentID == actor.AgentID,
		IsListingAgent:         findAgent(managers, actor.AgentID) != nil,
		HasFeedback:            row.HasFeedback,
		actor:                  actor,
		now:                    now,
		storedStatus:           row.Showing.Status,
		isAwaitingListingAgent: row.IsAwaitingListingAgent,
	}
	record.Status = row.CurrentStatus
	if record.isExpiryDue() {
		record.CancelReason = new(store.CancelReasonExpired)
	}
	if len(managers) > 0 {
		record.ListingAgent = &managers[0]
	}
	record.Proposal = buildProposal(record, managers)
	if record.IsShowingAgent {
		record.BuyerName, record.TourID = row.BuyerName, row.TourID
	} else {
		record.BuyerClientID = nil
	}
	if record.IsListingAgent {
		record.UnreachableContactNames = row.UnreachableContactNames
	}
	return record
}

func listRecordIDs(records []Record) []uuid.UUID {
	showingIDs := make([]uuid.UUID, len(records))
	for index, record := range records {
		showingIDs[index] = record.ID
	}
	return showingIDs
}

func findAgent(agents []store.Agent, agentID uuid.UUID) *store.Agent {
	index := slices.IndexFunc(agents, func(agent store.Agent) bool { return agent.ID == agentID })
	if index < 0 {
		return nil
	}
	return &agents[index]
}

// GetSlot returns the time of the showing.
func (r Record) GetSlot() Slot {
	return NewSlot(r.StartAt, r.EndAt)
}

// isExpiryDue reports whether the request has expired and its row does not say so yet.
func (r Record) isExpiryDue() bool {
	return r.storedStatus == store.ShowingStatusRequested && r.Status == store.ShowingStatusCancelled
}
