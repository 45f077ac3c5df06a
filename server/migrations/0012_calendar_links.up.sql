-- The link's token is id with a signature by JWT_SECRET, so the database alone does not reveal it.
CREATE TABLE calendar_links (
    id uuid PRIMARY KEY,
    agent_id uuid NOT NULL UNIQUE REFERENCES users
);
