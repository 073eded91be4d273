/** A failure that the operator can fix. Its message names the cause and is fit to print. */
export class CommandError extends Error {}

/** Returns the message of the root cause. Drizzle's own message quotes every query parameter. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error.cause;
  return cause ? getErrorMessage(cause) : error.message;
}

/** Formats the values that an option may take, one on each line. */
export function formatChoices(choices: string[]): string {
  return choices.map((choice) => `\n  ${choice}`).join('');
}
