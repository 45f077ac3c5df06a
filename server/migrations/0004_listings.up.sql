CREATE TYPE listing_status AS ENUM ('active', 'pending', 'sold', 'withdrawn');
CREATE TYPE listing_label AS ENUM ('underContract', 'comingSoon');
CREATE TYPE approval_mode AS ENUM ('auto', 'agent', 'agentOccupant');

-- Feed data and settings share a row, so the statement that locks a listing also reads its current rules.
CREATE TABLE listings (
    mls_number text PRIMARY KEY,

    -- Written by the MLS sync.
    listing_key text NOT NULL UNIQUE,
    address text NOT NULL,
    city text NOT NULL DEFAULT '',
    state text NOT NULL DEFAULT '',
    postal_code text NOT NULL DEFAULT '',
    area text NOT NULL DEFAULT '',
    -- address.BuildSearchText of the MLS number, address and areas.
    search_text text NOT NULL DEFAULT '',
    lat double precision,
    lng double precision,
    is_location_approximate boolean NOT NULL DEFAULT false,
    price bigint,
    beds integer,
    baths double precision,
    living_area_sq_ft integer,
    year_built integer,
    description text NOT NULL DEFAULT '',
    photos text[] NOT NULL DEFAULT '{}',
    cover_photo text NOT NULL GENERATED ALWAYS AS (coalesce(photos[1], '')) STORED,
    status listing_status NOT NULL,
    label listing_label,
    is_hidden boolean NOT NULL DEFAULT false,
    listing_agent_mls_id text NOT NULL DEFAULT '',
    listing_agent_key text NOT NULL DEFAULT '',
    co_listing_agent_mls_id text NOT NULL DEFAULT '',
    co_listing_agent_key text NOT NULL DEFAULT '',
    feed_instructions text NOT NULL DEFAULT '',
    feed_time_zone text NOT NULL,
    listed_at timestamptz NOT NULL,
    modified_at timestamptz NOT NULL,

    -- Written by the listing agent.
    approval_mode approval_mode NOT NULL DEFAULT 'agent',
    open_hour integer NOT NULL DEFAULT 9,
    close_hour integer NOT NULL DEFAULT 19,
    min_notice_min integer NOT NULL DEFAULT 120,
    max_concurrent integer NOT NULL DEFAULT 1,
    buffer_min integer NOT NULL DEFAULT 0,
    -- 0 means no limit.
    max_per_day integer NOT NULL DEFAULT 0,
    paused boolean NOT NULL DEFAULT false,
    feedback_share boolean NOT NULL DEFAULT false,
    instructions_override text,
    time_zone_override text,
    time_zone text NOT NULL GENERATED ALWAYS AS (coalesce(time_zone_override, feed_time_zone)) STORED,

    CHECK (0 <= open_hour AND open_hour < close_hour AND close_hour <= 24)
);

-- One ascending key for every sort, so that one query serves them all. An unknown price sorts last.
CREATE FUNCTION get_listing_sort_key(sort text, listed_at timestamptz, price bigint) RETURNS bigint
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
    SELECT CASE sort
        WHEN 'priceAscending' THEN coalesce(price, 9223372036854775807)
        WHEN 'priceDescending' THEN coalesce(-price, 9223372036854775807)
        ELSE -date_part('epoch', listed_at - timestamptz 'epoch')::bigint
    END
$$;
CREATE INDEX listings_newest_index ON listings (get_listing_sort_key('newest', listed_at, price), mls_number);
CREATE INDEX listings_price_ascending_index ON listings (get_listing_sort_key('priceAscending', listed_at, price), mls_number);
CREATE INDEX listings_price_descending_index ON listings (get_listing_sort_key('priceDescending', listed_at, price), mls_number);
CREATE INDEX listings_filter_index ON listings (price, beds, status);

-- The cost keeps the planner from testing thousands of listings in sort order for a word that a few
-- hundred have. An SQL function would be inlined and lose it.
CREATE FUNCTION build_search_vector(search_text text) RETURNS tsvector LANGUAGE plpgsql IMMUTABLE COST 1000 AS $$
BEGIN
    RETURN array_to_tsvector(string_to_array(search_text, ' '));
END
$$;

