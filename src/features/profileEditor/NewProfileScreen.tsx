// PLACEHOLDER: not built yet.
export function NewProfileScreen() {
  return null;
}
