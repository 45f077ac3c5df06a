package outbox

import (
	_ "embed"
	"html/template"
	"net/http"
	"slices"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"
)

const maxPageMessageCount = 100

var (
	//go:embed page.html.tmpl
	pageSource   string
	pageTemplate = template.Must(template.New("page").Parse(pageSource))

	channelLabels = map[string]string{"": "All", "email": "Email", "push": "Push", "sms": "SMS"}
)

// ServeJSON responds with the messages that match the query parameters "to" and "channel".
func (o *Outbox) ServeJSON(c *gin.Context) {
	c.JSON(http.StatusOK, gin.H{"items": o.selectMessages(c)})
}

// ServePage is ServeJSON as an HTML page.
func (o *Outbox) ServePage(c *gin.Context) {
	messages := o.selectMessages(c)
	c.Render(http.StatusOK, render.HTML{Template: pageTemplate, Data: gin.H{
		"Messages":      messages[:min(len(messages), maxPageMessageCount)],
		"MessageCount":  len(messages),
		"To":            c.Query("to"),
		"Channel":       c.Query("channel"),
		"ChannelLabels": channelLabels,
	}})
}

func (o *Outbox) selectMessages(c *gin.Context) []Message {
	channel := c.Query("channel")
	return slices.DeleteFunc(o.ListMessages(c.Query("to")), func(message Message) bool {
		return channel != "" && message.Channel != channel
	})
}
