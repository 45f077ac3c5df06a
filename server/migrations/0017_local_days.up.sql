-- PL/pgSQL keeps the plan between calls.
CREATE FUNCTION get_listing_date(listing_mls_number text, instant timestamptz) RETURNS date LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN (SELECT get_local_date(instant, time_zone) FROM listings WHERE mls_number = listing_mls_number);
END
$$;

-- Whether instant is on local_date in the listing's zone. A NULL local_date gives NULL without reading the listing.
CREATE FUNCTION is_on_listing_date(listing_mls_number text, instant timestamptz, local_date date)
RETURNS boolean LANGUAGE sql STABLE AS $$
    SELECT CASE WHEN local_date IS NOT NULL THEN get_listing_date(listing_mls_number, instant) = local_date END
$$;

-- Whether instant is on an earlier day than as_of in the listing's zone. No day is longer than 26 hours,
-- so only an instant within that time before as_of needs the zone.
CREATE FUNCTION is_on_earlier_day(listing_mls_number text, instant timestamptz, as_of timestamptz)
RETURNS boolean LANGUAGE sql STABLE AS $$
    SELECT CASE
        WHEN instant >= as_of THEN false
        WHEN instant < as_of - interval '26 hours' THEN true
        ELSE get_listing_date(listing_mls_number, instant) < get_listing_date(listing_mls_number, as_of)
    END
$$;
