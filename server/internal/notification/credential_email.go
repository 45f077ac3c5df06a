package notification

import (
	"context"
	"errors"

	"github.com/riverqueue/river"

	"github.com/keyhour/keyhour/server/internal/secret"
)

// SendCredentialEmail sends an email that contains credential, and returns the result of the calling
// job. The error omits credential, and cancels the job if it is ErrRejected.
func SendCredentialEmail(ctx context.Context, sender EmailSender, email Email, credential string) error {
	err := secret.RedactError(sender.Send(ctx, email), credential)
	if errors.Is(err, ErrRejected) {
		return river.JobCancel(err)
	}
	return err
}
