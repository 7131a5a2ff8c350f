-- +goose Up

-- One row for each signed-in device. A token is valid only while its row exists.
CREATE TABLE sessions (
    user_id    uuid REFERENCES users ON DELETE CASCADE,
    id         uuid,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, id)
);

CREATE TYPE mail_purpose AS ENUM ('confirmation', 'reset', 'deletion');

-- Mail that is not sent yet. Its token is generated at delivery, so only a hash is ever stored.
CREATE TABLE mail_requests (
    user_id         uuid REFERENCES users ON DELETE CASCADE,
    purpose         mail_purpose,
    id              uuid NOT NULL DEFAULT gen_random_uuid(),
    requested_at    timestamptz NOT NULL,
    next_attempt_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, purpose)
);

CREATE INDEX mail_requests_next_attempt_idx ON mail_requests (next_attempt_at);

CREATE TABLE mail_tokens (
    user_id    uuid REFERENCES users ON DELETE CASCADE,
    token_hash bytea UNIQUE,
    purpose    mail_purpose NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, token_hash)
);

-- +goose Down
DROP TABLE mail_tokens, mail_requests, sessions;
DROP TYPE mail_purpose;
