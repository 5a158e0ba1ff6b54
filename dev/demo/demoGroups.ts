import type { ExportedGroup } from '../../src/core/transfer/exportFile';

export const LOBBY_UUID = 'E2C56DB5-DFFB-48D2-B060-D0F5A71096E0';
export const MUSEUM_UUID = '5A4BCFCE-174E-4BAC-A814-092E77F6B7E5';

export const TICKETS_BEACON = { label: 'Tickets', major: 10, minor: 1, measuredPower: -59 };
export const GIFT_SHOP_BEACON = { label: 'Gift shop', major: 10, minor: 3, measuredPower: -59 };

export const DEMO_GROUPS: readonly ExportedGroup[] = [
  {
    name: 'Lobby test',
    proximityUuid: LOBBY_UUID,
    beacons: [
      { label: 'Door', major: 1, minor: 7, measuredPower: -59 },
      { label: 'Reception', major: 1, minor: 8, measuredPower: -62 },
      { label: 'Elevator', major: 2, minor: 1, measuredPower: -65 },
    ],
  },
  {
    name: 'Museum tour',
    proximityUuid: MUSEUM_UUID,
    beacons: [
      TICKETS_BEACON,
      { label: 'Sculpture hall', major: 10, minor: 2, measuredPower: -59 },
      GIFT_SHOP_BEACON,
    ],
  },
];
