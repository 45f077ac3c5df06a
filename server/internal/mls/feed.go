package mls

import (
	"context"
	"iter"
	"time"

	"github.com/keyhour/keyhour/server/internal/account"
	"github.com/keyhour/keyhour/server/internal/mls/reso"
)

// Feed is the source of listings and members. The zero watermark selects every record.
type Feed interface {
	ReadMembers(ctx context.Context, watermark time.Time) iter.Seq2[reso.Page[account.RosterMember], error]
	ReadListings(ctx context.Context, watermark time.Time) iter.Seq2[reso.Page[reso.Listing], error]
	// ReadKeys returns all keys of resource, or an error. It never returns a part of them.
	ReadKeys(ctx context.Context, resource reso.Resource) (map[string]bool, error)
}
