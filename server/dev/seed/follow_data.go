package seed

// Both hold profile names and event titles.
var (
	popularFollowerCounts = map[string]int{"Studio Ritem": 40, "Casa Canela": 31, nika: 27, tilen: 19, "Zmajev swing festival": 34}

	namesFollowedByAna = []string{
		"Studio Ritem", "Tango društvo Objem", tilen, "Nelson Tavares",
		"Zmajev swing festival", "Noche flamenca", "Slow blues, small floor",
	}
)
