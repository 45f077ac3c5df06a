-- name: UpsertTour :exec
INSERT INTO tours (id, agent_id, buyer_client_id, departure_at, time_zone, start_lat, start_lng, start_address)
VALUES (@id, @agent_id, @buyer_client_id, @departure_at, @time_zone, @start_lat, @start_lng, @start_address)
ON CONFLICT (id) DO UPDATE
SET buyer_client_id = excluded.buyer_client_id, departure_at = excluded.departure_at, time_zone = excluded.time_zone,
    start_lat = excluded.start_lat, start_lng = excluded.start_lng, start_address = excluded.start_address;

-- name: LockTour :exec
-- Guards the tour's stops. It is taken before the locks of their listings.
SELECT FROM tours WHERE id = @id AND agent_id = @agent_id FOR UPDATE;

-- name: DeleteTour :exec
DELETE FROM tours WHERE id = @id;

-- name: GetTour :one
SELECT sqlc.embed(tours), clients.name AS buyer_name
FROM tours JOIN clients ON clients.id = tours.buyer_client_id
WHERE tours.id = @id AND tours.agent_id = @agent_id;

-- name: ListUpcomingTours :many
SELECT sqlc.embed(tours), clients.name AS buyer_name
FROM tours JOIN clients ON clients.id = tours.buyer_client_id
WHERE tours.agent_id = @agent_id
    AND (tours.departure_at, tours.id) > (@cursor_time::timestamptz, @cursor_id::uuid)
    AND tours.departure_at >= date_trunc('day', @now::timestamptz, tours.time_zone)
    -- Implied by the previous condition, but usable by the index. A day has at most 25 hours.
    AND tours.departure_at >= sqlc.arg(now)::timestamptz - interval '25 hours'
ORDER BY tours.departure_at, tours.id
LIMIT @row_limit::integer;

-- name: ListPastTours :many
SELECT sqlc.embed(tours), clients.name AS buyer_name
FROM tours JOIN clients ON clients.id = tours.buyer_client_id
WHERE tours.agent_id = @agent_id
    AND (tours.departure_at, tours.id) < (@cursor_time::timestamptz, @cursor_id::uuid)
    AND tours.departure_at < date_trunc('day', @now::timestamptz, tours.time_zone)
ORDER BY tours.departure_at DESC, tours.id DESC
LIMIT @row_limit::integer;

-- name: ListTourBuyerUserIDs :many
SELECT user_id FROM portal_links WHERE client_id = ANY(@client_ids::uuid[]) AND kind = 'buyer';

-- name: InsertTourDelayReport :exec
INSERT INTO tour_delay_reports (id, tour_id, stop_delays) VALUES (@id, @tour_id, @stop_delays);

-- name: GetTourDelayReport :one
SELECT stop_delays FROM tour_delay_reports WHERE id = @id;
