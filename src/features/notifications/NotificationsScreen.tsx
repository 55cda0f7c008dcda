// PLACEHOLDER: not built yet.
export function NotificationsScreen() {
  return null;
}
