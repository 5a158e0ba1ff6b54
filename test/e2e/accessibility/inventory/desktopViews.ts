import { PAYLOADS } from '../../../frames/payloads';
import { openLobbyGroup } from '../../beaconFlows';
import { pressControl, type View } from './View';

/** What a phone lacks: the side rail, the two panes and the desktop's own texts. */
export const DESKTOP_VIEWS: View[] = [
  { name: 'first steps', route: '/beacons', actions: [], text: 'Turn this device into a beacon' },
  {
    name: 'group beside the list',
    route: '/beacons/[groupId]',
    actions: [({ user, device }) => openLobbyGroup(user, device), pressControl('switch', 'Door')],
    text: /^Live$/,
  },
  {
    name: 'monitoring on a desktop',
    route: '/monitoring',
    actions: [pressControl('tab', 'Monitoring')],
    text: 'Background monitoring needs a phone or tablet',
  },
  {
    name: 'reading beside the dashboard',
    route: '/scan/reading',
    actions: [
      ({ lab }) => lab.addFixedBeacons([PAYLOADS.door]),
      pressControl('tab', 'Scan'),
      'Start scan',
      /^1\/7, /,
    ],
    text: 'First seen',
  },
];
