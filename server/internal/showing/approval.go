package showing

import (
	"context"
	"fmt"

	"github.com/keyhour/keyhour/server/internal/store"
)

// approval is the set of confirmations that a requested time needs.
type approval []store.InsertConfirmationParams

func (a approval) getStatus() store.ShowingStatus {
	for _, confirmation := range a {
		if confirmation.Decision == store.ConfirmationDecisionPending {
			return store.ShowingStatusRequested
		}
	}
	return store.ShowingStatusConfirmed
}

// planApproval applies the listing's approval mode. It writes nothing.
func (c showingChange) planApproval(ctx context.Context, hasListingAgentYes bool) (approval, error) {
	if c.lockedListing.ApprovalMode == store.ApprovalModeAuto {
		return approval{}, nil
	}
	listingAgent := store.InsertConfirmationParams{Party: store.ConfirmationPartyListingAgent, Decision: store.ConfirmationDecisionPending}
	if hasListingAgentYes {
		listingAgent.Decision, listingAgent.DecidedAt = store.ConfirmationDecisionYes, &c.now
	}
	confirmations := approval{listingAgent}
	if c.lockedListing.ApprovalMode == store.ApprovalModeAgent {
		return confirmations, nil
	}

	contactIDs, err := store.New(c.tx).ListMustConfirmContactIDs(ctx, c.MLSNumber)
	if err != nil {
		return nil, fmt.Errorf("list contacts who must confirm on listing %s: %w", c.MLSNumber, err)
	}
	for _, contactID := range contactIDs {
		confirmations = append(confirmations, store.InsertConfirmationParams{
			Party: store.ConfirmationPartyContact, ContactID: &contactID, Decision: store.ConfirmationDecisionPending,
		})
	}
	return confirmations, nil
}

// startApproval stores confirmations for a showing whose row already has slot and their status.
func (c showingChange) startApproval(ctx context.Context, confirmations approval, slot Slot) error {
	for _, confirmation := range confirmations {
		confirmation.ID, confirmation.ShowingID = store.GenerateID(), c.ID
		if err := store.New(c.tx).InsertConfirmation(ctx, confirmation); err != nil {
			return fmt.Errorf("insert %s confirmation of showing %s: %w", confirmation.Party, c.ID, err)
		}
	}
	if confirmations.getStatus() == store.ShowingStatusConfirmed {
		return c.addHistory(ctx, historyEntry{Kind: store.HistoryKindConfirmed})
	}
	return c.scheduleExpiry(ctx, slot.Start)
}
