// PLACEHOLDER: not built yet.
export function TeacherDetailScreen() {
  return null;
}
