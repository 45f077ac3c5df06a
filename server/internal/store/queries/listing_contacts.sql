-- name: ListContactsOfListing :many
SELECT * FROM listing_contacts WHERE mls_number = @mls_number ORDER BY id;

-- name: UpsertListingContact :exec
INSERT INTO listing_contacts (id, mls_number, kind, name, phone, email, notify_sms, notify_email, must_confirm, is_unreachable)
VALUES (@id, @mls_number, @kind, @name, @phone, @email, @notify_sms, @notify_email, @must_confirm, @is_unreachable)
ON CONFLICT (id) DO UPDATE SET
    kind = excluded.kind, name = excluded.name, phone = excluded.phone, email = excluded.email,
    notify_sms = excluded.notify_sms, notify_email = excluded.notify_email,
    must_confirm = excluded.must_confirm, is_unreachable = excluded.is_unreachable;

-- name: DeleteListingContact :exec
DELETE FROM listing_contacts WHERE id = @id;
