package registration

import (
	"slices"
	"time"

	"korak/server/api"
)

// availabilityColumns selects an Availability from events joined with registration_counts.
const availabilityColumns = `events.status, start_at, end_at, registration_open, reg_opens_at, reg_closes_at,
	capacity, max_role_imbalance, confirmed_count, leader_count, follower_count, waitlist_count`

// Availability holds the values of an event that decide whether a registration is accepted and confirmed.
type Availability struct {
	Status           api.EventStatus
	StartAt          time.Time
	EndAt            time.Time
	RegistrationOpen bool
	RegOpensAt       *time.Time
	RegClosesAt      *time.Time
	Capacity         *int
	MaxRoleImbalance *int
	api.RegistrationCounts
}

// GetState returns the registration state at now.
func (a Availability) GetState(now time.Time) api.RegistrationState {
	closesAt := a.StartAt
	if a.RegClosesAt != nil {
		closesAt = *a.RegClosesAt
	}
	switch {
	case a.Status == api.EventStatusCancelled:
		return api.RegistrationStateCancelled
	case !now.Before(a.EndAt):
		return api.RegistrationStateEnded
	case !a.RegistrationOpen || a.Status == api.EventStatusDraft:
		return api.RegistrationStateNotOffered
	case !now.Before(closesAt):
		return api.RegistrationStateClosed
	case a.RegOpensAt != nil && now.Before(*a.RegOpensAt):
		return api.RegistrationStateNotYetOpen
	case a.isFull():
		return api.RegistrationStateFull
	default:
		return api.RegistrationStateOpen
	}
}

// ListWaitlistedRoles returns the roles for which a new registration would be waitlisted. It is never nil.
func (a Availability) ListWaitlistedRoles() []api.DanceRole {
	return slices.DeleteFunc([]api.DanceRole{api.DanceRoleLeader, api.DanceRoleFollower, api.DanceRoleNone}, a.canConfirm)
}

func (a Availability) isFull() bool {
	return a.Capacity != nil && a.ConfirmedCount >= *a.Capacity
}

// canConfirm reports whether one more attendee in role stays within the capacity and the role imbalance.
func (a Availability) canConfirm(role api.DanceRole) bool {
	switch {
	case a.isFull():
		return false
	case a.MaxRoleImbalance != nil && role == api.DanceRoleLeader:
		return a.LeaderCount-a.FollowerCount < *a.MaxRoleImbalance
	case a.MaxRoleImbalance != nil && role == api.DanceRoleFollower:
		return a.FollowerCount-a.LeaderCount < *a.MaxRoleImbalance
	default:
		return true
	}
}

// countPromotion returns the availability after one waitlisted attendee in role is confirmed.
func (a Availability) countPromotion(role api.DanceRole) Availability {
	a.WaitlistCount--
	a.ConfirmedCount++
	if role == api.DanceRoleLeader {
		a.LeaderCount++
	}
	if role == api.DanceRoleFollower {
		a.FollowerCount++
	}
	return a
}
