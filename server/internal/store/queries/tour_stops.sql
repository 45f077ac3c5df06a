-- name: ListCurrentTourStops :many
SELECT * FROM current_tour_stops WHERE tour_id = ANY(@tour_ids::uuid[]) ORDER BY tour_id, stop_index;

-- name: DeleteTourStops :exec
DELETE FROM tour_stops WHERE tour_id = @tour_id;

-- name: InsertTourStops :copyfrom
INSERT INTO tour_stops (tour_id, stop_index, mls_number, duration_min, planned_start_at, showing_id, showing_revision)
VALUES (@tour_id, @stop_index, @mls_number, @duration_min, @planned_start_at, @showing_id, @showing_revision);

-- name: LinkTourStopShowing :one
UPDATE tour_stops SET showing_id = showings.id
FROM showings
WHERE showings.id = @showing_id AND tour_stops.tour_id = @tour_id AND tour_stops.mls_number = showings.mls_number
RETURNING showings.status;

-- name: LinkExistingShowingsToTour :execrows
-- Gives each stop without a showing the agent's earliest active showing of its listing on the tour's
-- day, unless that showing is for another buyer or in another tour.
UPDATE tour_stops SET showing_id = candidates.id
FROM (
    SELECT DISTINCT ON (showings.mls_number) showings.mls_number, showings.id
    FROM showings
    WHERE showings.showing_agent_id = @agent_id AND showings.start_at >= @day_start AND showings.start_at < @day_end
        AND (showings.buyer_client_id IS NULL OR showings.buyer_client_id = @buyer_client_id::uuid)
        AND get_showing_status(showings.status, showings.start_at, showings.end_at, @now::timestamptz) IN ('requested', 'confirmed')
        AND NOT EXISTS (SELECT FROM tour_stops AS linked_stops WHERE linked_stops.showing_id = showings.id)
    ORDER BY showings.mls_number, showings.start_at
) AS candidates
WHERE tour_stops.tour_id = @tour_id AND tour_stops.showing_id IS NULL AND tour_stops.mls_number = candidates.mls_number;

-- name: SetTourStopPlannedStart :exec
UPDATE tour_stops SET planned_start_at = @planned_start_at WHERE tour_id = @tour_id AND mls_number = @mls_number;

-- name: ListTourStopListings :many
SELECT sqlc.embed(listing_references), listings.is_location_approximate
FROM listing_references JOIN listings ON listings.mls_number = listing_references.mls_number
WHERE listings.mls_number = ANY(@mls_numbers::text[]);

-- name: ListTourStopShowings :many
SELECT sqlc.embed(showings), tour_stops.tour_id,
    get_showing_status(showings.status, showings.start_at, showings.end_at, @now::timestamptz)::showing_status AS current_status
FROM showings LEFT JOIN tour_stops ON tour_stops.showing_id = showings.id
WHERE showings.id = ANY(@showing_ids::uuid[]);

-- name: ListRefusedTimes :many
-- The agent's showings that were declined, or cancelled by a listing agent.
SELECT mls_number, start_at, end_at
FROM showings
WHERE showing_agent_id = @agent_id AND showings.start_at >= @window_start AND showings.start_at < @window_end
    AND (status = 'declined' OR cancel_reason = 'agent' AND EXISTS (
        SELECT FROM history_entries
        WHERE showing_id = showings.id AND kind = 'cancelled' AND history_entries.agent_id <> showings.showing_agent_id
    ));

-- name: AssignTourBuyerToShowings :exec
UPDATE showings SET buyer_client_id = tours.buyer_client_id
FROM tours JOIN tour_stops ON tour_stops.tour_id = tours.id
WHERE tours.id = @tour_id AND showings.id = tour_stops.showing_id
    AND showings.buyer_client_id IS DISTINCT FROM tours.buyer_client_id;

-- name: ListTourMLSNumbers :many
SELECT tour_stops.mls_number
FROM tours JOIN tour_stops ON tour_stops.tour_id = tours.id
WHERE tours.id = @id AND tours.agent_id = @agent_id;
