import type { ReactElement } from 'react';

import { ArticleView } from '../../components/article/article-view';
import type { ScreenProps } from '../../navigation/route-types';
import { AIRPORT_SECTIONS } from './airport-sections';

export function AirportSectionScreen({ route }: ScreenProps<'AirportSection'>): ReactElement {
  return <ArticleView article={AIRPORT_SECTIONS[route.params.sectionId]} />;
}
