-- name: ListUpcomingShowingKeys :many
-- The day in each listing's zone selects the rows; min_start and max_start only bound the index scan.
-- Optional filters use coalesce, so that a generic plan expects many rows and reads the index in order.
(
    SELECT s.start_at, s.id
    FROM showings s
    JOIN listings l ON l.mls_number = s.mls_number
    WHERE @is_showing_agent::boolean AND s.showing_agent_id = @agent_id AND coalesce(s.mls_number = nullif(@mls_number::text, ''), true)
        AND (s.start_at, s.id) > (@min_start::timestamptz, @cursor_id::uuid) AND s.start_at < @max_start
        AND coalesce(
            get_local_date(s.start_at, l.time_zone) = sqlc.narg(date)::date,
            get_local_date(s.start_at, l.time_zone) >= get_local_date(@now, l.time_zone))
    ORDER BY s.start_at, s.id
    LIMIT @row_limit::integer
)
UNION
SELECT page.start_at, page.id
FROM listing_managers m
JOIN listings l ON l.mls_number = m.mls_number
CROSS JOIN LATERAL (
    SELECT s.start_at, s.id
    FROM showings s
    WHERE s.mls_number = l.mls_number
        AND (s.start_at, s.id) > (@min_start::timestamptz, @cursor_id::uuid) AND s.start_at < @max_start
        AND coalesce(
            get_local_date(s.start_at, l.time_zone) = sqlc.narg(date)::date,
            get_local_date(s.start_at, l.time_zone) >= get_local_date(@now, l.time_zone))
    ORDER BY s.start_at, s.id
    LIMIT @row_limit::integer
) page
WHERE @is_listing_agent::boolean AND m.user_id = @agent_id AND coalesce(m.mls_number = nullif(@mls_number::text, ''), true)
ORDER BY 1, 2
LIMIT @row_limit::integer;

-- name: ListPastShowingKeys :many
(
    SELECT s.start_at, s.id
    FROM showings s
    JOIN listings l ON l.mls_number = s.mls_number
    WHERE @is_showing_agent::boolean AND s.showing_agent_id = @agent_id AND coalesce(s.mls_number = nullif(@mls_number::text, ''), true)
        AND s.start_at >= @min_start AND (s.start_at, s.id) < (@max_start::timestamptz, @cursor_id::uuid)
        AND coalesce(
            get_local_date(s.start_at, l.time_zone) = sqlc.narg(date)::date,
            get_local_date(s.start_at, l.time_zone) < get_local_date(@now, l.time_zone))
    ORDER BY s.start_at DESC, s.id DESC
    LIMIT @row_limit::integer
)
UNION
SELECT page.start_at, page.id
FROM listing_managers m
JOIN listings l ON l.mls_number = m.mls_number
CROSS JOIN LATERAL (
    SELECT s.start_at, s.id
    FROM showings s
    WHERE s.mls_number = l.mls_number
        AND s.start_at >= @min_start AND (s.start_at, s.id) < (@max_start::timestamptz, @cursor_id::uuid)
        AND coalesce(
            get_local_date(s.start_at, l.time_zone) = sqlc.narg(date)::date,
            get_local_date(s.start_at, l.time_zone) < get_local_date(@now, l.time_zone))
    ORDER BY s.start_at DESC, s.id DESC
    LIMIT @row_limit::integer
) page
WHERE @is_listing_agent::boolean AND m.user_id = @agent_id AND coalesce(m.mls_number = nullif(@mls_number::text, ''), true)
ORDER BY 1 DESC, 2 DESC
LIMIT @row_limit::integer;

-- name: ListNeedsAnswerShowingKeys :many
SELECT s.start_at, s.id
FROM listing_managers m
JOIN showings s ON s.mls_number = m.mls_number
JOIN listings l ON l.mls_number = s.mls_number
WHERE @is_listing_agent::boolean AND m.user_id = @agent_id AND coalesce(m.mls_number = nullif(@mls_number::text, ''), true)
    AND (s.start_at, s.id) > (@min_start::timestamptz, @cursor_id::uuid) AND s.start_at > @now
    AND coalesce(get_local_date(s.start_at, l.time_zone) = sqlc.narg(date)::date, true)
    AND s.status = 'requested' AND is_awaiting_listing_agent(s.id)
ORDER BY s.start_at, s.id
LIMIT @row_limit::integer;

-- name: ListFeedbackDueShowingKeys :many
SELECT s.start_at, s.id
FROM showings s
JOIN listings l ON l.mls_number = s.mls_number
WHERE @is_showing_agent::boolean AND s.showing_agent_id = @agent_id AND coalesce(s.mls_number = nullif(@mls_number::text, ''), true)
    AND (s.start_at, s.id) < (@max_start::timestamptz, @cursor_id::uuid)
    AND coalesce(get_local_date(s.start_at, l.time_zone) = sqlc.narg(date)::date, true)
    AND s.status = 'confirmed' AND s.end_at <= @now AND NOT s.is_no_show
    AND NOT EXISTS (SELECT FROM feedback WHERE feedback.showing_id = s.id)
ORDER BY s.start_at DESC, s.id DESC
LIMIT @row_limit::integer;

-- name: ListCancellableShowingIDsOfListing :many
SELECT id FROM showings
WHERE mls_number = @mls_number AND start_at > @now AND status IN ('requested', 'confirmed')
ORDER BY start_at, id;

-- name: ListCancellableShowingIDsOfAgents :many
-- The order is the lock order of listings.
SELECT id FROM showings
WHERE showing_agent_id = ANY(@agent_ids::uuid[]) AND start_at > @now AND status IN ('requested', 'confirmed')
ORDER BY mls_number, id;
