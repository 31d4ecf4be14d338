import { ApiClient } from '../../../src/services/api/apiClient';
import { DATA_OWNER } from '../../../src/services/auth/accountData';
import type { Database } from '../../../src/services/database/database';
import { readStoredValue, writeStoredValue } from '../../../src/services/database/storedValues';
import { refreshShareStatus, SHARE_STATUS } from '../../../src/services/share/shareStatus';
import { createTestDatabase } from '../../support/testDatabase';

const STATUS = {
  link: { shareId: 'abcdefghijkl', url: 'https://api.test/b/abcdefghijkl', createdAt: 1 },
};

function setOwner(database: Database, userId: string) {
  return database.transaction(tx =>
    writeStoredValue(tx, DATA_OWNER, { userId, email: null, hasPassword: true }),
  );
}

/** Refreshes as the user "first", and returns the stored status. */
async function refreshWithOwnerAtResponse(userId: string) {
  const database = await createTestDatabase();
  await setOwner(database, 'first');
  const fetch = () => setOwner(database, userId).then(() => Response.json(STATUS));
  const api = new ApiClient(
    'https://api.test',
    { fetch, openSocket: jest.fn() },
    { getToken: () => 'token', handleUnauthorized: jest.fn() },
  );
  await refreshShareStatus({ api, database });
  return readStoredValue(database.reader, SHARE_STATUS);
}

test('stores the status that the server returned', async () => {
  expect(await refreshWithOwnerAtResponse('first')).toEqual(STATUS);
});

test('discards a response that arrives after another account signed in', async () => {
  expect(await refreshWithOwnerAtResponse('second')).toBeNull();
});
