package account

import (
	"context"
	"fmt"
	"net/url"
	"path"
	"strings"
	"time"

	"korak/server/api"
	"korak/server/internal/auth"
	"korak/server/internal/optional"
	"korak/server/internal/validation"
)

const downloadLinkLifetime = 5 * time.Minute

// CreateDownloadLink signs a URL that a browser can open without the bearer token.
// The token names the caller's session, so signing out revokes it.
func (h *Handler) CreateDownloadLink(ctx context.Context, request api.CreateDownloadLinkRequestObject) (api.CreateDownloadLinkResponseObject, error) {
	downloadURL, err := url.Parse(api.BasePath + request.Body.Path)
	if err != nil || !acceptsDownloadToken(downloadURL.Path) {
		return nil, validation.NewFieldError("path", api.FieldErrorCodeInvalid, "must name an operation that accepts %s", auth.DownloadTokenParameter)
	}
	expiresAt := h.DB.Now().Add(downloadLinkLifetime)
	token, err := h.Signer.SignToken(auth.BuildDownloadPurpose(downloadURL), auth.GetCaller(ctx).SessionID, expiresAt)
	if err != nil {
		return nil, fmt.Errorf("sign download token: %w", err)
	}
	query := downloadURL.Query()
	query.Set(auth.DownloadTokenParameter, token)
	downloadURL.RawQuery = query.Encode()
	return api.CreateDownloadLink201JSONResponse{URL: downloadURL.RequestURI(), ExpiresAt: expiresAt}, nil
}

func acceptsDownloadToken(requestPath string) bool {
	for pathTemplate, pathItem := range api.GetDocument().Paths.Map() {
		isMatch, _ := path.Match(api.BasePath+strings.ReplaceAll(pathTemplate, "{id}", "*"), requestPath)
		if !isMatch || pathItem.Get == nil {
			continue
		}
		for _, requirement := range optional.GetOrZero(pathItem.Get.Security) {
			if _, isAccepted := requirement[auth.DownloadTokenParameter]; isAccepted {
				return true
			}
		}
	}
	return false
}
