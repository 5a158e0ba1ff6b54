// Without the vendors' SDKs, a file that calls a framework can be parsed and linted, but not compiled.
import { describe, expect, it } from 'vitest';

import { listSourceFiles } from './support/sourceFiles';
import { runTool } from './support/toolchain';

describe('Swift sources', () => {
  const files = listSourceFiles('*.swift');

  it.each(files)('%s parses', async (file) => {
    await expect(runTool('swiftc', ['-parse', '-swift-version', '5', file])).resolves.toBe('');
  });

  it('pass swift-format', async () => {
    expect(files).toContain('modules/beacon/ios/BeaconModule.swift');
    await expect(runTool('swift', ['format', 'lint', '--strict', ...files])).resolves.toBe('');
  });
});

describe('Kotlin sources', () => {
  it('parse and pass ktlint', async () => {
    const files = listSourceFiles('*.kt');

    expect(files).toContainEqual(expect.stringMatching(/BeaconModule\.kt$/));
    await expect(runTool('ktlint', ['--log-level=error', ...files])).resolves.toBe('');
  });
});

describe('runTool', () => {
  it('names a missing compiler', async () => {
    await expect(runTool('missing-compiler', [])).rejects.toThrow(
      'missing-compiler is not on PATH',
    );
  });
});
