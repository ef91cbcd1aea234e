import type { FareSearch } from '@airport/domain/fares';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useIsOffline } from '../../api/use-is-offline';
import type { ScreenProps } from '../../navigation/route-types';
import { FareResultsView } from './fare-results-view';
import { FareSearchForm } from './fare-search-form';
import { NeedsConnection } from './needs-connection';
import { parsePrefilledSearch, useFareForm } from './use-fare-form';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

function DealsContent({ prefill }: { prefill: Partial<FareSearch> }): ReactElement {
  const form = useFareForm(prefill);
  const navigation = useNavigation();
  const [prefilledSearch] = useState(() => parsePrefilledSearch(prefill));
  const [submittedSearch, setSubmittedSearch] = useState(prefilledSearch);
  const isOffline = useIsOffline();

  // The results replace the form within one route, so Back would otherwise skip the form and discard its values.
  const hasSubmittedForm = submittedSearch !== undefined && submittedSearch !== prefilledSearch;
  usePreventRemove(hasSubmittedForm && !isOffline, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) setSubmittedSearch(undefined);
    else navigation.dispatch(action);
  });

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
