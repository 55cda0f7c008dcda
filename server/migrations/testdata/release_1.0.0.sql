-- Invented data of release 1.0.0, with a row in every table of schema version 1.
-- Triggers fill registration_counts and event_search.

INSERT INTO users (id, email, display_name, language, notify_changes, notify_new_events, notify_by_email, suspended_at, created_at) VALUES
    ('496e1a29-2003-41ae-b76e-541499433ce4', 'tilen@example.org', 'Tilen Kos', 'en', 1, 1, 1, NULL, 1799654400025098),
    ('9eb7ab61-ea8c-4262-a9b5-5fd7465cd652', 'ana@example.org', 'Ana Novak', 'en', 1, 1, 1, NULL, 1799654400022267),
    ('b4e2d24d-960f-4108-8a21-3450eb0439e7', 'nika@example.org', 'Nika Zupan', 'en', 1, 1, 1, NULL, 1799654400011969);

INSERT INTO sign_in_codes (email, code_hash, language, attempt_count, expires_at) VALUES
    ('eva@example.org', X'e81f8230d364adaed7b524932d21dcc84d28fcf86fed7b22a2099453e034992b', 'en', 0, 1799655000432979);

INSERT INTO sessions (id, user_id, created_at, expires_at) VALUES
    ('762cc743-0ffd-4030-af0f-ef48ef6de9c7', '496e1a29-2003-41ae-b76e-541499433ce4', 1799654400025098, 1815206400025098),
    ('c3be1dff-d484-4971-827d-ce3df7b9e51e', '9eb7ab61-ea8c-4262-a9b5-5fd7465cd652', 1799654400022267, 1815206400022267),
    ('c656809f-0c96-4e1b-a51c-6a8f48f3e0ff', 'b4e2d24d-960f-4108-8a21-3450eb0439e7', 1799654400011969, 1815206400011969);

INSERT INTO push_tokens (token, session_id, created_at) VALUES
    ('push-token', 'c3be1dff-d484-4971-827d-ce3df7b9e51e', 1799654400398669);

INSERT INTO rate_limit_entries (action, subject, created_at) VALUES
    ('photo uploads per user', 'b4e2d24d-960f-4108-8a21-3450eb0439e7', 1799654400032616),
    ('invitations per user', 'b4e2d24d-960f-4108-8a21-3450eb0439e7', 1799654400327950),
    ('publish actions per user', 'b4e2d24d-960f-4108-8a21-3450eb0439e7', 1799654400357210),
    ('reports per user', '9eb7ab61-ea8c-4262-a9b5-5fd7465cd652', 1799654400391120),
    ('hourly sign-in codes per address and IP', 'eva@example.org 127.0.0.1', 1799654400431448),
    ('daily sign-in codes per address and IP', 'eva@example.org 127.0.0.1', 1799654400431448),
    ('sign-in codes per address', 'eva@example.org', 1799654400431448),
    ('sign-in codes per IP', '127.0.0.1', 1799654400431448);

INSERT INTO photos (id, uploaded_by, created_at) VALUES
    ('b3e8ddc6-8de4-40c7-a154-68ba8f991f8d', 'b4e2d24d-960f-4108-8a21-3450eb0439e7', 1799654400038147);

INSERT INTO profiles (id, kind, owner_id, role, name, styles, address, city, lat, lng, has_pin, time_zone, photo_id, website_url, hidden_at, created_by, created_at, updated_at, style_mask, unit_x, unit_y, unit_z, sort_name, search_text, bio) VALUES
    ('2ea7e7e6-28a0-4797-9d3e-2b27b4aacb94', 'school', NULL, NULL, 'Plesna šola Ritem', ',salsa,', '', 'Ljubljana', 46.05, 14.5, 0, 'Europe/Ljubljana', 'b3e8ddc6-8de4-40c7-a154-68ba8f991f8d', NULL, NULL, 'b4e2d24d-960f-4108-8a21-3450eb0439e7', 1799654400050328, 1799654400050328, 1024, 0.671923858903561, 0.17377132526072703, 0.7199457301444867, 'plesna sola ritem', ' ljubljana plesna ritem salsa sola', ''),
    ('84a84056-0dc1-4707-af36-2e7ffcf943ef', 'teacher', '496e1a29-2003-41ae-b76e-541499433ce4', 'teacher', 'Tilen Kos', ',salsa,', '', 'Ljubljana', 46.05, 14.5, 0, 'Europe/Ljubljana', NULL, NULL, NULL, '496e1a29-2003-41ae-b76e-541499433ce4', 1799654400320471, 1799654400320471, 1024, 0.671923858903561, 0.17377132526072703, 0.7199457301444867, 'tilen kos', ' kos ljubljana salsa tilen', '');

