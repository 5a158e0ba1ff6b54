import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeAll } from 'vitest';

import { createBuildDirectory, runTool } from './support/toolchain';
import { createDriver, describeTracker, type RunDriver } from './support/trackerDriver';

let runDriver: RunDriver;

beforeAll(async () => {
  const directory = await createBuildDirectory();
  await cp('test/native/swift/Package.swift', join(directory, 'Package.swift'));
  await cp('test/native/swift/main.swift', join(directory, 'Sources/main.swift'));
  await cp('modules/beacon/ios/Core', join(directory, 'Sources'), { recursive: true });
  await runTool('swift', ['build', '--package-path', directory, '-Xswiftc', '-warnings-as-errors']);
  // Through `swift run`, because the Swift runtime may exist only in the compiler's own root.
  runDriver = createDriver('swift', ['run', '--package-path', directory, '--skip-build', 'Driver']);
  return () => rm(directory, { recursive: true });
});

describeTracker('ios', (commands) => runDriver(commands));
