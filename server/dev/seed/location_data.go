package seed

type city struct{ name, timeZone string }

type location struct {
	venue, address string
	city           city
	lat, lng       float64
}

var (
	ljubljana  = city{"Ljubljana", "Europe/Ljubljana"}
	kranj      = city{"Kranj", "Europe/Ljubljana"}
	skofjaLoka = city{"Škofja Loka", "Europe/Ljubljana"}
	bled       = city{"Bled", "Europe/Ljubljana"}
	maribor    = city{"Maribor", "Europe/Ljubljana"}
	koper      = city{"Koper", "Europe/Ljubljana"}
	zagreb     = city{"Zagreb", "Europe/Zagreb"}
	vienna     = city{"Vienna", "Europe/Vienna"}
)

var (
	ljubljanaCenter = location{city: ljubljana, lat: 46.0511, lng: 14.5051}
	mariborCenter   = location{city: maribor, lat: 46.5547, lng: 15.6467}
	koperCenter     = location{city: koper, lat: 45.5469, lng: 13.7294}
	zagrebCenter    = location{city: zagreb, lat: 45.8144, lng: 15.9780}
	viennaCenter    = location{city: vienna, lat: 48.2085, lng: 16.3721}
)

var (
	studioRitem    = location{"Studio Ritem", "Parmova ulica 25", ljubljana, 46.0625, 14.5046}
	klubKotlovnica = location{"Klub Kotlovnica", "Kotnikova ulica 14", ljubljana, 46.0556, 14.5131}
	staraDvorana   = location{"Stara dvorana", "Trnovski pristan 8", ljubljana, 46.0421, 14.5063}
	studioPodhod   = location{"Studio Podhod", "Celovška cesta 56", ljubljana, 46.0644, 14.4941}
	oderTovarna    = location{"Oder Tovarna", "Poljanska cesta 67", ljubljana, 46.0497, 14.5228}
	podhodKranj    = location{"Podhod", "Savska cesta 20", kranj, 46.2336, 14.3611}
	dvoranaPodLipo = location{"Dvorana Pod lipo", "Mestni trg 30", skofjaLoka, 46.1655, 14.3064}
	hotelJezero    = location{"Hotel Jezero", "Cesta svobode 41", bled, 46.3683, 14.1106}
	dvoranaSplav   = location{"Dvorana Splav", "Vojašniška ulica 18", maribor, 46.5571, 15.6418}
	plesniMlin     = location{"Plesni mlin", "Mlinska ulica 24", maribor, 46.5594, 15.6553}
	skladisceSidro = location{"Skladišče Sidro", "Pristaniška ulica 11", koper, 45.5462, 13.7255}
	dvoranaTramvaj = location{"Dvorana Tramvaj", "Tratinska ulica 32", zagreb, 45.8021, 15.9589}
	klubMarea      = location{"Klub Marea", "Martićeva ulica 47", zagreb, 45.8118, 15.9934}
	drehmomentSaal = location{"Drehmoment, Großer Saal", "Lindengasse 44", vienna, 48.1997, 16.3479}
	salonLaterne   = location{"Salon Laterne", "Praterstraße 52", vienna, 48.2159, 16.3876}
)
