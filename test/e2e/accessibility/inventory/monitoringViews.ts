import { LONG_LABEL, LONG_NAME } from './sampleGroups';
import { pressControl, type View } from './View';

export const MONITORING_VIEWS: View[] = [
  {
    name: 'new region',
    route: '/monitoring/new',
    actions: ['Cancel', pressControl('tab', 'Monitoring'), 'Add region'],
    text: 'New region',
  },
  { name: 'group picker', dialog: 'PickerButton', actions: ['Choose a group'], text: 'F7826DA6…' },
  {
    name: 'beacon picker',
    dialog: 'PickerButton',
    actions: [pressControl('button', LONG_NAME), 'Choose a beacon'],
    text: /^65535\/65532$/,
  },
  {
    name: 'region list',
    route: '/monitoring',
    actions: [`${LONG_LABEL}, 65535/65532`, pressControl('switch', 'Notify on entry'), 'Save'],
    text: '1 of 20 regions',
  },
  {
    name: 'region editor',
    route: '/monitoring/[regionId]',
    actions: [pressControl('button', LONG_NAME)],
    text: 'Edit region',
  },
  {
    name: 'delete region',
    dialog: 'RegionEditor',
    actions: ['Delete region'],
    text: 'Delete this region?',
  },
];
