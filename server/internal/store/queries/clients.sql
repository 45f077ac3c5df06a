-- name: UpsertClient :one
INSERT INTO clients (id, agent_id, user_id, name, email) VALUES (@id, @agent_id, @user_id, @name, @email)
ON CONFLICT (agent_id, user_id) DO UPDATE SET name = excluded.name, email = excluded.email
RETURNING id;

-- name: UpsertClientLink :one
-- The update changes nothing. It locks an existing link and returns its id.
INSERT INTO client_links (id, client_id, kind, mls_number, invited_at)
VALUES (@id, @client_id, @kind, nullif(@mls_number::text, ''), @invited_at)
ON CONFLICT (client_id, kind, mls_number) DO UPDATE SET invited_at = client_links.invited_at
RETURNING id;

-- name: LockClientLink :exec
SELECT FROM client_links WHERE id = @id FOR UPDATE;

-- name: GetClientLink :one
SELECT * FROM client_link_details WHERE id = @id AND agent_id = @agent_id;

-- name: ListClientLinks :many
SELECT * FROM client_link_details
WHERE agent_id = @agent_id
    AND (sqlc.narg(kind)::client_kind IS NULL OR kind = sqlc.narg(kind))
    AND @mls_number::text IN ('', mls_number)
    AND strpos(lower(name || ' ' || email || ' ' || address), lower(@query::text)) > 0
    AND (lower(name), id) > (lower(@cursor_name::text), @cursor_id::uuid)
ORDER BY lower(name), id
LIMIT @row_limit::integer;

-- name: DeleteClientLink :exec
DELETE FROM client_links WHERE id = @id;

-- name: CountRecentInvites :one
SELECT count(*)::integer AS agent_invite_count, (count(*) FILTER (WHERE clients.id = @client_id))::integer AS client_invite_count
FROM clients JOIN invites ON invites.client_id = clients.id
WHERE clients.agent_id = @agent_id AND invites.created_at > @created_after;

-- name: InsertInvite :exec
INSERT INTO invites (id, client_id, created_at) VALUES (@id, @client_id, @created_at);

-- name: UpdateClientLinkInvite :exec
UPDATE client_links SET invite_id = @invite_id, invite_status = @invite_status, invited_at = @invited_at WHERE id = @id;

-- name: InsertInviteToken :exec
INSERT INTO invite_tokens (token_hash, invite_id) VALUES (@token_hash, @invite_id);

-- name: GetInviteIDByToken :one
SELECT invite_id FROM invite_tokens WHERE token_hash = @token_hash;

-- name: GetCurrentInvite :one
-- A void invite has no row: it was replaced, its link grants no access, or its email address no longer
-- belongs to the account.
SELECT sqlc.embed(client_link_details), sqlc.embed(agents)
FROM client_link_details
JOIN portal_links ON portal_links.id = client_link_details.id
JOIN agents ON agents.id = client_link_details.agent_id
JOIN users ON users.id = client_link_details.user_id
WHERE client_link_details.invite_id = @invite_id::uuid AND users.is_active AND users.email = client_link_details.email;
