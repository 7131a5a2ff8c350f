-- +goose Up

-- Every record table starts with the same five columns. A row with deleted_at is a tombstone, whose
-- other columns are NULL, so a CHECK takes the place of NOT NULL for the required ones.
--
-- The tables have no foreign keys, which would cost a lookup for each pushed row. A push holds the
-- lock on the user's row while it checks references, and a trigger removes a deleted user's records.
-- A push replaces a changed row, so no other table may reference these.

CREATE TABLE settings (
    user_id        uuid,
    id             uuid,
    version        bigint NOT NULL,
    updated_at     timestamptz NOT NULL,
    deleted_at     timestamptz,
    locale         text CHECK (locale IN ('en', 'ar')),
    theme          text CHECK (theme IN ('system', 'light', 'dark')),
    currency       text CHECK (currency ~ '^[A-Z]{3}$'),
    biometric_lock boolean,
    display_name   varchar(100),
    default_unit   text CHECK (default_unit IN ('km', 'mi')),
    PRIMARY KEY (user_id, id),
    CHECK (deleted_at IS NOT NULL OR num_nulls(locale, theme, currency, biometric_lock) = 0),
    CHECK (id = user_id AND deleted_at IS NULL)
);

CREATE TABLE vehicles (
    user_id          uuid,
    id               uuid,
    version          bigint NOT NULL,
    updated_at       timestamptz NOT NULL,
    deleted_at       timestamptz,
    created_at       timestamptz,
    nickname         varchar(40),
    make             varchar(100),
    model            varchar(100),
    year             integer CHECK (year >= 1900),
    fuel_type        text CHECK (fuel_type IN ('petrol', 'diesel', 'hybrid', 'electric', 'lpg')),
    unit             text CHECK (unit IN ('km', 'mi')),
    start_odometer   integer CHECK (start_odometer BETWEEN 0 AND 9999999),
    plate            varchar(20),
    vin              text CHECK (vin ~ '^[A-HJ-NPR-Z0-9]{17}$'),
    volume_unit      text CHECK (volume_unit IN ('litre', 'usGallon', 'ukGallon')),
    consumption_unit text CHECK (consumption_unit IN ('litresPer100Km', 'kmPerLitre', 'usMpg', 'ukMpg')),
    archived_at      timestamptz,
    PRIMARY KEY (user_id, id),
    CHECK (deleted_at IS NOT NULL OR num_nulls(created_at, nickname, make, model, year, fuel_type, unit, start_odometer) = 0)
);

CREATE TABLE odometer_readings (
    user_id    uuid,
    id         uuid,
    version    bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    vehicle_id uuid,
    date       date,
    value      integer CHECK (value BETWEEN 0 AND 9999999),
    source     text CHECK (source IN ('manual', 'entry')),
    PRIMARY KEY (user_id, id),
    CHECK (deleted_at IS NOT NULL OR num_nulls(vehicle_id, date, value, source) = 0)
);

CREATE TABLE service_entries (
    user_id     uuid,
    id          uuid,
    version     bigint NOT NULL,
    updated_at  timestamptz NOT NULL,
    deleted_at  timestamptz,
    vehicle_id  uuid,
    date        date,
    odometer    integer CHECK (odometer BETWEEN 0 AND 9999999),
    type        text CHECK (type IN ('oil', 'tyres', 'brakes', 'inspection', 'other')),
    cost        numeric(9, 2) CHECK (cost BETWEEN 0 AND 1000000),
    provider    varchar(100),
    notes       varchar(2000),
    reminder_id uuid,
    PRIMARY KEY (user_id, id),
    CHECK (deleted_at IS NOT NULL OR num_nulls(vehicle_id, date, odometer, type, cost) = 0)
);

CREATE TABLE fuel_entries (
    user_id         uuid,
    id              uuid,
    version         bigint NOT NULL,
    updated_at      timestamptz NOT NULL,
    deleted_at      timestamptz,
    vehicle_id      uuid,
    date            date,
    odometer        integer CHECK (odometer BETWEEN 0 AND 9999999),
    litres          numeric(13, 6) CHECK (litres BETWEEN 0 AND 1000000),
    price_per_litre numeric(13, 6) CHECK (price_per_litre BETWEEN 0 AND 1000000),
    total           numeric(9, 2) CHECK (total BETWEEN 0 AND 1000000),
    full_tank       boolean,
    has_missed_fill boolean,
    station         varchar(100),
    lat             double precision CHECK (lat BETWEEN -90 AND 90),
    lng             double precision CHECK (lng BETWEEN -180 AND 180),
    notes           varchar(2000),
    PRIMARY KEY (user_id, id),
    CHECK (deleted_at IS NOT NULL OR num_nulls(vehicle_id, date, odometer, litres, price_per_litre, total, full_tank) = 0)
);

CREATE TABLE expense_entries (
    user_id    uuid,
    id         uuid,
    version    bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    vehicle_id uuid,
    date       date,
    category   text CHECK (category IN ('insurance', 'tax', 'parking', 'toll', 'wash', 'other')),
    amount     numeric(9, 2) CHECK (amount BETWEEN 0 AND 1000000),
    odometer   integer CHECK (odometer BETWEEN 0 AND 9999999),
    notes      varchar(2000),
    PRIMARY KEY (user_id, id),
    CHECK (deleted_at IS NOT NULL OR num_nulls(vehicle_id, date, category, amount) = 0)
);

