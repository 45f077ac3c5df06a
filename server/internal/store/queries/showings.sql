-- name: InsertShowing :exec
INSERT INTO showings (id, mls_number, showing_agent_id, buyer_client_id, start_at, end_at, status, requested_at, created_by, created_at)
VALUES (@id, @mls_number, @showing_agent_id, @buyer_client_id, @start_at, @end_at, @status, @now, @created_by, @now);

-- name: LockActiveAgent :execrows
-- The lock makes a concurrent deactivation wait for the booking, and then cancel it.
SELECT FROM users WHERE id = @id AND role = 'agent' AND is_active FOR SHARE;

-- name: IsBuyerOfAgent :one
SELECT EXISTS (
    SELECT FROM clients
    JOIN client_links ON client_links.client_id = clients.id AND client_links.kind = 'buyer'
    WHERE clients.id = @client_id AND clients.agent_id = @agent_id
);

-- name: GetShowingMLSNumber :one
SELECT mls_number FROM showings WHERE id = @id;

-- name: SetShowingStatus :exec
UPDATE showings
SET status = @status, decline_reason = @decline_reason, cancel_reason = @cancel_reason, cancel_note = @cancel_note,
    revision = revision + 1, proposed_by = NULL, proposed_start_at = NULL, proposed_end_at = NULL
WHERE id = @id;

-- name: SetShowingTime :exec
UPDATE showings
SET start_at = @start_at, end_at = @end_at, status = @status, requested_at = @requested_at, postponed_min = @postponed_min,
    delay_min = NULL, revision = revision + 1, proposed_by = NULL, proposed_start_at = NULL, proposed_end_at = NULL
WHERE id = @id;

-- name: SetShowingProposal :exec
UPDATE showings SET proposed_by = @proposed_by, proposed_start_at = @start_at, proposed_end_at = @end_at WHERE id = @id;

-- name: SetShowingDelay :exec
UPDATE showings SET delay_min = @delay_min WHERE id = @id;

-- name: SetShowingFinished :exec
UPDATE showings SET finished_at = @finished_at WHERE id = @id;

-- name: SetShowingNoShow :exec
UPDATE showings SET is_no_show = true WHERE id = @id;

-- name: ListShowingRecords :many
SELECT sqlc.embed(showings), sqlc.embed(listing_references), sqlc.embed(agents),
    get_showing_status(showings.status, showings.start_at, showings.end_at, @now)::showing_status AS current_status,
    (showings.status = 'requested' AND is_awaiting_listing_agent(showings.id))::boolean AS is_awaiting_listing_agent,
    EXISTS (SELECT FROM feedback WHERE feedback.showing_id = showings.id) AS has_feedback,
    coalesce((SELECT clients.name FROM clients WHERE clients.id = showings.buyer_client_id), '')::text AS buyer_name,
    tour_stops.tour_id,
    ARRAY(
        SELECT listing_contacts.name
        FROM unreachable_contacts
        JOIN listing_contacts ON listing_contacts.id = unreachable_contacts.contact_id
        WHERE unreachable_contacts.showing_id = showings.id
        ORDER BY listing_contacts.name
    )::text[] AS unreachable_contact_names
FROM showings
JOIN listing_references ON listing_references.mls_number = showings.mls_number
JOIN agents ON agents.id = showings.showing_agent_id
LEFT JOIN tour_stops ON tour_stops.showing_id = showings.id
WHERE showings.id = ANY(@showing_ids::uuid[])
ORDER BY array_position(@showing_ids::uuid[], showings.id);

-- name: InsertHistoryEntry :exec
INSERT INTO history_entries (showing_id, kind, at, agent_id, operator_id, contact_kind, contact_name, start_at, delay_min)
VALUES (@showing_id, @kind, @at, @agent_id, @operator_id, @contact_kind, @contact_name, @start_at, @delay_min);

-- name: ListHistoryEntries :many
SELECT showing_id, kind, at, agent_id, contact_kind, contact_name, start_at, delay_min,
    coalesce((SELECT name FROM users WHERE users.id = agent_id), '')::text AS agent_name,
    coalesce((SELECT name FROM users WHERE users.id = operator_id), '')::text AS operator_name
FROM history_entries
WHERE showing_id = ANY(@showing_ids::uuid[])
ORDER BY sequence_number;

-- name: InsertAccessNoteView :execrows
INSERT INTO access_note_views (showing_id, user_id) VALUES (@showing_id, @user_id) ON CONFLICT DO NOTHING;

-- name: ListShowingManagers :many
-- Each listing's own agent comes before its other managers.
SELECT showings.id AS showing_id, users.id, users.name, users.office_name, users.phone, users.email, users.license_no
FROM showings
JOIN listing_managers ON listing_managers.mls_number = showings.mls_number
JOIN users ON users.id = listing_managers.user_id
WHERE showings.id = ANY(@showing_ids::uuid[]) AND users.is_active
ORDER BY listing_managers.role, users.id;
