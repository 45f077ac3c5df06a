package account

import (
	"context"
	"fmt"
	"net/netip"
	"time"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/store"
)

const (
	rateLimitWindow     = 15 * time.Minute
	maxAttemptsPerEmail = 5
	// maxAttemptsPerNetwork leaves room for a large office behind one address.
	maxAttemptsPerNetwork = 300
	// ipv6PrefixBits is the size of the network that one subscriber controls.
	ipv6PrefixBits = 64
)

// The names of the limits in the rate_limits table.
const (
	codeRequestLimit    = "codeRequest"
	failedCodeLimit     = "failedCode"
	failedPasswordLimit = "failedPassword"
)

var errRateLimited = apperror.New(apperror.RateLimited, "Too many attempts. Wait 15 minutes and try again.")

type rateLimit struct {
	name        string
	subject     string
	maxAttempts int
}

// newEmailLimit counts by address instead of by account, so that an unknown email behaves the same.
func newEmailLimit(name, email string) rateLimit {
	return rateLimit{name: name, subject: email, maxAttempts: maxAttemptsPerEmail}
}

func newNetworkLimit(name, clientIP string) rateLimit {
	limit := rateLimit{name: name, subject: clientIP, maxAttempts: maxAttemptsPerNetwork}
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Unmap().Is6() {
		limit.subject = netip.PrefixFrom(address, ipv6PrefixBits).Masked().String()
	}
	return limit
}

// claimAttempt counts one attempt against each limit in order, and returns RateLimited at the first
// that is full. It precedes the attempt and commits at once, so concurrent requests are bounded too.
func (s *Service) claimAttempt(ctx context.Context, limits ...rateLimit) error {
	now := s.Clock()
	for _, limit := range limits {
		rowCount, err := s.Database.ClaimRateLimitAttempt(ctx, store.ClaimRateLimitAttemptParams{
			Name: limit.name, Subject: limit.subject, MaxAttempts: limit.maxAttempts, Now: now, ExpiresAt: now.Add(rateLimitWindow),
		})
		if err != nil {
			return fmt.Errorf("claim attempt of limit %s: %w", limit.name, err)
		}
		if rowCount == 0 {
			return errRateLimited
		}
	}
	return nil
}

// releaseAttempt reverses claimAttempt after a success, for the limits that count only failures.
func (s *Service) releaseAttempt(ctx context.Context, limits ...rateLimit) error {
	for _, limit := range limits {
		err := s.Database.ReleaseRateLimitAttempt(ctx, store.ReleaseRateLimitAttemptParams{Name: limit.name, Subject: limit.subject})
		if err != nil {
			return fmt.Errorf("release attempt of limit %s: %w", limit.name, err)
		}
	}
	return nil
}
