-- The managers that the feed names. user_id is NULL for an agent without an account.
-- The member key identifies an agent. The MLS id is used only without one, and only if it is unambiguous.
CREATE OR REPLACE VIEW feed_managers AS
SELECT feed_agents.mls_number,
    CASE
        WHEN agent_key <> '' THEN (SELECT id FROM users WHERE member_key = agent_key)
        WHEN agent_mls_id <> '' THEN (
            SELECT (array_agg(id))[1] FROM users WHERE mls_agent_id = agent_mls_id
            GROUP BY is_roster_active HAVING count(*) = 1
            ORDER BY is_roster_active DESC LIMIT 1
        )
    END::uuid AS user_id,
    feed_agents.role
FROM (
    SELECT mls_number, listing_agent_key AS agent_key, listing_agent_mls_id AS agent_mls_id, 'listingAgent'::manager_role AS role
    FROM listings
    UNION ALL
    SELECT mls_number, co_listing_agent_key, co_listing_agent_mls_id, 'coListingAgent'::manager_role
    FROM listings
    WHERE co_listing_agent_key <> '' OR co_listing_agent_mls_id <> ''
) AS feed_agents;

DROP FUNCTION find_feed_agent_id;

-- The identifier that feed_managers resolves: agent_key, or agent_mls_id if agent_key is empty.
CREATE FUNCTION get_feed_agent_identifier(agent_key text, agent_mls_id text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN coalesce(nullif(agent_key, ''), nullif(agent_mls_id, ''));

CREATE INDEX listings_agent_index ON listings (get_feed_agent_identifier(listing_agent_key, listing_agent_mls_id));
CREATE INDEX listings_co_agent_index ON listings (get_feed_agent_identifier(co_listing_agent_key, co_listing_agent_mls_id));
