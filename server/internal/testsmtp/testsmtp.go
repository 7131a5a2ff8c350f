// Package testsmtp runs a real SMTP server on loopback for a test.
package testsmtp

import (
	"bytes"
	"fmt"
	"io"
	"mime"
	"mime/multipart"
	"net"
	netmail "net/mail"
	"sync/atomic"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sijil/server/internal/mail"
)

const receiveTimeout = 30 * time.Second

// Server accepts mail without TLS or authentication.
type Server struct {
	// Config makes a mail.SMTPSender deliver to this server.
	Config mail.Config
	// RejectionStatus, unless zero, is the SMTP status with which every recipient is refused.
	RejectionStatus atomic.Int32
	// RejectionCount counts the refused recipients.
	RejectionCount atomic.Int32

	tb         testing.TB
	deliveries chan delivery
}

// Mail is a received message with its header and parts decoded.
type Mail struct {
	Recipient, Subject, Text, HTML string
}

type delivery struct {
	recipient string
	data      []byte
}

// New starts a server that stops when the test ends.
func New(tb testing.TB) *Server {
	tb.Helper()
	listener, err := new(net.ListenConfig).Listen(tb.Context(), "tcp", "127.0.0.1:0")
	require.NoError(tb, err)
	port := listener.Addr().(*net.TCPAddr).Port
	server := &Server{
		Config:     mail.Config{Host: "127.0.0.1", Port: port, Security: "none", From: "Sijil <sijil@example.com>"},
		tb:         tb,
		deliveries: make(chan delivery, 100),
	}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{server: server}, nil
	}))
	serveResult := make(chan error)
	go func() { serveResult <- smtpServer.Serve(listener) }()
	tb.Cleanup(func() {
		assert.NoError(tb, listener.Close())
		assert.ErrorIs(tb, <-serveResult, net.ErrClosed)
	})
	return server
}

// CountUnread returns the number of mails that Receive has not returned yet.
func (s *Server) CountUnread() int {
	return len(s.deliveries)
}

// Receive waits for the next mail.
func (s *Server) Receive() Mail {
	s.tb.Helper()
	select {
	case received := <-s.deliveries:
		return s.parseMail(received)
	case <-time.After(receiveTimeout):
		require.FailNow(s.tb, "no mail arrived", "timeout: %s", receiveTimeout)
		return Mail{}
	}
}

func (s *Server) parseMail(received delivery) Mail {
	message, err := netmail.ReadMessage(bytes.NewReader(received.data))
	require.NoError(s.tb, err)
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	require.NoError(s.tb, err)
	_, parameters, err := mime.ParseMediaType(message.Header.Get("Content-Type"))
	require.NoError(s.tb, err)
	parts := multipart.NewReader(message.Body, parameters["boundary"])
	readPart := func() string {
		part, err := parts.NextPart()
		require.NoError(s.tb, err)
		content, err := io.ReadAll(part)
		require.NoError(s.tb, err)
		return string(content)
	}
	return Mail{Recipient: received.recipient, Subject: subject, Text: readPart(), HTML: readPart()}
}

type session struct {
	server    *Server
	recipient string
}

func (*session) Reset()                               {}
func (*session) Logout() error                        { return nil }
func (*session) Mail(string, *smtp.MailOptions) error { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if status := s.server.RejectionStatus.Load(); status != 0 {
		s.server.RejectionCount.Add(1)
		return &smtp.SMTPError{Code: int(status), Message: "refused " + recipient}
	}
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	data, err := io.ReadAll(reader)
	if err != nil {
		return fmt.Errorf("read message data: %w", err)
	}
	s.server.deliveries <- delivery{recipient: s.recipient, data: data}
	return nil
}
