package notification

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/event"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/store"
)

// ShowingEvent is one change of a showing. Its other facts are read from the showing's rows.
type ShowingEvent struct {
	ShowingID uuid.UUID
	Kind      Kind
	// ContactID is the contact whose answer caused the event, if any.
	ContactID *uuid.UUID
	// PreviousStart is the start before KindRescheduled.
	PreviousStart time.Time
	// ProposedStart and ProposedEnd are the time of a proposal.
	ProposedStart, ProposedEnd time.Time
	// Text is the message of KindMessage, or the contact's name for KindContactUnreachable.
	Text string
}

// change is a ShowingEvent with the state that it led to.
type change struct {
	ShowingEvent
	showing    snapshot
	actorID    uuid.UUID
	recipients []recipient
}

// EnqueueShowingEvent writes the notices, reminders and live events of a change, after its rows were
// written in tx. KindRequested and KindApproved become KindConfirmed if the showing is now confirmed.
func (s *Service) EnqueueShowingEvent(ctx context.Context, tx pgx.Tx, actor identity.Actor, showingEvent ShowingEvent) error {
	change, err := loadChange(ctx, tx, actor.AgentID, showingEvent)
	if err != nil {
		return err
	}
	if err := dropReplacedNotices(ctx, tx, change); err != nil {
		return err
	}
	batch := &batch{now: s.Clock(), envelopes: change.showing.buildLiveEvents(change.Kind)}
	for _, to := range change.recipients {
		batch.addShowingNotice(change, to)
	}
	batch.addReminders(change)
	if err := s.saveBatch(ctx, tx, batch); err != nil {
		return err
	}
	return s.NotifyOperatorAction(ctx, tx, actor, OperatorAction{
		Description: rulesByKind[showingEvent.Kind].operatorDescription,
		MLSNumber:   change.showing.MLSNumber,
		change:      &change,
	})
}

// RequestContactAnswer sends a new link to a contact, if their answer to the showing is outstanding.
func (s *Service) RequestContactAnswer(ctx context.Context, tx pgx.Tx, showingID, contactID uuid.UUID) error {
	change, err := loadChange(ctx, tx, uuid.Nil, ShowingEvent{ShowingID: showingID, Kind: KindRequested})
	if err != nil {
		return err
	}
	batch := &batch{now: s.Clock()}
	for _, to := range change.recipients {
		if to.ID == contactID && change.isAnswerRequested(to) {
			batch.addShowingNotice(change, to)
		}
	}
	return s.saveBatch(ctx, tx, batch)
}

// PublishShowingChange publishes the live events of a change that has no notice.
func (s *Service) PublishShowingChange(ctx context.Context, tx pgx.Tx, showingID uuid.UUID) error {
	showing, err := loadSnapshot(ctx, tx, showingID, uuid.Nil)
	if err != nil {
		return err
	}
	return event.PublishEvents(ctx, tx, showing.buildChangeEvents()...)
}

func loadChange(ctx context.Context, tx pgx.Tx, actorID uuid.UUID, showingEvent ShowingEvent) (change, error) {
	showing, err := loadSnapshot(ctx, tx, showingEvent.ShowingID, actorID)
	if err != nil {
		return change{}, err
	}
	canConfirm := showingEvent.Kind == KindRequested || showingEvent.Kind == KindApproved
	if canConfirm && showing.Status == store.ShowingStatusConfirmed {
		showingEvent.Kind = KindConfirmed
	}
	recipients, err := showing.listRecipients(ctx, tx)
	return change{ShowingEvent: showingEvent, showing: showing, actorID: actorID, recipients: recipients}, err
}

func dropReplacedNotices(ctx context.Context, tx pgx.Tx, change change) error {
	var kinds []string
	for _, kind := range rulesByKind[change.Kind].replaces {
		kinds = append(kinds, string(kind))
	}
	if len(kinds) == 0 {
		return nil
	}
	err := store.New(tx).DropQueuedNotifications(ctx, store.DropQueuedNotificationsParams{ShowingID: change.ShowingID, Kinds: kinds})
	if err != nil {
		return fmt.Errorf("drop queued notifications %v of showing %s: %w", kinds, change.ShowingID, err)
	}
	return nil
}

func (b *batch) addShowingNotice(change change, to recipient) {
	switch {
	case change.Kind == KindMessage && !to.IsContact:
		// The thread shows its latest message also to the sender and their co-managers.
		thread := change.buildNotice(to)
		thread.title = change.getThreadTitle(to)
		b.addInboxEntry(to, thread, change.isNotified(to))
		if change.isNotified(to) {
			b.addDeliveries(to, change.buildNotice(to))
		}
	case change.isNotified(to):
		b.addNotice(to, change.buildNotice(to))
	}
}

func (c change) hasRole(to recipient, roles audience) bool {
	return c.showing.getRoles(to, c.actorID)&roles != 0
}

func (c change) isNotified(to recipient) bool {
	isActor := to.ID == c.actorID || (c.ContactID != nil && to.ID == *c.ContactID)
	return !isActor && c.hasRole(to, rulesByKind[c.Kind].audience)
}

func (c change) isAnswerRequested(to recipient) bool {
	return slices.Contains([]Kind{KindRequested, KindRescheduled, KindAnswerReminder}, c.Kind) && c.hasRole(to, toOutstanding)
}

func (c change) buildNotice(to recipient) notice {
	result := notice{
		kind: c.Kind, mlsNumber: c.showing.MLSNumber, address: c.showing.Address,
		showingID: &c.ShowingID, revision: c.showing.Revision,
	}
	if to.IsContact {
		result.wording = c.composeForContact(to)
	} else {
		result.wording = c.composeForAgent(to)
	}
	if c.isAnswerRequested(to) {
		result.confirmationID = to.ConfirmationID
	}
	return result
}

// getThreadTitle returns the name of the agent on the other side of the thread.
func (c change) getThreadTitle(to recipient) string {
	if to.ID != c.showing.ShowingAgentID {
		return c.showing.ShowingAgentName
	}
	for _, agentID := range append([]uuid.UUID{c.actorID}, c.showing.ManagerIds...) {
		index := slices.IndexFunc(c.recipients, func(other recipient) bool { return other.ID == agentID })
		if index >= 0 && agentID != to.ID {
			return c.recipients[index].Name
		}
	}
	return to.Name
}
