package account

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/store"
)

const (
	sessionLifetime = 30 * 24 * time.Hour
	// sessionRenewalInterval limits renewal to one write per session and hour.
	sessionRenewalInterval = time.Hour
)

var errUnauthenticated = apperror.New(apperror.Unauthenticated, "Please sign in again.")

// CreateSession stores a session for a user whose identity the caller has verified, and returns its
// token. The token has no expiry of its own: the stored session expires, and renews with use.
func (s *Service) CreateSession(ctx context.Context, tx pgx.Tx, userID uuid.UUID, method store.SignInMethod) (string, error) {
	now := s.Clock()
	sessionID, err := store.New(tx).InsertSession(ctx, store.InsertSessionParams{
		UserID: userID, Method: method, CreatedAt: now, ExpiresAt: now.Add(sessionLifetime),
	})
	if err != nil {
		return "", fmt.Errorf("insert session of user %s: %w", userID, err)
	}
	claims := jwt.RegisteredClaims{ID: sessionID.String(), Subject: userID.String()}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(s.Config.JWTSecret))
}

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

	actor := identity.Actor{UserID: session.UserID, SessionID: sessionID, Role: identity.Role(session.Role)}
	if session.Method == store.SignInMethodInvite {
		actor.Role, actor.IsInviteSession = identity.RoleClient, true
	}
	if actor.Role == identity.RoleAgent {
		actor.AgentID = actor.UserID
	}
	if onBehalfOf != "" {
		return s.delegateToOperator(ctx, actor, onBehalfOf)
	}
	return actor, nil
}

func (s *Service) parseSessionID(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return []byte(s.Config.JWTSecret), nil }
	if _, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{"HS256"})); err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}

func (s *Service) loadAndRenewSession(ctx context.Context, sessionID uuid.UUID) (store.GetActiveSessionRow, error) {
	now := s.Clock()
	session, err := s.Database.GetActiveSession(ctx, store.GetActiveSessionParams{ID: sessionID, Now: now})
	if store.IsNotFound(err) {
		return session, errUnauthenticated
	}
	if err != nil {
		return session, fmt.Errorf("get session: %w", err)
	}
	expiresAt := now.Add(sessionLifetime)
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
