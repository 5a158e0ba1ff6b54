import type { ExportedGroup } from '../../../../src/core/transfer/exportFile';
import { LOBBY_EXPORT } from '../../beaconFlows';

/** The longest name and label: 40 characters, the label with no place to break. */
export const LONG_NAME = 'Airport terminal 2, departures and gates';
export const LONG_LABEL = 'Gepäckausgabeförderbandüberwachungsgerät';

export const LONG_GROUP: ExportedGroup = {
  name: LONG_NAME,
  proximityUuid: 'F7826DA6-4FA2-4E98-8024-BC5B71E0893E',
  beacons: [
    { label: LONG_LABEL, major: 65_535, minor: 65_532, measuredPower: -100 },
    { label: 'المدخل الرئيسي', major: 65_535, minor: 65_533, measuredPower: -59 },
    { label: '北口改札前の案内板', major: 65_535, minor: 65_534, measuredPower: -59 },
    { label: 'Café ☕️ 👩‍💻', major: 65_535, minor: 65_535, measuredPower: -20 },
  ],
};

export const SAMPLE_GROUPS: ExportedGroup[] = [
  LONG_GROUP,
  LOBBY_EXPORT,
  {
    name: 'متحف الفن الإسلامي',
    proximityUuid: 'B9407F30-F5F8-466E-AFF9-25556B57FE6D',
    beacons: [],
  },
  {
    name: '東京駅丸の内地下中央口 🚉',
    proximityUuid: 'FDA50693-A4E2-4FB1-AFCF-C6EB07647825',
    beacons: [],
  },
];
