import { DrizzleQueryError } from 'drizzle-orm';
import { redactError } from '../../../src/platform/native/redactError';

function serializeError(error: Error) {
  return JSON.stringify(error, Object.getOwnPropertyNames(error));
}

test('keeps the SQL text of a failed query and omits its parameters and literals', () => {
  const error = new DrizzleQueryError("select ?, 'it''s secret'", ['secret'], new Error('secret'));

  const redactedError = redactError(error);

  expect(redactedError.message).toBe('Failed query: select ?, ?');
  expect(serializeError(redactedError)).not.toContain('secret');
});

test('omits message lines that resemble stack frames', () => {
  const error = new Error('Note:\n    at secret@example.com');

  expect(serializeError(redactError(error))).not.toContain('secret');
});

test('keeps the stack frames', () => {
  expect(redactError(new Error('secret')).stack).toContain('redactError.test.ts');
});

test('keeps the message of an engine error', () => {
  const message = "Cannot read property 'name' of undefined";

  expect(redactError(new TypeError(message))).toMatchObject({ name: 'TypeError', message });
});

test('reports only the type of a thrown value that is not an error', () => {
  expect(redactError({ password: 'secret' }).message).toBe('Thrown value of type object');
});
