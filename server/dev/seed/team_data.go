package seed

import "korak/server/api"

var members = []sampleMember{
	{"Studio Ritem", tilen, api.MemberRoleTeacher},
	{"Studio Ritem", "Eva Bergant", api.MemberRoleTeacher},
	{"Studio Ritem", "Žiga Pavlin", api.MemberRoleTeacher},
	{"Studio Ritem", "mateja@example.org", api.MemberRoleAdmin},
	{"Casa Canela", "Nelson Tavares", api.MemberRoleAdmin},
	{"Casa Canela", "Giulia Sossi", api.MemberRoleTeacher},
	{"Zavod Gib", "Carmen Robles", api.MemberRoleTeacher},
	{"Swing mlin", nika, api.MemberRoleTeacher},
	{"Ritmo del Mar", "Giulia Sossi", api.MemberRoleTeacher},
	{"Plesni studio Tramvaj", "Mirna Šarić", api.MemberRoleTeacher},
	{"Salon Laterne", "Florian Aigner", api.MemberRoleTeacher},
}
