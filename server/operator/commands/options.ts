import { Option } from 'commander';
import { OperatorError } from '@/server/operator/errors';

export interface CommonOptions {
  dairy?: string;
  json?: boolean;
}

export const dairyOption = new Option('--dairy <name>', 'which dairy, if there is more than one');
export const jsonOption = new Option('--json', 'print JSON (use `npm run --silent` to pipe it)');

/** An option whose value goes through one of the readers that imports use. */
export function checkedOption(
  flags: string,
  description: string,
  read: (typed: string) => unknown,
): Option {
  const option = new Option(flags, description);
  return option.argParser((typed) => {
    try {
      return read(typed);
    } catch (error) {
      if (!(error instanceof OperatorError)) throw error;
      throw new OperatorError(`${option.long} ${error.message}`);
    }
  });
}

export function neededOption(...details: Parameters<typeof checkedOption>): Option {
  const [flags, description, read] = details;
  return checkedOption(flags, `${description} (required)`, read).makeOptionMandatory();
}
