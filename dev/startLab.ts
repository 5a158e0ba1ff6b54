// The entry point of `npm run dev`.
import { reaction } from 'mobx';

import { describeError } from '../src/core/common/errors';
import { getLabPort } from './server/getLabPort';
import { startLabServer } from './server/startLabServer';
import { prebuildBundle, startMetro, waitForMetro } from './server/startMetro';

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

async function startLab(): Promise<void> {
  const port = getLabPort();
  // A signal's default action would skip the "exit" listener that stops Metro.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, () => process.exit(0));

  console.log('Bundling the app. The first run takes about a minute.');
  const metro = await startMetro();
  metro.process.once('exit', () => exitWithError('The bundler stopped, so the lab stops too.'));
  await waitForMetro(metro);

  const { url, lab } = await startLabServer({
    port,
    appSource: { metroUrl: metro.url },
    databaseUrl: process.env.DATABASE_URL || null,
  });
  lab.addDevice('android', 'lab-page');
  lab.addDevice('android', 'lab-page');
  reaction(
    () => lab.inbox[0],
    (mail) => mail && console.log(`Sign-in code for ${mail.to}: ${mail.code}`),
  );
  await prebuildBundle(metro);
  console.log(`\nThe lab is at ${url}\n`);
}

startLab().catch((error: NodeJS.ErrnoException) => {
  exitWithError(
    error.code === 'EADDRINUSE'
      ? `Port ${getLabPort()} is in use. Stop the other program, or set PORT to a free port.`
      : `The lab could not start. ${describeError(error)}`,
  );
});
