package seed

import (
	"cmp"
	"fmt"
	"time"

	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
)

// answer is how a request is answered. The default is a yes from everyone who must give one.
type answer int

const (
	answerYes answer = iota
	answerNone
	answerAgentOnly
)

type feedback struct {
	interest, price, condition int
	comments                   string
}

// showing describes a request and what follows it.
type showing struct {
	address     string
	agent       person
	buyer       person
	start       time.Time
	durationMin int
	// requestAge is the time between the request and now. By default the request is two days older
	// than both the start and now.
	requestAge    time.Duration
	answer        answer
	declineReason string
	cancelReason  string
	// proposedStart is proposed by the listing agent.
	proposedStart time.Time
	// messages alternate between the showing agent and the listing agent.
	messages         []string
	isNoShow         bool
	feedback         *feedback
	isFeedbackHidden bool

	id uuid.UUID
}

func (s *seeder) planShowings() {
	for _, showing := range append(s.listPastShowings(), s.listUpcomingShowings()...) {
		s.planShowing(showing)
	}
}

func (s *seeder) planShowing(showing *showing) {
	listingAgent := s.listings[showing.address].agent
	requestedAt := s.getRequestTime(showing)
	planAction := func(at time.Time, agent person, action string, body object) {
		s.addStep(at, func() { s.sendAction(showing, agent, action, body) })
	}

	s.addStep(requestedAt, func() { s.requestShowing(showing) })
	s.addStep(requestedAt.Add(6*time.Minute), func() { s.answerRequest(showing) })
	for index, text := range showing.messages {
		sender := []person{showing.agent, listingAgent}[index%2]
		planAction(requestedAt.Add(time.Duration(1+3*index)*time.Minute), sender, "messages", object{"text": text})
	}
	if !showing.proposedStart.IsZero() {
		planAction(requestedAt.Add(8*time.Minute), listingAgent, "proposal", object{"start": showing.proposedStart, "durationMin": 30})
	}
	if showing.cancelReason != "" {
		planAction(requestedAt.Add(5*time.Hour), showing.agent, "cancel", object{"reason": showing.cancelReason})
	}
	if showing.isNoShow {
		planAction(showing.start.Add(70*time.Minute), listingAgent, "no-show", nil)
	}
	if showing.feedback != nil {
		s.addStep(showing.start.Add(70*time.Minute), func() { s.submitFeedback(showing) })
	}
}

func (s *seeder) getRequestTime(showing *showing) time.Time {
	switch {
	case showing.requestAge > 0:
		return s.now.Add(-showing.requestAge)
	case showing.start.Before(s.now):
		return showing.start.AddDate(0, 0, -2)
	default:
		return s.getTime(-2, showing.start.Hour(), showing.start.Minute())
	}
}

func (s *seeder) sendAction(showing *showing, agent person, action string, body object) {
	s.sendRequest(agent.getEmail(), fmt.Sprintf("POST /showings/%s/%s", showing.id, action), body, nil)
}

func (s *seeder) requestShowing(showing *showing) {
	var response openapi.Showing
	s.sendRequest(showing.agent.getEmail(), "POST /showings", object{
		"mlsNumber":     s.listings[showing.address].mlsNumber,
		"start":         showing.start,
		"durationMin":   cmp.Or(showing.durationMin, 30),
		"buyerClientId": s.buyerIDs[showing.buyer],
	}, &response)
	showing.id = response.ID
}

func (s *seeder) answerRequest(showing *showing) {
	listing := s.listings[showing.address]
	if listing.approvalMode == "auto" || showing.answer == answerNone {
		return
	}
	if showing.declineReason != "" {
		s.sendAction(showing, listing.agent, "decision", object{"decision": "no", "reason": showing.declineReason})
		return
	}
	s.sendAction(showing, listing.agent, "decision", object{"decision": "yes"})
	for _, contact := range contactsByAddress[showing.address] {
		if contact.mustConfirm && showing.answer == answerYes {
			s.sendRequest(anonymous, "POST /confirm/"+s.findLinkToken(contact.person, "/confirm/"), object{"decision": "yes"}, nil)
		}
	}
}

func (s *seeder) submitFeedback(showing *showing) {
	var response openapi.Feedback
	s.sendRequest(showing.agent.getEmail(), "POST /feedback", object{
		"showingId": showing.id,
		"interest":  showing.feedback.interest,
		"price":     showing.feedback.price,
		"condition": showing.feedback.condition,
		"comments":  showing.feedback.comments,
	}, &response)
	listingAgent := s.listings[showing.address].agent
	s.sendRequest(listingAgent.getEmail(), "PATCH /feedback/"+response.ID.String(), object{"shared": !showing.isFeedbackHidden}, nil)
}
