-- 'completed' is never stored: a confirmed showing reads as completed from its end time.
CREATE TYPE showing_status AS ENUM ('requested', 'confirmed', 'declined', 'cancelled', 'completed');
CREATE TYPE cancel_reason AS ENUM (
    'agent', 'expired', 'blocked', 'listingPending', 'listingSold', 'listingWithdrawn', 'agentDeactivated'
);

CREATE TABLE showings (
    id uuid PRIMARY KEY,
    mls_number text NOT NULL REFERENCES listings ON UPDATE CASCADE,
    showing_agent_id uuid NOT NULL REFERENCES users,
    buyer_client_id uuid REFERENCES clients,
    start_at timestamptz NOT NULL,
    end_at timestamptz NOT NULL,
    status showing_status NOT NULL CHECK (status <> 'completed'),
    -- Increases with every change of status or time.
    revision integer NOT NULL DEFAULT 0,
    decline_reason text NOT NULL DEFAULT '',
    cancel_reason cancel_reason,
    cancel_note text NOT NULL DEFAULT '',
    delay_min integer,
    finished_at timestamptz,
    is_no_show boolean NOT NULL DEFAULT false,
    -- Another time that one agent proposed and the other has not answered.
    proposed_by uuid REFERENCES users,
    proposed_start_at timestamptz,
    proposed_end_at timestamptz,
    -- When the current time was requested.
    requested_at timestamptz NOT NULL,
    -- The minutes by which tour delays have moved the start since requested_at.
    postponed_min integer NOT NULL DEFAULT 0,
    created_by uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    CHECK (num_nulls(proposed_by, proposed_start_at, proposed_end_at) IN (0, 3)),
    -- Overlap queries rely on the upper bound to scan a short range of start_at.
    CHECK (start_at < end_at AND end_at - start_at <= interval '1 hour')
);
CREATE INDEX showings_listing_index ON showings (mls_number, start_at, id);
CREATE INDEX showings_agent_index ON showings (showing_agent_id, start_at, id);
CREATE INDEX showings_buyer_index ON showings (buyer_client_id, start_at) WHERE buyer_client_id IS NOT NULL;
CREATE INDEX showings_requested_index ON showings (start_at, id) WHERE status = 'requested';
-- Covers the list of showings that await feedback, which otherwise reads and sorts an agent's whole history.
CREATE INDEX showings_attended_index ON showings (showing_agent_id, start_at, id) INCLUDE (end_at, mls_number)
    WHERE status = 'confirmed' AND NOT is_no_show;

-- The status at the time as_of, which does not wait for a job.
CREATE FUNCTION get_showing_status(status showing_status, start_at timestamptz, end_at timestamptz, as_of timestamptz)
RETURNS showing_status LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
    SELECT CASE
        WHEN status = 'confirmed' AND end_at <= as_of THEN 'completed'
        WHEN status = 'requested' AND start_at <= as_of THEN 'cancelled'
        ELSE status
    END
$$;

CREATE FUNCTION get_local_date(instant timestamptz, time_zone text) RETURNS date LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
    SELECT (instant AT TIME ZONE time_zone)::date
$$;

CREATE TYPE history_kind AS ENUM (
    'requested', 'approved', 'contactConfirmed', 'confirmed', 'declined', 'rescheduled', 'cancelled', 'expired',
    'proposed', 'proposalAccepted', 'proposalDeclined', 'proposalWithdrawn', 'blockOverridden', 'late', 'finished', 'noShow'
);

CREATE TABLE history_entries (
    showing_id uuid NOT NULL REFERENCES showings,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    kind history_kind NOT NULL,
    at timestamptz NOT NULL,
    agent_id uuid REFERENCES users,
    operator_id uuid REFERENCES users,
    -- Copies, because the contact can be removed later.
    contact_kind contact_kind,
    contact_name text NOT NULL DEFAULT '',
    start_at timestamptz,
    delay_min integer,
    PRIMARY KEY (showing_id, sequence_number)
);

-- Who has read the access notes of a showing. Only the first view is audited.
CREATE TABLE access_note_views (
    showing_id uuid NOT NULL REFERENCES showings,
    user_id uuid NOT NULL REFERENCES users,
    PRIMARY KEY (showing_id, user_id)
);

CREATE TYPE confirmation_party AS ENUM ('listingAgent', 'contact');
CREATE TYPE confirmation_decision AS ENUM ('pending', 'yes', 'no');

CREATE TABLE confirmations (
    id uuid PRIMARY KEY,
    showing_id uuid NOT NULL REFERENCES showings,
    party confirmation_party NOT NULL,
    contact_id uuid REFERENCES listing_contacts ON DELETE SET NULL,
    decision confirmation_decision NOT NULL DEFAULT 'pending',
    decided_at timestamptz,
    -- A voided confirmation no longer counts. It stays so that its links can explain why.
    is_voided boolean NOT NULL DEFAULT false,
    -- The contact was removed or has a new phone or email, so its links show nothing of the showing.
    is_revoked boolean NOT NULL DEFAULT false
);
CREATE INDEX confirmations_showing_index ON confirmations (showing_id);
CREATE INDEX confirmations_contact_index ON confirmations (contact_id) WHERE contact_id IS NOT NULL;

-- The answers that keep a request from being confirmed under the listing's current settings.
CREATE VIEW required_answers AS
SELECT confirmations.showing_id, confirmations.party
FROM confirmations
LEFT JOIN listing_contacts ON listing_contacts.id = confirmations.contact_id
LEFT JOIN listings ON listings.mls_number = listing_contacts.mls_number
WHERE confirmations.decision = 'pending' AND NOT confirmations.is_voided
    AND (confirmations.party = 'listingAgent' OR (listing_contacts.must_confirm AND listings.approval_mode = 'agentOccupant'));

-- A request waits for the listing agent until they answer, and again if a change of settings or
-- contacts leaves it with no required answer. PL/pgSQL keeps the plan between calls.
CREATE FUNCTION is_awaiting_listing_agent(request_id uuid) RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN (SELECT coalesce(bool_or(party = 'listingAgent'), true) FROM required_answers WHERE showing_id = request_id);
END
$$;

-- The confirmations whose answer a request waits for. It has meaning only while the showing is requested.
CREATE VIEW outstanding_confirmations AS
SELECT id, showing_id, party, contact_id FROM confirmations
WHERE NOT is_voided AND (decision = 'pending' OR (party = 'listingAgent' AND is_awaiting_listing_agent(showing_id)));

CREATE TABLE confirmation_tokens (
    token_hash bytea PRIMARY KEY,
    confirmation_id uuid NOT NULL REFERENCES confirmations,
    created_at timestamptz NOT NULL
);
