package account

import (
	"context"
	"fmt"
	"regexp"

	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/store"
)

const maxAttemptsPerCode = 5

var (
	errInvalidCode  = apperror.New(apperror.InvalidCode, "That code is wrong or has expired. Check it, or get a new one.")
	nonDigitPattern = regexp.MustCompile(`\D`)
)

// RequestCode enqueues an email with a sign-in code. Anyone may call it, and too many requests are
// RateLimited. It never reads the account, so its result and duration are the same for every email.
func (s *Service) RequestCode(ctx context.Context, emailText, clientIP string) error {
	email, err := parseEmail(emailText)
	if err != nil {
		return err
	}
	if err := s.claimAttempt(ctx, newNetworkLimit(codeRequestLimit, clientIP), newEmailLimit(codeRequestLimit, email)); err != nil {
		return err
	}
	if _, err := s.Queue.Insert(ctx, sendCodeArgs{Email: email}, nil); err != nil {
		return fmt.Errorf("enqueue sign-in code: %w", err)
	}
	return nil
}

// SignInWithCode consumes the latest code of an email and starts a session. Anyone may call it. A code
// that is wrong, used, expired or out of attempts is InvalidCode; too many failures are RateLimited.
func (s *Service) SignInWithCode(ctx context.Context, emailText, codeText, clientIP string) (Session, error) {
	email, err := parseEmail(emailText)
	if err != nil {
		return Session{}, err
	}
	code := nonDigitPattern.ReplaceAllString(codeText, "")
	if len(code) != codeLength {
		return Session{}, apperror.NewInvalidField("code", "Enter the six digits from the email.")
	}
	limit := newNetworkLimit(failedCodeLimit, clientIP)
	if err := s.claimAttempt(ctx, limit); err != nil {
		return Session{}, err
	}
	codeHash, err := s.Database.ClaimSignInCodeAttempt(ctx, store.ClaimSignInCodeAttemptParams{
		Email: email, Now: s.Clock(), MaxAttempts: maxAttemptsPerCode,
	})
	if err != nil && !store.IsNotFound(err) {
		return Session{}, fmt.Errorf("claim attempt of sign-in code: %w", err)
	}
	if !verifyCredential(codeHash, code) {
		return Session{}, errInvalidCode
	}
	if err := s.releaseAttempt(ctx, limit); err != nil {
		return Session{}, err
	}

	var session Session
	err = s.Database.RunTransaction(ctx, func(tx pgx.Tx) (err error) {
		session, err = s.startCodeSession(ctx, tx, email, codeHash)
		return err
	})
	return session, err
}

// startCodeSession locks the user before the code, in the same order as the sync.
func (s *Service) startCodeSession(ctx context.Context, tx pgx.Tx, email, codeHash string) (Session, error) {
	queries := store.New(tx)
	user, isFound, err := findSignInUser(ctx, queries, email)
	if err != nil {
		return Session{}, err
	}
	if !isFound {
		return Session{}, errInvalidCode
	}
	if user, err = lockUser(ctx, tx, user.ID); err != nil {
		return Session{}, err
	}
	rowCount, err := queries.ConsumeSignInCode(ctx, store.ConsumeSignInCodeParams{Email: email, CodeHash: codeHash})
	if err != nil {
		return Session{}, fmt.Errorf("consume sign-in code of user %s: %w", user.ID, err)
	}
	if rowCount == 0 || !user.IsActive {
		return Session{}, errInvalidCode
	}
	return s.startSession(ctx, tx, user, store.SignInMethodCode)
}
