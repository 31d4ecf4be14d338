import { rejectedMutations } from '../services/database/schema/outbox';
import { listRejectedEdits } from '../services/sync/rejectedEdits';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useHasRejectedEdits(): boolean {
  const { data } = useDatabaseQuery({
    queryKey: ['hasRejectedEdits'],
    tables: [rejectedMutations],
    queryFn: async db => (await listRejectedEdits(db, 1)).length > 0,
  });
  return data ?? false;
}
