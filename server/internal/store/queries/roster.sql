-- name: ListRosterUsers :many
SELECT id, member_key::text AS member_key, email, is_roster_active
FROM users
WHERE member_key = ANY(@member_keys::text[]);

-- name: PromoteClientsToAgents :exec
-- The parameters are active members. An email that several of them share identifies no person.
UPDATE users
SET role = 'agent', member_key = candidates.member_key
FROM (
    SELECT members.email, min(members.member_key) AS member_key
    FROM (SELECT unnest(@member_keys::text[]) AS member_key, unnest(@emails::text[]) AS email) AS members
    GROUP BY members.email
    HAVING count(*) = 1
) AS candidates
WHERE users.email = candidates.email AND users.role = 'client' AND users.member_key IS NULL
    AND NOT EXISTS (SELECT FROM users AS others WHERE others.member_key = candidates.member_key)
    AND NOT EXISTS (
        SELECT FROM users AS others WHERE others.email = candidates.email AND others.role = 'agent' AND others.is_active
    );

-- name: UpsertRosterUsers :many
-- Returns the rows that were inserted or changed.
INSERT INTO users (
    role, member_key, mls_agent_id, email, name, roster_name, phone, roster_phone, office_name, roster_office_name,
    license_no, is_license_from_roster, is_roster_active, created_at
)
SELECT 'agent', members.member_key, members.mls_agent_id, members.email, members.name, members.name,
    members.phone, members.phone, members.office_name, members.office_name,
    members.license_no, members.license_no <> '', members.is_active, @created_at
FROM (
    SELECT unnest(@member_keys::text[]) AS member_key, unnest(@mls_agent_ids::text[]) AS mls_agent_id,
        unnest(@emails::text[]) AS email, unnest(@names::text[]) AS name, unnest(@phones::text[]) AS phone,
        unnest(@office_names::text[]) AS office_name, unnest(@license_nos::text[]) AS license_no,
        unnest(@active_flags::boolean[]) AS is_active
) AS members
ON CONFLICT (member_key) DO UPDATE SET
    mls_agent_id = excluded.mls_agent_id,
    email = excluded.email,
    password_hash = CASE WHEN users.email = excluded.email THEN users.password_hash ELSE '' END,
    push_token = CASE WHEN users.email = excluded.email AND excluded.is_roster_active THEN users.push_token ELSE '' END,
    name = CASE WHEN users.roster_name = excluded.name THEN users.name ELSE excluded.name END,
    phone = CASE WHEN users.roster_phone = excluded.phone THEN users.phone ELSE excluded.phone END,
    office_name = CASE
        WHEN users.roster_office_name = excluded.office_name THEN users.office_name ELSE excluded.office_name
    END,
    license_no = CASE
        WHEN users.is_license_from_roster OR excluded.is_license_from_roster THEN excluded.license_no ELSE users.license_no
    END,
    roster_name = excluded.name,
    roster_phone = excluded.phone,
    roster_office_name = excluded.office_name,
    is_license_from_roster = excluded.is_license_from_roster,
    is_roster_active = excluded.is_roster_active
WHERE (
    users.mls_agent_id, users.email, users.roster_name, users.roster_phone, users.roster_office_name,
    CASE WHEN users.is_license_from_roster THEN users.license_no ELSE '' END, users.is_roster_active
) <> (
    excluded.mls_agent_id, excluded.email, excluded.name, excluded.phone, excluded.office_name,
    excluded.license_no, excluded.is_roster_active
)
RETURNING id;

-- name: ListSharedEmails :many
SELECT email
FROM users
WHERE email = ANY(@emails::text[]) AND email <> '' AND role <> 'client' AND is_active
GROUP BY email
HAVING count(*) > 1
ORDER BY email;

-- name: ListClientsWithAgentEmail :many
SELECT client_users.id AS client_user_id, agent_users.id AS agent_user_id
FROM users AS agent_users
JOIN users AS client_users
    ON client_users.email = agent_users.email AND client_users.role = 'client' AND client_users.member_key IS NULL
WHERE agent_users.id = ANY(@agent_user_ids::uuid[]) AND agent_users.email <> ALL(@shared_emails::text[])
    AND agent_users.is_active AND client_users.is_active;

-- name: MoveClientRecords :exec
UPDATE clients SET user_id = @target_user_id
WHERE clients.user_id = @source_user_id
    AND NOT EXISTS (
        SELECT FROM clients AS targets WHERE targets.agent_id = clients.agent_id AND targets.user_id = @target_user_id
    );

-- name: MoveClientLinks :exec
-- For an agent who has a client record of both accounts.
UPDATE client_links SET client_id = targets.id
FROM clients AS sources
JOIN clients AS targets ON targets.agent_id = sources.agent_id AND targets.user_id = @target_user_id
WHERE client_links.client_id = sources.id AND sources.user_id = @source_user_id
    AND NOT EXISTS (
        SELECT FROM client_links AS existing
        WHERE existing.client_id = targets.id AND existing.mls_number IS NOT DISTINCT FROM client_links.mls_number
    );
