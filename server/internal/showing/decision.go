package showing

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/audit"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/notification"
	"github.com/keyhour/keyhour/server/internal/store"
)

var errAnswerNotNeeded = apperror.New(apperror.InvalidStatus, "This answer is no longer needed.")

// Decision is an answer to a request or to a proposal.
type Decision struct {
	IsYes bool
	// Reason is stored when a request is declined.
	Reason string
	// ExpectedStart, if set, is the start that the person saw.
	ExpectedStart *time.Time
}

func (d Decision) requireStart(start time.Time) error {
	if d.ExpectedStart != nil && !d.ExpectedStart.Equal(start) {
		return apperror.New(apperror.InvalidStatus, "The time has changed. Check the new time before you answer.")
	}
	return nil
}

// DecideShowing records the listing agent's answer. It returns Forbidden to the showing agent, and
// InvalidStatus if the request does not wait for that answer or its start is not the expected one.
func (s *Service) DecideShowing(ctx context.Context, actor identity.Actor, showingID uuid.UUID, decision Decision) (Details, error) {
	return s.runChange(ctx, actor, showingID, func(change showingChange) error {
		action := ActionDecline
		if decision.IsYes {
			action = ActionApprove
		}
		if err := change.RequireAction(action); err != nil {
			return err
		}
		confirmation, err := change.findConfirmation(ctx, func(confirmation Confirmation) bool {
			return confirmation.Party == store.ConfirmationPartyListingAgent
		})
		if err != nil {
			return err
		}
		return change.recordDecision(ctx, confirmation, decision)
	})
}

func (c showingChange) getConfirmation(ctx context.Context, confirmationID uuid.UUID) (Confirmation, error) {
	return c.findConfirmation(ctx, func(confirmation Confirmation) bool { return confirmation.ID == confirmationID })
}

// findConfirmation searches the confirmations that are not voided.
func (c showingChange) findConfirmation(ctx context.Context, isMatch func(Confirmation) bool) (Confirmation, error) {
	confirmations, err := store.New(c.tx).ListCurrentConfirmations(ctx, []uuid.UUID{c.ID})
	if err != nil {
		return Confirmation{}, fmt.Errorf("list confirmations of showing %s: %w", c.ID, err)
	}
	index := slices.IndexFunc(confirmations, isMatch)
	if index < 0 {
		return Confirmation{}, errAnswerNotNeeded
	}
	return confirmations[index], nil
}

func (c showingChange) recordDecision(ctx context.Context, confirmation Confirmation, decision Decision) error {
	if err := decision.requireStart(c.StartAt); err != nil {
		return err
	}
	if decision.IsYes {
		return c.recordYes(ctx, confirmation)
	}
	return c.recordNo(ctx, confirmation, strings.TrimSpace(decision.Reason))
}

func (c showingChange) recordYes(ctx context.Context, confirmation Confirmation) error {
	historyKind := store.HistoryKindApproved
	if confirmation.Party == store.ConfirmationPartyContact {
		historyKind = store.HistoryKindContactConfirmed
	}
	if err := c.saveAnswer(ctx, confirmation, store.ConfirmationDecisionYes, historyKind); err != nil {
		return err
	}
	if err := c.confirmIfAnswered(ctx); err != nil {
		return err
	}
	return c.reportAnswer(ctx, confirmation, audit.ShowingApprove, notification.KindApproved)
}

func (c showingChange) recordNo(ctx context.Context, confirmation Confirmation, reason string) error {
	if err := c.saveAnswer(ctx, confirmation, store.ConfirmationDecisionNo, store.HistoryKindDeclined); err != nil {
		return err
	}
	if err := c.setStatus(ctx, store.SetShowingStatusParams{Status: store.ShowingStatusDeclined, DeclineReason: reason}); err != nil {
		return err
	}
	return c.reportAnswer(ctx, confirmation, audit.ShowingDecline, notification.KindDeclined)
}

func (c showingChange) reportAnswer(ctx context.Context, confirmation Confirmation, action audit.Action, kind notification.Kind) error {
	if confirmation.Party == store.ConfirmationPartyListingAgent {
		return c.auditAndNotify(ctx, action, notification.ShowingEvent{Kind: kind})
	}
	if err := c.addAuditEntry(ctx, c.tx, action); err != nil {
		return err
	}
	// No agent is the actor, so the listing agent learns the outcome also when an operator took the call.
	event := notification.ShowingEvent{ShowingID: c.ID, Kind: kind, ContactID: confirmation.ContactID}
	if err := c.service.Notifications.EnqueueShowingEvent(ctx, c.tx, identity.System, event); err != nil {
		return err
	}
	return c.service.Notifications.NotifyOperatorAction(ctx, c.tx, c.actor, notification.OperatorAction{
		Description: "recorded an answer from " + confirmation.ContactName, MLSNumber: c.MLSNumber,
	})
}

func (c showingChange) saveAnswer(ctx context.Context, confirmation Confirmation, answer store.ConfirmationDecision, historyKind store.HistoryKind) error {
	update := store.SetConfirmationDecisionParams{ID: confirmation.ID, Decision: answer, DecidedAt: c.now}
	if err := store.New(c.tx).SetConfirmationDecision(ctx, update); err != nil {
		return fmt.Errorf("set confirmation %s to %s: %w", confirmation.ID, answer, err)
	}
	return c.addHistory(ctx, historyEntry{Kind: historyKind, ContactKind: confirmation.ContactKind, ContactName: confirmation.ContactName})
}

func (c showingChange) confirmIfAnswered(ctx context.Context) error {
	hasRequiredAnswer, err := store.New(c.tx).HasRequiredAnswer(ctx, c.ID)
	if err != nil {
		return fmt.Errorf("check required answers of showing %s: %w", c.ID, err)
	}
	if hasRequiredAnswer {
		return nil
	}
	if err := c.setStatus(ctx, store.SetShowingStatusParams{Status: store.ShowingStatusConfirmed}); err != nil {
		return err
	}
	return c.addHistory(ctx, historyEntry{Kind: store.HistoryKindConfirmed})
}
