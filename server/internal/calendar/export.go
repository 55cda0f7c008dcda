package calendar

import (
	"bytes"
	"context"
	"database/sql"
	"errors"
	"fmt"

	"korak/server/api"
	"korak/server/internal/apperror"
)

const contentDisposition = `attachment; filename="korak.ics"`

// ExportEventCalendar returns one published or cancelled event.
func (h *Handler) ExportEventCalendar(ctx context.Context, request api.ExportEventCalendarRequestObject) (api.ExportEventCalendarResponseObject, error) {
	rows, err := h.loadPublicEvents(ctx, `id = ?`, request.ID)
	if err != nil {
		return nil, err
	}
	if len(rows) == 0 {
		return nil, apperror.NotFound("event", request.ID)
	}
	content, err := encodeFeed("", h.PublicURL, rows)
	return api.ExportEventCalendar200TextCalendarCharsetUTF8Response{
		Body: content, Headers: api.ExportEventCalendar200ResponseHeaders{ContentDisposition: contentDisposition},
	}, err
}

// ExportSchoolCalendar returns the feed of the events that a school hosts.
func (h *Handler) ExportSchoolCalendar(ctx context.Context, request api.ExportSchoolCalendarRequestObject) (api.ExportSchoolCalendarResponseObject, error) {
	content, err := h.encodeProfileFeed(ctx, api.ProfileKindSchool, request.ID)
	return api.ExportSchoolCalendar200TextCalendarCharsetUTF8Response{
		Body: content, Headers: api.ExportSchoolCalendar200ResponseHeaders{ContentDisposition: contentDisposition},
	}, err
}

// ExportTeacherCalendar returns the feed of the events that list a teacher.
func (h *Handler) ExportTeacherCalendar(ctx context.Context, request api.ExportTeacherCalendarRequestObject) (api.ExportTeacherCalendarResponseObject, error) {
	content, err := h.encodeProfileFeed(ctx, api.ProfileKindTeacher, request.ID)
	return api.ExportTeacherCalendar200TextCalendarCharsetUTF8Response{
		Body: content, Headers: api.ExportTeacherCalendar200ResponseHeaders{ContentDisposition: contentDisposition},
	}, err
}

func (h *Handler) encodeProfileFeed(ctx context.Context, kind api.ProfileKind, profileID string) (*bytes.Buffer, error) {
	var name string
	err := h.DB.Get(ctx, &name, `SELECT name FROM profiles WHERE id = ? AND kind = ? AND hidden_at IS NULL`, profileID, kind)
	if errors.Is(err, sql.ErrNoRows) {
		return nil, apperror.NotFound(string(kind), profileID)
	}
	if err != nil {
		return nil, fmt.Errorf("load %s %s: %w", kind, profileID, err)
	}
	rows, err := h.loadPublicEvents(ctx,
		`(school_id = :profile_id OR id IN (SELECT event_id FROM event_teachers WHERE teacher_id = :profile_id))`+feedRange,
		sql.Named("profile_id", profileID), h.bindFeedStart())
	if err != nil {
		return nil, err
	}
	return encodeFeed(name, h.PublicURL, rows)
}
