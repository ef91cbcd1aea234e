import { useQuery } from '@tanstack/react-query';
import DatabaseIcon from 'lucide-react-native/icons/database';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';

import { Button } from '../components/button';
import { ScrollScreen } from '../components/screen';
import { StateView } from '../components/state-view';
import { usePlatformServices } from '../platform/platform-context';
import { DatabaseContext } from './database-hooks';
import { openDatabase } from './open-database';

interface DatabaseProviderProps extends PropsWithChildren {
  /** Called once there is something to show: the children or the failure. */
  onSettled: () => void;
}

export function DatabaseProvider({ onSettled, children }: DatabaseProviderProps): ReactElement | null {
  const { sqlite } = usePlatformServices();
  const {
    data: database,
    isFetched,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['databaseConnection'],
    queryFn: () => openDatabase(sqlite),
    networkMode: 'always',
    staleTime: Infinity,
    structuralSharing: false,
    retry: false,
  });

  useEffect(() => {
    if (isFetched) onSettled();
  }, [isFetched, onSettled]);

  if (database) return <DatabaseContext value={database}>{children}</DatabaseContext>;
  if (!isFetched) return null;
  return (
    <ScrollScreen>
      <StateView
        icon={DatabaseIcon}
        tone="danger"
        title="Couldn’t open your data"
        message="Your trips and lists are untouched. Check that your phone has free storage, then try again. In an emergency, call 911."
      >
        <Button label="Retry" icon={RefreshCw} isBusy={isFetching} onPress={() => void refetch()} />
      </StateView>
    </ScrollScreen>
  );
}
