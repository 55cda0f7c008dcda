package calendar

import (
	"bytes"
	"context"
	"slices"
	"time"
	"unicode/utf8"

	"korak/server/api"
	"korak/server/internal/apperror"
	"korak/server/internal/event"
	"korak/server/internal/icalendar"
	"korak/server/internal/localtime"
)

const (
	maxItemCount     = 500
	importMonthCount = 12
	decodeTimeout    = 10 * time.Second
)

// importPlan is what an import will create and what it leaves out.
type importPlan struct {
	items          []importItem
	skippedEntries []api.SkippedEntry
}

// planImport decodes the file outside any transaction, so that it never holds the writer.
func (h *Handler) planImport(ctx context.Context, file []byte, defaults importDefaults) (importPlan, error) {
	h.decodeMutex.Lock()
	defer h.decodeMutex.Unlock()
	ctx, cancel := context.WithTimeout(ctx, decodeTimeout)
	defer cancel()

	importedKeys, err := loadImportedKeys(ctx, h.DB, defaults.hostID)
	if err != nil {
		return importPlan{}, err
	}
	now := h.DB.Now()
	entries, err := icalendar.Decode(bytes.NewReader(file), icalendar.DecodeOptions{
		VenueZone: defaults.zone, From: now, Until: now.AddDate(0, importMonthCount, 0),
		MaxOccurrenceCount: event.MaxOccurrenceCount, MaxDuration: event.MaxDurationDays * localtime.Day,
	})
	if err != nil {
		return importPlan{}, apperror.BadRequest(api.ErrorCodeInvalidCalendar, "%.300s", err)
	}

	plan := importPlan{skippedEntries: []api.SkippedEntry{}}
	for entry := range entries {
		switch item := buildItem(entry, defaults); {
		case entry.SkipReason != "":
			plan.skipItem(item, entry.SkipReason)
		case utf8.RuneCountInString(item.input.Title) < event.MinTitleLength:
			plan.skipItem(item, api.ImportSkipReasonInvalidTitle)
		default:
			plan.addNewOccurrences(item, importedKeys)
		}
		if len(plan.items) > maxItemCount {
			return importPlan{}, apperror.BadRequest(api.ErrorCodeTooManyEntries,
				"the calendar has more than %d upcoming events or series", maxItemCount).WithDetails(api.ErrorDetails{Limit: new(maxItemCount)})
		}
		if ctx.Err() != nil {
			return importPlan{}, apperror.BadRequest(api.ErrorCodeInvalidCalendar, "expanding the recurrence rules takes more than %s", decodeTimeout)
		}
	}
	slices.SortStableFunc(plan.items, func(a, b importItem) int { return a.occurrences[0].StartAt.Compare(b.occurrences[0].StartAt) })
	return plan, nil
}

func (p *importPlan) skipItem(item importItem, reason api.ImportSkipReason) {
	p.skippedEntries = append(p.skippedEntries, api.SkippedEntry{Title: item.input.Title, Reason: reason})
}

// addNewOccurrences adds the item without the occurrences in importedKeys, and adds the rest to that set.
func (p *importPlan) addNewOccurrences(item importItem, importedKeys map[string]bool) {
	item.occurrences = slices.DeleteFunc(item.occurrences, func(occurrence icalendar.Occurrence) bool { return importedKeys[occurrence.Key] })
	if len(item.occurrences) == 0 {
		p.skipItem(item, api.ImportSkipReasonAlreadyImported)
		return
	}
	for _, occurrence := range item.occurrences {
		importedKeys[occurrence.Key] = true
	}
	p.items = append(p.items, item)
}

func (p *importPlan) buildPreview(defaults importDefaults) api.CalendarImport {
	items := make([]api.ImportItem, len(p.items))
	for index, item := range p.items {
		items[index] = item.buildPreview(defaults)
	}
	return api.CalendarImport{Items: items, SkippedEntries: p.skippedEntries}
}
