package showing

import (
	"slices"
	"time"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/store"
)

// Action is something that an agent can do with a showing. Its values are part of the API.
type Action string

// The actions on a showing.
const (
	ActionApprove          Action = "approve"
	ActionDecline          Action = "decline"
	ActionReschedule       Action = "reschedule"
	ActionPropose          Action = "propose"
	ActionAcceptProposal   Action = "acceptProposal"
	ActionDeclineProposal  Action = "declineProposal"
	ActionWithdrawProposal Action = "withdrawProposal"
	ActionCancel           Action = "cancel"
	ActionReportLate       Action = "reportLate"
	ActionFinish           Action = "finish"
	ActionMarkNoShow       Action = "markNoShow"
	ActionGiveFeedback     Action = "giveFeedback"
	ActionViewFeedback     Action = "viewFeedback"
	ActionViewAccessNotes  Action = "viewAccessNotes"
	ActionMessage          Action = "message"
)

// overrunAllowance is how long after the end the showing agent may still be at the home.
const overrunAllowance = time.Hour

// actionRule decides both whether a response offers an action and whether a request for it succeeds.
type actionRule struct {
	isPermitted func(Record) bool
	isAvailable func(Record) bool
}

var actionRules = map[Action]actionRule{
	ActionApprove:          {Record.isListingSide, Record.needsListingAgentAnswer},
	ActionDecline:          {Record.isListingSide, Record.needsListingAgentAnswer},
	ActionReschedule:       {Record.isShowingSide, Record.isUpcoming},
	ActionPropose:          {Record.hasOtherSide, Record.isUpcoming},
	ActionAcceptProposal:   {Record.isParticipant, Record.hasProposalFromOtherSide},
	ActionDeclineProposal:  {Record.isParticipant, Record.hasProposalFromOtherSide},
	ActionWithdrawProposal: {Record.isParticipant, Record.hasProposalFromOwnSide},
	ActionCancel:           {Record.isParticipant, Record.isUpcoming},
	ActionReportLate:       {Record.isShowingSide, Record.isVisitExpected},
	ActionFinish:           {excludeOperators(Record.isShowingSide), Record.isVisitInProgress},
	ActionMarkNoShow:       {excludeOperators(Record.isParticipant), Record.isAwaitingFeedback},
	ActionGiveFeedback:     {Record.isShowingSide, Record.isAwaitingFeedback},
	ActionViewFeedback:     {Record.isParticipant, func(r Record) bool { return r.HasFeedback }},
	ActionViewAccessNotes:  {excludeOperators(Record.hasHomeAccess), isAlwaysAvailable},
	ActionMessage:          {Record.isParticipant, isAlwaysAvailable},
}

// RequireAction returns Forbidden if the actor may not do action, and InvalidStatus if the state of
// the showing does not allow it.
func (r Record) RequireAction(action Action) error {
	rule := actionRules[action]
	if !rule.isPermitted(r) {
		return apperror.New(apperror.Forbidden, "You can't do this for this showing.")
	}
	if !rule.isAvailable(r) {
		return r.newStatusError()
	}
	return nil
}

// AllowsAction reports whether RequireAction succeeds.
func (r Record) AllowsAction(action Action) bool {
	rule := actionRules[action]
	return rule.isPermitted(r) && rule.isAvailable(r)
}

// ListAllowedActions returns what the actor can do now, in alphabetical order.
func (r Record) ListAllowedActions() []Action {
	var actions []Action
	for action := range actionRules {
		if r.AllowsAction(action) {
			actions = append(actions, action)
		}
	}
	slices.Sort(actions)
	return actions
}

func excludeOperators(isPermitted func(Record) bool) func(Record) bool {
	return func(r Record) bool { return !r.actor.IsOperatorForAgent() && isPermitted(r) }
}

func isAlwaysAvailable(Record) bool { return true }

func (r Record) isListingSide() bool { return r.IsListingAgent }
func (r Record) isShowingSide() bool { return r.IsShowingAgent }
func (r Record) isParticipant() bool { return r.IsShowingAgent || r.IsListingAgent }
func (r Record) hasOtherSide() bool  { return r.IsShowingAgent != r.IsListingAgent }
func (r Record) hasStarted() bool    { return !r.now.Before(r.StartAt) }

func (r Record) isActive() bool {
	return r.Status == store.ShowingStatusRequested || r.Status == store.ShowingStatusConfirmed
}

func (r Record) isUpcoming() bool {
	return r.isActive() && !r.hasStarted()
}

func (r Record) needsListingAgentAnswer() bool {
	return r.Status == store.ShowingStatusRequested && r.isAwaitingListingAgent
}

func (r Record) hasProposalFromOwnSide() bool {
	return r.Proposal != nil && r.Proposal.isFromShowingAgent == r.IsShowingAgent
}

func (r Record) hasProposalFromOtherSide() bool {
	return r.Proposal != nil && !r.hasProposalFromOwnSide()
}

func (r Record) isVisitExpected() bool {
	return r.isActive() && r.FinishedAt == nil
}

func (r Record) getAccessEnd() time.Time {
	return r.EndAt.Add(overrunAllowance)
}

func (r Record) isAccessGranted() bool {
	return r.storedStatus == store.ShowingStatusConfirmed && r.now.Before(r.getAccessEnd())
}

func (r Record) hasHomeAccess() bool {
	return r.IsListingAgent || (r.IsShowingAgent && r.isAccessGranted())
}

func (r Record) isVisitInProgress() bool {
	return r.isAccessGranted() && r.hasStarted() && r.FinishedAt == nil && !r.IsNoShow
}

func (r Record) isAwaitingFeedback() bool {
	return r.Status == store.ShowingStatusCompleted && !r.IsNoShow && !r.HasFeedback
}

func (r Record) newStatusError() error {
	return apperror.New(apperror.InvalidStatus, r.describeState())
}

func (r Record) describeState() string {
	switch {
	case r.isExpired():
		return "This request expired before it was answered."
	case r.Status == store.ShowingStatusCancelled:
		return "This showing was cancelled."
	case r.Status == store.ShowingStatusDeclined:
		return "This request was declined."
	case r.IsNoShow:
		return "This showing didn't happen."
	case r.HasFeedback:
		return "This showing already has feedback."
	case r.Status == store.ShowingStatusCompleted:
		return "This showing has ended."
	case r.FinishedAt != nil:
		return "This showing was marked as finished."
	case r.hasStarted():
		return "This showing is in progress."
	case r.Status == store.ShowingStatusConfirmed:
		return "This showing is confirmed and hasn't started yet."
	case r.isAwaitingListingAgent:
		return "This request is waiting for the listing agent."
	default:
		return "This request is approved and waiting for the owner or occupant."
	}
}

func (r Record) isExpired() bool {
	return r.CancelReason != nil && *r.CancelReason == store.CancelReasonExpired
}
