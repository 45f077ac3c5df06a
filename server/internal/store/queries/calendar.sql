-- name: GetCalendarLinkID :one
SELECT id FROM calendar_links WHERE agent_id = @agent_id;

-- name: UpsertCalendarLink :exec
INSERT INTO calendar_links (id, agent_id) VALUES (@id, @agent_id)
ON CONFLICT (agent_id) DO UPDATE SET id = excluded.id;

-- name: DeleteCalendarLinks :exec
DELETE FROM calendar_links WHERE agent_id = ANY(@agent_ids::uuid[]);

-- name: GetCalendarLinkAgentID :one
SELECT users.id FROM calendar_links JOIN users ON users.id = calendar_links.agent_id
WHERE calendar_links.id = @id AND users.is_active;

-- name: ListCalendarShowings :many
SELECT showings.id, showings.start_at, showings.end_at, showings.revision,
    get_showing_status(showings.status, showings.start_at, showings.end_at, @now::timestamptz)::showing_status AS status,
    (showings.showing_agent_id = @agent_id)::boolean AS is_attending, sqlc.embed(listing_references)
FROM showings
JOIN listing_references ON listing_references.mls_number = showings.mls_number
WHERE showings.id IN (
    SELECT attended.id FROM showings AS attended
    WHERE attended.showing_agent_id = @agent_id AND attended.start_at >= @min_start_at
    UNION ALL
    SELECT hosted.id FROM listing_managers JOIN showings AS hosted ON hosted.mls_number = listing_managers.mls_number
    WHERE listing_managers.user_id = @agent_id AND hosted.start_at >= @min_start_at
)
ORDER BY showings.start_at, showings.id;
