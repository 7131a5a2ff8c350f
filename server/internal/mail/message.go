// Package mail renders and sends the server's mail.
package mail

import (
	"context"
	_ "embed"
	"errors"
	"fmt"
	"html/template"
)

// ErrRecipientRejected marks a permanent failure: sending the message again cannot succeed.
var ErrRecipientRejected = errors.New("recipient rejected")

// ErrRecipientDeferred marks a temporary refusal of one recipient by a relay that is working.
var ErrRecipientDeferred = errors.New("recipient deferred")

// Message is a mail with one paragraph and one link.
type Message struct {
	To        string
	Language  string
	Direction string
	Brand     string
	Subject   string
	Body      string
	LinkLabel string
	LinkURL   string
	Footer    string
}

// Sender delivers a Message.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

//go:embed message.html.tmpl
var htmlSource string

var htmlTemplate = template.Must(template.New("message").Parse(htmlSource))

func (m Message) formatText() string {
	return fmt.Sprintf("%s\n\n%s\n%s\n\n%s\n", m.Body, m.LinkLabel, m.LinkURL, m.Footer)
}
