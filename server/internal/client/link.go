package client

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/audit"
	"github.com/keyhour/keyhour/server/internal/event"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/pagination"
	"github.com/keyhour/keyhour/server/internal/plaintext"
	"github.com/keyhour/keyhour/server/internal/store"
)

// Link makes a person an agent's buyer, or the seller of one of the agent's listings.
type Link = store.ClientLinkDetail

// Filter narrows a list of links. Its zero value matches every link.
type Filter struct {
	Kind      *store.ClientKind
	MLSNumber string
	// Query is a part of the name, email or address.
	Query string
}

type nameKey struct {
	Name string
	ID   uuid.UUID
}

// ListLinks returns the agent's own links by name. Anyone but an agent or an operator acting for one
// gets Forbidden.
func (s *Service) ListLinks(ctx context.Context, actor identity.Actor, filter Filter, page pagination.Request) (pagination.Page[Link], error) {
	if err := actor.RequireAgent(); err != nil {
		return pagination.Page[Link]{}, err
	}
	cursor, err := pagination.DecodeCursor(page, nameKey{})
	if err != nil {
		return pagination.Page[Link]{}, err
	}
	links, err := s.Database.ListClientLinks(ctx, store.ListClientLinksParams{
		AgentID: actor.AgentID, Kind: filter.Kind, MLSNumber: filter.MLSNumber, Query: plaintext.CollapseWhitespace(filter.Query),
		CursorName: cursor.Name, CursorID: cursor.ID, RowLimit: page.RowLimit(),
	})
	if err != nil {
		return pagination.Page[Link]{}, fmt.Errorf("list client links of agent %s: %w", actor.AgentID, err)
	}
	now := s.Clock()
	for index, link := range links {
		links[index].InviteStatus = getInviteStatus(link, now)
	}
	return pagination.NewPage(page, links, func(link Link) nameKey { return nameKey{Name: link.Name, ID: link.ID} })
}

// RemoveLink ends the portal access of a link and voids its invite. Only the agent may call it: an
// operator gets Forbidden, and another agent NotFound.
func (s *Service) RemoveLink(ctx context.Context, actor identity.Actor, linkID uuid.UUID) error {
	_, err := s.changeLink(ctx, actor, linkID, audit.ClientRemove, func(tx pgx.Tx, _ *Link) error {
		if err := store.New(tx).DeleteClientLink(ctx, linkID); err != nil {
			return fmt.Errorf("delete client link %s: %w", linkID, err)
		}
		return nil
	})
	return err
}

// changeLink runs applyChange on the agent's own link under its lock, and records action.
func (s *Service) changeLink(
	ctx context.Context, actor identity.Actor, linkID uuid.UUID, action audit.Action, applyChange func(pgx.Tx, *Link) error,
) (Link, error) {
	if err := actor.RequireAgentSession(); err != nil {
		return Link{}, err
	}
	var link Link
	err := s.Database.RunTransaction(ctx, func(tx pgx.Tx) (err error) {
		if link, err = s.lockLink(ctx, tx, actor.AgentID, linkID); err != nil {
			return err
		}
		if err := applyChange(tx, &link); err != nil {
			return err
		}
		return s.recordChange(ctx, tx, actor, action, link)
	})
	return link, err
}

func (s *Service) lockLink(ctx context.Context, tx pgx.Tx, agentID, linkID uuid.UUID) (Link, error) {
	queries := store.New(tx)
	if err := queries.LockClientLink(ctx, linkID); err != nil {
		return Link{}, fmt.Errorf("lock client link %s: %w", linkID, err)
	}
	link, err := queries.GetClientLink(ctx, store.GetClientLinkParams{ID: linkID, AgentID: agentID})
	if store.IsNotFound(err) {
		return Link{}, apperror.NewNotFound("client")
	}
	if err != nil {
		return Link{}, fmt.Errorf("get client link %s: %w", linkID, err)
	}
	link.InviteStatus = getInviteStatus(link, s.Clock())
	return link, nil
}

func (s *Service) recordChange(ctx context.Context, tx pgx.Tx, actor identity.Actor, action audit.Action, link Link) error {
	entry := audit.Entry{Action: action, EntityID: link.ID.String(), MLSNumber: link.MLSNumber, At: s.Clock()}
	if err := audit.RecordEntry(ctx, tx, actor, entry); err != nil {
		return err
	}
	if err := event.PublishEvents(ctx, tx, event.NewEnvelope(event.TopicClient, "", link.AgentID)); err != nil {
		return err
	}
	return event.PublishPortalChange(ctx, tx, []uuid.UUID{link.UserID})
}

func getInviteStatus(link Link, now time.Time) store.InviteStatus {
	if link.InviteStatus == store.InviteStatusSent && now.Sub(link.InvitedAt) >= inviteLifetime {
		return store.InviteStatusExpired
	}
	return link.InviteStatus
}
