import { useRef } from 'react';

import { useCommand } from './useCommand';

/** Like `useCommand`, but drops a command while one is running, so a double tap creates one item. */
export function useExclusiveCommand(): (command: () => Promise<unknown>) => void {
  const runCommand = useCommand();
  const isRunning = useRef(false);
  return (command) => {
    if (isRunning.current) return;
    isRunning.current = true;
    runCommand(() => command().finally(() => (isRunning.current = false)));
  };
}
