import { reaction } from 'mobx';

import type { LinkSource } from '../../src/core/links/LinkSource';
import type { RegionMonitor } from '../../src/core/monitoring/RegionMonitor';
import type { Platform } from '../../src/core/Platform';
import { RemoteRadio } from '../../src/platform/desktop/RemoteRadio';
import { files } from '../../src/platform/files';
import { acquireStorageLock } from '../../src/platform/storage/acquireStorageLock';
import { createStorages } from '../../src/platform/storage/createStorages';
import { systemClock } from '../../src/platform/systemClock';
import { systemRandom } from '../../src/platform/systemRandom';
import { openLabSocket, type LabClient } from '../client/LabClient';
import { RADIO_PATH } from '../protocol';
import { DEVICE_PROFILES } from '../system/deviceKinds';
import { LabWatchLink } from '../watch/LabWatchChannel';
import { createLabSyncPlatform } from './createLabSyncPlatform';
import { formatDeviceQuery, type DeviceIdentity } from './deviceIdentity';
import { getStorageName } from './deviceStorage';

function createRegionMonitor(
  lab: LabClient,
  name: string,
  exitDelaySeconds: number,
): RegionMonitor {
  const { server } = lab;
  return {
    exitDelaySeconds,
    setRegions: (regions) => server.setRegions(name, regions),
    getRegionStatuses: () => server.getRegionStatuses(name),
    getQueuedEvents: () => server.getQueuedEvents(name),
    acknowledgeEvents: (eventIds) => server.acknowledgeEvents(name, eventIds),
    takeTappedEventId: () => server.takeTappedEventId(name),
    onChange: (listener) => lab.onDeviceEvent(name, 'monitor-change', () => listener()),
  };
}

/** A link that arrives while the app is starting waits for the listener, like a launch URL. */
function createLinkSource(lab: LabClient, name: string): LinkSource {
  const launchUrls: string[] = [];
  const stopQueueing = lab.onDeviceEvent(name, 'link', ({ url }) => launchUrls.push(url));
  return {
    onLink(listener) {
      stopQueueing();
      for (const url of launchUrls.splice(0)) queueMicrotask(() => listener(url));
      return lab.onDeviceEvent(name, 'link', ({ url }) => listener(url));
    },
  };
}

/** Real storage, files, clock and HTTP client, with the lab's radio and operating system. */
export async function createLabPlatform(
  lab: LabClient,
  identity: DeviceIdentity,
  onStorageLocked: () => void,
): Promise<Platform> {
  const { name, kind } = identity;
  const { capabilities, isMobile, exitDelaySeconds, hasWatch } = DEVICE_PROFILES[kind];
  const isForeground = (): boolean => lab.findDevice(name)?.settings.screen === 'app';
  const isOnline = (): boolean => lab.findDevice(name)?.settings.isOnline ?? false;
  await acquireStorageLock(getStorageName(name), onStorageLocked);
  const linkSource = isMobile ? createLinkSource(lab, name) : null;
  await lab.server.attachDevice(name, kind);

  return {
    ...createStorages(getStorageName(name)),
    clock: systemClock,
    random: systemRandom,
    files,
    radio: new RemoteRadio({
      capabilities,
      clock: systemClock,
      openSocket: () => openLabSocket(`${RADIO_PATH}${formatDeviceQuery(identity)}`),
      disconnectedDetail: 'The lab has stopped.',
    }),
    lifecycle: {
      isForeground,
      onForegroundChange: (listener) => reaction(isForeground, (value) => listener(value)),
    },
    systemSettings: { openPage: () => lab.server.updateSettings(name, { screen: 'settings' }) },
    syncPlatform: createLabSyncPlatform(name, isOnline),
    linkSource,
    regionMonitor:
      exitDelaySeconds === null ? null : createRegionMonitor(lab, name, exitDelaySeconds),
    watchLink: hasWatch ? new LabWatchLink(lab.createWatchPort(name, 'phone')) : null,
  };
}
