-- name: InsertAuditEntry :exec
INSERT INTO audit_log (id, actor_id, on_behalf_of, action, entity_id, mls_number, at)
VALUES (@id, @actor_id, @on_behalf_of, @action, @entity_id, @mls_number, @at);
