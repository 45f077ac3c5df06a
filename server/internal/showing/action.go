package showing

import (
	"slices"

	"github.com/keyhour/keyhour/server/internal/apperror"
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
	ActionViewFeedback:     {Record.isParticipant, func(record Record) bool { return record.HasFeedback }},
	ActionViewAccessNotes:  {excludeOperators(Record.canViewAccessNotes), isAlwaysAvailable},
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
	return func(record Record) bool { return !record.actor.IsOperatorForAgent() && isPermitted(record) }
}

func isAlwaysAvailable(Record) bool { return true }
