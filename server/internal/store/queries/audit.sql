-- name: InsertAuditEntry :exec
INSERT INTO audit_log (id, actor_id, on_behalf_of, action, entity_id, mls_number, at)
VALUES (@id, @actor_id, @on_behalf_of, @action, @entity_id, @mls_number, @at);

-- name: ListOperatorAuditEntries :many
SELECT * FROM audit_entries
WHERE actor_id = @operator_id::uuid AND on_behalf_of IS NOT NULL
    AND (at, id) < (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY at DESC, id DESC
LIMIT @row_limit::integer;

-- name: ListAgentAuditEntries :many
SELECT * FROM audit_entries
WHERE on_behalf_of = @agent_id::uuid AND (at, id) < (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY at DESC, id DESC
LIMIT @row_limit::integer;

-- name: ListAuditEntriesInRange :many
SELECT * FROM audit_entries
WHERE (at, id) > (@cursor_time::timestamptz, @cursor_id::uuid) AND at < @end_at
ORDER BY at, id
LIMIT 1000;
