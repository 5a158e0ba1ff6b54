import { reaction } from 'mobx';
import { z } from 'zod';

import { nameSchema } from '../../src/core/beacon/fields';
import type { Unsubscribe } from '../../src/core/common/Emitter';
import type { RegionMonitor } from '../../src/core/monitoring/RegionMonitor';
import { createSocketRpc, type RpcSocket } from '../../src/platform/desktop/socketRpc';
import { arrangeDemo } from '../demo/arrangeDemo';
import type { Lab } from '../Lab';
import type { LabEvents, LabRequests } from '../protocol';
import { DEVICE_KINDS } from '../system/deviceKinds';

const kindSchema = z.enum(DEVICE_KINDS);
const positionSchema = z.object({ x: z.number(), y: z.number() });

/** Serves `lab` to the `LabClient` at the other end of an open socket. */
export function serveControl(lab: Lab, socket: RpcSocket): void {
  const subscriptions: Unsubscribe[] = [];

  function getMonitor(name: string): RegionMonitor {
    const { monitor } = lab.getDevice(name);
    if (!monitor) throw new Error(`Device "${name}" has no region monitor`);
    return monitor;
  }

  const page = createSocketRpc<LabEvents, LabRequests>(socket, {
    getState: () => lab.getState(),
    attachDevice: (name, kind) => {
      const device = lab.findOrAddDevice(nameSchema.parse(name), kindSchema.parse(kind));
      subscriptions.push(device.addConnection());
    },
    addDevice: (kind) => lab.addDevice(kindSchema.parse(kind), 'lab-page').name,
    addFixedBeacons: (payloadText) => lab.addFixedBeacons(payloadText),
    moveStation: (name, position) => lab.moveStation(name, positionSchema.parse(position)),
    removeStation: (name) => lab.removeStation(name),
    setNoisy: (isNoisy) => lab.air.setNoisy(isNoisy),
    loadDemo: () => arrangeDemo(lab),
    playRecording: (fileName, text) => lab.recordingPlayer.play(fileName, text),
    stopRecording: () => lab.recordingPlayer.stop(),

    updateSettings: (name, change) => lab.getDevice(name).updateSettings(change),
    answerPrompt: (name, promptId, isAllowed) =>
      lab.getDevice(name).prompter.answerPrompt(promptId, isAllowed),
    tapNotification: (name, eventId) => lab.getDevice(name).tapNotification(eventId),
    openLink: (name, url) => lab.openLink(name, url),
    relayWatchPacket: (name, type, packet) => lab.emitDeviceEvent(name, { type, packet }),

    setRegions: (name, regions) => getMonitor(name).setRegions(regions),
    getRegionStatuses: (name) => getMonitor(name).getRegionStatuses(),
    getQueuedEvents: (name) => getMonitor(name).getQueuedEvents(),
    acknowledgeEvents: (name, eventIds) => getMonitor(name).acknowledgeEvents(eventIds),
    takeTappedEventId: (name) => getMonitor(name).takeTappedEventId(),
  });

  subscriptions.unshift(
    reaction(
      () => lab.getState(),
      (state) => void page.onState.asEvent(state),
    ),
    lab.onDeviceEvent(({ name, event }) => void page.onDeviceEvent.asEvent(name, event)),
  );
  socket.addEventListener('close', () => {
    for (const unsubscribe of subscriptions) unsubscribe();
  });
}
