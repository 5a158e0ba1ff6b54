interface HistoryEntry {
  readonly state: unknown;
  readonly url: string;
}

/**
 * Gives this frame a navigation history of its own. All frames of a page share one session history,
 * so "Back" on one device would otherwise navigate whichever device had navigated last.
 */
export function isolateFrameHistory(): void {
  const entries: HistoryEntry[] = [];
  let currentIndex = 0;

  function saveCurrentEntry(): void {
    entries[currentIndex] = { state: history.state, url: location.href };
  }

  history.pushState = (state, title, url) => {
    saveCurrentEntry();
    entries.length = ++currentIndex;
    history.replaceState(state, title, url);
  };

  history.go = (offset = 0) => {
    saveCurrentEntry();
    const entry = entries[currentIndex + offset];
    if (!entry) return;
    currentIndex += offset;
    history.replaceState(entry.state, '', entry.url);
    queueMicrotask(() => dispatchEvent(new PopStateEvent('popstate', { state: entry.state })));
  };
}
