package notification

// Kind names an event. Its values are the API's NoticeKind, unless noted.
type Kind string

// The kinds of event.
const (
	KindRequested          Kind = "requested"
	KindConfirmed          Kind = "confirmed"
	KindDeclined           Kind = "declined"
	KindRescheduled        Kind = "rescheduled"
	KindCancelled          Kind = "cancelled"
	KindExpired            Kind = "expired"
	KindAnswerReminder     Kind = "answerReminder"
	KindStartReminder      Kind = "startReminder"
	KindLate               Kind = "late"
	KindFinished           Kind = "finished"
	KindNoShow             Kind = "noShow"
	KindMessage            Kind = "message"
	KindProposed           Kind = "proposed"
	KindProposalDeclined   Kind = "proposalDeclined"
	KindFeedbackRequested  Kind = "feedbackRequested"
	KindFeedbackReceived   Kind = "feedbackReceived"
	KindListingPending     Kind = "listingPending"
	KindListingUpdate      Kind = "listingUpdate"
	KindContactUnreachable Kind = "contactUnreachable"
	KindOperatorAction     Kind = "operatorAction"

	// KindApproved is a yes that leaves other answers outstanding. It has no notice of its own.
	KindApproved Kind = "approved"
	// KindProposalWithdrawn appears in the inbox as KindProposalDeclined.
	KindProposalWithdrawn Kind = "proposalWithdrawn"
)

func (k Kind) isBooking() bool {
	return k == KindRequested || k == KindRescheduled || k == KindConfirmed
}

func (k Kind) getInboxKind() Kind {
	if k == KindProposalWithdrawn {
		return KindProposalDeclined
	}
	return k
}
