// Package plaintext normalizes text that people type or feeds supply.
package plaintext

import "strings"

// CollapseWhitespace returns text on one line, trimmed, with one space between words.
func CollapseWhitespace(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
