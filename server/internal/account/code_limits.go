package account

import (
	"context"
	"time"

	"github.com/gin-gonic/gin"

	"korak/server/internal/database"
	"korak/server/internal/ratelimit"
)

// subjectsByLimit maps each limit to the subject that it counts.
type subjectsByLimit map[ratelimit.Limit]string

func getCodeLimits(email, clientIP string) subjectsByLimit {
	addressAndIP := email + " " + clientIP
	return subjectsByLimit{
		{Action: "hourly sign-in codes per address and IP", MaxCount: 5, Window: time.Hour}:     addressAndIP,
		{Action: "daily sign-in codes per address and IP", MaxCount: 10, Window: ratelimit.Day}: addressAndIP,
		{Action: "sign-in codes per address", MaxCount: 40, Window: ratelimit.Day}:              email,
		// High, because a whole class may share one Wi-Fi network.
		{Action: "sign-in codes per IP", MaxCount: 600, Window: time.Hour}: clientIP,
	}
}

func getClientIP(ctx context.Context) string {
	return ctx.Value(gin.ContextKey).(*gin.Context).ClientIP()
}

func (s subjectsByLimit) recordAction(ctx context.Context, tx *database.Tx) error {
	for limit, subject := range s {
		if err := limit.RecordAction(ctx, tx, subject); err != nil {
			return err
		}
	}
	return nil
}

func (s subjectsByLimit) revertAction(ctx context.Context, tx *database.Tx) error {
	for limit, subject := range s {
		if err := limit.RevertAction(ctx, tx, subject); err != nil {
			return err
		}
	}
	return nil
}
