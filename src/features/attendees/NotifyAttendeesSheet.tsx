// PLACEHOLDER: not built yet.
export function NotifyAttendeesSheet() {
  return null;
}
