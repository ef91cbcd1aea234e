import Bell from 'lucide-react-native/icons/bell';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/card';
import { HeroCard } from '../../components/hero-card';
import { IconBadge } from '../../components/icon-badge';
import { ScrollScreen } from '../../components/screen';
import { Text } from '../../components/text';
import { spacing } from '../../theme/metrics';

const PRIVACY_TOPICS = [
  {
    icon: Search,
    title: 'Flights and searches',
    body: 'Our server receives your searches and your trips’ flight numbers, routes and dates, but never trip names or confirmation numbers. It passes searches to our data providers and keeps the results for up to a week, without who asked. It uses your IP address to limit traffic and doesn’t log it.',
  },
  {
    icon: Bell,
    title: 'Flight alerts',
    body: 'When you follow a flight or a trip, our server stores the flights, your time format and a notification address for this phone. It deletes your entry when you stop following, or a day after the flight. Alerts reach you through Expo, then Apple or Google. Reminders are scheduled on your phone.',
  },
  {
    icon: MapPin,
    title: 'Your location',
    body: 'Only Explore asks for it, to show how far places are. It stays on your phone, and the app works without it.',
  },
  {
    icon: MapIcon,
    title: 'Maps',
    body: 'Maps load from OpenFreeMap through Cloudflare. They see your IP address and the area you look at.',
  },
  {
    icon: Megaphone,
    title: 'Ads',
    body: 'Google AdMob shows the banners. They aren’t personalized, but Google receives your IP address and details about your phone to deliver and count them. Where the law requires it, you’re asked first and can change your answer in Settings.',
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <ScrollScreen>
      <HeroCard style={styles.card}>
        <Text variant="title" color="onHero" role="heading">
          Your trips stay on your phone
        </Text>
        <Text color="onHero">
          So do your lists, clocks and settings, unless you share them or back them up. There’s no account,
          and we use no analytics or crash reporting.
        </Text>
      </HeroCard>
      {PRIVACY_TOPICS.map(({ icon, title, body }) => (
        <Card key={title} style={styles.card}>
          <View style={styles.titleRow}>
            <IconBadge icon={icon} size={32} />
            <Text variant="headline" role="heading" style={styles.title}>
              {title}
            </Text>
          </View>
          <Text color="textSecondary">{body}</Text>
        </Card>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
