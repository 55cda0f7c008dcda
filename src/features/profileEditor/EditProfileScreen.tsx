// PLACEHOLDER: not built yet.
export function EditProfileScreen() {
  return null;
}
