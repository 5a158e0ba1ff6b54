import { watchLinkModule } from '../../modules/watch-link';
import type { WatchLink } from '../core/watch/WatchLink';
import { NativeWatchLink } from './NativeWatchLink';

/** Null except on an iPhone. */
export const watchLink: WatchLink | null = watchLinkModule?.isSupported()
  ? new NativeWatchLink(watchLinkModule)
  : null;
