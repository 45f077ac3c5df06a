-- name: InsertFeedback :exec
INSERT INTO feedback (id, showing_id, interest, price, condition, comments, created_at, shared)
VALUES (@id, @showing_id, @interest, @price, @condition, @comments, @created_at,
    (SELECT feedback_share FROM listings WHERE mls_number = @mls_number));

-- name: GetFeedbackShowingID :one
SELECT showing_id FROM feedback WHERE id = @id;

-- name: UpdateFeedbackShared :execrows
UPDATE feedback SET shared = @shared WHERE id = @id AND shared <> @shared;

-- name: GetShowingFeedback :one
SELECT sqlc.embed(feedback), showings.start_at AS showing_start_at, sqlc.embed(agents)
FROM feedback
JOIN showings ON showings.id = feedback.showing_id
JOIN agents ON agents.id = showings.showing_agent_id
WHERE feedback.showing_id = @showing_id;

-- name: ListListingFeedback :many
SELECT sqlc.embed(feedback), showings.start_at AS showing_start_at, sqlc.embed(agents)
FROM feedback
JOIN showings ON showings.id = feedback.showing_id
JOIN agents ON agents.id = showings.showing_agent_id
WHERE showings.mls_number = @mls_number AND (feedback.created_at, feedback.id) < (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY feedback.created_at DESC, feedback.id DESC
LIMIT @row_limit::integer;
