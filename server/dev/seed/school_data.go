package seed

var schools = []sampleProfile{
	{
		name: "Studio Ritem", adminName: nika, location: studioRitem,
		styles: []string{"lindy-hop", "balboa", "solo-jazz"},
		bio:    "Swing classes for every level, a social each Thursday and live music once a month. No partner needed.",
	},
	{
		name: "Casa Canela", adminName: "Maja Vidmar", location: klubKotlovnica,
		styles: []string{"salsa", "salsa-cuban", "bachata", "kizomba"},
		bio:    "Salsa, bachata in kizomba v stari kotlovnici. Med tednom tečaji, ob sobotah ples do jutra.",
	},
	{
		name: "Tango društvo Objem", adminName: "Irena Lah", location: staraDvorana,
		styles: []string{"argentine-tango"},
		bio:    "Društvo ljubiteljev argentinskega tanga. Učimo v majhnih skupinah in prirejamo milonge ob Ljubljanici.",
	},
	{
		name: "Podhod Crew", adminName: "Žan Mrak", location: studioPodhod,
		styles: []string{"hip-hop", "house", "breaking", "vogue-waacking"},
		bio:    "Začeli smo v podhodu, danes imamo dvorani v Ljubljani in Kranju. Treningi, jami in battli za vse generacije.",
	},
	{
		name: "Zavod Gib", adminName: "Lara Potočnik", location: oderTovarna,
		styles: []string{"contemporary", "ballet", "contact-improvisation"},
		bio:    "Prostor za sodobni ples: jutranji treningi, balet za odrasle in tri nove predstave na leto.",
	},
	{
		name: "Plesna šola Splav", adminName: "Gregor Vauda", location: dvoranaSplav,
		styles: []string{"ballroom-standard", "ballroom-latin", "discofox"},
		bio:    "Družabni ples na Lentu že dvajset let. Pripravimo vas na maturantski ples, poroko ali prvo tekmovanje.",
	},
	{
		name: "Swing mlin", adminName: "Teja Krajnc", location: plesniMlin,
		styles: []string{"lindy-hop", "west-coast-swing", "blues"},
		bio:    "Mariborska swing skupnost z lesenim podom, dobrim ozvočenjem in čajem po vsaki uri.",
	},
	{
		name: "Ritmo del Mar", adminName: "Marko Bembič", location: skladisceSidro,
		styles: []string{"salsa-cuban", "rueda", "bachata"},
		bio:    "Kubanski ritmi na Obali. Tečaji potekajo v slovenščini in italijanščini, poleti plešemo na pomolu.",
	},
	{
		name: "Plesni studio Tramvaj", adminName: "Dora Babić", location: dvoranaTramvaj,
		styles: []string{"lindy-hop", "charleston", "tap"},
		bio:    "Swing i step na Trešnjevci. Nove početne grupe kreću svaka dva mjeseca, a partner nije potreban.",
	},
	{
		name: "Marea Zagreb", adminName: "Filip Knežević", location: klubMarea,
		styles: []string{"bachata-sensual", "brazilian-zouk", "urban-kiz"},
		bio:    "Škola i klub pod istim krovom: bachata, zouk i urban kiz, od prvog koraka do festivala.",
	},
	{
		name: "Tanzschule Drehmoment", adminName: "Katharina Leitner", location: drehmomentSaal,
		styles: []string{"ballroom-standard", "polka-waltz", "boogie-woogie"},
		bio:    "Vom Linkswalzer bis zum Boogie: Kurse für Paare und Singles mitten im siebten Bezirk.",
	},
	{
		name: "Salon Laterne", adminName: "Matías Ferreyra", location: salonLaterne,
		styles: []string{"argentine-tango", "forro"},
		bio:    "Ein Altbausalon mit Fischgrätparkett für Tango und Forró. Unterricht auf Deutsch, Englisch und Spanisch.",
	},
}
