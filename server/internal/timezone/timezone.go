// Package timezone loads IANA time zones, also on a host without a time zone database.
package timezone

import (
	"fmt"
	"regexp"
	"sync"
	"time"
	_ "time/tzdata" // The binary needs no file beside it.
)

// namePattern excludes two kinds of name that Go can load: files of the system's zone directory, such
// as "localtime", which a phone cannot load, and abbreviations, such as "EST", which have no daylight
// saving time.
var namePattern = regexp.MustCompile(`^(UTC|[A-Z]\w+(/[A-Z][\w+-]*)+)$`)

// locations avoids time.LoadLocation's file read on every request.
var locations sync.Map

// LoadLocation returns the zone with the IANA name. It rejects the names of the process's own zone.
func LoadLocation(name string) (*time.Location, error) {
	if location, ok := locations.Load(name); ok {
		return location.(*time.Location), nil
	}
	if name == "" || name == "Local" {
		return nil, fmt.Errorf("time zone %q is not an IANA name", name)
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, fmt.Errorf("load time zone %q: %w", name, err)
	}
	locations.Store(name, location)
	return location, nil
}

// IsValidName reports whether name can be the time zone of a listing.
func IsValidName(name string) bool {
	if !namePattern.MatchString(name) {
		return false
	}
	_, err := LoadLocation(name)
	return err == nil
}
