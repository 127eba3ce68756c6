/** Something that the operator can put right. Its message is one line, and all that they need. */
export class OperatorError extends Error {}

const QUOTED_MAX_LENGTH = 60;

/** Somebody's own text, set apart in a message and cut short if it runs on. */
export function quoted(text: string): string {
  return `"${text.length > QUOTED_MAX_LENGTH ? `${text.slice(0, QUOTED_MAX_LENGTH)}…` : text}"`;
}

/** Refuses a value. The reason continues a sentence that starts with it. */
export function refuse(text: string, reason: string): never {
  throw new OperatorError(`${quoted(text)} ${reason}`);
}
