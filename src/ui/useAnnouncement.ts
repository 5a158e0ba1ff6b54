import { useEffect } from 'react';

import { announceText } from './host/announceText';

/**
 * Has VoiceOver or TalkBack speak `text` whenever it changes. A browser ignores this call and
 * speaks elements with the `alert` or `status` role, so the visible text needs one of those too.
 */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) announceText(text);
  }, [text]);
}
