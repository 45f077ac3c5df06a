package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/binding"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/showing"
)

func (h *Handlers) registerConfirmationRoutes(router gin.IRoutes) {
	router.Match([]string{http.MethodGet, http.MethodHead}, "/confirm/:token", h.getConfirmation)
	router.POST("/confirm/:token", h.decideConfirmation)
}

func (h *Handlers) getConfirmation(c *gin.Context) {
	link, err := h.Showings.GetLink(c.Request.Context(), c.Param("token"))
	if err != nil {
		writeLinkError(c, err)
		return
	}
	writeConfirmationLink(c, link)
}

func (h *Handlers) decideConfirmation(c *gin.Context) {
	input, err := readConfirmationInput(c)
	if err != nil {
		writeLinkError(c, describeInputError(err))
		return
	}
	link, err := h.Showings.DecideLink(c.Request.Context(), c.Param("token"), input.Decision == openapi.DecisionYes)
	if err != nil {
		writeLinkError(c, err)
		return
	}
	writeConfirmationLink(c, link)
}

func readConfirmationInput(c *gin.Context) (input openapi.ConfirmationLinkInput, err error) {
	if c.ContentType() == gin.MIMEPOSTForm {
		input.Decision = openapi.Decision(c.PostForm("decision"))
		return input, binding.Validator.ValidateStruct(input)
	}
	err = c.ShouldBindJSON(&input)
	return input, err
}

func writeConfirmationLink(c *gin.Context, link showing.Link) {
	status := http.StatusOK
	if link.TokenError != nil {
		status = statusByCode[link.TokenError.Code]
	}
	switch {
	case !isJSONRequested(c):
		writePage(c, status, buildConfirmationPage(link))
	case link.TokenError != nil:
		c.JSON(status, openapi.ConfirmationLinkError{
			Code: openapi.ErrorCode(link.TokenError.Code), Message: link.TokenError.Message, Link: convertConfirmationLink(link),
		})
	default:
		c.JSON(status, convertConfirmationLink(link))
	}
}

func convertConfirmationLink(link showing.Link) openapi.ConfirmationLink {
	return openapi.ConfirmationLink{
		State:    openapi.ConfirmationLinkState(link.State),
		Decision: openapi.ConfirmationDecision(link.Decision),
		Showing:  convertOptional(link.Showing, convertLinkShowing),
	}
}

func convertLinkShowing(linkShowing showing.LinkShowing) openapi.ConfirmationLinkShowing {
	return openapi.ConfirmationLinkShowing{
		Start:                  linkShowing.Slot.Start,
		End:                    linkShowing.Slot.GetEnd(),
		TimeZone:               linkShowing.Listing.TimeZone,
		Address:                linkShowing.Listing.Address,
		City:                   linkShowing.Listing.City,
		State:                  linkShowing.Listing.State,
		Photo:                  linkShowing.Listing.CoverPhoto,
		ShowingAgentName:       linkShowing.ShowingAgentName,
		ShowingAgentOfficeName: linkShowing.ShowingAgentOfficeName,
		ListingAgentPhone:      linkShowing.ListingAgentPhone,
	}
}
