package smtptest

import (
	"io"
	"net"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
)

// session implements smtp.AuthSession for one connection.
type session struct {
	server       *Server
	connection   net.Conn
	isAuthorized bool
	recipients   []string
}

func (s *session) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		s.isAuthorized = username == s.server.options.Username && password == s.server.options.Password
		if !s.isAuthorized {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *session) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthorized {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	if s.server.recipientError != nil {
		return s.server.recipientError
	}
	s.recipients = append(s.recipients, recipient)
	return nil
}

func (s *session) Data(reader io.Reader) error {
	message, err := parseMessage(reader)
	if err != nil {
		return err
	}
	message.Recipients = s.recipients
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.messages = append(s.server.messages, message)
	if s.server.options.OnMessage != nil {
		s.server.options.OnMessage(message)
	}
	return nil
}

// Reset runs after the reply to each message.
func (s *session) Reset() {
	if s.server.options.DisconnectsAfterMessage && len(s.recipients) > 0 {
		_ = s.connection.Close()
	}
	s.recipients = nil
}

func (s *session) Logout() error { return nil }
