-- name: DeleteExpiredIdempotencyKeys :exec
DELETE FROM idempotency_keys WHERE created_at < @cutoff;

-- name: DeleteExpiredSignInCodes :exec
DELETE FROM sign_in_codes WHERE expires_at < @cutoff;

-- name: DeleteExpiredRateLimits :exec
DELETE FROM rate_limits WHERE expires_at < @cutoff;

-- name: DeleteExpiredSessions :exec
DELETE FROM sessions WHERE expires_at < @cutoff;

-- name: DeleteExpiredConfirmationTokens :exec
DELETE FROM confirmation_tokens WHERE created_at < @cutoff;

-- name: DeleteExpiredUnreachableContacts :exec
DELETE FROM unreachable_contacts
USING showings
WHERE showings.id = unreachable_contacts.showing_id AND showings.end_at < @cutoff;

-- name: DeleteExpiredInviteTokens :exec
DELETE FROM invite_tokens USING invites WHERE invites.id = invite_tokens.invite_id AND invites.created_at < @cutoff;
