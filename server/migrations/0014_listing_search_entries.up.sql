-- What a search filters and sorts by. A row is a tenth the size of its listing, so the table stays in
-- memory and a word with thousands of matches reads few pages.
CREATE TABLE listing_search_entries (
    mls_number text PRIMARY KEY REFERENCES listings ON UPDATE CASCADE,
    listed_at timestamptz NOT NULL,
    price bigint,
    beds integer,
    status listing_status NOT NULL,
    is_hidden boolean NOT NULL,
    search_vector tsvector NOT NULL,
    newest_key bigint NOT NULL GENERATED ALWAYS AS (get_listing_sort_key('newest', listed_at, price)) STORED,
    price_ascending_key bigint NOT NULL GENERATED ALWAYS AS (get_listing_sort_key('priceAscending', listed_at, price)) STORED,
    price_descending_key bigint NOT NULL GENERATED ALWAYS AS (get_listing_sort_key('priceDescending', listed_at, price)) STORED
);

INSERT INTO listing_search_entries (mls_number, listed_at, price, beds, status, is_hidden, search_vector)
SELECT mls_number, listed_at, price, beds, status, is_hidden, build_search_vector(search_text) FROM listings ORDER BY listed_at;

CREATE INDEX listing_search_newest_index ON listing_search_entries (newest_key, mls_number);
CREATE INDEX listing_search_price_ascending_index ON listing_search_entries (price_ascending_key, mls_number);
CREATE INDEX listing_search_price_descending_index ON listing_search_entries (price_descending_key, mls_number);
CREATE INDEX listing_search_filter_index ON listing_search_entries (price, beds, status);
-- Every search reads the whole pending list, so it is kept at its minimum of 64 kB.
CREATE INDEX listing_search_vector_index ON listing_search_entries USING gin (search_vector) WITH (gin_pending_list_limit = 64);
ANALYZE listing_search_entries;

DROP INDEX listings_newest_index, listings_price_ascending_index, listings_price_descending_index, listings_filter_index, listings_search_index;

CREATE FUNCTION upsert_search_entries() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO listing_search_entries AS entries (mls_number, listed_at, price, beds, status, is_hidden, search_vector)
    SELECT mls_number, listed_at, price, beds, status, is_hidden, build_search_vector(search_text) FROM changed_listings
    ON CONFLICT (mls_number) DO UPDATE
    SET listed_at = excluded.listed_at, price = excluded.price, beds = excluded.beds, status = excluded.status,
        is_hidden = excluded.is_hidden, search_vector = excluded.search_vector
    WHERE entries IS DISTINCT FROM excluded;
    RETURN NULL;
END
$$;
CREATE TRIGGER listings_insert_search_entries AFTER INSERT ON listings
    REFERENCING NEW TABLE AS changed_listings FOR EACH STATEMENT EXECUTE FUNCTION upsert_search_entries();
CREATE TRIGGER listings_update_search_entries AFTER UPDATE ON listings
    REFERENCING NEW TABLE AS changed_listings FOR EACH STATEMENT EXECUTE FUNCTION upsert_search_entries();
