-- name: UpsertInboxEntries :batchexec
INSERT INTO inbox_entries (id, user_id, kind, title, body, mls_number, showing_id, is_unread, at)
VALUES (@id, @user_id, @kind, @title, @body, nullif(@mls_number::text, ''), @showing_id, @is_unread, @at)
ON CONFLICT (user_id, showing_id) WHERE kind = 'message' DO UPDATE
SET title = excluded.title, body = excluded.body, at = excluded.at,
    is_unread = inbox_entries.is_unread OR excluded.is_unread;

-- name: ListInboxEntries :many
-- Each branch reads its own index, so a filter never scans past entries of the other kind.
SELECT entries.*, coalesce((SELECT address FROM listings WHERE listings.mls_number = entries.mls_number), '')::text AS address
FROM (
    (
        SELECT notices.* FROM inbox_entries AS notices
        WHERE @includes_notices::boolean AND notices.user_id = @user_id AND notices.kind <> 'message'
            AND (notices.at, notices.id) < (@cursor_time::timestamptz, @cursor_id::uuid)
        ORDER BY notices.at DESC, notices.id DESC LIMIT @row_limit::integer
    )
    UNION ALL
    (
        SELECT threads.* FROM inbox_entries AS threads
        WHERE @includes_threads::boolean AND threads.user_id = @user_id AND threads.kind = 'message'
            AND (threads.at, threads.id) < (@cursor_time::timestamptz, @cursor_id::uuid)
        ORDER BY threads.at DESC, threads.id DESC LIMIT @row_limit::integer
    )
) AS entries
ORDER BY entries.at DESC, entries.id DESC LIMIT @row_limit::integer;

-- name: CountUnreadInboxEntries :one
SELECT count(*)::integer FROM inbox_entries WHERE user_id = @user_id AND is_unread;

-- name: MarkInboxEntriesRead :execrows
UPDATE inbox_entries SET is_unread = false
WHERE user_id = @user_id AND is_unread
    AND (sqlc.narg(entry_id)::uuid IS NULL OR id = sqlc.narg(entry_id))
    AND (sqlc.narg(thread_showing_id)::uuid IS NULL OR (kind = 'message' AND showing_id = sqlc.narg(thread_showing_id)))
    AND (sqlc.narg(notice_showing_id)::uuid IS NULL OR (kind <> 'message' AND showing_id = sqlc.narg(notice_showing_id)));

-- name: InsertMessage :exec
INSERT INTO messages (id, showing_id, sender_id, operator_id, text, sent_at)
VALUES (@id, @showing_id, @sender_id, @operator_id, @text, @sent_at);

-- name: GetMessage :one
SELECT sqlc.embed(messages), senders.name AS sender_name, coalesce(operators.name, '')::text AS operator_name
FROM messages
JOIN users AS senders ON senders.id = messages.sender_id
LEFT JOIN users AS operators ON operators.id = messages.operator_id
WHERE messages.id = @id;

-- name: ListMessages :many
SELECT sqlc.embed(messages), senders.name AS sender_name, coalesce(operators.name, '')::text AS operator_name
FROM messages
JOIN users AS senders ON senders.id = messages.sender_id
LEFT JOIN users AS operators ON operators.id = messages.operator_id
WHERE messages.showing_id = @showing_id AND (messages.sent_at, messages.id) < (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY messages.sent_at DESC, messages.id DESC
LIMIT @row_limit::integer;

-- name: ListListingUpdateRecipients :many
SELECT DISTINCT showings.showing_agent_id
FROM showings
JOIN users ON users.id = showings.showing_agent_id AND users.is_active
WHERE showings.mls_number = @mls_number AND showings.showing_agent_id <> @sender_id AND NOT showings.is_no_show
    AND (showings.status = 'confirmed' OR (showings.status = 'requested' AND showings.start_at > @now));

-- name: InsertListingUpdate :exec
INSERT INTO listing_updates (id, mls_number, sender_id, text, recipient_count, sent_at)
VALUES (@id, @mls_number, @sender_id, @text, @recipient_count, @sent_at);

-- name: GetListingUpdateRecipientCount :one
SELECT recipient_count FROM listing_updates WHERE id = @id;
