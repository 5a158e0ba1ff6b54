// Names cross the native boundary as strings, so no compiler reports a mismatch.
import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';

import { getEventFields, getFieldNames, getFunctions, getUnionValues } from './support/facade';
import { findAll, readNativeSource } from './support/nativeSource';

const swiftSource = readNativeSource('.swift');
const kotlinSource = readNativeSource('.kt');

const DICTIONARY_KEY = /"(\w+)"(?::| to )/g;

/** Returns a top-level declaration, up to the closing bracket in the first column. */
function getDeclaration(source: string, name: string) {
  const pattern = new RegExp(`^(?:enum class|enum|class|struct|func|fun) ${name}\\b.*?^[})]`, 'ms');
  const match = source.match(pattern);
  if (!match) throw new Error(`The native source has no declaration named ${name}`);
  return match[0];
}

function getSwiftEnumValues(declaration: string) {
  return findAll(declaration, /^ {2}case (.+)$/gm)
    .flatMap((line) => line.split(', '))
    .map((enumCase) => enumCase.match(/"(.+)"/)?.[1] ?? enumCase);
}

describe.each([
  {
    platform: 'Ios',
    source: swiftSource,
    recordTypes: ['IBeacon', 'RegionSpec'],
    getEnumValues: getSwiftEnumValues,
  },
  {
    platform: 'Android',
    source: kotlinSource,
    recordTypes: ['RegionSpec'],
    getEnumValues: (declaration: string) => findAll(declaration, /\("(.+)"\)/g),
  },
])(
  'the $platform module and the TypeScript facade',
  ({ platform, source, recordTypes, getEnumValues }) => {
    const expectedEventFields = getEventFields(['CommonEvents', `${platform}Events`]);
    const expectedEventNames = new Set(Object.keys(expectedEventFields));

    it('agree on the module name', () => {
      const loader = readFileSync('modules/beacon/index.ts', 'utf8');
      expect(findAll(source, /\bName\("(\w+)"\)/g)).toEqual([loader.match(/>\('(\w+)'\)/)[1]]);
    });

    it('agree on functions and their parameters', () => {
      const matches = source.matchAll(
        /\b(Async)?Function\("(\w+)"\) \{((?:[\s(,]*\w+: [\w<>[\]]+)*)/g,
      );
      const functions = Array.from(matches, ([, asyncPrefix, name, parameters]) => ({
        name,
        isAsync: asyncPrefix !== undefined,
        parameterNames: findAll(parameters, /(\w+): (?!Promise)/g),
      }));
      expect(new Set(functions)).toEqual(
        new Set(getFunctions(['CommonFunctions', `${platform}Functions`])),
      );
    });

    it('agree on the declared events', () => {
      const [declaration] = findAll(source, /\bEvents\(([^)]+)\)/g);
      expect(new Set(findAll(declaration, /"(\w+)"/g))).toEqual(expectedEventNames);
    });

    it('agree on the sent events', () => {
      expect(new Set(findAll(source, /sendEvent\(\s*"(\w+)"/g))).toEqual(expectedEventNames);
    });

    it('agree on the fields of each event', () => {
      expect.hasAssertions();
      for (const [, name, argument] of source.matchAll(/sendEvent\(\s*"(\w+)"(.*)/g)) {
        const encoderName = argument.match(/encode\w+/)?.[0];
        const body = encoderName ? getDeclaration(source, encoderName) : argument;
        expect(new Set(findAll(body, DICTIONARY_KEY)), name).toEqual(expectedEventFields[name]);
      }
    });

    it.each(recordTypes)('agree on the fields of the argument %s', (typeName) => {
      const record = getDeclaration(source, `${typeName}Record`);
      expect(new Set(findAll(record, /@Field var (\w+)/g))).toEqual(getFieldNames(typeName));
    });

    it.each(['PermissionState', 'RegionStatus', 'RegionEvent'])(
      'agree on the fields of the result %s',
      (typeName) => {
        const encoder = getDeclaration(source, `encode${typeName}`);
        expect(new Set(findAll(encoder, DICTIONARY_KEY))).toEqual(getFieldNames(typeName));
      },
    );

    it.each([
      ['PermissionName', getUnionValues('PermissionName')],
      ['Authorization', getUnionValues('Authorization')],
      ['LocationAuthorization', getUnionValues('LocationAuthorization')],
      ['RegionState', getUnionValues('RegionStatus', 'state')],
      ['RegionEventType', getUnionValues('RegionEvent', 'type')],
    ])('agree on the values of %s', (enumName, expectedValues) => {
      expect(new Set(getEnumValues(getDeclaration(source, enumName)))).toEqual(expectedValues);
    });
  },
);

describe('the TypeScript facade', () => {
  it('has the Bluetooth states that Swift reports', () => {
    const values = getSwiftEnumValues(getDeclaration(swiftSource, 'BluetoothState'));
    expect(new Set(values)).toEqual(getUnionValues('BluetoothState'));
  });

  it('has the proximities that Swift reports', () => {
    const values = findAll(swiftSource, /: return "(\w+)"/g);
    expect(new Set(values)).toEqual(getUnionValues('RangedBeacon', 'proximity'));
  });

  it('has the error codes of both platforms', () => {
    const codes = findAll(swiftSource + kotlinSource, /"(ERR_\w+)"/g);
    expect(new Set(codes)).toEqual(getUnionValues('ErrorCode'));
  });
});
