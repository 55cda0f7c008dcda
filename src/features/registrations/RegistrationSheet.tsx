// PLACEHOLDER: not built yet.
export function RegistrationSheet() {
  return null;
}
