package mls

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/keyhour/keyhour/server/internal/mls/reso"
)

func TestFeedTimeZoneWithoutARegionIsIgnored(t *testing.T) {
	for _, name := range []string{"EST", "Eastern", "localtime"} {
		record := &reso.Listing{TimeZone: name, PostalCode: "02139"}

		assert.Equal(t, "America/New_York", selectTimeZone(record, "America/Chicago"), name)
	}
}
