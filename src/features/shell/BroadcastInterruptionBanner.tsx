import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { describeBroadcast } from '../../core/broadcast/Broadcaster';
import { Banner, Button } from '../../ui';
import { openPermissionScreen, useCommand } from './useCommand';
import { useServices } from './useServices';

export const BroadcastInterruptionBanner = observer(
  function BroadcastInterruptionBanner(): ReactNode {
    const { access, broadcastCommands } = useServices();
    const runCommand = useCommand();
    const { interruption } = broadcastCommands;
    if (!interruption) return null;

    const isBlocked = access.getBlocker('broadcast') !== null;
    const hasBluetoothReturned = interruption.cause === 'bluetooth' && !isBlocked;
    return (
      <Banner
        tone="warning"
        title={`${describeBroadcast(interruption.broadcast)} stopped`}
        detail={hasBluetoothReturned ? 'Bluetooth is on again.' : interruption.reason}
        actions={
          isBlocked ? (
            <Button label="Fix" onPress={() => openPermissionScreen('broadcast')} />
          ) : (
            <Button
              label="Resume"
              accessibilityLabel="Resume broadcast"
              onPress={() => runCommand(() => broadcastCommands.resumeBroadcast())}
            />
          )
        }
        onDismiss={() => broadcastCommands.dismissInterruption()}
      />
    );
  },
);
