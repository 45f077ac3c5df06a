package listing

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/audit"
	"github.com/keyhour/keyhour/server/internal/event"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/store"
)

// maxManagerCount bounds the notifications that one showing sends.
const maxManagerCount = 20

// Manager is an agent with the rights of the listing agent, as one caller sees them.
type Manager struct {
	Agent     store.Agent
	Role      store.ManagerRole
	CanRemove bool
}

// ListManagers returns the listing agent, the co-listing agent and the co-managers, in that order.
// Managers and operators acting for them may call it; others get Forbidden.
func (s *Service) ListManagers(ctx context.Context, actor identity.Actor, mlsNumber string) ([]Manager, error) {
	if _, err := LoadManagedRecord(ctx, s.Database.Pool, actor, mlsNumber); err != nil {
		return nil, err
	}
	return listManagers(ctx, s.Database.Pool, actor, mlsNumber)
}

// AddManager makes an agent a co-manager. Only a manager in their own session may call it; others get
// Forbidden. An agentID that is not an active agent, or already a manager, is InvalidInput.
func (s *Service) AddManager(ctx context.Context, actor identity.Actor, mlsNumber string, agentID uuid.UUID) (Manager, error) {
	var manager Manager
	err := s.changeListing(ctx, actor, mlsNumber, func(tx pgx.Tx, record Record) (err error) {
		if err := validateNewManager(ctx, tx, record, agentID); err != nil {
			return err
		}
		if err := store.New(tx).InsertCoManager(ctx, store.InsertCoManagerParams{MLSNumber: mlsNumber, UserID: agentID}); err != nil {
			return fmt.Errorf("insert co-manager %s: %w", agentID, err)
		}
		if manager, err = findManager(ctx, tx, actor, mlsNumber, agentID); err != nil {
			return err
		}
		record.ManagerIDs = append(record.ManagerIDs, agentID)
		return s.recordManagerChange(ctx, tx, actor, record, audit.ManagerAdd, agentID)
	})
	return manager, err
}

// RemoveManager ends a co-manager's access. Only a manager in their own session may call it; others
// get Forbidden, as does removing an agent whom the feed names. Any other agentID is NotFound.
func (s *Service) RemoveManager(ctx context.Context, actor identity.Actor, mlsNumber string, agentID uuid.UUID) error {
	return s.changeListing(ctx, actor, mlsNumber, func(tx pgx.Tx, record Record) error {
		manager, err := findManager(ctx, tx, actor, mlsNumber, agentID)
		if err != nil {
			return err
		}
		if !manager.CanRemove {
			return apperror.New(apperror.Forbidden, "This agent is on the listing in the MLS. Change it there.")
		}
		if err := store.New(tx).DeleteCoManager(ctx, store.DeleteCoManagerParams{MLSNumber: mlsNumber, UserID: agentID}); err != nil {
			return fmt.Errorf("delete co-manager %s: %w", agentID, err)
		}
		return s.recordManagerChange(ctx, tx, actor, record, audit.ManagerRemove, agentID)
	})
}

// recordManagerChange includes the sellers, whose access lasts while their agent manages the listing.
func (s *Service) recordManagerChange(ctx context.Context, tx pgx.Tx, actor identity.Actor, record Record, action audit.Action, agentID uuid.UUID) error {
	if err := s.publishOpenRequests(ctx, tx, record); err != nil {
		return err
	}
	if err := event.PublishToSellers(ctx, tx, record.MLSNumber); err != nil {
		return err
	}
	return s.recordChange(ctx, tx, actor, record, action, agentID.String())
}

func validateNewManager(ctx context.Context, tx pgx.Tx, record Record, agentID uuid.UUID) error {
	isActiveAgent, err := store.New(tx).IsActiveAgent(ctx, agentID)
	switch {
	case err != nil:
		return fmt.Errorf("check agent %s: %w", agentID, err)
	case !isActiveAgent:
		return apperror.NewInvalidField("agentId", "We couldn't find this agent.")
	case record.IsManagedBy(agentID):
		return apperror.NewInvalidField("agentId", "This agent already manages this listing.")
	case len(record.ManagerIDs) >= maxManagerCount:
		return apperror.NewInvalidField("agentId", fmt.Sprintf("A listing can have %d managers. Remove one first.", maxManagerCount))
	default:
		return nil
	}
}

func findManager(ctx context.Context, tx pgx.Tx, actor identity.Actor, mlsNumber string, agentID uuid.UUID) (Manager, error) {
	managers, err := listManagers(ctx, tx, actor, mlsNumber)
	if err != nil {
		return Manager{}, err
	}
	index := slices.IndexFunc(managers, func(manager Manager) bool { return manager.Agent.ID == agentID })
	if index < 0 {
		return Manager{}, apperror.NewNotFound("co-manager")
	}
	return managers[index], nil
}

func listManagers(ctx context.Context, db store.DBTX, actor identity.Actor, mlsNumber string) ([]Manager, error) {
	rows, err := store.New(db).ListManagersOfListing(ctx, mlsNumber)
	if err != nil {
		return nil, fmt.Errorf("list managers of listing %s: %w", mlsNumber, err)
	}
	managers := make([]Manager, len(rows))
	for index, row := range rows {
		canRemove := row.Role == store.ManagerRoleCoManager && !actor.IsOperatorForAgent()
		managers[index] = Manager{Agent: row.Agent, Role: row.Role, CanRemove: canRemove}
	}
	return managers, nil
}
