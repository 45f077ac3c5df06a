package calendar

import (
	"context"
	"fmt"
	"strconv"
	"time"

	"github.com/keyhour/keyhour/server/internal/address"
	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/notification"
	"github.com/keyhour/keyhour/server/internal/plaintext"
	"github.com/keyhour/keyhour/server/internal/store"
)

const (
	historyDuration = 30 * 24 * time.Hour
	refreshInterval = "PT15M"
)

var eventStatusByShowingStatus = map[store.ShowingStatus]string{
	store.ShowingStatusRequested: "TENTATIVE",
	store.ShowingStatusConfirmed: "CONFIRMED",
	store.ShowingStatusCompleted: "CONFIRMED",
	store.ShowingStatusDeclined:  "CANCELLED",
	store.ShowingStatusCancelled: "CANCELLED",
}

// Not every calendar app displays STATUS, so the title repeats it.
var titlePrefixByShowingStatus = map[store.ShowingStatus]string{
	store.ShowingStatusRequested: "(Requested) ",
	store.ShowingStatusDeclined:  "(Declined) ",
	store.ShowingStatusCancelled: "(Cancelled) ",
}

// BuildFeed returns the showings that the link's agent attends or that are on their listings, from 30
// days ago onward. The token is the only credential. An unknown or revoked token, and the token of a
// deactivated agent, return NotFound.
func (s *Service) BuildFeed(ctx context.Context, token string) (string, error) {
	linkID, isValid := s.verifyToken(token)
	if !isValid {
		return "", apperror.NewNotFound("calendar")
	}
	agentID, err := s.Database.GetCalendarLinkAgentID(ctx, linkID)
	if store.IsNotFound(err) {
		return "", apperror.NewNotFound("calendar")
	}
	if err != nil {
		return "", fmt.Errorf("get agent of calendar link: %w", err)
	}
	now := s.Clock()
	showings, err := s.Database.ListCalendarShowings(ctx, store.ListCalendarShowingsParams{
		AgentID: agentID, MinStartAt: now.Add(-historyDuration), Now: now,
	})
	if err != nil {
		return "", fmt.Errorf("list calendar showings of agent %s: %w", agentID, err)
	}
	return s.formatCalendar(showings, now), nil
}

func (s *Service) formatCalendar(showings []store.ListCalendarShowingsRow, now time.Time) string {
	var writer contentWriter
	writer.writeProperty("BEGIN", "VCALENDAR")
	writer.writeProperty("VERSION", "2.0")
	writer.writeProperty("PRODID", "-//Keyhour//Showings//EN")
	writer.writeProperty("METHOD", "PUBLISH")
	writer.writeProperty("X-WR-CALNAME", "Keyhour showings")
	writer.writeProperty("REFRESH-INTERVAL;VALUE=DURATION", refreshInterval)
	writer.writeProperty("X-PUBLISHED-TTL", refreshInterval)
	for _, showing := range showings {
		s.writeEvent(&writer, showing, now)
	}
	writer.writeProperty("END", "VCALENDAR")
	return writer.output.String()
}

func (s *Service) writeEvent(writer *contentWriter, showing store.ListCalendarShowingsRow, now time.Time) {
	listing := showing.ListingReference
	// Another agent's showing does not make the listing agent busy.
	title, transparency := "Showing at your listing: ", "TRANSPARENT"
	if showing.IsAttending {
		title, transparency = "Showing: ", "OPAQUE"
	}
	writer.writeProperty("BEGIN", "VEVENT")
	writer.writeProperty("UID", showing.ID.String())
	writer.writeProperty("SEQUENCE", strconv.Itoa(showing.Revision))
	writer.writeTime("DTSTAMP", now)
	writer.writeTime("DTSTART", showing.StartAt)
	writer.writeTime("DTEND", showing.EndAt)
	writer.writeProperty("STATUS", eventStatusByShowingStatus[showing.Status])
	writer.writeProperty("TRANSP", transparency)
	writer.writeProperty("SUMMARY", titlePrefixByShowingStatus[showing.Status]+title+listing.Address)
	writer.writeProperty("LOCATION", formatLocation(listing))
	writer.writeProperty("DESCRIPTION", "MLS #"+listing.MLSNumber+"\nLatest status and details: "+notification.BuildShowingURL(s.Config.PublicURL, showing.ID))
	writer.writeProperty("END", "VEVENT")
}

func formatLocation(listing store.ListingReference) string {
	return plaintext.JoinNonEmpty(", ", listing.Address, address.FormatLocality(listing.City, listing.State, listing.PostalCode))
}
