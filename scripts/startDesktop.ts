import { runDesktop } from '../desktop/runDesktop';
import { ensureWebBuild } from './ensureWebBuild';

void runDesktop(['window', ...process.argv.slice(2)], ensureWebBuild);
