// PLACEHOLDER: not built yet.
export function OrganizerScreen() {
  return null;
}
