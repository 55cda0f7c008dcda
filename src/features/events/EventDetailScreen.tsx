// PLACEHOLDER: not built yet.
export function EventDetailScreen() {
  return null;
}
