package showing

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/secret"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/internal/timezone"
)

// LinkState is what a contact's link says about its showing. Its values are part of the API.
type LinkState string

// The states of a link.
const (
	LinkPending   LinkState = "pending"
	LinkAnswered  LinkState = "answered"
	LinkConfirmed LinkState = "confirmed"
	LinkDeclined  LinkState = "declined"
	LinkCancelled LinkState = "cancelled"
	LinkMoved     LinkState = "moved"
	LinkRevoked   LinkState = "revoked"
	LinkPassed    LinkState = "passed"
)

var (
	errTokenExpired = &apperror.Error{Code: apperror.TokenExpired, Message: "This showing has passed."}
	errTokenUsed    = &apperror.Error{Code: apperror.TokenUsed, Message: "You've already answered this request."}
	errTokenVoided  = &apperror.Error{Code: apperror.TokenVoided, Message: "This link is no longer active."}
)

// Link is what the holder of a confirmation token may see.
type Link struct {
	State    LinkState
	Decision store.ConfirmationDecision
	// Showing is nil in the states LinkRevoked and LinkPassed.
	Showing *LinkShowing
	// TokenError is set if the token was already used, voided or expired when it was presented.
	TokenError *apperror.Error
}

// LinkShowing is the part of a showing that a contact may see.
type LinkShowing struct {
	Slot                   Slot
	Listing                store.ListingReference
	Location               *time.Location
	ShowingAgentName       string
	ShowingAgentOfficeName string
	ListingAgentPhone      string
	ReadAt                 time.Time
}

// GetLink returns the state of token to anyone who holds it, or NotFound. It changes nothing.
func (s *Service) GetLink(ctx context.Context, token string) (Link, error) {
	return s.queryLink(ctx, s.Database.Pool, token)
}

// DecideLink records the answer of the contact who holds token, which consumes all their tokens for
// that request. If the result has a TokenError, nothing was recorded. An unknown token is NotFound.
func (s *Service) DecideLink(ctx context.Context, token string, isYes bool) (link Link, err error) {
	err = s.Database.RunTransaction(ctx, func(tx pgx.Tx) error {
		stored, err := queryTokenConfirmation(ctx, tx, token)
		if err != nil {
			return err
		}
		change, err := s.beginChange(ctx, tx, identity.System, stored.ShowingID)
		if err != nil {
			return err
		}
		if link, err = s.queryLink(ctx, tx, token); err != nil || link.TokenError != nil {
			return err
		}
		confirmation, err := change.getConfirmation(ctx, stored.ID)
		if err != nil {
			return err
		}
		if err := change.recordDecision(ctx, confirmation, Decision{IsYes: isYes}); err != nil {
			return err
		}
		link, err = s.queryLink(ctx, tx, token)
		link.TokenError = nil
		return err
	})
	return link, err
}

func (s *Service) queryLink(ctx context.Context, db store.DBTX, token string) (Link, error) {
	confirmation, err := queryTokenConfirmation(ctx, db, token)
	if err != nil {
		return Link{}, err
	}
	record, err := s.queryRecord(ctx, db, identity.System, confirmation.ShowingID)
	if err != nil {
		return Link{}, err
	}
	link := Link{State: getLinkState(record, confirmation), Decision: confirmation.Decision}
	link.TokenError = link.getTokenError()
	if link.State != LinkRevoked && link.State != LinkPassed {
		link.Showing, err = buildLinkShowing(record)
	}
	return link, err
}

func queryTokenConfirmation(ctx context.Context, db store.DBTX, token string) (store.Confirmation, error) {
	confirmation, err := store.New(db).GetConfirmationByToken(ctx, secret.HashToken(token))
	if store.IsNotFound(err) {
		return confirmation, apperror.NewNotFound("link")
	}
	if err != nil {
		return confirmation, fmt.Errorf("get confirmation by token: %w", err)
	}
	return confirmation, nil
}

func getLinkState(record Record, confirmation store.Confirmation) LinkState {
	switch {
	case record.hasStarted():
		return LinkPassed
	case confirmation.IsRevoked:
		return LinkRevoked
	case record.Status == store.ShowingStatusCancelled:
		return LinkCancelled
	case record.Status == store.ShowingStatusDeclined:
		return LinkDeclined
	case confirmation.IsVoided:
		return LinkMoved
	case record.Status == store.ShowingStatusConfirmed:
		return LinkConfirmed
	case confirmation.Decision == store.ConfirmationDecisionYes:
		return LinkAnswered
	default:
		return LinkPending
	}
}

func (l Link) getTokenError() *apperror.Error {
	switch {
	case l.State == LinkPending:
		return nil
	case l.State == LinkPassed:
		return errTokenExpired
	case l.State == LinkRevoked, l.State == LinkMoved, l.Decision == store.ConfirmationDecisionPending:
		return errTokenVoided
	default:
		return errTokenUsed
	}
}

func buildLinkShowing(record Record) (*LinkShowing, error) {
	location, err := timezone.LoadLocation(record.Listing.TimeZone)
	if err != nil {
		return nil, err
	}
	showing := &LinkShowing{
		Slot:                   record.GetSlot(),
		Listing:                record.Listing,
		Location:               location,
		ShowingAgentName:       record.ShowingAgent.Name,
		ShowingAgentOfficeName: record.ShowingAgent.OfficeName,
		ReadAt:                 record.now,
	}
	if record.ListingAgent != nil {
		showing.ListingAgentPhone = record.ListingAgent.Phone
	}
	return showing, nil
}
