import Hospital from 'lucide-react-native/icons/hospital';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Navigation from 'lucide-react-native/icons/navigation';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactElement } from 'react';

import { RowGroup } from '../../components/card';
import { Icon } from '../../components/icon';
import { IconBadge } from '../../components/icon-badge';
import { ListRow } from '../../components/list-row';
import { ScrollScreen } from '../../components/screen';
import { SectionHeader } from '../../components/section-header';
import { createMapsUrl } from '../../platform/maps-url';
import { useOpenUrl } from '../../platform/use-open-url';
import { EmergencyCallCard } from './emergency-call-card';
import {
  EMERGENCY_SERVICES,
  GENERAL_EMERGENCY_NUMBER,
  HOSPITAL,
  OTHER_HELP_NUMBERS,
} from './emergency-contacts';
import { EmergencyNumberRow } from './emergency-number-row';

export function EmergencyScreen(): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <ScrollScreen>
      <EmergencyCallCard />
      <RowGroup>
        {EMERGENCY_SERVICES.map((contact) => (
          <EmergencyNumberRow key={contact.label} {...contact} />
        ))}
      </RowGroup>
      <SectionHeader title="More help" />
      <RowGroup>
        {OTHER_HELP_NUMBERS.map((contact) => (
          <EmergencyNumberRow key={contact.label} {...contact} />
        ))}
        <ListRow
          title="Can’t talk? Text 911"
          subtitle="Write in English where you are and what you need. Works on Viya, Liberty and T-Mobile. Call if you can."
          leading={<IconBadge icon={MessageSquareText} tone="neutral" />}
          trailing={<Icon icon={SquarePen} color="accent" />}
          onPress={() => openUrl(`sms:${GENERAL_EMERGENCY_NUMBER}`)}
        />
      </RowGroup>
      <SectionHeader title="Hospital and emergency room" />
      <RowGroup>
        <ListRow
          title={HOSPITAL.name}
          subtitle={HOSPITAL.address}
          leading={<IconBadge icon={Hospital} tone="danger" />}
          trailing={<Icon icon={Navigation} color="accent" />}
          aria-label={`Directions to ${HOSPITAL.name}, ${HOSPITAL.address}`}
          onPress={() => openUrl(createMapsUrl({ name: HOSPITAL.name, coordinates: HOSPITAL.coordinates }))}
        />
      </RowGroup>
    </ScrollScreen>
  );
}
