package listing

import "time"

// hasSupportedYear excludes the years in which a zone offset could leave the range of RFC 3339.
func hasSupportedYear(instant time.Time) bool {
	return 2000 <= instant.Year() && instant.Year() < 9999
}
