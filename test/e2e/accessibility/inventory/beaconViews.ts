import { serializeExportFile } from '../../../../src/core/transfer/exportFile';
import { LONG_LABEL, LONG_NAME, SAMPLE_GROUPS } from './sampleGroups';
import { fillField, pressControl, type View } from './View';

/** They leave the sample groups in the library and one beacon on the air. */
export const BEACON_VIEWS: View[] = [
  {
    name: 'new group with an invalid UUID',
    route: '/beacons/new',
    actions: [pressControl('tab', 'Beacons'), 'New group', fillField('UUID', '1234')],
    text: 'Not a valid UUID',
  },
  {
    name: 'discard changes',
    dialog: 'useUnsavedChangesGuard',
    actions: ['Back'],
    text: 'Discard changes?',
  },
  {
    name: 'rejected import',
    route: '/beacons/import',
    actions: ['Discard', 'Import', fillField('Export text', '{'), 'Preview'],
    text: 'Not a valid beacon export',
  },
  {
    name: 'import preview',
    route: '/beacons/import',
    actions: [fillField('Export text', serializeExportFile(SAMPLE_GROUPS)), 'Preview'],
    text: 'Import preview',
  },
  {
    name: 'groups list with a notice',
    route: '/beacons',
    actions: ['Add 4 groups'],
    text: 'Imported 4 groups',
  },
  {
    name: 'group with a live beacon',
    route: '/beacons/[groupId]',
    actions: [pressControl('button', LONG_NAME), pressControl('switch', LONG_LABEL)],
    text: /^Live$/,
  },
  {
    name: 'group editor',
    route: '/beacons/[groupId]/edit',
    actions: ['Edit group'],
    text: 'Generate',
  },
  {
    name: 'delete group',
    dialog: 'GroupDetailScreen',
    actions: ['Back', 'Delete group'],
    text: 'Its broadcast stops first',
  },
  {
    name: 'new beacon',
    route: '/beacons/[groupId]/new',
    actions: ['Cancel', 'Add beacon'],
    text: 'New beacon',
  },
  {
    name: 'beacon editor',
    route: '/beacons/[groupId]/[beaconId]',
    actions: ['Back', pressControl('button', LONG_LABEL)],
    text: 'Edit beacon',
  },
  { name: 'appear at', dialog: 'AppearAtDialog', actions: ['Appear at…'], text: 'Real distance' },
  {
    name: 'delete beacon',
    dialog: 'BeaconEditor',
    actions: ['Cancel', 'Delete beacon'],
    text: 'This cannot be undone',
  },
];
