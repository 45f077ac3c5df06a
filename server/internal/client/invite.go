package client

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/audit"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/listing"
	"github.com/keyhour/keyhour/server/internal/store"
)

const (
	inviteLifetime      = 14 * 24 * time.Hour
	inviteLimitWindow   = time.Hour
	maxInvitesPerClient = 10
	maxInvitesPerAgent  = 100
)

// ResendInvite emails a new invite and voids the earlier ones. Callers are as for RemoveLink. It is
// Forbidden for a seller whose listing the agent no longer manages, and can be RateLimited.
func (s *Service) ResendInvite(ctx context.Context, actor identity.Actor, linkID uuid.UUID) (Link, error) {
	return s.changeLink(ctx, actor, linkID, audit.InviteResend, func(tx pgx.Tx, link *Link) error {
		if link.Kind == store.ClientKindSeller {
			if _, err := listing.LoadManagedRecord(ctx, tx, actor, link.MLSNumber); err != nil {
				return err
			}
		}
		return s.enqueueInvite(ctx, tx, link)
	})
}

// RevokeInvite voids an invite. Its link grants no access until the next invite, because the recipient
// could otherwise sign in by code. Callers are as for RemoveLink. An accepted invite is InvalidStatus.
func (s *Service) RevokeInvite(ctx context.Context, actor identity.Actor, linkID uuid.UUID) (Link, error) {
	return s.changeLink(ctx, actor, linkID, audit.InviteRevoke, func(tx pgx.Tx, link *Link) error {
		if link.InviteStatus == store.InviteStatusAccepted {
			return apperror.New(apperror.InvalidStatus, "This invite was already accepted. Remove the client to end their access.")
		}
		link.InviteStatus = store.InviteStatusRevoked
		return saveInviteState(ctx, tx, *link)
	})
}

func (s *Service) enqueueInvite(ctx context.Context, tx pgx.Tx, link *Link) error {
	inviteID, now := store.GenerateID(), s.Clock()
	if err := enforceInviteLimits(ctx, tx, *link, now); err != nil {
		return err
	}
	if err := store.New(tx).InsertInvite(ctx, store.InsertInviteParams{ID: inviteID, ClientID: link.ClientID, CreatedAt: now}); err != nil {
		return fmt.Errorf("insert invite of client link %s: %w", link.ID, err)
	}
	if _, err := s.Queue.InsertTx(ctx, tx, sendInviteArgs{InviteID: inviteID}, nil); err != nil {
		return fmt.Errorf("enqueue invite %s: %w", inviteID, err)
	}
	link.InviteID, link.InviteStatus, link.InvitedAt = &inviteID, store.InviteStatusSent, now
	return saveInviteState(ctx, tx, *link)
}

func enforceInviteLimits(ctx context.Context, tx pgx.Tx, link Link, now time.Time) error {
	counts, err := store.New(tx).CountRecentInvites(ctx, store.CountRecentInvitesParams{
		AgentID: link.AgentID, ClientID: link.ClientID, CreatedAfter: now.Add(-inviteLimitWindow),
	})
	if err != nil {
		return fmt.Errorf("count invites of agent %s: %w", link.AgentID, err)
	}
	if counts.ClientInviteCount >= maxInvitesPerClient || counts.AgentInviteCount >= maxInvitesPerAgent {
		return apperror.New(apperror.RateLimited, "You've sent a lot of invites. Try again in an hour.")
	}
	return nil
}

func saveInviteState(ctx context.Context, tx pgx.Tx, link Link) error {
	err := store.New(tx).UpdateClientLinkInvite(ctx, store.UpdateClientLinkInviteParams{
		ID: link.ID, InviteID: link.InviteID, InviteStatus: link.InviteStatus, InvitedAt: link.InvitedAt,
	})
	if err != nil {
		return fmt.Errorf("update invite of client link %s: %w", link.ID, err)
	}
	return nil
}
