package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/audit"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/store"
)

// signInRolePriority keeps a roster record from locking an operator out.
var signInRolePriority = []store.UserRole{store.UserRoleOperator, store.UserRoleAgent, store.UserRoleClient}

// findSignInUser returns the active account that email signs in to. An email that several active
// agents share has none.
func findSignInUser(ctx context.Context, queries *store.Queries, email string) (user store.User, isFound bool, err error) {
	users, err := queries.ListUsersByEmail(ctx, email)
	if err != nil {
		return store.User{}, false, fmt.Errorf("list users by email: %w", err)
	}
	activeUsersByRole := map[store.UserRole][]store.User{}
	for _, user := range users {
		if user.IsActive {
			activeUsersByRole[user.Role] = append(activeUsersByRole[user.Role], user)
		}
	}
	for _, role := range signInRolePriority {
		switch candidates := activeUsersByRole[role]; {
		case len(candidates) == 1:
			return candidates[0], true, nil
		case len(candidates) > 1:
			return store.User{}, false, nil
		}
	}
	return store.User{}, false, nil
}

// FindOrCreateClientUser returns the account that the normalized email signs in to, unchanged, or
// else its client account, which is created with name if needed.
func (s *Service) FindOrCreateClientUser(ctx context.Context, tx pgx.Tx, name, email string) (uuid.UUID, error) {
	queries := store.New(tx)
	user, isFound, err := findSignInUser(ctx, queries, email)
	if err != nil || isFound {
		return user.ID, err
	}
	userID, err := queries.UpsertClientUser(ctx, store.UpsertClientUserParams{Name: name, Email: email, CreatedAt: s.Clock()})
	if err != nil {
		return uuid.Nil, fmt.Errorf("upsert client user: %w", err)
	}
	return userID, nil
}

// lockUser serializes sign-in, profile and password changes, deactivation and the sync for one user.
func lockUser(ctx context.Context, tx pgx.Tx, userID uuid.UUID) (store.User, error) {
	user, err := store.New(tx).LockUser(ctx, userID)
	if err != nil {
		return user, fmt.Errorf("lock user %s: %w", userID, err)
	}
	return user, nil
}

// recordOwnAction audits a write by a user to their own account, which is never on behalf of an agent.
func (s *Service) recordOwnAction(ctx context.Context, tx pgx.Tx, userID uuid.UUID, action audit.Action) error {
	entry := audit.Entry{Action: action, EntityID: userID.String(), At: s.Clock()}
	return audit.RecordEntry(ctx, tx, identity.Actor{UserID: userID}, entry)
}
