package httpapi

import (
	"html/template"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/apperror"
)

const appURL = "keyhour://"

func (h *Handlers) registerAppLinkRoutes(router gin.IRoutes) {
	router.Match([]string{http.MethodGet, http.MethodHead}, "/open/showing/:id", h.openShowing)
}

// openShowing reads no data, so it needs no session and reveals nothing about the id.
func (h *Handlers) openShowing(c *gin.Context) {
	showingID, err := uuid.Parse(c.Param("id"))
	if err != nil {
		writeLinkError(c, apperror.NewNotFound("showing"))
		return
	}
	writePage(c, http.StatusOK, htmlPage{
		Icon:         "calendar",
		Title:        "This showing is in the app",
		Message:      "Open it on the phone where you use Keyhour.",
		Action:       &pageLink{Label: "Open in Keyhour", URL: template.URL(appURL + "showing/" + showingID.String())},
		Footnote:     "Away from the app?",
		FootnoteLink: &pageLink{Label: "Call support", URL: template.URL("tel:" + h.Config.SupportPhone)},
	})
}
