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

/**
 * Calls `onBack` in place of the browser's own Back, until the result is called. The router applies
 * a history change without asking the screens that it removes.
 */
export function interceptBrowserBack(onBack: () => void): () => void {
  function handleNavigate(event: NavigateEvent): void {
    const isBack =
      event.navigationType === 'traverse' &&
      event.destination.index < (navigation.currentEntry?.index ?? 0);
    if (!isBack || !event.userInitiated || !event.cancelable) return;
    event.preventDefault();
    onBack();
  }
  // Older versions of Firefox and Safari lack the Navigation API.
  window.navigation?.addEventListener('navigate', handleNavigate);
  return () => window.navigation?.removeEventListener('navigate', handleNavigate);
}
