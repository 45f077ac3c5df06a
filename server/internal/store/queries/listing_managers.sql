-- name: DeleteOutdatedFeedManagers :many
-- The primary manager is the listing agent, or the co-listing agent if the former has no account.
DELETE FROM listing_managers
WHERE listing_managers.mls_number = ANY(@mls_numbers::text[]) AND listing_managers.role <> 'coManager'
    AND NOT EXISTS (
        SELECT FROM feed_managers
        WHERE feed_managers.mls_number = ANY(@mls_numbers::text[]) AND feed_managers.mls_number = listing_managers.mls_number
            AND feed_managers.user_id = listing_managers.user_id AND feed_managers.role = listing_managers.role
    )
RETURNING listing_managers.mls_number, listing_managers.user_id, NOT EXISTS (
    SELECT FROM listing_managers AS others
    WHERE others.mls_number = listing_managers.mls_number AND others.role < listing_managers.role
) AS was_primary;

-- name: UpsertFeedManagers :exec
INSERT INTO listing_managers (mls_number, user_id, role)
SELECT feed_managers.mls_number, feed_managers.user_id, min(feed_managers.role)
FROM feed_managers
WHERE feed_managers.mls_number = ANY(@mls_numbers::text[]) AND feed_managers.user_id IS NOT NULL
GROUP BY feed_managers.mls_number, feed_managers.user_id
ON CONFLICT (mls_number, user_id) DO UPDATE SET role = excluded.role WHERE listing_managers.role <> excluded.role;

-- name: DeleteCoManagersOfListings :many
DELETE FROM listing_managers WHERE mls_number = ANY(@mls_numbers::text[]) AND role = 'coManager'
RETURNING mls_number, user_id;

-- name: DeleteSellerLinksOfListings :many
WITH deleted_links AS (
    DELETE FROM client_links WHERE mls_number = ANY(@mls_numbers::text[]) RETURNING client_id
)
SELECT clients.user_id FROM deleted_links JOIN clients ON clients.id = deleted_links.client_id;

-- name: ListManagersOfListing :many
SELECT sqlc.embed(agents), listing_managers.role
FROM listing_managers
JOIN agents ON agents.id = listing_managers.user_id
WHERE listing_managers.mls_number = @mls_number
ORDER BY listing_managers.role, agents.name, agents.id;

-- name: InsertCoManager :exec
INSERT INTO listing_managers (mls_number, user_id, role) VALUES (@mls_number, @user_id, 'coManager');

-- name: DeleteCoManager :exec
DELETE FROM listing_managers WHERE mls_number = @mls_number AND user_id = @user_id AND role = 'coManager';
