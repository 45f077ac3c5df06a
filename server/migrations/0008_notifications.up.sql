CREATE TYPE notification_channel AS ENUM ('push', 'sms', 'email');
CREATE TYPE notification_status AS ENUM ('queued', 'sent', 'failed', 'dropped');

-- One delivery of a notice on one channel. A record outlives its contact, so it has no foreign keys.
CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    -- Shared by the channels of one notice to one recipient.
    notice_id uuid NOT NULL,
    channel notification_channel NOT NULL,
    user_id uuid,
    contact_id uuid,
    kind text NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    address text NOT NULL,
    showing_id uuid,
    showing_revision integer NOT NULL,
    -- The answer that the notice asks for.
    confirmation_id uuid,
    status notification_status NOT NULL DEFAULT 'queued',
    created_at timestamptz NOT NULL,
    sent_at timestamptz,
    UNIQUE (notice_id, channel),
    CHECK (num_nonnulls(user_id, contact_id) = 1)
);
CREATE INDEX notifications_queued_index ON notifications (showing_id) WHERE status = 'queued';

-- A contact whose latest notice about a showing failed on every channel.
CREATE TABLE unreachable_contacts (
    id uuid PRIMARY KEY,
    showing_id uuid NOT NULL REFERENCES showings,
    contact_id uuid NOT NULL REFERENCES listing_contacts ON DELETE CASCADE,
    notice_body text NOT NULL,
    failed_at timestamptz NOT NULL,
    UNIQUE (showing_id, contact_id)
);

-- A notice or, with kind 'message', the latest state of a showing's thread.
CREATE TABLE inbox_entries (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    kind text NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    mls_number text REFERENCES listings ON UPDATE CASCADE,
    showing_id uuid REFERENCES showings,
    is_unread boolean NOT NULL,
    at timestamptz NOT NULL
);
CREATE INDEX inbox_entries_notice_index ON inbox_entries (user_id, at, id) WHERE kind <> 'message';
CREATE INDEX inbox_entries_message_index ON inbox_entries (user_id, at, id) WHERE kind = 'message';
CREATE UNIQUE INDEX inbox_entries_thread_index ON inbox_entries (user_id, showing_id) WHERE kind = 'message';
CREATE INDEX inbox_entries_unread_index ON inbox_entries (user_id) WHERE is_unread;
CREATE INDEX inbox_entries_listing_index ON inbox_entries (mls_number);

CREATE TABLE messages (
    id uuid PRIMARY KEY,
    showing_id uuid NOT NULL REFERENCES showings,
    sender_id uuid NOT NULL REFERENCES users,
    -- The operator who wrote the message for its sender.
    operator_id uuid REFERENCES users,
    text text NOT NULL,
    sent_at timestamptz NOT NULL
);
CREATE INDEX messages_showing_index ON messages (showing_id, sent_at, id);

CREATE TABLE listing_updates (
    id uuid PRIMARY KEY,
    mls_number text NOT NULL REFERENCES listings ON UPDATE CASCADE,
    sender_id uuid NOT NULL REFERENCES users,
    text text NOT NULL,
    recipient_count integer NOT NULL,
    sent_at timestamptz NOT NULL
);
