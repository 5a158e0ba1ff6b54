import { z } from 'zod';

import {
  DEFAULT_MEASURED_POWER,
  identifierTextSchema,
  measuredPowerTextSchema,
  uuidSchema,
} from '../../src/core/beacon/fields';
import { formatPair } from '../../src/core/beacon/identity';
import { UserError } from '../../src/core/common/errors';
import { formatDbm } from '../../src/core/common/text';
import type { CliContext } from './CliContext';
import { parseOptions } from './parseOptions';
import { withRadioSession } from './radioSession';
import { describeTimeLimit, secondsSchema, waitWithTimeLimit } from './timeLimit';

const optionsSchema = z.object({
  uuid: uuidSchema,
  major: identifierTextSchema,
  minor: identifierTextSchema,
  power: measuredPowerTextSchema.default(DEFAULT_MEASURED_POWER),
  seconds: secondsSchema.optional(),
  adapter: z.string().optional(),
});

export async function runBroadcast(context: CliContext, options: unknown): Promise<void> {
  const { power, seconds, adapter, ...identity } = parseOptions(optionsSchema, options);
  const beacon = { ...identity, measuredPower: power };

  await withRadioSession(context, { adapter }, async ({ access, broadcaster, stopRequested }) => {
    const interrupted = new Promise<UserError>((resolve) => {
      broadcaster.onInterruption(({ reason }) => {
        const detail = access.status.detail ?? undefined;
        resolve(new UserError(`The broadcast ended. ${reason}`, { detail }));
      });
    });
    await broadcaster.start({ source: { kind: 'direct', id: 'cli' }, label: 'Beacon', beacon });
    if (!broadcaster.live) throw await interrupted;

    const description = `${beacon.uuid} ${formatPair(beacon)} at ${formatDbm(power)}`;
    context.stderr.write(`Broadcasting ${description}${describeTimeLimit(seconds)}\n`);
    const failure = await waitWithTimeLimit(context.clock, seconds, [stopRequested, interrupted]);
    if (failure) throw failure;
    await broadcaster.stop();
    context.stderr.write('Stopped.\n');
  });
}
