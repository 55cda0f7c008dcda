package localtime

import (
	"fmt"
	"regexp"
	"sync"
	"time"
	_ "time/tzdata" // The binary must not depend on the host's zone files.
)

// zoneNamePattern excludes the other paths that time.LoadLocation would open, such as "./UTC".
var zoneNamePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[A-Z][\w+-]*){0,2}$`)

var zonesByName sync.Map

// LoadZone returns the IANA time zone with the given name. One name always gives the same pointer.
func LoadZone(name string) (*time.Location, error) {
	if zone, isCached := zonesByName.Load(name); isCached {
		return zone.(*time.Location), nil
	}
	if name == "Local" || !zoneNamePattern.MatchString(name) {
		return nil, fmt.Errorf("unknown time zone %q", name)
	}
	zone, err := time.LoadLocation(name)
	if err != nil {
		return nil, err
	}
	cachedZone, _ := zonesByName.LoadOrStore(name, zone)
	return cachedZone.(*time.Location), nil
}
