-- name: LockListingRows :exec
SELECT FROM listings WHERE mls_number = ANY(@mls_numbers::text[]) ORDER BY mls_number FOR NO KEY UPDATE;

-- name: ListListingRecords :many
SELECT sqlc.embed(listing_records), ARRAY(
    SELECT listing_managers.user_id
    FROM listing_managers
    JOIN users ON users.id = listing_managers.user_id
    WHERE listing_managers.mls_number = listing_records.mls_number AND users.is_active
    ORDER BY listing_managers.role, listing_managers.user_id
)::uuid[] AS manager_ids
FROM listing_records
WHERE listing_records.mls_number = ANY(@mls_numbers::text[]);

-- name: GetListingContent :one
SELECT area, is_location_approximate, year_built, description, photos, listing_agent_mls_id, modified_at
FROM listings WHERE mls_number = @mls_number;

-- name: ListScheduleEntries :many
-- A completed showing still counts toward the buffer and the daily maximum.
SELECT showings.mls_number, showings.id, showings.start_at, showings.end_at, false AS is_block, false AS repeats_weekly
FROM showings
WHERE showings.mls_number = ANY(@mls_numbers::text[])
    AND showings.start_at > sqlc.arg(window_start)::timestamptz - interval '1 hour' AND showings.start_at < @window_end::timestamptz
    AND get_showing_status(showings.status, showings.start_at, showings.end_at, sqlc.arg(now)::timestamptz)
        IN ('requested', 'confirmed', 'completed')
UNION ALL
SELECT blocked_times.mls_number, blocked_times.id, blocked_times.start_at, blocked_times.end_at, true, blocked_times.repeats_weekly
FROM blocked_times
WHERE blocked_times.mls_number = ANY(@mls_numbers::text[])
    AND blocked_times.start_at < @window_end::timestamptz
    AND (blocked_times.repeats_weekly OR blocked_times.end_at > @window_start::timestamptz);

-- name: ListAgentBookedIntervals :many
SELECT start_at, end_at FROM showings
WHERE showing_agent_id = @agent_id AND id <> @excluded_showing_id
    AND start_at > sqlc.arg(window_start)::timestamptz - interval '1 hour' AND start_at < sqlc.arg(window_end)::timestamptz
    AND get_showing_status(status, start_at, end_at, sqlc.arg(now)::timestamptz) IN ('requested', 'confirmed');

-- name: GetListingShowingAgentID :one
SELECT showing_agent_id FROM showings WHERE id = @id AND mls_number = @mls_number;

-- name: ListOpenRequestsOfListing :many
SELECT id, showing_agent_id FROM showings WHERE mls_number = @mls_number AND status = 'requested' AND start_at > @now;
