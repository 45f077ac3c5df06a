-- name: InsertSession :one
INSERT INTO sessions (user_id, method, created_at, expires_at)
VALUES (@user_id, @method, @created_at, @expires_at)
RETURNING id;

-- name: GetActiveSession :one
SELECT sessions.user_id, sessions.method, sessions.expires_at, users.role
FROM sessions
JOIN users ON users.id = sessions.user_id
WHERE sessions.id = @id AND sessions.expires_at > @now AND users.is_active;

-- name: RenewSession :exec
UPDATE sessions SET expires_at = @expires_at WHERE id = @id;

-- name: IsActiveAgent :one
SELECT EXISTS (SELECT FROM users WHERE id = @id AND role = 'agent' AND is_active);

-- name: DeleteSession :exec
DELETE FROM sessions WHERE id = @id;

-- name: DeleteUserSessions :exec
DELETE FROM sessions WHERE user_id = ANY(@user_ids::uuid[]) AND id <> @excluded_session_id;
