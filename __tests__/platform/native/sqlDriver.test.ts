import { openSqlDriver } from '../../../src/platform/native/sqlDriver';

const mockExecute = jest.fn();
const mockOpen = jest.fn(() => ({ executeAsync: mockExecute }));
jest.mock('react-native-nitro-sqlite', () => ({ open: () => mockOpen() }));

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

test('a retry after a failed startup does not open the file again', async () => {
  mockExecute.mockRejectedValueOnce(new Error('database or disk is full'));
  await expect(openSqlDriver()).rejects.toThrow('disk is full');

  await openSqlDriver();

  expect(mockOpen).toHaveBeenCalledTimes(1);
});

test('keeps temporary tables in memory', async () => {
  await openSqlDriver();

  expect(mockExecute).toHaveBeenCalledWith('PRAGMA temp_store = MEMORY');
});
