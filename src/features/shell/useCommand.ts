import { router } from 'expo-router';
import { useCallback } from 'react';

import { BlockedError } from '../../core/radio/blockers';
import type { Activity } from '../../core/radio/Radio';
import { useServices } from './useServices';

export function openPermissionScreen(activity: Activity): void {
  router.navigate({ pathname: '/permission', params: { activity } });
}

/**
 * Returns `runCommand`, for event handlers. A `BlockedError` opens the permission screen, and any
 * other error becomes a notice.
 */
export function useCommand(): (command: () => unknown) => void {
  const { notices } = useServices();
  return useCallback(
    (command) => {
      new Promise((resolve) => resolve(command())).catch((error: unknown) => {
        if (error instanceof BlockedError) openPermissionScreen(error.activity);
        else notices.showError(error);
      });
    },
    [notices],
  );
}
