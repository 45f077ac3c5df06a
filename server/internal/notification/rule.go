package notification

// audience is a set of the roles in a showing.
type audience uint8

const (
	toListingAgents audience = 1 << iota
	toShowingAgent
	toContacts
	// toOtherAgent is the showing agent if a listing agent acted, and otherwise the listing agents.
	toOtherAgent
	// toOutstanding is everyone whose answer is outstanding.
	toOutstanding

	toEveryone = toListingAgents | toShowingAgent | toContacts
)

// expiry is the time of a showing from which a notice is no longer true. A notice with an expiry
// also ends with any change of the showing's status or time.
type expiry uint8

const (
	expiresNever expiry = iota
	expiresAtStart
	expiresAtEnd
)

// rule says who is told of an event and for how long its queued notices stay true.
type rule struct {
	audience audience
	expiry   expiry
	// isReminder keeps the notice out of the quiet hours.
	isReminder bool
	// replaces lists the kinds whose queued notices the event makes untrue.
	replaces []Kind
	// operatorDescription is the OperatorAction.Description of the event.
	operatorDescription string
}

var rulesByKind = map[Kind]rule{
	KindRequested:   {audience: toEveryone, expiry: expiresAtStart, operatorDescription: "requested a showing"},
	KindApproved:    {operatorDescription: "approved a showing"},
	KindConfirmed:   {audience: toEveryone, expiry: expiresAtEnd, operatorDescription: "confirmed a showing"},
	KindDeclined:    {audience: toEveryone, operatorDescription: "declined a showing"},
	KindRescheduled: {audience: toEveryone, expiry: expiresAtEnd, operatorDescription: "rescheduled a showing"},
	KindCancelled:   {audience: toEveryone, operatorDescription: "cancelled a showing"},
	KindExpired:     {audience: toEveryone},

	KindAnswerReminder:    {audience: toOutstanding, expiry: expiresAtStart, isReminder: true},
	KindStartReminder:     {audience: toShowingAgent | toContacts, expiry: expiresAtStart, isReminder: true},
	KindFeedbackRequested: {audience: toShowingAgent, isReminder: true},

	KindLate: {
		audience: toListingAgents | toContacts, expiry: expiresAtEnd, replaces: []Kind{KindLate},
		operatorDescription: "reported a late arrival",
	},
	KindFinished: {
		audience: toListingAgents | toContacts, replaces: []Kind{KindLate, KindConfirmed, KindRescheduled},
		operatorDescription: "marked a showing as finished",
	},
	KindNoShow: {audience: toOtherAgent, operatorDescription: "reported a missed showing"},

	KindMessage: {audience: toOtherAgent, operatorDescription: "sent a message"},
	KindProposed: {
		audience: toOtherAgent, expiry: expiresAtStart, replaces: []Kind{KindProposed},
		operatorDescription: "proposed another time",
	},
	KindProposalDeclined:  {audience: toOtherAgent, replaces: []Kind{KindProposed}, operatorDescription: "declined a proposed time"},
	KindProposalWithdrawn: {audience: toOtherAgent, replaces: []Kind{KindProposed}, operatorDescription: "withdrew a proposed time"},

	KindFeedbackReceived:   {audience: toListingAgents, operatorDescription: "recorded feedback"},
	KindListingPending:     {audience: toListingAgents | toShowingAgent, expiry: expiresAtEnd},
	KindContactUnreachable: {audience: toListingAgents},
}
