package seed

import "korak/server/api"

var teachers = []sampleProfile{
	{
		name: "Maja Vidmar", role: api.TeacherRoleTeacher, location: ljubljanaCenter,
		styles: []string{"salsa", "salsa-cuban", "bachata"},
		bio:    "Salso sem spoznala v Havani in jo učim že dvanajst let. Najprej ritem, potem figure.",
	},
	{
		name: nika, role: api.TeacherRoleTeacher, location: ljubljanaCenter,
		styles: []string{"lindy-hop", "balboa", "solo-jazz"},
		bio:    "Founder of Studio Ritem. I teach both roles, and care more about rhythm and comfort than about long patterns.",
	},
	{
		name: tilen, role: api.TeacherRoleTeacher, location: ljubljanaCenter,
		styles: []string{"lindy-hop", "charleston", "blues"},
		bio:    "A drummer who started dancing to understand the music. Expect clapping, scatting and a lot of Count Basie.",
	},
	{
		name: "Eva Bergant", role: api.TeacherRoleMusician, location: ljubljanaCenter,
		styles: []string{"swing", "balfolk"},
		bio:    "Klarinetistka in vodja kvinteta Vroči čaj. Igramo za plesalce: kratke skladbe in tempo, ki drži.",
	},
	{
		name: "Žiga Pavlin", role: api.TeacherRoleDJ, location: ljubljanaCenter,
		styles: []string{"swing", "lindy-hop", "blues"},
		bio:    "Swing DJ and collector of shellac records. Big bands before midnight, slow blues after.",
	},
	{
		name: "Irena Lah", role: api.TeacherRoleTeacher, location: ljubljanaCenter,
		styles: []string{"argentine-tango"},
		bio:    "Tango učim kot pogovor: objem, hoja in poslušanje. Na voljo sem tudi za individualne ure.",
	},
	{
		name: "Žan Mrak", role: api.TeacherRoleTeacher, location: ljubljanaCenter,
		styles: []string{"house", "hip-hop", "breaking"},
		bio:    "Plesalec, sodnik na battlih in soustanovitelj skupine Podhod Crew.",
	},
	{
		name: "Lara Potočnik", role: api.TeacherRoleArtist, location: ljubljanaCenter,
		styles: []string{"contemporary", "contact-improvisation"},
		bio:    "Koreografinja in plesalka. V predstavah raziskujem težo, ravnotežje in bližino.",
	},
	{
		name: "Nelson Tavares", role: api.TeacherRoleTeacher, location: ljubljanaCenter,
		styles: []string{"kizomba", "semba", "urban-kiz"},
		bio:    "Born in Luanda, at home in Ljubljana. I teach kizomba and semba as my family dances them.",
	},
	{
		name: "Carmen Robles", role: api.TeacherRoleArtist, location: ljubljanaCenter,
		styles: []string{"flamenco"},
		bio:    "Flamenco dancer from Cádiz. I perform with live guitar and teach compás to anyone who can count to twelve.",
	},
	{
		name: "Gregor Vauda", role: api.TeacherRoleTeacher, location: mariborCenter,
		styles: []string{"ballroom-standard", "ballroom-latin"},
		bio:    "Nekdanji tekmovalec v desetih plesih. Verjamem, da se valčka lahko nauči prav vsak.",
	},
	{
		name: "Teja Krajnc", role: api.TeacherRoleTeacher, location: mariborCenter,
		styles: []string{"west-coast-swing", "lindy-hop", "blues"},
		bio:    "Učim west coast swing in lindy hop, najraje pa improvizacijo na glasbo, ki je še niste slišali.",
	},
	{
		name: "Marko Bembič", role: api.TeacherRoleTeacher, location: koperCenter,
		styles: []string{"salsa-cuban", "rueda"},
		bio:    "Ruedo kličem v treh jezikih. Na mojih urah se veliko menjamo in še več smejemo.",
	},
	{
		name: "Giulia Sossi", role: api.TeacherRoleDJ, location: koperCenter,
		styles: []string{"salsa", "bachata", "merengue"},
		bio:    "Timba, salsa dura and Dominican bachata, on both sides of the border.",
	},
	{
		name: "Dora Babić", role: api.TeacherRoleTeacher, location: zagrebCenter,
		styles: []string{"lindy-hop", "charleston", "tap"},
		bio:    "Plešem step od sedme godine, a lindy hop od studentskih dana. Ritam je uvijek na prvom mjestu.",
	},
	{
		name: "Filip Knežević", role: api.TeacherRoleTeacher, location: zagrebCenter,
		styles: []string{"bachata-sensual", "brazilian-zouk"},
		bio:    "Fizioterapeut i instruktor plesa. Podučavam vođenje koje je jasno, mekano i sigurno za leđa.",
	},
	{
		name: "Mirna Šarić", role: api.TeacherRoleMusician, location: zagrebCenter,
		styles: []string{"balkan-folk", "folk"},
		bio:    "Violinistica i pjevačica. Sa sastavom Treća smjena sviram kola od Slavonije do Makedonije.",
	},
	{
		name: "Katharina Leitner", role: api.TeacherRoleTeacher, location: viennaCenter,
		styles: []string{"ballroom-standard", "polka-waltz", "boogie-woogie"},
		bio:    "Tanzmeisterin und Choreografin von Balleröffnungen. Bei mir wird niemandem schwindlig.",
	},
	{
		name: "Matías Ferreyra", role: api.TeacherRoleArtist, location: viennaCenter,
		styles: []string{"argentine-tango"},
		bio:    "Tango dancer from Rosario. After ten years on stage, I mostly teach how to dance well on a crowded floor.",
	},
	{
		name: "Florian Aigner", role: api.TeacherRoleDJ, location: viennaCenter,
		styles: []string{"argentine-tango", "boogie-woogie"},
		bio:    "Lege seit fünfzehn Jahren auf, am liebsten von Vinyl und immer mit Blick auf die Tanzfläche.",
	},
}
