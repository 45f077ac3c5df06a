-- name: SearchListingKeys :many
-- Needs a custom plan: the values remove the unused conditions and select the index of the sort.
SELECT get_listing_sort_key(sqlc.arg(sort)::text, listed_at, price)::bigint AS sort_key, listings.mls_number
FROM listings
WHERE NOT is_hidden
    AND (sqlc.narg(text_query)::text IS NULL
        OR build_search_vector(search_text) @@ sqlc.narg(text_query)::text::tsquery)
    AND (sqlc.narg(min_price)::bigint IS NULL OR price >= sqlc.narg(min_price))
    AND (sqlc.narg(max_price)::bigint IS NULL OR price <= sqlc.narg(max_price))
    AND (sqlc.narg(min_beds)::integer IS NULL OR beds >= sqlc.narg(min_beds))
    AND (sqlc.narg(status)::listing_status IS NULL OR status = sqlc.narg(status))
    AND (sqlc.narg(manager_id)::uuid IS NULL OR listings.mls_number = ANY(ARRAY(
        SELECT listing_managers.mls_number FROM listing_managers WHERE user_id = sqlc.narg(manager_id)
    )))
    AND (get_listing_sort_key(sqlc.arg(sort), listed_at, price), listings.mls_number)
        > (sqlc.arg(after_sort_key)::bigint, sqlc.arg(after_mls_number)::text)
    AND get_listing_sort_key(sqlc.arg(sort), listed_at, price) <= sqlc.arg(max_sort_key)::bigint
ORDER BY sort_key, listings.mls_number
LIMIT sqlc.arg(row_limit)::integer;

-- name: ListKnownSearchWords :many
SELECT word FROM search_words WHERE word = ANY(@words::text[]);

-- name: GetListingFreshness :one
SELECT synced_at, has_failed FROM sync_status;
