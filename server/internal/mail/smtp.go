package mail

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const smtpTimeout = 15 * time.Second

// Config describes the SMTP relay.
type Config struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	// Security is "starttls", "tls" (implicit, usually port 465) or "none" (a relay on a private network).
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	From     string `env:"MAIL_FROM,notEmpty"`
}

// SMTPSender sends each Message over its own SMTP connection.
type SMTPSender struct {
	client *gomail.Client
	from   string
}

// NewSMTPSender validates config. It does not connect.
func NewSMTPSender(config Config) (*SMTPSender, error) {
	if _, err := netmail.ParseAddress(config.From); err != nil {
		return nil, fmt.Errorf("MAIL_FROM %q is not an address: %w", config.From, err)
	}
	options := []gomail.Option{gomail.WithPort(config.Port), gomail.WithTimeout(smtpTimeout)}
	switch config.Security {
	case "starttls":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_SECURITY must be starttls, tls or none, got %q", config.Security)
	}
	if config.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username),
			gomail.WithPassword(config.Password))
	}
	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &SMTPSender{client: client, from: config.From}, nil
}

// Send delivers message as plain text with an HTML alternative.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	envelope := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := envelope.From(s.from); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := envelope.To(message.To); err != nil {
		return ErrRecipientRejected
	}
	envelope.Subject(message.Subject)
	envelope.SetBodyString(gomail.TypeTextPlain, message.formatText())
	if err := envelope.AddAlternativeHTMLTemplate(htmlTemplate, message); err != nil {
		return fmt.Errorf("render HTML body: %w", err)
	}
	return classifySendError(s.client.DialAndSendWithContext(ctx, envelope))
}

// classifySendError replaces a SendError, whose text contains the recipient and must not be logged.
func classifySendError(err error) error {
	sendError, isSendError := errors.AsType[*gomail.SendError](err)
	switch {
	case !isSendError:
		return err
	case sendError.Reason == gomail.ErrSMTPRcptTo && sendError.ErrorCode() >= 550:
		return fmt.Errorf("%w: SMTP status %d", ErrRecipientRejected, sendError.ErrorCode())
	case sendError.Reason == gomail.ErrSMTPRcptTo && sendError.ErrorCode() > 0:
		return fmt.Errorf("%w: SMTP status %d", ErrRecipientDeferred, sendError.ErrorCode())
	default:
		return fmt.Errorf("SMTP status %d while %s", sendError.ErrorCode(), sendError.Reason)
	}
}
