// PLACEHOLDER: not built yet.
export function MyEventsScreen() {
  return null;
}
