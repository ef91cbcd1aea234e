import { StackActions, useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Building2 from 'lucide-react-native/icons/building-2';
import Bus from 'lucide-react-native/icons/bus';
import Coffee from 'lucide-react-native/icons/coffee';
import Info from 'lucide-react-native/icons/info';
import Phone from 'lucide-react-native/icons/phone';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import Ship from 'lucide-react-native/icons/ship';
import SquareParking from 'lucide-react-native/icons/square-parking';
import type { ReactElement } from 'react';

import { IconBadge } from '../icon-badge';
import { ListRow } from '../list-row';
import type { AirportSectionId } from './article-schema';

const SECTION_ICONS: Record<AirportSectionId, LucideIcon> = {
  overview: Info,
  terminals: Building2,
  parking: SquareParking,
  transport: Bus,
  facilities: Coffee,
  contacts: Phone,
  departure: PlaneTakeoff,
  ferries: Ship,
};

interface AirportSectionRowProps {
  sectionId: AirportSectionId;
  title: string;
  subtitle: string;
}

/** Pushes the section, because `navigate` would replace the parameters of a section that is already open. */
export function AirportSectionRow({ sectionId, title, subtitle }: AirportSectionRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconBadge icon={SECTION_ICONS[sectionId]} />}
      onPress={() => navigation.dispatch(StackActions.push('AirportSection', { sectionId }))}
    />
  );
}
