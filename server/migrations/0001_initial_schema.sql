-- TIMESTAMP columns hold Unix microseconds. Local dates are YYYY-MM-DD text.
-- A styles column holds slugs between commas, in the organizer's order: ",salsa,bachata,".

-- +goose Up

-- Accounts

CREATE TABLE users (
    id                TEXT PRIMARY KEY,
    email             TEXT NOT NULL UNIQUE,
    display_name      TEXT NOT NULL DEFAULT '',
    language          TEXT NOT NULL CHECK (language IN ('en', 'sl')),
    notify_changes    BOOLEAN NOT NULL DEFAULT 1,
    notify_new_events BOOLEAN NOT NULL DEFAULT 1,
    notify_by_email   BOOLEAN NOT NULL DEFAULT 1,
    suspended_at      TIMESTAMP,
    created_at        TIMESTAMP NOT NULL
) WITHOUT ROWID;

CREATE TABLE sign_in_codes (
    email         TEXT PRIMARY KEY,
    code_hash     BLOB NOT NULL,
    language      TEXT NOT NULL CHECK (language IN ('en', 'sl')),
    attempt_count INTEGER NOT NULL DEFAULT 0,
    expires_at    TIMESTAMP NOT NULL
) WITHOUT ROWID;

CREATE TABLE sessions (
    id         TEXT PRIMARY KEY,
    user_id    TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    created_at TIMESTAMP NOT NULL,
    expires_at TIMESTAMP NOT NULL
) WITHOUT ROWID;
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE push_tokens (
    token      TEXT PRIMARY KEY,
    session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    created_at TIMESTAMP NOT NULL
) WITHOUT ROWID;
CREATE INDEX push_tokens_by_session ON push_tokens (session_id);

-- One row per counted action. subject is what the limit applies to, such as a user or event id.
CREATE TABLE rate_limit_entries (
    action     TEXT NOT NULL,
    subject    TEXT NOT NULL,
    created_at TIMESTAMP NOT NULL
);
CREATE INDEX rate_limit_entries_by_subject ON rate_limit_entries (action, subject, created_at);

-- Profiles

CREATE TABLE photos (
    id          TEXT PRIMARY KEY,
    uploaded_by TEXT REFERENCES users (id) ON DELETE SET NULL,
    created_at  TIMESTAMP NOT NULL
) WITHOUT ROWID;
CREATE INDEX photos_by_uploader ON photos (uploaded_by);

-- Schools and teachers. A teacher has an owner and a role; a school has members.
CREATE TABLE profiles (
    id          TEXT NOT NULL PRIMARY KEY,
    kind        TEXT NOT NULL CHECK (kind IN ('school', 'teacher')),
    owner_id    TEXT REFERENCES users (id),
    role        TEXT CHECK (role IN ('teacher', 'artist', 'DJ', 'musician')),
    name        TEXT NOT NULL,
    styles      TEXT NOT NULL,
    address     TEXT NOT NULL DEFAULT '',
    city        TEXT NOT NULL,
    lat         REAL NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng         REAL NOT NULL CHECK (lng BETWEEN -180 AND 180),
    has_pin     BOOLEAN NOT NULL DEFAULT 0,
    time_zone   TEXT NOT NULL,
    photo_id    TEXT REFERENCES photos (id),
    website_url TEXT,
    hidden_at   TIMESTAMP,
    created_by  TEXT REFERENCES users (id) ON DELETE SET NULL,
    created_at  TIMESTAMP NOT NULL,
    updated_at  TIMESTAMP NOT NULL,

    -- Derived on every save, for search.
    style_mask  INTEGER NOT NULL,
    unit_x      REAL NOT NULL,
    unit_y      REAL NOT NULL,
    unit_z      REAL NOT NULL,
    sort_name   TEXT NOT NULL,
    search_text TEXT NOT NULL,

    -- Last, so that reading the other columns skips its overflow pages.
    bio         TEXT NOT NULL DEFAULT '',

    CHECK ((kind = 'teacher') = (owner_id IS NOT NULL)),
    CHECK ((kind = 'teacher') = (role IS NOT NULL))
);
CREATE INDEX profiles_by_owner ON profiles (owner_id, id) WHERE owner_id IS NOT NULL;
CREATE INDEX profiles_by_creator ON profiles (created_by);
CREATE INDEX profiles_by_photo ON profiles (photo_id) WHERE photo_id IS NOT NULL;
CREATE INDEX visible_profiles_by_name
    ON profiles (kind, sort_name, id, style_mask, role, unit_x, unit_y, unit_z, styles, search_text, hidden_at)
    WHERE hidden_at IS NULL;
