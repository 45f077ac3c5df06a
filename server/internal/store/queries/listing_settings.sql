-- name: UpdateListingSettings :one
UPDATE listing_records SET
    approval_mode = @approval_mode, open_hour = @open_hour, close_hour = @close_hour,
    min_notice_min = @min_notice_min, max_concurrent = @max_concurrent, buffer_min = @buffer_min,
    max_per_day = @max_per_day, paused = @paused, feedback_share = @feedback_share,
    instructions_override = @instructions_override, time_zone_override = @time_zone_override
WHERE mls_number = @mls_number
RETURNING *;

-- name: GetListingAccessNotes :one
SELECT coalesce((SELECT text FROM access_notes WHERE mls_number = @mls_number), '')::text;

-- name: UpsertListingAccessNotes :exec
INSERT INTO access_notes (mls_number, text) VALUES (@mls_number, @text)
ON CONFLICT (mls_number) DO UPDATE SET text = excluded.text;
