import { convertToLocalDate, formatDate } from '@airport/domain/time';

import { getNowMs } from '../../api/server-clock';
import { showToast } from '../../components/toast';
import { getUserData, replaceUserData } from '../../database/backup-repository';
import type { UserData } from '../../database/backup-schema';
import { useDatabase, useDatabaseWrite } from '../../database/database-hooks';
import { useRepeatedTapGuard } from '../../hooks/use-repeated-tap-guard';
import { playHaptic } from '../../platform/haptics';
import { usePlatformServices } from '../../platform/platform-context';
import { useDeviceLocale } from '../../platform/use-device-locale';
import { parseBackup, readBackup, serializeBackup } from './backup-file';
import { summarizeUserData } from './backup-messages';

const EXPORT_FAILURE_TITLE = 'Couldn’t export a backup';
const RESTORE_FAILURE_TITLE = 'Couldn’t restore';

export function useBackup(): { exportBackup: () => void; restoreBackup: () => void } {
  const database = useDatabase();
  const writeDatabase = useDatabaseWrite();
  const { sharing, dialogs, sqlite } = usePlatformServices();
  const { timeZone } = useDeviceLocale();
  const runUnlessRepeated = useRepeatedTapGuard();

  async function shareBackup(): Promise<void> {
    const now = new Date(getNowMs());
    const contents = serializeBackup(getUserData(database), now.toISOString());
    // A backup that a restore would reject must be reported now, while the data still exists.
    const result = parseBackup(contents);
    if (!result.isValid) return dialogs.showAlert(EXPORT_FAILURE_TITLE, result.message);
    const fileName = `stt-airport-backup-${convertToLocalDate(now.getTime(), timeZone)}.json`;
    await sharing.shareFile({ fileName, mimeType: 'application/json', contents });
  }

  function confirmRestore(data: UserData, exportedAt: string): Promise<boolean> {
    const dateText = formatDate(convertToLocalDate(Date.parse(exportedAt), timeZone), 'monthDayYear');
    return dialogs.requestConfirmation({
      title: 'Replace everything on this phone?',
      message: [
        `On this phone: ${summarizeUserData(getUserData(database))}.`,
        `In the backup from ${dateText}: ${summarizeUserData(data)}.`,
        'Your settings are replaced too. This can’t be undone.',
      ].join('\n\n'),
      confirmLabel: 'Replace',
      isDestructive: true,
    });
  }

  async function pickAndRestoreBackup(): Promise<void> {
    const file = await sharing.pickFile();
    if (!file) return;
    const result = await readBackup(file);
    if (!result.isValid)
      return dialogs.showAlert(RESTORE_FAILURE_TITLE, `${result.message} Nothing was changed.`);
    if (!(await confirmRestore(result.data, result.exportedAt))) return;

    sqlite.copyDatabase();
    if (!writeDatabase((transaction) => replaceUserData(transaction, result.data))) return;
    playHaptic('success');
    showToast({ message: 'Backup restored' });
  }

  function startAction(action: () => Promise<void>, failureTitle: string): void {
    action().catch((error: unknown) => {
      console.warn(`Backup action failed (action=${action.name})`, error);
      dialogs.showAlert(
        failureTitle,
        'Nothing was changed. Check that your phone has free storage, then try again.',
      );
    });
  }

  return {
    exportBackup: () => runUnlessRepeated(() => startAction(shareBackup, EXPORT_FAILURE_TITLE)),
    restoreBackup: () => runUnlessRepeated(() => startAction(pickAndRestoreBackup, RESTORE_FAILURE_TITLE)),
  };
}
