package inbox

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/audit"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/store"
)

// RegisterPushToken registers the caller's installation with the push gateway. An invite session and an
// operator acting for an agent are Forbidden.
func (s *Service) RegisterPushToken(ctx context.Context, actor identity.Actor, token string) error {
	if err := actor.RequireAccountOwner(); err != nil {
		return err
	}
	err := s.Database.RunTransaction(ctx, func(tx pgx.Tx) error {
		changedCount, err := store.New(tx).SetPushToken(ctx, store.SetPushTokenParams{ID: actor.UserID, PushToken: token})
		if err != nil || changedCount == 0 {
			return err
		}
		return audit.RecordEntry(ctx, tx, actor, audit.Entry{Action: audit.PushTokenRegister, EntityID: actor.UserID.String(), At: s.Clock()})
	})
	if err != nil {
		return fmt.Errorf("store push token of user %s: %w", actor.UserID, err)
	}
	return s.Notifications.Push.Register(ctx, actor.UserID, token)
}
