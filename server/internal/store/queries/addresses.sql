-- name: UpsertAddresses :one
-- Of several rows with one key, the last one counts. The order also prevents deadlocks.
-- The result counts the new addresses: xmax is 0 for a row that was inserted rather than updated.
WITH upserted AS (
    INSERT INTO addresses (house_number, street, postal_code, locality, label, lat, lng)
    SELECT DISTINCT ON (house_number, street, postal_code, locality) house_number, street, postal_code, locality, label, lat, lng
    FROM (
        SELECT unnest(@house_numbers::text[]) AS house_number, unnest(@streets::text[]) AS street,
            unnest(@postal_codes::text[]) AS postal_code, unnest(@localities::text[]) AS locality,
            unnest(@labels::text[]) AS label, unnest(@lats::float8[]) AS lat, unnest(@lngs::float8[]) AS lng,
            generate_subscripts(@labels::text[], 1) AS row_index
    ) AS input
    ORDER BY house_number, street, postal_code, locality, row_index DESC
    ON CONFLICT (house_number, street, postal_code, locality) DO UPDATE
    SET label = excluded.label, lat = excluded.lat, lng = excluded.lng
    WHERE (addresses.lat, addresses.lng) <> (excluded.lat, excluded.lng)
    RETURNING xmax = 0 AS is_new
)
SELECT count(*)::integer FROM upserted WHERE is_new;

-- name: LocateAddresses :many
-- address_number counts from 1. An address with several matches is ambiguous and has no row.
SELECT input.address_number::integer AS address_number, min(addresses.lat)::float8 AS lat, min(addresses.lng)::float8 AS lng
FROM (
    SELECT unnest(@house_numbers::text[]) AS house_number, unnest(@streets::text[]) AS street,
        unnest(@postal_codes::text[]) AS postal_code, unnest(@localities::text[]) AS locality,
        generate_subscripts(@streets::text[], 1) AS address_number
) AS input
JOIN addresses ON addresses.house_number = input.house_number AND addresses.street = input.street
WHERE CASE
    WHEN addresses.postal_code <> '' AND input.postal_code <> '' THEN addresses.postal_code = input.postal_code
    ELSE addresses.locality = input.locality AND input.locality <> ''
END
GROUP BY input.address_number
HAVING count(*) = 1;

-- name: SearchAddressesByHouseNumber :many
-- chr(1114111) is the last code point, so it ends the range of a prefix.
SELECT * FROM addresses
WHERE house_number = @house_number AND street >= @street_prefix::text AND street < @street_prefix::text || chr(1114111)
    -- concat_ws keeps the planner off addresses_street_index, which is far less selective here.
    AND concat_ws(' ', street, locality, postal_code) LIKE @pattern::text
ORDER BY street, postal_code, locality
LIMIT @row_limit::integer;

-- name: SearchAddressesByStreet :many
SELECT * FROM addresses
WHERE street || ' ' || locality || ' ' || postal_code >= @prefix::text
    AND street || ' ' || locality || ' ' || postal_code < @prefix::text || chr(1114111)
ORDER BY street || ' ' || locality || ' ' || postal_code
LIMIT @row_limit::integer;
