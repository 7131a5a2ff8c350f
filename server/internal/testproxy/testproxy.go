// Package testproxy puts a loopback TCP proxy in front of a service, so that a test can make the
// service fail without stopping it for other tests.
package testproxy

import (
	"io"
	"net"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// Mode is how the proxy treats a connection.
type Mode int

// The modes.
const (
	Forward Mode = iota
	// Refuse closes each connection at once.
	Refuse
	// Hang accepts each connection and never answers.
	Hang
)

// Proxy listens on Address and starts in mode Forward.
type Proxy struct {
	Address string

	targetAddress string
	mutex         sync.Mutex
	mode          Mode
	connections   []net.Conn
}

// New starts a proxy for the service at targetAddress. It stops when the test ends.
func New(tb testing.TB, targetAddress string) *Proxy {
	tb.Helper()
	listener, err := new(net.ListenConfig).Listen(tb.Context(), "tcp", "127.0.0.1:0")
	require.NoError(tb, err)
	proxy := &Proxy{Address: listener.Addr().String(), targetAddress: targetAddress}
	tb.Cleanup(func() {
		require.NoError(tb, listener.Close())
		proxy.SetMode(Refuse)
	})
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			proxy.serve(client)
		}
	}()
	return proxy
}

// SetMode closes every open connection and applies mode to new ones.
func (p *Proxy) SetMode(mode Mode) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.mode, p.connections = mode, nil
}

func (p *Proxy) serve(client net.Conn) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.connections = append(p.connections, client)
	switch p.mode {
	case Forward:
		go p.forwardConnection(client)
	case Refuse:
		_ = client.Close()
	case Hang:
	}
}

func (p *Proxy) forwardConnection(client net.Conn) {
	defer client.Close()
	target, err := net.Dial("tcp", p.targetAddress) //nolint:noctx // Closing client ends the connection.
	if err != nil {
		return
	}
	go func() {
		_, _ = io.Copy(target, client)
		_ = target.Close()
	}()
	_, _ = io.Copy(client, target)
}
