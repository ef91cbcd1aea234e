import type { ReactElement } from 'react';

import { ArticleView } from '../../components/article/article-view';
import type { ScreenProps } from '../../navigation/route-types';
import { TOPICS } from './topics';

export function TopicScreen({ route }: ScreenProps<'Topic'>): ReactElement {
  return <ArticleView article={TOPICS[route.params.topicId]} />;
}
