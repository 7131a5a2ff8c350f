package main

import (
	"context"
	"net/http"
	"sync"

	"github.com/gin-gonic/gin"

	"sijil/server/internal/mail"
)

// mailbox keeps the last link sent to each recipient, so that app tests can open it.
type mailbox struct {
	next             mail.Sender
	linksByRecipient sync.Map
}

// Send implements mail.Sender.
func (m *mailbox) Send(ctx context.Context, message mail.Message) error {
	m.linksByRecipient.Store(message.To, message.LinkURL)
	return m.next.Send(ctx, message)
}

// getLastLink answers GET /dev/last-mail-link?to=EMAIL with the link as text.
func (m *mailbox) getLastLink(c *gin.Context) {
	link, isFound := m.linksByRecipient.Load(c.Query("to"))
	if !isFound {
		c.Status(http.StatusNotFound)
		return
	}
	c.String(http.StatusOK, "%s", link)
}
