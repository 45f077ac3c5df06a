package calendar

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/audit"
	"github.com/keyhour/keyhour/server/internal/event"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/store"
)

// GetLink returns the URL of the agent's feed, or "" if they have none. Only the agent may call it;
// anyone else, including an operator acting for them, gets Forbidden.
func (s *Service) GetLink(ctx context.Context, actor identity.Actor) (string, error) {
	if err := actor.RequireAgentSession(); err != nil {
		return "", err
	}
	linkID, err := s.Database.GetCalendarLinkID(ctx, actor.AgentID)
	if store.IsNotFound(err) {
		return "", nil
	}
	if err != nil {
		return "", fmt.Errorf("get calendar link of agent %s: %w", actor.AgentID, err)
	}
	return s.buildURL(linkID), nil
}

// CreateLink returns a new URL for the agent's feed and revokes the previous one. Callers are as for GetLink.
func (s *Service) CreateLink(ctx context.Context, actor identity.Actor) (string, error) {
	if err := actor.RequireAgentSession(); err != nil {
		return "", err
	}
	linkID := uuid.New()
	err := s.Database.RunTransaction(ctx, func(tx pgx.Tx) error {
		if err := store.New(tx).UpsertCalendarLink(ctx, store.UpsertCalendarLinkParams{ID: linkID, AgentID: actor.AgentID}); err != nil {
			return fmt.Errorf("upsert calendar link of agent %s: %w", actor.AgentID, err)
		}
		return s.recordLinkChange(ctx, tx, actor, audit.CalendarLinkCreate)
	})
	if err != nil {
		return "", err
	}
	return s.buildURL(linkID), nil
}

// RevokeLink stops the agent's feed, if they have one. Callers are as for GetLink.
func (s *Service) RevokeLink(ctx context.Context, actor identity.Actor) error {
	if err := actor.RequireAgentSession(); err != nil {
		return err
	}
	return s.Database.RunTransaction(ctx, func(tx pgx.Tx) error {
		if err := store.New(tx).DeleteCalendarLinks(ctx, []uuid.UUID{actor.AgentID}); err != nil {
			return fmt.Errorf("delete calendar link of agent %s: %w", actor.AgentID, err)
		}
		return s.recordLinkChange(ctx, tx, actor, audit.CalendarLinkRevoke)
	})
}

func (s *Service) recordLinkChange(ctx context.Context, tx pgx.Tx, actor identity.Actor, action audit.Action) error {
	if err := audit.RecordEntry(ctx, tx, actor, audit.Entry{Action: action, EntityID: actor.AgentID.String(), At: s.Clock()}); err != nil {
		return err
	}
	return event.PublishEvents(ctx, tx, event.NewEnvelope(event.TopicProfile, "", actor.AgentID))
}

func (s *Service) buildURL(linkID uuid.UUID) string {
	return s.Config.PublicURL + "/calendar/" + base64.RawURLEncoding.EncodeToString(s.signLinkID(linkID))
}

// signLinkID returns linkID followed by its signature. The prefix separates this use of the key from
// session tokens.
func (s *Service) signLinkID(linkID uuid.UUID) []byte {
	signer := hmac.New(sha256.New, []byte(s.Config.JWTSecret))
	signer.Write([]byte("calendar:" + linkID.String()))
	return signer.Sum(linkID[:])
}

// verifyToken returns the link id in token, and whether its signature is valid.
func (s *Service) verifyToken(token string) (uuid.UUID, bool) {
	signedID, err := base64.RawURLEncoding.DecodeString(token)
	var linkID uuid.UUID
	copy(linkID[:], signedID)
	return linkID, err == nil && hmac.Equal(signedID, s.signLinkID(linkID))
}
