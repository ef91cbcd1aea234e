import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { RowGroup } from '../../components/card';
import { IconBadge } from '../../components/icon-badge';
import { ListRow } from '../../components/list-row';
import { useBackup } from './use-backup';

export function BackupRows(): ReactElement {
  const { exportBackup, restoreBackup } = useBackup();
  return (
    <RowGroup>
      <ListRow
        title="Export a backup"
        subtitle="Trips, confirmation numbers, lists, clocks and settings in one file. Keep it private."
        leading={<IconBadge icon={Share} />}
        trailing={null}
        onPress={exportBackup}
      />
      <ListRow
        title="Restore a backup"
        subtitle="Replaces what’s on this phone"
        leading={<IconBadge icon={ArchiveRestore} />}
        trailing={null}
        onPress={restoreBackup}
      />
    </RowGroup>
  );
}