CREATE INDEX visible_profiles_by_creation
    ON profiles (created_at, id, unit_x, unit_y, unit_z, hidden_at)
    WHERE hidden_at IS NULL;

CREATE TABLE school_members (
    id         TEXT NOT NULL PRIMARY KEY,
    school_id  TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    user_id    TEXT REFERENCES users (id) ON DELETE CASCADE,
    email      TEXT NOT NULL,
    role       TEXT NOT NULL CHECK (role IN ('admin', 'teacher')),
    status     TEXT NOT NULL CHECK (status IN ('pending', 'active')),
    invited_by TEXT REFERENCES users (id) ON DELETE SET NULL,
    created_at TIMESTAMP NOT NULL,
    UNIQUE (school_id, email),
    CHECK ((status = 'active') = (user_id IS NOT NULL))
);
CREATE INDEX school_members_by_user ON school_members (user_id, role, school_id);
CREATE INDEX school_members_by_inviter ON school_members (invited_by);
CREATE INDEX pending_members_by_email ON school_members (email) WHERE status = 'pending';

-- Events

CREATE TABLE series (
    id              TEXT PRIMARY KEY,
    rule            TEXT NOT NULL CHECK (rule IN ('weekly', 'biweekly', 'monthly', 'custom')),
    until_date      TEXT NOT NULL,
    skipped_dates   TEXT NOT NULL DEFAULT '[]' CHECK (json_valid(skipped_dates)),
    is_last_weekday BOOLEAN NOT NULL DEFAULT 0
) WITHOUT ROWID;

CREATE TABLE events (
    -- Keys the full-text index, which needs an integer that VACUUM keeps.
    number             INTEGER PRIMARY KEY,
    id                 TEXT NOT NULL UNIQUE,
    series_id          TEXT REFERENCES series (id),
    status             TEXT NOT NULL CHECK (status IN ('draft', 'published', 'cancelled')),
    version            INTEGER NOT NULL DEFAULT 1,
    title              TEXT NOT NULL,
    type               TEXT NOT NULL CHECK (type IN ('class', 'workshop', 'festival', 'social', 'performance')),
    level              TEXT NOT NULL CHECK (level IN ('all', 'beginner', 'intermediate', 'advanced')),
    styles             TEXT NOT NULL,
    start_at           TIMESTAMP NOT NULL,
    end_at             TIMESTAMP NOT NULL,
    time_zone          TEXT NOT NULL,
    venue              TEXT NOT NULL,
    address            TEXT NOT NULL DEFAULT '',
    city               TEXT NOT NULL,
    lat                REAL NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng                REAL NOT NULL CHECK (lng BETWEEN -180 AND 180),
    has_pin            BOOLEAN NOT NULL DEFAULT 0,
    -- The host. Both are NULL once its profile is deleted.
    school_id          TEXT REFERENCES profiles (id) ON DELETE SET NULL,
    host_teacher_id    TEXT REFERENCES profiles (id) ON DELETE SET NULL,
    price_text         TEXT NOT NULL DEFAULT '',
    cover_photo_id     TEXT REFERENCES photos (id),
    website_url        TEXT,
    capacity           INTEGER CHECK (capacity BETWEEN 1 AND 5000),
    role_required      BOOLEAN NOT NULL DEFAULT 0,
    max_role_imbalance INTEGER CHECK (max_role_imbalance BETWEEN 1 AND 50),
    registration_open  BOOLEAN NOT NULL DEFAULT 0,
    reg_opens_at       TIMESTAMP,
    reg_closes_at      TIMESTAMP,
    -- The changed fields and their previous values, for the banner.
    last_change        TEXT CHECK (last_change IS NULL OR json_valid(last_change)),
    hidden_at          TIMESTAMP,
    published_at       TIMESTAMP,
    created_by         TEXT REFERENCES users (id) ON DELETE SET NULL,
    created_at         TIMESTAMP NOT NULL,
    updated_at         TIMESTAMP NOT NULL,

    -- Derived on every save, for search. is_listed means published, not hidden and not ended.
    is_listed          BOOLEAN NOT NULL,
    first_local_date   TEXT NOT NULL,
    last_local_date    TEXT NOT NULL,
    style_mask         INTEGER NOT NULL,
    grid_cell          INTEGER NOT NULL,
    unit_x             REAL NOT NULL,
    unit_y             REAL NOT NULL,
    unit_z             REAL NOT NULL,
    search_text        TEXT NOT NULL,

    -- Last, so that reading the other columns skips its overflow pages.
    description        TEXT NOT NULL DEFAULT '',

    CHECK (end_at > start_at),
    CHECK (school_id IS NULL OR host_teacher_id IS NULL),
    CHECK (max_role_imbalance IS NULL OR role_required),
    CHECK (NOT is_listed OR (status = 'published' AND hidden_at IS NULL))
);
CREATE INDEX events_by_series ON events (series_id, start_at) WHERE series_id IS NOT NULL;
CREATE INDEX events_by_school ON events (school_id, end_at) WHERE school_id IS NOT NULL;
CREATE INDEX events_by_host_teacher ON events (host_teacher_id, end_at) WHERE host_teacher_id IS NOT NULL;
CREATE INDEX events_by_creator ON events (created_by);
CREATE INDEX events_by_cover ON events (cover_photo_id) WHERE cover_photo_id IS NOT NULL;
CREATE INDEX events_by_registration_opening ON events (reg_opens_at) WHERE reg_opens_at IS NOT NULL;
CREATE INDEX listed_events_by_start
    ON events (start_at, id, style_mask, type, level, end_at, first_local_date, last_local_date,
               unit_x, unit_y, unit_z, styles, search_text)
    WHERE is_listed = 1;
