export function preventUnload() {
  const requestConfirmation = (event: BeforeUnloadEvent) => event.preventDefault();
  window.addEventListener('beforeunload', requestConfirmation);
  return () => window.removeEventListener('beforeunload', requestConfirmation);
}
