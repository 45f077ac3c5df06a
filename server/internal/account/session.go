package account

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/audit"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/store"
)

const (
	sessionLifetime = 30 * 24 * time.Hour
	// sessionRenewalInterval limits renewal to one write per session and hour.
	sessionRenewalInterval = time.Hour
)

var errUnauthenticated = apperror.New(apperror.Unauthenticated, "Please sign in again.")

// Session is the result of a sign-in.
type Session struct {
	Token   string
	Profile Profile
}

// StartInviteSession starts a portal-only session for the recipient of an invite that the caller has
// consumed in tx. A deactivated account is TokenVoided.
func (s *Service) StartInviteSession(ctx context.Context, tx pgx.Tx, userID uuid.UUID) (Session, error) {
	user, err := lockUser(ctx, tx, userID)
	if err != nil {
		return Session{}, err
	}
	if !user.IsActive {
		return Session{}, apperror.New(apperror.TokenVoided, "This invite is no longer valid. Ask your agent for help.")
	}
	return s.startSession(ctx, tx, user, store.SignInMethodInvite)
}

// startSession creates and audits a session for user, whose row the caller has locked.
func (s *Service) startSession(ctx context.Context, tx pgx.Tx, user store.User, method store.SignInMethod) (Session, error) {
	sessionID, err := s.insertSession(ctx, tx, user.ID, method)
	if err != nil {
		return Session{}, err
	}
	if err := s.recordOwnAction(ctx, tx, user.ID, audit.SessionCreate); err != nil {
		return Session{}, err
	}
	profile, err := s.loadProfile(ctx, store.New(tx), buildActor(user.ID, user.Role, sessionID, method))
	if err != nil {
		return Session{}, err
	}
	token, err := s.signToken(sessionID, user.ID)
	return Session{Token: token, Profile: profile}, err
}

// CreateSession stores a session for a user whose identity the caller has verified, and returns its token.
func (s *Service) CreateSession(ctx context.Context, tx pgx.Tx, userID uuid.UUID, method store.SignInMethod) (string, error) {
	sessionID, err := s.insertSession(ctx, tx, userID, method)
	if err != nil {
		return "", err
	}
	return s.signToken(sessionID, userID)
}

func (s *Service) insertSession(ctx context.Context, tx pgx.Tx, userID uuid.UUID, method store.SignInMethod) (uuid.UUID, error) {
	now := s.Clock()
	sessionID, err := store.New(tx).InsertSession(ctx, store.InsertSessionParams{
		UserID: userID, Method: method, CreatedAt: now, ExpiresAt: now.Add(sessionLifetime),
	})
	if err != nil {
		return uuid.Nil, fmt.Errorf("insert session of user %s: %w", userID, err)
	}
	return sessionID, nil
}

// signToken sets no expiry: the stored session expires, and renews with use.
func (s *Service) signToken(sessionID, userID uuid.UUID) (string, error) {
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
