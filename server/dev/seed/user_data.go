package seed

// The display names of the test logins.
const (
	ana   = "Ana Kovač"
	nika  = "Nika Zupan"
	tilen = "Tilen Kos"
)

var testLoginEmails = map[string]string{
	ana:   "ana@example.org",
	nika:  "nika@example.org",
	tilen: "tilen@example.org",
}

// couples holds the dancers who fill attendee lists.
var couples = []struct{ followerName, leaderName string }{
	{"Eva Rozman", "Črt Bizjak"},
	{"Petra Golob", "Luka Hribar"},
	{"Sara Mlakar", "Jan Turk"},
	{"Tjaša Kralj", "Matic Oblak"},
	{"Neža Jereb", "Rok Kastelic"},
	{"Ivana Barišić", "Đorđe Ilić"},
	{"Urška Pirc", "Gašper Zajc"},
	{"Lea Gruber", "Jonas Eder"},
	{"Zala Koren", "Nejc Božič"},
	{"Katja Furlan", "Andrea Bassi"},
	{"Manca Sever", "Blaž Medved"},
	{"Lucija Perić", "Tin Jurić"},
	{"Špela Dolenc", "Anže Kavčič"},
	{"Hannah Price", "Miha Žagar"},
	{"Klara Lesjak", "Domen Petek"},
	{"Amra Hodžić", "Jure Rupnik"},
	{"Pia Logar", "Aljaž Breznik"},
	{"Tina Jerman", "Samuel Okoye"},
	{"Mojca Vidic", "Boštjan Šuštar"},
	{"Inès Moreau", "Vid Erjavec"},
}
