package notification

import (
	"cmp"
	"fmt"
	"time"

	"github.com/keyhour/keyhour/server/internal/plaintext"
	"github.com/keyhour/keyhour/server/internal/store"
)

const undecidedSentence = "We'll tell you as soon as it's decided."

var cancellationCauses = map[store.CancelReason]string{
	store.CancelReasonExpired:          "It wasn't answered in time.",
	store.CancelReasonBlocked:          "The listing agent blocked that time.",
	store.CancelReasonListingPending:   "The listing is now pending.",
	store.CancelReasonListingSold:      "The home has sold.",
	store.CancelReasonListingWithdrawn: "The listing is off the market.",
	store.CancelReasonAgentDeactivated: "The showing agent is no longer available.",
}

func (c change) composeForAgent(to recipient) wording {
	showing, timeText := c.showing, c.showing.formatTime()
	switch c.Kind {
	case KindAnswerReminder:
		return wording{"Request waiting for you", fmt.Sprintf("%s asked for %s. Please approve or decline.", showing.ShowingAgentName, timeText)}
	case KindStartReminder:
		return wording{"Showing reminder", fmt.Sprintf("Your showing is %s. If you're running late, let them know in the app.", timeText)}
	case KindLate:
		return wording{"Running late", showing.describeDelay(showing.ShowingAgentName)}
	case KindFinished:
		return wording{"Showing finished", fmt.Sprintf("%s finished the showing on %s. We'll ask them for feedback.", showing.ShowingAgentName, timeText)}
	case KindNoShow:
		return wording{"Showing didn't happen", fmt.Sprintf("%s says the showing on %s didn't happen. Message them if that's not right.", showing.ActorName, timeText)}
	case KindMessage:
		return wording{"Message from " + showing.ActorName, c.Text}
	case KindFeedbackRequested:
		return wording{"How did it go?", fmt.Sprintf("Please give feedback on your showing on %s. It takes a few taps.", timeText)}
	case KindFeedbackReceived:
		return wording{"New feedback", fmt.Sprintf("Interest %d · Price %d · Condition %d, from %s's showing on %s.",
			*showing.InterestRating, *showing.PriceRating, *showing.ConditionRating, showing.ShowingAgentName, timeText)}
	case KindListingPending:
		return wording{"Listing went pending", fmt.Sprintf("The showing on %s was kept. Cancel it if it's no longer needed.", timeText)}
	case KindContactUnreachable:
		return wording{"We couldn't reach " + c.Text, fmt.Sprintf("Our notice about the showing on %s didn't get through. Please call them and check their phone and email.", timeText)}
	case KindProposed, KindProposalDeclined, KindProposalWithdrawn:
		return c.composeProposal()
	default:
		if to.ID == showing.ShowingAgentID {
			return c.composeStatusForShowingAgent()
		}
		return c.composeStatusForListingAgent(to)
	}
}

func (c change) composeStatusForShowingAgent() wording {
	showing, timeText := c.showing, c.showing.formatTime()
	nextStep := undecidedSentence
	if showing.Status == store.ShowingStatusConfirmed {
		nextStep = "Check the showing instructions before you go."
	}
	switch c.Kind {
	case KindRequested:
		return wording{"Showing requested", fmt.Sprintf("%s requested %s for you. %s", cmp.Or(showing.ActorName, "We"), timeText, nextStep)}
	case KindConfirmed:
		return wording{"Showing confirmed", fmt.Sprintf("You're all set for %s. %s", timeText, nextStep)}
	case KindRescheduled:
		return wording{"Showing rescheduled", fmt.Sprintf("Your showing %s. %s", c.describeMove(), nextStep)}
	case KindDeclined:
		body := fmt.Sprintf("Your request for %s was declined. You can ask for another time.", timeText)
		return wording{"Showing declined", plaintext.JoinNonEmpty(" ", body, formatQuote("Reason", showing.DeclineReason))}
	case KindExpired:
		return wording{"Request expired", fmt.Sprintf("Your request for %s wasn't answered in time, so please don't go. You can ask for another time.", timeText)}
	default:
		return showing.composeCancellation(fmt.Sprintf("Your showing on %s was cancelled, so please don't go.", timeText))
	}
}

