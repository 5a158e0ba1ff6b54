import type { Blocker } from '../radio/blockers';

export interface SystemSettings {
  /** Opens the page of the system settings on which the user can resolve `blocker`. */
  openPage(blocker: Blocker): Promise<void>;
}
