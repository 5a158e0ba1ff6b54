import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { describeBroadcast } from '../../core/broadcast/Broadcaster';
import { InterruptionBanner } from './InterruptionBanner';
import { useServices } from './useServices';

export const BroadcastInterruptionBanner = observer(
  function BroadcastInterruptionBanner(): ReactNode {
    const { access, broadcastCommands } = useServices();
    const { interruption } = broadcastCommands;
    if (!interruption) return null;

    const isBlocked = access.getBlocker('broadcast') !== null;
    const hasBluetoothReturned = interruption.cause === 'bluetooth' && !isBlocked;
    return (
      <InterruptionBanner
        activity="broadcast"
        title={`${describeBroadcast(interruption.broadcast)} stopped`}
        detail={hasBluetoothReturned ? 'Bluetooth is on again.' : interruption.reason}
        isBlocked={isBlocked}
        onResume={() => broadcastCommands.resumeBroadcast()}
        onDismiss={() => broadcastCommands.dismissInterruption()}
      />
    );
  },
);
