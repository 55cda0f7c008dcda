package calendar_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/icstest"
)

func TestImportCreatesDraftWithDefaults(t *testing.T) {
	importer := newImporter(t)
	importer.query.Set("type", "social")
	importer.query.Set("level", "beginner")
	importer.query.Add("style", "bachata")

	draft := importer.importDraft(buildEvent())

	assert.Equal(t, api.EventStatusDraft, draft.Status)
	assert.Equal(t, api.EventTypeSocial, draft.Type)
	assert.Equal(t, api.EventLevelBeginner, draft.Level)
	assert.Equal(t, []string{"salsa", "bachata"}, draft.Styles)
}

func TestTeacherCanHostImport(t *testing.T) {
	importer := newImporter(t)
	teacher := importer.CreateTeacher()
	importer.query.Del("schoolId")
	importer.query.Set("teacherId", teacher.ID)

	assert.Equal(t, &teacher.ID, importer.importDraft(buildEvent()).HostTeacherID)
}

func TestPreviewRequiresManagerOfHost(t *testing.T) {
	previewer := newPreviewer(t)
	previewer.Client = previewer.Server.NewUser()

	previewer.sendFile(icstest.BuildFile()).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestPreviewRejectsInvalidParameter(t *testing.T) {
	for name, value := range map[string]string{
		"schoolId": "", "teacherId": "second-host", "style": "unknown", "city": " ", "lat": "NaN", "timeZone": "Mars/Olympus",
	} {
		t.Run(name, func(t *testing.T) {
			previewer := newPreviewer(t)
			previewer.query.Set(name, value)

			body := previewer.sendFile(icstest.BuildFile()).RequireError(http.StatusBadRequest, api.ErrorCodeValidationFailed)

			assert.Contains(t, *body.Fields, name)
		})
	}
}
