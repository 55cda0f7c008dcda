// PLACEHOLDER: not built yet.
export function CreditsScreen() {
  return null;
}
