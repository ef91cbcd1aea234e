import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconBadge } from '../../components/icon-badge';
import { ListRow } from '../../components/list-row';
import { TOPIC_BADGES, type TopicId, TOPICS } from './topics';

export function TopicRows({ topicIds }: { topicIds: TopicId[] }): ReactElement[] {
  const navigation = useNavigation();
  return topicIds.map((topicId) => (
    <ListRow
      key={topicId}
      title={TOPICS[topicId].title}
      subtitle={`Island tip · ${TOPICS[topicId].summary}`}
      leading={<IconBadge {...TOPIC_BADGES[topicId]} size={52} />}
      onPress={() => navigation.navigate('Topic', { topicId })}
    />
  ));
}
