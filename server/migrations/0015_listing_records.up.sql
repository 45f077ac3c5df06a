-- A listing without its description and photos, which are most of its bytes and which only its own screen shows.
CREATE VIEW listing_records AS
SELECT mls_number, address, city, state, postal_code, lat, lng, price, beds, baths, living_area_sq_ft, cover_photo,
    status, label, feed_instructions, feed_time_zone,
    approval_mode, open_hour, close_hour, min_notice_min, max_concurrent, buffer_min, max_per_day, paused, feedback_share,
    instructions_override, time_zone_override, time_zone
FROM listings;
