package icalendar

import (
	"errors"
	"fmt"

	ics "github.com/arran4/golang-ical"

	"korak/server/api"
)

// maxSkippedTitleLength bounds the work for many overrides that inherit one huge title.
const maxSkippedTitleLength = 200

// skipError is the reason why one entry is left out. It never fails the file.
type skipError api.ImportSkipReason

func (e skipError) Error() string { return "entry skipped: " + string(e) }

const (
	errCancelled         = skipError(api.ImportSkipReasonCancelled)
	errPrivate           = skipError(api.ImportSkipReasonPrivate)
	errPast              = skipError(api.ImportSkipReasonPast)
	errTooFarAhead       = skipError(api.ImportSkipReasonTooFarAhead)
	errInvalidTime       = skipError(api.ImportSkipReasonInvalidTime)
	errInvalidRecurrence = skipError(api.ImportSkipReasonInvalidRecurrence)
	errInvalidText       = skipError(api.ImportSkipReasonInvalidText)
	errDurationTooLong   = skipError(api.ImportSkipReasonDurationTooLong)
	errRepeatsTooOften   = skipError(api.ImportSkipReasonRepeatsTooOften)
)

func buildSkippedEntry(text Text, err error) Entry {
	reason, _ := errors.AsType[skipError](err)
	title := cleanTitle(fmt.Sprintf("%.*s", maxSkippedTitleLength, text.Title))
	return Entry{Text: Text{Title: title}, SkipReason: api.ImportSkipReason(reason)}
}

// checkPublishable refuses a component that its owner has cancelled or marked as not public.
func (d decoder) checkPublishable(component *ics.VEvent) error {
	if d.isCancellation || normalizeKeyword(getValue(component, ics.ComponentPropertyStatus)) == string(StatusCancelled) {
		return errCancelled
	}
	switch ics.Classification(normalizeKeyword(getValue(component, ics.ComponentPropertyClass))) {
	case ics.ClassificationPrivate, ics.ClassificationConfidential:
		return errPrivate
	default:
		return nil
	}
}
