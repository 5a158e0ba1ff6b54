import { router } from 'expo-router';

import { useCommand } from '../shell/useCommand';
import { useServices } from '../shell/useServices';

/** Returns a handler that starts a scan, or opens the chooser if the radio needs a UUID first. */
export function useStartScan(): () => void {
  const { scanner, scanTargets } = useServices();
  const runCommand = useCommand();
  return () => {
    if (scanTargets.isUsableChoice(scanner.targetUuids)) runCommand(() => scanner.startScan());
    else router.navigate('/scan/targets');
  };
}
