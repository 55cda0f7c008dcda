// Package icalendar converts between iCalendar files (RFC 5545) and plain values.
package icalendar

import (
	"bytes"
	"fmt"
	"strings"
	"time"
	"unicode"

	ics "github.com/arran4/golang-ical"

	"korak/server/internal/geo"
	"korak/server/internal/localtime"
)

const refreshInterval = "PT1H"

// Status tells a calendar app how to show an entry.
type Status = ics.ObjectStatus

// The statuses of a FeedEntry.
const (
	StatusConfirmed = ics.ObjectStatusConfirmed
	StatusTentative = ics.ObjectStatusTentative
	StatusCancelled = ics.ObjectStatusCancelled
)

// Feed is the content of an exported file.
type Feed struct {
	// Name is empty for a download, because Outlook opens a named file as a separate calendar.
	Name    string
	Entries []FeedEntry
}

// FeedEntry is one exported event. It replaces an entry with the same UID and a lower Sequence.
type FeedEntry struct {
	UID         string
	Sequence    int
	Status      Status
	Title       string
	Description string
	Location    string
	Position    *geo.Point
	URL         string
	StartAt     time.Time
	EndAt       time.Time
	Zone        *time.Location
	UpdatedAt   time.Time
}

// Encode returns the content of the file.
func (f Feed) Encode() (*bytes.Buffer, error) {
	calendar := ics.NewCalendar()
	calendar.SetProductId("-//Korak//Korak//EN")
	calendar.SetMethod(ics.MethodPublish)
	if f.Name != "" {
		calendar.SetName(removeControlCharacters(f.Name))
		calendar.SetRefreshInterval(refreshInterval)
		calendar.SetXPublishedTTL(refreshInterval)
	}
	for _, entry := range f.Entries {
		calendar.AddVEvent(entry.buildComponent())
	}
	// RFC 5545 requires at least one component.
	if len(f.Entries) == 0 {
		addUTCZone(calendar)
	}
	var content bytes.Buffer
	if err := calendar.SerializeTo(&content, ics.WithNewLineWindows); err != nil {
		return nil, fmt.Errorf("encode calendar: %w", err)
	}
	return &content, nil
}

func addUTCZone(calendar *ics.Calendar) {
	standardTime := calendar.AddTimezone("UTC").AddStandard()
	standardTime.SetProperty(ics.ComponentPropertyDtStart, "19700101T000000")
	standardTime.SetProperty(ics.ComponentProperty(ics.PropertyTzoffsetfrom), "+0000")
	standardTime.SetProperty(ics.ComponentProperty(ics.PropertyTzoffsetto), "+0000")
}

func (e FeedEntry) buildComponent() *ics.VEvent {
	event := ics.NewEvent(e.UID)
	event.SetSequence(e.Sequence)
	event.SetStatus(e.Status)
	event.SetDtStampTime(e.UpdatedAt)
	event.SetSummary(removeControlCharacters(e.Title))
	event.SetLocation(removeControlCharacters(e.Location))
	event.SetURL(e.URL)
	if e.Description != "" {
		event.SetDescription(removeControlCharacters(e.Description))
	}
	if e.Position != nil {
		event.SetGeo(fmt.Sprintf("%.6f", e.Position.Lat), fmt.Sprintf("%.6f", e.Position.Lng))
	}
	start, end := localtime.GetWallClock(e.StartAt, e.Zone), localtime.GetWallClock(e.EndAt, e.Zone)
	if start.Equal(localtime.GetDate(start)) && end.Equal(localtime.GetDate(end)) {
		event.SetAllDayStartAt(start)
		event.SetAllDayEndAt(end)
	} else {
		event.SetStartAt(e.StartAt)
		event.SetEndAt(e.EndAt)
	}
	return event
}

// removeControlCharacters keeps line feeds and tabs, the only ones that a text value can hold.
func removeControlCharacters(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsControl(character) && character != '\n' && character != '\t' {
			return -1
		}
		return character
	}, text)
}
