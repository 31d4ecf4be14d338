import { normalizeName } from '../../src/domain/normalizeName';
import normalizedNames from '../fixtures/normalizedNames.json';

// The server's tests read the same fixture.
test.each(normalizedNames)('normalizes %j to %j', (name, expected) => {
  expect(normalizeName(name)).toBe(expected);
});
