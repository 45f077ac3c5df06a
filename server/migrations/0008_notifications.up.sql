-- A contact whose latest notice about a showing failed on every channel.
CREATE TABLE unreachable_contacts (
    id uuid PRIMARY KEY,
    showing_id uuid NOT NULL REFERENCES showings,
    contact_id uuid NOT NULL REFERENCES listing_contacts ON DELETE CASCADE,
    notice_body text NOT NULL,
    failed_at timestamptz NOT NULL,
    UNIQUE (showing_id, contact_id)
);
