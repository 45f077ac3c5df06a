package realtime

import (
	"context"

	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/event"
	"github.com/keyhour/keyhour/server/internal/identity"
)

// maxPendingEvents holds the burst of one large transaction, such as a block that cancels many showings.
const maxPendingEvents = 512

// subscriber is the hub's side of one authenticated connection.
type subscriber struct {
	actor      identity.Actor
	events     chan *event.Event
	disconnect context.CancelCauseFunc
}

func newSubscriber(actor identity.Actor, disconnect context.CancelCauseFunc) *subscriber {
	return &subscriber{actor: actor, events: make(chan *event.Event, maxPendingEvents), disconnect: disconnect}
}

func (s *subscriber) listUserIDs() []uuid.UUID {
	if s.actor.IsOperatorForAgent() {
		return []uuid.UUID{s.actor.UserID, s.actor.AgentID}
	}
	return []uuid.UUID{s.actor.UserID}
}

// offerEvent never blocks, so one slow reader cannot delay the others.
func (s *subscriber) offerEvent(userID uuid.UUID, offered *event.Event) {
	if offered.Topic != event.TopicSessionRevoked && !s.canReceive(userID, offered.Topic) {
		return
	}
	select {
	case s.events <- offered:
	default:
		s.disconnect(closeEventsMissed)
	}
}

// canReceive reports whether this session may see an event with topic that is addressed to userID.
func (s *subscriber) canReceive(userID uuid.UUID, topic event.Topic) bool {
	switch {
	case s.actor.Role == identity.RoleClient:
		return topic == event.TopicPortal || topic == event.TopicProfile
	case userID != s.actor.UserID:
		return topic != event.TopicPush && topic != event.TopicPortal
	default:
		return true
	}
}
