-- name: UpsertSignInCode :exec
INSERT INTO sign_in_codes (email, code_hash, expires_at)
VALUES (@email, @code_hash, @expires_at)
ON CONFLICT (email) DO UPDATE SET code_hash = excluded.code_hash, attempt_count = 0, expires_at = excluded.expires_at;

-- name: ClaimSignInCodeAttempt :one
-- Counting before the comparison bounds concurrent guesses too.
UPDATE sign_in_codes SET attempt_count = attempt_count + 1
WHERE email = @email AND expires_at > @now AND attempt_count < @max_attempts
RETURNING code_hash;

-- name: ConsumeSignInCode :execrows
DELETE FROM sign_in_codes WHERE email = @email AND code_hash = @code_hash;

-- name: DeleteSignInCodes :exec
DELETE FROM sign_in_codes WHERE email = ANY(@emails::text[]);

-- name: ClaimRateLimitAttempt :execrows
-- Affects no row when the current window is full.
INSERT INTO rate_limits (name, subject, attempt_count, expires_at)
VALUES (@name, @subject, 1, @expires_at)
ON CONFLICT (name, subject) DO UPDATE SET
    attempt_count = CASE WHEN rate_limits.expires_at <= @now THEN 1 ELSE rate_limits.attempt_count + 1 END,
    expires_at = CASE WHEN rate_limits.expires_at <= @now THEN excluded.expires_at ELSE rate_limits.expires_at END
WHERE rate_limits.expires_at <= @now OR rate_limits.attempt_count < @max_attempts;

-- name: ReleaseRateLimitAttempt :exec
UPDATE rate_limits SET attempt_count = attempt_count - 1 WHERE name = @name AND subject = @subject AND attempt_count > 0;

-- name: ResetRateLimit :exec
DELETE FROM rate_limits WHERE name = @name AND subject = @subject;
