CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- The lower-case words of value, without accents and apostrophes.
CREATE FUNCTION split_search_words(value text) RETURNS text[] LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN array_remove(regexp_split_to_array(lower(replace(unaccent('unaccent', value), '''', '')), '[^[:alnum:]]+'), '');

-- license_no can be a list. Each license is indexed as written, without separators, and as digits alone.
-- phone is indexed with its country code, without it, and without its area code.
CREATE FUNCTION build_agent_search_terms(name text, license_no text, phone text) RETURNS tsvector
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN array_to_tsvector(split_search_words(
    name || ' ' || license_no
    || ' ' || regexp_replace(license_no, '[^[:alnum:],;]', '', 'g')
    || ' ' || regexp_replace(license_no, '[^0-9,;]', '', 'g')
    || ' ' || phone || ' ' || right(phone, 10) || ' ' || right(phone, 7)
));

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
    -- The roster's values at the last sync. A user's own edit stays until one of these changes.
    roster_name text NOT NULL DEFAULT '',
    roster_phone text NOT NULL DEFAULT '',
    roster_office_name text NOT NULL DEFAULT '',
    search_terms tsvector NOT NULL GENERATED ALWAYS AS (build_agent_search_terms(name, license_no, phone)) STORED,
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
-- Without the pending list, a search right after a sync is as fast as any other.
CREATE INDEX users_search_index ON users USING gin (search_terms) WITH (fastupdate = off)
    WHERE role = 'agent' AND is_active;

CREATE TYPE sign_in_method AS ENUM ('password', 'code', 'invite');

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users,
    method sign_in_method NOT NULL,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_index ON sessions (user_id);

-- A code proves control of an email address, so the account is resolved when the code is used.
CREATE TABLE sign_in_codes (
    email text PRIMARY KEY,
    code_hash text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

-- One fixed window per limit and subject. The subject is an email address or an IP network.
CREATE TABLE rate_limits (
    name text NOT NULL,
    subject text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (name, subject)
);

-- The columns that other users see of an agent.
CREATE VIEW agents AS
SELECT id, name, office_name, phone, email, license_no FROM users;
