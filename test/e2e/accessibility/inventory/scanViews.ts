import { CALIBRATION_DURATION_MS } from '../../../../src/core/scan/Calibration';
import { PAYLOADS } from '../../../frames/payloads';
import { SAMPLE_GROUPS } from './sampleGroups';
import { pressControl, type Session, type View } from './View';

function addNearbyBeacons({ lab }: Session) {
  const savedBeacons = SAMPLE_GROUPS.flatMap(({ proximityUuid, beacons }) =>
    beacons.map((beacon) => ({ ...beacon, uuid: proximityUuid })),
  );
  lab.addFixedBeacons([...savedBeacons, PAYLOADS.withBatteryByte, PAYLOADS.eddystoneUrl]);
}

/** Waits for the 20 packets that a result needs, then advances the app's monotonic clock. */
async function finishSampling({ device: { page } }: Session) {
  await page
    .getByText(/^([2-9]\d|\d{3}) packets$/)
    .filter({ visible: true })
    .waitFor();
  await page.evaluate((offsetMs) => {
    const getTimeMs = performance.now.bind(performance);
    performance.now = () => getTimeMs() + offsetMs;
  }, CALIBRATION_DURATION_MS);
}

export const SCAN_VIEWS: View[] = [
  {
    name: 'UUID chooser',
    route: '/scan/targets',
    actions: ['Cancel', pressControl('tab', 'Scan'), /^Scan for: /],
    text: 'Choose UUIDs',
  },
  {
    name: 'dashboard while recording',
    route: '/scan',
    actions: ['Back', addNearbyBeacons, 'Start scan', 'Record'],
    text: /^[1-9][\d,]* of up to/,
  },
  {
    name: 'discard recording',
    dialog: 'RecordingControls',
    actions: ['Finish recording', 'Discard recording'],
    text: 'Discard the recording?',
  },
  {
    name: 'sort order',
    dialog: 'ListControls',
    actions: ['Cancel', /^Sort: /],
    text: 'Sort each section by',
  },
  {
    name: 'stopped dashboard with a recording',
    route: '/scan',
    actions: ['Done', 'Stop scan'],
    text: 'Stopped at',
  },
  {
    name: 'reading detail',
    route: '/scan/reading',
    actions: [/^65535\/65532, /],
    text: 'First seen',
  },
  {
    name: 'calibration',
    route: '/scan/calibrate',
    actions: ['Calibrate', 'Start sampling'],
    text: / s left$/,
  },
  {
    name: 'calibration result',
    route: '/scan/calibrate',
    actions: [finishSampling],
    text: 'Copy value',
  },
  {
    name: 'scan help',
    route: '/scan/help',
    actions: ['Back', 'Back', 'Stop scan', /^Why can.t I see it/],
    text: 'Also check',
  },
];
