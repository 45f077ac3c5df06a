-- name: ClaimIdempotencyKey :one
-- The no-op update makes a concurrent repeat wait for the first request and then return its row.
INSERT INTO idempotency_keys (user_id, key, request_hash, entity_id, created_at)
VALUES (@user_id, @key, @request_hash, @entity_id, @created_at)
ON CONFLICT (user_id, key) DO UPDATE SET key = excluded.key
RETURNING request_hash, entity_id;
