// PLACEHOLDER: not built yet.
export function ProfileScreen() {
  return null;
}
