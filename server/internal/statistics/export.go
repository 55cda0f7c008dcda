package statistics

import (
	"context"
	"strconv"

	"korak/server/api"
	"korak/server/internal/auth"
	"korak/server/internal/csvexport"
	"korak/server/internal/optional"
	"korak/server/internal/translation"
)

var statusMessageIDs = map[api.EventStatus]string{
	api.EventStatusPublished: "statisticsPublished",
	api.EventStatusCancelled: "statisticsCancelled",
}

// ExportStatistics returns one CSV row for each event. A row of totals would break sorting and
// summing in a spreadsheet, so there is none.
func (h *Handler) ExportStatistics(ctx context.Context, request api.ExportStatisticsRequestObject) (api.ExportStatisticsResponseObject, error) {
	params := request.Params
	filter, err := checkFilter(params.StartDate, params.EndDate, params.ProfileID)
	if err != nil {
		return nil, err
	}
	events, err := h.loadEventFigures(ctx, filter)
	if err != nil {
		return nil, err
	}
	translator := translation.NewTranslator(auth.GetCaller(ctx).Language)
	content, err := buildTable(events, translator).Encode()
	if err != nil {
		return nil, err
	}
	disposition := csvexport.BuildContentDisposition(
		translator.RenderMessage("statisticsFileName", nil), optional.GetOrZero(params.StartDate), optional.GetOrZero(params.EndDate))
	return api.ExportStatistics200TextCsvCharsetUTF8Response{
		Body:          content,
		ContentLength: int64(content.Len()),
		Headers:       api.ExportStatistics200ResponseHeaders{ContentDisposition: disposition},
	}, nil
}

func buildTable(events []eventFigures, translator translation.Translator) *csvexport.Table {
	table := csvexport.NewTable(translator,
		"statisticsEvent", "statisticsStart", "statisticsStatus", "statisticsViews", "statisticsFollows",
		"statisticsRegistrations", "statisticsWaitlist", "statisticsCapacity", "statisticsFillRate")
	for _, event := range events {
		table.AddRow(
			event.Title,
			csvexport.FormatTime(&event.StartAt, event.StartAt.Location()),
			translator.RenderMessage(statusMessageIDs[event.Status], nil),
			strconv.Itoa(event.ViewCount),
			strconv.Itoa(event.FollowCount),
			strconv.Itoa(event.RegistrationCount),
			strconv.Itoa(event.WaitlistCount),
			formatOptionalNumber(event.Capacity),
			formatOptionalNumber(event.FillRate),
		)
	}
	return table
}

func formatOptionalNumber(number *int) string {
	if number == nil {
		return ""
	}
	return strconv.Itoa(*number)
}
