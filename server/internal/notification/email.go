package notification

import (
	_ "embed"
	"fmt"
	"html/template"
	"strings"

	"github.com/keyhour/keyhour/server/internal/plaintext"
)

//go:embed email.html
var emailLayout string

var emailTemplate = template.Must(template.New("email").Funcs(template.FuncMap{
	"splitLines": func(text string) []string { return strings.Split(text, "\n") },
}).Parse(emailLayout))

// EmailContent is the plain text of a branded email. Only Subject and Heading are required.
type EmailContent struct {
	Subject    string
	Heading    string
	Paragraphs []string
	// Code is a sign-in code, shown large.
	Code        string
	Details     []EmailDetail
	ButtonLabel string
	ButtonURL   string
	Footnote    string
}

// EmailDetail is one labelled fact.
type EmailDetail struct {
	Label string
	Value string
}

// BuildEmail renders content as text and as HTML, in which every value is escaped.
func BuildEmail(to string, content EmailContent) (Email, error) {
	var html strings.Builder
	if err := emailTemplate.Execute(&html, content); err != nil {
		return Email{}, fmt.Errorf("render email: %w", err)
	}
	return Email{To: to, Subject: plaintext.CollapseWhitespace(content.Subject), Text: renderEmailText(content), HTML: html.String()}, nil
}

func renderEmailText(content EmailContent) string {
	var details []string
	for _, detail := range content.Details {
		details = append(details, detail.Label+": "+detail.Value)
	}
	blocks := append([]string{plaintext.CollapseWhitespace(content.Heading)}, content.Paragraphs...)
	blocks = append(blocks,
		content.Code,
		strings.Join(details, "\n"),
		plaintext.JoinNonEmpty(": ", content.ButtonLabel, content.ButtonURL),
		content.Footnote,
		"Keyhour",
	)
	return plaintext.JoinNonEmpty("\n\n", blocks...) + "\n"
}
