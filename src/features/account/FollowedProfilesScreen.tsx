// PLACEHOLDER: not built yet.
export function FollowedProfilesScreen() {
  return null;
}
