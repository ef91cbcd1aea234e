import type { FareResults, FareSearch } from '@airport/domain/fares';
import SearchX from 'lucide-react-native/icons/search-x';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';

import type { ApiQuery } from '../../api/use-api-query';
import { ErrorState } from '../../components/error-state';
import { StateView } from '../../components/state-view';
import { FareSearchProgress } from './fare-search-progress';
import { LiveSearchButton } from './live-search-button';

interface FaresPlaceholderProps {
  query: ApiQuery<FareResults | null>;
  search: FareSearch;
}

/** Replaces the offers while there are none, and says why. Every state offers the live search. */
export function FaresPlaceholder({ query, search }: FaresPlaceholderProps): ReactElement {
  if (query.data === undefined && !query.hasFailed) {
    return (
      <>
        <FareSearchProgress key={search.departureDate} search={search} />
        <LiveSearchButton search={search} />
      </>
    );
  }
  if (query.hasFailed) {
    return (
      <ErrorState
        title="Couldn’t load fares"
        message="The fare service isn’t answering. Try again, or see the same trip on Skyscanner."
        onRetry={query.refresh}
      >
        <LiveSearchButton search={search} />
      </ErrorState>
    );
  }
  const state =
    query.data === null
      ? {
          icon: Tag,
          title: 'See live fares',
          message: 'Prices aren’t available in the app right now. Skyscanner opens with your trip filled in.',
        }
      : {
          icon: SearchX,
          title: 'No fares found',
          message: 'Try another date. Skyscanner may list airlines that we can’t see.',
        };
  return (
    <StateView {...state}>
      <LiveSearchButton search={search} variant="primary" />
    </StateView>
  );
}
