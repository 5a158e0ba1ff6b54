import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

import type { LinkSource } from '../core/links/LinkSource';

/** On Android this relies on `modules/beacon/plugin/withLaunchLink.ts`. */
export const linkSource: LinkSource = {
  onLink(listener) {
    function reportUrl(url: string): void {
      // expo-linking caches the latest URL, which would run again after a JavaScript reload.
      clearInitialURL();
      listener(url);
    }

    const subscription = addEventListener('url', ({ url }) => reportUrl(url));
    const launchUrl = getLinkingURL();
    if (launchUrl !== null) reportUrl(launchUrl);
    return () => subscription.remove();
  },
};