func (c change) composeStatusForListingAgent(to recipient) wording {
	showing, timeText, agentName := c.showing, c.showing.formatTime(), c.showing.ShowingAgentName
	nextStep := undecidedSentence
	if c.isAnswerRequested(to) {
		nextStep = "Please approve or decline."
	} else if showing.Status == store.ShowingStatusConfirmed {
		nextStep = "There's nothing you need to do."
	}
	switch c.Kind {
	case KindRequested:
		return wording{"New showing request", fmt.Sprintf("%s asks for %s. %s", agentName, timeText, nextStep)}
	case KindConfirmed:
		return wording{"Showing confirmed", fmt.Sprintf("%s is booked for %s. %s", agentName, timeText, nextStep)}
	case KindRescheduled:
		return wording{"Showing rescheduled", fmt.Sprintf("%s's showing %s. %s", agentName, c.describeMove(), nextStep)}
	case KindDeclined:
		body := fmt.Sprintf("%s's request for %s was declined. You can message them about another time.", agentName, timeText)
		return wording{"Showing declined", plaintext.JoinNonEmpty(" ", body, formatQuote("Reason", showing.DeclineReason))}
	case KindExpired:
		return wording{"Request expired", fmt.Sprintf("%s's request for %s wasn't answered in time. You can message them about another time.", agentName, timeText)}
	default:
		return showing.composeCancellation(fmt.Sprintf("%s's showing on %s was cancelled, so nobody is coming.", agentName, timeText))
	}
}

func (c change) composeProposal() wording {
	actorName, timeText := c.showing.ActorName, c.showing.formatTime()
	proposedTime := formatTimeRange(c.ProposedStart, c.ProposedEnd, c.showing.location)
	switch c.Kind {
	case KindProposed:
		return wording{"New time proposed", fmt.Sprintf("%s suggests %s instead of %s. Please accept or decline.", actorName, proposedTime, timeText)}
	case KindProposalDeclined:
		return wording{"Proposed time declined", fmt.Sprintf("%s can't do %s. The time stays %s.", actorName, proposedTime, timeText)}
	default:
		return wording{"Proposed time withdrawn", fmt.Sprintf("%s no longer suggests %s. The time stays %s.", actorName, proposedTime, timeText)}
	}
}

func (s snapshot) composeCancellation(summary string) wording {
	cause := s.describeCancellationCause()
	if cause == "" && s.ActorName != "" {
		cause = s.ActorName + " called it off."
	}
	return wording{"Showing cancelled", plaintext.JoinNonEmpty(" ", summary, cause, formatQuote("Note", s.CancelNote))}
}

func composeOperatorAction(operatorName string, action OperatorAction, supportPhone string) wording {
	summary, outcome := fmt.Sprintf("%s at the call center %s for you", operatorName, action.Description), ""
	if action.change != nil {
		summary += " (" + action.change.showing.formatTime() + ")"
		outcome = action.change.describeOutcome()
	}
	warning := fmt.Sprintf("If you didn't ask for this, call us at %s.", formatPhone(supportPhone))
	return wording{"Done for you by phone", plaintext.JoinNonEmpty(" ", summary+".", outcome, warning)}
}

func (c change) describeOutcome() string {
	switch {
	case !c.Kind.isBooking() && c.Kind != KindApproved:
		return ""
	case c.showing.Status == store.ShowingStatusConfirmed:
		return "It's confirmed."
	default:
		return undecidedSentence
	}
}

func (s snapshot) describeCancellationCause() string {
	if s.CancelReason == nil {
		return ""
	}
	return cancellationCauses[*s.CancelReason]
}

func (s snapshot) describeDelay(agentName string) string {
	arrival := formatStart(s.StartAt.Add(time.Duration(s.DelayMin)*time.Minute), s.location)
	return fmt.Sprintf("%s is running about %d minutes late. Expect them around %s.", agentName, s.DelayMin, arrival)
}

func (c change) describeMove() string {
	move := "moved to " + c.showing.formatTime()
	if c.PreviousStart.IsZero() || c.PreviousStart.Equal(c.showing.StartAt) {
		return move
	}
	return fmt.Sprintf("%s (it was %s)", move, formatStart(c.PreviousStart, c.showing.location))
}
