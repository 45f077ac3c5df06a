package account

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/audit"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/store"
)

// passwordResetWindow is the time after a sign-in by code in which no current password is required.
const passwordResetWindow = 15 * time.Minute

var errInvalidCredentials = apperror.New(
	apperror.InvalidCredentials, "That email and password don't match. Try again, or sign in with a code.")

// SignInWithPassword starts a session. Anyone may call it. An unknown, shared or deactivated email
// and a wrong password are all InvalidCredentials, and too many failures are RateLimited.
func (s *Service) SignInWithPassword(ctx context.Context, emailText, password, clientIP string) (Session, error) {
	email, err := parseEmail(emailText)
	if err != nil {
		return Session{}, err
	}
	limits := []rateLimit{newNetworkLimit(failedPasswordLimit, clientIP), newEmailLimit(failedPasswordLimit, email)}
	if err := s.claimAttempt(ctx, limits...); err != nil {
		return Session{}, err
	}
	// Without an account PasswordHash is empty, which verifyCredential rejects after the same work.
	user, _, err := findSignInUser(ctx, s.Database.Queries, email)
	if err != nil {
		return Session{}, err
	}
	if !verifyCredential(user.PasswordHash, password) {
		return Session{}, errInvalidCredentials
	}
	if err := s.releaseAttempt(ctx, limits...); err != nil {
		return Session{}, err
	}
	return s.startPasswordSession(ctx, user)
}

// startPasswordSession fails if the password was changed or cleared while bcrypt ran.
func (s *Service) startPasswordSession(ctx context.Context, verifiedUser store.User) (Session, error) {
	var session Session
	err := s.Database.RunTransaction(ctx, func(tx pgx.Tx) error {
		user, err := lockUser(ctx, tx, verifiedUser.ID)
		if err != nil {
			return err
		}
		if !user.IsActive || user.PasswordHash != verifiedUser.PasswordHash {
			return errInvalidCredentials
		}
		session, err = s.startSession(ctx, tx, user, store.SignInMethodPassword)
		return err
	})
	return session, err
}

// SetPassword sets the password of actor and revokes their other sessions. An invite session and an
// operator acting for an agent are Forbidden. Where currentPassword is required, a wrong one is
// InvalidInput and counts as a failed password.
func (s *Service) SetPassword(ctx context.Context, actor identity.Actor, password, currentPassword string) error {
	if err := actor.RequireAccountOwner(); err != nil {
		return err
	}
	if len(password) > maxCredentialBytes {
		return apperror.NewInvalidField("password", "This password is too long. Use fewer characters.")
	}
	if err := s.verifyCurrentPassword(ctx, actor, currentPassword); err != nil {
		return err
	}
	passwordHash, err := hashCredential(password)
	if err != nil {
		return err
	}
	return s.Database.RunTransaction(ctx, func(tx pgx.Tx) error { return s.storePasswordHash(ctx, tx, actor, passwordHash) })
}

func requiresCurrentPassword(row store.GetUserProfileRow) bool {
	return row.User.PasswordHash != "" && !row.IsRecentCodeSession
}

func (s *Service) verifyCurrentPassword(ctx context.Context, actor identity.Actor, currentPassword string) error {
	row, err := s.loadProfileRow(ctx, s.Database.Queries, actor)
	if err != nil || !requiresCurrentPassword(row) {
		return err
	}
	if currentPassword == "" {
		return apperror.NewInvalidField("currentPassword", "Enter your current password.")
	}
	limit := newEmailLimit(failedPasswordLimit, row.User.Email)
	if err := s.claimAttempt(ctx, limit); err != nil {
		return err
	}
	if !verifyCredential(row.User.PasswordHash, currentPassword) {
		return apperror.NewInvalidField("currentPassword", "That isn't your current password.")
	}
	return s.releaseAttempt(ctx, limit)
}

func (s *Service) storePasswordHash(ctx context.Context, tx pgx.Tx, actor identity.Actor, passwordHash string) error {
	queries := store.New(tx)
	user, err := lockUser(ctx, tx, actor.UserID)
	if err != nil {
		return err
	}
	// A session that was revoked while bcrypt ran must not regain access through the new password.
	if _, err := s.loadSession(ctx, queries, actor.SessionID); err != nil {
		return err
	}
	if err := queries.SetPasswordHash(ctx, store.SetPasswordHashParams{ID: user.ID, PasswordHash: passwordHash}); err != nil {
		return fmt.Errorf("set password of user %s: %w", user.ID, err)
	}
	if err := queries.ResetRateLimit(ctx, store.ResetRateLimitParams{Name: failedPasswordLimit, Subject: user.Email}); err != nil {
		return fmt.Errorf("reset failed passwords of user %s: %w", user.ID, err)
	}
	if err := revokeSessionsExcept(ctx, tx, actor.SessionID, user.ID); err != nil {
		return err
	}
	return s.recordOwnAction(ctx, tx, user.ID, audit.PasswordSet)
}