INSERT INTO school_members (id, school_id, user_id, email, role, status, invited_by, created_at) VALUES
    ('ea9556d6-5a4d-4353-b3ca-2277bea7fb1c', '2ea7e7e6-28a0-4797-9d3e-2b27b4aacb94', 'b4e2d24d-960f-4108-8a21-3450eb0439e7', 'nika@example.org', 'admin', 'active', NULL, 1799654400050328),
    ('43cfe22b-8e66-4688-bfbd-b9e415cd0a39', '2ea7e7e6-28a0-4797-9d3e-2b27b4aacb94', NULL, 'eva@example.org', 'teacher', 'pending', 'b4e2d24d-960f-4108-8a21-3450eb0439e7', 1799654400327950);

INSERT INTO series (id, rule, until_date, skipped_dates, is_last_weekday) VALUES
    ('9ca42d7a-2d86-44c0-ab3b-9111357504d5', 'weekly', '2027-01-18', '[]', 0);

INSERT INTO events (number, id, series_id, status, version, title, type, level, styles, start_at, end_at, time_zone, venue, address, city, lat, lng, has_pin, school_id, host_teacher_id, price_text, cover_photo_id, website_url, capacity, role_required, max_role_imbalance, registration_open, reg_opens_at, reg_closes_at, last_change, hidden_at, published_at, created_by, created_at, updated_at, is_listed, first_local_date, last_local_date, style_mask, grid_cell, unit_x, unit_y, unit_z, search_text, description) VALUES
    (1, 'f5270a76-ac5b-4613-b7e7-3984ab21975c', '9ca42d7a-2d86-44c0-ab3b-9111357504d5', 'published', 3, 'Evening class', 'class', 'all', ',salsa,', 1799690400000000, 1799697600000000, 'Europe/Ljubljana', 'Dvorana Tivoli', '', 'Ljubljana', 46.05, 14.5, 0, '2ea7e7e6-28a0-4797-9d3e-2b27b4aacb94', NULL, '', NULL, NULL, 1, 0, NULL, 1, NULL, NULL, '{"changedAt":"2027-01-11T08:00:00.402881Z","fields":["venue"],"isLastMinute":true,"previousAddress":"","previousCity":"Ljubljana","previousEndAt":"2027-01-11T21:00:00+01:00","previousStartAt":"2027-01-11T19:00:00+01:00","previousVenue":"Dvorana Tabor"}', NULL, 1799654400357210, 'b4e2d24d-960f-4108-8a21-3450eb0439e7', 1799654400341542, 1799654400402881, 1, '2027-01-11', '2027-01-11', 1024, 196229, 0.671923858903561, 0.17377132526072703, 0.7199457301444867, ' class dvorana evening kos ljubljana plesna ritem salsa sola tilen tivoli', ''),
    (2, 'c1101b68-0005-4846-8a30-31739fd58689', '9ca42d7a-2d86-44c0-ab3b-9111357504d5', 'published', 3, 'Evening class', 'class', 'all', ',salsa,', 1800295200000000, 1800302400000000, 'Europe/Ljubljana', 'Dvorana Tabor', '', 'Ljubljana', 46.05, 14.5, 0, '2ea7e7e6-28a0-4797-9d3e-2b27b4aacb94', NULL, '', NULL, NULL, 1, 0, NULL, 1, NULL, NULL, NULL, NULL, 1799654400357210, 'b4e2d24d-960f-4108-8a21-3450eb0439e7', 1799654400341542, 1799654400424329, 1, '2027-01-18', '2027-01-18', 1024, 196229, 0.671923858903561, 0.17377132526072703, 0.7199457301444867, ' class dvorana evening ljubljana plesna ritem salsa sola tabor', '');

INSERT INTO event_teachers (event_id, teacher_id, position) VALUES
    ('f5270a76-ac5b-4613-b7e7-3984ab21975c', '84a84056-0dc1-4707-af36-2e7ffcf943ef', 0);

INSERT INTO event_teacher_opt_outs (event_id, teacher_id) VALUES
    ('c1101b68-0005-4846-8a30-31739fd58689', '84a84056-0dc1-4707-af36-2e7ffcf943ef');

INSERT INTO imported_occurrences (host_id, import_key, event_id) VALUES
    ('2ea7e7e6-28a0-4797-9d3e-2b27b4aacb94', 'import-key', 'f5270a76-ac5b-4613-b7e7-3984ab21975c');

INSERT INTO event_views (event_id, local_date, view_count) VALUES
    ('f5270a76-ac5b-4613-b7e7-3984ab21975c', '2027-01-11', 1);

INSERT INTO event_follows (event_id, user_id, created_at) VALUES
    ('f5270a76-ac5b-4613-b7e7-3984ab21975c', '9eb7ab61-ea8c-4262-a9b5-5fd7465cd652', 1799654400382950);

INSERT INTO profile_follows (profile_id, user_id, created_at) VALUES
    ('2ea7e7e6-28a0-4797-9d3e-2b27b4aacb94', '9eb7ab61-ea8c-4262-a9b5-5fd7465cd652', 1799654400386286);

