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

CREATE TYPE client_kind AS ENUM ('buyer', 'seller');

-- A link grants portal access. Deleting it keeps the client's name on past showings.
CREATE TABLE client_links (
    id uuid PRIMARY KEY,
    client_id uuid NOT NULL REFERENCES clients,
    kind client_kind NOT NULL,
    mls_number text REFERENCES listings ON UPDATE CASCADE,
    invited_at timestamptz NOT NULL,
    UNIQUE NULLS NOT DISTINCT (client_id, kind, mls_number),
    CHECK ((kind = 'seller') = (mls_number IS NOT NULL))
);
CREATE INDEX client_links_listing_index ON client_links (mls_number);
