CREATE TABLE tours (
    id uuid PRIMARY KEY,
    agent_id uuid NOT NULL REFERENCES users,
    buyer_client_id uuid NOT NULL REFERENCES clients,
    departure_at timestamptz NOT NULL,
    -- The zone of the first stop. The tour's date is that of departure_at in this zone.
    time_zone text NOT NULL,
    start_lat double precision NOT NULL,
    start_lng double precision NOT NULL,
    start_address text NOT NULL
);
CREATE INDEX tours_agent_index ON tours (agent_id, departure_at, id);
CREATE INDEX tours_buyer_index ON tours (buyer_client_id, departure_at);

CREATE TABLE tour_stops (
    tour_id uuid NOT NULL REFERENCES tours ON DELETE CASCADE,
    stop_index integer NOT NULL,
    mls_number text NOT NULL REFERENCES listings ON UPDATE CASCADE,
    duration_min integer NOT NULL,
    planned_start_at timestamptz NOT NULL,
    showing_id uuid UNIQUE REFERENCES showings,
    -- Set when the plan moves a requested showing: the showing's revision when the plan was saved.
    -- Any later change of the showing's status or time supersedes the plan.
    showing_revision integer,
    PRIMARY KEY (tour_id, stop_index)
);

-- Each stop with its current time: the showing's, unless it has none or is still to be moved.
-- A stop is on the route if is_on_tour_date and its showing reads as neither declined nor cancelled.
CREATE VIEW current_tour_stops AS
SELECT
    tour_stops.tour_id,
    tour_stops.stop_index,
    tour_stops.mls_number,
    tour_stops.showing_id,
    tour_stops.planned_start_at,
    coalesce(showings.start_at, tour_stops.planned_start_at)::timestamptz AS start_at,
    coalesce(showings.end_at, tour_stops.planned_start_at + tour_stops.duration_min * interval '1 minute')::timestamptz AS end_at,
    (showings.id IS NULL
        OR (showings.start_at AT TIME ZONE tours.time_zone)::date = (tours.departure_at AT TIME ZONE tours.time_zone)::date
    )::boolean AS is_on_tour_date
FROM tour_stops
JOIN tours ON tours.id = tour_stops.tour_id
LEFT JOIN showings ON showings.id = tour_stops.showing_id AND showings.revision IS DISTINCT FROM tour_stops.showing_revision;

-- The outcome of each "Running late", which a request with the same Idempotency-Key returns again.
CREATE TABLE tour_delay_reports (
    id uuid PRIMARY KEY,
    tour_id uuid NOT NULL REFERENCES tours ON DELETE CASCADE,
    stop_delays jsonb NOT NULL
);
CREATE INDEX tour_delay_reports_tour_index ON tour_delay_reports (tour_id);
