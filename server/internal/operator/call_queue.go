package operator

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/audit"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/notification"
	"github.com/keyhour/keyhour/server/internal/pagination"
	"github.com/keyhour/keyhour/server/internal/store"
)

// Call is one person to phone about one showing.
type Call struct {
	store.ListCallQueueRow
	Party        store.ConfirmationParty
	Name         string
	Phone        string
	ListingAgent *store.Agent
}

// ListCallQueue returns the outstanding answers and the unreachable contacts of showings that have not
// passed, soonest first. Anyone but an operator is Forbidden.
func (s *Service) ListCallQueue(ctx context.Context, actor identity.Actor, request pagination.Request) (pagination.Page[Call], error) {
	if err := actor.RequireOperator(); err != nil {
		return pagination.Page[Call]{}, err
	}
	cursor, err := pagination.DecodeCursor(request, pagination.MinTimeKey)
	if err != nil {
		return pagination.Page[Call]{}, err
	}
	rows, err := s.Database.ListCallQueue(ctx, store.ListCallQueueParams{
		Now: s.Clock(), CursorTime: cursor.Time, CursorID: cursor.ID, RowLimit: request.RowLimit(),
	})
	if err != nil {
		return pagination.Page[Call]{}, fmt.Errorf("list call queue: %w", err)
	}
	mlsNumbers := make([]string, len(rows))
	for index, row := range rows {
		mlsNumbers[index] = row.ListingReference.MLSNumber
	}
	agentsByMLSNumber, err := loadListingAgents(ctx, s.Database.Queries, mlsNumbers...)
	if err != nil {
		return pagination.Page[Call]{}, err
	}
	calls := make([]Call, len(rows))
	for index, row := range rows {
		calls[index] = buildCall(row, agentsByMLSNumber[row.ListingReference.MLSNumber])
	}
	return pagination.NewPage(request, calls, func(call Call) pagination.TimeKey {
		return pagination.TimeKey{Time: call.StartAt, ID: call.ID}
	})
}

func buildCall(row store.ListCallQueueRow, listingAgent *store.Agent) Call {
	call := Call{ListCallQueueRow: row, ListingAgent: listingAgent}
	switch {
	case row.ContactKind != nil:
		call.Party, call.Name, call.Phone = store.ConfirmationPartyContact, row.ContactName, row.ContactPhone
	case listingAgent != nil:
		call.Party, call.Name, call.Phone = store.ConfirmationPartyListingAgent, listingAgent.Name, listingAgent.Phone
	default:
		// After the request, the feed gave the listing to an agent who has no account.
		call.Party, call.Name = store.ConfirmationPartyListingAgent, "Listing agent"
	}
	return call
}

func loadListingAgents(ctx context.Context, queries *store.Queries, mlsNumbers ...string) (map[string]*store.Agent, error) {
	rows, err := queries.ListPrimaryListingAgents(ctx, mlsNumbers)
	if err != nil {
		return nil, fmt.Errorf("list agents of %d listings: %w", len(mlsNumbers), err)
	}
	agentsByMLSNumber := make(map[string]*store.Agent, len(rows))
	for _, row := range rows {
		agentsByMLSNumber[row.MLSNumber] = &row.Agent
	}
	return agentsByMLSNumber, nil
}

// RecordContactCall records that an unreachable contact got their notice by phone, on behalf of the
// listing agent, who is notified. An answer that the contact still owes stays in the queue. Anyone but
// an operator is Forbidden, and a call that is already recorded is NotFound.
func (s *Service) RecordContactCall(ctx context.Context, actor identity.Actor, callID uuid.UUID) error {
	if err := actor.RequireOperator(); err != nil {
		return err
	}
	return s.Database.RunTransaction(ctx, func(tx pgx.Tx) error {
		queries := store.New(tx)
		call, err := queries.DeleteCalledContact(ctx, callID)
		if store.IsNotFound(err) {
			return apperror.NewNotFound("call")
		}
		if err != nil {
			return fmt.Errorf("delete unreachable contact %s: %w", callID, err)
		}
		agentsByMLSNumber, err := loadListingAgents(ctx, queries, call.MLSNumber)
		if err != nil {
			return err
		}
		actor.AgentID = uuid.Nil
		if listingAgent := agentsByMLSNumber[call.MLSNumber]; listingAgent != nil {
			actor.AgentID = listingAgent.ID
		}

		entry := audit.Entry{Action: audit.ContactCall, EntityID: call.ShowingID.String(), MLSNumber: call.MLSNumber, At: s.Clock()}
		if err := audit.RecordEntry(ctx, tx, actor, entry); err != nil {
			return err
		}
		action := notification.OperatorAction{Description: "called " + call.ContactName + " about a showing", MLSNumber: call.MLSNumber}
		if err := s.Notifications.NotifyOperatorAction(ctx, tx, actor, action); err != nil {
			return err
		}
		return s.Notifications.PublishShowingChange(ctx, tx, call.ShowingID)
	})
}
