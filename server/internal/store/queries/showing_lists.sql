-- name: ListUpcomingShowingKeys :many
-- The day in each listing's zone selects the rows; min_start and max_start only bound the index scan.
-- Optional filters use coalesce, so that a generic plan expects many rows and reads the index in order.
(
    SELECT showings.start_at, showings.id
    FROM showings
    WHERE @is_showing_agent::boolean AND showings.showing_agent_id = @agent_id
        AND coalesce(showings.mls_number = nullif(@mls_number::text, ''), true)
        AND (showings.start_at, showings.id) > (@min_start::timestamptz, @cursor_id::uuid) AND showings.start_at < @max_start
        AND coalesce(
            is_on_listing_date(showings.mls_number, showings.start_at, sqlc.narg(date)::date),
            NOT is_on_earlier_day(showings.mls_number, showings.start_at, @now))
    ORDER BY showings.start_at, showings.id
    LIMIT @row_limit::integer
)
UNION
(
    SELECT page.start_at, page.id
    FROM listing_managers
    CROSS JOIN LATERAL (
        SELECT showings.start_at, showings.id
        FROM showings
        WHERE showings.mls_number = listing_managers.mls_number
            AND (showings.start_at, showings.id) > (@min_start::timestamptz, @cursor_id::uuid) AND showings.start_at < @max_start
            AND coalesce(
                is_on_listing_date(showings.mls_number, showings.start_at, sqlc.narg(date)::date),
                NOT is_on_earlier_day(showings.mls_number, showings.start_at, @now))
        ORDER BY showings.start_at, showings.id
        LIMIT @row_limit::integer
    ) page
    WHERE @is_listing_agent::boolean AND listing_managers.user_id = @agent_id
        AND coalesce(listing_managers.mls_number = nullif(@mls_number::text, ''), true)
    ORDER BY 1, 2
    LIMIT @row_limit::integer
)
ORDER BY 1, 2
LIMIT @row_limit::integer;

-- name: ListPastShowingKeys :many
(
    SELECT showings.start_at, showings.id
    FROM showings
    WHERE @is_showing_agent::boolean AND showings.showing_agent_id = @agent_id
        AND coalesce(showings.mls_number = nullif(@mls_number::text, ''), true)
        AND showings.start_at >= @min_start AND (showings.start_at, showings.id) < (@max_start::timestamptz, @cursor_id::uuid)
        AND coalesce(
            is_on_listing_date(showings.mls_number, showings.start_at, sqlc.narg(date)::date),
            is_on_earlier_day(showings.mls_number, showings.start_at, @now))
    ORDER BY showings.start_at DESC, showings.id DESC
    LIMIT @row_limit::integer
)
UNION
(
    SELECT page.start_at, page.id
    FROM listing_managers
    CROSS JOIN LATERAL (
        SELECT showings.start_at, showings.id
        FROM showings
        WHERE showings.mls_number = listing_managers.mls_number
            AND showings.start_at >= @min_start AND (showings.start_at, showings.id) < (@max_start::timestamptz, @cursor_id::uuid)
            AND coalesce(
                is_on_listing_date(showings.mls_number, showings.start_at, sqlc.narg(date)::date),
                is_on_earlier_day(showings.mls_number, showings.start_at, @now))
        ORDER BY showings.start_at DESC, showings.id DESC
        LIMIT @row_limit::integer
    ) page
    WHERE @is_listing_agent::boolean AND listing_managers.user_id = @agent_id
        AND coalesce(listing_managers.mls_number = nullif(@mls_number::text, ''), true)
    ORDER BY 1 DESC, 2 DESC
    LIMIT @row_limit::integer
)
ORDER BY 1 DESC, 2 DESC
LIMIT @row_limit::integer;

-- name: ListNeedsAnswerShowingKeys :many
-- The listing side answers requests and the showing agent's proposals. The showing agent answers the
-- proposals of the listing's active managers. The conditions on a proposal must match showing.buildProposal.
SELECT showings.start_at, showings.id
FROM listing_managers
JOIN showings ON showings.mls_number = listing_managers.mls_number
WHERE @is_listing_agent::boolean AND listing_managers.user_id = @agent_id
    AND coalesce(listing_managers.mls_number = nullif(@mls_number::text, ''), true)
    AND (showings.start_at, showings.id) > (@min_start::timestamptz, @cursor_id::uuid) AND showings.start_at > @now
    AND coalesce(is_on_listing_date(showings.mls_number, showings.start_at, sqlc.narg(date)::date), true)
    AND (
        (showings.status = 'requested' AND is_awaiting_listing_agent(showings.id))
        OR (showings.proposed_start_at >= @now AND showings.proposed_by = showings.showing_agent_id AND showings.proposed_by <> @agent_id)
    )
UNION
SELECT showings.start_at, showings.id
FROM showings
JOIN listing_managers ON listing_managers.mls_number = showings.mls_number AND listing_managers.user_id = showings.proposed_by
JOIN users AS proposers ON proposers.id = showings.proposed_by
WHERE @is_showing_agent::boolean AND showings.showing_agent_id = @agent_id
    AND coalesce(showings.mls_number = nullif(@mls_number::text, ''), true)
    AND (showings.start_at, showings.id) > (@min_start::timestamptz, @cursor_id::uuid) AND showings.start_at > @now
    AND coalesce(is_on_listing_date(showings.mls_number, showings.start_at, sqlc.narg(date)::date), true)
    AND showings.proposed_start_at >= @now AND showings.proposed_by <> @agent_id AND proposers.is_active
ORDER BY 1, 2
LIMIT @row_limit::integer;

-- name: ListFeedbackDueShowingKeys :many
SELECT showings.start_at, showings.id
FROM showings
WHERE @is_showing_agent::boolean AND showings.showing_agent_id = @agent_id
    AND coalesce(showings.mls_number = nullif(@mls_number::text, ''), true)
    AND (showings.start_at, showings.id) < (@max_start::timestamptz, @cursor_id::uuid)
    AND coalesce(is_on_listing_date(showings.mls_number, showings.start_at, sqlc.narg(date)::date), true)
    AND showings.status = 'confirmed' AND showings.end_at <= @now AND NOT showings.is_no_show
    AND NOT EXISTS (SELECT FROM feedback WHERE feedback.showing_id = showings.id)
ORDER BY showings.start_at DESC, showings.id DESC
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
