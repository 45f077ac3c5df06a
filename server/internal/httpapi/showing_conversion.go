package httpapi

import (
	"cmp"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/showing"
)

func convertShowingFilter(parameters openapi.ListShowingsParams) showing.Filter {
	filter := showing.Filter{MLSNumber: parameters.MLSNumber}
	if parameters.View != nil {
		filter.View = showing.View(*parameters.View)
	}
	if parameters.Role != nil {
		filter.Role = showing.Role(*parameters.Role)
	}
	if parameters.Date != nil {
		filter.Date = &parameters.Date.Time
	}
	return filter
}

func convertShowingTimeInput(input openapi.ShowingTimeInput) showing.Slot {
	return showing.Slot{Start: input.Start.Time(), DurationMin: int(input.DurationMin)}
}

func convertDecisionInput(input openapi.DecisionInput) showing.Decision {
	decision := showing.Decision{IsYes: input.Decision == openapi.DecisionYes, Reason: input.Reason}
	if input.ExpectedStart != nil {
		decision.ExpectedStart = new(input.ExpectedStart.Time())
	}
	return decision
}

func convertShowing(details showing.Details) openapi.Showing {
	return openapi.Showing{
		ID:                      details.ID,
		MLSNumber:               details.MLSNumber,
		Listing:                 convertListingReference(details.Listing),
		ShowingAgentID:          details.ShowingAgentID,
		ShowingAgent:            convertAgent(details.ShowingAgent),
		ListingAgent:            convertOptional(details.ListingAgent, convertAgent),
		IsShowingAgent:          details.IsShowingAgent,
		IsListingAgent:          details.IsListingAgent,
		BuyerClientID:           details.BuyerClientID,
		BuyerName:               details.BuyerName,
		TourID:                  details.TourID,
		Start:                   details.StartAt,
		End:                     details.EndAt,
		DurationMin:             openapi.DurationMin(details.GetSlot().DurationMin),
		Status:                  openapi.ShowingStatus(details.Status),
		DeclineReason:           details.DeclineReason,
		CancelReason:            (*openapi.CancelReason)(details.CancelReason),
		CancelNote:              details.CancelNote,
		DelayMin:                details.DelayMin,
		FinishedAt:              details.FinishedAt,
		IsNoShow:                details.IsNoShow,
		Proposal:                convertOptional(details.Proposal, convertProposal),
		Confirmations:           convertSlice(details.Confirmations, convertConfirmation),
		UnreachableContactNames: append([]string{}, details.UnreachableContactNames...),
		History:                 convertSlice(details.History, convertHistoryEntry),
		AllowedActions:          convertSlice(details.ListAllowedActions(), convertShowingAction),
		CreatedBy:               details.CreatedBy,
		CreatedAt:               details.CreatedAt,
	}
}

func convertShowingAction(action showing.Action) openapi.ShowingAction {
	return openapi.ShowingAction(action)
}

func convertProposal(proposal showing.Proposal) openapi.Proposal {
	return openapi.Proposal{Start: proposal.Slot.Start, End: proposal.Slot.GetEnd(), ProposerName: proposal.ProposerName, IsOwn: proposal.IsOwn}
}

func convertConfirmation(confirmation showing.Confirmation) openapi.Confirmation {
	return openapi.Confirmation{
		ID:          confirmation.ID,
		Party:       openapi.ConfirmationParty(confirmation.Party),
		ContactKind: (*openapi.ContactKind)(confirmation.ContactKind),
		Name:        confirmation.ContactName,
		Decision:    openapi.ConfirmationDecision(confirmation.Decision),
		DecidedAt:   confirmation.DecidedAt,
	}
}

func convertHistoryEntry(entry showing.HistoryEntry) openapi.HistoryEntry {
	return openapi.HistoryEntry{
		Kind:         openapi.HistoryKind(entry.Kind),
		At:           entry.At,
		ActorName:    cmp.Or(entry.AgentName, entry.ContactName),
		IsOwn:        entry.IsOwn,
		ContactKind:  (*openapi.ContactKind)(entry.ContactKind),
		OperatorName: entry.OperatorName,
		Start:        entry.StartAt,
		DelayMin:     entry.DelayMin,
	}
}
