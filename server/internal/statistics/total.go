package statistics

import "korak/server/api"

// calculateFillRate returns a whole percentage, rounded half up. Integers keep 14.5% from becoming 14.4999%.
func calculateFillRate(confirmedCount, capacity int) int {
	return (200*confirmedCount + capacity) / (2 * capacity)
}

// calculateTotal sums the figures. The fill rate covers the uncancelled events that have a capacity.
func calculateTotal(events []eventFigures) api.StatisticsTotal {
	var total api.StatisticsTotal
	var confirmedCount, capacity int
	for _, event := range events {
		total.ViewCount += event.ViewCount
		total.FollowCount += event.FollowCount
		total.RegistrationCount += event.RegistrationCount
		total.WaitlistCount += event.WaitlistCount
		if event.Capacity != nil && event.Status != api.EventStatusCancelled {
			confirmedCount += event.ConfirmedCount
			capacity += *event.Capacity
		}
	}
	if capacity > 0 {
		total.FillRate = new(calculateFillRate(confirmedCount, capacity))
	}
	return total
}
