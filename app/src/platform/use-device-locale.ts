import { useQuery } from '@tanstack/react-query';

import { usePlatformServices } from './platform-context';
import type { DeviceLocale } from './platform-services';

/** Returns the device's zone and formats, read again whenever the app returns to the foreground. */
export function useDeviceLocale(): DeviceLocale {
  const { locale } = usePlatformServices();
  const { data } = useQuery({
    queryKey: ['deviceLocale'],
    queryFn: () => locale.getDeviceLocale(),
    initialData: () => locale.getDeviceLocale(),
    networkMode: 'always',
    staleTime: Infinity,
    refetchOnWindowFocus: 'always',
  });
  return data;
}
