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
-- The listings that name one of the users, and those that the users manage now.
WITH members AS (SELECT id, member_key, mls_agent_id FROM users WHERE id = ANY(@user_ids::uuid[]))
SELECT mls_number
FROM listings
WHERE listing_agent_key IN (SELECT member_key FROM members)
    OR co_listing_agent_key IN (SELECT member_key FROM members)
    OR nullif(listing_agent_mls_id, '') IN (SELECT mls_agent_id FROM members)
    OR nullif(co_listing_agent_mls_id, '') IN (SELECT mls_agent_id FROM members)
    OR mls_number IN (SELECT managers.mls_number FROM listing_managers AS managers JOIN members ON members.id = managers.user_id)
ORDER BY mls_number
FOR NO KEY UPDATE;

-- name: LockFeedListings :many
-- Returns the columns of UpsertFeedListing, in the same order.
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

-- name: UpsertFeedListing :batchexec
INSERT INTO listings (
    mls_number, listing_key, address, city, state, postal_code, area, search_text, lat, lng, is_location_approximate,
    price, beds, baths, living_area_sq_ft, year_built, description, photos, status, label, is_hidden,
    listing_agent_mls_id, listing_agent_key, co_listing_agent_mls_id, co_listing_agent_key,
    feed_instructions, feed_time_zone, listed_at, modified_at
) VALUES (
    $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15,
    $16, $17, $18, $19, $20, $21, $22, $23, $24, $25, $26, $27, $28, $29
)
ON CONFLICT (mls_number) DO UPDATE SET
    address = excluded.address,
    city = excluded.city,
    state = excluded.state,
    postal_code = excluded.postal_code,
    area = excluded.area,
    search_text = excluded.search_text,
    lat = excluded.lat,
    lng = excluded.lng,
    is_location_approximate = excluded.is_location_approximate,
    price = excluded.price,
    beds = excluded.beds,
    baths = excluded.baths,
    living_area_sq_ft = excluded.living_area_sq_ft,
    year_built = excluded.year_built,
    description = excluded.description,
    photos = excluded.photos,
    status = excluded.status,
    label = excluded.label,
    is_hidden = excluded.is_hidden,
    listing_agent_mls_id = excluded.listing_agent_mls_id,
    listing_agent_key = excluded.listing_agent_key,
    co_listing_agent_mls_id = excluded.co_listing_agent_mls_id,
    co_listing_agent_key = excluded.co_listing_agent_key,
    feed_instructions = excluded.feed_instructions,
    feed_time_zone = excluded.feed_time_zone,
    listed_at = excluded.listed_at,
    modified_at = excluded.modified_at;

-- name: ListManagersOfFeedListings :many
SELECT mls_number, user_id FROM listing_managers WHERE mls_number = ANY(@mls_numbers::text[]);

-- name: AnalyzeFeedTables :exec
ANALYZE listings, listing_managers, users;
