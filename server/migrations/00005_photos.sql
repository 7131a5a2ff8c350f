-- +goose Up
-- One row for each object that may exist in photo storage. The sizes count toward the user's quota.
CREATE TABLE photos (
    user_id       uuid REFERENCES users ON DELETE CASCADE,
    attachment_id uuid,
    object_key    text NOT NULL UNIQUE,
    byte_size     integer NOT NULL CHECK (byte_size > 0),
    PRIMARY KEY (user_id, attachment_id)
);

-- Objects that a periodic job has yet to delete from photo storage.
CREATE TABLE photo_deletions (
    object_key text PRIMARY KEY,
    queued_at  timestamptz NOT NULL DEFAULT now()
);

-- +goose StatementBegin
CREATE FUNCTION delete_attachment_photo() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM photos WHERE user_id = NEW.user_id AND attachment_id = NEW.id;
    RETURN NULL;
END
$$;

CREATE FUNCTION queue_photo_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO photo_deletions (object_key) VALUES (OLD.object_key)
    ON CONFLICT (object_key) DO UPDATE SET queued_at = now();
    RETURN NULL;
END
$$;
-- +goose StatementEnd

-- The deletion is queued in the transaction that deletes the record, vehicle or account.
CREATE TRIGGER attachments_delete_photo AFTER INSERT OR UPDATE ON attachments
    FOR EACH ROW WHEN (NEW.deleted_at IS NOT NULL) EXECUTE FUNCTION delete_attachment_photo();
CREATE TRIGGER photos_queue_deletion AFTER DELETE ON photos
    FOR EACH ROW EXECUTE FUNCTION queue_photo_deletion();

-- +goose Down
DROP FUNCTION delete_attachment_photo, queue_photo_deletion CASCADE;
DROP TABLE photos, photo_deletions;
