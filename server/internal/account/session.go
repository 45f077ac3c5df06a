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
	"github.com/keyhour/keyhour/server/internal/store"
)

const (
	sessionLifetime = 30 * 24 * time.Hour
	// sessionRenewalInterval limits renewal to one write per session and hour.
	sessionRenewalInterval = time.Hour
)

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
