package main

import (
	"context"
	"fmt"
	"io"
	"slices"
	"strings"
)

// invocation is what a command receives from its process.
type invocation struct {
	argument    string
	environment map[string]string
	output      io.Writer
}

type commandFunction func(ctx context.Context, call invocation) error

type command struct {
	name string
	// parameter names the command's one argument, or is empty when it takes none.
	parameter string
	summary   string
	run       commandFunction
}

var commands = []command{
	{"serve", "", "Serve the API and the web client (default)", func(ctx context.Context, call invocation) error {
		return runServer(ctx, call.environment)
	}},
	{"backup", "", "Copy the database into the backup directory", createBackup},
	{"backup", "FILE", "Copy the database to a new FILE", createBackup},
	{"reports list", "", "List the open reports", withDatabase(listReports)},
	{"reports resolve", "ID", "Close a report, or all reports about an event or profile", withDatabase(resolveReports)},
	{"event hide", "ID", "Hide an event and the rest of its series", withDatabase(hideEvent)},
	{"event unhide", "ID", "Show a hidden event and its series again", withDatabase(unhideEvent)},
	{"profile hide", "ID", "Hide a school or teacher and the events that it hosts", withDatabase(hideProfile)},
	{"profile unhide", "ID", "Show a hidden profile and its events again", withDatabase(unhideProfile)},
	{"account suspend", "EMAIL", "Sign an account out and refuse its sign-ins", withDatabase(suspendAccount)},
	{"account restore", "EMAIL", "End a suspension", withDatabase(restoreAccount)},
}

func runCommand(ctx context.Context, arguments []string, environment map[string]string, output io.Writer) error {
	if len(arguments) == 0 {
		return runServer(ctx, environment)
	}
	if slices.ContainsFunc(arguments, isHelpArgument) {
		_, err := fmt.Fprintln(output, formatUsage())
		return err
	}
	for _, command := range commands {
		if argument, isMatch := command.matchArguments(arguments); isMatch {
			return command.run(ctx, invocation{argument: argument, environment: environment, output: output})
		}
	}
	return fmt.Errorf("unknown command %q, or wrong number of arguments\n\n%s", strings.Join(arguments, " "), formatUsage())
}

func isHelpArgument(argument string) bool {
	return argument == "help" || argument == "-h" || argument == "--help"
}

func (c command) matchArguments(arguments []string) (argument string, isMatch bool) {
	if c.parameter != "" {
		arguments, argument = arguments[:len(arguments)-1], arguments[len(arguments)-1]
	}
	return argument, strings.Join(arguments, " ") == c.name
}

func formatUsage() string {
	var usage strings.Builder
	usage.WriteString("Usage: korak [command]\n\nCommands:\n")
	for _, command := range commands {
		fmt.Fprintf(&usage, "  %-23s%s\n", command.name+" "+command.parameter, command.summary)
	}
	fmt.Fprintf(&usage, "\nSettings are environment variables whose names start with %s.", settingPrefix)
	return usage.String()
}
