CREATE TABLE audit_log (
    id uuid PRIMARY KEY,
    -- NULL for the server, a command, or a contact using a link.
    actor_id uuid,
    on_behalf_of uuid,
    action text NOT NULL,
    entity_id text NOT NULL,
    mls_number text NOT NULL DEFAULT '',
    at timestamptz NOT NULL
);
CREATE INDEX audit_log_at_index ON audit_log (at, id);
CREATE INDEX audit_log_operator_index ON audit_log (actor_id, at, id) WHERE on_behalf_of IS NOT NULL;
CREATE INDEX audit_log_on_behalf_of_index ON audit_log (on_behalf_of, at, id) WHERE on_behalf_of IS NOT NULL;

CREATE FUNCTION reject_audit_log_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'audit_log is append-only: % is not allowed', TG_OP;
END
$$;
CREATE TRIGGER audit_log_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_log
    FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_log_change();
