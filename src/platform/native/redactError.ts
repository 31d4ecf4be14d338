import { DrizzleQueryError } from 'drizzle-orm';

/** The engine writes these errors' messages from identifiers, not from values. */
const ENGINE_ERROR_TYPES = [TypeError, ReferenceError, RangeError];
const SQL_STRING_LITERAL = /'(?:[^']|'')*'/g;
const STACK_FRAME = /^\s+at /;

function getSafeMessage(error: Error): string {
  if (error instanceof DrizzleQueryError) {
    return `Failed query: ${error.query.replace(SQL_STRING_LITERAL, '?')}`;
  }
  return ENGINE_ERROR_TYPES.some(type => error instanceof type) ? error.message : error.name;
}

/**
 * Copies an error's type and stack frames for a crash report. Any other content, including most
 * messages, may hold a token, password, email or SQL parameter and is omitted.
 */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`Thrown value of type ${typeof error}`);
  }
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter(line => STACK_FRAME.test(line));
  const redactedError = new Error(getSafeMessage(error));
  redactedError.name = error.name;
  redactedError.stack = [`${error.name}: ${redactedError.message}`, ...frames].join('\n');
  return redactedError;
}
