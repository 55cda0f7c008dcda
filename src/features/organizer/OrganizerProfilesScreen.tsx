// PLACEHOLDER: not built yet.
export function OrganizerProfilesScreen() {
  return null;
}
