// PLACEHOLDER: not built yet.
export function PrivacyScreen() {
  return null;
}
