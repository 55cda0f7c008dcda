// Package translation renders the text that the server itself shows to users.
package translation

import (
	"embed"
	"io/fs"
	"sync"

	"github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"

	"korak/server/api"
)

// Each file is named <topic>.<language>.json.
//
//go:embed messages/*.json
var messageFiles embed.FS

// The files are embedded, so a failure to load them is a programming error that any test reveals.
var getBundle = sync.OnceValue(func() *i18n.Bundle {
	bundle := i18n.NewBundle(language.English)
	paths, err := fs.Glob(messageFiles, "messages/*.json")
	if err != nil {
		panic(err)
	}
	for _, path := range paths {
		if _, err := bundle.LoadMessageFileFS(messageFiles, path); err != nil {
			panic(err)
		}
	}
	return bundle
})

// Values holds a message's template values. The value "Count" also selects the plural form.
type Values = map[string]any

// Translator renders messages in one language.
type Translator struct {
	Language  api.Language
	localizer *i18n.Localizer
}

// NewTranslator returns a Translator for readerLanguage.
func NewTranslator(readerLanguage api.Language) Translator {
	return Translator{Language: readerLanguage, localizer: i18n.NewLocalizer(getBundle(), string(readerLanguage))}
}

// RenderMessage returns a message as plain text. It panics for an unknown messageID.
func (t Translator) RenderMessage(messageID string, values Values) string {
	return t.localizer.MustLocalize(&i18n.LocalizeConfig{MessageID: messageID, TemplateData: values, PluralCount: values["Count"]})
}
