import { type NavigationProp, useNavigation } from '@react-navigation/native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';

import { useSettings } from '../../database/use-settings';
import type { RouteParams } from '../../navigation/route-types';
import { useDialNumber } from '../../platform/use-dial-number';
import { useOpenUrl } from '../../platform/use-open-url';
import { IconBadge } from '../icon-badge';
import { ListRow } from '../list-row';
import { AirportSectionRow } from './airport-section-row';
import type { ArticleRowContent } from './article-schema';
import { BulletRow, EntryRow, FactRow } from './article-text-rows';
import { formatClockTemplate } from './clock-template';

const SCREEN_BADGES = {
  TaxiFare: { icon: CarTaxiFront, tone: 'accent' },
  Emergency: { icon: Siren, tone: 'danger' },
} as const;

function getDisplayHost(url: string): string {
  return url.replace(/^https:\/\/(www\.)?|\/.*$/g, '');
}

export function ArticleRow({ row }: { row: ArticleRowContent }): ReactElement {
  const navigation = useNavigation<NavigationProp<RouteParams>>();
  const { use24h } = useSettings();
  const dialNumber = useDialNumber();
  const openUrl = useOpenUrl();

  switch (row.type) {
    case 'fact':
      return <FactRow label={row.label} value={formatClockTemplate(row.value, use24h)} />;
    case 'bullet':
      return <BulletRow text={formatClockTemplate(row.text, use24h)} />;
    case 'entry':
      return <EntryRow title={row.title} text={formatClockTemplate(row.text, use24h)} />;
    case 'phone':
      return (
        <ListRow
          title={row.label}
          subtitle={row.number}
          aria-label={`Call ${row.label}, ${row.number}`}
          trailing={<IconBadge icon={Phone} />}
          onPress={() => dialNumber(row.number)}
        />
      );
    case 'link':
      return (
        <ListRow
          role="link"
          title={row.label}
          subtitle={getDisplayHost(row.url)}
          trailing={<IconBadge icon={ArrowUpRight} />}
          onPress={() => openUrl(row.url)}
        />
      );
    case 'screen':
      return (
        <ListRow
          title={row.title}
          subtitle={row.subtitle}
          leading={<IconBadge {...SCREEN_BADGES[row.screen]} />}
          onPress={() => navigation.navigate(row.screen)}
        />
      );
    case 'airportSection':
      return <AirportSectionRow sectionId={row.sectionId} title={row.title} subtitle={row.subtitle} />;
  }
}
