package validation

import (
	"time"

	"korak/server/api"
	"korak/server/internal/localtime"
)

// CheckTimeZone returns the zone that the field timeZone names.
func (v *Validator) CheckTimeZone(name string) *time.Location {
	zone, err := localtime.LoadZone(name)
	if err != nil {
		v.AddError("timeZone", api.FieldErrorCodeUnknownValue, "%.80q is not an IANA time zone", name)
	}
	return zone
}
