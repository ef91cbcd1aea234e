import type { AirportSectionId } from '../../components/article/article-schema';
import { AirportScreen } from '../../features/airport/airport-screen';
import { AirportSectionScreen } from '../../features/airport/airport-section-screen';
import { TaxiFareScreen } from '../../features/airport/taxi-fare-screen';
import { ExploreScreen } from '../../features/explore/explore-screen';
import { PlaceScreen } from '../../features/explore/place-screen';
import { TopicListScreen } from '../../features/explore/topic-list-screen';
import { TopicScreen } from '../../features/explore/topic-screen';
import type { TopicId } from '../../features/explore/topics';
import type { RouteTable } from '../route-table';

export type GuideRouteParams = {
  Airport: undefined;
  AirportSection: { sectionId: AirportSectionId };
  TaxiFare: { destinationId: string } | undefined;
  Explore: undefined;
  Place: { placeId: string };
  TopicList: undefined;
  Topic: { topicId: TopicId };
};

export const GUIDE_ROUTES: RouteTable<GuideRouteParams> = {
  Airport: { component: AirportScreen, level: 'tab', options: { title: 'Airport' } },
  AirportSection: { component: AirportSectionScreen, level: 'tab', options: { title: '' } },
  TaxiFare: { component: TaxiFareScreen, level: 'tab', options: { title: 'Taxi fare' } },
  Explore: { component: ExploreScreen, level: 'tab', options: { title: 'Explore', headerShown: false } },
  Place: { component: PlaceScreen, level: 'tab', options: { headerShown: false } },
  TopicList: { component: TopicListScreen, level: 'tab', options: { title: 'Island tips' } },
  Topic: { component: TopicScreen, level: 'tab', options: { title: '' } },
};
