import { InvalidArgumentError, Option } from 'commander';

const ADAPTER_NAME = /^hci\d+$/;

export function createAdapterOption(): Option {
  return new Option('--adapter <hciN>', 'the Bluetooth adapter to use (Linux)').argParser(
    (name) => {
      if (!ADAPTER_NAME.test(name)) throw new InvalidArgumentError('Enter a name such as hci0.');
      return name;
    },
  );
}

/** Returns the text for `command.addHelpText('after', …)`. */
export function formatExamples(...commandLines: string[]): string {
  return `\nExamples:\n${commandLines.map((line) => `  ${line}`).join('\n')}`;
}
