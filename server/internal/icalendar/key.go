package icalendar

import (
	"crypto/sha256"
	"fmt"
	"time"

	"korak/server/internal/localtime"
)

// keyBuilder identifies the occurrences of one group. Keys are stored, so their format must not change.
type keyBuilder struct {
	groupKey     string
	isSeries     bool
	countsByDate map[time.Time]int
}

func newKeyBuilder(source group, instances map[time.Time]instance) keyBuilder {
	countsByDate := map[time.Time]int{}
	for originalStart := range instances {
		countsByDate[localtime.GetDate(originalStart)]++
	}
	return keyBuilder{groupKey: fmt.Sprintf("%.16x", sha256.Sum256([]byte(source.id))), isSeries: source.isSeries(), countsByDate: countsByDate}
}

// buildKey uses as little of the start as it can, so that a series keeps its keys when its time of day changes.
func (k keyBuilder) buildKey(originalStart time.Time) string {
	switch {
	case !k.isSeries:
		return k.groupKey
	case k.countsByDate[localtime.GetDate(originalStart)] == 1:
		return k.groupKey + "/" + originalStart.Format(dateLayout)
	default:
		return k.groupKey + "/" + originalStart.Format(dateTimeLayout)
	}
}
