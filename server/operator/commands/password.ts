import { createInterface } from 'node:readline';
import { PASSWORD_MAX_LENGTH } from '@/domain/auth';
import { OperatorError } from '@/server/operator/errors';

const PASSWORD_MIN_LENGTH = 8;

export const PASSWORD_HELP = `
The password (${PASSWORD_MIN_LENGTH} characters or more) is asked for and not shown as you type. In a
script, give it as the first line of standard input.`;

/** Never an argument, which would stay in the shell's history and show in the list of processes. */
export async function askForPassword(): Promise<string> {
  const terminal = Boolean(process.stdin.isTTY);
  // With no output stream, what is typed is not echoed.
  const input = createInterface({ input: process.stdin, terminal, historySize: 0 });
  const lines = input[Symbol.asyncIterator]();
  const ask = async (prompt: string): Promise<string> => {
    if (terminal) process.stderr.write(prompt);
    const { value = '' } = await lines.next();
    if (terminal) process.stderr.write('\n');
    // Notepad and PowerShell put a byte-order mark first, which no driver could type.
    return value.replace(/^\ufeff/, '');
  };

  try {
    const password = await ask('Password: ');
    if (!password) throw new OperatorError('No password was given, so nothing was saved.');
    if (password.length < PASSWORD_MIN_LENGTH || password.length > PASSWORD_MAX_LENGTH) {
      throw new OperatorError(
        `A password needs ${PASSWORD_MIN_LENGTH} to ${PASSWORD_MAX_LENGTH} characters.`,
      );
    }
    if (terminal && (await ask('Password again: ')) !== password) {
      throw new OperatorError('The two passwords differ, so nothing was saved.');
    }
    return password;
  } finally {
    input.close();
  }
}
