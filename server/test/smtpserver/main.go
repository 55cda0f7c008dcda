// Command smtpserver receives the mail of the production binary in end-to-end tests. It prints
// its loopback port, and then each message as one line of JSON.
package main

import (
	"context"
	"encoding/json"
	"fmt"
	"log"
	"os"
	"os/signal"
	"syscall"

	"korak/server/test/smtptest"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	server, err := smtptest.StartServer(ctx, smtptest.Options{OnMessage: printMessage})
	if err != nil {
		log.Fatal(err)
	}
	fmt.Println(server.Port)
	<-ctx.Done()
}

func printMessage(message smtptest.Message) {
	if err := json.NewEncoder(os.Stdout).Encode(message); err != nil {
		log.Fatal(err)
	}
}
