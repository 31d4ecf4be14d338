import type { ApiSchemas } from '../api/apiClient';
import { DATA_OWNER } from '../auth/accountData';
import type { Services } from '../createServices';
import { accountValues } from '../database/schema/storedValues';
import { readStoredValue, writeStoredValue, type StoredValue } from '../database/storedValues';

export type ShareStatus = ApiSchemas['ShareStatusResponse'];

type ShareServices = Pick<Services, 'api' | 'database'>;

/** The last status that the server confirmed, so that the link is available offline; else null. */
export const SHARE_STATUS: StoredValue<ShareStatus | null> = {
  table: accountValues,
  key: 'shareStatus',
  defaultValue: null,
};

/** Stores the result of `requestStatus`, unless the account changed during the request. */
async function storeStatus(
  { database }: ShareServices,
  requestStatus: () => Promise<ShareStatus>,
): Promise<ShareStatus> {
  const requester = await readStoredValue(database.reader, DATA_OWNER);
  const status = await requestStatus();
  await database.transaction(async tx => {
    if ((await readStoredValue(tx, DATA_OWNER))?.userId === requester?.userId) {
      await writeStoredValue(tx, SHARE_STATUS, status);
    }
  });
  return status;
}

export function refreshShareStatus(services: ShareServices): Promise<ShareStatus> {
  return storeStatus(services, () => services.api.request(client => client.GET('/share')));
}

export function enableSharing(services: ShareServices, shareId: string): Promise<ShareStatus> {
  return storeStatus(services, () =>
    services.api.request(client => client.POST('/share', { body: { shareId } })),
  );
}

export function disableSharing(services: ShareServices): Promise<ShareStatus> {
  return storeStatus(services, async () => {
    await services.api.request(client => client.DELETE('/share'));
    return { link: null };
  });
}
