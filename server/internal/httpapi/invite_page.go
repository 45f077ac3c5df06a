package httpapi

import (
	"cmp"
	"errors"
	"html/template"
	"net/http"
	"net/url"

	"github.com/gin-gonic/gin"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/client"
	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
)

// unusableInvitePages take their Message, which says what to do next, from the error.
var unusableInvitePages = map[apperror.Code]htmlPage{
	apperror.TokenUsed: {
		Icon: "check", Tone: toneSuccess, Title: "This invite was already used",
		Action: &pageLink{Label: "Open Keyhour", URL: appURL},
	},
	apperror.TokenExpired: {Icon: "clock", Tone: toneWarning, Title: "This invite has expired"},
	apperror.TokenVoided:  {Icon: "link-2-off", Tone: toneNeutral, Title: "You need a newer invite"},
}

func (h *Handlers) registerInviteRoutes(router gin.IRoutes) {
	router.Match([]string{http.MethodGet, http.MethodHead}, "/invite/:token", h.getInvite)
}

func (h *Handlers) getInvite(c *gin.Context) {
	token := c.Param("token")
	invite, err := h.Clients.GetInvite(c.Request.Context(), token)
	switch {
	case err != nil:
		writeInviteError(c, err)
	case isJSONRequested(c):
		c.JSON(http.StatusOK, convertInvite(invite))
	default:
		writePage(c, http.StatusOK, buildInvitePage(invite, token))
	}
}

func writeInviteError(c *gin.Context, err error) {
	appError, ok := errors.AsType[*apperror.Error](err)
	if !ok || statusByCode[appError.Code] != http.StatusGone || isJSONRequested(c) {
		writeLinkError(c, err)
		return
	}
	page := unusableInvitePages[appError.Code]
	page.Message = appError.Message
	writePage(c, http.StatusGone, page)
}

func buildInvitePage(invite client.Invite, token string) htmlPage {
	page := htmlPage{
		PhotoURL: invite.Link.CoverPhoto,
		Title:    invite.FormatHeading(),
		Message:  invite.FormatMessage(),
		Details: []pageDetail{
			{Icon: "user-round", Title: invite.Agent.Name, Subtitle: cmp.Or(invite.Agent.OfficeName, "Your agent")},
			{Icon: "mail", Title: "For " + invite.Link.Name, Subtitle: "No password needed"},
		},
		Action:   &pageLink{Label: "Open in Keyhour", URL: template.URL(appURL + "invite/" + url.PathEscape(token))},
		Footnote: "Don't have the app yet? Install Keyhour on your phone, then open this link there.",
	}
	if page.PhotoURL == "" {
		page.Icon = "house"
	}
	return page
}

func convertInvite(invite client.Invite) openapi.Invite {
	return openapi.Invite{
		ClientName:      invite.Link.Name,
		Kind:            openapi.ClientKind(invite.Link.Kind),
		AgentName:       invite.Agent.Name,
		AgentOfficeName: invite.Agent.OfficeName,
		Address:         invite.Link.Address,
	}
}
