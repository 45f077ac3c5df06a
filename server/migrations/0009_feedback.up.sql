CREATE TABLE feedback (
    id uuid PRIMARY KEY,
    showing_id uuid NOT NULL UNIQUE REFERENCES showings,
    interest integer NOT NULL CHECK (interest BETWEEN 1 AND 5),
    price integer NOT NULL CHECK (price BETWEEN 1 AND 5),
    condition integer NOT NULL CHECK (condition BETWEEN 1 AND 5),
    comments text NOT NULL,
    shared boolean NOT NULL,
    created_at timestamptz NOT NULL
);
