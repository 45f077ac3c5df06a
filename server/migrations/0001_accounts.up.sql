CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TYPE user_role AS ENUM ('agent', 'client', 'operator');

CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    role user_role NOT NULL,
    name text NOT NULL,
    -- Lower case. Roster members can share an email or have none.
    email text NOT NULL,
    -- E.164.
    phone text NOT NULL DEFAULT '',
    office_name text NOT NULL DEFAULT '',
    license_no text NOT NULL DEFAULT '',
    is_license_from_roster boolean NOT NULL DEFAULT false,
    member_key text UNIQUE,
    mls_agent_id text NOT NULL DEFAULT '',
    password_hash text NOT NULL DEFAULT '',
    push_token text NOT NULL DEFAULT '',
    notify_push boolean NOT NULL DEFAULT true,
    notify_email boolean NOT NULL DEFAULT true,
    notify_sms boolean NOT NULL DEFAULT false,
    -- The sync owns is_roster_active and deactivate-user owns deactivated_at, so neither undoes the other.
    is_roster_active boolean NOT NULL DEFAULT true,
    deactivated_at timestamptz,
    is_active boolean NOT NULL GENERATED ALWAYS AS (is_roster_active AND deactivated_at IS NULL) STORED,
    created_at timestamptz NOT NULL
);
CREATE INDEX users_email_index ON users (email);
CREATE UNIQUE INDEX users_non_member_email_index ON users (email) WHERE member_key IS NULL;
CREATE INDEX users_mls_agent_id_index ON users (mls_agent_id);

CREATE TYPE sign_in_method AS ENUM ('password', 'code', 'invite');

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users,
    method sign_in_method NOT NULL,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_index ON sessions (user_id);

-- The columns that other users see of an agent.
CREATE VIEW agents AS
SELECT id, name, office_name, phone, email, license_no FROM users;
