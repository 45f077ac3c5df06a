-- One row.
CREATE TABLE sync_status (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    synced_at timestamptz,
    has_failed boolean NOT NULL DEFAULT false
);
INSERT INTO sync_status DEFAULT VALUES;