CREATE INDEX listed_events_by_cell
    ON events (grid_cell, start_at, id, style_mask, type, level, end_at, first_local_date, last_local_date,
               unit_x, unit_y, unit_z, styles, search_text)
    WHERE is_listed = 1;

-- Indexes search_text of listed events. The text is already folded, so the tokenizer only splits it.
CREATE VIRTUAL TABLE event_search USING fts5 (
    search_text,
    content = '', contentless_delete = 1, detail = none, tokenize = 'ascii', prefix = '1 2 3 4 5 6 7 8'
);

-- +goose StatementBegin
CREATE TRIGGER index_inserted_event AFTER INSERT ON events WHEN new.is_listed
BEGIN
    INSERT INTO event_search (rowid, search_text) VALUES (new.number, new.search_text);
END;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE TRIGGER index_updated_event AFTER UPDATE OF is_listed, search_text ON events
WHEN old.is_listed <> new.is_listed OR old.search_text <> new.search_text
BEGIN
    DELETE FROM event_search WHERE rowid = old.number AND old.is_listed;
    INSERT INTO event_search (rowid, search_text) SELECT new.number, new.search_text WHERE new.is_listed;
END;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE TRIGGER unindex_deleted_event AFTER DELETE ON events WHEN old.is_listed
BEGIN
    DELETE FROM event_search WHERE rowid = old.number;
END;
-- +goose StatementEnd

CREATE TABLE event_teachers (
    event_id   TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
    teacher_id TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    position   INTEGER NOT NULL,
    PRIMARY KEY (event_id, teacher_id)
) WITHOUT ROWID;
CREATE INDEX event_teachers_by_teacher ON event_teachers (teacher_id);

-- Profiles that their owner removed from an event. Only that owner can list them on it again.
CREATE TABLE event_teacher_opt_outs (
    event_id   TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
    teacher_id TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    PRIMARY KEY (event_id, teacher_id)
) WITHOUT ROWID;

-- import_key identifies one occurrence of one calendar entry, so a repeated import skips it.
CREATE TABLE imported_occurrences (
    host_id    TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    import_key TEXT NOT NULL,
    event_id   TEXT NOT NULL UNIQUE REFERENCES events (id) ON DELETE CASCADE,
    PRIMARY KEY (host_id, import_key)
) WITHOUT ROWID;

CREATE TABLE event_views (
    event_id   TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
    local_date TEXT NOT NULL,
    view_count INTEGER NOT NULL CHECK (view_count > 0),
    PRIMARY KEY (event_id, local_date)
) WITHOUT ROWID;

