// PLACEHOLDER: not built yet.
export function UnsubscribeScreen() {
  return null;
}
