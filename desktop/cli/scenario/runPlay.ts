import { describeError, UserError } from '../../../src/core/common/errors';
import {
  createMissedStepError,
  describeScenario,
  describeStepStart,
} from '../../../src/core/scenario/describe';
import type { Scenario } from '../../../src/core/scenario/model';
import type { PlaybackEvent } from '../../../src/core/scenario/Playback';
import { parseScenarioFile } from '../../../src/core/scenario/scenarioFile';
import { ScenarioPlayer } from '../../../src/core/scenario/ScenarioPlayer';
import type { CliContext } from '../CliContext';
import { withRadioSession, type RadioSession } from '../radioSession';
import { formatStepLine } from './formatStepLine';
import { ProgressLine } from './ProgressLine';
import { readDocumentText } from './readDocumentText';

const PROGRESS_INTERVAL_MS = 200;

export interface PlayOptions {
  readonly json?: boolean;
  readonly adapter?: string;
}

function printEvent(
  { stdout, stderr, clock }: CliContext,
  event: PlaybackEvent,
  { json }: PlayOptions,
): void {
  if (event.type === 'steps-missed') {
    stderr.write(`${describeError(createMissedStepError(event.firstMissed))}\n`);
  }
  if (event.type !== 'step-started') return;
  if (json) stdout.write(`${formatStepLine(event, clock.getEpochMs())}\n`);
  else stderr.write(`${describeStepStart(event)}\n`);
}

/** Resolves with whether the scenario finished. An interruption rejects, since nobody can resume. */
function playToEnd(
  player: ScenarioPlayer,
  scenario: Scenario,
  session: RadioSession,
): Promise<boolean> {
  return new Promise((resolve, reject) => {
    let hasMissedSteps = false;
    player.onEvent((event) => {
      if (event.type === 'steps-missed') hasMissedSteps = true;
      if (event.type === 'failed') reject(event.error);
      if (event.type === 'interrupted') {
        const detail = session.access.status.detail ?? undefined;
        reject(new UserError(`The scenario ended early. ${event.reason}`, { detail }));
      }
      if (event.type !== 'ended') return;
      if (hasMissedSteps) reject(new UserError('Some steps were not played.'));
      else resolve(event.outcome === 'finished');
    });
    player.play('cli', scenario).catch(reject);
    session.stopRequested.then(() => player.stop()).then(() => resolve(false), reject);
  });
}

export async function runPlay(
  context: CliContext,
  path: string,
  options: PlayOptions,
): Promise<void> {
  const { clock, stderr } = context;
  const scenario = parseScenarioFile(await readDocumentText(context, path));

  await withRadioSession(context, options, async (session) => {
    await session.access.requireAccess('broadcast');
    const player = new ScenarioPlayer(session);
    const progressLine = new ProgressLine(stderr);
    player.onEvent((event) => {
      progressLine.clearProgress();
      printEvent(context, event, options);
    });

    stderr.write(`Playing “${scenario.name}” (${describeScenario(scenario)})\n`);
    const cancelTimer = clock.setInterval(
      () => progressLine.drawProgress(player),
      PROGRESS_INTERVAL_MS,
    );
    const hasFinished = await playToEnd(player, scenario, session).finally(cancelTimer);
    stderr.write(hasFinished ? 'Finished.\n' : 'Stopped.\n');
  });
}
