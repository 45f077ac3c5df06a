-- name: GetNoticeShowing :one
-- Everything that a notice may say about a showing. It has no access notes and no buyer's name.
SELECT showings.id, showings.mls_number, showings.showing_agent_id, showings.start_at, showings.end_at,
    showings.status, showings.revision, showings.decline_reason, showings.cancel_reason, showings.cancel_note,
    coalesce(showings.delay_min, 0)::integer AS delay_min, showings.is_no_show,
    listings.address, listings.time_zone,
    users.name AS showing_agent_name,
    coalesce((SELECT name FROM users AS actors WHERE actors.id = @actor_id), '')::text AS actor_name,
    feedback.interest AS interest_rating, feedback.price AS price_rating, feedback.condition AS condition_rating,
    coalesce(feedback.shared, false)::boolean AS is_feedback_shared,
    tour_stops.tour_id,
    ARRAY(
        SELECT user_id FROM listing_managers WHERE listing_managers.mls_number = showings.mls_number ORDER BY role
    )::uuid[] AS manager_ids,
    ARRAY(
        SELECT user_id FROM portal_links WHERE portal_links.client_id = showings.buyer_client_id AND portal_links.kind = 'buyer'
        UNION
        SELECT user_id FROM portal_links WHERE portal_links.mls_number = showings.mls_number
    )::uuid[] AS portal_user_ids
FROM showings
JOIN listings ON listings.mls_number = showings.mls_number
JOIN users ON users.id = showings.showing_agent_id
LEFT JOIN feedback ON feedback.showing_id = showings.id
LEFT JOIN tour_stops ON tour_stops.showing_id = showings.id
WHERE showings.id = @id;

-- name: ListNoticeRecipients :many
-- The active users among user_ids and the contacts of mls_number, each with their outstanding
-- confirmation. The order keeps concurrent updates of thread entries from deadlocking.
WITH outstanding AS (
    SELECT id, party, contact_id FROM outstanding_confirmations WHERE outstanding_confirmations.showing_id = @showing_id
)
SELECT users.id, users.name, false AS is_contact, users.notify_push,
    (users.notify_email AND users.email <> '')::boolean AS notify_email,
    (users.notify_sms AND users.phone <> '')::boolean AS notify_sms,
    outstanding.id AS confirmation_id
FROM users
LEFT JOIN outstanding ON outstanding.party = 'listingAgent' AND users.id = ANY(@manager_ids::uuid[])
WHERE users.id = ANY(@user_ids::uuid[]) AND users.is_active
UNION ALL
SELECT contacts.id, contacts.name, true, false,
    contacts.notify_email AND contacts.email <> '', contacts.notify_sms AND contacts.phone <> '', outstanding.id
FROM listing_contacts AS contacts
LEFT JOIN outstanding ON outstanding.contact_id = contacts.id
WHERE contacts.mls_number = @mls_number
ORDER BY 1;

-- name: GetNoticeOrigin :one
SELECT users.name AS sender_name,
    coalesce((SELECT address FROM listings WHERE mls_number = @mls_number), '')::text AS address
FROM users WHERE users.id = @sender_id;

-- name: InsertNotifications :batchexec
INSERT INTO notifications (id, notice_id, channel, user_id, contact_id, kind, title, body, address,
    showing_id, showing_revision, confirmation_id, created_at)
VALUES (@id, @notice_id, @channel, @user_id, @contact_id, @kind, @title, @body, @address,
    @showing_id, @showing_revision, @confirmation_id, @created_at);

-- name: DropQueuedNotifications :exec
UPDATE notifications SET status = 'dropped'
WHERE showing_id = @showing_id::uuid AND status = 'queued' AND kind = ANY(@kinds::text[]);

-- name: GetQueuedNotification :one
-- The cast of status makes notifications_queued_index inapplicable. The planner estimates that index
-- as empty, and would scan every queued row instead of using the primary key.
SELECT sqlc.embed(notifications),
    (users.id IS NOT NULL OR contacts.id IS NOT NULL)::boolean AS has_recipient,
    coalesce(users.name, contacts.name, '')::text AS name,
    coalesce(users.email, contacts.email, '')::text AS email,
    coalesce(users.phone, contacts.phone, '')::text AS phone,
    EXISTS (SELECT FROM outstanding_confirmations WHERE outstanding_confirmations.id = notifications.confirmation_id) AS is_answer_outstanding
FROM notifications
LEFT JOIN users ON users.id = notifications.user_id AND users.is_active
LEFT JOIN listing_contacts AS contacts ON contacts.id = notifications.contact_id
WHERE notifications.id = @id AND notifications.status::text = 'queued';

-- name: SetNotificationStatus :exec
UPDATE notifications SET status = @status, sent_at = @sent_at WHERE id = @id;

-- name: FailQueuedNotification :execrows
-- status is cast for the same reason as in GetQueuedNotification.
UPDATE notifications SET status = 'failed' WHERE id = @id AND status::text = 'queued';

-- name: LockNotice :exec
SELECT pg_advisory_xact_lock(uuid_hash_extended(@notice_id::uuid, 0));

-- name: GetNoticeOutcome :one
SELECT bool_or(channel = 'email')::boolean AS has_email, bool_and(status = 'failed')::boolean AS has_failed
FROM notifications WHERE notice_id = @notice_id;

-- name: ListOverdueNotifications :many
SELECT id FROM notifications WHERE status = 'queued' AND created_at < @created_before;

-- name: InsertContactToken :execrows
-- The lock orders this statement with a change of the contact, which voids the contact's tokens.
INSERT INTO confirmation_tokens (token_hash, confirmation_id, created_at)
SELECT @token_hash::bytea, @confirmation_id::uuid, @created_at::timestamptz
FROM listing_contacts
WHERE listing_contacts.id = @contact_id AND phone = @phone AND email = @email
FOR SHARE;

-- name: MarkContactUnreachable :one
-- Returns the id of the existing row if the contact was already unreachable for this showing.
WITH contact AS (
    UPDATE listing_contacts SET is_unreachable = true WHERE listing_contacts.id = @contact_id RETURNING id
)
INSERT INTO unreachable_contacts (id, showing_id, contact_id, notice_body, failed_at)
SELECT @id::uuid, @showing_id::uuid, contact.id, @notice_body::text, @failed_at::timestamptz FROM contact
ON CONFLICT (showing_id, contact_id) DO UPDATE SET notice_body = excluded.notice_body
RETURNING id;

-- name: MarkContactReachable :one
-- Returns the number of changed rows.
WITH updated AS (
    UPDATE listing_contacts SET is_unreachable = false WHERE listing_contacts.id = @contact_id AND is_unreachable RETURNING id
), deleted AS (
    DELETE FROM unreachable_contacts WHERE showing_id = @showing_id AND contact_id = @contact_id RETURNING id
)
SELECT ((SELECT count(*) FROM updated) + (SELECT count(*) FROM deleted))::integer;
