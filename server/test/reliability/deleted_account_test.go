package reliability_test

import (
	"io"
	"testing"
)

// callbackReader is an empty reader that calls itself when it is read.
type callbackReader func()

func (callback callbackReader) Read([]byte) (int, error) {
	callback()
	return 0, io.EOF
}

func TestAccountDeletedDuringRequestIsNoServerError(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	fixture.runForEachOperation(t, func(t *testing.T, valid operationRequest) {
		user := fixture.startServer(t).Server.NewUser()
		request := valid.buildHTTPRequest(valid.encodeBody(t))
		// The server reads the body after it has authenticated the request.
		deleteAccount := callbackReader(func() { user.Delete("/me").RequireSuccess() })
		request.Body = io.NopCloser(io.MultiReader(deleteAccount, request.Body))

		assertNoServerError(t, user.SendRequest(request), "deleted account")
	})
}
