// Package plaintext normalizes and joins text that people type or feeds supply.
package plaintext

import (
	"slices"
	"strings"
)

// CollapseWhitespace returns text on one line, trimmed, with one space between words.
func CollapseWhitespace(text string) string {
	return strings.Join(strings.Fields(text), " ")
}

// JoinNonEmpty joins the parts that are not empty.
func JoinNonEmpty(separator string, parts ...string) string {
	isEmpty := func(part string) bool { return part == "" }
	return strings.Join(slices.DeleteFunc(slices.Clone(parts), isEmpty), separator)
}
