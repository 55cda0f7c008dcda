// PLACEHOLDER: not built yet.
export function SearchScreen() {
  return null;
}
