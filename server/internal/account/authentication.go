package account

import (
	"context"
	"fmt"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/store"
)

var errUnauthenticated = apperror.New(apperror.Unauthenticated, "Please sign in again.")

// AuthenticateToken returns the actor of a session token, or Unauthenticated. onBehalfOf is empty or
// the id of the agent that an operator acts for; from any other user it is Forbidden.
func (s *Service) AuthenticateToken(ctx context.Context, token, onBehalfOf string) (identity.Actor, error) {
	sessionID, err := s.parseSessionID(token)
	if err != nil {
		return identity.Actor{}, errUnauthenticated
	}
	session, err := s.loadAndRenewSession(ctx, sessionID)
	if err != nil {
		return identity.Actor{}, err
	}
	actor := buildActor(session.UserID, session.Role, sessionID, session.Method)
	if onBehalfOf != "" {
		return s.delegateToOperator(ctx, actor, onBehalfOf)
	}
	return actor, nil
}

func buildActor(userID uuid.UUID, role store.UserRole, sessionID uuid.UUID, method store.SignInMethod) identity.Actor {
	actor := identity.Actor{UserID: userID, SessionID: sessionID, Role: identity.Role(role)}
	if method == store.SignInMethodInvite {
		actor.Role, actor.IsInviteSession = identity.RoleClient, true
	}
	if actor.Role == identity.RoleAgent {
		actor.AgentID = actor.UserID
	}
	return actor
}

func (s *Service) parseSessionID(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return []byte(s.Config.JWTSecret), nil }
	if _, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{"HS256"})); err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}

func (s *Service) loadSession(ctx context.Context, queries *store.Queries, sessionID uuid.UUID) (store.GetActiveSessionRow, error) {
	session, err := queries.GetActiveSession(ctx, store.GetActiveSessionParams{ID: sessionID, Now: s.Clock()})
	if store.IsNotFound(err) {
		return session, errUnauthenticated
	}
	if err != nil {
		return session, fmt.Errorf("get session: %w", err)
	}
	return session, nil
}

func (s *Service) loadAndRenewSession(ctx context.Context, sessionID uuid.UUID) (store.GetActiveSessionRow, error) {
	session, err := s.loadSession(ctx, s.Database.Queries, sessionID)
	if err != nil {
		return session, err
	}
	expiresAt := s.Clock().Add(sessionLifetime)
	if expiresAt.Sub(session.ExpiresAt) < sessionRenewalInterval {
		return session, nil
	}
	if err := s.Database.RenewSession(ctx, store.RenewSessionParams{ID: sessionID, ExpiresAt: expiresAt}); err != nil {
		return session, fmt.Errorf("renew session: %w", err)
	}
	return session, nil
}

func (s *Service) delegateToOperator(ctx context.Context, actor identity.Actor, onBehalfOf string) (identity.Actor, error) {
	if err := actor.RequireOperator(); err != nil {
		return identity.Actor{}, err
	}
	agentID, err := uuid.Parse(onBehalfOf)
	if err != nil {
		return identity.Actor{}, apperror.NewNotFound("agent")
	}
	isActiveAgent, err := s.Database.IsActiveAgent(ctx, agentID)
	if err != nil {
		return identity.Actor{}, fmt.Errorf("check agent %s: %w", agentID, err)
	}
	if !isActiveAgent {
		return identity.Actor{}, apperror.NewNotFound("agent")
	}
	actor.AgentID = agentID
	return actor, nil
}
