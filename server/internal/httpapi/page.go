package httpapi

import (
	"crypto/sha256"
	"embed"
	"encoding/base64"
	"fmt"
	"html/template"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"

	"github.com/keyhour/keyhour/server/internal/apperror"
)

var (
	//go:embed page/*.html
	pageTemplateFiles embed.FS
	//go:embed page/style.css
	pageStyleRules string
	//go:embed page/plus-jakarta-sans.woff2
	pageFont []byte
)

// The stylesheet and font are inline, so the listing photo is a page's only other request.
var (
	pageStylesheet = fmt.Sprintf(
		`@font-face { font-family: "Plus Jakarta Sans"; font-weight: 200 800; src: url(data:font/woff2;base64,%s); } %s`,
		base64.StdEncoding.EncodeToString(pageFont), pageStyleRules)
	pageStylesheetHash = sha256.Sum256([]byte(pageStylesheet))
	pageSecurityPolicy = fmt.Sprintf(
		"default-src 'none'; style-src 'sha256-%s'; font-src data:; img-src data: http: https:; "+
			"form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
		base64.StdEncoding.EncodeToString(pageStylesheetHash[:]))
	pageFunctions = template.FuncMap{"getStylesheet": func() template.CSS { return template.CSS(pageStylesheet) }}
	pageTemplate  = template.Must(template.New("layout.html").Funcs(pageFunctions).ParseFS(pageTemplateFiles, "page/*.html"))
)

// pageTone is the color of a page's icon. The zero value is the brand color.
type pageTone string

const (
	toneSuccess pageTone = "success"
	toneWarning pageTone = "warning"
	toneError   pageTone = "error"
	toneNeutral pageTone = "neutral"
)

// htmlPage is the content of a page that a link opens in a browser. Only Title is required.
type htmlPage struct {
	PhotoURL string
	// Icon is a name in page/icons.html.
	Icon            string
	Tone            pageTone
	Title           string
	Message         string
	Details         []pageDetail
	HasDecisionForm bool
	Action          *pageLink
	Footnote        string
	FootnoteLink    *pageLink
}

type pageDetail struct {
	Icon     string
	Title    string
	Subtitle string
}

type pageLink struct {
	Label string
	// URL is not checked by the template, so its scheme must be a constant.
	URL template.URL
}

// isJSONRequested reports whether the caller of a link is the app rather than a browser.
func isJSONRequested(c *gin.Context) bool {
	return c.NegotiateFormat(gin.MIMEHTML, gin.MIMEJSON) == gin.MIMEJSON
}

func writePage(c *gin.Context, status int, page htmlPage) {
	c.Header("Content-Security-Policy", pageSecurityPolicy)
	c.Render(status, render.HTML{Template: pageTemplate, Data: page})
}

// writeLinkError is writeError for a route that also serves HTML.
func writeLinkError(c *gin.Context, err error) {
	if isJSONRequested(c) {
		writeError(c, err)
		return
	}
	appError := classifyError(c, err)
	writePage(c, statusByCode[appError.Code], buildErrorPage(appError))
}

func buildErrorPage(appError *apperror.Error) htmlPage {
	if appError.Code == apperror.NotFound {
		return htmlPage{
			Icon: "link-2-off", Tone: toneNeutral,
			Title:   "We don't recognize this link",
			Message: "Part of it may be missing. Open the link in your latest text or email, or ask your agent for help.",
		}
	}
	return htmlPage{
		Icon: "triangle-alert", Tone: toneError,
		Title:   "That didn't go through",
		Message: appError.Message,
		// The empty query loads the same link again with GET.
		Action: &pageLink{Label: "Try again", URL: "?"},
	}
}
