package main

import (
	"context"
	"fmt"
	"io"
	"sync/atomic"
	"time"

	"korak/server/internal/mail"
	"korak/server/test/fake"
)

// adjustableClock runs at the system's speed, from wherever it was last set.
type adjustableClock struct {
	offset atomic.Int64
}

func (c *adjustableClock) Now() time.Time {
	return time.Now().Add(time.Duration(c.offset.Load()))
}

func (c *adjustableClock) setTime(now time.Time) {
	c.offset.Store(int64(time.Until(now)))
}

// printingMailer records mail and prints each subject, which for sign-in holds the code.
type printingMailer struct {
	fake.Mailer
	output io.Writer
}

func (m *printingMailer) Send(ctx context.Context, message mail.Message) error {
	fmt.Fprintf(m.output, "Mail to %s: %s\n", message.To, message.Subject)
	return m.Mailer.Send(ctx, message)
}
