package notification

import "github.com/keyhour/keyhour/server/internal/event"

func (s snapshot) buildLiveEvents(kind Kind) []event.Envelope {
	switch {
	case kind == KindMessage:
		return []event.Envelope{s.buildAgentEvent(event.TopicMessage)}
	case kind == KindContactUnreachable:
		return s.buildContactEvents()
	case kind == KindFeedbackReceived && !s.IsFeedbackShared:
		// A portal event would tell the sellers that the feedback exists.
		return []event.Envelope{s.buildAgentEvent(event.TopicShowing), s.buildAgentEvent(event.TopicFeedback)}
	case kind == KindFeedbackReceived:
		return append(s.buildChangeEvents(), s.buildAgentEvent(event.TopicFeedback))
	default:
		return s.buildChangeEvents()
	}
}

// buildChangeEvents addresses a change of the showing to everyone who can see it.
func (s snapshot) buildChangeEvents() []event.Envelope {
	envelopes := []event.Envelope{
		s.buildAgentEvent(event.TopicShowing),
		event.NewEnvelope(event.TopicPortal, "", s.PortalUserIds...),
	}
	if s.TourID != nil {
		envelopes = append(envelopes, event.NewEnvelope(event.TopicTour, s.TourID.String(), s.ShowingAgentID))
	}
	return envelopes
}

// buildContactEvents announces that a contact became unreachable or reachable again.
func (s snapshot) buildContactEvents() []event.Envelope {
	return []event.Envelope{
		event.NewEnvelope(event.TopicShowing, s.ID.String(), s.ManagerIds...),
		event.NewEnvelope(event.TopicListing, s.MLSNumber, s.ManagerIds...),
	}
}

func (s snapshot) buildAgentEvent(topic event.Topic) event.Envelope {
	return event.NewEnvelope(topic, s.ID.String(), s.listAgentIDs()...)
}
