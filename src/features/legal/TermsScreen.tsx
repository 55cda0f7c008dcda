// PLACEHOLDER: not built yet.
export function TermsScreen() {
  return null;
}
