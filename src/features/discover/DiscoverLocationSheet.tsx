// PLACEHOLDER: not built yet.
export function DiscoverLocationSheet() {
  return null;
}
