package icalendar

import (
	"cmp"
	"slices"
	"strconv"
	"strings"

	ics "github.com/arran4/golang-ical"
)

// group is an event or series, with the components that override single occurrences of it.
type group struct {
	id string
	// master is nil when the file holds only overrides of a series.
	master    *ics.VEvent
	overrides []*ics.VEvent
}

// groupComponents returns the groups in the order of the file.
func groupComponents(components []*ics.VEvent) []group {
	var uids []string
	componentsByUID := map[string][]*ics.VEvent{}
	for _, component := range components {
		uid := getValue(component, ics.ComponentPropertyUniqueId)
		if uid == "" {
			uid = deriveID(component)
		}
		if componentsByUID[uid] == nil {
			uids = append(uids, uid)
		}
		componentsByUID[uid] = append(componentsByUID[uid], component)
	}
	var groups []group
	for _, uid := range uids {
		groups = append(groups, buildGroups(uid, componentsByUID[uid])...)
	}
	return groups
}

// buildGroups keeps the latest revision of a UID. Several masters with that SEQUENCE are
// separate events, since some website plugins give every date the same UID.
func buildGroups(uid string, components []*ics.VEvent) []group {
	slices.SortStableFunc(components, func(a, b *ics.VEvent) int { return cmp.Compare(getSequence(b), getSequence(a)) })
	var groups []group
	var overrides []*ics.VEvent
	for _, component := range components {
		switch {
		case getValue(component, ics.ComponentPropertyRecurrenceId) != "":
			overrides = append(overrides, component)
		case len(groups) == 0 || getSequence(component) == getSequence(groups[0].master):
			groups = append(groups, group{id: uid + deriveID(component), master: component})
		}
	}
	if len(groups) == 0 {
		return []group{{id: uid, overrides: overrides}}
	}
	if len(groups) == 1 {
		groups[0].id = uid
	}
	groups[0].overrides = overrides
	return groups
}

func deriveID(component *ics.VEvent) string {
	return strings.Join([]string{
		getValue(component, ics.ComponentPropertySummary),
		getValue(component, ics.ComponentPropertyDtStart),
		getValue(component, ics.ComponentPropertyLocation),
	}, "\n")
}

func getSequence(component *ics.VEvent) int {
	sequence, _ := strconv.Atoi(getValue(component, ics.ComponentPropertySequence)) // The default is zero.
	return sequence
}

// getMainComponent returns the component that gives a skipped group its title.
func (g group) getMainComponent() *ics.VEvent {
	if g.master != nil {
		return g.master
	}
	return g.overrides[0]
}

func (g group) isSeries() bool {
	return len(g.overrides) > 0 || getValue(g.master, ics.ComponentPropertyRrule) != "" || getValue(g.master, ics.ComponentPropertyRdate) != ""
}
