import { runCli } from './cli/runCli';
import { openSystemRadio } from './radio/openSystemRadio';

void runCli(openSystemRadio);
