import { router, type Href } from 'expo-router';

/** Pops the current stack. After a reload or a link there is nothing to pop, so it opens `parentHref`. */
export function navigateBack(parentHref: Href): void {
  if (router.canDismiss()) router.back();
  else router.replace(parentHref);
}
