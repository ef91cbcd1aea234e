import { useQuery } from '@tanstack/react-query';

import { usePlatformServices } from '../platform/platform-context';
import type { PermissionStatus } from '../platform/platform-services';

interface NotificationPermission {
  /** Undefined until the system has answered. Read again on each return to the foreground. */
  status: PermissionStatus | undefined;
  /** Shows the system prompt if it can still be shown. */
  requestPermission: () => void;
  /** The label and handler of a button that leads to the permission: the prompt, or else the system settings. */
  enableAction: { label: string; onPress: () => void };
}

export function useNotificationPermission(): NotificationPermission {
  const { notifications, links, dialogs } = usePlatformServices();
  const { data: status, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
    staleTime: Infinity,
    refetchOnWindowFocus: 'always',
  });

  function showSettingsAlert(): void {
    dialogs.showAlert('Couldn’t turn on notifications', 'Allow them for this app in your phone’s settings.');
  }

  function requestPermission(): void {
    if (status === 'granted' || status === 'denied') return;
    notifications.requestPermission().then(() => refetch(), showSettingsAlert);
  }

  const enableAction =
    status === 'denied'
      ? { label: 'Settings', onPress: () => void links.openSystemSettings().catch(showSettingsAlert) }
      : { label: 'Turn on', onPress: requestPermission };
  return { status, requestPermission, enableAction };
}
