-- The address index: the addresses of listings and of imported files, without units.
-- The "C" collation lets a prefix search use a range of an index.
CREATE TABLE addresses (
    -- house_number, street and locality are normalized. locality is the city and state.
    house_number text COLLATE "C" NOT NULL,
    street text COLLATE "C" NOT NULL,
    postal_code text COLLATE "C" NOT NULL,
    locality text COLLATE "C" NOT NULL,
    label text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    PRIMARY KEY (house_number, street, postal_code, locality)
);
CREATE INDEX addresses_street_index ON addresses ((street || ' ' || locality || ' ' || postal_code));
