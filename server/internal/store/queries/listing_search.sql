-- name: SearchListingKeys :many
-- Needs a custom plan: the values remove the unused conditions and select the index of the sort.
SELECT entries.sort_key, entries.mls_number
FROM (
    SELECT *, CASE sqlc.arg(sort)::text
        WHEN 'priceAscending' THEN price_ascending_key
        WHEN 'priceDescending' THEN price_descending_key
        ELSE newest_key
    END::bigint AS sort_key
    FROM listing_search_entries
) AS entries
WHERE NOT is_hidden
    AND (sqlc.narg(indexed_query)::text IS NULL OR search_vector @@ sqlc.narg(indexed_query)::text::tsquery)
    -- IS TRUE keeps this condition out of the index scan.
    AND (sqlc.narg(unindexed_query)::text IS NULL OR (search_vector @@ sqlc.narg(unindexed_query)::text::tsquery) IS TRUE)
    AND (sqlc.narg(min_price)::bigint IS NULL OR price >= sqlc.narg(min_price))
    AND (sqlc.narg(max_price)::bigint IS NULL OR price <= sqlc.narg(max_price))
    AND (sqlc.narg(min_beds)::integer IS NULL OR beds >= sqlc.narg(min_beds))
    AND (sqlc.narg(status)::listing_status IS NULL OR status = sqlc.narg(status))
    AND (sqlc.narg(manager_id)::uuid IS NULL OR entries.mls_number = ANY(ARRAY(
        SELECT listing_managers.mls_number FROM listing_managers WHERE user_id = sqlc.narg(manager_id)
    )))
    AND (entries.sort_key, entries.mls_number) > (sqlc.arg(after_sort_key)::bigint, sqlc.arg(after_mls_number)::text)
    AND entries.sort_key <= sqlc.arg(max_sort_key)::bigint
ORDER BY entries.sort_key, entries.mls_number
LIMIT sqlc.arg(row_limit)::integer;

-- name: ListKnownSearchWords :many
SELECT word FROM search_words WHERE word = ANY(@words::text[]);

-- name: GetListingFreshness :one
SELECT synced_at, has_failed FROM sync_status;
