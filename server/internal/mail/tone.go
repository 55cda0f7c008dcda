package mail

// Tone holds the CSS colors of a Badge.
type Tone struct {
	TextColor string
	FillColor string
}

// The tones of the app's light theme.
var (
	ToneAccent  = Tone{TextColor: "#2853BD", FillColor: "#E9EEF8"}
	ToneSuccess = Tone{TextColor: "#17683A", FillColor: "#E8F0EB"}
	ToneWarning = Tone{TextColor: "#855000", FillColor: "#F3EDE5"}
	ToneDanger  = Tone{TextColor: "#A8341A", FillColor: "#F6EBE8"}
)
