package apitest

import (
	"bytes"
	"encoding/json"
	"net/http"
	"net/http/httptest"

	"github.com/stretchr/testify/require"

	"korak/server/api"
)

// Client sends requests as one user or as a guest. Paths are relative to api.BasePath.
type Client struct {
	Server *Server
	Token  string
	User   api.User
}

// NewGuest returns a client without a session.
func (s *Server) NewGuest() *Client {
	return &Client{Server: s}
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response { return c.SendJSON(http.MethodGet, path, nil) }

// Post sends a POST request.
func (c *Client) Post(path string, body any) *Response {
	return c.SendJSON(http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c *Client) Put(path string, body any) *Response { return c.SendJSON(http.MethodPut, path, body) }

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) *Response {
	return c.SendJSON(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response { return c.SendJSON(http.MethodDelete, path, nil) }

// SendJSON sends body as JSON, or no body for nil.
func (c *Client) SendJSON(method, path string, body any) *Response {
	if body == nil {
		return c.SendRequest(httptest.NewRequest(method, api.BasePath+path, nil))
	}
	encoded, err := json.Marshal(body)
	require.NoError(c.Server.T, err)
	return c.SendBytes(method, path, "application/json", encoded)
}

// SendBytes sends body unchanged.
func (c *Client) SendBytes(method, path, contentType string, body []byte) *Response {
	request := httptest.NewRequest(method, api.BasePath+path, bytes.NewReader(body))
	request.Header.Set("Content-Type", contentType)
	return c.SendRequest(request)
}

// SendRequest sends request with the client's token. It may be called from several goroutines.
func (c *Client) SendRequest(request *http.Request) *Response {
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	recorder := httptest.NewRecorder()
	c.Server.App.ServeHTTP(recorder, request)
	response := &Response{t: c.Server.T, Status: recorder.Code, Header: recorder.Header(), Body: recorder.Body.Bytes()}
	response.assertMatchesContract(request)
	return response
}
