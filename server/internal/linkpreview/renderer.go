// Package linkpreview describes the web client's pages to chat apps and search engines, which
// read a page's head without running its scripts.
package linkpreview

import (
	_ "embed"
	"errors"
	"html/template"
	"log/slog"
	"net/http"
	"strings"

	"golang.org/x/text/language"

	"korak/server/api"
	"korak/server/internal/apperror"
	"korak/server/internal/translation"
)

//go:embed head.gohtml
var headSource string

var (
	headTemplate    = template.Must(template.New("head").Parse(headSource))
	languages       = []language.Tag{language.English, language.Slovenian}
	languageMatcher = language.NewMatcher(languages)
)

// Renderer reads the API as a guest, so a preview never shows more than the API makes public.
type Renderer struct {
	API       api.StrictServerInterface
	PublicURL string
}

// RenderHead returns the head elements and the status of the page at the request's path.
// Draft, hidden and missing content have one identical result.
func (r Renderer) RenderHead(request *http.Request) (head string, status int) {
	builder := previewBuilder{Translator: translation.NewTranslator(selectLanguage(request)), publicURL: r.PublicURL}
	status = http.StatusOK
	page, err := r.loadPreview(request, builder)
	if appError, isAppError := errors.AsType[*apperror.Error](err); isAppError {
		page, status = builder.buildDefault(), appError.Status
	} else if err != nil {
		slog.Warn("link preview failed", "error", err)
		page, status = builder.buildDefault(), http.StatusServiceUnavailable
	}

	var markup strings.Builder
	if err := headTemplate.Execute(&markup, page); err != nil {
		panic(err) // The template is embedded, so only a programming error makes it fail.
	}
	return markup.String(), status
}

func (r Renderer) loadPreview(request *http.Request, builder previewBuilder) (preview, error) {
	ctx := request.Context()
	collection, remainder, _ := strings.Cut(strings.TrimPrefix(request.URL.Path, "/"), "/")
	id, _, _ := strings.Cut(remainder, "/")
	switch collection {
	case "events":
		response, err := r.API.GetEvent(ctx, api.GetEventRequestObject{ID: id})
		if err != nil {
			return preview{}, err
		}
		return builder.buildEvent(api.EventDetail(response.(api.GetEvent200JSONResponse))), nil
	case "schools":
		response, err := r.API.GetSchool(ctx, api.GetSchoolRequestObject{ID: id})
		if err != nil {
			return preview{}, err
		}
		return builder.buildProfile(api.Profile(response.(api.GetSchool200JSONResponse))), nil
	case "teachers":
		response, err := r.API.GetTeacher(ctx, api.GetTeacherRequestObject{ID: id})
		if err != nil {
			return preview{}, err
		}
		return builder.buildProfile(api.Profile(response.(api.GetTeacher200JSONResponse))), nil
	default:
		page := builder.buildDefault()
		// The query string is left out, because it can hold a token.
		page.URL = r.PublicURL + request.URL.EscapedPath()
		return page, nil
	}
}

func selectLanguage(request *http.Request) api.Language {
	_, index := language.MatchStrings(languageMatcher, request.Header.Get("Accept-Language"))
	return api.Language(languages[index].String())
}
