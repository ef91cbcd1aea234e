import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { Fragment, type ReactElement } from 'react';

import { RowGroup } from '../../components/card';
import { Icon } from '../../components/icon';
import { ListRow } from '../../components/list-row';
import { ScrollScreen } from '../../components/screen';
import { SectionHeader } from '../../components/section-header';
import { useOpenUrl } from '../../platform/use-open-url';
import { CREDIT_SECTIONS } from './credits';

export function CreditsScreen(): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <ScrollScreen>
      {CREDIT_SECTIONS.map(({ title, credits }) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          <RowGroup>
            {credits.map(({ name, description, url }) => (
              <ListRow
                key={name}
                role="link"
                title={name}
                subtitle={description}
                trailing={<Icon icon={ArrowUpRight} size={18} />}
                onPress={() => openUrl(url)}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </ScrollScreen>
  );
}
