// PLACEHOLDER: not built yet.
export function DeleteAccountScreen() {
  return null;
}
