CREATE TABLE tours (
    id uuid PRIMARY KEY,
    agent_id uuid NOT NULL REFERENCES users,
    buyer_client_id uuid NOT NULL REFERENCES clients,
    departure_at timestamptz NOT NULL,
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
    PRIMARY KEY (tour_id, stop_index)
);
