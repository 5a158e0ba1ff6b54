import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { BLOCKER_TITLES } from '../../core/radio/blockers';
import { Banner, Button } from '../../ui';
import { openPermissionScreen, useCommand } from '../shell/useCommand';
import { useServices } from '../shell/useServices';

const BLOCKER_REASONS: readonly string[] = Object.values(BLOCKER_TITLES);

export const ScanInterruptionBanner = observer(function ScanInterruptionBanner(): ReactNode {
  const { access, scanner } = useServices();
  const runCommand = useCommand();
  const reason = scanner.interruptionReason;
  if (reason === null) return null;

  const isBlocked = access.getBlocker('scan') !== null;
  const isResolved = !isBlocked && BLOCKER_REASONS.includes(reason);
  return (
    <Banner
      tone="warning"
      title="Scan stopped"
      detail={isResolved ? 'This device can scan again.' : reason}
      actions={
        isBlocked ? (
          <Button label="Fix" onPress={() => openPermissionScreen('scan')} />
        ) : (
          <Button
            label="Resume"
            accessibilityLabel="Resume scan"
            onPress={() => runCommand(() => scanner.startScan())}
          />
        )
      }
      onDismiss={() => scanner.dismissInterruption()}
    />
  );
});
