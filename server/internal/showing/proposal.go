package showing

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/audit"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/notification"
	"github.com/keyhour/keyhour/server/internal/store"
)

// Proposal is another time that waits for the other agent's answer.
type Proposal struct {
	Slot         Slot
	ProposerName string
	IsOwn        bool

	isFromShowingAgent bool
}

// buildProposal returns nil once either start has passed or the proposer has lost the listing.
func buildProposal(record Record, managers []store.Agent) *Proposal {
	if record.ProposedBy == nil || !record.isUpcoming() || record.ProposedStartAt.Before(record.now) {
		return nil
	}
	proposer := findAgent(append([]store.Agent{record.ShowingAgent}, managers...), *record.ProposedBy)
	if proposer == nil {
		return nil
	}
	return &Proposal{
		Slot:               NewSlot(*record.ProposedStartAt, *record.ProposedEndAt),
		ProposerName:       proposer.Name,
		IsOwn:              proposer.ID == record.actor.AgentID,
		isFromShowingAgent: proposer.ID == record.ShowingAgentID,
	}
}

// ProposeTime lets either agent offer slot before the start, in place of any earlier proposal. It
// reserves nothing. An unavailable slot gives the slot validator's error.
func (s *Service) ProposeTime(ctx context.Context, actor identity.Actor, showingID uuid.UUID, slot Slot) (Details, error) {
	return s.runChange(ctx, actor, showingID, func(change showingChange) error {
		if err := change.RequireAction(ActionPropose); err != nil {
			return err
		}
		if slot.Equal(change.GetSlot()) {
			return apperror.NewInvalidField("start", "The showing is already at this time.")
		}
		if isRetry := change.hasProposalFromOwnSide() && slot.Equal(change.Proposal.Slot); isRetry {
			return nil
		}
		if err := change.validateMove(ctx, change.tx, change.lockedListing, change.buildMove(slot)); err != nil {
			return err
		}
		proposal := store.SetShowingProposalParams{ID: change.ID, ProposedBy: &actor.AgentID, StartAt: &slot.Start, EndAt: new(slot.GetEnd())}
		if err := store.New(change.tx).SetShowingProposal(ctx, proposal); err != nil {
			return fmt.Errorf("set proposal of showing %s: %w", change.ID, err)
		}
		return change.recordProposalEvent(ctx, slot, store.HistoryKindProposed, audit.ProposalCreate, notification.KindProposed)
	})
}

// DecideProposal lets the other agent accept or decline a proposal, and its proposer withdraw it with
// a no. It returns InvalidStatus if there is no proposal or its start is not the expected one, and
// the slot validator's error if an accepted time has become unavailable.
func (s *Service) DecideProposal(ctx context.Context, actor identity.Actor, showingID uuid.UUID, decision Decision) (Details, error) {
	return s.runChange(ctx, actor, showingID, func(change showingChange) error {
		if change.Proposal == nil {
			return apperror.New(apperror.InvalidStatus, "This proposal is no longer open.")
		}
		if err := decision.requireStart(change.Proposal.Slot.Start); err != nil {
			return err
		}
		switch {
		case decision.IsYes && change.AllowsAction(ActionAcceptProposal):
			return change.acceptProposal(ctx)
		case !decision.IsYes && change.AllowsAction(ActionDeclineProposal):
			return change.removeProposal(ctx, store.HistoryKindProposalDeclined, notification.KindProposalDeclined)
		case !decision.IsYes && change.AllowsAction(ActionWithdrawProposal):
			return change.removeProposal(ctx, store.HistoryKindProposalWithdrawn, notification.KindProposalWithdrawn)
		default:
			return apperror.New(apperror.Forbidden, "Only the other agent can accept this proposal.")
		}
	})
}

func (c showingChange) acceptProposal(ctx context.Context) error {
	// The listing agent either proposed this time or is accepting it.
	return c.applyMove(ctx, plannedMove{
		slot: c.Proposal.Slot, requestedAt: c.now, hasListingAgentYes: true,
		historyKind: store.HistoryKindProposalAccepted, auditAction: audit.ProposalAccept,
	})
}

func (c showingChange) removeProposal(ctx context.Context, historyKind store.HistoryKind, noticeKind notification.Kind) error {
	if err := store.New(c.tx).SetShowingProposal(ctx, store.SetShowingProposalParams{ID: c.ID}); err != nil {
		return fmt.Errorf("remove proposal of showing %s: %w", c.ID, err)
	}
	return c.recordProposalEvent(ctx, c.Proposal.Slot, historyKind, audit.ProposalDecline, noticeKind)
}

func (c showingChange) recordProposalEvent(ctx context.Context, slot Slot, historyKind store.HistoryKind, action audit.Action, noticeKind notification.Kind) error {
	event := notification.ShowingEvent{Kind: noticeKind, ProposedStart: slot.Start, ProposedEnd: slot.GetEnd()}
	return c.recordEvent(ctx, historyEntry{Kind: historyKind, StartAt: &slot.Start}, action, event)
}
