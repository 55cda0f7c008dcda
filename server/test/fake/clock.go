// Package fake holds the stand-ins that tests and the dev entry hand to the application.
package fake

import (
	"sync"
	"time"
)

// Clock stands still until it is set.
type Clock struct {
	mutex sync.Mutex
	now   time.Time
}

// NewClock returns a Clock at now.
func NewClock(now time.Time) *Clock {
	return &Clock{now: now}
}

// Now implements clock.Clock.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// SetTime moves the clock to now.
func (c *Clock) SetTime(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = now
}

// AdvanceTime moves the clock forward.
func (c *Clock) AdvanceTime(duration time.Duration) {
	c.SetTime(c.Now().Add(duration))
}
