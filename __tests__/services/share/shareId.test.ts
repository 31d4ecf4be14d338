import { randomBytes } from 'node:crypto';
import countBy from 'lodash-es/countBy';
import range from 'lodash-es/range';
import { createShareId } from '../../../src/services/share/shareId';

test('an id has 12 URL-safe characters', () => {
  expect(createShareId(randomBytes)).toMatch(/^[\w-]{12}$/);
});

test('each of the 64 characters results from the same number of byte values', () => {
  const characters = range(256).map(
    byte => createShareId(byteCount => new Uint8Array(byteCount).fill(byte))[0],
  );

  expect(Object.values(countBy(characters))).toEqual(Array(64).fill(4));
});
