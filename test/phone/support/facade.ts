// Reads the names that modules/beacon/BeaconModule.ts declares, through the type checker.
import ts from 'typescript';

const FACADE_PATH = 'modules/beacon/BeaconModule.ts';

const program = ts.createProgram([FACADE_PATH], { strict: true, types: [], lib: ['lib.es5.d.ts'] });
const checker = program.getTypeChecker();
const typeSymbols = checker.getSymbolsInScope(
  program.getSourceFile(FACADE_PATH),
  ts.SymbolFlags.Type | ts.SymbolFlags.Alias,
);

function getType(typeName: string) {
  const symbol = typeSymbols.find(({ name }) => name === typeName);
  if (!symbol) throw new Error(`${FACADE_PATH} has no type named ${typeName}`);
  return checker.getDeclaredTypeOfSymbol(checker.getExportSymbolOfSymbol(symbol));
}

function getPropertyNames(type: ts.Type) {
  return type.getProperties().map(({ name }) => name);
}

function getMethods(typeNames: string[]) {
  return typeNames
    .flatMap((typeName) => getType(typeName).getProperties())
    .map((method) => {
      const [signature] = checker.getTypeOfSymbol(method).getCallSignatures();
      const isAsync = checker.typeToString(signature.getReturnType()).startsWith('Promise<');
      return { name: method.name, isAsync, parameters: signature.getParameters() };
    });
}

export function getFieldNames(typeName: string) {
  return new Set(getPropertyNames(getType(typeName)));
}

/** Returns the string literals of a union type, or of its field `fieldName`. */
export function getUnionValues(typeName: string, fieldName?: string) {
  const type = getType(typeName);
  const union = fieldName ? checker.getTypeOfSymbol(type.getProperty(fieldName)) : type;
  return new Set(union.types.map(({ value }) => value));
}

export function getFunctions(typeNames: string[]) {
  return getMethods(typeNames).map(({ name, isAsync, parameters }) => ({
    name,
    isAsync,
    parameterNames: parameters.map((parameter) => parameter.name),
  }));
}

/** Maps each event name to the field names of its body. */
export function getEventFields(typeNames: string[]) {
  const entries = getMethods(typeNames).map(({ name, parameters: [body] }) => [
    name,
    new Set(body ? getPropertyNames(checker.getTypeOfSymbol(body)) : []),
  ]);
  return Object.fromEntries(entries);
}
