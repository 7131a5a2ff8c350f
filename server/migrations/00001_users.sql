-- +goose Up
CREATE TABLE users (
    id                 uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email              text NOT NULL CHECK (char_length(email) <= 254),
    password_hash      text,
    google_subject     text UNIQUE,
    email_confirmed_at timestamptz,
    created_at         timestamptz NOT NULL,
    -- The highest version among the user's records. The settings record starts at version 1.
    sync_version       bigint NOT NULL DEFAULT 1
);

CREATE UNIQUE INDEX users_email_key ON users (lower(email));

-- One row. A cursor is valid only within the epoch that issued it.
CREATE TABLE sync_epoch (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    epoch        uuid NOT NULL DEFAULT gen_random_uuid()
);

INSERT INTO sync_epoch DEFAULT VALUES;

-- +goose Down
DROP TABLE sync_epoch, users;
