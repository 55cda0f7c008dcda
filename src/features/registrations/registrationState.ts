import type {DanceRole, EventCard, EventDetail, RegistrationSummary} from '../../api/schema';

/** Returns the user's registration if it holds a place or a waitlist position. */
export function getActiveRegistration({registration}: EventCard): RegistrationSummary | undefined {
  const isActive = registration?.status === 'confirmed' || registration?.status === 'waitlisted';
  return isActive ? registration : undefined;
}

export function acceptsRegistrations({registrationState}: EventDetail): boolean {
  return registrationState === 'open' || registrationState === 'full';
}

/** Returns the roles to choose from; none if the event does not ask for a role. */
export function getAllowedRoles({roleRequired, maxRoleImbalance}: EventDetail): DanceRole[] {
  if (!roleRequired) {
    return [];
  }
  return maxRoleImbalance ? ['leader', 'follower'] : ['leader', 'follower', 'none'];
}

/** Returns why a new registration would be waitlisted, or undefined if it would be confirmed. */
export function getWaitlistReason(event: EventDetail, role: DanceRole | null) {
  if (event.registrationState === 'full') {
    return 'full';
  }
  return role && event.waitlistedRoles.includes(role) ? 'roleBalance' : undefined;
}