CREATE TABLE modifications (
    user_id        uuid,
    id             uuid,
    version        bigint NOT NULL,
    updated_at     timestamptz NOT NULL,
    deleted_at     timestamptz,
    vehicle_id     uuid,
    installed_date date,
    part           varchar(100),
    cost           numeric(9, 2) CHECK (cost BETWEEN 0 AND 1000000),
    odometer       integer CHECK (odometer BETWEEN 0 AND 9999999),
    description    varchar(2000),
    PRIMARY KEY (user_id, id),
    CHECK (deleted_at IS NOT NULL OR num_nulls(vehicle_id, installed_date, part, cost) = 0)
);

CREATE TABLE reminders (
    user_id                 uuid,
    id                      uuid,
    version                 bigint NOT NULL,
    updated_at              timestamptz NOT NULL,
    deleted_at              timestamptz,
    vehicle_id              uuid,
    title                   varchar(100),
    notify                  boolean,
    status                  text CHECK (status IN ('upcoming', 'dueSoon', 'overdue', 'done')),
    category                text CHECK (category IN ('oil', 'tyres', 'brakes', 'battery', 'airConditioning', 'insurance', 'registration', 'inspection', 'other')),
    due_date                date,
    due_odometer            integer CHECK (due_odometer BETWEEN 0 AND 9999999),
    repeat_months           integer CHECK (repeat_months BETWEEN 1 AND 240),
    repeat_distance         integer CHECK (repeat_distance BETWEEN 1 AND 1000000),
    repeat_from             text CHECK (repeat_from IN ('completion', 'dueDate')),
    anchor_day_of_month     integer CHECK (anchor_day_of_month BETWEEN 1 AND 31),
    start_date              date,
    start_odometer          integer CHECK (start_odometer BETWEEN 0 AND 9999999),
    last_service_id         uuid,
    last_completed_date     date,
    last_completed_odometer integer CHECK (last_completed_odometer BETWEEN 0 AND 9999999),
    previous_due_date       date,
    previous_due_odometer   integer CHECK (previous_due_odometer BETWEEN 0 AND 9999999),
    PRIMARY KEY (user_id, id),
    CHECK (deleted_at IS NOT NULL OR num_nulls(vehicle_id, title, notify, status) = 0),
    CHECK (deleted_at IS NOT NULL OR num_nonnulls(due_date, due_odometer) > 0)
);

CREATE TABLE attachments (
    user_id     uuid,
    id          uuid,
    version     bigint NOT NULL,
    updated_at  timestamptz NOT NULL,
    deleted_at  timestamptz,
    created_at  timestamptz,
    vehicle_id  uuid,
    owner_table text CHECK (owner_table IN ('vehicles', 'serviceEntries', 'fuelEntries', 'expenseEntries', 'modifications')),
    owner_id    uuid,
    PRIMARY KEY (user_id, id),
    CHECK (deleted_at IS NOT NULL OR num_nulls(created_at, vehicle_id, owner_table, owner_id) = 0)
);

-- The predicate holds for every row. It hides these indexes from lookups by id: the planner expects
-- one row for a new account, and would otherwise scan all of the user's rows for each id.
CREATE INDEX settings_version_idx ON settings (user_id, version) WHERE version > 0;
CREATE INDEX vehicles_version_idx ON vehicles (user_id, version) WHERE version > 0;
CREATE INDEX odometer_readings_version_idx ON odometer_readings (user_id, version) WHERE version > 0;
CREATE INDEX service_entries_version_idx ON service_entries (user_id, version) WHERE version > 0;
CREATE INDEX fuel_entries_version_idx ON fuel_entries (user_id, version) WHERE version > 0;
CREATE INDEX expense_entries_version_idx ON expense_entries (user_id, version) WHERE version > 0;
CREATE INDEX modifications_version_idx ON modifications (user_id, version) WHERE version > 0;
CREATE INDEX reminders_version_idx ON reminders (user_id, version) WHERE version > 0;
CREATE INDEX attachments_version_idx ON attachments (user_id, version) WHERE version > 0;

-- +goose StatementBegin
CREATE FUNCTION delete_user_records() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM settings WHERE user_id = OLD.id;
    DELETE FROM vehicles WHERE user_id = OLD.id;
    DELETE FROM odometer_readings WHERE user_id = OLD.id;
    DELETE FROM service_entries WHERE user_id = OLD.id;
    DELETE FROM fuel_entries WHERE user_id = OLD.id;
    DELETE FROM expense_entries WHERE user_id = OLD.id;
    DELETE FROM modifications WHERE user_id = OLD.id;
    DELETE FROM reminders WHERE user_id = OLD.id;
    DELETE FROM attachments WHERE user_id = OLD.id;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER delete_user_records AFTER DELETE ON users
    FOR EACH ROW EXECUTE FUNCTION delete_user_records();

-- +goose Down
DROP FUNCTION delete_user_records CASCADE;
DROP TABLE settings, vehicles, odometer_readings, service_entries, fuel_entries, expense_entries, modifications, reminders, attachments;
