package search_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"korak/server/test/apitest"
)

func TestTextMatchesAsPeopleTypeIt(t *testing.T) {
	organizer, guest := startServer(t)
	for title, texts := range map[string][]string{
		"Plesna šola Črnomelj": {"sola", "crnomelj", "ČRNO ples"},
		"Đorđe":                {"dorde", "djordje", "đorđe"},
		"Cha cha cha":          {"cha-cha"},
		"Rock ’n’ roll":        {"rock'n'roll"},
		"100% fun":             {"100%", `"fun`},
		"Lead OR follow":       {"OR"},
	} {
		event := organizer.PublishEvent(apitest.WithTitle(title))
		for _, text := range texts {
			assert.Equal(t, []string{event.ID}, guest.SearchEventIDs("q="+url.QueryEscape(text)), "q %q", text)
		}
	}
}

func TestTextWithoutWordsFiltersNothing(t *testing.T) {
	organizer, guest := startServer(t)
	event := organizer.PublishEvent()

	assert.Equal(t, []string{event.ID}, guest.SearchEventIDs("q="+url.QueryEscape(`"`)))
}

func TestTextDoesNotMatchInsideWord(t *testing.T) {
	organizer, guest := startServer(t)
	organizer.PublishEvent(apitest.WithTitle("Milonga"))

	assert.Empty(t, guest.SearchEventIDs("q=longa"))
}

func TestTextRequiresEveryWord(t *testing.T) {
	organizer, guest := startServer(t)
	organizer.PublishEvent(apitest.WithTitle("Winter milonga"))

	assert.Empty(t, guest.SearchEventIDs("q=summer+milonga"))
}

func TestTextCoversVenueCityHostTeachersAndStyleNames(t *testing.T) {
	organizer, guest := startServer(t)
	organizer.PublishEvent()
	event := organizer.PublishEvent(
		apitest.WithVenue("Taverna"), apitest.WithLocation("Koper", 45.547, 13.729), apitest.WithStyles("ballroom"),
		apitest.WithSchool(organizer.CreateSchool(apitest.WithName("Obala")).ID),
		apitest.WithTeachers(organizer.CreateTeacher(apitest.WithName("Žiga Čuš")).ID),
	)

	for _, text := range []string{"taverna", "koper", "obala", "ziga", "ballroom", "druzabni"} {
		assert.Equal(t, []string{event.ID}, guest.SearchEventIDs("q="+text), "q %q", text)
	}
}

func TestTextWithOver300MatchesListsAllOfThem(t *testing.T) {
	organizer, guest := startServer(t)
	organizer.PublishEvent(apitest.WithTitle("Neomilonga"))
	for range 6 {
		organizer.PublishEvent(apitest.WithTitle("Milonga"), apitest.WithWeeklyOccurrences(52))
	}

	assert.Len(t, guest.SearchEventIDs("q=milong&page=16"), 6*52-15*20)
}

func TestTextComparesWordsPastTheIndexedPrefix(t *testing.T) {
	organizer, guest := startServer(t)
	organizer.PublishEvent(apitest.WithTitle("Танцевальный"))
	event := organizer.PublishEvent(apitest.WithTitle("Танцевальная"))

	assert.Equal(t, []string{event.ID}, guest.SearchEventIDs("q="+url.QueryEscape("танцевальна")))
}
