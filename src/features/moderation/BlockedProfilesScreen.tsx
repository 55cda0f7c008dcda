// PLACEHOLDER: not built yet.
export function BlockedProfilesScreen() {
  return null;
}
