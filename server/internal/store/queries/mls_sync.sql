-- name: TryLockSync :one
SELECT pg_try_advisory_lock(hashtext('keyhour.mls_sync'));

-- name: UnlockSync :exec
SELECT pg_advisory_unlock(hashtext('keyhour.mls_sync'));

-- name: RecordSyncSuccess :exec
UPDATE sync_status SET synced_at = @synced_at::timestamptz, has_failed = false;

-- name: RecordSyncFailure :exec
UPDATE sync_status SET has_failed = true;

-- name: GetOrCreateSyncCursor :one
INSERT INTO sync_cursors (resource, keys_compared_at) VALUES (@resource, @now)
ON CONFLICT (resource) DO UPDATE SET resource = excluded.resource
RETURNING *;

-- name: AdvanceSyncWatermark :exec
UPDATE sync_cursors SET watermark = greatest(watermark, @watermark::timestamptz) WHERE resource = @resource;

-- name: ScheduleRepeatedRead :exec
UPDATE sync_cursors SET repeat_from = least(repeat_from, @repeat_from::timestamptz) WHERE resource = @resource;

-- name: ClearRepeatedRead :exec
UPDATE sync_cursors SET repeat_from = NULL WHERE resource = @resource;

-- name: ClearSyncWatermarks :exec
UPDATE sync_cursors SET watermark = NULL;

-- name: RecordKeyComparison :exec
UPDATE sync_cursors SET keys_compared_at = @now WHERE resource = @resource;

-- name: ListVisibleListingKeys :many
SELECT listing_key FROM listings WHERE NOT is_hidden;

-- name: ListActiveMemberKeys :many
SELECT member_key::text FROM users WHERE member_key IS NOT NULL AND is_roster_active;

-- name: ListStoredMembers :many
SELECT member_key::text AS member_key, mls_agent_id, roster_name, email, roster_phone, roster_office_name,
    (CASE WHEN is_license_from_roster THEN license_no ELSE '' END)::text AS roster_license_no
FROM users
WHERE member_key = ANY(@member_keys::text[]);

-- name: LockListingsOfMembers :many
-- The listings that name one of the users, those that the users manage now, and those where an
-- inactive one has a showing to cancel. One statement takes all these locks, to keep their order.
WITH members AS (
    SELECT id, member_key, mls_agent_id, is_active FROM users WHERE id = ANY(@user_ids::uuid[])
), identifiers AS (
    SELECT unnest(ARRAY[member_key, mls_agent_id]) AS identifier FROM members
)
SELECT listings.mls_number
FROM listings
WHERE listings.mls_number IN (
    SELECT named.mls_number FROM listings AS named
    JOIN identifiers ON identifier = get_feed_agent_identifier(named.listing_agent_key, named.listing_agent_mls_id)
    UNION
    SELECT named.mls_number FROM listings AS named
    JOIN identifiers ON identifier = get_feed_agent_identifier(named.co_listing_agent_key, named.co_listing_agent_mls_id)
    UNION
    SELECT managers.mls_number FROM listing_managers AS managers JOIN members ON members.id = managers.user_id
    UNION
    SELECT showings.mls_number FROM showings JOIN members ON members.id = showings.showing_agent_id
    WHERE NOT members.is_active AND showings.start_at > @now
)
ORDER BY listings.mls_number
FOR NO KEY UPDATE;

-- name: LockFeedListings :many
-- This query, InsertFeedListings and UpdateFeedListing have the same columns in the same order.
SELECT mls_number, listing_key, address, city, state, postal_code, area, search_text, lat, lng, is_location_approximate,
    price, beds, baths, living_area_sq_ft, year_built, description, photos, status, label, is_hidden,
    listing_agent_mls_id, listing_agent_key, co_listing_agent_mls_id, co_listing_agent_key,
    feed_instructions, feed_time_zone, listed_at, modified_at
FROM listings
WHERE listing_key = ANY(@listing_keys::text[]) OR mls_number = ANY(@mls_numbers::text[])
ORDER BY mls_number
FOR NO KEY UPDATE;

-- name: UpdateListingIdentifiers :exec
UPDATE listings SET mls_number = @mls_number, listing_key = @listing_key WHERE listing_key = @previous_listing_key;

-- name: InsertFeedListings :copyfrom
INSERT INTO listings (
    mls_number, listing_key, address, city, state, postal_code, area, search_text, lat, lng, is_location_approximate,
    price, beds, baths, living_area_sq_ft, year_built, description, photos, status, label, is_hidden,
    listing_agent_mls_id, listing_agent_key, co_listing_agent_mls_id, co_listing_agent_key,
    feed_instructions, feed_time_zone, listed_at, modified_at
) VALUES (
    $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15,
    $16, $17, $18, $19, $20, $21, $22, $23, $24, $25, $26, $27, $28, $29
);

-- name: UpdateFeedListing :batchexec
UPDATE listings SET
    address = $3, city = $4, state = $5, postal_code = $6, area = $7, search_text = $8, lat = $9, lng = $10,
    is_location_approximate = $11, price = $12, beds = $13, baths = $14, living_area_sq_ft = $15, year_built = $16,
    description = $17, photos = $18, status = $19, label = $20, is_hidden = $21, listing_agent_mls_id = $22,
    listing_agent_key = $23, co_listing_agent_mls_id = $24, co_listing_agent_key = $25, feed_instructions = $26,
    feed_time_zone = $27, listed_at = $28, modified_at = $29
WHERE mls_number = $1 AND listing_key = $2;

-- name: ListManagersOfFeedListings :many
SELECT mls_number, user_id FROM listing_managers WHERE mls_number = ANY(@mls_numbers::text[]);

-- name: AnalyzeFeedTables :exec
ANALYZE listings, listing_search_entries, listing_managers, users;
