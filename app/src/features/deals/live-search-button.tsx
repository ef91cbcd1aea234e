import { createLiveSearchUrl, type FareSearch } from '@airport/domain/fares';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';

import { Button } from '../../components/button';
import { useOpenUrl } from '../../platform/use-open-url';

interface LiveSearchButtonProps {
  search: FareSearch;
  variant?: 'primary' | 'secondary';
}

export function LiveSearchButton({ search, variant = 'secondary' }: LiveSearchButtonProps): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <Button
      label="Search on Skyscanner"
      variant={variant}
      trailingIcon={ArrowUpRight}
      onPress={() => openUrl(createLiveSearchUrl(search))}
    />
  );
}
