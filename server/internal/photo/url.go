// Package photo stores and serves profile photos and event covers.
package photo

import (
	"context"
	"fmt"
	"strings"

	"korak/server/api"
	"korak/server/internal/database"
	"korak/server/internal/validation"
)

const urlPrefix = api.BasePath + "/photos/"

// BuildURL returns the URL of a photo, relative to the server origin, or nil without a photo.
func BuildURL(photoID *string) *string {
	if photoID == nil {
		return nil
	}
	return new(urlPrefix + *photoID)
}

// ResolveURL returns the id of the uploaded photo that a request field names, or "" for an
// absent or empty url. Any other URL is an error on field.
func ResolveURL(ctx context.Context, querier database.Querier, field string, url *string) (photoID string, err error) {
	if url == nil || *url == "" {
		return "", nil
	}
	photoID, hasPrefix := strings.CutPrefix(*url, urlPrefix)
	var isStored bool
	if err := querier.Get(ctx, &isStored, `SELECT EXISTS (SELECT 1 FROM photos WHERE id = ?)`, photoID); err != nil {
		return "", fmt.Errorf("find photo of %s: %w", field, err)
	}
	if !hasPrefix || !isStored {
		return "", validation.NewFieldError(field, api.FieldErrorCodeUnknownValue, "%.80q is not the URL of an uploaded photo", *url)
	}
	return photoID, nil
}
