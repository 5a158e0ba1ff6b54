import { isAutomationLink } from '../core/links/automationLink';

/** An automation link is a command for `LinkHandler`, not a route. Null keeps the current screen. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!isAutomationLink(path)) return path;
  return initial ? '/' : null;
}
