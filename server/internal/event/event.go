// Package event publishes live events through PostgreSQL, which delivers them to every server
// instance when the transaction commits.
package event

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/store"
)

// Channel is the PostgreSQL notification channel of all events.
const Channel = "keyhour_events"

// maxRecipientsPerPayload keeps a payload under PostgreSQL's limit of 8,000 bytes.
const maxRecipientsPerPayload = 100

// Topic names the kind of data that changed.
type Topic string

// The topics that clients receive, as described in the OpenAPI file.
const (
	TopicReady    Topic = "ready"
	TopicShowing  Topic = "showing"
	TopicListing  Topic = "listing"
	TopicTour     Topic = "tour"
	TopicInbox    Topic = "inbox"
	TopicMessage  Topic = "message"
	TopicFeedback Topic = "feedback"
	TopicClient   Topic = "client"
	TopicPortal   Topic = "portal"
	TopicProfile  Topic = "profile"
	TopicPush     Topic = "push"
)

// TopicSessionRevoked makes each instance authenticate the recipients' connections again.
// Clients never receive it.
const TopicSessionRevoked Topic = "sessionRevoked"

// Event is the message that a client receives.
type Event struct {
	Topic Topic  `json:"topic"`
	ID    string `json:"id,omitempty"`
	Kind  string `json:"kind,omitempty"`
	Title string `json:"title,omitempty"`
	Body  string `json:"body,omitempty"`
}

// Envelope is an Event with its recipients. It is the payload on Channel.
type Envelope struct {
	Event   Event       `json:"event"`
	UserIDs []uuid.UUID `json:"userIds"`
}

// NewEnvelope addresses a change of the record with recordID to userIDs.
func NewEnvelope(topic Topic, recordID string, userIDs ...uuid.UUID) Envelope {
	return Envelope{Event: Event{Topic: topic, ID: recordID}, UserIDs: userIDs}
}

// PublishEvents sends envelopes in one statement. Nothing is delivered if tx rolls back.
func PublishEvents(ctx context.Context, tx store.DBTX, envelopes ...Envelope) error {
	var payloads []string
	for _, envelope := range envelopes {
		for userIDs := range slices.Chunk(envelope.UserIDs, maxRecipientsPerPayload) {
			payload, err := json.Marshal(Envelope{Event: envelope.Event, UserIDs: userIDs})
			if err != nil {
				return fmt.Errorf("encode %s event: %w", envelope.Event.Topic, err)
			}
			payloads = append(payloads, string(payload))
		}
	}
	if len(payloads) == 0 {
		return nil
	}
	if err := store.New(tx).NotifyChannel(ctx, store.NotifyChannelParams{Channel: Channel, Payloads: payloads}); err != nil {
		return fmt.Errorf("publish %d events: %w", len(payloads), err)
	}
	return nil
}
