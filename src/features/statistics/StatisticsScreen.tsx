// PLACEHOLDER: not built yet.
export function StatisticsScreen() {
  return null;
}
