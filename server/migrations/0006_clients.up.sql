-- An agent's own record of a person. Agents see this id and name, never those of the account.
CREATE TABLE clients (
    id uuid PRIMARY KEY,
    agent_id uuid NOT NULL REFERENCES users,
    user_id uuid NOT NULL REFERENCES users,
    name text NOT NULL,
    email text NOT NULL,
    UNIQUE (agent_id, user_id)
);
CREATE INDEX clients_user_index ON clients (user_id);

-- An invite outlives its link, so that it counts toward the rate limit and its page can explain itself.
CREATE TABLE invites (
    id uuid PRIMARY KEY,
    client_id uuid NOT NULL REFERENCES clients,
    created_at timestamptz NOT NULL
);
CREATE INDEX invites_client_index ON invites (client_id, created_at);

-- One row per attempt to send an invite.
CREATE TABLE invite_tokens (
    token_hash bytea PRIMARY KEY,
    invite_id uuid NOT NULL REFERENCES invites
);

CREATE TYPE client_kind AS ENUM ('buyer', 'seller');
-- 'expired' is never stored: a sent invite reads as expired after its lifetime.
CREATE TYPE invite_status AS ENUM ('sent', 'accepted', 'expired', 'revoked');

-- Deleting a link keeps the client's name on past showings.
CREATE TABLE client_links (
    id uuid PRIMARY KEY,
    client_id uuid NOT NULL REFERENCES clients,
    kind client_kind NOT NULL,
    mls_number text REFERENCES listings ON UPDATE CASCADE,
    -- The latest invite. The tokens of every other invite are void.
    invite_id uuid UNIQUE REFERENCES invites,
    invite_status invite_status NOT NULL DEFAULT 'sent' CHECK (invite_status <> 'expired'),
    invited_at timestamptz NOT NULL,
    UNIQUE NULLS NOT DISTINCT (client_id, kind, mls_number),
    CHECK ((kind = 'seller') = (mls_number IS NOT NULL))
);
CREATE INDEX client_links_listing_index ON client_links (mls_number);

-- The links that grant portal access.
CREATE VIEW portal_links AS
SELECT client_links.id, client_links.client_id, client_links.kind, client_links.mls_number, clients.user_id, clients.agent_id
FROM client_links
JOIN clients ON clients.id = client_links.client_id
JOIN users ON users.id = clients.agent_id
WHERE users.is_active AND client_links.invite_status <> 'revoked'
    AND (client_links.kind = 'buyer' OR EXISTS (
        SELECT FROM listing_managers
        WHERE listing_managers.mls_number = client_links.mls_number AND listing_managers.user_id = clients.agent_id
    ));

-- A link with the agent's record of the client, and the address of a seller's home.
CREATE VIEW client_link_details AS
SELECT client_links.id, client_links.client_id, client_links.kind, client_links.invite_id, client_links.invite_status,
    client_links.invited_at, clients.agent_id, clients.user_id, clients.name, clients.email,
    coalesce(client_links.mls_number, '')::text AS mls_number, coalesce(listings.address, '')::text AS address,
    coalesce(listings.cover_photo, '')::text AS cover_photo
FROM client_links
JOIN clients ON clients.id = client_links.client_id
LEFT JOIN listings ON listings.mls_number = client_links.mls_number;
