import { z } from 'zod';

import {
  parseScenarioFile,
  SCENARIO_FORMAT,
  serializeScenarioFile,
} from '../../../src/core/scenario/scenarioFile';
import {
  EXPORT_FORMAT,
  parseExportFile,
  serializeExportFile,
} from '../../../src/core/transfer/exportFile';
import { parseJson } from '../../../src/core/transfer/jsonDocument';
import type { CliContext } from '../CliContext';
import { readDocumentText } from './readDocumentText';

const kindSchema = z.object({ format: z.unknown(), steps: z.unknown() }).partial().catch({});

/** Also recognizes a damaged scenario, so that its rejection names the right kind of file. */
function isScenario(text: string): boolean {
  const namesScenarioFormat = text.includes(SCENARIO_FORMAT.name);
  const json = parseJson(namesScenarioFormat ? SCENARIO_FORMAT : EXPORT_FORMAT, text);
  const { format, steps } = kindSchema.parse(json);
  return format === SCENARIO_FORMAT.name || (format !== EXPORT_FORMAT.name && steps !== undefined);
}

export async function runCheck(context: CliContext, path: string): Promise<void> {
  const text = await readDocumentText(context, path);
  context.stdout.write(
    isScenario(text)
      ? serializeScenarioFile(parseScenarioFile(text))
      : serializeExportFile(parseExportFile(text)),
  );
}
