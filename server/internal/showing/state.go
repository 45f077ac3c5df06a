package showing

import (
	"time"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/store"
)

// accessGracePeriod is how long after the end the showing agent can still read the access notes and finish.
const accessGracePeriod = time.Hour

func (r Record) isListingSide() bool { return r.IsListingAgent }

func (r Record) isShowingSide() bool { return r.IsShowingAgent }

func (r Record) isParticipant() bool { return r.IsShowingAgent || r.IsListingAgent }

func (r Record) hasOtherSide() bool { return r.IsShowingAgent != r.IsListingAgent }

func (r Record) hasStarted() bool { return !r.now.Before(r.StartAt) }

func (r Record) isActive() bool {
	return r.Status == store.ShowingStatusRequested || r.Status == store.ShowingStatusConfirmed
}

func (r Record) isUpcoming() bool {
	return r.isActive() && !r.hasStarted()
}

func (r Record) isExpired() bool {
	return r.CancelReason != nil && *r.CancelReason == store.CancelReasonExpired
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
	return r.EndAt.Add(accessGracePeriod)
}

func (r Record) isAccessGranted() bool {
	return r.storedStatus == store.ShowingStatusConfirmed && r.now.Before(r.getAccessEnd())
}

func (r Record) canViewAccessNotes() bool {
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
