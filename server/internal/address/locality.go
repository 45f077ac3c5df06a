package address

import "strings"

// FormatLocality returns, for example, "Cambridge, MA 02139". Any part can be empty.
func FormatLocality(city, state, postalCode string) string {
	return strings.Trim(city+", "+strings.TrimSpace(state+" "+postalCode), ", ")
}
