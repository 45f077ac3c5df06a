-- One row.
CREATE TABLE sync_status (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    -- The end of the last successful run.
    synced_at timestamptz,
    has_failed boolean NOT NULL DEFAULT false
);
INSERT INTO sync_status DEFAULT VALUES;

-- One row per RESO resource, from its first run.
CREATE TABLE sync_cursors (
    resource text PRIMARY KEY,
    -- The greatest feed timestamp up to which every record is stored.
    watermark timestamptz,
    -- The watermark at which a read of several pages started, until a later run has repeated that read.
    repeat_from timestamptz,
    keys_compared_at timestamptz NOT NULL
);
