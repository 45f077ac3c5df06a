package account

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/audit"
	"github.com/keyhour/keyhour/server/internal/event"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/plaintext"
	"github.com/keyhour/keyhour/server/internal/store"
)

// CreateOperator adds a call center account for the create-operator command. It fails if any account
// has the normalized email.
func (s *Service) CreateOperator(ctx context.Context, name, email string) error {
	name = plaintext.CollapseWhitespace(name)
	if name == "" {
		return errors.New("name is empty")
	}
	return s.Database.RunTransaction(ctx, func(tx pgx.Tx) error {
		queries, now := store.New(tx), s.Clock()
		users, err := queries.ListUsersByEmail(ctx, email)
		if err != nil {
			return fmt.Errorf("list users by email: %w", err)
		}
		if len(users) > 0 {
			return fmt.Errorf("email %s already belongs to the %s %s", email, users[0].Role, users[0].Name)
		}
		userID, err := queries.InsertOperator(ctx, store.InsertOperatorParams{Name: name, Email: email, CreatedAt: now})
		if err != nil {
			return fmt.Errorf("insert operator: %w", err)
		}
		return audit.RecordEntry(ctx, tx, identity.System, audit.Entry{Action: audit.OperatorCreate, EntityID: userID.String(), At: now})
	})
}

// FindUsersToDeactivate returns the accounts of the one person with the normalized email, who can have
// both a roster account and another. If several agents share the email, mlsAgentID must select one.
func (s *Service) FindUsersToDeactivate(ctx context.Context, email, mlsAgentID string) ([]store.User, error) {
	users, err := s.Database.ListUsersByEmail(ctx, email)
	if err != nil {
		return nil, fmt.Errorf("list users by email: %w", err)
	}
	var agentDescriptions []string
	for _, user := range users {
		if user.Role != store.UserRoleAgent {
			continue
		}
		if mlsAgentID != "" && strings.EqualFold(user.MLSAgentID, strings.TrimSpace(mlsAgentID)) {
			return []store.User{user}, nil
		}
		agentDescriptions = append(agentDescriptions, fmt.Sprintf("%s (%s)", user.MLSAgentID, user.Name))
	}
	switch {
	case len(users) == 0:
		return nil, fmt.Errorf("no account has the email %s", email)
	case mlsAgentID != "":
		return nil, fmt.Errorf("no agent has both the email %s and the MLS agent id %s", email, mlsAgentID)
	case len(agentDescriptions) > 1:
		return nil, fmt.Errorf("several agents share the email %s; select one with --mls-agent-id: %s",
			email, strings.Join(agentDescriptions, ", "))
	}
	return users, nil
}

// DeactivateUser ends the sessions of userID and prevents new ones, whatever the roster says later.
// The caller cancels the user's showings in tx. A repeated call changes nothing.
func DeactivateUser(ctx context.Context, tx pgx.Tx, userID uuid.UUID, now time.Time) error {
	rowCount, err := store.New(tx).DeactivateUser(ctx, store.DeactivateUserParams{ID: userID, DeactivatedAt: now})
	if err != nil {
		return fmt.Errorf("deactivate user %s: %w", userID, err)
	}
	if rowCount == 0 {
		return nil
	}
	if err := revokeSessions(ctx, tx, userID); err != nil {
		return err
	}
	if err := event.PublishToClients(ctx, tx, userID); err != nil {
		return err
	}
	return audit.RecordEntry(ctx, tx, identity.System, audit.Entry{Action: audit.UserDeactivate, EntityID: userID.String(), At: now})
}
