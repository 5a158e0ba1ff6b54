import { reaction } from 'mobx';

import type { Clock } from '../../src/core/common/Clock';
import type { Unsubscribe } from '../../src/core/common/Emitter';
import { decodeAdvertisement } from '../../src/core/frames/decodeAdvertisement';
import { findBlocker } from '../../src/core/radio/blockers';
import type { Air, Station } from '../air/Air';
import { getRadioStatus, type DeviceSettings } from './deviceSettings';
import type { Sighting, VirtualRegionMonitor } from './VirtualRegionMonitor';

const BATCH_INTERVAL_MS = 500;

interface Dependencies {
  readonly air: Air;
  readonly clock: Clock;
  readonly device: Station & { readonly settings: DeviceSettings };
  readonly monitor: VirtualRegionMonitor;
}

/** Refused notifications do not stop the monitor: its events still reach the log. */
function canMonitor(settings: DeviceSettings): boolean {
  const blocker = findBlocker(getRadioStatus(settings), 'monitor');
  return blocker === null || blocker === 'notifications-denied';
}

/** Passes the iBeacons that `device` hears to its region monitor, in batches. */
export function startBackgroundScan({ air, clock, device, monitor }: Dependencies): Unsubscribe {
  const batch: Sighting[] = [];
  const removeReceiver = air.addReceiver(device, ({ data, rssi }) => {
    if (!monitor.isActive) return;
    const frame = decodeAdvertisement(data);
    if (frame.type === 'ibeacon') batch.push({ ...frame, rssi });
  });
  const cancelInterval = clock.setInterval(() => {
    monitor.recordSightings(batch.splice(0));
    monitor.checkTimeouts();
  }, BATCH_INTERVAL_MS);
  const disposeReaction = reaction(
    () => canMonitor(device.settings),
    (isReceiving) => monitor.setReceiving(isReceiving),
    { fireImmediately: true },
  );

  return () => {
    removeReceiver();
    cancelInterval();
    disposeReaction();
  };
}
