package reliability_test

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"log"
	"net"
	"net/http"
	"os"
	"os/exec"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/internal/app"
	"korak/server/internal/database"
	"korak/server/test/apitest"
	"korak/server/test/fake"
)

// databasePathVariable makes the test binary serve that database instead of running tests.
const databasePathVariable = "KORAK_TEST_DATABASE_PATH"

func TestMain(m *testing.M) {
	databasePath := os.Getenv(databasePathVariable)
	if databasePath == "" {
		os.Exit(m.Run())
	}
	if err := serveDatabase(context.Background(), databasePath); err != nil {
		log.Fatal(err)
	}
}

func serveDatabase(ctx context.Context, databasePath string) error {
	db, err := database.Open(ctx, databasePath, fake.NewClock(apitest.StartTime))
	if err != nil {
		return err
	}
	application, err := app.New(app.Config{SigningKey: apitest.SigningKey}, app.Dependencies{DB: db, Mailer: &fake.Mailer{}})
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return err
	}
	fmt.Println("http://" + listener.Addr().String() + api.BasePath)
	return application.Serve(ctx, listener)
}

// serverProcess is the application in a child process, which a test can kill.
type serverProcess struct {
	*os.Process
	t          *testing.T
	baseURL    string
	httpClient http.Client
}

func startServerProcess(t *testing.T, databasePath string) *serverProcess {
	t.Helper()
	executable, err := os.Executable()
	require.NoError(t, err)
	command := exec.CommandContext(t.Context(), executable)
	command.Env, command.Stderr = append(os.Environ(), databasePathVariable+"="+databasePath), os.Stderr
	output, err := command.StdoutPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())
	t.Cleanup(func() { _ = command.Wait() })

	// macOS resets connections beyond a listen backlog of 128.
	transport := &http.Transport{MaxConnsPerHost: 100, MaxIdleConnsPerHost: 100}
	process := &serverProcess{Process: command.Process, t: t, httpClient: http.Client{Transport: transport, Timeout: 2 * time.Minute}}
	_, err = fmt.Fscanln(output, &process.baseURL)
	require.NoError(t, err)
	return process
}

// postJSON fails the test for a response other than 201, and returns an error when none arrives.
func (p *serverProcess) postJSON(path, token string, body, result any) error {
	encoded, err := json.Marshal(body)
	if err != nil {
		return err
	}
	request, err := http.NewRequest(http.MethodPost, p.baseURL+path, bytes.NewReader(encoded))
	if err != nil {
		return err
	}
	request.Header = http.Header{"Authorization": {"Bearer " + token}, "Content-Type": {"application/json"}}
	response, err := p.httpClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	if err != nil {
		return err
	}
	assert.Equal(p.t, http.StatusCreated, response.StatusCode, "response body: %s", content)
	return json.Unmarshal(content, result)
}
