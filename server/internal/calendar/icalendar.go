package calendar

import (
	"strings"
	"time"
	"unicode"
)

// maxLineBytes excludes the line end (RFC 5545, section 3.1).
const maxLineBytes = 75

// contentWriter writes iCalendar content lines.
type contentWriter struct {
	output        strings.Builder
	lineByteCount int
}

// writeProperty writes value escaped as TEXT.
func (w *contentWriter) writeProperty(name, value string) {
	w.writeUnbroken(name + ":")
	for _, character := range value {
		w.writeUnbroken(escapeCharacter(character))
	}
	w.endLine()
}

func (w *contentWriter) writeTime(name string, instant time.Time) {
	w.writeProperty(name, instant.UTC().Format("20060102T150405Z"))
}

// writeUnbroken folds the line before text if text does not fit on it.
func (w *contentWriter) writeUnbroken(text string) {
	if w.lineByteCount+len(text) > maxLineBytes {
		w.endLine()
		text = " " + text
	}
	w.output.WriteString(text)
	w.lineByteCount += len(text)
}

func (w *contentWriter) endLine() {
	w.output.WriteString("\r\n")
	w.lineByteCount = 0
}

func escapeCharacter(character rune) string {
	switch {
	case character == '\\' || character == ';' || character == ',':
		return `\` + string(character)
	case character == '\n':
		return `\n`
	case character != '\t' && unicode.IsControl(character):
		return ""
	default:
		return string(character)
	}
}
