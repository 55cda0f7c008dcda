// PLACEHOLDER: not built yet.
export function EditEventScreen() {
  return null;
}
