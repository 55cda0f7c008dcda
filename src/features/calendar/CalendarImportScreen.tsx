// PLACEHOLDER: not built yet.
export function CalendarImportScreen() {
  return null;
}
