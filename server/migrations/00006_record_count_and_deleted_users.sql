-- +goose Up
-- The user's rows in all record tables, tombstones included. A new user has one settings record.
ALTER TABLE users ADD COLUMN record_count integer NOT NULL DEFAULT 1;

UPDATE users SET record_count =
      (SELECT count(*) FROM settings WHERE user_id = users.id)
    + (SELECT count(*) FROM vehicles WHERE user_id = users.id)
    + (SELECT count(*) FROM odometer_readings WHERE user_id = users.id)
    + (SELECT count(*) FROM service_entries WHERE user_id = users.id)
    + (SELECT count(*) FROM fuel_entries WHERE user_id = users.id)
    + (SELECT count(*) FROM expense_entries WHERE user_id = users.id)
    + (SELECT count(*) FROM modifications WHERE user_id = users.id)
    + (SELECT count(*) FROM reminders WHERE user_id = users.id)
    + (SELECT count(*) FROM attachments WHERE user_id = users.id);

-- The id of a deleted account, kept until its last token has expired. A missing row in users proves
-- no deletion: a restored backup can lack the account, and its devices then hold the only copy.
CREATE TABLE deleted_users (
    id         uuid PRIMARY KEY,
    expires_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE deleted_users;
ALTER TABLE users DROP COLUMN record_count;
