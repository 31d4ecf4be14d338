import { openSqlDriver } from '../../../src/platform/native/sqlDriver';

const mockExecute = jest.fn();
jest.mock('react-native-nitro-sqlite', () => ({ open: () => ({ executeAsync: mockExecute }) }));

test('orders values by column index, not by key order', async () => {
  const driver = await openSqlDriver();
  mockExecute.mockResolvedValueOnce({
    rows: { _array: [{ note: null, 1: 0, name: 'Opt' }] },
    metadata: {
      note: { name: 'note', index: 1 },
      1: { name: '1', index: 2 },
      name: { name: 'name', index: 0 },
    },
  });

  expect(await driver.execute('SELECT', [])).toEqual([['Opt', null, 0]]);
});

test('returns no rows for a statement without columns', async () => {
  const driver = await openSqlDriver();
  mockExecute.mockResolvedValueOnce({ rows: { _array: [] }, metadata: undefined });

  expect(await driver.execute('COMMIT', [])).toEqual([]);
});