-- Follows, blocks and reports

CREATE TABLE event_follows (
    event_id   TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
    user_id    TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    created_at TIMESTAMP NOT NULL,
    PRIMARY KEY (event_id, user_id)
) WITHOUT ROWID;
CREATE INDEX event_follows_by_user ON event_follows (user_id);

CREATE TABLE profile_follows (
    profile_id TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    user_id    TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    created_at TIMESTAMP NOT NULL,
    PRIMARY KEY (profile_id, user_id)
) WITHOUT ROWID;
CREATE INDEX profile_follows_by_user ON profile_follows (user_id);

CREATE TABLE profile_blocks (
    user_id    TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    profile_id TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    created_at TIMESTAMP NOT NULL,
    PRIMARY KEY (user_id, profile_id)
) WITHOUT ROWID;
CREATE INDEX profile_blocks_by_profile ON profile_blocks (profile_id);

CREATE TABLE reports (
    id          TEXT NOT NULL PRIMARY KEY,
    reporter_id TEXT REFERENCES users (id) ON DELETE SET NULL,
    target_type TEXT NOT NULL CHECK (target_type IN ('event', 'school', 'teacher')),
    target_id   TEXT NOT NULL,
    reason      TEXT NOT NULL CHECK (reason IN ('spam', 'misleading', 'offensive', 'impersonation', 'other')),
    comment     TEXT NOT NULL DEFAULT '',
    created_at  TIMESTAMP NOT NULL,
    resolved_at TIMESTAMP
);
CREATE INDEX reports_by_reporter ON reports (reporter_id);

CREATE TABLE calendar_subscriptions (
    user_id    TEXT PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
    token      TEXT NOT NULL UNIQUE,
    created_at TIMESTAMP NOT NULL
) WITHOUT ROWID;

-- Registrations

CREATE TABLE registrations (
    -- The waitlist order.
    sequence      INTEGER PRIMARY KEY,
    id            TEXT NOT NULL UNIQUE,
    event_id      TEXT NOT NULL REFERENCES events (id),
    user_id       TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    status        TEXT NOT NULL
                  CHECK (status IN ('confirmed', 'waitlisted', 'cancelled_by_user', 'cancelled_by_organizer')),
    attendee_name TEXT NOT NULL,
    partner_name  TEXT,
    dance_role    TEXT NOT NULL CHECK (dance_role IN ('leader', 'follower', 'none')),
    consented_at  TIMESTAMP NOT NULL,
    confirmed_at  TIMESTAMP,
    checked_in_at TIMESTAMP,
    created_at    TIMESTAMP NOT NULL,
    CHECK (status <> 'confirmed' OR confirmed_at IS NOT NULL)
);
CREATE UNIQUE INDEX one_active_registration ON registrations (event_id, user_id)
    WHERE status IN ('confirmed', 'waitlisted');
CREATE INDEX registrations_by_event ON registrations (event_id, status);
CREATE INDEX registrations_by_confirmation ON registrations (event_id, confirmed_at) WHERE status = 'confirmed';
CREATE INDEX registrations_by_user ON registrations (user_id, event_id);

-- One row per event, written only by the triggers below.
-- leader_count and follower_count count confirmed registrations.
CREATE TABLE registration_counts (
    event_id        TEXT PRIMARY KEY REFERENCES events (id) ON DELETE CASCADE,
    confirmed_count INTEGER NOT NULL DEFAULT 0,
    leader_count    INTEGER NOT NULL DEFAULT 0,
    follower_count  INTEGER NOT NULL DEFAULT 0,
    waitlist_count  INTEGER NOT NULL DEFAULT 0
) WITHOUT ROWID;

-- +goose StatementBegin
CREATE TRIGGER create_registration_counts AFTER INSERT ON events
BEGIN
    INSERT INTO registration_counts (event_id) VALUES (new.id);
END;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE TRIGGER count_inserted_registration AFTER INSERT ON registrations
BEGIN
    UPDATE registration_counts SET
        confirmed_count = confirmed_count + (new.status = 'confirmed'),
        leader_count = leader_count + (new.status = 'confirmed' AND new.dance_role = 'leader'),
        follower_count = follower_count + (new.status = 'confirmed' AND new.dance_role = 'follower'),
        waitlist_count = waitlist_count + (new.status = 'waitlisted')
    WHERE event_id = new.event_id;
