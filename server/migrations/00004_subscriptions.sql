-- +goose Up
-- The primary key makes a subscription belong to one account. Deleting the account frees it.
CREATE TABLE subscriptions (
    platform          text NOT NULL CHECK (platform IN ('ios', 'android')),
    store_id          text NOT NULL,
    user_id           uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    product_id        text NOT NULL,
    status            text NOT NULL CHECK (status IN ('active', 'grace', 'expired', 'revoked')),
    expires_at        timestamptz NOT NULL,
    -- The subscription that a plan change replaced with this one.
    replaced_store_id text,
    -- When the request began whose answer this row holds.
    verified_at       timestamptz NOT NULL,
    -- When the refresh job asks the store again; NULL once the subscription cannot resume.
    next_check_at     timestamptz,
    PRIMARY KEY (platform, store_id)
);

CREATE INDEX subscriptions_user_id_idx ON subscriptions (user_id);
CREATE INDEX subscriptions_next_check_at_idx ON subscriptions (next_check_at) WHERE next_check_at IS NOT NULL;
CREATE INDEX subscriptions_replaced_store_id_idx ON subscriptions (platform, replaced_store_id)
    WHERE replaced_store_id IS NOT NULL;

-- +goose Down
DROP TABLE subscriptions;