INSERT INTO profile_blocks (user_id, profile_id, created_at) VALUES
    ('9eb7ab61-ea8c-4262-a9b5-5fd7465cd652', '84a84056-0dc1-4707-af36-2e7ffcf943ef', 1799654400388514);

INSERT INTO reports (id, reporter_id, target_type, target_id, reason, comment, created_at, resolved_at) VALUES
    ('bff772f3-7de7-4abc-8a96-40cc937336ed', '9eb7ab61-ea8c-4262-a9b5-5fd7465cd652', 'teacher', '84a84056-0dc1-4707-af36-2e7ffcf943ef', 'spam', '', 1799654400391120, NULL);

INSERT INTO calendar_subscriptions (user_id, token, created_at) VALUES
    ('9eb7ab61-ea8c-4262-a9b5-5fd7465cd652', 'calendar-token', 1799654400394096);

INSERT INTO registrations (sequence, id, event_id, user_id, status, attendee_name, partner_name, dance_role, consented_at, confirmed_at, checked_in_at, created_at) VALUES
    (1, '66423750-7a1a-44a8-b7c7-51bbe4bcce81', 'f5270a76-ac5b-4613-b7e7-3984ab21975c', '496e1a29-2003-41ae-b76e-541499433ce4', 'confirmed', 'Tilen Kos', NULL, 'none', 1799654400375547, 1799654400375547, NULL, 1799654400375547),
    (2, '41fabed6-99d0-4375-900e-26b8f21dc985', 'f5270a76-ac5b-4613-b7e7-3984ab21975c', '9eb7ab61-ea8c-4262-a9b5-5fd7465cd652', 'waitlisted', 'Ana Novak', NULL, 'none', 1799654400380135, NULL, NULL, 1799654400380135);

INSERT INTO notifications (sequence, id, kind, event_id, school_id, actor_id, parameters, created_at) VALUES
    (1, '1bfc9557-0420-4d9c-bc7c-09f85cf35c92', 'school_invite', NULL, '2ea7e7e6-28a0-4797-9d3e-2b27b4aacb94', 'b4e2d24d-960f-4108-8a21-3450eb0439e7', '{"title":"Plesna šola Ritem","memberRole":"teacher"}', 1799654400327950),
    (3, '58a80a57-6b02-4325-81c7-79bee9641021', 'teacher_listed', 'f5270a76-ac5b-4613-b7e7-3984ab21975c', NULL, 'b4e2d24d-960f-4108-8a21-3450eb0439e7', '{"title":"Evening class","hostName":"Plesna šola Ritem","startAt":"2027-01-11T19:00:00+01:00","endAt":"2027-01-11T21:00:00+01:00","venue":"Dvorana Tabor","city":"Ljubljana","isSeries":true,"occurrenceCount":2}', 1799654400357210),
    (5, '73c7fabd-553c-4724-a8b7-db9b7efc6c8c', 'event_changed', 'f5270a76-ac5b-4613-b7e7-3984ab21975c', NULL, 'b4e2d24d-960f-4108-8a21-3450eb0439e7', '{"title":"Evening class","hostName":"Plesna šola Ritem","startAt":"2027-01-11T19:00:00+01:00","endAt":"2027-01-11T21:00:00+01:00","venue":"Dvorana Tivoli","city":"Ljubljana","isSeries":true,"occurrenceCount":1,"change":{"changedAt":"2027-01-11T08:00:00.402881Z","fields":["venue"],"isLastMinute":true,"previousAddress":"","previousCity":"Ljubljana","previousEndAt":"2027-01-11T21:00:00+01:00","previousStartAt":"2027-01-11T19:00:00+01:00","previousVenue":"Dvorana Tabor"}}', 1799654400402881),
    (6, '1c9dfa11-34be-443e-aab0-87bec3b6bc1a', 'event_reminder', 'f5270a76-ac5b-4613-b7e7-3984ab21975c', NULL, NULL, '{"title":"Evening class","hostName":"Plesna šola Ritem","startAt":"2027-01-11T19:00:00+01:00","endAt":"2027-01-11T21:00:00+01:00","venue":"Dvorana Tivoli","city":"Ljubljana","isSeries":true,"occurrenceCount":1}', 1799654460005726);

INSERT INTO notification_recipients (user_id, notification_sequence, read_at) VALUES
    ('496e1a29-2003-41ae-b76e-541499433ce4', 3, NULL),
    ('496e1a29-2003-41ae-b76e-541499433ce4', 5, NULL),
    ('496e1a29-2003-41ae-b76e-541499433ce4', 6, NULL),
    ('9eb7ab61-ea8c-4262-a9b5-5fd7465cd652', 5, NULL);

INSERT INTO mail_outbox (id, notification_sequence, user_id, email, language, attempt_count, next_attempt_at) VALUES
    (1, 1, NULL, 'eva@example.org', 'en', 0, 1799654400327950);

INSERT INTO sent_notices (event_id, kind, reference_time) VALUES
    ('f5270a76-ac5b-4613-b7e7-3984ab21975c', 'event_reminder', 1799690400000000);
