package httpapi

import (
	"html/template"
	"strings"

	"github.com/keyhour/keyhour/server/internal/address"
	"github.com/keyhour/keyhour/server/internal/availability"
	"github.com/keyhour/keyhour/server/internal/showing"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/internal/timezone"
)

var pagesByLinkState = map[showing.LinkState]htmlPage{
	showing.LinkPending: {HasDecisionForm: true, Footnote: "No account needed."},
	showing.LinkAnswered: {
		Icon: "clock", Tone: toneWarning,
		Title: "Thanks for your answer", Message: "We'll let you know as soon as everyone has answered.",
	},
	showing.LinkConfirmed: {
		Icon: "check", Tone: toneSuccess,
		Title: "This showing is confirmed", Message: "We'll let you know if anything changes.",
	},
	showing.LinkDeclined: {
		Icon: "x", Tone: toneError,
		Title: "This showing was declined", Message: "The agent has been told not to come.",
	},
	showing.LinkCancelled: {
		Icon: "calendar-x", Tone: toneNeutral,
		Title: "This showing was cancelled", Message: "The agent is no longer coming, so there's nothing you need to do.",
	},
	showing.LinkMoved: {
		Icon: "calendar-clock", Tone: toneWarning,
		Title: "This showing has moved", Message: "The new time is below. If it needs your answer, use the link in our latest message.",
	},
	showing.LinkRevoked: {
		Icon: "link-2-off", Tone: toneNeutral,
		Title: "This link is no longer active", Message: "The contact details for this home have changed. Use the link in our latest message, or ask your agent.",
	},
	showing.LinkPassed: {
		Icon: "history", Tone: toneNeutral,
		Title: "This showing has passed.", Message: "There's nothing you need to do.",
	},
}

var sentencesByDecision = map[store.ConfirmationDecision]string{
	store.ConfirmationDecisionYes: "You said yes. ",
	store.ConfirmationDecisionNo:  "You said no. ",
}

func buildConfirmationPage(link showing.Link) htmlPage {
	page := pagesByLinkState[link.State]
	if link.Showing == nil {
		return page
	}
	if link.State == showing.LinkPending {
		page.Title = "Can an agent show your home " + describeShowingDay(*link.Showing) + "?"
	}
	page.Message = describeLinkDecision(link) + page.Message
	page.PhotoURL = link.Showing.Listing.CoverPhoto
	page.Details = buildShowingDetails(*link.Showing)
	if phone := link.Showing.ListingAgentPhone; phone != "" {
		page.Footnote = strings.TrimSpace(page.Footnote + " Questions?")
		page.FootnoteLink = &pageLink{Label: "Call your agent", URL: template.URL("tel:" + phone)}
	}
	return page
}

func describeLinkDecision(link showing.Link) string {
	if link.State == showing.LinkMoved && link.Decision == store.ConfirmationDecisionYes {
		return "You said yes to the previous time. "
	}
	return sentencesByDecision[link.Decision]
}

func describeShowingDay(linkShowing showing.LinkShowing) string {
	today := availability.GetLocalDate(linkShowing.ReadAt, linkShowing.Location)
	switch date := availability.GetLocalDate(linkShowing.Slot.Start, linkShowing.Location); {
	case date.Equal(today):
		return "today"
	case date.Equal(today.AddDate(0, 0, 1)):
		return "tomorrow"
	case date.Before(today.AddDate(0, 0, 7)):
		return date.Format("on Monday")
	default:
		return date.Format("on January 2")
	}
}

func buildShowingDetails(linkShowing showing.LinkShowing) []pageDetail {
	slot, location, listing := linkShowing.Slot, linkShowing.Location, linkShowing.Listing
	return []pageDetail{
		{Icon: "calendar", Title: slot.Start.In(location).Format("Monday, January 2"), Subtitle: timezone.FormatClockRange(slot.Start, slot.GetEnd(), location)},
		{Icon: "map-pin", Title: listing.Address, Subtitle: address.FormatLocality(listing.City, listing.State, "")},
		{Icon: "user-round", Title: linkShowing.ShowingAgentName, Subtitle: linkShowing.ShowingAgentOfficeName},
	}
}
