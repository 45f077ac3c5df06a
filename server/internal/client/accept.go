package client

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/account"
	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/audit"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/secret"
	"github.com/keyhour/keyhour/server/internal/store"
)

var (
	errInviteUsed    = apperror.New(apperror.TokenUsed, "An invite works once. Sign in to Keyhour with your email, and we'll send you a code.")
	errInviteExpired = apperror.New(apperror.TokenExpired, "Invites last 14 days. Ask your agent to send a new one.")
	errInviteVoided  = apperror.New(apperror.TokenVoided, "This invite was withdrawn or replaced. Look for a newer email, or ask your agent to send one.")
)

// Invite is a usable invite, as its recipient sees it.
type Invite struct {
	Link  Link
	Agent store.Agent
}

// GetInvite returns the invite of token and changes nothing. The token is the only credential. Errors
// are NotFound, TokenUsed, TokenExpired and TokenVoided.
func (s *Service) GetInvite(ctx context.Context, token string) (Invite, error) {
	return s.loadInviteByToken(ctx, s.Database.Queries, token)
}

// AcceptInvite consumes every token of an invite and starts a portal-only session. Errors are as for GetInvite.
func (s *Service) AcceptInvite(ctx context.Context, token string) (account.Session, error) {
	var session account.Session
	err := s.Database.RunTransaction(ctx, func(tx pgx.Tx) error {
		link, err := s.lockInvitedLink(ctx, tx, token)
		if err != nil {
			return err
		}
		link.InviteStatus = store.InviteStatusAccepted
		if err := saveInviteState(ctx, tx, link); err != nil {
			return err
		}
		if session, err = s.Accounts.StartInviteSession(ctx, tx, link.UserID); err != nil {
			return err
		}
		return s.recordChange(ctx, tx, identity.Actor{UserID: link.UserID}, audit.InviteAccept, link)
	})
	return session, err
}

// lockInvitedLink checks token again under the lock, so that only one of two concurrent uses succeeds.
func (s *Service) lockInvitedLink(ctx context.Context, tx pgx.Tx, token string) (Link, error) {
	queries := store.New(tx)
	invite, err := s.loadInviteByToken(ctx, queries, token)
	if err != nil {
		return Link{}, err
	}
	if err := queries.LockClientLink(ctx, invite.Link.ID); err != nil {
		return Link{}, fmt.Errorf("lock client link %s: %w", invite.Link.ID, err)
	}
	invite, err = s.loadInviteByToken(ctx, queries, token)
	return invite.Link, err
}

func (s *Service) loadInviteByToken(ctx context.Context, queries *store.Queries, token string) (Invite, error) {
	inviteID, err := queries.GetInviteIDByToken(ctx, secret.HashToken(strings.TrimSpace(token)))
	if store.IsNotFound(err) {
		return Invite{}, apperror.NewNotFound("invite")
	}
	if err != nil {
		return Invite{}, fmt.Errorf("get invite by token: %w", err)
	}
	return s.loadInvite(ctx, queries, inviteID)
}

func (s *Service) loadInvite(ctx context.Context, queries *store.Queries, inviteID uuid.UUID) (Invite, error) {
	row, err := queries.GetCurrentInvite(ctx, inviteID)
	if store.IsNotFound(err) {
		return Invite{}, errInviteVoided
	}
	if err != nil {
		return Invite{}, fmt.Errorf("get invite %s: %w", inviteID, err)
	}
	switch getInviteStatus(row.ClientLinkDetail, s.Clock()) {
	case store.InviteStatusAccepted:
		return Invite{}, errInviteUsed
	case store.InviteStatusExpired:
		return Invite{}, errInviteExpired
	default:
		return Invite{Link: row.ClientLinkDetail, Agent: row.Agent}, nil
	}
}
