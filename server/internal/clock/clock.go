// Package clock is the application's only source of the current time.
package clock

import "time"

// Clock reports the current time.
type Clock interface {
	Now() time.Time
}

// System is the production Clock.
type System struct{}

// Now returns the operating system's time.
func (System) Now() time.Time { return time.Now() }
