package seed

import (
	"time"

	"korak/server/api"
)

// regionalEvents holds the events and series in Maribor, Koper, Zagreb and Vienna.
var regionalEvents = []sampleEvent{
	{
		title: "Družabni plesi za pare", eventType: api.EventTypeClass, level: api.EventLevelBeginner, styles: []string{"ballroom-standard", "ballroom-latin", "discofox"},
		host: "Plesna šola Splav", teachers: []string{"Gregor Vauda"}, location: dvoranaSplav,
		start: afterWeeks{0, time.Sunday, 18, 0}, duration: 90 * time.Minute, weekCount: 8,
		price: "130 € na par", capacity: 24, roleRequired: true, attendeeCount: 6,
		description: "Valček, fokstrot, čačača in disko fox: vse, kar potrebujete za poroko ali ples v podjetju.",
	},
	{
		title: "West coast sreda", eventType: api.EventTypeSocial, styles: []string{"west-coast-swing"},
		host: "Swing mlin", teachers: []string{"Teja Krajnc"}, location: plesniMlin,
		start: afterWeeks{0, time.Wednesday, 20, 0}, duration: 150 * time.Minute, weekCount: 10, rule: api.RecurrenceRuleBiweekly,
		price:       "3 €",
		description: "Pol ure vodene vaje, nato ples na pop, soul in blues.",
	},
	{
		title: "Lindy hop: prvi koraki", eventType: api.EventTypeClass, level: api.EventLevelBeginner, styles: []string{"lindy-hop"},
		host: "Swing mlin", teachers: []string{"Teja Krajnc"}, location: plesniMlin,
		start: afterWeeks{1, time.Thursday, 18, 30}, duration: 75 * time.Minute, weekCount: 8,
		price: "64 €, študenti 48 €", capacity: 24, roleRequired: true,
		description: "Osem tednov osnovnih ritmov in obratov. Vlogo izberete sami, pare pa med uro menjamo.",
	},
	{
		title: "Blues ob Dravi", eventType: api.EventTypeFestival, styles: []string{"blues", "fusion"},
		host: "Swing mlin", teachers: []string{"Teja Krajnc", tilen, "Žiga Pavlin"}, location: plesniMlin,
		start: afterWeeks{5, time.Friday, 20, 0}, duration: 45 * time.Hour,
		price: "85 €", capacity: 70, roleRequired: true, attendeeCount: 10,
		description: "Majhen festival z veliko plesa: šest ur delavnic, dva koncerta in nedeljski zajtrk.",
	},
	{
		title: "Rueda ob morju", eventType: api.EventTypeClass, level: api.EventLevelIntermediate, styles: []string{"rueda", "salsa-cuban"},
		host: "Ritmo del Mar", teachers: []string{"Marko Bembič"}, location: skladisceSidro,
		start: afterWeeks{0, time.Tuesday, 20, 0}, duration: 90 * time.Minute, weekCount: 7,
		price: "9 €", capacity: 24, roleRequired: true, attendeeCount: 4,
		description: "Vsak teden trije novi klici in veliko ponavljanja. Parliamo anche italiano.",
	},
	{
		title: "Noche latina v skladišču", eventType: api.EventTypeSocial, styles: []string{"salsa", "bachata", "merengue"},
		host: "Ritmo del Mar", teachers: []string{"Giulia Sossi"}, location: skladisceSidro,
		start: afterWeeks{0, time.Friday, 22, 0}, duration: 5 * time.Hour, weekCount: 8, rule: api.RecurrenceRuleBiweekly,
		price:       "6 €",
		description: "Salsa, bachata in merengue dva koraka od morja. Parkiranje ob tržnici je zvečer brezplačno.",
	},
	{
		title: "Step za početnike", eventType: api.EventTypeClass, level: api.EventLevelBeginner, styles: []string{"tap"},
		host: "Plesni studio Tramvaj", teachers: []string{"Dora Babić"}, location: dvoranaTramvaj,
		start: afterWeeks{0, time.Monday, 19, 0}, duration: time.Hour, weekCount: 7,
		price: "40 € mjesečno", capacity: 16, attendeeCount: 4,
		description: "Shuffle, flap i prva kratka koreografija. Cipele za step možete posuditi kod nas.",
	},
	{
		title: "Bachata i zouk četvrtkom", eventType: api.EventTypeSocial, styles: []string{"bachata-sensual", "brazilian-zouk"},
		host: "Marea Zagreb", teachers: []string{"Filip Knežević"}, location: klubMarea,
		start: afterWeeks{0, time.Thursday, 21, 0}, duration: 4 * time.Hour, weekCount: 7,
		price:       "5 €",
		description: "Dva podija i uvodni sat u 21:00. Garderoba i voda uključene su u cijenu.",
	},
	{
		title: "Subotnji swing plesnjak", eventType: api.EventTypeSocial, styles: []string{"lindy-hop", "charleston"},
		host: "Plesni studio Tramvaj", teachers: []string{"Dora Babić"}, location: dvoranaTramvaj,
		start: afterWeeks{0, time.Saturday, 20, 0}, duration: 4 * time.Hour, weekCount: 9,
		price:       "4 €",
		description: "Veliki orkestri s ploča i limunada na šanku. Prvi sat puštamo sporije pjesme za početnike.",
	},
	{
		title: "Plesnjak uz Treću smjenu", eventType: api.EventTypeSocial, styles: []string{"balkan-folk", "folk"},
		host: "Mirna Šarić", teachers: []string{"Mirna Šarić"}, location: dvoranaTramvaj,
		start: afterDays{8, 19, 30}, duration: 3 * time.Hour,
		price:       "7 €",
		description: "Kola uz živu glazbu. Svaki ples najprije pokažemo, pa se možete uhvatiti i bez iskustva.",
	},
	{
		title: "Marea Zouk Weekend", eventType: api.EventTypeFestival, level: api.EventLevelIntermediate, styles: []string{"brazilian-zouk", "bachata-sensual"},
		host: "Marea Zagreb", teachers: []string{"Filip Knežević", "Nelson Tavares"}, location: klubMarea,
		start: afterWeeks{4, time.Friday, 19, 0}, duration: 50 * time.Hour,
		price: "110 €", capacity: 150, roleRequired: true, attendeeCount: 8,
		description: "Ten workshops in English, afternoon socials and two parties that end with breakfast.",
	},
	{
		title: "Linkswalzer für den Ball", eventType: api.EventTypeWorkshop, level: api.EventLevelBeginner, styles: []string{"polka-waltz", "ballroom-standard"},
		host: "Tanzschule Drehmoment", teachers: []string{"Katharina Leitner"}, location: drehmomentSaal,
		start: afterDays{5, 18, 0}, duration: 3 * time.Hour,
		price: "32 €", capacity: 40, roleRequired: true, attendeeCount: 6,
		description: "Linkswalzer, Polka und die Mitternachtsquadrille an einem Abend. Bitte die Ballschuhe mitbringen.",
	},
	{
		title: "Boogie am Mittwoch", eventType: api.EventTypeClass, level: api.EventLevelIntermediate, styles: []string{"boogie-woogie"},
		host: "Tanzschule Drehmoment", teachers: []string{"Katharina Leitner"}, location: drehmomentSaal,
		start: afterWeeks{0, time.Wednesday, 19, 0}, duration: 75 * time.Minute, weekCount: 7,
		price: "15 €", capacity: 26, roleRequired: true,
		description: "Fußtechnik, Breaks und neue Figuren für alle, die den Grundschritt sicher können. Einstieg jederzeit.",
	},
	{
		title: "Milonga de la Linterna", eventType: api.EventTypeSocial, styles: []string{"argentine-tango"},
		host: "Salon Laterne", teachers: []string{"Matías Ferreyra", "Florian Aigner"}, location: salonLaterne,
		start: afterWeeks{0, time.Saturday, 20, 30}, duration: 270 * time.Minute, weekCount: 10, rule: api.RecurrenceRuleBiweekly,
		price:       "10 €",
		description: "Klassische Tandas von Vinyl, Kerzenlicht und Empanadas um Mitternacht.",
	},
	{
		title: "Forró für Neugierige", eventType: api.EventTypeWorkshop, level: api.EventLevelBeginner, styles: []string{"forro"},
		host: "Salon Laterne", location: salonLaterne,
		start: afterWeeks{2, time.Sunday, 15, 0}, duration: 150 * time.Minute,
		price: "Freie Spende", capacity: 30,
		description: "Zwei Schritte links, zwei rechts: Nach einer Stunde tanzt ihr euren ersten Xote.",
	},
	{
		title: "Tango a dos orillas", eventType: api.EventTypePerformance, styles: []string{"argentine-tango"},
		host: "Matías Ferreyra", teachers: []string{"Matías Ferreyra", "Irena Lah"}, location: salonLaterne,
		start: afterDays{18, 19, 30}, duration: 80 * time.Minute,
		price:       "22 €",
		description: "Two dancers and a bandoneon tell a story of emigration, from the Paraná to the Danube.",
	},
}
