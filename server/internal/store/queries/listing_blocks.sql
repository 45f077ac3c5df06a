-- name: InsertBlockedTime :one
INSERT INTO blocked_times (id, mls_number, start_at, end_at, repeats_weekly, reason)
VALUES (@id, @mls_number, @start_at, @end_at, @repeats_weekly, @reason)
RETURNING *;

-- name: ListCurrentBlockedTimes :many
SELECT * FROM blocked_times
WHERE mls_number = @mls_number AND (repeats_weekly OR end_at > @now)
ORDER BY start_at, id;

-- name: DeleteBlockedTime :execrows
DELETE FROM blocked_times WHERE id = @id AND mls_number = @mls_number;
