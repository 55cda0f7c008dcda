package event

import (
	"context"
	"fmt"
	"time"

	"korak/server/internal/auth"
	"korak/server/internal/database"
	"korak/server/internal/geo"
	"korak/server/internal/localtime"
)

const (
	savedColumns = `
		series_id, title, type, level, styles, venue, address, city, lat, lng, has_pin,
		school_id, host_teacher_id, description, price_text,
		cover_photo_id, website_url, capacity, max_role_imbalance,
		role_required, registration_open, time_zone, start_at, end_at, reg_opens_at, reg_closes_at, last_change,
		first_local_date, last_local_date, style_mask, grid_cell, unit_x, unit_y, unit_z, search_text, updated_at`
	savedValues = `
		nullif(:series_id, ''), :title, :type, :level, :styles, :venue, :address, :city, :lat, :lng, :has_pin,
		nullif(:school_id, ''), nullif(:host_teacher_id, ''), :description, :price_text,
		nullif(:cover_photo_id, ''), nullif(:website_url, ''), nullif(:capacity, 0), nullif(:max_role_imbalance, 0),
		:role_required, :registration_open, :time_zone, :start_at, :end_at, :reg_opens_at, :reg_closes_at, :last_change,
		:first_local_date, :last_local_date, :style_mask, :grid_cell, :unit.x, :unit.y, :unit.z, :search_text, :now`

	insertDraftStatement = `
		INSERT INTO events (id, status, is_listed, created_by, created_at, ` + savedColumns + `)
		VALUES (:id, 'draft', 0, :user_id, :now, ` + savedValues + `)`
	updateStatement = `UPDATE events SET version = version + 1, (` + savedColumns + `) = (` + savedValues + `) WHERE id = :id`
)

// savedRow holds the parameters of savedValues.
type savedRow struct {
	record
	FirstLocalDate string
	LastLocalDate  string
	StyleMask      int64
	GridCell       int
	Unit           geo.Vector
	SearchText     string
	UserID         string
	Now            time.Time
}

// saveRecord runs insertDraftStatement or updateStatement with the derived columns, and stores the teachers.
func saveRecord(ctx context.Context, tx *database.Tx, statement string, event record) error {
	point := geo.Point{Lat: event.Lat, Lng: event.Lng}
	row := savedRow{
		record:    event,
		StyleMask: event.Styles.Mask(),
		GridCell:  point.GridCell(),
		Unit:      point.UnitVector(),
		UserID:    auth.GetUserID(ctx),
		Now:       tx.Now(),
	}
	zone, err := localtime.LoadZone(event.TimeZone)
	if err != nil {
		return err
	}
	row.FirstLocalDate, row.LastLocalDate = localtime.GetDateRange(event.StartAt, event.EndAt, zone)
	if row.SearchText, err = buildSearchText(ctx, tx, event.content); err != nil {
		return err
	}
	if err := tx.ExecNamed(ctx, statement, row); err != nil {
		return fmt.Errorf("save event %s: %w", event.ID, err)
	}
	return saveTeachers(ctx, tx, event)
}
