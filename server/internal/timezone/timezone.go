// Package timezone loads IANA time zones, also on a host without a time zone database.
package timezone

import (
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // The binary needs no file beside it.
)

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
