// PLACEHOLDER: not built yet.
export function TeamScreen() {
  return null;
}
