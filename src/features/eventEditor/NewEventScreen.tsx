// PLACEHOLDER: not built yet.
export function NewEventScreen() {
  return null;
}
