import { serializeScenarioFile } from '../../../../src/core/scenario/scenarioFile';
import { LONG_GROUP, LONG_NAME } from './sampleGroups';
import { fillField, type View } from './View';

const SCENARIO_TEXT = serializeScenarioFile({
  name: 'From check-in to the gate and back again',
  repeat: 'forever',
  steps: [
    ...LONG_GROUP.beacons.map((beacon) => ({
      seconds: 600,
      beacon: { ...beacon, proximityUuid: LONG_GROUP.proximityUuid },
      rampTo: -70,
    })),
    { seconds: 300 },
  ],
});

/** They leave a scenario paused. */
export const SCENARIO_VIEWS: View[] = [
  {
    name: 'new scenario',
    route: '/beacons/scenarios/new',
    actions: ['Cancel', 'Back', 'Back', /^Scenarios, /, 'New scenario'],
    text: 'Repeat until stopped',
  },
  {
    name: 'scenario import',
    route: '/beacons/scenarios/import',
    actions: ['Back', 'Import scenario'],
    text: 'Scenario text',
  },
  {
    name: 'scenario import preview',
    route: '/beacons/scenarios/import',
    actions: [fillField('Scenario text', SCENARIO_TEXT), 'Preview'],
    text: 'Import preview',
  },
  {
    name: 'playing scenario',
    route: '/beacons/scenarios/[scenarioId]',
    actions: ['Add scenario', 'Actions for step 1', 'Play'],
    text: 'Repeats until stopped',
  },
  {
    name: 'delete step',
    dialog: 'StepRow',
    actions: ['Pause scenario', 'Delete step'],
    text: 'Delete step 1?',
  },
  {
    name: 'step editor',
    route: '/beacons/scenarios/[scenarioId]/steps/[stepNumber]',
    actions: ['Cancel', /^1 /],
    text: 'Ramp to',
  },
  {
    name: 'saved beacons',
    dialog: 'SavedBeaconDialog',
    actions: ['Use a saved beacon'],
    text: 'Choose a saved beacon',
  },
  {
    name: 'scenario editor',
    route: '/beacons/scenarios/[scenarioId]/edit',
    actions: ['Cancel', 'Back', 'Edit scenario'],
    text: 'Links find a scenario',
  },
  {
    name: 'delete scenario',
    dialog: 'ScenarioScreen',
    actions: ['Back', 'Delete scenario'],
    text: 'on this device only',
  },
  {
    name: 'scenario list',
    route: '/beacons/scenarios',
    actions: ['Cancel', 'Back'],
    text: '1 scenario',
  },
  {
    name: 'groups for a template',
    dialog: 'TemplateDialog',
    actions: [/^From a group/],
    text: 'Choose a group',
  },
  {
    name: 'templates',
    dialog: 'TemplateDialog',
    actions: [`${LONG_NAME}, 4 beacons`],
    text: 'Visit each beacon',
  },
];
