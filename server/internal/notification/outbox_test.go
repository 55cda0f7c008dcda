package notification_test

import (
	"context"
	"errors"
	"sync"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/internal/database"
	"korak/server/internal/mail"
	"korak/server/test/apitest"
	"korak/server/test/smtptest"
)

var errConnectionRefused = errors.New("connection refused")

// runDuringOutage fails every message that action causes.
func runDuringOutage(server *apitest.Server, action func()) {
	server.Mailer.SetFailure(errConnectionRefused)
	action()
	server.App.WaitForDeliveries()
	server.Mailer.SetFailure(nil)
}

func runJobsAfter(server *apitest.Server, delay time.Duration) {
	server.Clock.AdvanceTime(delay)
	server.RunJobs()
}

// queueFailedCancellation returns a follower whose mail has failed once.
func queueFailedCancellation(server *apitest.Server) *apitest.Client {
	event := server.PublishEvent()
	follower := createEventFollower(event)
	runDuringOutage(server, func() { event.Cancel() })
	return follower
}

func TestMailQueuedDuringOutageIsSentOnceAfterIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	follower := queueFailedCancellation(server)

	runJobsAfter(server, 10*time.Second)
	runJobsAfter(server, time.Hour)

	assert.Len(t, listMail(follower), 1)
}

func TestQueuedMailReachesSMTPServerAfterRestart(t *testing.T) {
	t.Parallel()
	server, smtpServer := apitest.NewServer(t), smtptest.NewServer(t, smtptest.Options{})
	event, notifier := server.PublishEvent(), server.NewNotifierWithMailer(smtpServer.NewMailer())
	follower := createEventFollower(event)
	smtpServer.RejectRecipients(&smtp.SMTPError{Code: 421, Message: "Service not available"})
	runInTransaction(server, notifier.NotifyEventsCancelled, event.ID)
	notifier.WaitForDeliveries()
	require.Empty(t, smtpServer.ListMessages())
	smtpServer.RejectRecipients(nil)
	server.Clock.AdvanceTime(time.Minute)

	reopenedDB, err := database.Open(t.Context(), server.DatabasePath, server.Clock)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, reopenedDB.Close()) })
	restarted := (&apitest.Server{T: t, DB: reopenedDB, Clock: server.Clock}).NewNotifierWithMailer(smtpServer.NewMailer())
	require.NoError(t, restarted.Outbox.ResumeSending(t.Context()))
	restarted.WaitForDeliveries()

	messages := smtpServer.ListMessages()
	require.Len(t, messages, 1)
	assert.Equal(t, []string{follower.User.Email}, messages[0].Recipients)
}

func TestRetryDelayDoubles(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	follower := queueFailedCancellation(server)
	runDuringOutage(server, func() { runJobsAfter(server, 10*time.Second) })

	runJobsAfter(server, 19*time.Second)
	assert.Empty(t, listMail(follower))

	runJobsAfter(server, time.Second)
	assert.Len(t, listMail(follower), 1)
}

func TestMailIsDroppedAfterFailingForThreeDays(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	queueFailedCancellation(server)

	runDuringOutage(server, func() { runJobsAfter(server, 73*time.Hour) })

	assert.Zero(t, server.CountRows("mail_outbox"))
}

func TestRejectedRecipientIsNotRetried(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent()
	createEventFollower(event)
	server.Mailer.SetFailure(mail.ErrRecipientRejected)

	event.Cancel()
	server.App.WaitForDeliveries()

	assert.Zero(t, server.CountRows("mail_outbox"))
}

func TestEmailSettingIsReadAtSendTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	follower := queueFailedCancellation(server)

	follower.Patch("/me", api.UserPatch{NotifyByEmail: new(false)}).RequireSuccess()
	runJobsAfter(server, time.Minute)

	assert.Empty(t, listMail(follower))
}

func TestCancellationDoesNotOvertakeFailedChange(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent()
	follower := createEventFollower(event)
	runDuringOutage(server, func() { event.Update(withLaterStart) })

	event.Cancel()

	messages := listMail(follower)
	require.Len(t, messages, 2)
	assert.Equal(t, "Cancelled: "+event.Title, messages[1].Subject)
}

func TestWithdrawnInvitationIsNotRetried(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	var invitee apitest.Member
	runDuringOutage(server, func() {
		invitee.Membership = apitest.DecodeBody[api.Member](team.SendInvitation("eva@example.org", api.MemberRoleTeacher))
	})

	team.RemoveMember(&invitee)
	runJobsAfter(server, time.Minute)

	assert.Empty(t, server.Mailer.ListMessages("eva@example.org"))
}

func TestConcurrentJobRunsSendEachMessageOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event, notifier := server.PublishEvent(), server.NewNotifier()
	insertFollowers(server, event.ID, 250)
	signInMailCount := len(server.Mailer.ListMessages(""))

	runInTransaction(server, notifier.NotifyEventsCancelled, event.ID)
	var jobs sync.WaitGroup
	for range 4 {
		jobs.Go(func() { assert.NoError(t, notifier.Outbox.ResumeSending(t.Context())) })
	}
	jobs.Wait()
	notifier.WaitForDeliveries()

	assert.Len(t, server.Mailer.ListMessages(""), signInMailCount+250)
}

// stalledMailer reports each message on attempts, and then blocks until shutdown.
type stalledMailer struct{ attempts chan mail.Message }

func (m stalledMailer) Send(ctx context.Context, message mail.Message) error {
	m.attempts <- message
	<-ctx.Done()
	return ctx.Err()
}

func TestCloseLeavesUnsentMailQueued(t *testing.T) {
	t.Parallel()
	server, mailer := apitest.NewServer(t), stalledMailer{attempts: make(chan mail.Message, 250)}
	event, notifier := server.PublishEvent(), server.NewNotifierWithMailer(mailer)
	insertFollowers(server, event.ID, 250)
	runInTransaction(server, notifier.NotifyEventsCancelled, event.ID)
	<-mailer.attempts

	notifier.Outbox.Close()

	assert.Less(t, len(mailer.attempts), 8)
	assert.Equal(t, 250, server.CountRows("mail_outbox"))
}
