import { pressControl, type View } from './View';

export const EMPTY_VIEWS: View[] = [
  { name: 'empty groups list', route: '/beacons', actions: [], text: 'No beacon groups yet' },
  {
    name: 'empty scenario list',
    route: '/beacons/scenarios',
    actions: [/^Scenarios, /],
    text: 'No scenarios yet',
  },
  {
    name: 'templates without a group',
    dialog: 'TemplateDialog',
    actions: [/^From a group/],
    text: 'No group has beacons yet',
  },
  {
    name: 'empty dashboard',
    route: '/scan',
    actions: ['Cancel', 'Back', pressControl('tab', 'Scan')],
    text: 'No beacons heard yet',
  },
  {
    name: 'empty region list',
    route: '/monitoring',
    actions: [pressControl('tab', 'Monitoring')],
    text: 'No regions yet',
  },
  {
    name: 'empty log',
    route: '/log',
    actions: [pressControl('tab', 'Log')],
    text: 'What happens appears here',
  },
];
