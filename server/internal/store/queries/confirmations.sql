-- name: RevokeContactConfirmations :exec
-- An answer that was already given still counts.
UPDATE confirmations SET is_revoked = true, is_voided = is_voided OR decision = 'pending'
WHERE contact_id = @contact_id::uuid;
