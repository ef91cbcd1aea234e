import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeroCard } from '../../components/hero-card';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { spacing } from '../../theme/metrics';

export function DepartureAdviceCard({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <HeroCard style={styles.card}>
        <View style={styles.labels}>
          <Text variant="overline" color="onHeroSecondary">
            Flying out
          </Text>
          <Text variant="title" color="onHero">
            Arrive 3 hours early
          </Text>
          <Text color="onHero">
            You clear US customs here before a flight to the mainland or Puerto Rico.
          </Text>
        </View>
        <View>
          <Icon icon={ChevronRight} color="onHero" />
        </View>
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1, gap: spacing.xs },
});
