// PLACEHOLDER: not built yet.
export function SchoolDetailScreen() {
  return null;
}
