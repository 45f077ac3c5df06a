package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/audit"
	"github.com/keyhour/keyhour/server/internal/event"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/store"
)

// SignOut revokes the session of actor. Any session may call it.
func (s *Service) SignOut(ctx context.Context, actor identity.Actor) error {
	return s.Database.RunTransaction(ctx, func(tx pgx.Tx) error {
		if err := store.New(tx).DeleteSession(ctx, actor.SessionID); err != nil {
			return fmt.Errorf("delete session of user %s: %w", actor.UserID, err)
		}
		if err := s.recordOwnAction(ctx, tx, actor.UserID, audit.SessionRevoke); err != nil {
			return err
		}
		return event.PublishEvents(ctx, tx, event.NewEnvelope(event.TopicSessionRevoked, "", actor.UserID))
	})
}

func revokeSessions(ctx context.Context, tx pgx.Tx, userIDs ...uuid.UUID) error {
	return revokeSessionsExcept(ctx, tx, uuid.Nil, userIDs...)
}

func revokeSessionsExcept(ctx context.Context, tx pgx.Tx, excludedSessionID uuid.UUID, userIDs ...uuid.UUID) error {
	err := store.New(tx).DeleteUserSessions(ctx, store.DeleteUserSessionsParams{
		UserIds: userIDs, ExcludedSessionID: excludedSessionID,
	})
	if err != nil {
		return fmt.Errorf("delete sessions of %d users: %w", len(userIDs), err)
	}
	return event.PublishEvents(ctx, tx, event.NewEnvelope(event.TopicSessionRevoked, "", userIDs...))
}
