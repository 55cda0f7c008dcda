// PLACEHOLDER: not built yet.
export function AttendeesScreen() {
  return null;
}
