package seed

import (
	"time"

	"korak/server/api"
)

// ljubljanaSeries has an occurrence on every day of the week.
var ljubljanaSeries = []sampleEvent{
	{
		title: "Sobotna salsa fiesta", eventType: api.EventTypeSocial, styles: []string{"salsa", "bachata"},
		host: "Casa Canela", teachers: []string{"Maja Vidmar", "Giulia Sossi"}, location: klubKotlovnica,
		start: afterWeeks{-1, time.Saturday, 21, 0}, duration: 5 * time.Hour, weekCount: 10,
		price:       "5 €",
		description: "Dve plesišči: salsa in timba v veliki dvorani, bachata v mali. Začnemo s kratko uro za začetnike.",
	},
	{
		title: "Nedeljska čajanka s plesom", eventType: api.EventTypeSocial, styles: []string{"swing", "blues"},
		host: "Studio Ritem", teachers: []string{"Žiga Pavlin"}, location: staraDvorana,
		start: afterWeeks{0, time.Sunday, 17, 0}, duration: 3 * time.Hour, weekCount: 10, rule: api.RecurrenceRuleBiweekly,
		price:       "Free",
		description: "Počasni in srednji tempi, čaj in domače pecivo. Otroci in gledalci so dobrodošli.",
	},
	{
		title: "Lindy hop za začetnike", eventType: api.EventTypeClass, level: api.EventLevelBeginner, styles: []string{"lindy-hop"},
		host: "Studio Ritem", teachers: []string{nika, tilen}, location: studioRitem,
		start: afterWeeks{0, time.Tuesday, 19, 0}, duration: 75 * time.Minute, weekCount: 10,
		price: "90 € za tečaj", capacity: 30, roleRequired: true, maxRoleImbalance: 3, attendeeCount: 18,
		description: "V desetih tednih od prvega koraka do prvega swingouta. Predznanje in soplesalec nista potrebna.\n\n" +
			"Prinesite udobne čevlje z gladkim podplatom. Tečajniki imajo prost vstop na četrtkove večere.",
	},
	{
		title: "Četrtkov swing večer", eventType: api.EventTypeSocial, styles: []string{"lindy-hop", "balboa", "swing"},
		host: "Studio Ritem", teachers: []string{"Žiga Pavlin"}, location: studioRitem,
		start: afterWeeks{0, time.Thursday, 20, 30}, duration: 3 * time.Hour, weekCount: 8,
		price: "4 €", capacity: 120, attendeeCount: 26,
		description: "Naš tedenski plesni večer. Vsak lahko povabi vsakogar, ob desetih pa skupaj zaplešemo shim sham.",
	},
	{
		title: "Kubanska salsa 2", eventType: api.EventTypeClass, level: api.EventLevelIntermediate, styles: []string{"salsa-cuban", "rueda"},
		host: "Casa Canela", teachers: []string{"Maja Vidmar"}, location: klubKotlovnica,
		start: afterWeeks{0, time.Wednesday, 19, 30}, duration: 90 * time.Minute, weekCount: 8,
		price: "11 €", capacity: 28, roleRequired: true, attendeeCount: 10,
		description: "Za vse, ki obvladate dile que no in enchuflo. Dodamo setento, sombrero in prve klice v ruedi.",
	},
	{
		title: "Tango od prvega koraka", eventType: api.EventTypeClass, level: api.EventLevelBeginner, styles: []string{"argentine-tango"},
		host: "Tango društvo Objem", teachers: []string{"Irena Lah"}, location: staraDvorana,
		start: afterWeeks{1, time.Monday, 20, 0}, duration: 90 * time.Minute, weekCount: 6,
		price: "70 € za tečaj", capacity: 16, roleRequired: true, attendeeCount: 7,
		description: "Šest večerov hoje, objema in poslušanja glasbe. Tečaj sklenemo s skupnim obiskom milonge.",
	},
	{
		title: "Balet za odrasle", eventType: api.EventTypeClass, level: api.EventLevelBeginner, styles: []string{"ballet"},
		host: "Zavod Gib", teachers: []string{"Lara Potočnik"}, location: oderTovarna,
		start: afterWeeks{-2, time.Monday, 18, 0}, duration: 75 * time.Minute, weekCount: 9,
		price: "10 €", capacity: 14,
		description: "Vaje ob drogu in na sredini v mirnem tempu. Za prvi obisk zadoščajo nogavice.",
	},
	{
		title: "Hip hop open training", eventType: api.EventTypeClass, level: api.EventLevelAdvanced, styles: []string{"hip-hop", "popping-locking"},
		host: "Podhod Crew", teachers: []string{"Žan Mrak"}, location: studioPodhod,
		start: afterWeeks{0, time.Friday, 17, 30}, duration: 90 * time.Minute, weekCount: 6,
		price:       "9 €",
		description: "Drills, a new combination each week and twenty minutes of freestyle. Drop in; we teach in English and Slovenian.",
	},
}
