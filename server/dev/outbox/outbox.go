// Package outbox has the dev server's email, SMS and push fakes, and a page of what they received.
package outbox

import (
	"regexp"
	"slices"
	"strings"
	"sync"
	"time"
)

const maxMessageCount = 2000

var (
	linkPattern = regexp.MustCompile(`https?://\S+[\w-]`)
	codePattern = regexp.MustCompile(`(?m)^\d{6}$`)
)

// Message is an email, a text message or a push notification.
type Message struct {
	Channel string `json:"channel"`
	// To is a phone number for SMS, and otherwise an email address.
	To      string    `json:"to"`
	Subject string    `json:"subject"`
	Text    string    `json:"text"`
	HTML    string    `json:"html,omitempty"`
	SentAt  time.Time `json:"sentAt"`
	// Links are the URLs in Text.
	Links []string `json:"links"`
	// Code is the sign-in code in Text.
	Code string `json:"code,omitempty"`
}

// Outbox keeps the latest messages in memory.
type Outbox struct {
	Clock func() time.Time

	mutex    sync.Mutex
	messages []Message
}

// ListMessages returns the messages to recipient, or all if it is empty, newest first.
func (o *Outbox) ListMessages(recipient string) []Message {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	// The "+" of a phone number becomes a space in a query string.
	recipient = strings.Trim(recipient, "+ ")
	messages := []Message{}
	for _, message := range slices.Backward(o.messages) {
		if recipient == "" || strings.EqualFold(strings.TrimPrefix(message.To, "+"), recipient) {
			messages = append(messages, message)
		}
	}
	return messages
}

func (o *Outbox) addMessage(message Message) {
	message.SentAt = o.Clock()
	message.Links = append([]string{}, linkPattern.FindAllString(message.Text, -1)...)
	message.Code = codePattern.FindString(message.Text)

	o.mutex.Lock()
	defer o.mutex.Unlock()
	o.messages = append(o.messages, message)
	o.messages = o.messages[max(0, len(o.messages)-maxMessageCount):]
}
