// Package devprocess runs the development server as a child process, for tests and benchmarks.
package devprocess

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
)

var listeningLine = regexp.MustCompile(`msg=listening address=\S*:(\d+)`)

// Build compiles the development server into directory and returns the binary's path.
func Build(ctx context.Context, directory string) (string, error) {
	binaryPath := filepath.Join(directory, "sijil-dev")
	if output, err := exec.CommandContext(ctx, "go", "build", "-o", binaryPath, "sijil/server/dev").CombinedOutput(); err != nil {
		return "", fmt.Errorf("build the development server: %w\n%s", err, output)
	}
	return binaryPath, nil
}

// Process is a running server.
type Process struct {
	BaseURL string

	command *exec.Cmd
}

// Start runs the binary on a free port, in the binary's directory, and waits until it listens.
func Start(ctx context.Context, binaryPath, databaseURL string) (*Process, error) {
	command := exec.CommandContext(ctx, binaryPath)
	command.Dir = filepath.Dir(binaryPath)
	command.Env = append(os.Environ(), "DATABASE_URL="+databaseURL, "PORT=0", "LOG_LEVEL=info")
	command.Stderr = os.Stderr
	output, err := command.StdoutPipe()
	if err != nil {
		return nil, fmt.Errorf("open the server's output: %w", err)
	}
	if err := command.Start(); err != nil {
		return nil, fmt.Errorf("start %s: %w", binaryPath, err)
	}

	for lines := bufio.NewScanner(output); lines.Scan(); {
		if match := listeningLine.FindStringSubmatch(lines.Text()); match != nil {
			go func() { _, _ = io.Copy(io.Discard, output) }()
			return &Process{BaseURL: "http://127.0.0.1:" + match[1], command: command}, nil
		}
	}
	return nil, errors.Join(errors.New("the server exited before it listened"), command.Wait())
}

// Kill ends the process without a graceful shutdown. It does nothing if the process has ended.
func (p *Process) Kill() {
	_ = p.command.Process.Kill()
	_ = p.command.Wait()
}
