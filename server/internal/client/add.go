package client

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/audit"
	"github.com/keyhour/keyhour/server/internal/contactinfo"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/listing"
	"github.com/keyhour/keyhour/server/internal/notification"
	"github.com/keyhour/keyhour/server/internal/plaintext"
	"github.com/keyhour/keyhour/server/internal/store"
)

// Input is a client as the agent typed them.
type Input struct {
	Name  string
	Email string
	Kind  store.ClientKind
	// MLSNumber is the home of a seller.
	MLSNumber string
}

// AddLink adds a buyer or seller and emails them an invite. The result is the same whether or not the
// email has an account. Adding a link again updates the name, and sends a new invite only if the last
// one expired or was revoked.
//
// An agent adds sellers only to listings that they manage, and an operator adds only buyers; anything
// else is Forbidden. Other errors are NotFound for an unknown listing, InvalidInput and RateLimited.
func (s *Service) AddLink(ctx context.Context, actor identity.Actor, input Input) (Link, error) {
	var link Link
	err := s.Database.RunTransaction(ctx, func(tx pgx.Tx) (err error) {
		if err := s.authorizeAddition(ctx, tx, actor, input); err != nil {
			return err
		}
		if input, err = normalizeInput(input); err != nil {
			return err
		}
		if link, err = s.upsertLink(ctx, tx, actor, input); err != nil {
			return err
		}
		if needsInvite(link) {
			if err := s.enqueueInvite(ctx, tx, &link); err != nil {
				return err
			}
		}
		if err := s.recordChange(ctx, tx, actor, audit.ClientAdd, link); err != nil {
			return err
		}
		return s.Notifications.NotifyOperatorAction(ctx, tx, actor, notification.OperatorAction{Description: "added a buyer"})
	})
	return link, err
}

// authorizeAddition locks a seller's listing, so that a change of listing agent cannot miss the new link.
func (s *Service) authorizeAddition(ctx context.Context, tx pgx.Tx, actor identity.Actor, input Input) error {
	if input.Kind == store.ClientKindBuyer {
		return actor.RequireAgent()
	}
	if err := actor.RequireAgentSession(); err != nil {
		return err
	}
	if input.MLSNumber == "" {
		return apperror.NewInvalidField("mlsNumber", "Choose the listing that this client is selling.")
	}
	_, err := listing.LockManagedRecord(ctx, tx, actor, input.MLSNumber)
	return err
}

func normalizeInput(input Input) (Input, error) {
	email, isValid := contactinfo.NormalizeEmail(input.Email)
	if !isValid {
		return input, apperror.ErrInvalidEmail
	}
	if input.Kind == store.ClientKindBuyer && input.MLSNumber != "" {
		return input, apperror.NewInvalidField("mlsNumber", "Only a seller is linked to a listing.")
	}
	input.Name, input.Email = plaintext.CollapseWhitespace(input.Name), email
	return input, nil
}

func (s *Service) upsertLink(ctx context.Context, tx pgx.Tx, actor identity.Actor, input Input) (Link, error) {
	userID, err := s.Accounts.FindOrCreateClientUser(ctx, tx, input.Name, input.Email)
	if err != nil {
		return Link{}, err
	}
	queries := store.New(tx)
	clientID, err := queries.UpsertClient(ctx, store.UpsertClientParams{
		ID: store.GenerateID(), AgentID: actor.AgentID, UserID: userID, Name: input.Name, Email: input.Email,
	})
	if err != nil {
		return Link{}, fmt.Errorf("upsert client of agent %s: %w", actor.AgentID, err)
	}
	linkID, err := queries.UpsertClientLink(ctx, store.UpsertClientLinkParams{
		ID: store.GenerateID(), ClientID: clientID, Kind: input.Kind, MLSNumber: input.MLSNumber, InvitedAt: s.Clock(),
	})
	if err != nil {
		return Link{}, fmt.Errorf("upsert link of client %s: %w", clientID, err)
	}
	return s.lockLink(ctx, tx, actor.AgentID, linkID)
}

func needsInvite(link Link) bool {
	return link.InviteID == nil || link.InviteStatus == store.InviteStatusExpired || link.InviteStatus == store.InviteStatusRevoked
}
