-- name: ListUsersByEmail :many
SELECT * FROM users WHERE email = @email ORDER BY mls_agent_id, id;

-- name: LockUser :one
SELECT * FROM users WHERE id = @id FOR NO KEY UPDATE;

-- name: GetUserProfile :one
SELECT sqlc.embed(users),
    EXISTS (SELECT FROM portal_links WHERE portal_links.user_id = users.id) AS has_portal,
    EXISTS (
        SELECT FROM sessions
        WHERE sessions.id = @session_id AND sessions.user_id = users.id
            AND sessions.method = 'code' AND sessions.created_at > @signed_in_after
    ) AS is_recent_code_session
FROM users
WHERE users.id = @id;

-- name: UpdateUserProfile :exec
UPDATE users
SET name = @name, office_name = @office_name, phone = @phone, license_no = @license_no,
    notify_push = @notify_push, notify_email = @notify_email, notify_sms = @notify_sms
WHERE id = @id;

-- name: SetPasswordHash :exec
UPDATE users SET password_hash = @password_hash WHERE id = @id;

-- name: UpsertClientUser :one
-- The no-op update returns the existing row, also when a concurrent request has just inserted it.
INSERT INTO users (role, name, email, created_at)
VALUES ('client', @name, @email, @created_at)
ON CONFLICT (email) WHERE member_key IS NULL DO UPDATE SET email = excluded.email
RETURNING id;

-- name: InsertOperator :one
INSERT INTO users (role, name, email, created_at)
VALUES ('operator', @name, @email, @created_at)
RETURNING id;

-- name: DeactivateUser :execrows
UPDATE users SET deactivated_at = @deactivated_at::timestamptz, push_token = ''
WHERE id = @id AND deactivated_at IS NULL;

-- name: SearchAgents :many
-- Each word is a prefix of a term, as in a name, or the joined words are, as in a license or a phone
-- number. The words hold only letters and digits, so they cannot form tsquery operators.
WITH search AS MATERIALIZED (
    SELECT array_to_string(words, '')::tsquery AS exact_query,
        (array_to_string(words, ':* & ') || ':* | ' || array_to_string(words, '') || ':*')::tsquery AS prefix_query
    FROM split_search_words(@query::text) AS words
    WHERE cardinality(words) > 0
)
SELECT users.id, users.name, users.office_name, users.phone, users.email, users.license_no
FROM users
WHERE users.role = 'agent' AND users.is_active AND users.search_terms @@ (SELECT prefix_query FROM search)
ORDER BY users.search_terms @@ (SELECT exact_query FROM search) DESC, users.name, users.id
LIMIT 20;

-- name: SetPushToken :execrows
UPDATE users SET push_token = @push_token WHERE id = @id AND push_token <> @push_token;
