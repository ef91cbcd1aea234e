import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { createRequiredContext } from '../hooks/create-required-context';
import { usePlatformServices } from '../platform/platform-context';
import type { Database } from './open-database';

const DATABASE_QUERY_KEY = 'database';

export const [DatabaseContext, useDatabase] = createRequiredContext<Database>('Database');

/**
 * Returns the result of `read` from the first render on, and again after every write. Unchanged rows keep their
 * identity. `read` returns null, never undefined, for a missing row.
 */
export function useDatabaseQuery<Result extends object | null>(
  queryKey: readonly unknown[],
  read: (database: Database) => Result,
): Result {
  const database = useDatabase();
  const { data } = useQuery({
    queryKey: [DATABASE_QUERY_KEY, ...queryKey],
    queryFn: () => read(database),
    initialData: () => read(database),
    networkMode: 'always',
    staleTime: Infinity,
    // An unobserved result is dropped, so that an editor never opens with values from before a write.
    gcTime: 0,
    retry: false,
    throwOnError: true,
  });
  return data as Result;
}

/**
 * Returns a function that runs `write` in a transaction and refreshes every database query. On failure it rolls
 * back, tells the user and returns false. `write` must be synchronous, or the transaction commits early.
 */
export function useDatabaseWrite(): (write: (database: Database) => void) => boolean {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { dialogs } = usePlatformServices();

  return useCallback(
    (write) => {
      try {
        database.transaction(write);
      } catch (error) {
        console.warn('Database transaction failed and was rolled back', error);
        dialogs.showAlert(
          'Couldn’t save',
          'Nothing was changed. Check that your phone has free storage, then try again.',
        );
        return false;
      }
      void queryClient.invalidateQueries({ queryKey: [DATABASE_QUERY_KEY] });
      return true;
    },
    [database, dialogs, queryClient],
  );
}
