// The entry point of beacon.mjs.
import { join } from 'node:path';

import { runDesktop } from './runDesktop';

const args = process.argv.slice(2);

void runDesktop(args.length > 0 ? args : ['window'], async () => join(__dirname, 'app'));
