import { encodeAdvertisement } from '../../src/core/beacon/encode';
import { UserError } from '../../src/core/common/errors';
import { LOBBY_REGION } from '../monitoring/FakeRegionMonitor';
import { pickBeaconId, pickGroupId } from '../support/pickRows';
import { DOOR_BEACON, LOBBY_GROUP, LOBBY_UUID } from '../support/testPlatform';
import type { SimulatedPhone } from './SimulatedPhone';

/** What a command confirmed: the row, and the fields that it must now have. */
export interface ConfirmedEdit {
  table: 'groups' | 'beacons' | 'regions';
  id: string;
  fields: object;
}

type Action<Result> = (phone: SimulatedPhone, value: number) => Result;

const STEP_BEACON = { ...DOOR_BEACON, proximityUuid: LOBBY_UUID };
const SCENARIO = {
  name: 'Walk',
  repeat: 3,
  steps: [
    { seconds: 2, beacon: STEP_BEACON, rampTo: -80 },
    { seconds: 1 },
    { seconds: 1, beacon: { ...STEP_BEACON, minor: 9 } },
  ],
};

/** Keeps each fault switched on for about a quarter of the walk. */
const isFaulty = (value) => value % 4 === 0;

export const EDIT_ACTIONS: Record<string, Action<Promise<ConfirmedEdit[]>>> = {
  async createGroup({ services }) {
    const { id } = await services.libraryEditor.createGroup(LOBBY_GROUP);
    return [{ table: 'groups', id, fields: LOBBY_GROUP }];
  },
  async changeGroupUuid({ services }, value) {
    const id = pickGroupId(services, value);
    const fields = { proximityUuid: LOBBY_UUID.slice(0, -1) + (value % 10) };
    await services.libraryEditor.updateGroup(id, fields);
    return [{ table: 'groups', id, fields }];
  },
  async deleteGroup({ services }, value) {
    const id = services.library.groups.length > 2 ? pickGroupId(services, value) : 'missing';
    const beacons = services.library.getBeacons(id);
    const fields = { deleted: true };
    await services.libraryEditor.deleteGroup(id);
    return [
      { table: 'groups', id, fields },
      ...beacons.map((beacon) => ({ table: 'beacons', id: beacon.id, fields })),
    ];
  },
  async createBeacon({ services }, value) {
    const fields = { ...DOOR_BEACON, minor: value % 20 };
    const { id } = await services.libraryEditor.createBeacon(pickGroupId(services, value), fields);
    return [{ table: 'beacons', id, fields }];
  },
  async changePower({ services }, value) {
    const id = services.broadcastCommands.liveBeacon?.id ?? pickBeaconId(services, value);
    const fields = { measuredPower: -20 - (value % 81) };
    await services.libraryEditor.updateBeacon(id, fields);
    return [{ table: 'beacons', id, fields }];
  },
  async createRegion({ services }, value) {
    const fields = { ...LOBBY_REGION, major: value };
    const { id } = await services.libraryEditor.createRegion(fields);
    return [{ table: 'regions', id, fields }];
  },
};

export const CONTROL_ACTIONS: Record<string, Action<unknown>> = {
  startBeacon: ({ services }, value) =>
    services.broadcastCommands.startBeacon(pickBeaconId(services, value)),
  stopBroadcast: ({ services }) => services.broadcaster.stop(),
  resumeBroadcast: ({ services }) => services.broadcastCommands.resumeBroadcast(),
  startScan: ({ services }) => services.scanner.startScan([LOBBY_UUID]),
  stopScan: ({ services }) => services.scanner.stopScan(),
  playScenario: ({ services }) => services.scenarioPlayer.play('scenario-1', SCENARIO),
  controlScenario: ({ services }, value) =>
    services.scenarioPlayer[['pause', 'resume', 'resume', 'skipStep', 'stop'][value % 5]](),
  toggleGroupOnWatch: ({ services, sendWatchCommand }, value) =>
    sendWatchCommand(JSON.stringify({ type: 'toggle', groupId: pickGroupId(services, value) })),
  toggleScanOnWatch: ({ sendWatchCommand }) => sendWatchCommand('{"type":"scan"}'),
  receivePacket({ radio }, value) {
    const data = encodeAdvertisement({ ...DOOR_BEACON, uuid: LOBBY_UUID, minor: value % 5 });
    radio.scanListener?.onPacket({ data, rssi: -40 - (value % 50), address: null });
  },
  setBluetooth: ({ radio }, value) =>
    radio.setStatus({ bluetooth: isFaulty(value) ? 'off' : 'on' }),
  setForeground({ lifecycle }, value) {
    if (lifecycle.isForeground() === isFaulty(value)) lifecycle.setForeground(!isFaulty(value));
  },
  setRadioFaults({ radio }, value) {
    radio.latencyMs = [0, 0, 40, 700][value % 4];
    radio.advertiseError = value % 7 === 1 ? new UserError('Refused') : null;
    radio.stopAdvertisingError = value % 9 === 1 ? new UserError('Busy') : null;
    radio.scanError = value % 11 === 1 ? new UserError('Refused') : null;
  },
  dropAdvertisement: ({ radio }, value) =>
    isFaulty(value) && radio.advertisedBeacon && radio.dropAdvertisement(new UserError('Dropped')),
  setStorageFault: ({ storage }, value) =>
    (storage.writeError = isFaulty(value) ? new Error('disk full') : null),
  setNetworkFaults({ network }, value) {
    network.dropsPushResponses = value % 7 === 1;
    network.responseDelayMs = [0, 50, 3_000][value % 3];
    network.setOffline(isFaulty(value));
  },
  killApp: (phone, value) => value % 8 === 1 && phone.launchApp(),
};
