export function setWindowTitle(screenTitle: string): void {
  document.title = `${screenTitle} · Ble Beacon Simulator`;
}

/** Moves focus to `screen` if navigation has hidden or removed the focused control. */
export function recoverFocus(screen: HTMLElement | null): void {
  const { activeElement, body } = document;
  const isFocusLost = activeElement === body || !activeElement?.checkVisibility();
  if (document.hasFocus() && isFocusLost) screen?.focus({ preventScroll: true });
}

/** Makes the browser ask before it closes or reloads the page, until the result is called. */
export function confirmBeforeUnload(): () => void {
  const preventUnload = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', preventUnload);
  return () => window.removeEventListener('beforeunload', preventUnload);
}
