package client

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/notification"
	"github.com/keyhour/keyhour/server/internal/secret"
	"github.com/keyhour/keyhour/server/internal/store"
)

type sendInviteArgs struct {
	InviteID uuid.UUID `json:"inviteId"`
}

func (sendInviteArgs) Kind() string { return "send_invite" }

// sendInvite creates a token per attempt, so that no token is stored in the job.
func (s *Service) sendInvite(ctx context.Context, job *river.Job[sendInviteArgs]) error {
	inviteID := job.Args.InviteID
	invite, err := s.loadInvite(ctx, s.Database.Queries, inviteID)
	if _, isUnusable := errors.AsType[*apperror.Error](err); isUnusable {
		return nil
	}
	if err != nil {
		return err
	}
	token, tokenHash := secret.GenerateToken()
	if err := s.Database.InsertInviteToken(ctx, store.InsertInviteTokenParams{TokenHash: tokenHash, InviteID: inviteID}); err != nil {
		return fmt.Errorf("insert token of invite %s: %w", inviteID, err)
	}
	email, err := buildInviteEmail(invite, s.Config.PublicURL+"/invite/"+token)
	if err != nil {
		return err
	}
	return notification.SendCredentialEmail(ctx, s.Email, email, token)
}

func buildInviteEmail(invite Invite, inviteURL string) (notification.Email, error) {
	return notification.BuildEmail(invite.Link.Email, notification.EmailContent{
		Subject:     invite.Agent.Name + " invited you to Keyhour",
		Heading:     invite.FormatHeading(),
		Paragraphs:  []string{"Hi " + invite.Link.Name + ",", invite.FormatMessage()},
		ButtonLabel: "Open your invite",
		ButtonURL:   inviteURL,
		Footnote:    "Open this link on your phone. It works once and expires in 14 days, so please don't forward it.",
	})
}

// FormatHeading returns the heading of the invite's email and page.
func (i Invite) FormatHeading() string {
	if i.Link.Kind == store.ClientKindSeller {
		return "See how your home is doing"
	}
	return "Follow your home search"
}

// FormatMessage returns the sentence that says who sent the invite and what it is for.
func (i Invite) FormatMessage() string {
	if i.Link.Kind == store.ClientKindSeller {
		return fmt.Sprintf("%s invited you to follow the showings at %s and read what buyers think.", i.Agent.Name, i.Link.Address)
	}
	return i.Agent.Name + " invited you to see your showings and tours, with their times and a map."
}
