-- The log with the current names of the users and the listing that it refers to.
CREATE VIEW audit_entries AS
SELECT audit_log.*,
    coalesce(actors.name, '') AS actor_name,
    coalesce(represented_agents.name, '') AS on_behalf_of_name,
    coalesce(listings.address, '') AS address
FROM audit_log
LEFT JOIN users AS actors ON actors.id = audit_log.actor_id
LEFT JOIN users AS represented_agents ON represented_agents.id = audit_log.on_behalf_of
LEFT JOIN listings ON listings.mls_number = audit_log.mls_number;
