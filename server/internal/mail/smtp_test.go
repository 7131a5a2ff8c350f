package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sijil/server/internal/mail"
	"sijil/server/internal/testsmtp"
)

var message = mail.Message{
	To:        "owner@example.com",
	Subject:   "مرحبًا",
	Body:      "Tyres <b>& brakes",
	LinkLabel: "Open",
	LinkURL:   "https://example.com/page?lang=ar&token=ABC",
}

func sendMessage(t *testing.T, config mail.Config, message mail.Message) error {
	t.Helper()
	sender, err := mail.NewSMTPSender(config)
	require.NoError(t, err)
	return sender.Send(t.Context(), message)
}

func TestSendDeliversTextAndEscapedHTML(t *testing.T) {
	server := testsmtp.New(t)

	require.NoError(t, sendMessage(t, server.Config, message))

	received := server.Receive()
	assert.Equal(t, "owner@example.com", received.Recipient)
	assert.Equal(t, "مرحبًا", received.Subject)
	assert.Contains(t, received.Text, "https://example.com/page?lang=ar&token=ABC")
	assert.Contains(t, received.HTML, "Tyres &lt;b&gt;&amp; brakes")
}

func TestSendRejectsRecipientWithLineBreak(t *testing.T) {
	invalid := message
	invalid.To = "owner@example.com\r\nBcc: other@example.com"

	assert.ErrorIs(t, sendMessage(t, testsmtp.New(t).Config, invalid), mail.ErrRecipientRejected)
}

func TestSendReportsStatus550AsPermanent(t *testing.T) {
	server := testsmtp.New(t)
	server.RejectionStatus.Store(550)

	assert.ErrorIs(t, sendMessage(t, server.Config, message), mail.ErrRecipientRejected)
}

func TestSendErrorOmitsRecipient(t *testing.T) {
	server := testsmtp.New(t)
	server.RejectionStatus.Store(451)

	err := sendMessage(t, server.Config, message)

	require.ErrorContains(t, err, "SMTP status 451")
	assert.NotContains(t, err.Error(), "owner@example.com")
}

func TestStartTLSModeRefusesUnencryptedServer(t *testing.T) {
	server := testsmtp.New(t)
	server.Config.Security = "starttls"

	require.ErrorContains(t, sendMessage(t, server.Config, message), "STARTTLS")
	assert.Zero(t, server.CountUnread())
}

func TestNewSMTPSenderNamesInvalidSetting(t *testing.T) {
	for setting, config := range map[string]mail.Config{
		"MAIL_FROM":     {Host: "127.0.0.1", Port: 587, Security: "starttls", From: "Sijil"},
		"SMTP_SECURITY": {Host: "127.0.0.1", Port: 587, Security: "ssl", From: "sijil@example.com"},
	} {
		_, err := mail.NewSMTPSender(config)

		assert.ErrorContains(t, err, setting)
	}
}
