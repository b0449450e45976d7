/** Has the browser ask before a reload or a close, until the returned function is called. */
export function guardUnload(): () => void {
  const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}

/** The browser's Back has already changed the address by the time that the navigator refuses it. */
export function undoHistoryStep(): void {
  window.history.forward();
}
