import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';

import { Divider } from '../../components/card';
import { IconBadge } from '../../components/icon-badge';
import { ListRow } from '../../components/list-row';
import { TOPIC_BADGES, type TopicId, TOPICS } from './topics';

export function TopicRows({ topicIds }: { topicIds: TopicId[] }): ReactElement[] {
  const navigation = useNavigation();
  return topicIds.map((topicId) => (
    <Fragment key={topicId}>
      <ListRow
        title={TOPICS[topicId].title}
        subtitle={`Island tip · ${TOPICS[topicId].summary}`}
        leading={<IconBadge {...TOPIC_BADGES[topicId]} size={52} />}
        onPress={() => navigation.navigate('Topic', { topicId })}
      />
      <Divider />
    </Fragment>
  ));
}
