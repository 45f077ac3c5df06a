package account

import (
	"context"
	"crypto/rand"
	"fmt"
	"math/big"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"github.com/keyhour/keyhour/server/internal/audit"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/notification"
	"github.com/keyhour/keyhour/server/internal/store"
)

const (
	codeLength     = 6
	codeValueCount = 1_000_000
	codeLifetime   = 10 * time.Minute
	// maxSendAttempts ends the retries within about 20 seconds. A later retry would replace the code of a
	// newer request.
	maxSendAttempts = 3
)

type sendCodeArgs struct {
	Email string `json:"email"`
}

func (sendCodeArgs) Kind() string { return "sign_in_code" }

func (sendCodeArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{MaxAttempts: maxSendAttempts}
}

// sendCode generates the code itself, so that no table or queued job holds it in clear text.
func (s *Service) sendCode(ctx context.Context, job *river.Job[sendCodeArgs]) error {
	code, err := generateCode()
	if err != nil {
		return err
	}
	hasAccount, err := s.storeCode(ctx, job.Args.Email, code)
	if err != nil || !hasAccount {
		return err
	}
	email, err := buildCodeEmail(job.Args.Email, code)
	if err != nil {
		return err
	}
	return notification.SendCredentialEmail(ctx, s.Email, email, code)
}

func generateCode() (string, error) {
	value, err := rand.Int(rand.Reader, big.NewInt(codeValueCount))
	if err != nil {
		return "", fmt.Errorf("generate sign-in code: %w", err)
	}
	return fmt.Sprintf("%0*d", codeLength, value), nil
}

// storeCode replaces the previous code of email. An email without an account gets one too, which is
// never sent, so that a guess runs the same statements for every email.
func (s *Service) storeCode(ctx context.Context, email, code string) (hasAccount bool, err error) {
	codeHash, err := hashCredential(code)
	if err != nil {
		return false, err
	}
	user, hasAccount, err := findSignInUser(ctx, s.Database.Queries, email)
	if err != nil {
		return false, err
	}
	return hasAccount, s.Database.RunTransaction(ctx, func(tx pgx.Tx) error {
		now := s.Clock()
		row := store.UpsertSignInCodeParams{Email: email, CodeHash: codeHash, ExpiresAt: now.Add(codeLifetime)}
		if err := store.New(tx).UpsertSignInCode(ctx, row); err != nil {
			return fmt.Errorf("store sign-in code: %w", err)
		}
		if !hasAccount {
			return nil
		}
		return audit.RecordEntry(ctx, tx, identity.System, audit.Entry{Action: audit.CodeRequest, EntityID: user.ID.String(), At: now})
	})
}

func buildCodeEmail(address, code string) (notification.Email, error) {
	return notification.BuildEmail(address, notification.EmailContent{
		Subject:    "Your Keyhour sign-in code",
		Heading:    "Your sign-in code",
		Paragraphs: []string{fmt.Sprintf("Enter this code in Keyhour. It works once and expires in %.0f minutes.", codeLifetime.Minutes())},
		Code:       code,
		Footnote:   "If you didn't ask for a code, you can ignore this email. Our call center will never ask you for it.",
	})
}
