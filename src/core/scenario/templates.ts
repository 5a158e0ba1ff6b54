import { MAX_NAME_LENGTH } from '../beacon/fields';
import { UserError } from '../common/errors';
import { truncateText } from '../common/text';
import type { BeaconInput, GroupInput } from '../library/model';
import { solveAppearAt } from './appearAt';
import type { Scenario, ScenarioStep, StepBeacon } from './model';

/** An iPhone's distance estimate needs about this long to settle. */
const DWELL_SECONDS = 30;
/** iOS reports an exit after about 30 s of silence, and Android after 60 s or more. */
const EXIT_SILENCE: ScenarioStep = { seconds: 90 };
const FAR_DISTANCE_M = 10;
const IMMEDIATE_DISTANCE_M = 0.2;

export interface ScenarioTemplate {
  readonly title: string;
  readonly description: string;
  createSteps(beacons: readonly [StepBeacon, ...StepBeacon[]], pathLossN: number): ScenarioStep[];
}

function createApproachSteps(beacon: StepBeacon, pathLossN: number): ScenarioStep[] {
  const setup = { calibratedPower: beacon.measuredPower, actualDistanceM: 1, pathLossN };
  const farPower = solveAppearAt(FAR_DISTANCE_M, setup).measuredPower;
  const closePower = solveAppearAt(IMMEDIATE_DISTANCE_M, setup).measuredPower;
  return [
    { seconds: DWELL_SECONDS, beacon: { ...beacon, measuredPower: farPower }, rampTo: closePower },
    { seconds: DWELL_SECONDS, beacon: { ...beacon, measuredPower: closePower } },
    { seconds: DWELL_SECONDS, beacon: { ...beacon, measuredPower: closePower }, rampTo: farPower },
    EXIT_SILENCE,
  ];
}

export const SCENARIO_TEMPLATES: readonly ScenarioTemplate[] = [
  {
    title: 'Visit each beacon',
    description: `Every beacon in turn, ${DWELL_SECONDS} s each`,
    createSteps: (beacons) => beacons.map((beacon) => ({ seconds: DWELL_SECONDS, beacon })),
  },
  {
    title: 'Approach and leave',
    description: 'The first beacon goes from Far to Immediate and back',
    createSteps: ([beacon], pathLossN) => createApproachSteps(beacon, pathLossN),
  },
  {
    title: 'Enter and exit',
    description: `The first beacon for ${DWELL_SECONDS} s, then ${EXIT_SILENCE.seconds} s of silence`,
    createSteps: ([beacon]) => [{ seconds: DWELL_SECONDS, beacon }, EXIT_SILENCE],
  },
];

export function createStepBeacon({ proximityUuid }: GroupInput, beacon: BeaconInput): StepBeacon {
  const { label, major, minor, measuredPower } = beacon;
  return { label, proximityUuid, major, minor, measuredPower };
}

export function applyTemplate(
  template: ScenarioTemplate,
  group: GroupInput & { readonly beacons: readonly BeaconInput[] },
  pathLossN: number,
): Scenario {
  const [first, ...others] = group.beacons.map((beacon) => createStepBeacon(group, beacon));
  if (!first) throw new UserError('This group has no beacons', { detail: 'Add one first.' });
  return {
    name: truncateText(`${template.title}: ${group.name}`, MAX_NAME_LENGTH).trim(),
    repeat: 1,
    steps: template.createSteps([first, ...others], pathLossN),
  };
}
