import type { ReactElement } from 'react';

import { ArticleTile, ArticleTileGrid } from '../../components/article/article-tile';
import { ScrollScreen } from '../../components/screen';
import type { ScreenProps } from '../../navigation/route-types';
import { TOPIC_BADGES, TOPIC_IDS, TOPICS } from './topics';

export function TopicListScreen({ navigation }: ScreenProps<'TopicList'>): ReactElement {
  return (
    <ScrollScreen>
      <ArticleTileGrid>
        {TOPIC_IDS.map((topicId) => (
          <ArticleTile
            key={topicId}
            {...TOPIC_BADGES[topicId]}
            title={TOPICS[topicId].title}
            summary={TOPICS[topicId].summary}
            onPress={() => navigation.navigate('Topic', { topicId })}
          />
        ))}
      </ArticleTileGrid>
    </ScrollScreen>
  );
}
