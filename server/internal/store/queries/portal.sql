-- name: ListPortalLinks :many
SELECT portal_links.id, portal_links.client_id, portal_links.kind, portal_links.mls_number, sqlc.embed(agents)
FROM portal_links JOIN agents ON agents.id = portal_links.agent_id
WHERE portal_links.user_id = @user_id
ORDER BY portal_links.id;

-- name: ListActivityListings :many
SELECT sqlc.embed(listing_references), listings.listed_at
FROM listings JOIN listing_references ON listing_references.mls_number = listings.mls_number
WHERE listings.mls_number = ANY (@mls_numbers::text[]);

-- name: ListActivityShowings :many
SELECT id, mls_number, start_at, end_at, is_no_show,
    get_showing_status(status, start_at, end_at, @now::timestamptz)::showing_status AS status
FROM showings
WHERE mls_number = ANY (@mls_numbers::text[])
ORDER BY start_at, id;

-- name: ListActivityFeedback :many
SELECT feedback.id, showings.mls_number, showings.start_at AS showing_start_at,
    feedback.interest, feedback.price, feedback.condition, feedback.comments
FROM showings JOIN feedback ON feedback.showing_id = showings.id
WHERE showings.mls_number = ANY (@mls_numbers::text[]) AND (feedback.shared OR @includes_unshared::boolean)
ORDER BY feedback.created_at DESC, feedback.id DESC;

-- name: ListBuyerShowings :many
SELECT showings.id, showings.buyer_client_id::uuid AS client_id, showings.start_at, showings.end_at,
    get_showing_status(showings.status, showings.start_at, showings.end_at, @now::timestamptz)::showing_status AS status,
    sqlc.embed(listing_references)
FROM showings JOIN listing_references ON listing_references.mls_number = showings.mls_number
WHERE showings.buyer_client_id = ANY (@client_ids::uuid[]) AND showings.start_at >= @min_start_at
ORDER BY showings.start_at, showings.id;

-- name: ListBuyerTours :many
SELECT id, buyer_client_id AS client_id, departure_at, time_zone
FROM tours
WHERE buyer_client_id = ANY (@client_ids::uuid[]) AND departure_at >= @min_departure_at
ORDER BY departure_at, id;

-- name: ListBuyerTourStops :many
-- status is empty until the stop is requested. A declined or cancelled stop has left the route.
SELECT stops.tour_id, stops.start_at, stops.end_at, sqlc.embed(listing_references),
    coalesce(get_showing_status(showings.status, showings.start_at, showings.end_at, @now::timestamptz)::text, '')::text AS status
FROM current_tour_stops AS stops
JOIN listing_references ON listing_references.mls_number = stops.mls_number
LEFT JOIN showings ON showings.id = stops.showing_id
WHERE stops.tour_id = ANY (@tour_ids::uuid[]) AND stops.is_on_tour_date
    AND (showings.id IS NULL
        OR get_showing_status(showings.status, showings.start_at, showings.end_at, @now::timestamptz) NOT IN ('declined', 'cancelled'))
ORDER BY stops.start_at, stops.stop_index;

-- name: ListClientUserIDsOfAgents :many
-- Unlike portal_links, this includes the clients of an agent who was just deactivated.
SELECT DISTINCT clients.user_id
FROM clients
JOIN client_links ON client_links.client_id = clients.id
WHERE clients.agent_id = ANY (@agent_ids::uuid[]) AND client_links.invite_status <> 'revoked';

-- name: ListSellerUserIDsOfListings :many
-- Unlike portal_links, this includes the sellers of a manager who was just removed.
SELECT DISTINCT clients.user_id
FROM client_links
JOIN clients ON clients.id = client_links.client_id
WHERE client_links.mls_number = ANY (@mls_numbers::text[]) AND client_links.invite_status <> 'revoked';