END;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE TRIGGER count_updated_registration AFTER UPDATE OF status, dance_role ON registrations
BEGIN
    UPDATE registration_counts SET
        confirmed_count = confirmed_count + (new.status = 'confirmed') - (old.status = 'confirmed'),
        leader_count = leader_count + (new.status = 'confirmed' AND new.dance_role = 'leader')
                                    - (old.status = 'confirmed' AND old.dance_role = 'leader'),
        follower_count = follower_count + (new.status = 'confirmed' AND new.dance_role = 'follower')
                                        - (old.status = 'confirmed' AND old.dance_role = 'follower'),
        waitlist_count = waitlist_count + (new.status = 'waitlisted') - (old.status = 'waitlisted')
    WHERE event_id = new.event_id;
END;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE TRIGGER count_deleted_registration AFTER DELETE ON registrations
BEGIN
    UPDATE registration_counts SET
        confirmed_count = confirmed_count - (old.status = 'confirmed'),
        leader_count = leader_count - (old.status = 'confirmed' AND old.dance_role = 'leader'),
        follower_count = follower_count - (old.status = 'confirmed' AND old.dance_role = 'follower'),
        waitlist_count = waitlist_count - (old.status = 'waitlisted')
    WHERE event_id = old.event_id;
END;
-- +goose StatementEnd

-- Notifications

CREATE TABLE notifications (
    -- AUTOINCREMENT, because clients remember the highest sequence that they have shown.
    sequence   INTEGER PRIMARY KEY AUTOINCREMENT,
    id         TEXT NOT NULL UNIQUE,
    kind       TEXT NOT NULL
               CHECK (kind IN ('event_changed', 'event_cancelled', 'new_event', 'organizer_message', 'promoted',
                               'registration_cancelled', 'school_invite', 'teacher_listed', 'event_reminder',
                               'registration_opened')),
    event_id   TEXT REFERENCES events (id) ON DELETE CASCADE,
    school_id  TEXT REFERENCES profiles (id) ON DELETE CASCADE,
    actor_id   TEXT REFERENCES users (id) ON DELETE SET NULL,
    parameters TEXT NOT NULL CHECK (json_valid(parameters)),
    created_at TIMESTAMP NOT NULL
);
CREATE INDEX notifications_by_event ON notifications (event_id) WHERE event_id IS NOT NULL;
CREATE INDEX notifications_by_school ON notifications (school_id) WHERE school_id IS NOT NULL;
CREATE INDEX notifications_by_actor ON notifications (actor_id) WHERE actor_id IS NOT NULL;

CREATE TABLE notification_recipients (
    user_id               TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    notification_sequence INTEGER NOT NULL REFERENCES notifications (sequence) ON DELETE CASCADE,
    read_at               TIMESTAMP,
    PRIMARY KEY (user_id, notification_sequence)
) WITHOUT ROWID;
CREATE INDEX recipients_by_notification ON notification_recipients (notification_sequence);

-- The recipient is a user, or an address and language for an invitee without an account.
CREATE TABLE mail_outbox (
    id                    INTEGER PRIMARY KEY AUTOINCREMENT,
    notification_sequence INTEGER NOT NULL REFERENCES notifications (sequence) ON DELETE CASCADE,
    user_id               TEXT REFERENCES users (id) ON DELETE CASCADE,
    email                 TEXT,
    language              TEXT CHECK (language IN ('en', 'sl')),
    attempt_count         INTEGER NOT NULL DEFAULT 0,
    next_attempt_at       TIMESTAMP NOT NULL,
    CHECK ((user_id IS NULL) = (email IS NOT NULL AND language IS NOT NULL))
);
CREATE INDEX mail_outbox_by_next_attempt ON mail_outbox (next_attempt_at);

-- Notices that a scheduled job has sent. reference_time is the start or opening time that
-- the notice announced, so an event that moves can get another.
CREATE TABLE sent_notices (
    event_id       TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
    kind           TEXT NOT NULL CHECK (kind IN ('event_reminder', 'registration_opened')),
    reference_time TIMESTAMP NOT NULL,
    PRIMARY KEY (event_id, kind, reference_time)
) WITHOUT ROWID;
