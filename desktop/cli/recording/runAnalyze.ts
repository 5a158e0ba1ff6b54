import { z } from 'zod';

import { createIntegerSchema, fromIntegerText } from '../../../src/core/beacon/fields';
import { formatCount } from '../../../src/core/common/text';
import { ANALYSIS_HEADER, RecordingAnalyzer } from '../../../src/core/recording/RecordingAnalyzer';
import { MAX_BEACON_COUNT } from '../../../src/core/scan/BeaconTracker';
import {
  DEFAULT_SETTINGS,
  PATH_LOSS_RANGE,
  STALE_SECONDS_RANGE,
} from '../../../src/core/settings/settings';
import type { CliContext } from '../CliContext';
import { parseOptions } from '../parseOptions';
import { openRecording } from './openRecording';
import { writeOutput } from './writeOutput';

const MAX_BUFFERED_LENGTH = 65_536;
const EXPONENT_MESSAGE = `Enter a number from ${PATH_LOSS_RANGE.min} to ${PATH_LOSS_RANGE.max}`;
const staleSecondsSchema = createIntegerSchema(STALE_SECONDS_RANGE.min, STALE_SECONDS_RANGE.max);

const optionsSchema = z.object({
  stale: fromIntegerText(staleSecondsSchema).default(DEFAULT_SETTINGS.staleSeconds),
  exponent: z.coerce
    .number(EXPONENT_MESSAGE)
    .min(PATH_LOSS_RANGE.min, EXPONENT_MESSAGE)
    .max(PATH_LOSS_RANGE.max, EXPONENT_MESSAGE)
    .default(DEFAULT_SETTINGS.pathLossN),
  smoothing: z.boolean(),
});

export async function runAnalyze(
  context: CliContext,
  path: string,
  options: unknown,
): Promise<void> {
  const { stale, exponent, smoothing } = parseOptions(optionsSchema, options);
  const settings = { staleSeconds: stale, pathLossN: exponent, smoothRssi: smoothing };
  const analyzer = new RecordingAnalyzer(settings);

  let bufferedText = ANALYSIS_HEADER;
  for await (const rows of openRecording(context, path)) {
    for (const lines of analyzer.analyzeRows(rows)) {
      bufferedText += lines;
      if (bufferedText.length < MAX_BUFFERED_LENGTH) continue;
      await writeOutput(context.stdout, bufferedText);
      bufferedText = '';
    }
  }
  await writeOutput(context.stdout, bufferedText + analyzer.analyzeEnd());

  if (analyzer.isShorterThanOneSecond) {
    context.stderr.write('The recording is shorter than one second, so there are no rows.\n');
  }
  if (analyzer.hasExceededBeaconLimit) {
    const limit = formatCount(MAX_BEACON_COUNT, 'beacon');
    context.stderr.write(`Some beacons are left out: the dashboard lists up to ${limit}.\n`);
  }
}
