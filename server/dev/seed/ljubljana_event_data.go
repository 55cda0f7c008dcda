package seed

import (
	"time"

	"korak/server/api"
)

// ljubljanaEvents holds the single events in and near Ljubljana.
var ljubljanaEvents = []sampleEvent{
	{
		title: "Milonga ob reki", eventType: api.EventTypeSocial, styles: []string{"argentine-tango"},
		host: "Tango društvo Objem", teachers: []string{"Irena Lah", "Florian Aigner"}, location: staraDvorana,
		start: afterDays{0, 21, 30}, duration: 210 * time.Minute,
		price: "Free", capacity: 80, attendeeCount: 14,
		description: "Tradicionalne tande s cortinami, lesen pod in pogled na Ljubljanico. Glasbo izbira gost z Dunaja.\n\n" +
			"Prijava ni obvezna, z njo pa vas počaka sedež. Prinesite čiste čevlje.",
	},
	{
		title: "Swingout clinic", eventType: api.EventTypeWorkshop, level: api.EventLevelIntermediate, styles: []string{"lindy-hop"},
		host: "Studio Ritem", teachers: []string{nika, tilen}, location: studioRitem,
		start: withinOneDay{}, duration: 3 * time.Hour,
		price: "35 €", capacity: 24, roleRequired: true, maxRoleImbalance: 2, attendeeCount: 20,
		description: "Three hours on one move. We take the swingout apart, work on stretch and timing, and rebuild it at three tempos.\n\n" +
			"You should have danced Lindy Hop for six months or more. We rotate partners, and everyone gets personal feedback.",
	},
	{
		title: "House foundations", eventType: api.EventTypeClass, level: api.EventLevelBeginner, styles: []string{"house"},
		host: "Podhod Crew", teachers: []string{"Žan Mrak"}, location: podhodKranj,
		start: afterDays{1, 19, 0}, duration: 90 * time.Minute,
		price: "12 €", capacity: 20, attendeeCount: 5,
		description: "Jack, footwork and your first freestyle circle. Bring clean trainers and water.",
	},
	{
		title: "Balboa intensive", eventType: api.EventTypeWorkshop, level: api.EventLevelAdvanced, styles: []string{"balboa"},
		host: "Studio Ritem", teachers: []string{nika}, location: studioRitem,
		start: afterWeeks{1, time.Saturday, 13, 0}, duration: 4 * time.Hour,
		price: "45 €", capacity: 12, roleRequired: true, attendeeCount: 13,
		description: "A small group for fast tempos: pure balboa, out-and-ins and footwork that stays relaxed above 220 BPM.\n\n" +
			"Leather soles help. If the group is full, join the waitlist: places often open in the last week.",
	},
	{
		title: "Kizomba vikend ob jezeru", eventType: api.EventTypeFestival, styles: []string{"kizomba", "semba", "urban-kiz"},
		host: "Casa Canela", teachers: []string{"Nelson Tavares", "Maja Vidmar", "Filip Knežević"}, location: hotelJezero,
		start: afterWeeks{1, time.Friday, 18, 0}, duration: 48 * time.Hour,
		price: "120 €", capacity: 40, roleRequired: true, attendeeCount: 39,
		description: "Trije dnevi, dvanajst ur delavnic in dve zabavi do jutra.\n\n" +
			"Petek: uvodna ura in zabava\nSobota: delavnice od 11.00, zvečer nastopi\nNedelja: semba in ples na terasi\n\n" +
			"Prenočišče ni vključeno v ceno.",
	},
	{
		title: "Balfolk z živo glasbo", eventType: api.EventTypeSocial, styles: []string{"balfolk"},
		host: "Eva Bergant", teachers: []string{"Eva Bergant"}, location: dvoranaPodLipo,
		start: afterWeeks{0, time.Friday, 19, 30}, duration: 210 * time.Minute,
		price:       "8 €",
		description: "Mazurke, šotiši in plesi v krogu ob klarinetu in harmoniki. Prve pol ure pokažemo osnovne korake.",
	},
	{
		title: "Težišče", eventType: api.EventTypePerformance, styles: []string{"contemporary"},
		host: "Zavod Gib", teachers: []string{"Lara Potočnik"}, location: oderTovarna,
		start: afterDays{4, 20, 0}, duration: 70 * time.Minute,
		price: "14 €", capacity: 90, attendeeCount: 12,
		description: "Pet plesalcev in nagnjen oder. Predstava o tem, na koga se naslonimo, ko izgubimo ravnotežje.\n\n" +
			"Po premieri sledi pogovor z ustvarjalci.",
	},
	{
		title: "Slow blues, small floor", eventType: api.EventTypeWorkshop, level: api.EventLevelBeginner, styles: []string{"blues"},
		host: tilen, teachers: []string{tilen, "Žiga Pavlin"}, location: staraDvorana,
		start: afterDays{9, 18, 0}, duration: 2 * time.Hour,
		price: "18 €", capacity: 20, roleRequired: true, attendeeCount: 8,
		description: "Pulse, weight changes and a comfortable close embrace: all you need for the last hour of a party.",
	},
	{
		title: "Noche flamenca", eventType: api.EventTypePerformance, styles: []string{"flamenco"},
		host: "Carmen Robles", teachers: []string{"Carmen Robles"}, location: oderTovarna,
		start: afterDays{12, 20, 30}, duration: 90 * time.Minute,
		price:       "16 €",
		description: "Alegrías, soleá and bulerías with live guitar and song. Doors open half an hour before the show.",
	},
	{
		title: "Podhod Jam: 2 na 2", eventType: api.EventTypePerformance, styles: []string{"breaking", "hip-hop", "popping-locking"},
		host: "Podhod Crew", teachers: []string{"Žan Mrak"}, location: studioPodhod,
		start: afterWeeks{3, time.Saturday, 16, 0}, duration: 6 * time.Hour,
		price:       "6 €",
		description: "Predizbori ob 16.00, finale ob 20.00, vmes odprti krogi. Za otroke do 12 let je vstop prost.",
	},
	{
		title: "Zmajev swing festival", eventType: api.EventTypeFestival, styles: []string{"lindy-hop", "balboa", "solo-jazz"},
		host: "Studio Ritem", teachers: []string{nika, tilen, "Dora Babić", "Eva Bergant", "Žiga Pavlin"}, location: staraDvorana,
		start: afterWeeks{9, time.Friday, 19, 0}, duration: 52 * time.Hour,
		price: "Full pass 165 €, parties 70 €", capacity: 200, roleRequired: true, maxRoleImbalance: 10, registrationStart: afterDays{6, 20, 0},
		description: "Eight hours of classes in four levels, three nights of live music and a Sunday dance by the river.\n\n" +
			"Last year sold out in two days. We admit leaders and followers in balance.",
	},
	{
		title: "Shim sham za vsakogar", eventType: api.EventTypeWorkshop, level: api.EventLevelBeginner, styles: []string{"solo-jazz"},
		host: "Studio Ritem", teachers: []string{nika}, location: studioRitem,
		start: afterWeeks{4, time.Sunday, 16, 0}, duration: 2 * time.Hour, isDraft: true,
		price: "15 €", capacity: 30,
		description: "Naučite se koreografije, ki jo plešejo na vsakem swing večeru.",
	},
	{
		title: "Charleston v enem popoldnevu", eventType: api.EventTypeWorkshop, level: api.EventLevelBeginner, styles: []string{"charleston", "solo-jazz"},
		host: "Studio Ritem", teachers: []string{nika, tilen}, location: studioRitem,
		start: afterDays{-6, 15, 0}, duration: 3 * time.Hour,
		price: "25 €", capacity: 20, attendeeCount: 17,
		description: "Osnovni korak, zasuki stopal in kratka koreografija v slogu dvajsetih let.",
	},
	{
		title: "Vroči čaj v živo", eventType: api.EventTypeSocial, styles: []string{"swing", "lindy-hop"},
		host: "Studio Ritem", teachers: []string{"Eva Bergant", "Žiga Pavlin"}, location: staraDvorana,
		start: afterDays{-15, 20, 0}, duration: 4 * time.Hour,
		price: "12 €", capacity: 60, attendeeCount: 32,
		description: "Trije seti kvinteta Vroči čaj, med odmori pa plošče iz Žigove zbirke.",
	},
	{
		title: "Dominikanska bachata", eventType: api.EventTypeWorkshop, level: api.EventLevelIntermediate, styles: []string{"bachata-dominican"},
		host: "Casa Canela", teachers: []string{"Maja Vidmar"}, location: klubKotlovnica,
		start: afterDays{-10, 17, 0}, duration: 2 * time.Hour,
		price: "20 €", capacity: 24, roleRequired: true, attendeeCount: 6,
		description: "Hitre noge, sinkope in igra z bongom.",
	},
}
