// The content of device-sqlite-v1 and of device-indexeddb-v1.json.
import { DOOR_BEACON, LOBBY_GROUP, LOBBY_UUID } from '../support/testPlatform';

export const ZERO_UUID = '00000000-0000-0000-0000-000000000000';
export const START_MS = Date.UTC(2027, 0, 1);
export const CAFE_GROUP = { name: 'Café 入口 🚪', proximityUuid: ZERO_UUID };
export const CAFE_BEACONS = [
  { label: 'مدخل', major: 0, minor: 65_535, measuredPower: -100 },
  { label: '007', major: 65_535, minor: 0, measuredPower: -20 },
];

const SYNCED = { updatedAt: START_MS, deleted: false, dirty: false, syncedAt: START_MS + 1_000 };
const UNSENT = { updatedAt: START_MS + 4_000, deleted: false, dirty: true, syncedAt: null };
const TOMBSTONE = { ...UNSENT, deleted: true, syncedAt: SYNCED.syncedAt };

function createId(index: number) {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

function createSession(idIndex: number, offsetMs: number, firstEventIdIndex: number, eventRows) {
  const id = createId(idIndex);
  const events = eventRows.map(([eventOffsetMs, type, uuid, major, minor, message], sequence) => ({
    id: createId(firstEventIdIndex + sequence),
    sessionId: id,
    sequence,
    at: START_MS + eventOffsetMs,
    type,
    uuid,
    major,
    minor,
    message,
  }));
  return { id, startedAt: START_MS + offsetMs, events };
}

export const DEVICE_SAMPLE = {
  groups: [
    { id: createId(2), ...LOBBY_GROUP, createdAt: START_MS, ...SYNCED },
    { id: createId(4), ...CAFE_GROUP, createdAt: START_MS + 1, ...SYNCED },
    { id: createId(6), ...LOBBY_GROUP, name: '', createdAt: START_MS + 2, ...TOMBSTONE },
  ],
  beacons: [
    { id: createId(3), groupId: createId(2), ...DOOR_BEACON, ...SYNCED },
    { id: createId(5), groupId: createId(4), ...CAFE_BEACONS[0], ...SYNCED },
    { id: createId(7), groupId: createId(6), ...DOOR_BEACON, label: '', ...TOMBSTONE },
    { id: createId(11), groupId: createId(4), ...CAFE_BEACONS[1], ...UNSENT },
  ],
  regions: [
    {
      id: createId(8),
      proximityUuid: LOBBY_UUID,
      major: null,
      minor: null,
      notifyEntry: true,
      notifyExit: true,
      ...SYNCED,
    },
    {
      id: createId(9),
      proximityUuid: ZERO_UUID,
      major: 0,
      minor: 7,
      notifyEntry: false,
      notifyExit: true,
      ...TOMBSTONE,
    },
  ],
  scenario: {
    id: createId(10),
    createdAt: START_MS,
    name: 'Прогулка',
    repeat: 'forever',
    steps: [
      { seconds: 60, beacon: { ...DOOR_BEACON, proximityUuid: LOBBY_UUID }, rampTo: -70 },
      { seconds: 1.5 },
    ],
  },
  values: {
    settings: {
      staleSeconds: 45,
      pathLossN: 2.7,
      smoothRssi: false,
      keepAwake: false,
      keepAwakeForWatch: false,
      allowAutomationLinks: true,
      theme: 'dark',
    },
    receiverSetup: { actualDistanceM: 2.5, calibratedPower: -62 },
    scanTargetUuids: [ZERO_UUID],
    regionSlotIds: [createId(8)],
    lastBeaconIdByGroupId: { [createId(4)]: createId(11) },
    clockOffsetMs: 2_000,
    syncOwner: {
      serverUrl: 'https://sync.example.com',
      userId: '14227b38-6855-4a0a-a431-7aa118b54e3f',
      email: 'owner@example.com',
    },
    syncProgress: {
      cursor: '6a4f88cf-5e54-4038-829c-b78a34eb095a.8',
      lastSyncedAt: SYNCED.syncedAt,
    },
  },
  /** Newest first. */
  sessions: [
    createSession(14, 4_000, 15, [
      [4_000, 'scan_started', ZERO_UUID, null, null, 'Scanning for 00000000'],
      [4_000, 'beacon_found', ZERO_UUID, 0, 65_535, 'Found مدخل 0/65535'],
      [5_000, 'scan_stopped', null, null, null, 'Stopped scanning'],
      [6_000, 'region_enter', LOBBY_UUID, null, null, 'Entered region E2C56DB5'],
    ]),
    createSession(1, 0, 12, [
      [2_000, 'broadcast_started', ZERO_UUID, 65_535, 0, 'Broadcasting 007 65535/0 at −20 dBm'],
      [3_000, 'broadcast_stopped', ZERO_UUID, 65_535, 0, 'Stopped 007 65535/0'],
    ]),
  ],
};
