package listing

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/store"
)

func revokeLinks(ctx context.Context, tx pgx.Tx, contactID uuid.UUID) error {
	if err := store.New(tx).RevokeContactConfirmations(ctx, contactID); err != nil {
		return fmt.Errorf("revoke confirmations of contact %s: %w", contactID, err)
	}
	return nil
}

// replaceLinks asks again at the new phone or email, so that correcting one never waives an answer.
func (s *Service) replaceLinks(ctx context.Context, tx pgx.Tx, contactID uuid.UUID) error {
	if err := revokeLinks(ctx, tx, contactID); err != nil {
		return err
	}
	showingIDs, err := store.New(tx).RenewContactConfirmations(ctx, store.RenewContactConfirmationsParams{ContactID: contactID, Now: s.Clock()})
	if err != nil {
		return fmt.Errorf("renew confirmations of contact %s: %w", contactID, err)
	}
	for _, showingID := range showingIDs {
		if err := s.Notifications.RequestContactAnswer(ctx, tx, showingID, contactID); err != nil {
			return err
		}
	}
	return nil
}
