import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { AppState } from 'react-native';

import type { LinkSource } from '../core/links/LinkSource';

export const linkSource: LinkSource = {
  onLink(listener) {
    function reportUrl(url: string | null): void {
      if (url === null) return;
      // expo-linking caches the latest URL. Clearing it keeps a link from being reported twice.
      clearInitialURL();
      listener(url);
    }

    const subscriptions = [
      addEventListener('url', ({ url }) => reportUrl(url)),
      // Android raises no "url" event when a link creates a new activity in a running process.
      AppState.addEventListener('change', (state) => {
        if (state === 'active') reportUrl(getLinkingURL());
      }),
    ];
    reportUrl(getLinkingURL());
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
