package notification

import (
	"fmt"

	"github.com/keyhour/keyhour/server/internal/plaintext"
	"github.com/keyhour/keyhour/server/internal/store"
)

// composeForContact names no agent and quotes no reason, because agents write those for each other.
func (c change) composeForContact(to recipient) wording {
	showing, timeText := c.showing, c.showing.formatTime()
	nextStep := undecidedSentence
	if c.isAnswerRequested(to) {
		nextStep = "Does that work for you?"
	} else if showing.Status == store.ShowingStatusConfirmed {
		nextStep = "Please have the home ready by then."
	}
	switch c.Kind {
	case KindRequested:
		return wording{"Showing request", fmt.Sprintf("An agent would like to show your home on %s. %s", timeText, nextStep)}
	case KindAnswerReminder:
		return wording{"Request waiting for you", fmt.Sprintf("An agent is still hoping to show your home on %s. %s", timeText, nextStep)}
	case KindConfirmed:
		return wording{"Showing confirmed", fmt.Sprintf("An agent will show your home on %s. %s", timeText, nextStep)}
	case KindRescheduled:
		return wording{"Showing rescheduled", fmt.Sprintf("The showing %s. %s", c.describeMove(), nextStep)}
	case KindStartReminder:
		return wording{"Showing reminder", fmt.Sprintf("Your showing is coming up: %s. %s", timeText, nextStep)}
	case KindLate:
		return wording{"Running late", showing.describeDelay("The agent")}
	case KindFinished:
		return wording{"Showing finished", fmt.Sprintf("The showing on %s is over, so you can come home. Thank you!", timeText)}
	case KindDeclined:
		return wording{"Showing declined", fmt.Sprintf("The request for %s was declined, so nobody is coming.", timeText)}
	case KindExpired:
		return wording{"Request expired", fmt.Sprintf("The request for %s wasn't answered in time, so nobody is coming.", timeText)}
	default:
		summary := fmt.Sprintf("The showing on %s was cancelled, so nobody is coming.", timeText)
		return wording{"Showing cancelled", plaintext.JoinNonEmpty(" ", summary, showing.describeCancellationCause())}
	}
}
