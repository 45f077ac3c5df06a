-- name: ListCallQueue :many
-- A contact who is unreachable and owes an answer has one row, from the second branch.
WITH calls AS (
    (
        SELECT confirmations.id, showings.id AS showing_id, showings.start_at, confirmations.contact_id,
            false AS is_unreachable, ''::text AS notice_body, showings.requested_at AS waiting_since
        FROM showings
        JOIN outstanding_confirmations AS confirmations ON confirmations.showing_id = showings.id
        WHERE showings.status = 'requested' AND showings.start_at > @now AND showings.start_at >= @cursor_time::timestamptz
            AND (showings.start_at, confirmations.id) > (@cursor_time::timestamptz, @cursor_id::uuid)
            AND NOT EXISTS (
                SELECT FROM unreachable_contacts
                WHERE unreachable_contacts.showing_id = showings.id
                    AND unreachable_contacts.contact_id = confirmations.contact_id
            )
        ORDER BY showings.start_at, confirmations.id
        LIMIT @row_limit::integer
    )
    UNION ALL
    (
        SELECT unreachable_contacts.id, showings.id, showings.start_at, unreachable_contacts.contact_id,
            true, unreachable_contacts.notice_body, unreachable_contacts.failed_at
        FROM unreachable_contacts
        JOIN showings ON showings.id = unreachable_contacts.showing_id
        WHERE showings.end_at > @now
            AND (showings.start_at, unreachable_contacts.id) > (@cursor_time::timestamptz, @cursor_id::uuid)
        ORDER BY showings.start_at, unreachable_contacts.id
        LIMIT @row_limit::integer
    )
)
SELECT calls.id, calls.showing_id, calls.start_at, showings.end_at, calls.is_unreachable, calls.notice_body,
    calls.waiting_since, outstanding.id AS confirmation_id,
    listing_contacts.kind AS contact_kind,
    coalesce(listing_contacts.name, '') AS contact_name,
    coalesce(listing_contacts.phone, '') AS contact_phone,
    sqlc.embed(listing_references), sqlc.embed(agents)
FROM calls
JOIN showings ON showings.id = calls.showing_id
JOIN listing_references ON listing_references.mls_number = showings.mls_number
JOIN agents ON agents.id = showings.showing_agent_id
LEFT JOIN listing_contacts ON listing_contacts.id = calls.contact_id
LEFT JOIN outstanding_confirmations AS outstanding
    ON outstanding.showing_id = calls.showing_id AND outstanding.contact_id IS NOT DISTINCT FROM calls.contact_id
    AND showings.status = 'requested' AND showings.start_at > @now
ORDER BY calls.start_at, calls.id
LIMIT @row_limit::integer;

-- name: ListPrimaryListingAgents :many
-- The agent to call about each listing: the active manager with the highest role.
SELECT DISTINCT ON (listing_managers.mls_number) listing_managers.mls_number, sqlc.embed(agents)
FROM listing_managers
JOIN agents ON agents.id = listing_managers.user_id
JOIN users ON users.id = listing_managers.user_id
WHERE listing_managers.mls_number = ANY(@mls_numbers::text[]) AND users.is_active
ORDER BY listing_managers.mls_number, listing_managers.role, listing_managers.user_id;

-- name: DeleteCalledContact :one
WITH called AS (
    DELETE FROM unreachable_contacts WHERE unreachable_contacts.id = @id RETURNING showing_id, contact_id
)
SELECT called.showing_id, showings.mls_number, listing_contacts.name AS contact_name
FROM called
JOIN showings ON showings.id = called.showing_id
JOIN listing_contacts ON listing_contacts.id = called.contact_id;
