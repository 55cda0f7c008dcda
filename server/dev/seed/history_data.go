package seed

import (
	"time"

	"korak/server/api"
)

// history is ordered oldest first. It gives Ana a registration in every status, and an inbox.
var history = []historyEntry{
	{9 * day, "Charleston v enem popoldnevu", createRegistration{ana, api.DanceRoleNone}},
	{8 * day, "Swingout clinic", createRegistration{ana, api.DanceRoleFollower}},
	{7 * day, "House foundations", createRegistration{ana, api.DanceRoleNone}},
	// Tilen takes the last place, so his cancellation promotes Ana.
	{6 * day, "Kizomba vikend ob jezeru", createRegistration{tilen, api.DanceRoleLeader}},
	{5 * day, "Kizomba vikend ob jezeru", createRegistration{ana, api.DanceRoleFollower}},
	{3 * day, "Balboa intensive", createRegistration{ana, api.DanceRoleFollower}},
	{2 * day, "Milonga ob reki", createRegistration{ana, api.DanceRoleNone}},
	{1 * day, "House foundations", cancelEvent{}},
	{3 * time.Hour, "Milonga ob reki", sendMessage{"Vhod je tokrat z dvoriščne strani. Sledite lučkam."}},
	{30 * time.Minute, "Swingout clinic", postponeEvent{time.Hour}},
	{5 * time.Minute, "Kizomba vikend ob jezeru", cancelRegistration{tilen}},
}
