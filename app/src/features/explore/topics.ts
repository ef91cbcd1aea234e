import { createIndexKey, searchRows } from '@airport/domain/text';
import type { LucideIcon } from 'lucide-react-native';
import Bus from 'lucide-react-native/icons/bus';
import Handshake from 'lucide-react-native/icons/handshake';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Soup from 'lucide-react-native/icons/soup';
import Sun from 'lucide-react-native/icons/sun';
import Tornado from 'lucide-react-native/icons/tornado';
import Wallet from 'lucide-react-native/icons/wallet';
import { z } from 'zod';

import { articleSchema } from '../../components/article/article-schema';
import type { Tone } from '../../theme/colors';
import topicsJson from './topics.json';

/** In display order. */
export const TOPIC_IDS = [
  'getting-around',
  'etiquette',
  'local-food',
  'money',
  'sunscreen',
  'hurricanes',
  'carnival',
  'history',
] as const;

export type TopicId = (typeof TOPIC_IDS)[number];

export const TOPICS = z.record(z.enum(TOPIC_IDS), articleSchema).parse(topicsJson);

export const TOPIC_BADGES: Record<TopicId, { icon: LucideIcon; tone: Tone }> = {
  'getting-around': { icon: Bus, tone: 'accent' },
  etiquette: { icon: Handshake, tone: 'info' },
  'local-food': { icon: Soup, tone: 'warning' },
  money: { icon: Wallet, tone: 'success' },
  sunscreen: { icon: Sun, tone: 'accent' },
  hurricanes: { icon: Tornado, tone: 'info' },
  carnival: { icon: PartyPopper, tone: 'danger' },
  history: { icon: ScrollText, tone: 'warning' },
};

/** Matches a topic's title, its summary and the titles of its entries. */
export function searchTopicIds(searchText: string): TopicId[] {
  return searchRows(TOPIC_IDS, {
    searchText,
    limit: Infinity,
    getIndexKey(topicId) {
      const { title, summary, groups } = TOPICS[topicId];
      const entryTitles = groups
        .flatMap(({ rows }) => rows)
        .flatMap((row) => (row.type === 'entry' ? row.title : []));
      return createIndexKey([title, summary, ...entryTitles]);
    },
  });
}
