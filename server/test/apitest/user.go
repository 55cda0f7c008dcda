package apitest

import (
	"regexp"

	"github.com/google/uuid"

	"korak/server/api"
)

var codePattern = regexp.MustCompile(`\d{6}`)

// RequestCode asks for a sign-in code and returns it from the mail.
func (s *Server) RequestCode(email string) string {
	s.T.Helper()
	s.App.WaitForDeliveries()
	s.NewGuest().Post("/auth/codes", api.SignInCodeInput{Email: email}).RequireSuccess()
	messages := s.Mailer.ListMessages(email)
	return codePattern.FindString(messages[len(messages)-1].Subject)
}

// SubmitCode tries to exchange code for a session.
func (s *Server) SubmitCode(email, code string) *Response {
	return s.NewGuest().Post("/auth/sessions", api.SessionInput{Email: email, Code: code})
}

// SignIn returns a client with a new session for email.
func (s *Server) SignIn(email string) *Client {
	s.T.Helper()
	session := DecodeBody[api.Session](s.SubmitCode(email, s.RequestCode(email)))
	return &Client{Server: s, Token: session.Token, User: session.User}
}

// NewUser returns a client for a new account.
func (s *Server) NewUser() *Client {
	s.T.Helper()
	return s.SignIn(uuid.NewString() + "@example.org")
}
