import type { FareSearch } from '@airport/domain/fares';
import { type ReactElement, useState } from 'react';

import { useIsOffline } from '../../api/use-is-offline';
import type { ScreenProps } from '../../navigation/route-types';
import { FareResultsView } from './fare-results-view';
import { FareSearchForm } from './fare-search-form';
import { NeedsConnection } from './needs-connection';
import { parsePrefilledSearch, useFareForm } from './use-fare-form';

function DealsContent({ prefill }: { prefill: Partial<FareSearch> }): ReactElement {
  const form = useFareForm(prefill);
  const [submittedSearch, setSubmittedSearch] = useState(() => parsePrefilledSearch(prefill));
  const isOffline = useIsOffline();

  function editSearch(search: FareSearch): void {
    form.reset({ ...search, returnDate: search.returnDate ?? '' });
    setSubmittedSearch(undefined);
  }

  if (submittedSearch) return <FareResultsView submittedSearch={submittedSearch} onEdit={editSearch} />;
  return isOffline ? (
    <NeedsConnection subject="fares" />
  ) : (
    <FareSearchForm form={form} onSubmit={setSubmittedSearch} />
  );
}

export function DealsScreen({ route }: ScreenProps<'Deals'>): ReactElement {
  const prefill = route.params ?? {};
  return <DealsContent key={JSON.stringify(prefill)} prefill={prefill} />;
}
