// Package idempotency makes a request that is repeated with the same key create one record.
package idempotency

import (
	"bytes"
	"context"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/store"
)

// Claim is the outcome of ClaimKey.
type Claim struct {
	// EntityID is the id for the new record or, if IsRepeat, the id of the existing one.
	EntityID uuid.UUID
	IsRepeat bool
}

// ClaimKey reserves key for request. A rollback of tx releases the key, so a refused request can be
// retried. An empty key reserves nothing. A key that was used for another request is an
// IdempotencyConflict.
func ClaimKey(ctx context.Context, tx pgx.Tx, actor identity.Actor, key string, request any, now time.Time) (Claim, error) {
	entityID := store.GenerateID()
	if key == "" {
		return Claim{EntityID: entityID}, nil
	}
	encodedRequest, err := json.Marshal([]any{actor.AgentID, request})
	if err != nil {
		return Claim{}, fmt.Errorf("encode %T: %w", request, err)
	}
	requestHash := sha256.Sum256(encodedRequest)
	stored, err := store.New(tx).ClaimIdempotencyKey(ctx, store.ClaimIdempotencyKeyParams{
		UserID: actor.UserID, Key: key, RequestHash: requestHash[:], EntityID: entityID, CreatedAt: now,
	})
	if err != nil {
		return Claim{}, fmt.Errorf("claim idempotency key: %w", err)
	}
	if !bytes.Equal(stored.RequestHash, requestHash[:]) {
		return Claim{}, apperror.New(apperror.IdempotencyConflict, "This was already sent with other details.")
	}
	return Claim{EntityID: stored.EntityID, IsRepeat: stored.EntityID != entityID}, nil
}
