import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRatesQuery } from '../../api/use-rates-query';
import { AdSlot } from '../../components/ad-slot';
import { screenStyles } from '../../components/screen';
import { WeatherWarningBanner } from '../../components/weather/weather-warning-banner';
import { spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { FeatureTiles } from './feature-tiles';
import { HEADER_OVERLAP, HomeHeader } from './home-header';
import { SavedFlightsSection } from './saved-flights-section';

const OVERSCROLL_HEIGHT = 600;

export function HomeScreen(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isScrolled, setIsScrolled] = useState(false);
  // Prefetches the rates, so that the converter works when it is first opened offline.
  useRatesQuery({ isSilent: true });
  return (
    <View style={screenStyles.fill}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView
        scrollEventThrottle={32}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > spacing.lg)}
      >
        <View style={[styles.sky, styles.overscroll]} />
        <HomeHeader />
        <View style={[screenStyles.listContent, styles.content]}>
          <WeatherWarningBanner />
          <SavedFlightsSection />
          <FeatureTiles />
        </View>
      </ScrollView>
      <AdSlot />
      {isScrolled && <View style={[styles.sky, { top: 0, height: insets.top }]} />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  // Keeps the light status bar legible while the page is pulled down or scrolled under it.
  sky: { position: 'absolute', left: 0, right: 0, backgroundColor: colors.heroTop },
  overscroll: { top: -OVERSCROLL_HEIGHT, height: OVERSCROLL_HEIGHT },
  content: { gap: spacing.md, marginTop: -HEADER_OVERLAP },
}));
