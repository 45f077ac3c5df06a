-- name: RevokeContactConfirmations :exec
-- An answer that was already given still counts.
UPDATE confirmations SET is_revoked = true, is_voided = is_voided OR decision = 'pending'
WHERE contact_id = @contact_id::uuid;

-- name: InsertConfirmation :exec
INSERT INTO confirmations (id, showing_id, party, contact_id, decision, decided_at)
VALUES (@id, @showing_id, @party, @contact_id, @decision, @decided_at);

-- name: ListMustConfirmContactIDs :many
SELECT id FROM listing_contacts WHERE mls_number = @mls_number AND must_confirm ORDER BY id;

-- name: VoidShowingConfirmations :exec
UPDATE confirmations SET is_voided = true WHERE showing_id = @showing_id AND NOT is_voided;

-- name: SetConfirmationDecision :exec
UPDATE confirmations SET decision = @decision, decided_at = @decided_at::timestamptz WHERE id = @id;

-- name: HasRequiredAnswer :one
SELECT EXISTS (SELECT FROM required_answers WHERE showing_id = @showing_id);

-- name: GetConfirmation :one
SELECT * FROM confirmations WHERE id = @id;

-- name: GetConfirmationByToken :one
SELECT confirmations.*
FROM confirmation_tokens
JOIN confirmations ON confirmations.id = confirmation_tokens.confirmation_id
WHERE confirmation_tokens.token_hash = @token_hash;

-- name: ListCurrentConfirmations :many
SELECT confirmations.id, confirmations.showing_id, confirmations.party, confirmations.contact_id,
    confirmations.decision, confirmations.decided_at,
    listing_contacts.kind AS contact_kind, coalesce(listing_contacts.name, '') AS contact_name
FROM confirmations
LEFT JOIN listing_contacts ON listing_contacts.id = confirmations.contact_id
WHERE confirmations.showing_id = ANY(@showing_ids::uuid[]) AND NOT confirmations.is_voided
ORDER BY confirmations.party, confirmations.id;

-- name: RenewContactConfirmations :many
-- Follows RevokeContactConfirmations, so that a new phone or email does not waive the contact's answer.
INSERT INTO confirmations (id, showing_id, party, contact_id)
SELECT gen_random_uuid(), previous.showing_id, 'contact', previous.contact_id
FROM confirmations previous
JOIN showings ON showings.id = previous.showing_id
JOIN listing_contacts ON listing_contacts.id = previous.contact_id
JOIN listings ON listings.mls_number = showings.mls_number
WHERE previous.contact_id = @contact_id::uuid AND showings.status = 'requested' AND showings.start_at > @now
    AND listing_contacts.must_confirm AND listings.approval_mode = 'agentOccupant'
GROUP BY previous.showing_id, previous.contact_id
HAVING bool_and(previous.is_voided)
RETURNING showing_id;
