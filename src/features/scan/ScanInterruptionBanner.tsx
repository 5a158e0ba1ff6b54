import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { BLOCKER_TITLES } from '../../core/radio/blockers';
import { InterruptionBanner } from '../shell/InterruptionBanner';
import { useServices } from '../shell/useServices';

const BLOCKER_REASONS: readonly string[] = Object.values(BLOCKER_TITLES);

export const ScanInterruptionBanner = observer(function ScanInterruptionBanner(): ReactNode {
  const { access, scanner } = useServices();
  const reason = scanner.interruptionReason;
  if (reason === null) return null;

  const isBlocked = access.getBlocker('scan') !== null;
  const isResolved = !isBlocked && BLOCKER_REASONS.includes(reason);
  return (
    <InterruptionBanner
      activity="scan"
      title="Scan stopped"
      detail={isResolved ? 'This device can scan again.' : reason}
      isBlocked={isBlocked}
      onResume={() => scanner.startScan()}
      onDismiss={() => scanner.dismissInterruption()}
    />
  );
});
