// No compiler sees both sides of these names, so a mismatch would show only on a device.
import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import moduleConfig from '../../modules/watch-link/expo-module.config.json';

function readModuleFile(fileName: string) {
  return readFileSync(`modules/watch-link/${fileName}`, 'utf8');
}

/** Returns the first capture group of each match. Fails if there is no match. */
function findNames(source: string, pattern: RegExp) {
  const names = Array.from(source.matchAll(pattern), (match) => match[1]);
  expect(names, `Matches of ${pattern}`).not.toEqual([]);
  return names;
}

function listParameterNames(parameters: string) {
  return parameters.match(/\w+(?=:)/g);
}

const swiftModule = readModuleFile('ios/WatchLinkModule.swift');
const typeScriptModule = readModuleFile('WatchLinkModule.ts');

function listInterfaceFields(interfaceName: string) {
  const [body] = findNames(
    typeScriptModule,
    new RegExp(`interface ${interfaceName} {([^}]*)}`, 'g'),
  );
  return findNames(body, /readonly (\w+):/g);
}

function listDictionaryKeys(functionName: string) {
  const [body] = findNames(swiftModule, new RegExp(`func ${functionName}\\((.*?)\\n  }`, 'gs'));
  return findNames(body, /"(\w+)":/g);
}

describe('Swift and TypeScript agree on', () => {
  it('the module name', () => {
    expect(findNames(swiftModule, /\bName\("(\w+)"\)/g)).toEqual(
      findNames(readModuleFile('index.ts'), />\('(\w+)'\)/g),
    );
  });

  it('the functions, their parameters and whether they are asynchronous', () => {
    const swiftFunctions = Array.from(
      swiftModule.matchAll(/(Async)?Function\("(\w+)"\) \{ \((.*?)\)/g),
      ([, async, name, parameters]) => [name, listParameterNames(parameters), Boolean(async)],
    );
    const typeScriptFunctions = Array.from(
      typeScriptModule.matchAll(/^ {2}(\w+)\((.*)\): (Promise)?/gm),
      ([, name, parameters, promise]) => [name, listParameterNames(parameters), Boolean(promise)],
    );
    expect(swiftFunctions).not.toEqual([]);
    expect(swiftFunctions).toEqual(typeScriptFunctions);
  });

  it('the declared events', () => {
    const [declaration] = findNames(swiftModule, /\bEvents\((.*)\)/g);
    expect(findNames(declaration, /"(\w+)"/g)).toEqual(listInterfaceFields('WatchLinkEvents'));
  });

  it('the sent events', () => {
    expect(findNames(swiftModule, /sendEvent\("(\w+)"/g)).toEqual(
      listInterfaceFields('WatchLinkEvents'),
    );
  });

  it('the fields of a status', () => {
    expect(listDictionaryKeys('getStatus')).toEqual(listInterfaceFields('NativeWatchStatus'));
  });

  it('the fields of a command', () => {
    expect(listDictionaryKeys('handleCommand')).toEqual(listInterfaceFields('IncomingCommand'));
  });
});

it('uses one dictionary key for messages on the phone and the watch', () => {
  const pattern = /messageKey = "(\w+)"/g;
  expect(findNames(readModuleFile('ios/WatchSession.swift'), pattern)).toEqual(
    findNames(readFileSync('targets/watch/WatchStore.swift', 'utf8'), pattern),
  );
});

it.each([...moduleConfig.apple.modules, ...moduleConfig.apple.appDelegateSubscribers])(
  'defines the autolinked class %s',
  (className) => {
    expect(readModuleFile(`ios/${className}.swift`)).toContain(`public class ${className}:`);
  },
);