-- Every search reads the whole pending list, so it is kept far below the default of 4 MB.
CREATE INDEX listings_search_index ON listings USING gin (build_search_vector(search_text)) WITH (gin_pending_list_limit = 256);

-- The alphabetic words that have appeared in a search_text. A typo is corrected to one of these.
CREATE TABLE search_words (
    word text COLLATE "C" PRIMARY KEY
);

CREATE FUNCTION collect_search_words() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO search_words
    SELECT DISTINCT word FROM changed_listings, string_to_table(search_text, ' ') AS word
    WHERE word COLLATE "C" >= 'a'
    ON CONFLICT DO NOTHING;
    RETURN NULL;
END
$$;
CREATE TRIGGER listings_insert_search_words AFTER INSERT ON listings
    REFERENCING NEW TABLE AS changed_listings FOR EACH STATEMENT EXECUTE FUNCTION collect_search_words();
CREATE TRIGGER listings_update_search_words AFTER UPDATE ON listings
    REFERENCING NEW TABLE AS changed_listings FOR EACH STATEMENT EXECUTE FUNCTION collect_search_words();

-- The columns that other records show of their listing.
CREATE VIEW listing_references AS
SELECT mls_number, address, city, state, postal_code, lat, lng, time_zone, price, status, cover_photo
FROM listings;

-- A separate table, so that no query on listings can return the secret.
CREATE TABLE access_notes (
    mls_number text PRIMARY KEY REFERENCES listings ON UPDATE CASCADE,
    text text NOT NULL
);

CREATE TYPE manager_role AS ENUM ('listingAgent', 'coListingAgent', 'coManager');

-- Everyone with the rights of the listing agent. The sync maintains the first two roles.
CREATE TABLE listing_managers (
    mls_number text NOT NULL REFERENCES listings ON UPDATE CASCADE,
    user_id uuid NOT NULL REFERENCES users,
    role manager_role NOT NULL,
    PRIMARY KEY (mls_number, user_id)
);
CREATE INDEX listing_managers_user_index ON listing_managers (user_id, mls_number);

-- The member key identifies an agent. The MLS id is used only without one, and only if it is unambiguous.
CREATE FUNCTION find_feed_agent_id(agent_key text, agent_mls_id text) RETURNS uuid
LANGUAGE sql STABLE AS $$
    SELECT CASE
        WHEN agent_key <> '' THEN (SELECT id FROM users WHERE member_key = agent_key)
        WHEN agent_mls_id <> '' THEN (
            SELECT (array_agg(id))[1] FROM users WHERE mls_agent_id = agent_mls_id
            GROUP BY is_roster_active HAVING count(*) = 1
            ORDER BY is_roster_active DESC LIMIT 1
        )
    END
$$;

-- The managers that the feed names. user_id is NULL for an agent without an account.
CREATE VIEW feed_managers AS
SELECT mls_number, find_feed_agent_id(listing_agent_key, listing_agent_mls_id) AS user_id, 'listingAgent'::manager_role AS role
FROM listings
UNION ALL
SELECT mls_number, find_feed_agent_id(co_listing_agent_key, co_listing_agent_mls_id), 'coListingAgent'::manager_role
FROM listings
WHERE co_listing_agent_key <> '' OR co_listing_agent_mls_id <> '';

CREATE TYPE contact_kind AS ENUM ('owner', 'occupant');

CREATE TABLE listing_contacts (
    id uuid PRIMARY KEY,
    mls_number text NOT NULL REFERENCES listings ON UPDATE CASCADE,
    kind contact_kind NOT NULL,
    name text NOT NULL,
    phone text NOT NULL,
    email text NOT NULL,
    notify_sms boolean NOT NULL,
    notify_email boolean NOT NULL,
    must_confirm boolean NOT NULL,
    is_unreachable boolean NOT NULL DEFAULT false
);
CREATE INDEX listing_contacts_listing_index ON listing_contacts (mls_number);

CREATE TABLE blocked_times (
    id uuid PRIMARY KEY,
    mls_number text NOT NULL REFERENCES listings ON UPDATE CASCADE,
    start_at timestamptz NOT NULL,
    end_at timestamptz NOT NULL,
    repeats_weekly boolean NOT NULL,
    reason text NOT NULL,
    CHECK (start_at < end_at)
);
CREATE INDEX blocked_times_listing_index ON blocked_times (mls_number, end_at);
