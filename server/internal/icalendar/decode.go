package icalendar

import (
	"cmp"
	"io"
	"iter"
	"slices"
	"time"

	ics "github.com/arran4/golang-ical"

	"korak/server/api"
)

// DecodeOptions selects the occurrences that Decode returns.
type DecodeOptions struct {
	// VenueZone is the zone of floating and all-day times.
	VenueZone *time.Location
	// An occurrence must end after From and start before Until.
	From  time.Time
	Until time.Time
	// MaxOccurrenceCount truncates a series.
	MaxOccurrenceCount int
	// MaxDuration skips an entry with a longer occurrence.
	MaxDuration time.Duration
}

// Entry is an event, or the occurrences of a series that share their text.
type Entry struct {
	Text
	// SkipReason is set for an entry that cannot be imported. Such an entry has only a title.
	SkipReason     api.ImportSkipReason
	Occurrences    []Occurrence
	HasUnknownZone bool
	// IsTruncated is true when the series continues after its last returned occurrence.
	IsTruncated bool
}

// Occurrence is one date of an Entry.
type Occurrence struct {
	// Key is the same in every export of the calendar, also after the occurrence has moved.
	Key     string
	StartAt time.Time
	EndAt   time.Time
}

type decoder struct {
	DecodeOptions
	timeParser
	isCancellation bool
}

type selectedInstance struct {
	instance
	Occurrence
}

// Decode parses a file and returns its entries in order. Each series is expanded only when the
// iteration reaches it, so a caller that stops at a limit does not pay for the rest.
func Decode(file io.Reader, options DecodeOptions) (iter.Seq[Entry], error) {
	calendar, err := parseCalendar(file)
	if err != nil {
		return nil, err
	}
	d := decoder{
		DecodeOptions:  options,
		timeParser:     newTimeParser(calendar, options.VenueZone),
		isCancellation: normalizeKeyword(getCalendarValue(calendar, ics.PropertyMethod)) == string(ics.MethodCancel),
	}
	return func(yield func(Entry) bool) {
		for _, source := range groupComponents(calendar.Events()) {
			for _, entry := range d.decodeGroup(source) {
				if !yield(entry) {
					return
				}
			}
		}
	}, nil
}

func (d decoder) decodeGroup(source group) []Entry {
	var text Text
	if source.master != nil {
		text = readText(source.master, Text{})
	}
	expanded, err := d.expandGroup(source, text)
	if err != nil {
		return []Entry{buildSkippedEntry(text, err)}
	}
	selected, isTruncated := d.selectInstances(source, expanded.instances)
	if len(selected) > 0 {
		return append(d.buildEntries(selected, isTruncated), expanded.skippedOverrides...)
	}

	text = readText(source.getMainComponent(), Text{})
	switch {
	case isTruncated:
		return append(expanded.skippedOverrides, buildSkippedEntry(text, errTooFarAhead))
	case len(expanded.instances) == 0 && len(expanded.skippedOverrides) > 0:
		return expanded.skippedOverrides
	default:
		return append(expanded.skippedOverrides, buildSkippedEntry(text, errPast))
	}
}

// selectInstances returns the instances that the options ask for, by start, and whether later ones exist.
func (d decoder) selectInstances(source group, instances map[time.Time]instance) (selected []selectedInstance, isTruncated bool) {
	keys := newKeyBuilder(source, instances)
	for originalStart, candidate := range instances {
		startAt, endAt := candidate.resolveInstants()
		if !startAt.Before(d.Until) {
			isTruncated = true
		} else if endAt.After(d.From) {
			occurrence := Occurrence{Key: keys.buildKey(originalStart), StartAt: startAt, EndAt: endAt}
			selected = append(selected, selectedInstance{instance: candidate, Occurrence: occurrence})
		}
	}
	slices.SortFunc(selected, func(a, b selectedInstance) int {
		return cmp.Or(a.StartAt.Compare(b.StartAt), cmp.Compare(a.Key, b.Key))
	})
	if len(selected) > d.MaxOccurrenceCount {
		return selected[:d.MaxOccurrenceCount], true
	}
	return selected, isTruncated
}

// buildEntries returns one entry per distinct text, so that an override keeps its own wording.
func (d decoder) buildEntries(selected []selectedInstance, isTruncated bool) []Entry {
	var entries []Entry
	for position, current := range selected {
		index := slices.IndexFunc(entries, func(entry Entry) bool { return entry.Text == *current.text })
		if index < 0 {
			index, entries = len(entries), append(entries, Entry{Text: *current.text})
		}
		entry := &entries[index]
		entry.Occurrences = append(entry.Occurrences, current.Occurrence)
		entry.HasUnknownZone = entry.HasUnknownZone || current.start.hasUnknownZone
		entry.IsTruncated = isTruncated && position == len(selected)-1
	}
	for index, entry := range entries {
		entries[index] = d.validateEntry(entry)
	}
	return entries
}

// validateEntry returns the entry with plain text, or the skipped entry that replaces it.
func (d decoder) validateEntry(entry Entry) Entry {
	for _, occurrence := range entry.Occurrences {
		if occurrence.EndAt.Sub(occurrence.StartAt) > d.MaxDuration {
			return buildSkippedEntry(entry.Text, errDurationTooLong)
		}
	}
	plainText, err := entry.convertToPlainText()
	if err != nil {
		return buildSkippedEntry(entry.Text, err)
	}
	entry.Text = plainText
	return entry
}
