import { useQuery } from '@tanstack/react-query';
import BookOpen from 'lucide-react-native/icons/book-open';
import Lock from 'lucide-react-native/icons/lock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';

import { RowGroup } from '../../components/card';
import { IconBadge } from '../../components/icon-badge';
import { ListRow } from '../../components/list-row';
import { ScrollScreen } from '../../components/screen';
import { SectionHeader } from '../../components/section-header';
import type { ScreenProps } from '../../navigation/route-types';
import { usePlatformServices } from '../../platform/platform-context';
import { BackupRows } from './backup-rows';
import { PreferenceRows } from './preference-rows';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { adConsent, dialogs } = usePlatformServices();
  const { data: arePrivacyOptionsRequired } = useQuery({
    queryKey: ['adPrivacyOptions'],
    queryFn: () => adConsent.arePrivacyOptionsRequired(),
    networkMode: 'always',
  });

  function showAdPrivacyOptions(): void {
    adConsent
      .showPrivacyOptions()
      .catch(() => dialogs.showAlert('Couldn’t open ad choices', 'Check your connection and try again.'));
  }

  return (
    <ScrollScreen>
      <PreferenceRows />
      <SectionHeader title="Backup" />
      <BackupRows />
      <SectionHeader title="About" />
      <RowGroup>
        <ListRow
          title="Privacy"
          subtitle="Your trips stay on your phone"
          leading={<IconBadge icon={Lock} tone="neutral" />}
          onPress={() => navigation.navigate('Privacy')}
        />
        {arePrivacyOptionsRequired && (
          <ListRow
            title="Ad privacy choices"
            leading={<IconBadge icon={Megaphone} tone="neutral" />}
            onPress={showAdPrivacyOptions}
          />
        )}
        <ListRow
          title="Data credits"
          subtitle="Sources of flights, maps and rates"
          leading={<IconBadge icon={BookOpen} tone="neutral" />}
          onPress={() => navigation.navigate('Credits')}
        />
      </RowGroup>
    </ScrollScreen>
  );
}
